import { FEATURE_COUNT } from '../audio/excerpt'
import { stepsIn, type Tally } from './tally'
import { UNIT_COUNT } from './units'

/**
 * One Gaussian for each unit, all with the same covariance. What they have in common cancels when
 * units are compared, which leaves a weighted sum of the features.
 */
export interface Voice {
  weights: Float64Array
  biases: Float64Array
  /** The share of the time that each unit takes. */
  shares: Float64Array
}

/** A unit that was hardly heard stays near the average of all speech. */
const UNHEARD_STEPS = 3
const VARIANCE_FLOOR = 0.02

const pairIndex = (row: number, column: number) => (row * (row + 1)) / 2 + column

function covarianceOf(tally: Tally, means: Float64Array): Float64Array {
  const covariance = tally.products.slice()
  for (let at = 0; at < means.length; at += FEATURE_COUNT) {
    for (let i = 0, pair = 0; i < FEATURE_COUNT; i++) {
      for (let j = 0; j <= i; j++) covariance[pair++] -= tally.sums[at + i] * means[at + j]
    }
  }
  const steps = stepsIn(tally)
  return covariance.map((sum) => sum / steps)
}

/** The lower triangle that gives `covariance` when multiplied by its transpose. */
function cholesky(covariance: Float64Array): Float64Array {
  const lower = new Float64Array(covariance.length)
  for (let i = 0; i < FEATURE_COUNT; i++) {
    for (let j = 0; j <= i; j++) {
      let rest = covariance[pairIndex(i, j)]
      for (let k = 0; k < j; k++) rest -= lower[pairIndex(i, k)] * lower[pairIndex(j, k)]
      lower[pairIndex(i, j)] =
        i === j ? Math.sqrt(rest + VARIANCE_FLOOR) : rest / lower[pairIndex(j, j)]
    }
  }
  return lower
}

/** Multiplies `vector` by the inverse of the covariance, in place. */
function solve(lower: Float64Array, vector: Float64Array): void {
  for (let i = 0; i < FEATURE_COUNT; i++) {
    for (let k = 0; k < i; k++) vector[i] -= lower[pairIndex(i, k)] * vector[k]
    vector[i] /= lower[pairIndex(i, i)]
  }
  for (let i = FEATURE_COUNT - 1; i >= 0; i--) {
    for (let k = i + 1; k < FEATURE_COUNT; k++) vector[i] -= lower[pairIndex(k, i)] * vector[k]
    vector[i] /= lower[pairIndex(i, i)]
  }
}

export function voiceOf(tally: Tally): Voice {
  const means = tally.sums.map(
    (sum, i) => sum / (tally.counts[Math.floor(i / FEATURE_COUNT)] + UNHEARD_STEPS),
  )
  const lower = cholesky(covarianceOf(tally, means))
  const weights = means.slice()
  const biases = new Float64Array(UNIT_COUNT)
  for (let unit = 0; unit < UNIT_COUNT; unit++) {
    const at = unit * FEATURE_COUNT
    solve(lower, weights.subarray(at, at + FEATURE_COUNT))
    for (let i = at; i < at + FEATURE_COUNT; i++) biases[unit] -= (weights[i] * means[i]) / 2
  }
  const steps = stepsIn(tally)
  return { weights, biases, shares: tally.counts.map((count) => count / steps) }
}

import * as sound from '../audio/excerpt'
import { UNIT_COUNT } from './units'

// Unbundled, each use of an import is a call, which is too slow for the loops below.
const { FEATURE_COUNT } = sound

/** All that is learned about a voice. Tallies add up, so a seed can be mixed with what is heard. */
export interface Tally {
  /** Steps heard, by unit. */
  counts: Float64Array
  /** Their features summed, by unit. */
  sums: Float64Array
  /** Products of pairs of features summed over all steps: the lower triangle, row by row. */
  products: Float64Array
}

export const emptyTally = (): Tally => ({
  counts: new Float64Array(UNIT_COUNT),
  sums: new Float64Array(UNIT_COUNT * FEATURE_COUNT),
  products: new Float64Array((FEATURE_COUNT * (FEATURE_COUNT + 1)) / 2),
})

export function countStep(tally: Tally, unit: number, features: Float32Array, step: number): void {
  const { counts, sums, products } = tally
  const row = step * FEATURE_COUNT
  counts[unit]++
  for (let i = 0, pair = 0; i < FEATURE_COUNT; i++) {
    const value = features[row + i]
    sums[unit * FEATURE_COUNT + i] += value
    for (let j = 0; j <= i; j++) products[pair++] += value * features[row + j]
  }
}

export const stepsIn = (tally: Tally) => tally.counts.reduce((sum, count) => sum + count, 0)

/** `tally` plus `other`, which counts as at most `mostSteps`. */
export function blend(tally: Tally, other: Tally, mostSteps: number): Tally {
  const weight = Math.min(1, mostSteps / stepsIn(other))
  const add = (key: keyof Tally) => tally[key].map((value, i) => value + weight * other[key][i])
  return { counts: add('counts'), sums: add('sums'), products: add('products') }
}

import * as sound from '../audio/excerpt'
import type { Excerpt } from '../audio/excerpt'
import type { Range } from '../range'
import * as inventory from './units'
import type { Voice } from './voice'

// Unbundled, each use of an import is a call, which is too slow for the loops below.
const { SILENCE_UNIT, SPELLED_UNIT_COUNT, UNIT_COUNT } = inventory
const { FEATURE_COUNT } = sound

/** Scores are logarithms of likelihood in whole ticks. The search keeps a move in the low two bits. */
export const TICKS_PER_NAT = 128
export const ticks = (nats: number) => Math.round(nats * TICKS_PER_NAT) & ~3

/** By step and then by unit: how much better that unit fits than speech in general, in ticks. */
export type Fits = Int16Array

/** Neighbouring steps overlap, so each counts for less than a whole observation. */
const STEP_WEIGHT = 0.6
const WORST_FIT_NATS = -3
const UNSPELLED_FIT = ticks(0.2)
const SOUND_IN_PAUSE_FIT = ticks(-1.5)
const SILENCE_IN_SPEECH_NATS = -1.5
/** A unit this far under the best adds nothing to the sum over all units. */
const NEGLIGIBLE_NATS = 5

const likelihoods = new Float64Array(UNIT_COUNT + 3)

/** Four units at a time, so that each feature is loaded a quarter as often. */
function weighFeatures({ weights, biases }: Voice, features: Float32Array, row: number): void {
  for (let unit = 0; unit < UNIT_COUNT; unit += 4) {
    const first = Math.min(unit, UNIT_COUNT - 4)
    let a = biases[first]
    let b = biases[first + 1]
    let c = biases[first + 2]
    let d = biases[first + 3]
    for (let i = 0, at = first * FEATURE_COUNT; i < FEATURE_COUNT; i++, at++) {
      const value = features[row + i]
      a += value * weights[at]
      b += value * weights[at + FEATURE_COUNT]
      c += value * weights[at + 2 * FEATURE_COUNT]
      d += value * weights[at + 3 * FEATURE_COUNT]
    }
    likelihoods[first] = a
    likelihoods[first + 1] = b
    likelihoods[first + 2] = c
    likelihoods[first + 3] = d
  }
}

function likelihoodOfAnything(shares: Float64Array): number {
  let best = -Infinity
  for (let unit = 0; unit < UNIT_COUNT; unit++)
    if (likelihoods[unit] > best) best = likelihoods[unit]
  let sum = 1e-4
  for (let unit = 0; unit < UNIT_COUNT; unit++) {
    const below = likelihoods[unit] - best
    if (below > -NEGLIGIBLE_NATS) sum += shares[unit] * Math.exp(below)
  }
  return best + Math.log(sum)
}

function fitSpeech(voice: Voice, features: Float32Array, step: number, fits: Fits): void {
  weighFeatures(voice, features, step * FEATURE_COUNT)
  const anything = likelihoodOfAnything(voice.shares)
  const row = step * UNIT_COUNT
  for (let unit = 0; unit < SPELLED_UNIT_COUNT; unit++) {
    const nats = Math.max(WORST_FIT_NATS, STEP_WEIGHT * (likelihoods[unit] - anything))
    fits[row + unit] = (nats * TICKS_PER_NAT) & ~3
  }
  for (let unit = SPELLED_UNIT_COUNT; unit < SILENCE_UNIT; unit++) fits[row + unit] = UNSPELLED_FIT
  const silence = STEP_WEIGHT * (likelihoods[SILENCE_UNIT] - anything)
  fits[row + SILENCE_UNIT] = ticks(
    Math.max(WORST_FIT_NATS, Math.min(0, silence)) + SILENCE_IN_SPEECH_NATS,
  )
}

/** Steps outside `steps` are left at zero. */
export function fitsOf(voice: Voice, excerpt: Excerpt, steps: Range): Fits {
  const fits = new Int16Array(steps.end * UNIT_COUNT)
  for (let step = steps.start; step < steps.end; step++) {
    if (excerpt.isSpeech[step]) fitSpeech(voice, excerpt.features, step, fits)
    else fits.fill(SOUND_IN_PAUSE_FIT, step * UNIT_COUNT, step * UNIT_COUNT + SILENCE_UNIT)
  }
  return fits
}

import { TICKS_PER_NAT } from '../model/fits'
import { SILENCE_UNIT, UNIT_COUNT } from '../model/units'
import { sizeOf, type Range } from '../range'
import { sentenceAt, startOfSentence, type Script } from '../text/script'
import { MOVE_COUNT } from './chain'
import { ASTRAY, type Search } from './trace'

/** One sentence as it was heard: its steps, from its first sound to its last. */
export interface Reading extends Range {
  sentence: number
  /** For each step, its sound's position and its unit. Both are ASTRAY for other speech. */
  positions: Int32Array
  units: Int16Array
  /** The steps of speech that are in the text, and their summed score in nats. */
  speechSteps: number
  score: number
  /** The share of the sentence's sounds that were gone through. */
  coverage: number
  /** It was put here for its length, and not recognised. */
  isForced?: boolean
}

function sentenceRuns({ chain }: Search, script: Script, path: Int32Array) {
  const runs: (Range & { sentence: number })[] = []
  let sentenceEnd = 0
  let lastState = Infinity
  for (let i = 0; i < path.length; i++) {
    const state = path[i]
    if (state === ASTRAY || chain.units[state] === SILENCE_UNIT) continue
    if (state < lastState || chain.positions[state] >= sentenceEnd) {
      const sentence = sentenceAt(script, chain.positions[state])
      sentenceEnd = startOfSentence(script, sentence + 1)
      runs.push({ sentence, start: i, end: i })
    }
    runs[runs.length - 1].end = i + 1
    lastState = state
  }
  return runs
}

export function readingsOf(search: Search, script: Script, path: Int32Array): Reading[] {
  const { chain, excerpt, fits, steps } = search
  return sentenceRuns(search, script, path).map(({ sentence, ...run }) => {
    const start = steps.start + run.start
    const positions = new Int32Array(sizeOf(run)).fill(ASTRAY)
    const units = new Int16Array(sizeOf(run)).fill(ASTRAY)
    let speechSteps = 0
    let score = 0
    let sounds = 1
    for (let i = 0, before = path[run.start]; i < units.length; i++) {
      const state = path[run.start + i]
      const move = state - before
      if (state !== ASTRAY) {
        positions[i] = chain.positions[state]
        units[i] = chain.units[state]
        speechSteps += excerpt.isSpeech[start + i]
        score += fits[(start + i) * UNIT_COUNT + units[i]]
        if (move < MOVE_COUNT) {
          score += chain.arrivals[state * MOVE_COUNT + move] & ~3
          sounds += positions[i] - chain.positions[before]
        }
      }
      before = state
    }
    const length = startOfSentence(script, sentence + 1) - startOfSentence(script, sentence)
    return {
      sentence,
      start,
      end: start + units.length,
      positions,
      units,
      speechSteps,
      score: score / TICKS_PER_NAT,
      coverage: Math.min(1, sounds / length),
    }
  })
}

const total = (readings: readonly Reading[], key: 'score' | 'speechSteps') =>
  readings.reduce((sum, reading) => sum + reading[key], 0)

export const speechStepsOf = (readings: readonly Reading[]) => total(readings, 'speechSteps')

/** How many nats likelier these readings are than speech that scores `levelNats` a step. */
export const leadOver = (readings: readonly Reading[], levelNats: number) =>
  total(readings, 'score') - levelNats * speechStepsOf(readings)

/** In nats a step. */
export const levelOf = (readings: readonly Reading[]) =>
  total(readings, 'score') / Math.max(1, speechStepsOf(readings))

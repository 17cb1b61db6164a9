import type { Excerpt } from '../audio/excerpt'
import type { Reading } from '../search/readings'
import { countStep, emptyTally, type Tally } from './tally'
import { SILENCE_UNIT, SPELLED_UNIT_COUNT } from './units'

/** Silence is learned from this many steps after each sentence. */
const SILENT_STEPS = 5

/** What these readings show of their narrator. */
export function tallyOfReadings(excerpt: Excerpt, readings: readonly Reading[]): Tally {
  const { features, isSpeech, stepCount } = excerpt
  const tally = emptyTally()
  readings.forEach(({ start, end, units }, index) => {
    for (let step = start; step < end; step++) {
      const unit = units[step - start]
      if (isSpeech[step] && unit >= 0 && unit < SPELLED_UNIT_COUNT) {
        countStep(tally, unit, features, step)
      }
    }
    const silenceEnd = Math.min(end + SILENT_STEPS, readings[index + 1]?.start ?? stepCount)
    for (let step = end; step < silenceEnd; step++) {
      if (!isSpeech[step]) countStep(tally, SILENCE_UNIT, features, step)
    }
  })
  return tally
}

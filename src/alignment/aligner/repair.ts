import { speechStepsIn, type Hearing } from './follow'
import { sizeOf } from './range'
import { chainOf } from './search/chain'
import { readingsOf, speechStepsOf, type Reading } from './search/readings'
import { traceExactly } from './search/trace'
import { startOfSentence } from './text/script'

const WHOLE_COVERAGE = 0.9
/** Speech and text are taken to belong together when their lengths agree within this factor. */
const LENGTH_TOLERANCE = 1.7
const LENGTH_SLACK_STEPS = 15
const LEAST_SPEECH_STEPS = 8
const MOST_STEPS = 2000

/**
 * Fills holes between whole sentences where the text left over is about as long as the speech left
 * over: names, numbers and shouts fit badly, but can be nothing else.
 */
export function repair(hearing: Hearing, readings: readonly Reading[]): Reading[] {
  const { script, excerpt } = hearing
  const whole = readings.filter(({ coverage }) => coverage >= WHOLE_COVERAGE)
  const soundsBetween = (first: number, end: number) => ({
    start: startOfSentence(script, first),
    end: startOfSentence(script, end),
  })
  const stepsPerSound =
    speechStepsOf(whole) /
    whole.reduce((sum, { sentence }) => sum + sizeOf(soundsBetween(sentence, sentence + 1)), 0)

  function fill(before: Reading, after: Reading): Reading[] {
    const sounds = soundsBetween(before.sentence + 1, after.sentence)
    const steps = { start: before.end, end: after.start }
    const heard = speechStepsIn(excerpt, steps)
    const expected = sizeOf(sounds) * stepsPerSound
    const agrees =
      Math.max(heard, expected) < LENGTH_TOLERANCE * Math.min(heard, expected) + LENGTH_SLACK_STEPS
    if (expected <= 0 || heard < LEAST_SPEECH_STEPS || sizeOf(steps) > MOST_STEPS || !agrees)
      return []
    const search = { ...hearing, chain: chainOf(script, sounds), steps }
    const path = traceExactly(search)
    return path
      ? readingsOf(search, script, path).map((found) => ({ ...found, isForced: true }))
      : []
  }

  const forced = whole.slice(1).flatMap((after, i) => fill(whole[i], after))
  const overlaps = (a: Reading, b: Reading) =>
    a.sentence === b.sentence || (a.start < b.end && b.start < a.end)
  return readings
    .filter(
      (reading) => whole.includes(reading) || !forced.some((other) => overlaps(reading, other)),
    )
    .concat(forced)
    .sort((a, b) => a.start - b.start)
}

import type { Marker } from '../markers/model'
import type { Excerpt } from './audio/excerpt'
import { FRAME_MS } from './audio/melBands'
import type { JudgedReading } from './confidence'
import { SILENCE_UNIT } from './model/units'
import type { Reading } from './search/readings'
import { startOfSentence, type Script } from './text/script'
import type { TextSentence } from './types'

/** Each word starts with the first of its sounds that was heard, or else with the next word. */
function wordSteps(script: Script, reading: Reading): number[] {
  const end = startOfSentence(script, reading.sentence + 1)
  const steps: number[] = []
  for (
    let position = startOfSentence(script, reading.sentence), i = 0;
    position < end;
    position++
  ) {
    if (position > 0 && !script.endings[position - 1]) continue
    while (
      i < reading.positions.length - 1 &&
      (reading.positions[i] < position || reading.units[i] === SILENCE_UNIT)
    ) {
      i++
    }
    steps.push(reading.start + i)
  }
  return steps
}

export function markerOf(
  script: Script,
  excerpt: Excerpt,
  reading: JudgedReading,
  { cfi, text, words }: TextSentence,
): Marker {
  const steps = wordSteps(script, reading)
  const timed = words.map((word, i) => ({ text: word, startMs: excerpt.timesMs[steps[i]] }))
  const endMs = excerpt.timesMs[reading.end - 1] + FRAME_MS
  return { cfi, startMs: timed[0].startMs, endMs, text, sure: reading.isSure, words: timed }
}

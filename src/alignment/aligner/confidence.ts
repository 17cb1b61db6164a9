import type { Excerpt } from './audio/excerpt'
import { speechStepsIn } from './follow'
import { leadOver, levelOf, type Reading } from './search/readings'

export interface JudgedReading extends Reading {
  isSure: boolean
}

const SURE_COVERAGE = 0.9
/** More speech than this before a sentence, and in no other, leaves its start in doubt. */
const MOST_LOOSE_STEPS = 20
/** Unless the sentence itself is this plain to hear. */
const EVIDENT_LEAD_NATS = 60

/** Says of each reading whether it can be relied on to start when it does. */
export function judge(excerpt: Excerpt, readings: readonly Reading[], strayNats: number) {
  return readings.map((reading, i): JudgedReading => {
    const loose = speechStepsIn(excerpt, { start: readings[i - 1]?.end ?? 0, end: reading.start })
    const isSure =
      !reading.isForced &&
      reading.coverage >= SURE_COVERAGE &&
      levelOf([reading]) > strayNats &&
      (loose <= MOST_LOOSE_STEPS || leadOver([reading], strayNats) > EVIDENT_LEAD_NATS)
    return { ...reading, isSure }
  })
}

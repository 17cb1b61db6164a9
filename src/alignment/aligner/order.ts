import { leadOver, type Reading } from './search/readings'

/** What a reading must make up for to be believed: coming first, after a jump, or out of order. */
const START_NATS = 30
const SKIP_NATS = 6
const BACKWARD_NATS = 250
/** A sentence that follows on directly is believed even if it fits a little badly. */
const FOLLOWING_NATS = 10

function linkCost(before: number, after: number): number {
  if (after <= before) return BACKWARD_NATS
  return after === before + 1 ? -FOLLOWING_NATS : SKIP_NATS * Math.log(after - before)
}

/**
 * The readings that make the best story together. A few seconds that happen to sound like another
 * part of the book are dropped; a long stretch that is read out of order is kept.
 */
export function inReadingOrder(readings: readonly Reading[], strayNats: number, previous?: number) {
  const stories: { reading: Reading; score: number; before: number }[] = []
  let best = -1
  for (const reading of readings) {
    const opening = previous === undefined ? Infinity : linkCost(previous, reading.sentence)
    const story = { reading, score: -Math.min(START_NATS, opening), before: -1 }
    stories.forEach((earlier, before) => {
      const score = earlier.score - linkCost(earlier.reading.sentence, reading.sentence)
      if (score > story.score) Object.assign(story, { score, before })
    })
    story.score += leadOver([reading], strayNats)
    if (story.score > (stories[best]?.score ?? 0)) best = stories.length
    stories.push(story)
  }
  const kept: Reading[] = []
  for (let i = best; i >= 0; i = stories[i].before) kept.unshift(stories[i].reading)
  return kept
}

import type { Excerpt } from './audio/excerpt'
import { areAlike, follow, searchBook, speechStepsIn, type Guess, type Hearing } from './follow'
import { fitsOf } from './model/fits'
import { tallyOfReadings } from './model/study'
import { blend, type Tally } from './model/tally'
import { voiceOf, type Voice } from './model/voice'
import { piecesOf, type Range } from './range'
import { inReadingOrder } from './order'
import { leadOver, levelOf, speechStepsOf, type Reading } from './search/readings'
import { withWordsReversed, type Script } from './text/script'

/** What has been learned of the person reading. */
export interface Narrator {
  heard: Tally
  voice: Voice
  /** The score a step that tells this narrator's reading of the text from any other speech. */
  strayNats: number
}

/** The seed counts as this many steps, and what was heard earlier as at most this many. */
const SEED_STEPS = 800
const REMEMBERED_STEPS = 20_000
/** With the seed alone, any text scores above this, so the search keeps to the text. */
const LENIENT_STRAY_NATS = -1.15
const MOST_ROUNDS = 5
/** Practice ends once a round gains less than this a step. */
const SETTLED_NATS = 0.04
/** A sentence this far under the rest is not learned from. */
const POOR_SENTENCE_NATS = 0.25
const DECOY_MARGIN_SENTENCES = 500
/** Practice lifts even the wrong text to about this score a step. */
const HOPELESS_NATS = -0.27
/** Of the places tried with the seed, only the best are practised. */
const MOST_STARTS = 2
const LOCATED_STEPS = 2000
/** A text must beat its own words in reverse by this much a step, once both have been learned. */
const LEAST_MARGIN_NATS = 0.3
/** This share of a lesson's speech must follow the text, at this much above chance. */
const CLEAR_MARGIN_NATS = 0.15
const LEAST_SHARE = 0.3
/** Learning a wrong text by heart gains up to about 300 nats. */
const PROOF_NATS = 480
/** Less will do when the seed, which has learned nothing by heart, scores the text this well. */
const EASY_PROOF_NATS = 120
const SEED_AGREES_NATS = -0.2
/** Where the line is drawn, between the score of other speech and that of the text. */
const STRAY_SHARE = 0.25

const voiceWith = (seed: Tally, heard: Tally) => voiceOf(blend(heard, seed, SEED_STEPS))

export function withMoreHeard(narrator: Narrator, seed: Tally, more: Tally): Narrator {
  const heard = blend(more, narrator.heard, REMEMBERED_STEPS)
  return { ...narrator, heard, voice: voiceWith(seed, heard) }
}

export interface Lesson {
  script: Script
  seed: Tally
  excerpt: Excerpt
  steps: Range
}

/** The score a step that this voice gives to the right words in the wrong order. */
function chanceLevel(hearing: Hearing, steps: Range, readings: readonly Reading[]): number {
  const sentences = readings.map(({ sentence }) => sentence).sort((a, b) => a - b)
  const script = withWordsReversed(hearing.script, {
    start: sentences[0] - DECOY_MARGIN_SENTENCES,
    end: sentences[sentences.length - 1] + DECOY_MARGIN_SENTENCES,
  })
  const guess = { step: readings[0].start, position: readings[0].positions[0] }
  return levelOf(follow({ ...hearing, script }, steps, guess, LENIENT_STRAY_NATS))
}

/** Aligns, learns from the result and aligns again; then sees whether it beats chance. */
function practise(lesson: Lesson, guess: Guess, first: Reading[]): Narrator | undefined {
  const { script, seed, excerpt, steps } = lesson
  for (let round = 1, readings = first; readings.length > 0; round++) {
    const poorNats = levelOf(readings) - POOR_SENTENCE_NATS
    const good = readings.filter((reading) => levelOf([reading]) > poorNats)
    const heard = tallyOfReadings(excerpt, good)
    const voice = voiceWith(seed, heard)
    const hearing = { script, excerpt, fits: fitsOf(voice, excerpt, steps) }
    const before = levelOf(readings)
    readings = follow(hearing, steps, guess, LENIENT_STRAY_NATS)
    const isSettled = round > 1 && levelOf(readings) < before + SETTLED_NATS
    if (readings.length === 0 || (round < MOST_ROUNDS && !isSettled)) continue
    if (levelOf(readings) < HOPELESS_NATS) break

    const chance = chanceLevel(hearing, steps, readings)
    const clearNats = chance + CLEAR_MARGIN_NATS
    const clear = inReadingOrder(follow(hearing, steps, guess, clearNats), clearNats)
    const margin = levelOf(clear) - chance
    const share = speechStepsOf(clear) / speechStepsIn(excerpt, steps)
    const proofNats = levelOf(first) > SEED_AGREES_NATS ? EASY_PROOF_NATS : PROOF_NATS
    const lead = leadOver(clear, chance + LEAST_MARGIN_NATS)
    const isProven = share >= LEAST_SHARE && lead > proofNats
    return isProven ? { heard, voice, strayNats: chance + STRAY_SHARE * margin } : undefined
  }
  return undefined
}

/** Learns a narrator from scratch, if these steps read the text anywhere. */
export function learnNarrator(lesson: Lesson, guesses: readonly Guess[]) {
  const { script, seed, excerpt, steps } = lesson
  const voice = voiceOf(seed)
  const hearing = { script, excerpt, fits: fitsOf(voice, excerpt, steps) }
  const listenAt = (guess: Guess) => {
    const readings = follow(hearing, steps, guess, LENIENT_STRAY_NATS)
    return { guess, readings, lead: leadOver(readings, LENIENT_STRAY_NATS) }
  }
  const located = () =>
    piecesOf(steps, LOCATED_STEPS).flatMap((piece) =>
      searchBook(hearing, voice, piece, guesses[0]?.position ?? 0),
    )
  const tried: Guess[] = []
  const isNew = (guess: Guess) =>
    !tried.some((other) => areAlike(guess, other)) && tried.push(guess)
  for (const candidates of [() => guesses, located]) {
    const starts = candidates()
      .filter(isNew)
      .map(listenAt)
      .sort((a, b) => b.lead - a.lead)
    for (const { guess, readings } of starts.slice(0, MOST_STARTS)) {
      const narrator = practise(lesson, guess, readings)
      if (narrator) return { narrator, guess }
    }
  }
  return undefined
}

import type { Excerpt } from './audio/excerpt'
import type { Fits } from './model/fits'
import type { Voice } from './model/voice'
import type { Range } from './range'
import { chainOf } from './search/chain'
import { locate } from './search/locate'
import { readingsOf, type Reading } from './search/readings'
import { traceFreely } from './search/trace'
import { startOfSentence, type Script } from './text/script'

/** An excerpt, how well each unit fits it, and the text to find in it. */
export interface Hearing {
  script: Script
  excerpt: Excerpt
  fits: Fits
}

/** Where in the text a step is thought to be. */
export interface Guess {
  step: number
  position: number
}

const USUAL_STEPS_PER_SOUND = 4
const FEWEST_STEPS_PER_SOUND = 2.4
const SOUNDS_BEHIND = 1000
const SOUNDS_AHEAD = 3000

export function speechStepsIn({ isSpeech }: Excerpt, { start, end }: Range): number {
  let count = 0
  for (let step = start; step < end; step++) count += isSpeech[step]
  return count
}

/** The sentences that are heard in these steps, from the text around the guess. */
export function follow(hearing: Hearing, steps: Range, guess: Guess, strayNats: number): Reading[] {
  const { script, excerpt } = hearing
  const before = speechStepsIn(excerpt, { start: steps.start, end: guess.step })
  const after = speechStepsIn(excerpt, { start: guess.step, end: steps.end })
  const chain = chainOf(script, {
    start: guess.position - before / FEWEST_STEPS_PER_SOUND - SOUNDS_BEHIND,
    end: guess.position + after / FEWEST_STEPS_PER_SOUND + SOUNDS_AHEAD,
  })
  const search = { ...hearing, chain, steps }
  const expected = guess.position - before / USUAL_STEPS_PER_SOUND
  return readingsOf(search, script, traceFreely(search, expected, strayNats))
}

export const guessAfter = (script: Script, reading: Reading): Guess => ({
  step: reading.end,
  position: startOfSentence(script, reading.sentence + 1),
})

export const hasFirstWord = (script: Script, reading: Reading) =>
  reading.positions[0] <= startOfSentence(script, reading.sentence) + 1

const BOOK_CANDIDATES = 2

/** Where in the whole book these steps may be. */
export function searchBook(
  hearing: Hearing,
  voice: Voice,
  steps: Range,
  expected: number,
): Guess[] {
  const positions = locate(
    { ...hearing, voice, steps },
    hearing.script.sounds,
    expected,
    BOOK_CANDIDATES,
  )
  return positions.map((position) => ({ step: steps.start, position }))
}

/** Whether following one guess would cover the other too. */
export const areAlike = (a: Guess, b: Guess) =>
  Math.abs(a.position - b.position - (a.step - b.step) / USUAL_STEPS_PER_SOUND) < SOUNDS_BEHIND

import { ticks } from '../model/fits'
import { SILENCE_UNIT, unitOf } from '../model/units'
import type { Range } from '../range'
import { Ending, sentenceAt, startOfSentence, type Script } from '../text/script'

/** The search works on groups of states whose moves, at two bits each, fill one 32-bit number. */
export const GROUP_SIZE = 16
/** A state is reached from itself, or from up to three states before it. */
export const MOVE_COUNT = 4

/** A silent state at which the narrator may leave the text or come back to it. */
export interface Junction {
  state: number
  /** The sound that comes next. */
  position: number
  /** Like `position`, but text that is often left out takes no room. */
  distance: number
  endsSentence: boolean
}

/** A stretch of text as a row of states: two for each sound, and a silent one after each word. */
export interface Chain {
  units: Uint8Array
  /** By state and then by move: the score of arriving that way, with the move in its low bits. */
  arrivals: Int32Array
  /** The sound of each state. For a silent state, the sound that comes next. */
  positions: Int32Array
  junctions: Junction[]
}

/** Wider than any beam, which is what keeps the search out of the padding. */
const NEVER = ticks(-4000)
const STAY = ticks(-0.9)
const ADVANCE = ticks(-0.6)
const SKIP_HALF = ticks(-2)
const SKIP_SOUND = ticks(-5)
/** By the ending that the silent state follows. */
const START_PAUSE = [NEVER, ticks(-3.5), ticks(-0.7), ticks(-0.3)]
const HOLD_PAUSE = [NEVER, ticks(-0.2), ticks(-0.05), 0]
const OMIT_PAUSE = [NEVER, ticks(-0.6), ticks(-1.4), ticks(-8)]
/** Text without punctuation gets a junction this often. */
const JUNCTION_SPACING_SOUNDS = 150

function linkStates(endings: Uint8Array, stateCount: number): Int32Array {
  const arrivals = new Int32Array(endings.length * MOVE_COUNT).fill(NEVER)
  for (let state = GROUP_SIZE; state < stateCount; state++) {
    const at = state * MOVE_COUNT
    const own = endings[state]
    const passed = endings[state - 1] || endings[state - 2]
    if (own) {
      arrivals[at] = HOLD_PAUSE[own]
      arrivals[at + 1] = START_PAUSE[own] | 1
      arrivals[at + 2] = (START_PAUSE[own] + SKIP_HALF) | 2
    } else {
      arrivals[at] = STAY
      arrivals[at + 1] = ADVANCE | 1
      arrivals[at + 2] = (endings[state - 1] ? OMIT_PAUSE[passed] : SKIP_HALF) | 2
      arrivals[at + 3] = (passed ? OMIT_PAUSE[passed] - ADVANCE + SKIP_HALF : SKIP_SOUND) | 3
    }
  }
  return arrivals
}

/** The chain of the whole sentences that `sounds` touches. Its first group of states is padding. */
export function chainOf(script: Script, sounds: Range): Chain {
  let sentence = sentenceAt(script, sounds.start)
  const start = startOfSentence(script, sentence)
  const end = startOfSentence(script, sentenceAt(script, sounds.end - 1) + 1)
  const room = 3 * (end - start) + 4 * GROUP_SIZE
  const units = new Uint8Array(room)
  const endings = new Uint8Array(room)
  const positions = new Int32Array(room)
  const junctions: Junction[] = []
  let state = GROUP_SIZE
  let distance = 0

  function addSilence(ending: number, position: number) {
    const isDue = position - (junctions.at(-1)?.position ?? 0) > JUNCTION_SPACING_SOUNDS
    if (ending > Ending.word || isDue) {
      junctions.push({ state, position, distance, endsSentence: ending === Ending.sentence })
    }
    units[state] = SILENCE_UNIT
    endings[state] = ending
    positions[state++] = position
  }

  addSilence(Ending.sentence, start)
  for (let position = start; position < end; position++) {
    while (startOfSentence(script, sentence + 1) <= position) sentence++
    if (!script.isOptional[sentence]) distance++
    units[state] = unitOf(script.sounds[position], 0)
    positions[state++] = position
    units[state] = unitOf(script.sounds[position], 1)
    positions[state++] = position
    if (script.endings[position]) addSilence(script.endings[position], position + 1)
  }
  return { units, arrivals: linkStates(endings, state), positions, junctions }
}

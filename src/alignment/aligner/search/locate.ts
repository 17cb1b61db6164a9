import type { Excerpt } from '../audio/excerpt'
import type { Fits } from '../model/fits'
import { UNIT_COUNT, unitOf } from '../model/units'
import type { Voice } from '../model/voice'
import type { Range } from '../range'
import { SOUNDS, UNSPELLED_SOUND } from '../text/sounds'

/** Speech is cut into slots about as long as a sound. */
const SLOT_STEPS = 3.5
/** A slot accepts its likeliest sounds, until they make up this share of all speech. */
const ACCEPTED_SHARE = 0.2
const WORD_BITS = 32
/** Each piece of the text this long puts forward only its best position. */
const PIECE_SOUNDS = 512

/** For each sound, a row of bits: the slots that could be that sound. */
interface Pattern {
  wordCount: number
  masks: Int32Array
}

function patternOf(voice: Voice, excerpt: Excerpt, fits: Fits, steps: Range): Pattern {
  const speech: number[] = []
  for (let step = steps.start; step < steps.end; step++)
    if (excerpt.isSpeech[step]) speech.push(step)
  const wordCount = Math.floor(speech.length / SLOT_STEPS / WORD_BITS)
  const masks = new Int32Array(SOUNDS.length * wordCount)
  const scores = new Float64Array(UNSPELLED_SOUND)
  for (let slot = 0; slot < wordCount * WORD_BITS; slot++) {
    scores.fill(0)
    for (let i = Math.floor(slot * SLOT_STEPS); i < Math.floor((slot + 1) * SLOT_STEPS); i++) {
      const row = speech[i] * UNIT_COUNT
      for (let sound = 0; sound < scores.length; sound++) {
        scores[sound] += Math.max(fits[row + unitOf(sound, 0)], fits[row + unitOf(sound, 1)])
      }
    }
    for (let share = 0, left = scores.length; share < ACCEPTED_SHARE && left > 0; left--) {
      let sound = 0
      for (let other = 1; other < scores.length; other++)
        if (scores[other] > scores[sound]) sound = other
      scores[sound] = -Infinity
      share += voice.shares[unitOf(sound, 0)] + voice.shares[unitOf(sound, 1)]
      masks[sound * wordCount + Math.floor(slot / WORD_BITS)] |= 1 << (slot % WORD_BITS)
    }
  }
  return { wordCount, masks }
}

interface Match {
  end: number
  edits: number
}

/** Myers's bit-parallel edit distance: 32 slots are compared with a sound at once. */
function bestMatchByPiece({ wordCount, masks }: Pattern, sounds: Uint8Array): Match[] {
  const rises = new Int32Array(wordCount).fill(-1)
  const falls = new Int32Array(wordCount)
  const matches: Match[] = []
  let edits = wordCount * WORD_BITS
  for (let start = 0; start < sounds.length; start += PIECE_SOUNDS) {
    const best = { end: start, edits: Infinity }
    for (let at = start; at < Math.min(sounds.length, start + PIECE_SOUNDS); at++) {
      const row = sounds[at] * wordCount
      let carryUp = 0
      let carryDown = 0
      for (let word = 0; word < wordCount; word++) {
        const rise = rises[word]
        const fall = falls[word]
        const equal = masks[row + word] | carryDown
        const diagonal = (((equal & rise) + rise) ^ rise) | equal | fall
        const up = fall | ~(diagonal | rise)
        const down = rise & diagonal
        const shiftedUp = (up << 1) | carryUp
        rises[word] = (down << 1) | carryDown | ~(diagonal | shiftedUp)
        falls[word] = shiftedUp & diagonal
        carryUp = up >>> 31
        carryDown = down >>> 31
      }
      edits += carryUp - carryDown
      if (edits < best.edits) Object.assign(best, { end: at, edits })
    }
    matches.push(best)
  }
  return matches
}

export interface Sample {
  voice: Voice
  excerpt: Excerpt
  fits: Fits
  steps: Range
}

/**
 * The positions in a whole book where a sample most likely starts, the best first. Of passages that
 * read alike, the one nearest to `expected` wins.
 */
export function locate(sample: Sample, sounds: Uint8Array, expected: number, count: number) {
  const pattern = patternOf(sample.voice, sample.excerpt, sample.fits, sample.steps)
  const length = pattern.wordCount * WORD_BITS
  const rank = ({ end, edits }: Match) =>
    edits + Math.log(1 + Math.abs(end - length - expected) / length)
  const starts: number[] = []
  if (length === 0) return starts
  for (const { end } of bestMatchByPiece(pattern, sounds).sort((a, b) => rank(a) - rank(b))) {
    const start = Math.max(0, end - length)
    if (starts.every((other) => Math.abs(other - start) > length)) starts.push(start)
    if (starts.length === count) break
  }
  return starts
}

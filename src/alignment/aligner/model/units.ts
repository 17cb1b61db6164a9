import { SOUNDS, UNSPELLED_SOUND } from '../text/sounds'

/** A unit is what one step can sound like: the first or second half of a sound, or silence. */
export const unitOf = (sound: number, half: 0 | 1) => 2 * sound + half

/** The halves of the sounds that have a spelling come first. */
export const SPELLED_UNIT_COUNT = unitOf(UNSPELLED_SOUND, 0)
export const SILENCE_UNIT = 2 * SOUNDS.length
export const UNIT_COUNT = SILENCE_UNIT + 1

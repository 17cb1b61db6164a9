import { lastIndexWhere } from '@/lib/numbers'
import type { TimeSpan } from '../markers/model'
import type { Hints } from '../pairing/hints'
import type { Excerpt } from './audio/excerpt'
import type { Guess } from './follow'
import type { BookText } from './text/bookText'
import { positionOf, type Script } from './text/script'
import type { TextPlace } from './types'

/** A place in the text that a moment of the audio is thought to read. */
export interface Clue {
  atMs: number
  place: TextPlace
}

/** Pauses included. */
export const USUAL_MS_PER_SOUND = 95
/** A pin further than this from an excerpt says little about it. */
const PIN_REACH_MS = 300_000

/** What the hints say about a span, the user's pins first. */
export async function cluesFor(span: TimeSpan, hints: Hints | undefined, text: BookText) {
  const overlaps = (startMs: number, endMs: number) => startMs < span.endMs && endMs > span.startMs
  const pin = hints?.pins.findLast(({ atMs }) => overlaps(atMs, atMs + PIN_REACH_MS))
  const chapter = hints?.chapters.find(({ startMs, endMs }) => overlaps(startMs, endMs))
  const clueAt = async (atMs: number, cfi: string): Promise<Clue[]> => {
    const place = await text.placeOf(cfi)
    return place ? [{ atMs, place }] : []
  }
  return {
    pinned: pin ? await clueAt(pin.atMs, pin.cfi) : [],
    paired: chapter ? await clueAt(chapter.startMs, chapter.cfi) : [],
  }
}

/** A clue from before the excerpt is carried forward at the usual pace. */
export function guessFrom({ atMs, place }: Clue, script: Script, excerpt: Excerpt): Guess[] {
  const position = positionOf(script, place)
  if (position === undefined) return []
  const step = lastIndexWhere(excerpt.stepCount, (i) => excerpt.timesMs[i] < atMs) + 1
  const passed = Math.max(0, excerpt.timesMs[0] - atMs) / USUAL_MS_PER_SOUND
  return [{ step, position: Math.min(script.sounds.length, position + passed) }]
}

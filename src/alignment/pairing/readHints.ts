import type { Hints } from './hints'
import { hintsFor } from './hintsFor'
import { readPairedBook } from './pairedBook'

/** What the pairing and the user say about where the audio is in the text. */
export async function readHints(bookId: string): Promise<Hints> {
  const { chapters, outline, pairing, corrected } = await readPairedBook(bookId)
  const pins = corrected.pins.map(({ atMs, cfi }) => ({ atMs, cfi }))
  return { ...hintsFor(chapters, outline, pairing), pins }
}

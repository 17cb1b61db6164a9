import { companions } from '@/companion/companions'
import { comparePoints, parseCfi } from '@/epub/cfi'
import { notes } from './notes'

/** One of the notes on text that a passage shares. The notes must be loaded. */
export function noteOnPassage(bookId: string, cfi: string) {
  const passage = parseCfi(cfi)
  const epubPath = companions.get(bookId)?.epubPath
  return notes.all().find((note) => {
    const noted = note.cfi && note.epubPath === epubPath && parseCfi(note.cfi)
    return (
      passage &&
      noted &&
      comparePoints(noted.start, passage.end) < 0 &&
      comparePoints(passage.start, noted.end) < 0
    )
  })
}

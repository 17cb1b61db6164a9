import { withEpub } from '@/companion/companions'
import { offsetOfCfi } from '@/epub/outline'
import { cfiAt, type SectionText } from '@/epub/sectionText'
import { readSectionText } from '@/epub/sentences'
import { clamp, lastIndexWhere } from '@/lib/numbers'
import { offsetAt, timeAt } from './knots'
import { readPairedBook } from './pairedBook'

let recent: { epubPath: string; spineIndex: number; section: SectionText } | undefined

/** The place in the text that is probably being read at `ms`. */
export async function estimatePlace(bookId: string, ms: number): Promise<string> {
  const { epubPath, outline, knots } = await readPairedBook(bookId)
  const { sections } = outline
  const offset = clamp(offsetAt(knots, ms), 0, Math.max(0, outline.length - 1))
  const spineIndex = lastIndexWhere(sections.length, (at) => sections[at].start <= offset)
  if (recent?.epubPath !== epubPath || recent.spineIndex !== spineIndex) {
    const section = await withEpub(bookId, (epub) => readSectionText(epub, spineIndex))
    recent = { epubPath, spineIndex, section }
  }
  return cfiAt(recent.section, offset - sections[spineIndex].start)
}

/** Undefined for a CFI that is not in the book. */
export async function offsetOfPassage(bookId: string, cfi: string) {
  const { outline } = await readPairedBook(bookId)
  return withEpub(bookId, (epub) => offsetOfCfi(epub, outline, cfi))
}

/** When a passage is probably read. */
export async function estimateTime(bookId: string, cfi: string): Promise<number | undefined> {
  const offset = await offsetOfPassage(bookId, cfi)
  return offset === undefined ? undefined : timeAt((await readPairedBook(bookId)).knots, offset)
}

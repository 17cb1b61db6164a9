import { companions } from '@/companion/companions'
import type { Outline } from '@/epub/outline'
import { Failure } from '@/lib/failure'
import { createQueue } from '@/lib/queue'
import { books, readContents } from '@/library/books'
import type { Book, Chapter } from '@/library/model'
import { runPaced } from '../steps'
import { corrections, correctionsOf, type StoredCorrections } from './corrections'
import { knotsOf, type Knot } from './knots'
import { speakingPaceOf } from './paces'
import { pairInSteps, type Pairing } from './pairChapters'
import { readStoredOutline } from './storedOutline'

export interface PairedBook {
  epubPath: string
  chapters: Chapter[]
  outline: Outline
  corrected: StoredCorrections
  pairing: Pairing
  /** The way between a moment and the text, for estimates. */
  knots: Knot[]
}

async function pair(bookId: string, epubPath: string): Promise<PairedBook> {
  const { outline, language } = await readStoredOutline(bookId, epubPath)
  const { chapters } = await readContents(bookId)
  const corrected = correctionsOf(bookId, outline.length)
  const starts = new Map<number, number | null>()
  for (const { chapterStartMs, offset } of corrected.starts) {
    const chapter = chapters.findIndex(({ startMs }) => startMs === chapterStartMs)
    if (chapter >= 0) starts.set(chapter, offset)
  }
  const { pins } = corrected
  const pairing = await runPaced(pairInSteps(chapters, outline, language, { starts, pins }))
  const knots = knotsOf(chapters, pairing, pins, speakingPaceOf(language))
  return { epubPath, chapters, outline, corrected, pairing, knots }
}

const inTurn = createQueue()
let recent: { book?: Book; stored?: StoredCorrections; paired: PairedBook } | undefined

/** The book's chapters with their text, after the user's corrections. */
export const readPairedBook = (bookId: string) =>
  inTurn(async () => {
    await Promise.all([companions.load(), corrections.load()])
    const epubPath = companions.get(bookId)?.epubPath
    if (!epubPath) throw new Failure('This book has no EPUB')
    const [book, stored] = [books.get(bookId), corrections.get(bookId)]
    if (recent?.paired.epubPath !== epubPath || recent.book !== book || recent.stored !== stored) {
      recent = { book, stored, paired: await pair(bookId, epubPath) }
    }
    return recent.paired
  })

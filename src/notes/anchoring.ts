import { companions, withEpub } from '@/companion/companions'
import { createQueue } from '@/lib/queue'
import { books } from '@/library/books'
import { progressOf } from '@/library/progress'
import { findPassages } from './findPassages'
import { keyOfNote, notes } from './notes'

const inTurn = createQueue()

/** Looks for each quote that has not yet been looked for in the book's present EPUB. */
export const anchorNotes = (bookId: string) =>
  inTurn(async () => {
    await Promise.all([notes.load(), companions.load()])
    const book = books.get(bookId)
    const epubPath = companions.get(bookId)?.epubPath
    const adrift = notes
      .all()
      .filter((note) => note.bookId === bookId && note.quote && note.epubPath !== epubPath)
    if (!book || !epubPath || adrift.length === 0) return

    const sought = adrift.map(({ quote = '', cfi, audioMs = 0 }) => ({
      quote,
      cfi,
      share: progressOf(audioMs, book.durationMs),
    }))
    const cfis = await withEpub(bookId, (epub) => findPassages(epub, sought))
    await Promise.all(
      adrift.map((old, index) => {
        // It may have been edited or deleted during the search.
        const note = notes.get(keyOfNote(old))
        return note && notes.save({ ...note, cfi: cfis[index], epubPath })
      }),
    )
  })

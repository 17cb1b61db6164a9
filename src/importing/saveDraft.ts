import { attachEpub } from '@/companion/attach'
import { withSource } from '@/lib/bytes'
import { Failure, unattendedFailures } from '@/lib/failure'
import { formatBytes } from '@/lib/format'
import { addBook, books } from '@/library/books'
import { folderOf, type Book } from '@/library/model'
import { storageFull } from '@/platform/fileFailures'
import { files } from '@/platform/files'
import type { PickedFile } from '@/platform/picking.types'
import { Cancelled, type Watcher } from './cancel'
import { buildChapters } from './chapters'
import { copyAudio, moveCopies } from './copyAudio'
import { bytesOf, durationOf, type Draft } from './draft'
import { nameOf } from './names'
import { causeOf } from './remarks'
import { saveCover } from './saveCover'

export interface SaveOptions extends Watcher {
  /** Asked when the library has this very audio. False cancels the import. */
  keepDuplicate?(existing: Book): Promise<boolean>
}

async function checkRoom(draft: Draft) {
  const needed = bytesOf(draft.files.filter((file) => !file.picked.copy))
  const free = await files.freeBytes()
  if (needed <= free) return
  throw storageFull(`This book needs ${formatBytes(needed)}, and ${formatBytes(free)} is free.`)
}

async function attach(bookId: string, epub: PickedFile) {
  try {
    await withSource(epub.open(), (source) => attachEpub(bookId, source))
  } catch (error) {
    unattendedFailures.emit(new Failure('The book was imported without its EPUB', causeOf(error)))
  }
}

/** Stores the book whole, or leaves nothing. The EPUB comes after, so it never costs the audio. */
export async function saveDraft(draft: Draft, options: SaveOptions = {}): Promise<Book> {
  const title = draft.title.trim()
  const chapters = buildChapters(draft.files, title)
  await Promise.all([checkRoom(draft), books.load()])
  const book = await addBook(async (bookId) => {
    // iOS chooses its decoder by the extension, so that follows what the file holds.
    const copies = draft.files.map((file, index) => ({
      ...file,
      path: `${folderOf(bookId)}/audio/${index + 1}.${file.format}`,
    }))
    const audioHash = await copyAudio(copies, options)
    const existing = books.all().find((other) => other.audioHash === audioHash)
    if (existing && (await options.keepDuplicate?.(existing)) === false) throw new Cancelled()
    const coverPath = draft.cover && (await saveCover(bookId, draft.cover))
    await moveCopies(copies)
    const stored = copies.map(({ path, picked, durationMs, format, cutShort }) => {
      // An MP3 without a header promises no length: an engine guesses it from what is there.
      const isCutShort = cutShort && (format === 'm4b' || cutShort.wholeMs !== undefined)
      return { path, name: nameOf(picked.path), durationMs, isCutShort: isCutShort || undefined }
    })
    return {
      title,
      author: draft.author.trim(),
      coverPath,
      epubCoverPath: draft.cover === draft.epubCover ? coverPath : undefined,
      source: 'local',
      audioFormat: draft.files[0].format,
      audioHash,
      durationMs: durationOf(draft.files),
      contents: { files: stored, chapters },
    }
  })
  if (draft.epub) await attach(book.id, draft.epub)
  return books.get(book.id) ?? book
}

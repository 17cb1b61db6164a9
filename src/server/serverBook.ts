import { concatBytes } from '@noble/hashes/utils.js'
import { attachDownload } from '@/companion/attachDownload'
import { chaptersFrom } from '@/importing/chapters'
import { durationOf } from '@/importing/draft'
import {
  MAX_COVER_BYTES,
  MAX_DURATION_MS,
  MAX_FILES,
  tooLong,
  tooManyFiles,
} from '@/importing/limits'
import { saveCover } from '@/importing/saveCover'
import { Failure, inBackground } from '@/lib/failure'
import { addBook, books } from '@/library/books'
import type { Book, BookContents } from '@/library/model'
import type { ServerApi } from './api'
import type { FullItem } from './replies'
import { withServer } from './servers'
import { trackPathOf } from './trackPaths'

function contentsOf(
  bookId: string,
  { tracks, chapters, metadata }: FullItem['media'],
): BookContents {
  const files = tracks.map(({ duration, metadata: { filename } }, index) => ({
    path: trackPathOf(bookId, index, filename),
    name: filename,
    durationMs: Math.round(duration * 1000),
  }))
  const durationMs = durationOf(files)
  if (durationMs === 0) throw new Failure('This item has no audio')
  if (files.length > MAX_FILES) throw tooManyFiles()
  if (durationMs > MAX_DURATION_MS) throw tooLong()

  let fileEndMs = 0
  const marks =
    chapters.length > 0 || files.length === 1
      ? chapters.map(({ title, start }) => ({ title, startMs: Math.max(0, start * 1000) }))
      : files.map(({ durationMs }) => ({
          title: '',
          startMs: (fileEndMs += durationMs) - durationMs,
        }))
  return { files, chapters: chaptersFrom(marks, durationMs, metadata.title) }
}

/** A cover that cannot be had leaves the book with a typeset one. */
async function storeCover(api: ServerApi, itemId: string, bookId: string) {
  const pieces: Uint8Array[] = []
  return api
    .cover(itemId, MAX_COVER_BYTES, (piece) => pieces.push(piece))
    .then(() => saveCover(bookId, concatBytes(...pieces)))
    .catch(() => undefined)
}

/** The item as a Book. A new one is streamed, and its EPUB follows without holding up the audio. */
export async function bookOfItem(serverId: string, itemId: string): Promise<Book> {
  const known = books
    .all()
    .find((book) => book.serverId === serverId && book.serverItemId === itemId)
  if (known) return known
  return withServer(serverId, async (api) => {
    const { media } = await api.item(itemId)
    const book = await addBook(async (bookId) => {
      const contents = contentsOf(bookId, media)
      return {
        title: media.metadata.title || 'Untitled',
        author: media.metadata.authorName,
        coverPath: media.coverPath ? await storeCover(api, itemId, bookId) : undefined,
        source: 'server',
        audioFormat: media.tracks[0].mimeType === 'audio/mpeg' ? 'mp3' : 'm4b',
        durationMs: durationOf(contents.files),
        serverId,
        serverItemId: itemId,
        contents,
      }
    })
    if (media.ebookFile?.ebookFormat === 'epub') {
      const attaching = attachDownload(book.id, (maxBytes, take) =>
        api.ebook(itemId, maxBytes, take),
      )
      inBackground(attaching, 'Could not get the book’s EPUB')
    }
    return book
  })
}

import type { Epub } from '@/epub/openEpub'
import { imageTypeOf } from '@/importing/imageType'
import { MAX_COVER_BYTES } from '@/importing/limits'
import { saveCover } from '@/importing/saveCover'
import { books } from '@/library/books'
import { files } from '@/platform/files'

/** Gives a book with no cover the EPUB's, if that is a picture that the library can show. */
export async function adoptCover(bookId: string, epub: Epub) {
  if (!epub.cover || books.get(bookId)?.coverPath) return
  if ((epub.sizeOf(epub.cover) ?? 0) > MAX_COVER_BYTES) return
  const bytes = await epub.readBytes(epub.cover)
  if (!imageTypeOf(bytes)) return
  const coverPath = await saveCover(bookId, bytes)
  const book = books.get(bookId)
  if (book && !book.coverPath) await books.save({ ...book, coverPath })
  else await files.remove(coverPath)
}

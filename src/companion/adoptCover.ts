import type { Epub } from '@/epub/openEpub'
import { imageTypeOf } from '@/importing/imageType'
import { MAX_COVER_BYTES } from '@/importing/limits'
import { removeUnlessCover, saveCover } from '@/importing/saveCover'
import { books } from '@/library/books'
import { folderOf } from '@/library/model'
import { files } from '@/platform/files'

/** Gives a book with no cover the EPUB's, if that is a picture that the library can show. */
export async function adoptCover(bookId: string, epub: Epub) {
  if (!epub.cover || books.get(bookId)?.coverPath) return
  if ((epub.sizeOf(epub.cover) ?? 0) > MAX_COVER_BYTES) return
  const bytes = await epub.readBytes(epub.cover)
  if (!imageTypeOf(bytes)) return
  const coverPath = await saveCover(bookId, bytes)
  const book = books.get(bookId)
  try {
    if (book && !book.coverPath) await books.save({ ...book, coverPath })
  } finally {
    await removeUnlessCover(bookId, coverPath)
  }
}

/** After a kill between saving a cover and saving the book that names it. */
export async function removeStrayCovers(bookId: string) {
  for (const name of await files.list(folderOf(bookId))) {
    if (name.startsWith('cover-')) await removeUnlessCover(bookId, `${folderOf(bookId)}/${name}`)
  }
}

import type { Epub } from '@/epub/openEpub'
import { coverOfEpub } from '@/importing/epubFacts'
import { removeUnlessCover, saveCover } from '@/importing/saveCover'
import { books } from '@/library/books'
import { folderOf, type Book } from '@/library/model'
import { files } from '@/platform/files'

const hasOwnCover = ({ coverPath, epubCoverPath }: Book) =>
  !!coverPath && coverPath !== epubCoverPath

/** Gives a book with no cover of its own the EPUB's, in place of an earlier EPUB's. */
export async function adoptCover(bookId: string, epub: Epub) {
  const before = books.get(bookId)
  if (!before || hasOwnCover(before)) return
  const bytes = await coverOfEpub(epub)
  const coverPath = bytes && (await saveCover(bookId, bytes))
  const book = books.get(bookId)
  try {
    if (book && !hasOwnCover(book) && coverPath !== book.coverPath) {
      await books.save({ ...book, coverPath, epubCoverPath: coverPath })
    }
  } finally {
    for (const path of [before.coverPath, coverPath]) await removeUnlessCover(bookId, path)
  }
}

/** After a kill between saving a cover and saving the book that names it. */
export async function removeStrayCovers(bookId: string) {
  for (const name of await files.list(folderOf(bookId))) {
    if (name.startsWith('cover-')) await removeUnlessCover(bookId, `${folderOf(bookId)}/${name}`)
  }
}

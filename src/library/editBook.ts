import { removeUnlessCover, saveCover } from '@/importing/saveCover'
import { books } from './books'

export interface BookEdit {
  title: string
  author: string
  /** A new picture, or null for none. Left out, the cover stays. */
  cover?: Uint8Array | null
}

export async function editBook(bookId: string, { title, author, cover }: BookEdit) {
  const newPath = cover ? await saveCover(bookId, cover) : undefined
  const book = books.get(bookId)
  if (!book) return
  const coverPath = cover === undefined ? book.coverPath : newPath
  try {
    await books.save({ ...book, title: title.trim(), author: author.trim(), coverPath })
  } finally {
    for (const path of [book.coverPath, newPath]) await removeUnlessCover(bookId, path)
  }
}

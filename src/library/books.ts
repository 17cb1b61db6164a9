import * as v from 'valibot'
import { files } from '@/platform/files'
import { newId } from '@/platform/ids'
import { database } from '@/storage/database'
import { readJsonFile, writeJsonFile } from '@/storage/jsonFile'
import { BookContentsSchema, BookSchema, folderOf, type Book, type BookContents } from './model'

export const books = database.collection({ name: 'book', schema: BookSchema, keyOf: (b) => b.id })

/** Written before an import or a removal starts, so that the next start can clear up after a kill. */
const unfinished = database.collection({
  name: 'unfinished',
  schema: v.object({ bookId: v.string(), step: v.picklist(['adding', 'removing']) }),
  keyOf: ({ bookId }) => `book:${bookId}`,
})

const contentsPathOf = (bookId: string) => `${folderOf(bookId)}/contents.json`

export const readContents = (bookId: string): Promise<BookContents> =>
  readJsonFile(contentsPathOf(bookId), BookContentsSchema)

const writeContents = (bookId: string, contents: BookContents) =>
  writeJsonFile(contentsPathOf(bookId), contents)

async function erase(bookId: string) {
  // Side by side: on a full disk the records may fail to go, and the files must go all the same.
  await Promise.all([database.removeOwnedBy(bookId), files.remove(folderOf(bookId))])
  await unfinished.remove(`book:${bookId}`)
}

export type NewBook = Omit<Book, 'id' | 'createdAt'> & { contents: BookContents }

/** `fill` writes the book's files into its folder. If it fails, nothing of the book is left. */
export async function addBook(fill: (bookId: string) => Promise<NewBook>): Promise<Book> {
  const id = newId()
  await unfinished.save({ bookId: id, step: 'adding' })
  let book: Book
  try {
    const { contents, ...fields } = await fill(id)
    await writeContents(id, contents)
    book = { ...fields, id, createdAt: new Date().toISOString() }
    await books.save(book)
  } catch (error) {
    await erase(id)
    throw error
  }
  // The book exists now. If this fails, the next start does it.
  await Promise.allSettled([unfinished.remove(`book:${id}`)])
  return book
}

/** Removes the book's folder and every record that is keyed by its id. */
export async function removeBook(bookId: string) {
  // Deleting is how a full disk is cured, so it goes ahead even if this cannot be written.
  await Promise.allSettled([unfinished.save({ bookId, step: 'removing' })])
  await erase(bookId)
}

/** Since this start. A book that is merely not listed may have a damaged record, and keeps its files. */
export const wasRemoved = database.wasRemoved

/** Clears up after an import or a removal that was cut off. */
export async function finishInterrupted() {
  await Promise.all([books.load(), unfinished.load()])
  for (const { bookId, step } of unfinished.all()) {
    if (step === 'adding' && books.get(bookId)) await unfinished.remove(`book:${bookId}`)
    else await erase(bookId)
  }
}

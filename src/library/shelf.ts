import { fold, matcherFor } from '@/lib/text'
import type { Book } from './model'

export const SHELF_ORDERS = ['played', 'added', 'title', 'author'] as const
export type ShelfOrder = (typeof SHELF_ORDERS)[number]

const DIGITS = /\d+/g
const TITLE_ARTICLE = /^(the|an?)\s+/
/** At the start of a name, "A" is an initial. */
const NAME_ARTICLE = /^the\s+/

/** Compares as plain text in the order that people expect; a collator is slow on phones. */
const sortable = (text: string, article = TITLE_ARTICLE) =>
  fold(text)
    .replace(article, '')
    .replace(DIGITS, (digits) => digits.padStart(8, '0'))

/** The books that match the query, in order. Dates are ISO text, and run newest first. */
export function arrangeShelf(
  books: readonly Book[],
  query: string,
  order: ShelfOrder,
  playedAt: (bookId: string) => string | undefined,
): Book[] {
  const matches = matcherFor(query)
  const keyOf = {
    played: (book: Book) => playedAt(book.id) ?? book.createdAt,
    added: (book: Book) => book.createdAt,
    title: (book: Book) => sortable(book.title),
    author: (book: Book) =>
      `${sortable(book.author, NAME_ARTICLE) || '\uffff'}\n${sortable(book.title)}`,
  }[order]
  const direction = order === 'played' || order === 'added' ? -1 : 1
  return (query ? books.filter((book) => matches(fold(`${book.title} ${book.author}`))) : books)
    .map((book) => ({ book, key: keyOf(book) }))
    .sort((a, b) => (a.key < b.key ? -direction : a.key > b.key ? direction : 0))
    .map(({ book }) => book)
}

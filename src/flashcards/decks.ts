import type { Book } from '@/library/model'
import type { Flashcard } from './flashcards'
import { isDue } from './schedule'

export interface Deck {
  book: Book
  cardCount: number
  dueCount: number
}

/** A deck for each book that has cards, or notes to make them from. The most due come first. */
export function decksOf(
  books: readonly Book[],
  cards: readonly Flashcard[],
  notes: readonly { bookId: string }[],
  today: string,
): Deck[] {
  const decks = new Map(books.map((book) => [book.id, { book, cardCount: 0, dueCount: 0 }]))
  for (const card of cards) {
    const deck = decks.get(card.bookId)
    if (!deck) continue
    deck.cardCount++
    if (isDue(card, today)) deck.dueCount++
  }
  const noted = new Set(notes.map((note) => note.bookId))
  return [...decks.values()]
    .filter(({ book, cardCount }) => cardCount > 0 || noted.has(book.id))
    .sort((a, b) => b.dueCount - a.dueCount || b.cardCount - a.cardCount)
}

/** A book's cards, the longest due first. */
export const cardsOf = (cards: readonly Flashcard[], bookId: string) =>
  cards
    .filter((card) => card.bookId === bookId)
    .sort((a, b) =>
      (a.dueAt === b.dueAt ? a.createdAt < b.createdAt : a.dueAt < b.dueAt) ? -1 : 1,
    )

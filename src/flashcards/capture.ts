import { router } from 'expo-router'
import { routes } from '@/lib/routes'
import { createStore } from '@/lib/store'
import type { CardDraft, Flashcard } from './flashcards'

export const editedCard = createStore<CardDraft | Flashcard | undefined>(undefined)

export function editCard(card: CardDraft | Flashcard) {
  editedCard.set(card)
  router.navigate(routes.cardEditor)
}

/** Opens the editor on a new card. A quote alone is the answer; with a note, it is the prompt. */
export function startCard(from: {
  bookId: string
  noteId?: string
  quote?: string
  body?: string
}) {
  const { bookId, noteId, quote = '', body = '' } = from
  const sides = quote && body ? { front: quote, back: body } : { front: '', back: quote || body }
  editCard({ bookId, noteId, ...sides })
}

import * as v from 'valibot'
import { newId } from '@/platform/ids'
import { database } from '@/storage/database'
import { firstSchedule } from './schedule'

const FlashcardSchema = v.object({
  id: v.string(),
  bookId: v.string(),
  noteId: v.optional(v.string()),
  front: v.string(),
  back: v.string(),
  easeFactor: v.number(),
  intervalDays: v.number(),
  dueAt: v.string(),
  reps: v.number(),
  createdAt: v.string(),
})
export type Flashcard = v.InferOutput<typeof FlashcardSchema>
export type CardDraft = Pick<Flashcard, 'bookId' | 'noteId' | 'front' | 'back'>

export const keyOfCard = (card: Flashcard) => `${card.bookId}/${card.id}`

export const flashcards = database.collection({
  name: 'card',
  schema: FlashcardSchema,
  keyOf: keyOfCard,
})

export const newCard = (draft: CardDraft, now = new Date()): Flashcard => ({
  ...draft,
  ...firstSchedule(now),
  id: newId(),
  createdAt: now.toISOString(),
})

import * as v from 'valibot'
import { database } from '@/storage/database'
import type { Target } from './messages'

const ReadingPlaceSchema = v.object({
  bookId: v.string(),
  /** The EPUB that the CFI counts in. */
  epubPath: v.string(),
  cfi: v.string(),
  fraction: v.number(),
})

/** Where the eye is, apart from where the ear is. */
export const readingPlaces = database.collection({
  name: 'readingPlace',
  schema: ReadingPlaceSchema,
  keyOf: ({ bookId }) => bookId,
})

/** In another edition, the same share of the book is the nearest thing to the same place. */
export function savedTarget(bookId: string, epubPath: string): Target | undefined {
  const place = readingPlaces.get(bookId)
  return place && (place.epubPath === epubPath ? { cfi: place.cfi } : { fraction: place.fraction })
}

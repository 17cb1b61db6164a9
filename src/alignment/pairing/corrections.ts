import * as v from 'valibot'
import { database } from '@/storage/database'

const CorrectionsSchema = v.object({
  bookId: v.string(),
  /** Offsets hold for this text only: another EPUB keeps them if its text is just as long. */
  textLength: v.number(),
  /** Where the user says that a chapter's text starts; null for a chapter with no text. */
  starts: v.array(v.object({ chapterStartMs: v.number(), offset: v.nullable(v.number()) })),
  pins: v.array(v.object({ atMs: v.number(), cfi: v.string(), offset: v.number() })),
})
export type StoredCorrections = v.InferOutput<typeof CorrectionsSchema>

export const corrections = database.collection({
  name: 'pairingCorrections',
  schema: CorrectionsSchema,
  keyOf: ({ bookId }) => bookId,
})

export function correctionsOf(bookId: string, textLength: number): StoredCorrections {
  const stored = corrections.get(bookId)
  return stored?.textLength === textLength ? stored : { bookId, textLength, starts: [], pins: [] }
}

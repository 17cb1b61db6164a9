import * as v from 'valibot'
import { database } from '@/storage/database'

const NoteSchema = v.object({
  id: v.string(),
  bookId: v.string(),
  quote: v.optional(v.string()),
  cfi: v.optional(v.string()),
  /** The EPUB in which the quote was last looked for. Without a CFI, it was not found there. */
  epubPath: v.optional(v.string()),
  audioMs: v.optional(v.number()),
  body: v.string(),
  createdAt: v.string(),
  updatedAt: v.string(),
})
export type Note = v.InferOutput<typeof NoteSchema>

export const keyOfNote = (note: Note) => `${note.bookId}/${note.id}`

export const notes = database.collection({
  name: 'note',
  schema: NoteSchema,
  keyOf: keyOfNote,
  orderOf: (note) => note.createdAt,
})

export const hasLostPassage = (note: Note) => note.epubPath !== undefined && note.cfi === undefined

import { fold, matcherFor } from '@/lib/text'
import type { Note } from './notes'

const foldedTexts = new WeakMap<Note, string>()

function foldedTextOf(note: Note) {
  const text = foldedTexts.get(note) ?? fold(`${note.quote ?? ''}\n${note.body}`)
  foldedTexts.set(note, text)
  return text
}

export function searchNotes(notes: readonly Note[], query: string, bookId?: string) {
  const ofBook = bookId ? notes.filter((note) => note.bookId === bookId) : notes
  const matches = matcherFor(query)
  return query.trim() ? ofBook.filter((note) => matches(foldedTextOf(note))) : ofBook
}

/** The collection lists notes in the order in which they were made. */
export const newestFirst = (notes: readonly Note[]) => [...notes].reverse()

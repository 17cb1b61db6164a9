import { formatClock } from '@/lib/format'
import type { Book } from '@/library/model'
import type { Note } from './notes'

const INLINE_MARKS = /[\\`*_[\]<>&~|#$]/g

/** Shows as the same text, whatever Markdown or HTML it holds. */
const literal = (line: string) =>
  line
    .trim()
    .replace(INLINE_MARKS, '\\$&')
    .replace(/^[-+=]/, '\\$&')
    .replace(/^(\d+)([.)])/, '$1\\$2')

const oneLine = (text: string) => literal(text.replace(/\s+/g, ' '))

/** Two spaces at the end of a line keep its break. */
const lines = (text: string, prefix = '') =>
  text
    .trim()
    .split(/\r\n?|\n/)
    .map((line) => prefix + literal(line))
    .join('  \n')

const blocksOf = ({ audioMs, quote, body }: Note) => [
  `## ${audioMs === undefined ? 'Note' : formatClock(audioMs)}`,
  quote && lines(quote, '> '),
  lines(body),
]

/** A heading for each book, with its notes in the order of the audio. */
export function notesAsMarkdown(notes: readonly Note[], books: readonly Book[]): string {
  const byBook = new Map(books.map((book) => [book.id, [] as Note[]]))
  for (const note of notes) byBook.get(note.bookId)?.push(note)
  const blocks = books.flatMap((book) => {
    const own = (byBook.get(book.id) ?? []).sort((a, b) => (a.audioMs ?? 0) - (b.audioMs ?? 0))
    if (own.length === 0) return []
    return [`# ${oneLine(book.title)}`, oneLine(book.author), ...own.flatMap(blocksOf)]
  })
  return `${blocks.filter(Boolean).join('\n\n')}\n`
}

/** Short enough for any file system, in any script. */
export function exportNameOf(title = 'Margent') {
  const safe = title.replace(/[^\p{L}\p{M}\p{N}]+/gu, ' ').trim()
  return `${[...safe].slice(0, 50).join('')} notes.md`.trim()
}

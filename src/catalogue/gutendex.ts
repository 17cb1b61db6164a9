import * as v from 'valibot'
import { requestJson } from '@/lib/request'

const EPUB_TYPE = 'application/epub+zip'
/** The public instance is often slow. */
const DEADLINE_MS = 45_000

const People = v.optional(v.array(v.object({ name: v.string() })), [])

const ReplySchema = v.object({
  next: v.nullish(v.string()),
  results: v.array(
    v.object({
      title: v.nullish(v.string(), 'Untitled'),
      authors: People,
      translators: People,
      languages: v.optional(v.array(v.string()), []),
      formats: v.record(v.string(), v.string()),
    }),
  ),
})

export interface CatalogueText {
  title: string
  authors: string
  translators: string
  languages: string
  epubUrl: string
}

const ASIDES = /[([{][^)\]}]*[)\]}]/g
const SUBTITLE = /[:;].*|,\s+or\b.*|\s[-–—]\s.*/i
const NUMBERED_PART =
  /\b(part|vol(ume)?|book|disc|disk|cd|version)\b\.?\s*(\d+|[ivx]+|one|two|three)\b(\s+of\s+\d+)?/gi
const EDITION_WORDS = /\b(unabridged|abridged|audio ?book|librivox)\b/gi
const LEADING_NUMBER = /^\s*\d{1,2}\s*[-.–]\s+/

/** Every word of a search must match, so this keeps the title's core and the author's surname. */
export function searchWordsFor(title: string, author: string): string {
  const core = title
    .replace(/_/g, ' ')
    .replace(LEADING_NUMBER, '')
    .replace(ASIDES, ' ')
    .replace(SUBTITLE, '')
    .replace(NUMBERED_PART, ' ')
    .replace(EDITION_WORDS, ' ')
  // Before a comma stands the surname, or the first of several authors.
  const firstAuthor = author.replace(ASIDES, ' ').split(/[,;&/]|\s(?:and|-)\s/)[0]
  const surname = firstAuthor.trim().split(/\s+/).at(-1)
  // Apostrophes are straight in some titles and curled in others.
  const words = `${core} ${surname}`.replace(/['’]s\b/g, '').match(/[\p{L}\p{M}\p{N}]+/gu)
  return words?.join(' ') ?? ''
}

const namesOf = (people: { name: string }[]) => people.map(({ name }) => name).join('; ')

/** Pages count from 1. */
export async function searchCatalogue(address: string, words: string, page: number) {
  const query = `search=${encodeURIComponent(words)}&mime_type=${encodeURIComponent(EPUB_TYPE)}&copyright=false`
  const { next, results } = await requestJson(
    `${address}/books/?${query}${page > 1 ? `&page=${page}` : ''}`,
    ReplySchema,
    { deadlineMs: DEADLINE_MS },
  )
  const texts = results.map(
    ({ title, authors, translators, languages, formats }): CatalogueText => ({
      title,
      authors: namesOf(authors),
      translators: namesOf(translators),
      languages: languages.join(', ').toUpperCase(),
      epubUrl: formats[EPUB_TYPE] ?? '',
    }),
  )
  return { texts: texts.filter(({ epubUrl }) => /^https?:\/\//.test(epubUrl)), hasMore: !!next }
}

import { fold } from '@/lib/text'
import { numeralAt } from './numerals'

const MAX_TITLE_LENGTH = 300

/** What a number counts. A `track` is a file of the recording, and says nothing of the text. */
export type Label = 'chapter' | 'letter' | 'division' | 'track' | 'none'

const LABEL_WORDS: [Label, string][] = [
  ['chapter', 'chapter chapters chap chapt ch capitulo capitolo cap chapitre kapitel hoofdstuk'],
  ['chapter', 'rozdział kapitola luku глава розділ 第 stave canto scene lesson lecture'],
  ['letter', 'letter letters lettre carta brief'],
  ['division', 'book bk part pt volume vol act libro livre buch parte partie teil tome tomo'],
  ['division', 'часть книга том'],
  ['track', 'track disc disk cd file side section piste pista titel'],
]
const LABELS = new Map(
  LABEL_WORDS.flatMap(([label, words]) => words.split(' ').map((word) => [word, label] as const)),
)

export interface TitleNumber {
  label: Label
  value: number
}

export interface Title {
  /** Every word, folded, between single spaces. */
  plain: string
  /** The words that are neither a number nor its label. */
  words: string[]
  /** The number of the chapter itself. */
  number?: TitleNumber
  /** The number of its book or part, when the title gives both. */
  division?: number
}

const WORD = /\d+|[\p{L}\p{M}]+/gu
const BREAK = /[.:)–—]| - /
const CAPITAL_ROMAN = /^[IVXLC]{2,}\b/

export function readTitle(written: string): Title {
  const text = written.slice(0, MAX_TITLE_LENGTH).normalize('NFKC').trim()
  const folded = fold(text).replace(/['’]/g, '')
  const all = folded.match(WORD) ?? []
  // "IV. The Pool" and "One: Home" start with a number; "I Am Born" and "One Day" do not.
  const leadingWords = CAPITAL_ROMAN.test(text) ? 1 : folded.split(BREAK, 1)[0].match(WORD)?.length
  const words: string[] = []
  const numbers: TitleNumber[] = []

  for (let at = 0; at < all.length;) {
    const labelBefore = LABELS.get(all[at])
    const numberAt = labelBefore ? at + (all[at + 1] === 'the' ? 2 : 1) : at
    const numeral = numeralAt(all, numberAt)
    const end = numberAt + (numeral?.wordCount ?? 0)
    // "First Book" and "3. Kapitel" put the label last; in "03 Chapter 2" it is the next number's.
    const labelAfter = labelBefore || numeralAt(all, end + 1) ? undefined : LABELS.get(all[end])
    const label = labelBefore ?? labelAfter
    const leads = at === 0 && end === leadingWords
    if (numeral && (label || numeral.isCertain || leads)) {
      numbers.push({ label: label ?? 'none', value: numeral.value })
      at = labelAfter ? end + 1 : end
    } else {
      words.push(all[at++])
    }
  }

  const labelled = (label: Label) => numbers.find((number) => number.label === label)
  const own = labelled('chapter') ?? labelled('letter')
  // In "Chapter 3, part 2" the part is a piece of the chapter.
  const before = own ? numbers.slice(0, numbers.indexOf(own)) : []
  return {
    plain: all.join(' '),
    words,
    number: own ?? labelled('division') ?? labelled('none'),
    division: before.findLast((number) => number.label === 'division')?.value,
  }
}

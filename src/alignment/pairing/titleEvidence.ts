import type { Title } from './readTitle'
import type { TextUnit } from './textUnits'

// Evidence is in natural logarithms of odds, like the costs that it is set against.
const SAME_WORDS = 7
const SAME_NUMBER = 1.5
const SAME_DIVISION = 1.5
/** A bare number may count files, and a running count may start at a preface. */
const BARE_NUMBER = 0.8
const RUNNING_NUMBER = 0.3
const MIN_WORD_SHARE = 0.6
/** A word in more entries than this does not single one out. */
const MAX_UNITS_A_WORD = 3

export interface TitleEvidence {
  /** How strongly the titles say that a chapter starts at a unit; 0 when they say nothing. */
  between(chapter: number, unit: number): number
  /** The units whose words name this chapter, wherever they are in the book. */
  namedBy(chapter: number): number[]
}

/** The places in `titles` at which each word occurs. */
function indexWords(titles: Title[]) {
  const places = new Map<string, number[]>()
  titles.forEach((title, index) => {
    for (const word of new Set(title.words)) {
      if (!places.get(word)?.push(index)) places.set(word, [index])
    }
  })
  return places
}

function numberEvidence({ number, division }: Title, unit: TextUnit): number {
  if (!number) return 0
  const own = unit.title.number
  const counts = number.label === 'chapter' || number.label === 'none'
  if (division !== undefined && unit.division !== undefined && division !== unit.division) return 0
  if (own?.value === number.value) {
    const inDivision = division !== undefined && division === unit.division ? SAME_DIVISION : 0
    if (own.label === number.label) return SAME_NUMBER + inDivision
    if (counts && own.label === 'none') return SAME_NUMBER + inDivision
    if (number.label === 'none' && own.label !== 'division') return BARE_NUMBER
  }
  return counts && unit.ordinal === number.value ? RUNNING_NUMBER : 0
}

export function weighTitles(chapters: Title[], units: TextUnit[]): TitleEvidence {
  const inUnits = indexWords(units.map((unit) => unit.title))
  const inChapters = indexWords(chapters)
  /** The book's name, when every file carries it. */
  const isEverywhere = (word: string) =>
    (inChapters.get(word)?.length ?? 0) > Math.max(1, chapters.length * 0.7)
  const weightOf = (word: string) =>
    Math.min(word.length, 5) / Math.sqrt(inUnits.get(word)?.length ?? 1)
  const sumOf = (words: string[]) => words.reduce((sum, word) => sum + weightOf(word), 0)
  const tellingWords = (title: Title) => [...new Set(title.words)].filter((w) => !isEverywhere(w))
  const unitWeights = units.map((unit) => sumOf(tellingWords(unit.title)))

  const byWords = chapters.map((title) => {
    const words = tellingWords(title)
    const weight = sumOf(words)
    const candidates = words.flatMap((word) => {
      const places = inUnits.get(word) ?? []
      return places.length <= MAX_UNITS_A_WORD ? places : []
    })
    const evidence = new Map<number, number>()
    for (const unit of new Set(candidates)) {
      const shared = sumOf(words.filter((word) => units[unit].title.words.includes(word)))
      // Either title may be cut short or carry more, so the better-covered one counts most.
      const [less, more] = [weight, unitWeights[unit]].sort((a, b) => a - b)
      const share = (0.6 * shared) / less + (0.4 * shared) / more
      if (share >= MIN_WORD_SHARE) evidence.set(unit, SAME_WORDS * share * share)
    }
    return evidence
  })

  return {
    between: (chapter, unit) =>
      (byWords[chapter].get(unit) ?? 0) + numberEvidence(chapters[chapter], units[unit]),
    namedBy: (chapter) => [...byWords[chapter].keys()],
  }
}

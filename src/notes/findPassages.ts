import { spineIndexOf } from '@/epub/cfi'
import type { Epub } from '@/epub/openEpub'
import { cfiOfSpan, spanOfCfi, type SectionText } from '@/epub/sectionText'
import { readSectionText } from '@/epub/sentences'
import { lastIndexWhere } from '@/lib/numbers'
import { fold } from '@/lib/text'

export interface Sought {
  quote: string
  /** Where it stood in the text before. */
  cfi?: string
  /** How far into the book it was, from 0 to 1. It chooses among passages of the same words. */
  share: number
}

const WORD = /[\p{L}\p{N}\p{M}]+/gu
const UNSEEN = /[\u00ad\u200b-\u200d\u2060]/g

/** Editions differ in punctuation, spacing, case and accents, so only letters are compared. */
const lettersOf = (text: string) => fold((text.replace(UNSEEN, '').match(WORD) ?? []).join(''))

function indexWords(text: string) {
  const words: { start: number; end: number; firstLetter: number }[] = []
  let letters = ''
  for (const { 0: word, index } of text.matchAll(WORD)) {
    words.push({ start: index, end: index + word.length, firstLetter: letters.length })
    letters += fold(word)
  }
  const wordAt = (letter: number) =>
    words[lastIndexWhere(words.length, (index) => words[index].firstLetter <= letter)]
  return { letters, wordAt }
}

function standsAt(section: SectionText, cfi: string, letters: string) {
  const span = spanOfCfi(section, cfi)
  return span !== undefined && lettersOf(section.text.slice(span.start, span.end)) === letters
}

/** The CFI of each quote in this EPUB, or undefined where its words are not there. */
export async function findPassages(epub: Epub, sought: readonly Sought[]) {
  const searches = sought.map((passage) => ({
    ...passage,
    letters: lettersOf(passage.quote),
    best: undefined as { cfi: string; distance: number } | undefined,
  }))
  const bookSize = epub.spine.reduce((sum, item) => sum + item.size, 0)
  let sizeBefore = 0

  for (const [spineIndex, { size }] of epub.spine.entries()) {
    const section = await readSectionText(epub, spineIndex)
    const { letters, wordAt } = indexWords(section.text)
    for (const search of searches.filter((search) => search.letters !== '')) {
      const { cfi: oldCfi, letters: wanted } = search
      if (oldCfi && spineIndexOf(oldCfi) === spineIndex && standsAt(section, oldCfi, wanted)) {
        search.best = { cfi: oldCfi, distance: -1 }
      }
      for (let at = letters.indexOf(wanted); at >= 0; at = letters.indexOf(wanted, at + 1)) {
        const first = wordAt(at)
        const share = (sizeBefore + (size * at) / letters.length) / bookSize
        // A match inside a longer word loses to any that starts a word.
        const distance = Math.abs(share - search.share) + (first.firstLetter === at ? 0 : 1)
        if (search.best && search.best.distance <= distance) continue
        const cfi = cfiOfSpan(section, first.start, wordAt(at + wanted.length - 1).end)
        search.best = { cfi, distance }
      }
    }
    sizeBefore += size
  }
  return searches.map(({ best }) => best?.cfi)
}

import type { Epub } from './openEpub'
import { cfiOfSpan, flattenSection, spanOfCfi, type SectionText } from './sectionText'
import { sentenceEnds } from './sentenceEnds'
import { splitWords } from './words'

export interface Sentence {
  /** A range from the first character to the last. */
  cfi: string
  text: string
  /** Pieces of the text in order, each with its punctuation. There is at least one. */
  words: string[]
  /** Where the sentence starts in the section's text. */
  offset: number
  endsParagraph: boolean
  isHeading: boolean
  /** In a footnote or an endnote, which narrators mostly leave out. */
  isNote: boolean
}

export function splitSentences(section: SectionText, bookLanguage = ''): Sentence[] {
  const { attributes } = section.root
  const language = attributes['xml:lang'] || attributes.lang || bookLanguage
  const sentences: Sentence[] = []
  for (const { start, end, headingLevel, isNote } of section.paragraphs) {
    const paragraph = section.text.slice(start, end)
    const isHeading = headingLevel > 0
    let from = 0
    for (const to of sentenceEnds(paragraph, language, isHeading)) {
      if (paragraph[from] === ' ') from++
      const text = paragraph.slice(from, to)
      const words = splitWords(text)
      const offset = start + from
      from = to
      if (text === '' || words.length === 0) continue
      const cfi = cfiOfSpan(section, offset, start + to)
      sentences.push({ cfi, text, words, offset, endsParagraph: false, isHeading, isNote })
    }
    if (sentences.length > 0) sentences[sentences.length - 1].endsParagraph = true
  }
  return sentences
}

export const readSectionText = async (epub: Epub, spineIndex: number) =>
  flattenSection(await epub.readSection(spineIndex), epub.spine[spineIndex])

export const readSentences = async (epub: Epub, spineIndex: number) =>
  splitSentences(await readSectionText(epub, spineIndex), epub.language)

/** The range of each word inside a passage, in order; undefined for one that is not there. */
export function wordCfis(section: SectionText, passageCfi: string, words: readonly string[]) {
  const { start, end } = spanOfCfi(section, passageCfi) ?? { start: 0, end: 0 }
  const passage = section.text.slice(start, end)
  let from = 0
  return words.map((word) => {
    const at = word === '' ? -1 : passage.indexOf(word, from)
    if (at < 0) return undefined
    from = at + word.length
    return cfiOfSpan(section, start + at, start + from)
  })
}

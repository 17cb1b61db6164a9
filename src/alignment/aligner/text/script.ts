import { lastIndexWhere } from '@/lib/numbers'
import type { Range } from '../range'
import type { TextPlace, TextSentence } from '../types'
import { looksEnglish } from './english'
import { soundsOf } from './sounds'

/** What follows a sound. The larger it is, the likelier a pause. */
export const Ending = { none: 0, word: 1, clause: 2, sentence: 3 } as const

/** A section's text as sounds, at two bytes for each. */
export interface SectionScript {
  section: number
  isEnglish: boolean
  sounds: Uint8Array
  endings: Uint8Array
  /** For each sentence, its first sound, and whether narrators often leave it out. */
  sentenceStarts: Int32Array
  isOptional: Uint8Array
}

/** Consecutive sections, joined. A position in the text is an index into `sounds`. */
export interface Script extends Omit<SectionScript, 'section'> {
  sections: { section: number; firstSentence: number }[]
}

const ENDS_CLAUSE = /[,;:.!?…—–)\]"”»،؛।、，]\P{L}*$/u
const OPENS_CLAUSE = /^[(["“«—–]/
const MOST_REMEMBERED_WORDS = 50_000
const remembered = [new Map<string, number[]>(), new Map<string, number[]>()]

function rememberedSoundsOf(word: string, isEnglish: boolean): number[] {
  const known = remembered[Number(isEnglish)]
  let sounds = known.get(word)
  if (!sounds) {
    if (known.size >= MOST_REMEMBERED_WORDS) known.clear()
    known.set(word, (sounds = soundsOf(word, isEnglish)))
  }
  return sounds
}

export function scriptOfSection(
  section: number,
  sentences: readonly Pick<TextSentence, 'words' | 'isHeading' | 'isNote'>[],
  isEnglish = looksEnglish(sentences.flatMap(({ words }) => words)),
): SectionScript {
  const sounds: number[] = []
  const endings: number[] = []
  const sentenceStarts = Int32Array.from(sentences, ({ words }) => {
    const start = sounds.length
    words.forEach((word, i) => {
      for (const sound of rememberedSoundsOf(word, isEnglish)) {
        sounds.push(sound)
        endings.push(Ending.none)
      }
      endings[endings.length - 1] = endingAfter(word, words[i + 1])
    })
    return start
  })
  return {
    section,
    isEnglish,
    sounds: Uint8Array.from(sounds),
    endings: Uint8Array.from(endings),
    sentenceStarts,
    isOptional: Uint8Array.from(sentences, ({ isHeading, isNote }) => Number(isHeading || isNote)),
  }
}

function endingAfter(word: string, next: string | undefined): number {
  if (next === undefined) return Ending.sentence
  return ENDS_CLAUSE.test(word) || OPENS_CLAUSE.test(next) ? Ending.clause : Ending.word
}

export function joinScripts(parts: readonly SectionScript[]): Script {
  const total = (size: (part: SectionScript) => number) =>
    parts.reduce((sum, part) => sum + size(part), 0)
  const soundCount = total((part) => part.sounds.length)
  const sentenceCount = total((part) => part.sentenceStarts.length)
  const script: Script = {
    isEnglish: 2 * total((part) => (part.isEnglish ? part.sounds.length : 0)) > soundCount,
    sounds: new Uint8Array(soundCount),
    endings: new Uint8Array(soundCount),
    sentenceStarts: new Int32Array(sentenceCount),
    isOptional: new Uint8Array(sentenceCount),
    sections: [],
  }
  let position = 0
  let firstSentence = 0
  for (const { section, sounds, endings, sentenceStarts, isOptional } of parts) {
    script.sounds.set(sounds, position)
    script.endings.set(endings, position)
    script.sentenceStarts.set(
      sentenceStarts.map((start) => position + start),
      firstSentence,
    )
    script.isOptional.set(isOptional, firstSentence)
    script.sections.push({ section, firstSentence })
    position += sounds.length
    firstSentence += sentenceStarts.length
  }
  return script
}

export const sentenceAt = ({ sentenceStarts }: Script, position: number) =>
  Math.max(
    0,
    lastIndexWhere(sentenceStarts.length, (i) => sentenceStarts[i] <= position),
  )

/** The sentence after the last starts at the end of the text. */
export const startOfSentence = (script: Script, sentence: number) =>
  script.sentenceStarts[sentence] ?? script.sounds.length

export function placeOf({ sections }: Script, sentence: number): TextPlace {
  const index = lastIndexWhere(sections.length, (i) => sections[i].firstSentence <= sentence)
  return { section: sections[index].section, sentence: sentence - sections[index].firstSentence }
}

export function positionOf(script: Script, place: TextPlace): number | undefined {
  const found = script.sections.find(({ section }) => section === place.section)
  return found && startOfSentence(script, found.firstSentence + place.sentence)
}

/** A decoy: the same text, with the words of each of these sentences in reverse order. */
export function withWordsReversed(script: Script, sentences: Range): Script {
  const decoy = { ...script, sounds: script.sounds.slice(), endings: script.endings.slice() }
  const last = Math.min(sentences.end, script.sentenceStarts.length)
  for (let sentence = Math.max(0, sentences.start); sentence < last; sentence++) {
    const start = startOfSentence(script, sentence)
    const end = startOfSentence(script, sentence + 1)
    decoy.endings.fill(Ending.none, start, end)
    for (let wordStart = start, at = start; at < end; at++) {
      if (!script.endings[at]) continue
      decoy.sounds.set(script.sounds.subarray(wordStart, at + 1), start + end - at - 1)
      const ending = wordStart === start ? Ending.sentence : script.endings[wordStart - 1]
      decoy.endings[start + end - wordStart - 1] = ending
      wordStart = at + 1
    }
  }
  return decoy
}

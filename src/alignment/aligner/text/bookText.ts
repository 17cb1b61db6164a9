import { compareCfi, cfiEnd, spineIndexOf } from '@/epub/cfi'
import { lastIndexWhere } from '@/lib/numbers'
import type { TextPlace, TextSentence, TextSupply } from '../types'
import { joinScripts, scriptOfSection, type Script, type SectionScript } from './script'

const REMEMBERED_SECTIONS = 3

/** Holds the book as sounds, and only the last few sections as sentences. */
export class BookText {
  private readonly scripts = new Map<number, SectionScript>()
  private readonly recent = new Map<number, readonly TextSentence[]>()

  constructor(private readonly supply: TextSupply) {}

  async sentences(section: number): Promise<readonly TextSentence[]> {
    const sentences = this.recent.get(section) ?? (await this.supply.read(section))
    this.recent.delete(section)
    this.recent.set(section, sentences)
    for (const stale of [...this.recent.keys()].slice(0, -REMEMBERED_SECTIONS)) {
      this.recent.delete(stale)
    }
    return sentences
  }

  /** The sentence that holds `cfi`, or else the next one. */
  async placeOf(cfi: string): Promise<TextPlace | undefined> {
    const section = spineIndexOf(cfi)
    if (section >= this.supply.sectionCount) return undefined
    const sentences = await this.sentences(section)
    const isBefore = (i: number) => compareCfi(cfiEnd(sentences[i].cfi), cfi) <= 0
    return { section, sentence: lastIndexWhere(sentences.length, isBefore) + 1 }
  }

  /** The sections that hold at least `leastSounds` from `first` on. By default, the whole book. */
  async script(
    first: TextPlace = { section: 0, sentence: 0 },
    leastSounds = Infinity,
  ): Promise<Script> {
    const parts: SectionScript[] = []
    let sounds = 0
    for (
      let section = first.section;
      section < this.supply.sectionCount && sounds < leastSounds;
      section++
    ) {
      const part =
        this.scripts.get(section) ?? scriptOfSection(section, await this.sentences(section))
      this.scripts.set(section, part)
      parts.push(part)
      const skipped = section === first.section ? part.sentenceStarts[first.sentence] : 0
      sounds += part.sounds.length - (skipped ?? part.sounds.length)
    }
    return joinScripts(parts)
  }
}

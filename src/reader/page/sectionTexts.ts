import type { Epub } from '@/epub/openEpub'
import type { SectionText } from '@/epub/sectionText'
import { readSectionText } from '@/epub/sentences'

const KEPT_SECTIONS = 12

export type TextOf = (spineIndex: number) => Promise<SectionText>

/** The tree and the flat text of the sections that were used last. */
export function cacheSectionTexts(epub: Epub): TextOf {
  const kept = new Map<number, Promise<SectionText>>()
  return (index) => {
    const text = kept.get(index) ?? readSectionText(epub, index)
    kept.delete(index)
    kept.set(index, text)
    if (kept.size > KEPT_SECTIONS) kept.delete([...kept.keys()][0])
    return text
  }
}

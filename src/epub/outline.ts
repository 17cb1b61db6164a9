import { createPacer } from '@/lib/pacer'
import { formatCfi, parseCfi } from './cfi'
import { flattenContents, type ContentsEntry } from './contents'
import type { Epub } from './openEpub'
import { cfiAt, offsetOfPoint, type SectionText } from './sectionText'
import { readSectionText } from './sentences'

export interface OutlineSection {
  spineIndex: number
  linear: boolean
  start: number
  length: number
  cfi: string
}

export interface OutlineEntry {
  title: string
  depth: number
  spineIndex: number
  offset: number
  cfi: string
  /** A heading of the list with no link of its own. */
  isGroup?: boolean
}

/** Plain data. Offsets count characters of narrated text from the start of the book. */
export interface Outline {
  length: number
  /** One for each spine item. */
  sections: OutlineSection[]
  /** In the order of the contents list. */
  entries: OutlineEntry[]
}

/** An entry whose target is missing leads to the start of its section. */
function placeOf(section: SectionText, { spineIndex, fragment, cfi }: ContentsEntry) {
  const steps = cfi ? undefined : section.anchors.get(fragment ?? '')
  const point = steps ? { spineIndex, steps, offset: 0 } : parseCfi(cfi ?? '')?.start
  if (!point) return { offset: 0, cfi: cfiAt(section, 0) }
  return { offset: offsetOfPoint(section, point), cfi: formatCfi(section.cfiBase, point) }
}

/** Reads each section once and keeps none. */
export async function readOutline(epub: Epub): Promise<Outline> {
  const listed = flattenContents(epub.contents)
  const listedBySection = epub.spine.map((): number[] => [])
  listed.forEach(({ spineIndex }, index) => listedBySection[spineIndex].push(index))

  const sections: OutlineSection[] = []
  const entries = new Array<OutlineEntry>(listed.length)
  const pace = createPacer()
  let start = 0
  for (const [spineIndex, { linear }] of epub.spine.entries()) {
    await pace()
    const section = await readSectionText(epub, spineIndex)
    const { length } = section.text
    sections.push({ spineIndex, linear, start, length, cfi: cfiAt(section, 0) })
    for (const index of listedBySection[spineIndex]) {
      const { title, depth, isGroup } = listed[index]
      const { offset, cfi } = placeOf(section, listed[index])
      entries[index] = { title, depth, spineIndex, offset: start + offset, cfi, isGroup }
    }
    start += length
  }
  return { length: start, sections, entries }
}

/** Undefined for a CFI that names no section of this book. */
export async function offsetOfCfi(epub: Epub, { sections }: Outline, cfi: string) {
  const point = parseCfi(cfi)?.start
  if (!point || point.spineIndex >= sections.length) return undefined
  const section = await readSectionText(epub, point.spineIndex)
  return sections[point.spineIndex].start + offsetOfPoint(section, point)
}

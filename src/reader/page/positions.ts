import { comparePoints, parseCfi, type CfiPoint } from '@/epub/cfi'
import { flattenContents, type ContentsEntry } from '@/epub/contents'
import type { Epub } from '@/epub/openEpub'
import { cfiAt, offsetOfPoint, type SectionText } from '@/epub/sectionText'
import { clamp, lastIndexWhere } from '@/lib/numbers'
import type { Position, Target } from '../messages'
import type { TextOf } from './sectionTexts'

export const startOfSection = (spineIndex: number): CfiPoint => ({
  spineIndex,
  steps: [],
  offset: 0,
})

export type Positions = ReturnType<typeof createPositions>

/**
 * Between places in the text, shares of the book and contents entries. A section's share is that
 * of its file, so the slider works without reading the whole book first.
 */
export function createPositions(epub: Epub, textOf: TextOf) {
  const entries = flattenContents(epub.contents)
  const sizes = epub.spine.map(({ size, linear }) => (linear ? size : 0))
  let total = 0
  const starts = sizes.map((size) => (total += size) - size)

  function pointOfEntry(entry: ContentsEntry, section: SectionText): CfiPoint {
    const steps = section.anchors.get(entry.fragment ?? '') ?? []
    return parseCfi(entry.cfi ?? '')?.start ?? { ...startOfSection(entry.spineIndex), steps }
  }

  /** The entry that starts last at or before a place; of those that start together, the deepest. */
  function entryIndexAt(spineIndex: number, section: SectionText, offset: number) {
    let best: { index: number; spineIndex: number; offset: number } | undefined
    entries.forEach((entry, index) => {
      const isHere = entry.spineIndex === spineIndex
      const start = isHere ? offsetOfPoint(section, pointOfEntry(entry, section)) : 0
      if (entry.spineIndex > spineIndex || start > offset + 1) return
      const order = best ? entry.spineIndex - best.spineIndex || start - best.offset : 0
      if (order >= 0) best = { index, spineIndex: entry.spineIndex, offset: start }
    })
    return best?.index
  }

  function positionIn(spineIndex: number, section: SectionText, offset: number): Position {
    const within = offset / Math.max(1, section.text.length)
    return {
      fraction: clamp((starts[spineIndex] + sizes[spineIndex] * within) / Math.max(1, total), 0, 1),
      entryIndex: entryIndexAt(spineIndex, section, offset),
    }
  }

  async function pointAtFraction(fraction: number): Promise<CfiPoint> {
    const at = Math.min(fraction * total, total - 1)
    const index = Math.max(
      0,
      lastIndexWhere(starts.length, (other) => starts[other] <= at),
    )
    const section = await textOf(index)
    const offset = Math.floor(
      ((at - starts[index]) / Math.max(1, sizes[index])) * section.text.length,
    )
    return (offset > 0 && parseCfi(cfiAt(section, offset))?.start) || startOfSection(index)
  }

  return {
    rows: entries.map(({ title, depth }) => ({ title, depth })),
    positionIn,

    async positionOf(point: CfiPoint) {
      const section = await textOf(point.spineIndex)
      return positionIn(point.spineIndex, section, offsetOfPoint(section, point))
    },

    /** A CFI that this book does not have leads to its start. */
    async pointOf(target: Target): Promise<CfiPoint> {
      if ('fraction' in target) return pointAtFraction(target.fraction)
      if ('entryIndex' in target) {
        const entry = entries[target.entryIndex]
        return pointOfEntry(entry, await textOf(entry.spineIndex))
      }
      const point = parseCfi('cfi' in target ? target.cfi : target.passage)?.start
      const isInBook = point && comparePoints(point, startOfSection(epub.spine.length)) < 0
      return isInBook ? point : pointAtFraction(0)
    },
  }
}

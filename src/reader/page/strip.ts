import { formatCfi, parseCfi, type CfiPoint } from '@/epub/cfi'
import type { Epub } from '@/epub/openEpub'
import { elementAt, type DomPoint } from './dom'
import { boundaryPoint, cfiPointOf, domPointOf, rangeBetween } from './domCfi'
import { hasFarText } from './farText'
import { openFrame, type Frame } from './frame'
import { firstPointShown, lineRectsOf, rectAt, type Span } from './geometry'
import { startOfSection } from './positions'
import type { Scroller } from './scroller'
import type { TextOf } from './sectionTexts'

export interface StripOptions {
  epub: Epub
  textOf: TextOf
  element: HTMLElement
  scroller: Scroller
  /** Styles a section and listens to it, before it is measured. */
  prepare(frame: Frame): Promise<void>
}

/** A fixed page up to this share of the screen is moved as one; in a longer one, lines are. */
const WHOLE_PAGE_SHARE = 0.75

const wideBlockAround = ({ node }: DomPoint) => elementAt(node)?.closest('[data-wide]')

/** How far a box must scroll to hold a stretch, or its start when it is too long. */
const overhang = (start: number, end: number, boxStart: number, boxEnd: number) =>
  Math.min(start - boxStart, Math.max(0, end - boxEnd))

export type Strip = ReturnType<typeof createStrip>

/** The few sections that are in the page, end to end, and where things in them lie on screen. */
export function createStrip({ epub, textOf, element, scroller, prepare }: StripOptions) {
  let frames: Frame[] = []
  let arriving: Frame[] = []

  const frameAt = (index: number) => frames.find((frame) => frame.index === index)
  const frameOf = (node: Node) => frames.find(({ document }) => document === node.ownerDocument)
  const spanOfFrame = (frame: Frame) => scroller.spanOf(frame.slot.getBoundingClientRect())

  /** Places a section's rectangles on screen, for as long as nothing moves. */
  function spanFinder(frame: Frame) {
    const origin = frame.origin()
    return (rect: DOMRect) => scroller.spanOf(rect, origin)
  }

  return {
    frames: () => frames,
    /** With those that are being prepared, which must not miss a change of style. */
    allFrames: () => [...frames, ...arriving],
    frameAt,
    spanOfFrame,
    spanFinder,

    /** The section that reading goes on to. Notes and the like are reached by their links only. */
    neighbourOf(index: number, step: 1 | -1): number | undefined {
      for (let next = index + step; epub.spine[next]; next += step) {
        if (epub.spine[next].linear && epub.spine[next].href) return next
      }
      return undefined
    },

    /** The frame has no length, and is not one of `frames`, until it is added. */
    async open(index: number, side: 'prepend' | 'append'): Promise<Frame> {
      const { root } = await textOf(index)
      const slot = document.createElement('section')
      element[side](slot)
      try {
        const frame = await openFrame(epub, index, root, slot)
        arriving = [frame]
        await prepare(frame)
        await frame.loadFontsInUse()
        return frame
      } catch (error) {
        arriving = []
        slot.remove()
        throw error
      }
    },

    add(frame: Frame) {
      arriving = []
      frames = [...frames, frame].sort((a, b) => a.index - b.index)
    },

    remove(frame: Frame) {
      frames = frames.filter((other) => other !== frame)
      if (frame.slot.contains(document.activeElement)) element.focus({ preventScroll: true })
      frame.close()
    },

    /** Where the line that holds a place lies. Undefined while its section is not in the page. */
    spanOfPoint(point: CfiPoint): Span | undefined {
      const frame = frameAt(point.spineIndex)
      if (!frame) return undefined
      const whole = spanOfFrame(frame)
      const showsWhole =
        scroller.isPaged() || whole.end - whole.start <= WHOLE_PAGE_SHARE * scroller.screenLength()
      if ((frame.isFixed && showsWhole) || point.steps.length <= frame.root.steps.length)
        return whole
      const at = domPointOf(frame.root, point)
      // What overflows a wide block is on that block's page, wherever it is scrolled to.
      const block = scroller.isPaged() ? wideBlockAround(at) : undefined
      const rect = block?.getBoundingClientRect() ?? rectAt(frame.root.element, at)
      if (rect) return spanFinder(frame)(rect)
      return frame.isFixed ? whole : { start: whole.end - 2, end: whole.end }
    },

    /** Scrolls the wide table or code that holds a place, if one does, until the place shows. */
    uncover(point: CfiPoint) {
      const root = frameAt(point.spineIndex)?.root
      const at = root && domPointOf(root, point)
      const block = at && wideBlockAround(at)
      const line = block && rectAt(root.element, at)
      if (!line) return
      const box = block.getBoundingClientRect()
      block.scrollBy(
        overhang(line.left, line.right, box.left, box.right),
        overhang(line.top, line.bottom, box.top, box.bottom),
      )
    },

    linesOf(range: Range): Span[] {
      const frame = frameOf(range.startContainer)
      return frame ? lineRectsOf(range).map(spanFinder(frame)) : []
    },

    firstPointShown(): CfiPoint | undefined {
      for (const frame of frames) {
        const { start, end } = spanOfFrame(frame)
        if (end <= 1 || (frame.isFixed && start + end < 0)) continue
        // A section whose first blocks are set aside does not start where its frame does.
        const showsStart = start >= -1 && !hasFarText(frame, 'behind')
        if (frame.isFixed || showsStart) return startOfSection(frame.index)
        const point = firstPointShown(frame.root.element, spanFinder(frame))
        if (point) return cfiPointOf(frame.root, point)
      }
      return undefined
    },

    rangeOf(cfi: string): Range | undefined {
      const parsed = parseCfi(cfi)
      const frame = parsed && frameAt(parsed.start.spineIndex)
      return frame && rangeBetween(frame.root, parsed.start, parsed.end)
    },

    /** The range must lie in one of `frames`. */
    cfiOf({ startContainer, startOffset, endContainer, endOffset }: Range): string {
      const { root } = frameOf(startContainer) as Frame
      const start = cfiPointOf(root, boundaryPoint(root, startContainer, startOffset))
      const end = cfiPointOf(root, boundaryPoint(root, endContainer, endOffset))
      return formatCfi(epub.spine[root.index].cfiBase, start, end)
    },
  }
}

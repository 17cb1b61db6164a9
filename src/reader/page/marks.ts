import { parseCfi, type CfiRange } from '@/epub/cfi'
import { addStyle } from './dom'
import { rangeBetween } from './domCfi'
import type { Frame } from './frame'
import { lineRectsOf } from './geometry'

/** The fill of each mark where it has to be drawn by hand. */
const FILLS: Record<string, string | undefined> = {
  noted: '#c28d4840',
  found: '#f2c20059',
  passage: '#4a9fe847',
  spoken: 'var(--spoken-color)',
  'spoken-unsure': 'color-mix(in srgb, var(--spoken-color) 50%, transparent)',
}

export const styleOwnMarks = (document: Document) =>
  addStyle(
    document,
    ['noted', 'found', 'passage']
      .map((name) => `::highlight(${name}) { background-color: ${FILLS[name]} }`)
      .join('\n'),
  )

/** iOS before 17.2 has no highlights. Boxes go beside the body, which leaves CFIs as they are. */
function drawBoxes({ document }: Frame, name: string, ranges: Range[]) {
  const root = document.documentElement
  for (const box of root.querySelectorAll(`:scope > [data-mark="${name}"]`)) box.remove()
  for (const { left, top, width, height } of ranges.flatMap(lineRectsOf)) {
    const box = root.appendChild(document.createElement('margent-mark'))
    box.dataset.mark = name
    box.style.cssText = `position: fixed; pointer-events: none; z-index: -1; left: ${left}px;
      top: ${top}px; width: ${width}px; height: ${height}px; background: ${FILLS[name]} !important`
  }
}

interface Mark {
  bySection: Map<number, CfiRange[]>
  priority: number
  drawnIn: WeakSet<Frame>
}

function bySectionOf(cfis: string[]) {
  const sections = new Map<number, CfiRange[]>()
  for (const range of cfis.flatMap((cfi) => parseCfi(cfi) ?? [])) {
    const others = sections.get(range.start.spineIndex)
    if (others) others.push(range)
    else sections.set(range.start.spineIndex, [range])
  }
  return sections
}

/** Named sets of passages, drawn in whichever of their sections are in the page. */
export function createMarks(framesInPage: () => Frame[]) {
  const marks = new Map<string, Mark>()

  function draw({ bySection, priority, drawnIn }: Mark, name: string) {
    for (const frame of framesInPage()) {
      const view = frame.document.defaultView
      // A highlight moves with its text; a box does not.
      if (view?.Highlight && drawnIn.has(frame)) continue
      drawnIn.add(frame)
      const passages = bySection.get(frame.index) ?? []
      const ranges = passages.map(({ start, end }) => rangeBetween(frame.root, start, end))
      if (!view?.Highlight) drawBoxes(frame, name, ranges)
      else if (ranges.length === 0) view.CSS.highlights.delete(name)
      else view.CSS.highlights.set(name, Object.assign(new view.Highlight(...ranges), { priority }))
    }
  }

  return {
    paint(name: string, cfis: string[], priority = 0) {
      const mark = { bySection: bySectionOf(cfis), priority, drawnIn: new WeakSet<Frame>() }
      marks.set(name, mark)
      draw(mark, name)
    },
    redraw: () => marks.forEach(draw),
  }
}

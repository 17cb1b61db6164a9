import { addStyle } from './dom'
import type { Frame } from './frame'
import { lineRectsOf } from './geometry'
import type { Strip } from './strip'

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

/** Named sets of passages, drawn in whichever of their sections are in the page. */
export function createMarks(currentStrip: () => Strip | undefined) {
  const marks = new Map<string, { cfis: string[]; priority: number }>()

  function draw(name: string) {
    const strip = currentStrip()
    const { cfis = [], priority = 0 } = marks.get(name) ?? {}
    const all = cfis.flatMap((cfi) => strip?.rangeOf(cfi) ?? [])
    for (const frame of strip?.frames() ?? []) {
      const view = frame.document.defaultView
      const ranges = all.filter((range) => range.startContainer.ownerDocument === frame.document)
      if (!view?.Highlight) drawBoxes(frame, name, ranges)
      else if (ranges.length === 0) view.CSS.highlights.delete(name)
      else view.CSS.highlights.set(name, Object.assign(new view.Highlight(...ranges), { priority }))
    }
  }

  return {
    paint(name: string, cfis: string[], priority = 0) {
      marks.set(name, { cfis, priority })
      draw(name)
    },
    redraw: () => [...marks.keys()].forEach(draw),
  }
}

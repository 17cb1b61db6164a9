import { lastIndexWhere } from '@/lib/numbers'
import { isElement, isText, type DomPoint } from './dom'

/** A stretch along the reading direction, in pixels from the leading edge of the screen. */
export interface Span {
  start: number
  end: number
}

const PICTURES = new Set(['img', 'svg'])
/** Hidden content can be long; past this many nodes, the search for a visible one gives up. */
const MAX_HIDDEN_NODES = 2000
/** A line that is cut by no more than this still counts as on screen. */
const SLACK_PX = 2

const hasArea = (rect: DOMRect) => rect.width > 0 && rect.height > 0
const isPicture = (node: Node): node is HTMLImageElement | SVGSVGElement =>
  isElement(node) && PICTURES.has(node.localName)

export const lineRectsOf = (range: Range) => [...range.getClientRects()].filter(hasArea)

function linesFrom(node: Text, offset: number) {
  const range = node.ownerDocument.createRange()
  range.setStart(node, offset)
  range.setEnd(node, node.length)
  return lineRectsOf(range)
}

/** The first line or picture that is drawn at or after a point. */
export function rectAt(root: Element, point: DomPoint): DOMRect | undefined {
  const walker = root.ownerDocument.createTreeWalker(root)
  walker.currentNode = point.node
  let node: Node | null = point.node
  for (let count = 0; node && count < MAX_HIDDEN_NODES; count++, node = walker.nextNode()) {
    const [rect] = isText(node)
      ? linesFrom(node, node === point.node ? point.offset : 0)
      : isPicture(node)
        ? [node.getBoundingClientRect()].filter(hasArea)
        : []
    if (rect) return rect
  }
  return undefined
}

/** The first whole line, or the first picture, from the leading edge of the screen on. */
export function firstPointShown(node: Node, spanOf: (rect: DOMRect) => Span): DomPoint | undefined {
  if (isText(node)) {
    const isShown = (rect?: DOMRect) => !rect || spanOf(rect).start >= -SLACK_PX
    if (!node.data.trim() || !linesFrom(node, 0).some(isShown)) return undefined
    const lastCut = lastIndexWhere(node.length, (offset) => !isShown(linesFrom(node, offset)[0]))
    return { node, offset: lastCut + 1 }
  }
  if (!isElement(node)) return undefined
  if (isPicture(node)) {
    const rect = node.getBoundingClientRect()
    const { start, end } = spanOf(rect)
    return hasArea(rect) && start + end > 0 ? { node, offset: 0 } : undefined
  }
  for (const child of node.childNodes) {
    if (isElement(child)) {
      if (child.hasAttribute('data-far')) continue
      const rect = child.getBoundingClientRect()
      if (hasArea(rect) && spanOf(rect).end <= 0) continue
    }
    const point = firstPointShown(child, spanOf)
    if (point) return point
  }
  return undefined
}

/** The character under a point of the frame, or undefined over blank space. */
export function characterAt(document: Document, x: number, y: number): DomPoint | undefined {
  const caret = document.caretRangeFromPoint(x, y)
  const node = caret?.startContainer
  if (!caret || !node || !isText(node) || !node.parentElement) return undefined
  // The gap between two lines belongs to them, so that a tap need not hit the letters.
  const { lineHeight, fontSize } = getComputedStyle(node.parentElement)
  const reachPx = Math.max(6, ((parseFloat(lineHeight) || 0) - parseFloat(fontSize)) / 2)
  const caretOffset = caret.startOffset
  const distances = [caretOffset - 1, caretOffset]
    .filter((offset) => offset >= 0 && offset < node.length)
    .flatMap((offset) => {
      caret.setStart(node, offset)
      caret.setEnd(node, offset + 1)
      return lineRectsOf(caret).map(({ left, right, top, bottom }) => ({
        offset,
        distancePx: Math.hypot(Math.max(left - x, x - right, 0), Math.max(top - y, y - bottom, 0)),
      }))
    })
  const [nearest] = distances.sort((a, b) => a.distancePx - b.distancePx)
  return nearest && nearest.distancePx <= reachPx ? { node, offset: nearest.offset } : undefined
}

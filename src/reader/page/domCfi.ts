import type { CfiPoint } from '@/epub/cfi'
import { isElement, isText, type DomPoint } from './dom'

/** The element that holds a section's content, and the CFI steps that lead to it. */
export interface ContentRoot {
  index: number
  element: Element
  steps: number[]
}

/** A step that leads nowhere ends at the nearest place that exists. */
export function domPointOf(root: ContentRoot, point: CfiPoint): DomPoint {
  let element = root.element
  for (const step of point.steps.slice(root.steps.length)) {
    const before = element.children[Math.floor(step / 2) - 1]
    if (step % 2 === 0 && before) {
      element = before
      continue
    }
    const node = step <= 1 ? element.firstChild : before?.nextSibling
    if (node) return { node, offset: isText(node) ? Math.min(point.offset ?? 0, node.length) : 0 }
    return step <= 1 ? { node: element, offset: 0 } : endOf(element)
  }
  return { node: element, offset: 0 }
}

function endOf(parent: Node): DomPoint {
  let node = parent
  while (node.lastChild) node = node.lastChild
  return { node, offset: isText(node) ? node.length : 0 }
}

/** Text nodes are never split in the page, so each is one odd step. */
export function cfiPointOf(root: ContentRoot, { node, offset }: DomPoint): CfiPoint {
  const steps: number[] = []
  for (let at: Node | null = node; at && at !== root.element; at = at.parentNode) {
    let elementsBefore = 0
    for (let other = at.previousSibling; other; other = other.previousSibling) {
      if (isElement(other)) elementsBefore++
    }
    steps.unshift(2 * elementsBefore + (isElement(at) ? 2 : 1))
  }
  return { spineIndex: root.index, steps: [...root.steps, ...steps], offset }
}

/** A DOM range's boundary, which counts children in an element, as a point. */
export function boundaryPoint(root: ContentRoot, container: Node, offset: number): DomPoint {
  if (!root.element.contains(container)) {
    return offset === 0 ? { node: root.element, offset: 0 } : endOf(root.element)
  }
  if (isText(container)) return { node: container, offset }
  const child = container.childNodes[offset]
  return child ? { node: child, offset: 0 } : endOf(container)
}

/** A CFI that names one element covers that element. */
export function rangeBetween(root: ContentRoot, start: CfiPoint, end: CfiPoint): Range {
  const from = domPointOf(root, start)
  const to = domPointOf(root, end)
  const range = root.element.ownerDocument.createRange()
  range.setStart(from.node, from.offset)
  if (isElement(to.node) && to.node === from.node) range.selectNodeContents(to.node)
  else range.setEnd(to.node, to.offset)
  return range
}

import { lastIndexWhere } from '@/lib/numbers'
import { comparePoints, formatCfi, isInText, parseCfi, type CfiPoint } from './cfi'
import { flattenTree, stepsOf, type FlatText, type Span } from './flattenTree'
import { isElement, type MarkupElement } from './markup'

export type { Span }

/** A section's text as a narrator meets it, with the way from any offset in it to a CFI and back. */
export interface SectionText extends FlatText {
  root: MarkupElement
  cfiBase: string
}

export const flattenSection = (root: MarkupElement, item: { cfiBase: string }): SectionText => ({
  ...flattenTree(root),
  root,
  cfiBase: item.cfiBase,
})

export const spokenLineOf = (element: MarkupElement) => flattenTree(element).text

/** The place before the character at `offset`, or with `isEnd` after the one before it. */
function pointAt({ runs, bodySteps }: SectionText, offset: number, isEnd: boolean) {
  if (runs.length === 0) return { steps: bodySteps, offset: 0 }
  const character = isEnd ? offset - 1 : offset
  let index = Math.max(
    0,
    lastIndexWhere(runs.length, (at) => runs[at].start <= character),
  )
  if (!isEnd && offset >= runs[index].end && index + 1 < runs.length) index++
  const { path, nodeOffset, start, end } = runs[index]
  return { steps: stepsOf(path), offset: nodeOffset + Math.max(0, Math.min(offset, end) - start) }
}

export const cfiAt = (section: SectionText, offset: number) =>
  formatCfi(section.cfiBase, pointAt(section, offset, false))

export function cfiOfSpan(section: SectionText, start: number, end: number): string {
  if (end <= start) return cfiAt(section, start)
  return formatCfi(section.cfiBase, pointAt(section, start, false), pointAt(section, end, true))
}

/** How much of the text lies before a place. */
export function offsetOfPoint({ runs }: SectionText, point: CfiPoint): number {
  const startOf = (index: number) => ({
    spineIndex: point.spineIndex,
    steps: stepsOf(runs[index].path),
    offset: runs[index].nodeOffset,
  })
  const index = lastIndexWhere(runs.length, (at) => comparePoints(startOf(at), point) <= 0)
  if (index < 0) return 0
  const { start, end, nodeOffset } = runs[index]
  const isSameNode = comparePoints({ ...startOf(index), offset: point.offset }, point) === 0
  if (isSameNode && point.offset - nodeOffset <= end - start) {
    return start + point.offset - nodeOffset
  }
  return runs[index + 1]?.start ?? end
}

const elementsOf = new WeakMap<MarkupElement, { elements: MarkupElement[]; texts: string[] }>()

/** Kept, so that checking every marker of a long flat section stays linear. */
function childrenByStep(parent: MarkupElement) {
  let children = elementsOf.get(parent)
  if (!children) {
    children = { elements: [], texts: [] }
    for (const node of parent.children) {
      if (isElement(node)) children.elements.push(node)
      else children.texts[children.elements.length] = node
    }
    elementsOf.set(parent, children)
  }
  return children
}

function exists(root: MarkupElement, { steps, offset }: CfiPoint) {
  let parent = root
  for (const [depth, step] of steps.entries()) {
    const { elements, texts } = childrenByStep(parent)
    if (step % 2 === 1) {
      const before = (step - 1) / 2
      const isLast = depth === steps.length - 1
      return isLast && before <= elements.length && offset <= (texts[before]?.length ?? 0)
    }
    parent = elements[step / 2 - 1]
    if (!parent) return false
  }
  return true
}

/**
 * The text that a CFI of this section covers: all of an element, and none for a place in text.
 * Undefined when the section has no such place.
 */
export function spanOfCfi(section: SectionText, cfi: string): Span | undefined {
  const range = parseCfi(cfi)
  if (!range || !exists(section.root, range.start) || !exists(section.root, range.end)) {
    return undefined
  }
  const isElementCfi = comparePoints(range.start, range.end) === 0 && !isInText(range.end)
  const after = isElementCfi ? { ...range.end, steps: [...range.end.steps, Infinity] } : range.end
  const start = offsetOfPoint(section, range.start)
  const end = offsetOfPoint(section, after)
  return { start, end: end > start && section.text[end - 1] === ' ' ? end - 1 : end }
}

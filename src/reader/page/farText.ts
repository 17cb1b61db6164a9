import { elementAt, isElement } from './dom'
import type { Frame } from './frame'
import type { Span } from './geometry'
import type { Scroller } from './scroller'
import { hasSpreads, type Geometry } from './sectionLayout'
import type { Strip } from './strip'

/** Less text than this is laid out quickly enough as it is. */
const LEAST_CHARACTERS = 20_000
/** What comes back at a time: about two frames' work. */
const SLICE_CHARACTERS = 20_000
/** In screens from the leading edge. It is more than the filler asks for, so little is undone at once. */
const NEAR = { start: -3, end: 5 }
const DEEPEST_WRAPPER = 4

export const SIDES = ['ahead', 'behind'] as const
export type Side = (typeof SIDES)[number]

const selectorOf = (side: Side) => `[data-far="${side}"]`

export const hasFarText = (frame: Frame | undefined, side: Side) =>
  !!frame?.document.querySelector(selectorOf(side))

export const isSetAside = (node: Node) => !!elementAt(node)?.closest('[data-far]')

/** A plain stack of blocks, which keep their lines and their numbers when others are left out. */
function isDivisible(parent: Element) {
  const displayOf = (element: Element) => getComputedStyle(element).display
  if (parent.localName === 'ol' || !/^(block|flow-root)$/.test(displayOf(parent))) return false
  // Asking for the style of a block that is set aside would compute it afresh.
  const isBlock = (child: Element) =>
    child.hasAttribute('data-far') || !displayOf(child).startsWith('inline')
  return [...parent.childNodes].every(
    (node) => (isElement(node) && isBlock(node)) || !node.textContent?.trim(),
  )
}

const usesCounters = ({ document }: Frame) =>
  [...document.querySelectorAll('style[data-publisher]')].some(({ textContent }) =>
    textContent.includes('counter-increment'),
  )

/** A box that is hidden, floated or placed by hand breaks no page, and its place says nothing. */
function isInFlow(block: Element) {
  const { float, position } = getComputedStyle(block)
  return block.getClientRects().length > 0 && float === 'none' && !/absolute|fixed/.test(position)
}

/** The largest blocks that lie wholly outside `near`. */
function farBlocksOf(root: Element, spanOf: (rect: DOMRect) => Span, near: Span) {
  const far: Record<Side, Element[]> = { ahead: [], behind: [] }
  const unplaced: Element[] = []
  let hasPassed = false

  function visit(block: Element, depth: number) {
    if (block.hasAttribute('data-far')) return
    if (hasPassed) return void far.ahead.push(block)
    const rect = block.getBoundingClientRect()
    if (rect.width === 0 || rect.height === 0) return void unplaced.push(block)
    const { start, end } = spanOf(rect)
    if (end < near.start) far.behind.push(...unplaced.splice(0), block)
    else if (start > near.end) {
      far.ahead.push(block)
      // A box that is placed by hand says nothing about those after it.
      hasPassed = getComputedStyle(block).position === 'static'
    } else if (end > near.end || start < near.start) divide(block, depth + 1)
  }

  function divide(parent: Element, depth: number) {
    if (depth > DEEPEST_WRAPPER || !isDivisible(parent)) return
    for (const block of parent.children) visit(block, depth)
  }

  divide(root, 0)
  return far
}

/** The largest blocks that lie before `block`, if they can all be left out. */
function blocksBefore(block: Element, root: Element): Element[] {
  const parent = block.parentElement as Element
  if (!isDivisible(parent)) return []
  const siblings = [...parent.children]
  const own = siblings.slice(0, siblings.indexOf(block))
  return parent === root ? own : [...blocksBefore(parent, root), ...own]
}

export type FarText = ReturnType<typeof createFarText>

/**
 * Leaves the far ends of the first and the last section out of layout until the reader comes near,
 * so that a change of style costs a few screens of text however long the chapter is.
 * `content-visibility` would not do: each measuring inside such a block lays the section out again.
 */
export function createFarText(strip: Strip, scroller: Scroller, geometry: () => Geometry) {
  const frameOn = (side: Side) => strip.frames().at(side === 'ahead' ? -1 : 0)

  /** Each page starts where the last one ended, so text may go only up to a fixed break. */
  function pagesBehind(frame: Frame) {
    const root = frame.root.element
    if (strip.spanOfFrame(frame).end <= 1) return isDivisible(root) ? [...root.children] : []
    if (usesCounters(frame)) return []
    const spanOf = strip.spanFinder(frame)
    const isSpread = hasSpreads(geometry(), frame.isVertical)
    const cut = frame.cuts.findLast((block) => {
      if (isSetAside(block) || !isInFlow(block)) return false
      const screens = spanOf(block.getBoundingClientRect()).start / scroller.screenLength()
      // The cut will open the second column, and no page may change sides.
      const keepsSides = !isSpread || Math.floor(2 * screens) % 2 !== 0
      return screens < NEAR.start && keepsSides
    })
    return cut ? blocksBefore(cut, root) : []
  }

  /** Text that comes back may now fill one column more or less, and no page may change sides. */
  function keepingSides(frame: Frame, change: () => void) {
    const isSpread = hasSpreads(geometry(), frame.isVertical)
    const cut = isSpread && frame.cuts.find((block) => !isSetAside(block) && isInFlow(block))
    if (!cut) return change()
    const { left } = cut.getBoundingClientRect()
    change()
    const columns = (2 * (cut.getBoundingClientRect().left - left)) / scroller.screenLength()
    if (Math.round(columns) % 2 !== 0) frame.document.body.toggleAttribute('data-blank-first')
  }

  function blocksToSetAside(side: Side) {
    const frame = frameOn(side)
    if (!frame || frame.isFixed || frame.characters < LEAST_CHARACTERS) return []
    const root = frame.root.element
    const screen = scroller.screenLength()
    const near = {
      start: side === 'behind' ? NEAR.start * screen : -Infinity,
      end: side === 'ahead' ? NEAR.end * screen : Infinity,
    }
    if (side === 'behind' && scroller.isPaged()) return pagesBehind(frame)
    if (side === 'behind' && usesCounters(frame)) return []
    return farBlocksOf(root, strip.spanFinder(frame), near)[side]
  }

  return {
    /** While this is true, the section on that side is longer than it looks. */
    hasOn: (side: Side) => hasFarText(frameOn(side), side),

    setAside() {
      const [ahead, behind] = [blocksToSetAside('ahead'), blocksToSetAside('behind')]
      for (const block of ahead) block.setAttribute('data-far', 'ahead')
      for (const block of behind) block.setAttribute('data-far', 'behind')
      behind.at(0)?.ownerDocument.body.removeAttribute('data-blank-first')
    },

    /** Takes back the nearest blocks of one side, or all of them. */
    restore(side: Side, isAll = false) {
      const frame = frameOn(side)
      if (!frame) return
      const blocks = [...frame.document.querySelectorAll(selectorOf(side))]
      if (side === 'behind' && scroller.isPaged()) {
        return keepingSides(frame, () => blocks.forEach((one) => one.removeAttribute('data-far')))
      }
      let left = isAll ? Infinity : SLICE_CHARACTERS
      for (const block of side === 'ahead' ? blocks : blocks.reverse()) {
        if (left <= 0) break
        block.removeAttribute('data-far')
        left -= block.textContent.length
      }
    },
  }
}

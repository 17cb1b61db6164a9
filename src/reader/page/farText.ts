import type { Frame } from './frame'
import type { Span } from './geometry'
import type { Strip } from './strip'

/** Less text than this is laid out quickly enough as it is. */
const LEAST_CHARACTERS = 20_000
const DEEPEST_WRAPPER = 4

export const FAR_TEXT_CSS = '[data-far] { content-visibility: hidden !important }'

/**
 * Leaves the blocks outside `near` out of layout, so that a change shows as soon as one screen is
 * laid out. Gives the undo, or nothing where there was nothing to gain.
 */
export function setFarTextAside(strip: Strip, near: Span): (() => void) | undefined {
  const far: Element[] = []

  function collect(frame: Frame, parent: Element, depth: number) {
    for (const block of parent.children) {
      const rect = block.getBoundingClientRect()
      if (rect.width === 0 || rect.height === 0) continue
      const { start, end } = strip.spanIn(frame, rect)
      if (end < near.start || start > near.end) far.push(block)
      else if (end > near.end || start < near.start) {
        if (depth < DEEPEST_WRAPPER) collect(frame, block, depth + 1)
      }
    }
  }

  const frames = strip.frames().filter(({ isFixed }) => !isFixed)
  const characters = frames.reduce((sum, { root }) => sum + root.element.textContent.length, 0)
  if (characters < LEAST_CHARACTERS) return undefined
  for (const frame of frames) collect(frame, frame.root.element, 0)
  for (const block of far) block.setAttribute('data-far', '')
  return () => far.forEach((block) => block.removeAttribute('data-far'))
}

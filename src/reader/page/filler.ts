import type { createQueue } from '@/lib/queue'
import { nextTask } from './dom'
import { isSetAside, type FarText, type Side } from './farText'
import type { Frame } from './frame'
import type { Scroller } from './scroller'
import type { Geometry } from './sectionLayout'
import type { Strip } from './strip'

/** In screens from the leading edge: text is loaded this far, and dropped beyond twice as far. */
const AHEAD = 4
const BEHIND = 2

interface Options {
  strip: Strip
  scroller: Scroller
  farText: FarText
  inTurn: ReturnType<typeof createQueue>
  geometry(): Geometry
  /** True while a change of style is on its way to the screen. */
  isHeld(): boolean
  add(frame: Frame): void
  keepingPlace(change: () => void): void
  restoreFarText(side: Side, isAll?: boolean): void
}

/** Keeps sections and pictures loaded around the screen, so that the book reads as one text. */
export function createFiller(options: Options) {
  const { strip, scroller, farText, inTurn, geometry, add, keepingPlace, restoreFarText } = options
  /** Each has been reported once; reading goes on past it. */
  const unreadable = new Set<number>()
  let filling: Promise<void> | undefined

  function nextAfter(frame: Frame, step: 1 | -1) {
    let index = strip.neighbourOf(frame.index, step)
    while (index !== undefined && unreadable.has(index)) index = strip.neighbourOf(index, step)
    return index
  }

  async function load(index: number, side: 'prepend' | 'append') {
    unreadable.add(index)
    const frame = await strip.open(index, side)
    unreadable.delete(index)
    // What comes in behind moves the offset, which must wait for a fling or a glide to end.
    while (side === 'prepend' && scroller.isMoving())
      await new Promise((wake) => setTimeout(wake, 30))
    // A change of style may have come meanwhile, and no text may be missing between two sections.
    restoreFarText(side === 'append' ? 'ahead' : 'behind', true)
    if (side === 'append') add(frame)
    else keepingPlace(() => add(frame))
  }

  function nearPicture(screen: number, fromPx: number) {
    for (const frame of strip.frames()) {
      const spanOf = strip.spanFinder(frame)
      for (const picture of frame.pendingPictures) {
        if (isSetAside(picture.element)) continue
        const { start } = spanOf(picture.element.getBoundingClientRect())
        if (start >= fromPx && start < AHEAD * screen) return { frame, picture }
      }
    }
    return undefined
  }

  /** Does the most urgent thing. False when there was nothing to do. */
  async function step(): Promise<boolean> {
    const frames = strip.frames()
    if (frames.length === 0 || options.isHeld()) return false
    const [first, last] = [frames[0], frames[frames.length - 1]]
    const screen = scroller.screenLength()
    const isStill = !scroller.isMoving()
    const next = nextAfter(last, 1)
    const previous = nextAfter(first, -1)
    const near = scroller.isGliding()
      ? undefined
      : nearPicture(screen, isStill ? -BEHIND * screen : 0)
    const isShortAhead = strip.spanOfFrame(last).end < AHEAD * screen
    const isShortBehind = strip.spanOfFrame(first).start > -BEHIND * screen

    if (isShortAhead && farText.hasOn('ahead')) restoreFarText('ahead')
    else if (isShortAhead && next !== undefined) {
      await load(next, 'append')
    } else if (near) {
      const showPicture = await near.picture.load()
      keepingPlace(() => undefined)
      await showPicture()
      keepingPlace(() => near.frame.measure(geometry()))
    } else if (!isStill) return false
    else if (isShortBehind && farText.hasOn('behind')) restoreFarText('behind')
    else if (isShortBehind && previous !== undefined) {
      await load(previous, 'prepend')
    } else if (strip.spanOfFrame(first).end < -2 * BEHIND * screen) {
      keepingPlace(() => strip.remove(first))
    } else if (strip.spanOfFrame(last).start > 2 * AHEAD * screen) {
      keepingPlace(() => strip.remove(last))
    } else return false
    return true
  }

  async function fillAll() {
    try {
      // What is on screen is painted first.
      await new Promise((resolve) => setTimeout(resolve, 16))
      while (await inTurn(step)) await nextTask()
    } finally {
      filling = undefined
    }
  }

  return () => (filling ??= fillAll())
}

import type { createQueue } from '@/lib/queue'
import { nextTask } from './dom'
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
  inTurn: ReturnType<typeof createQueue>
  geometry(): Geometry
  /** True while the sections' lengths are not yet real. */
  isHeld(): boolean
  add(frame: Frame): void
  keepingPlace(change: () => void): void
}

/** Keeps sections and pictures loaded around the screen, so that the book reads as one text. */
export function createFiller(options: Options) {
  const { strip, scroller, inTurn, geometry, add, keepingPlace } = options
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
    if (side === 'append') return add(frame)
    // What comes in behind moves the offset, which must wait for a fling or a glide to end.
    while (scroller.isMoving()) await new Promise((wake) => setTimeout(wake, 30))
    keepingPlace(() => add(frame))
  }

  function nearPicture(screen: number, fromPx: number) {
    for (const frame of strip.frames()) {
      for (const picture of frame.pendingPictures) {
        const { start } = strip.spanIn(frame, picture.element.getBoundingClientRect())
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

    if (next !== undefined && strip.spanOfFrame(last).end < AHEAD * screen) {
      await load(next, 'append')
    } else if (near) {
      const showPicture = await near.picture.load()
      keepingPlace(() => undefined)
      await showPicture()
      keepingPlace(() => near.frame.measure(geometry()))
    } else if (!isStill) return false
    else if (previous !== undefined && strip.spanOfFrame(first).start > -BEHIND * screen) {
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

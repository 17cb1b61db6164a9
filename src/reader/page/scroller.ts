import { createSignal } from '@/lib/store'
import { prefersReducedMotion } from './dom'
import type { Span } from './geometry'

/** The line along which sections follow one another. */
export interface Track {
  axis: 'x' | 'y'
  isRightToLeft: boolean
  isPaged: boolean
  width: number
  height: number
}

export const screenLengthOf = ({ axis, width, height }: Track) => (axis === 'x' ? width : height)

/** `origin` is the corner of the frame that `rect` was measured in. */
export function spanAlong(track: Track, rect: DOMRect, origin = { left: 0, top: 0 }): Span {
  if (track.axis === 'y') return { start: origin.top + rect.top, end: origin.top + rect.bottom }
  const left = origin.left + rect.left
  const right = origin.left + rect.right
  return track.isRightToLeft
    ? { start: track.width - right, end: track.width - left }
    : { start: left, end: right }
}

/** With no scroll event for this long, a fling has ended. */
const REST_AFTER_MS = 120
/** Engines round a scroll offset to device pixels. */
const ROUNDING_PX = 1.5

export type Scroller = ReturnType<typeof createScroller>

/** The one scrolling element. Offsets grow in the reading direction, whichever way that runs. */
export function createScroller(element: HTMLElement, initial: Track) {
  const scrolledByUser = createSignal<number>()
  const rested = createSignal()
  let track = initial
  let knownOffset = 0
  let restTimer: number | undefined
  let scrolledAt = -Infinity
  let isTouched = false
  let glide: object | undefined

  const sign = () => (track.axis === 'x' && track.isRightToLeft ? -1 : 1)
  const property = () => (track.axis === 'x' ? 'scrollLeft' : 'scrollTop')
  const offset = () => element[property()] * sign()

  function place(target: number) {
    if (Math.abs(target - offset()) >= 0.5) element[property()] = target * sign()
    knownOffset = offset()
  }

  function restLater() {
    clearTimeout(restTimer)
    restTimer = window.setTimeout(() => {
      restTimer = undefined
      if (!isTouched) rested.emit()
    }, REST_AFTER_MS)
  }

  function noticeUser() {
    const movedPx = offset() - knownOffset
    if (Math.abs(movedPx) <= ROUNDING_PX) return
    knownOffset += movedPx
    scrolledAt = performance.now()
    glide = undefined
    restLater()
    scrolledByUser.emit(movedPx)
  }

  function setTrack(next: Track) {
    track = next
    element.classList.toggle('paged', track.isPaged)
    Object.assign(element.style, {
      width: `${track.width}px`,
      height: `${track.height}px`,
      flexDirection: track.axis === 'x' ? 'row' : 'column',
      direction: sign() < 0 ? 'rtl' : 'ltr',
      overflow: track.isPaged ? 'hidden' : track.axis === 'x' ? 'auto hidden' : 'hidden auto',
    })
  }

  setTrack(initial)
  element.addEventListener('scroll', noticeUser, { passive: true })

  return {
    offset,
    setTrack,
    isPaged: () => track.isPaged,
    /** Scroll events come a frame late; this takes note of any that are due. */
    noticeUser,
    /** Takes the present offset as ours: a change of layout has moved it, not the user. */
    accept: () => void (knownOffset = offset()),
    maxOffset: () =>
      (track.axis === 'x' ? element.scrollWidth : element.scrollHeight) - screenLengthOf(track),
    screenLength: () => screenLengthOf(track),
    onUserScroll: scrolledByUser.subscribe,
    onRest: rested.subscribe,
    /** Setting the offset now would stop a fling on iOS, and make the text jump on Android. */
    isMoving: () => isTouched || restTimer !== undefined || glide !== undefined,
    isFlinging: () => performance.now() - scrolledAt < REST_AFTER_MS,
    scrollByHand: (px: number) => void (element[property()] += px * sign()),
    isGliding: () => glide !== undefined,

    setTouched(touched: boolean) {
      isTouched = touched
      if (touched && !track.isPaged) glide = undefined
      if (!touched) restLater()
    },

    jumpTo(target: number) {
      glide = undefined
      place(target)
    },

    /** Ends early when the user scrolls, or when another move starts. */
    async glideTo(target: number, durationMs: number) {
      const mine = (glide = {})
      const from = offset()
      const startedAt = performance.now()
      let progress = prefersReducedMotion() || document.hidden ? 1 : 0
      while (progress < 1) {
        await new Promise(requestAnimationFrame)
        noticeUser()
        if (glide !== mine) return
        progress = Math.min(1, (performance.now() - startedAt) / durationMs)
        place(from + (target - from) * (1 - (1 - progress) ** 3))
      }
      place(target)
      glide = undefined
    },

    spanOf: (rect: DOMRect, origin?: DOMRect) => spanAlong(track, rect, origin),
  }
}

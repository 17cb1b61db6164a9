import { comparePoints, parseCfi, type CfiPoint } from '@/epub/cfi'
import { clamp } from '@/lib/numbers'
import { createQueue } from '@/lib/queue'
import { createSignal } from '@/lib/store'
import type { Layout } from '../messages'
import { createFarText, isSetAside, SIDES, type Side } from './farText'
import { createFiller } from './filler'
import type { Frame } from './frame'
import type { Span } from './geometry'
import { measureScreen, showsBookIsVertical } from './readingDirection'
import { createScroller } from './scroller'
import { createStrip, type StripOptions } from './strip'

/** Shares of the screen. A passage is put at the first, and left alone inside the band. */
const PASSAGE_AT = 0.25
const BAND = { start: 0.08, end: 0.68 }
const SCROLL_STEP = 0.7
/** Air above a line that is put at the top. */
const TOP_GAP_PX = 12
const TURN_MS = 220
const FOLLOW_MS = 450
/** Further than this many screens, a glide would be a blur. */
const LONGEST_GLIDE = 2
/** After a change of style nothing is loaded for this long, so that the change is painted first. */
const HOLD_MS = 250

/** The place that stays put when text moves, and how far down the screen it stands. */
interface Anchor {
  point: CfiPoint
  startPx: number
}

export type View = ReturnType<typeof createView>

/** What part of the book is on screen, and every way in which that changes. */
export function createView(options: Omit<StripOptions, 'scroller'>, firstLayout: Layout) {
  const { epub, element } = options
  const laidOut = createSignal()
  const moved = createSignal<CfiPoint>()
  const inTurn = createQueue()
  let layout = firstLayout
  let isVertical = false
  let geometry = measureScreen(epub, layout, isVertical)
  const scroller = createScroller(element, geometry)
  const strip = createStrip({ ...options, scroller })
  const farText = createFarText(strip, scroller, () => geometry)
  /** Only a move replaces it, so that no number of reflows or reopenings makes it drift. */
  let anchor: Anchor | undefined
  let hasMoved = false
  /** Counts moves; one that finds a later number has been overtaken. */
  let moves = 0
  let turningTo: number | undefined
  let reflowsUnderWay = 0

  const screen = () => scroller.screenLength()
  const pageOf = (offset: number) => Math.round(offset / screen()) * screen()

  function offsetFor({ start }: Span, startPx: number) {
    const at = scroller.offset() + start
    return geometry.isPaged ? Math.floor((at + 2) / screen()) * screen() : at - startPx
  }

  function takeAnchor() {
    scroller.noticeUser()
    const point = hasMoved ? strip.firstPointShown() : undefined
    if (point) anchorAt(point)
  }

  function anchorAt(point: CfiPoint) {
    const span = strip.spanOfPoint(point)
    if (!span) return
    const isNew = !anchor || comparePoints(anchor.point, point) !== 0
    hasMoved = false
    anchor = { point, startPx: span.start }
    if (isNew) moved.emit(point)
  }

  function returnToAnchor() {
    const span = anchor && strip.spanOfPoint(anchor.point)
    if (!anchor || !span) return
    const target = offsetFor(span, anchor.startPx)
    if (Math.abs(target - scroller.offset()) >= 1) scroller.jumpTo(target)
    else scroller.accept()
  }

  /** Changes what is in the page under the anchor. */
  function keepingPlace(change: () => void) {
    takeAnchor()
    change()
    returnToAnchor()
    // A listener may start a move of its own.
    queueMicrotask(laidOut.emit)
  }

  function layOutAll() {
    const next = measureScreen(epub, layout, isVertical)
    if (JSON.stringify(next) !== JSON.stringify(geometry)) {
      const isNewFlow = next.isPaged !== geometry.isPaged
      scroller.setTrack((geometry = next))
      // Text was set aside with no regard to where pages start.
      if (isNewFlow && next.isPaged) farText.restore('behind', true)
      if (anchor) anchor.startPx = isNewFlow ? TOP_GAP_PX : Math.min(anchor.startPx, screen() / 2)
    }
    for (const frame of strip.frames()) frame.measure(geometry)
  }

  function add(frame: Frame) {
    strip.add(frame)
    // A cover or a title page runs across even in a vertical book, so the first vertical one decides.
    if (!isVertical && showsBookIsVertical(epub, frame)) {
      isVertical = true
      keepingPlace(layOutAll)
    } else {
      frame.measure(geometry)
      queueMicrotask(laidOut.emit)
    }
  }

  /** Gives how much longer the track has become. */
  function restoreFarText(side: Side, isAll = false) {
    if (!farText.hasOn(side)) return 0
    const before = scroller.maxOffset()
    const restore = () => {
      farText.restore(side, isAll)
      strip
        .frames()
        .at(side === 'ahead' ? -1 : 0)
        ?.measure(geometry)
    }
    if (side === 'behind') keepingPlace(restore)
    else {
      // Text ahead moves nothing, and a return to the anchor would undo a page turn that is under way.
      restore()
      queueMicrotask(laidOut.emit)
    }
    return scroller.maxOffset() - before
  }

  const fill = createFiller({
    strip,
    scroller,
    farText,
    inTurn,
    add,
    keepingPlace,
    restoreFarText,
    geometry: () => geometry,
    isHeld: () => reflowsUnderWay > 0,
  })

  /** False when another move overtook it. */
  async function glideTo(target: number, durationMs: number) {
    const move = ++moves
    hasMoved = true
    const isFar = Math.abs(target - scroller.offset()) > LONGEST_GLIDE * screen()
    // Vertical pages are stacked, and sliding up would belie a swipe sideways.
    if (isFar || (geometry.isPaged && isVertical)) scroller.jumpTo(target)
    else await scroller.glideTo(target, durationMs)
    if (move !== moves) return false
    hasMoved = true
    turningTo = undefined
    void fill()
    return true
  }

  /** Puts a place at the top, or with `isPassage` a little way down. */
  function show(point: CfiPoint, isPassage = false) {
    const move = ++moves
    turningTo = undefined
    return inTurn(async () => {
      if (move !== moves) return
      if (strip.frameAt(point.spineIndex)) for (const side of SIDES) restoreFarText(side, true)
      const frame =
        strip.frameAt(point.spineIndex) ?? (await strip.open(point.spineIndex, 'append'))
      if (!strip.frames().includes(frame)) {
        strip.frames().forEach(strip.remove)
        add(frame)
      }
      strip.uncover(point)
      const isStart = point.steps.length <= frame.root.steps.length
      anchor = { point, startPx: isStart ? 0 : isPassage ? screen() * PASSAGE_AT : TOP_GAP_PX }
      hasMoved = false
      returnToAnchor()
      laidOut.emit()
      moved.emit(point)
      void fill()
    })
  }

  async function reveal(cfi: string) {
    const point = parseCfi(cfi)?.start
    if (!point || !anchor || point.spineIndex >= epub.spine.length) return
    const range = strip.rangeOf(cfi)
    if (!range || isSetAside(range.startContainer)) return show(point, true)
    strip.uncover(point)
    const first = strip.spanOfPoint(point) as Span
    const end = strip.linesOf(range).at(-1)?.end ?? first.end
    const isInPlace = geometry.isPaged
      ? first.start >= -2 && first.start < screen() - 2
      : first.start >= screen() * BAND.start && end <= screen() * BAND.end
    if (isInPlace) return anchorAt(point)
    // A long sentence starts higher, so that more of it shows.
    const startPx = clamp(
      screen() * BAND.end - (end - first.start),
      screen() * BAND.start + 1,
      screen() * PASSAGE_AT,
    )
    const target = Math.max(0, offsetFor(first, startPx))
    if (await glideTo(target, geometry.isPaged ? TURN_MS : FOLLOW_MS)) anchorAt(point)
  }

  /** A page, or most of a screen. Quick turns add up. `from` is where a drag began. */
  async function turn(step: 1 | 0 | -1, from?: number) {
    const stride = step * screen() * (geometry.isPaged ? 1 : SCROLL_STEP)
    const target = () => {
      const start = from ?? turningTo ?? scroller.offset()
      return (geometry.isPaged ? pageOf(start) : start) + stride
    }
    // Quick turns leave the filler no rest in which to bring back what is behind.
    if (target() < screen()) {
      const shiftPx = restoreFarText('behind')
      if (from !== undefined) from += shiftPx
      if (turningTo !== undefined) turningTo += shiftPx
    }
    if (target() > scroller.maxOffset()) restoreFarText('ahead')
    // The next section may still be on its way.
    if (from === undefined && target() > scroller.maxOffset()) await fill()
    turningTo = clamp(target(), 0, scroller.maxOffset())
    if (await glideTo(turningTo, TURN_MS)) takeAnchor()
  }

  async function reflow(change: () => void) {
    reflowsUnderWay++
    try {
      // In one go: once text is set aside, the screen shows another place until the anchor is back.
      keepingPlace(() => {
        farText.setAside()
        change()
        layOutAll()
      })
      const loads = await Promise.all(strip.frames().map((frame) => frame.loadFontsInUse()))
      if (loads.includes(true)) keepingPlace(layOutAll)
    } finally {
      setTimeout(() => {
        reflowsUnderWay--
        void fill()
      }, HOLD_MS)
    }
  }

  scroller.onUserScroll(() => {
    // Dragging a selection's handle to the edge must not slide the page.
    const isSelecting = strip
      .frames()
      .some(({ document }) => document.getSelection()?.isCollapsed === false)
    if (geometry.isPaged && isSelecting) return returnToAnchor()
    moves++
    turningTo = undefined
    hasMoved = true
    void fill()
  })
  scroller.onRest(() => {
    // Tabbing to a link can leave the track between two pages.
    const offset = scroller.offset()
    if (geometry.isPaged && !scroller.isGliding() && Math.abs(pageOf(offset) - offset) >= 1)
      void turn(0)
    else if (!scroller.isGliding()) takeAnchor()
    void fill()
  })
  window.addEventListener('resize', () => {
    // A screen behind another has no size.
    if (document.documentElement.clientWidth > 0) void reflow(() => undefined)
  })

  return {
    strip,
    scroller,
    show,
    reveal,
    turn,
    reflow,
    setLayout: (next: Layout) => reflow(() => void (layout = next)),
    geometry: () => geometry,
    onLayout: laidOut.subscribe,
    onMove: moved.subscribe,
    isOnScreen(range: Range) {
      const [line] = strip.linesOf(range)
      return line !== undefined && line.start >= -2 && line.end <= screen() + 2
    },
  }
}

import type { Frame } from './frame'
import type { View } from './view'

const TAP_SLOP_PX = 10
const TAP_MS = 450
const SWIPE_PX = 40
/** In pages, a tap this near a side, as a share of the width, turns the page. */
const EDGE = 0.16
const WHEEL_PAUSE_MS = 250

export interface GestureHandlers {
  /** The frame is missing for a tap beside every section. */
  onTap(event: PointerEvent, frame?: Frame): void
  /** Moves the text by hand. `from` is where a drag began. */
  onTurn(step: 1 | 0 | -1, from?: number): void
  onKey: Record<string, (() => void) | undefined>
  /** True when it has used the key, which then moves no text. */
  onArrow(step: 1 | -1): boolean
  isSelecting(): boolean
}

const isWithin = (event: Event, selector: string) => !!(event.target as Element).closest?.(selector)

/** Gives a function that listens to the page's own document, or to a section's. */
export function createGestures(view: View, handlers: GestureHandlers) {
  const { onTap, onTurn, onKey, onArrow, isSelecting } = handlers
  const { scroller } = view
  // Screen coordinates, since a frame moves under a dragging finger.
  let press: { x: number; y: number; at: number; offset: number; isFresh: boolean } | undefined
  let lastWheelAt = 0

  const rightward = () => (view.geometry().isRightToLeft ? -1 : 1)
  const drags = (event: PointerEvent) =>
    view.geometry().isPaged && event.pointerType !== 'mouse' && !isSelecting()

  function down(event: PointerEvent) {
    if (!event.isPrimary || event.button !== 0 || isWithin(event, 'dialog')) return
    // A touch that only stops a fling, or ends a selection, is no tap.
    const isFresh = !isSelecting() && (view.geometry().isPaged || !scroller.isFlinging())
    const { screenX: x, screenY: y, timeStamp: at } = event
    press = { x, y, at, offset: scroller.offset(), isFresh }
  }

  function move(event: PointerEvent) {
    if (!press || !drags(event) || view.geometry().axis !== 'x') return
    const draggedPx = event.screenX - press.x
    if (Math.abs(draggedPx) > TAP_SLOP_PX) scroller.jumpTo(press.offset - draggedPx * rightward())
  }

  function up(event: PointerEvent, frame?: Frame) {
    if (!press) return
    const { x, y, at, offset, isFresh } = press
    press = undefined
    const draggedPx = event.screenX - x
    if (Math.hypot(draggedPx, event.screenY - y) > TAP_SLOP_PX) {
      const isSwipe = Math.abs(draggedPx) >= SWIPE_PX
      if (drags(event)) onTurn(!isSwipe ? 0 : draggedPx * rightward() < 0 ? 1 : -1, offset)
      return
    }
    const hasSelected = frame?.document.getSelection()?.isCollapsed === false
    if (!isFresh || hasSelected || event.timeStamp - at > TAP_MS) return
    if (isWithin(event, 'a[href], summary')) return
    const across = ((frame?.origin().left ?? 0) + event.clientX) / window.innerWidth
    const isEdge = view.geometry().isPaged && Math.abs(across - 0.5) > 0.5 - EDGE
    if (isEdge) onTurn((across - 0.5) * rightward() > 0 ? 1 : -1)
    else onTap(event, frame)
  }

  function keyDown(event: KeyboardEvent) {
    if (event.ctrlKey || event.metaKey || event.altKey || document.querySelector('dialog')) return
    if (event.shiftKey && event.key !== ' ') return
    // They would go to the ends of whichever sections happen to be loaded.
    if (event.key === 'Home' || event.key === 'End') return event.preventDefault()
    const steps: Record<string, number | undefined> = {
      ...(!isWithin(event, '[data-wide]') && { ArrowRight: rightward(), ArrowLeft: -rightward() }),
      ArrowDown: 1,
      ArrowUp: -1,
      PageDown: 1,
      PageUp: -1,
      ' ': event.shiftKey ? -1 : 1,
    }
    const step = steps[event.key]
    if (step) {
      const way = step > 0 ? 1 : -1
      if (event.key.startsWith('Arrow') && onArrow(way)) return event.preventDefault()
      // The engine scrolls by a line.
      if (/Arrow(Up|Down)/.test(event.key) && !view.geometry().isPaged) return
      event.preventDefault()
      onTurn(way)
    } else if (!isWithin(event, 'a[href], summary')) onKey[event.key]?.()
  }

  function wheel(event: WheelEvent) {
    const { isPaged, axis } = view.geometry()
    if (isWithin(event, 'dialog, [data-wide]')) return
    if (!isPaged) {
      // Vertical text scrolls sideways, and a mouse's wheel only up and down.
      if (axis === 'x') scroller.scrollByHand(event.deltaY)
      return
    }
    const isNewSpin =
      event.timeStamp - lastWheelAt > WHEEL_PAUSE_MS || event.timeStamp < lastWheelAt
    lastWheelAt = event.timeStamp
    if (isNewSpin) onTurn(event.deltaY + event.deltaX * rightward() > 0 ? 1 : -1)
  }

  return function listenTo(document: Document, frame?: Frame) {
    const passive = { passive: true }
    document.addEventListener('pointerdown', down)
    document.addEventListener('pointermove', move)
    document.addEventListener('pointerup', (event) => up(event, frame))
    document.addEventListener('pointercancel', () => (press = undefined))
    document.addEventListener('keydown', keyDown)
    document.addEventListener('wheel', wheel, passive)
    for (const type of ['touchstart', 'touchend', 'touchcancel'] as const) {
      document.addEventListener(
        type,
        ({ touches }) => scroller.setTouched(touches.length > 0),
        passive,
      )
    }
  }
}

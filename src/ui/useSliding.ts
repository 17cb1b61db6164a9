import { useState } from 'react'
import type { AccessibilityActionEvent, LayoutChangeEvent } from 'react-native'
import { useCompetingGestures, usePanGesture, useTapGesture } from 'react-native-gesture-handler'
import { clamp } from '@/lib/numbers'
import { onKeys } from '@/platform/keys'

export interface SlidingOptions {
  label: string
  value: number
  min: number
  max: number
  step: number
  /** How far an arrow key or a screen reader's swipe moves; one step by default. */
  keyStep?: number
  /** The value in words, such as "1.5 times". */
  describe?(value: number): string
  /** Each new value, while dragging too. */
  onChange?(value: number): void
  /** The value on release. */
  onCommit?(value: number): void
  /** The least value is at the right. */
  reversed?: boolean
  /** Dead space at each end of the track. */
  insetDp?: number
}

const ACTIONS = [{ name: 'increment' }, { name: 'decrement' }]

/** What every slider shares: dragging, tapping, arrow keys and screen-reader actions. */
export function useSliding(options: SlidingOptions) {
  const { label, value, min, max, step, keyStep = step, insetDp = 0, reversed } = options
  const [width, setWidth] = useState(0)
  const [held, setHeld] = useState<number>()
  const shown = held ?? value

  const snap = (raw: number) =>
    clamp(Number((min + Math.round((raw - min) / step) * step).toFixed(6)), min, max)
  const valueAt = (x: number) =>
    snap(
      min +
        (((reversed ? width - x : x) - insetDp) / Math.max(1, width - 2 * insetDp)) * (max - min),
    )

  function move(next: number) {
    if (next !== shown) options.onChange?.(next)
  }
  function commit(next: number) {
    move(next)
    options.onCommit?.(next)
  }
  function drag({ x }: { x: number }) {
    move(valueAt(x))
    setHeld(valueAt(x))
  }
  const nudge = (steps: number) => () => commit(snap(value + steps * keyStep))

  const pan = usePanGesture({
    runOnJS: true,
    activeOffsetX: [-4, 4],
    failOffsetY: [-16, 16],
    onActivate: drag,
    onUpdate: drag,
    onDeactivate: (event) => void (event.canceled || commit(valueAt(event.x))),
    onFinalize: () => setHeld(undefined),
  })
  const tap = useTapGesture({ runOnJS: true, onActivate: ({ x }) => commit(valueAt(x)) })

  return {
    gesture: useCompetingGestures(pan, tap),
    shown,
    isHeld: held !== undefined,
    fraction: max > min ? clamp((shown - min) / (max - min), 0, 1) : 0,
    /** Spread these on the view inside the GestureDetector. */
    trackProps: {
      accessible: true,
      // iOS gives `role: 'slider'` no trait, so VoiceOver could not move it.
      accessibilityRole: 'adjustable',
      tabIndex: 0,
      'aria-label': label,
      // Phones take whole numbers only, so the words carry the value.
      'aria-valuemin': 0,
      'aria-valuemax': Math.round((max - min) / step),
      'aria-valuenow': Math.round((shown - min) / step),
      'aria-valuetext': options.describe?.(shown) ?? String(shown),
      accessibilityActions: ACTIONS,
      onAccessibilityAction: ({ nativeEvent }: AccessibilityActionEvent) =>
        nudge(nativeEvent.actionName === 'increment' ? 1 : -1)(),
      onLayout: ({ nativeEvent }: LayoutChangeEvent) => setWidth(nativeEvent.layout.width),
      ...onKeys({
        ArrowRight: nudge(reversed ? -1 : 1),
        ArrowUp: nudge(1),
        ArrowLeft: nudge(reversed ? 1 : -1),
        ArrowDown: nudge(-1),
        Home: () => commit(min),
        End: () => commit(max),
      }),
    } as const,
  }
}

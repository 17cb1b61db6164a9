import type { OverlayControl } from './overlay.types'

const dismissers: (() => void)[] = []

function onKeyDown(event: KeyboardEvent) {
  if (event.key === 'Escape') dismissers.at(-1)?.()
}

export const overlay: OverlayControl = {
  onDismissRequest(dismiss) {
    dismissers.push(dismiss)
    // Text fields stop their key events from bubbling.
    window.addEventListener('keydown', onKeyDown, { capture: true })
    return () => void dismissers.splice(dismissers.indexOf(dismiss), 1)
  },
  keepFocus() {
    const focused = document.activeElement
    // The view behind is inert until the next render.
    return () => void setTimeout(() => (focused as HTMLElement | null)?.focus())
  },
  takeFocus(view) {
    if (!(view instanceof HTMLElement) || view.contains(document.activeElement)) return
    view.tabIndex = -1
    view.style.outline = 'none'
    view.focus({ preventScroll: true })
  },
  coveredProps: { 'aria-hidden': true, inert: true },
}

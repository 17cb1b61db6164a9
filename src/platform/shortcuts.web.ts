import type { WatchShortcuts } from './shortcuts.types'

const TAKES_EVERY_KEY = 'input, textarea, select, [contenteditable], [role=dialog]'
const TAKES_SPACE = 'button, [role=button]'

export const watchShortcuts: WatchShortcuts = (handlers) => {
  function onKeyDown(event: KeyboardEvent) {
    const { key, target } = event
    const handler = handlers[key]
    const isWithin = (selector: string) => target instanceof Element && target.closest(selector)
    if (!handler || event.ctrlKey || event.metaKey || event.altKey) return
    if (isWithin(TAKES_EVERY_KEY) || (key === ' ' && isWithin(TAKES_SPACE))) return
    event.preventDefault()
    if (!event.repeat) handler()
  }
  window.addEventListener('keydown', onKeyDown)
  return () => window.removeEventListener('keydown', onKeyDown)
}

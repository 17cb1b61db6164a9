import type { View } from './view'

const STOPS = 'a[href], summary, [data-wide]'
/** In a browser, the app around the page. A phone's web view has none. */
const host = window.frameElement

export const FOCUS_CSS = `main.tabbed:focus { outline: 2px solid #d24324; outline-offset: -3px; }`

/** Lets keys move the text from the start, unless the user has already turned to a sheet or a field. */
export function takeFocus(element: HTMLElement) {
  if (host && !host.ownerDocument.activeElement?.closest('[role=dialog], input, textarea'))
    element.focus({ preventScroll: true })
}

/** Gives a function that listens to the page's own document, or to a section's. */
export function createKeyboardFocus({ strip, scroller }: View, element: HTMLElement) {
  const stopsOnScreen = () =>
    strip.frames().flatMap((frame) => {
      const spanOf = strip.spanFinder(frame)
      return [...frame.document.querySelectorAll<HTMLElement>(STOPS)].filter((stop) =>
        [...stop.getClientRects()]
          .map(spanOf)
          .some(({ start, end }) => end > 0 && start < scroller.screenLength()),
      )
    })

  /** The engine's own order would run through every link in the book, and drag the text along. */
  function tab(event: KeyboardEvent) {
    const stops = [element, ...stopsOnScreen()]
    const at = Math.max(0, stops.indexOf(event.target as HTMLElement))
    const next = stops[at + (event.shiftKey ? -1 : 1)]
    // Sections are no stops, so from the text itself the engine goes on out of the page.
    ;(next ?? element).focus({ preventScroll: true })
    if (next) event.preventDefault()
  }

  function keyDown(event: KeyboardEvent) {
    const { key, repeat, ctrlKey, metaKey, altKey } = event
    if (ctrlKey || metaKey || altKey || document.querySelector('dialog')) return
    if (key === 'Tab') tab(event)
    // Letters are the app's shortcuts, such as the player's.
    else if (/^[a-z]$/.test(key))
      host?.dispatchEvent(new KeyboardEvent('keydown', { key, repeat, bubbles: true }))
  }

  return function listenTo(document: Document) {
    document.addEventListener('keydown', keyDown)
    // :focus-visible would also ring the text of someone who has not touched a key.
    document.addEventListener(
      'keyup',
      ({ key }) => key === 'Tab' && element.classList.add('tabbed'),
    )
    document.addEventListener('pointerdown', () => element.classList.remove('tabbed'))
  }
}

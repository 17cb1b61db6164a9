import type { Page } from '@playwright/test'

/** The browser build ignores the system's text size, so this applies React Native's rules for it. */
function scaleText(scale: number) {
  function limitOf(element: Element) {
    const key = Object.keys(element).find((name) => name.startsWith('__reactFiber'))
    // Between an element and the one around it lie the components that drew it.
    for (let fiber = element[key].return; typeof fiber.type !== 'string'; fiber = fiber.return) {
      const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {}
      if (allowFontScaling === false) return 1
      if (maxFontSizeMultiplier) return maxFontSizeMultiplier
    }
    return element.localName === 'span' ? limitOf(element.parentElement) : scale
  }
  const done = new WeakSet()
  new MutationObserver(() => {
    const texts = document.querySelectorAll<HTMLElement>(
      '[dir=auto], [dir=auto] span, input:not([type=file]), textarea',
    )
    // Innermost first, so that no size is scaled once it has been inherited.
    for (const text of [...texts].filter((text) => !done.has(text)).reverse()) {
      done.add(text)
      const { fontSize, lineHeight } = getComputedStyle(text)
      const factor = Math.min(scale, limitOf(text))
      text.style.fontSize = `${parseFloat(fontSize) * factor}px`
      if (lineHeight !== 'normal') text.style.lineHeight = `${parseFloat(lineHeight) * factor}px`
    }
  }).observe(document, { childList: true, subtree: true })
}

export async function useLargeText(page: Page, scale: number) {
  await page.addInitScript(scaleText, scale)
}

/** Text that reaches out of the control or box that holds it, or past the screen's sides. */
export const spilledText = (page: Page) =>
  page.evaluate(() => {
    const SLACK_PX = 2
    function spills(text: Element) {
      const inner = text.getBoundingClientRect()
      for (let box = text.parentElement; box; box = box.parentElement) {
        const { overflowX, overflowY, display } = getComputedStyle(box)
        if (overflowX === 'auto') return false
        if (display === 'contents') continue
        const outer = box.getBoundingClientRect()
        if (inner.left < outer.left - SLACK_PX || inner.right > outer.right + SLACK_PX) return true
        if (overflowY === 'auto' || box.role === 'dialog') return false
        if (inner.top < outer.top - SLACK_PX || inner.bottom > outer.bottom + SLACK_PX) return true
      }
      return false
    }
    return [...document.querySelectorAll('[dir=auto]')]
      .filter((text) => text.checkVisibility() && !text.closest('[aria-hidden=true]'))
      .filter(spills)
      .map((text) => text.textContent)
  })

import type { Page } from '@playwright/test'

declare global {
  interface Window {
    /** The element that the engine made last; it is never put in the document. */
    probedAudio?: HTMLAudioElement
  }
}

function keepElements() {
  window.Audio = new Proxy(window.Audio, {
    construct(Audio, [source]) {
      const audio = (window.probedAudio = new Audio(source))
      audio.addEventListener('playing', () => window.dispatchEvent(new Event('probedplaying')))
      return audio
    },
  })
}

/** Lets a test see the real audio element. Call it before a book is opened. */
export async function probeAudio(page: Page) {
  await page.addInitScript(keepElements)
  await page.evaluate(keepElements)
  return () =>
    page.evaluate(() => {
      const audio = window.probedAudio
      return {
        ms: Math.round((audio?.currentTime ?? 0) * 1000),
        paused: audio?.paused ?? true,
        volume: audio?.volume,
        rate: audio?.playbackRate,
        keepsPitch: audio?.preservesPitch,
      }
    })
}

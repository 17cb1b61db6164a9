import { expect, type Page } from '@playwright/test'
import { button } from './controls'

/** Presses a button that opens the system's picker, and picks these paths there. */
export async function pickWith(page: Page, name: string, paths: string | string[]) {
  const chooser = page.waitForEvent('filechooser')
  await button(page, name).click()
  await (await chooser).setFiles(paths)
}

/** Opens Import from the library, unless it is open, and picks files or one folder. */
export async function pickAudio(page: Page, audio: string[] | string) {
  const { pathname } = new URL(page.url())
  if (pathname === '/') await button(page, 'Import').first().click()
  else if (pathname !== '/import') await page.goto('/import')
  await pickWith(page, Array.isArray(audio) ? 'Choose audio files' : 'Choose a folder', audio)
}

/** Confirms the preview, keeps a duplicate too, and gives the new book's id on Book Detail. */
export async function finishImport(page: Page): Promise<string> {
  await button(page, /^Add (to library|without)/).click()
  const keepBoth = button(page, 'Keep both')
  await expect(async () => {
    if (await keepBoth.isVisible()) await keepBoth.click()
    expect(page.url()).toMatch(/\/book\/[^/]+$/)
  }).toPass({ intervals: [50], timeout: 300_000 })
  return page.url().split('/').pop() ?? ''
}

/** Imports files (an array) or a folder (a path) through the real screens. */
export async function importBook(page: Page, book: { audio: string[] | string; epub?: string }) {
  await pickAudio(page, book.audio)
  if (book.epub) {
    await pickWith(page, 'Add an EPUB', book.epub)
    await button(page, 'Leave out the EPUB').waitFor()
  }
  return finishImport(page)
}

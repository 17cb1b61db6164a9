// npm run screenshots: the README's pictures, taken of the built app with its sample book.
import { mkdirSync } from 'node:fs'
import type { Page } from '@playwright/test'
import { withApp } from '../bench/measure'
import { press } from './e2e/controls'
import { marked, readerIsReady } from './e2e/readerPage'
import { PHONE, TABLET } from './support/browser'

const FOLDER = 'docs/screenshots'
const SETTLE_MS = 700

async function takeAll(page: Page) {
  async function take(name: string) {
    await page.mouse.move(0, 0)
    await page.waitForTimeout(SETTLE_MS)
    await page.screenshot({ path: `${FOLDER}/${name}.png` })
  }

  await press(page, 'Try a sample book')
  await page.getByText('Aligned', { exact: true }).waitFor()
  await press(page, /^Chapter 2:/)
  await page.waitForTimeout(7000)
  await take('player')
  await press(page, 'Read along')
  await readerIsReady(page)
  while ((await marked(page, 'spoken-word')).length === 0) await page.waitForTimeout(50)
  await press(page, 'Pause')
  await take('reader')
  await page.setViewportSize(TABLET)
  await take('tablet')
  await page.setViewportSize(PHONE)
  await press(page, 'Display')
  await page.getByRole('radio', { name: 'Dyslexia' }).click()
  await page.getByRole('button', { name: 'Undo' }).waitFor({ state: 'hidden' })
  await take('display')
  await press(page, 'Close')
  await press(page, 'Back')
  await press(page, 'Close player')
  await press(page, 'Companion text’s actions')
  await page.mouse.move(200, 300)
  await page.mouse.wheel(0, -2000)
  await take('book')
}

mkdirSync(FOLDER, { recursive: true })
void withApp(takeAll)

import type { Page } from '@playwright/test'
import { press } from './controls'

/** From any tab to a plain-HTTP server's list of books. */
export async function logInToServer(page: Page, url: string, password = 'secret') {
  await page.getByRole('tab', { name: 'Settings' }).click()
  await press(page, /^Audiobookshelf/)
  await press(page, 'Add a server')
  await page.getByLabel('Server URL').fill(url)
  await page.getByLabel('Username').fill('root')
  await page.getByLabel('Password').fill(password)
  await press(page, 'Log in')
  await press(page, 'Connect')
}

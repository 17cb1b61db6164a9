import type { Page } from '@playwright/test'

/** From any tab to a plain-HTTP server's list of books. */
export async function logInToServer(page: Page, url: string, password = 'secret') {
  const press = (name: string | RegExp) => page.getByRole('button', { name, exact: true }).click()
  await page.getByRole('tab', { name: 'Settings' }).click()
  await press(/^Audiobookshelf/)
  await press('Add a server')
  await page.getByLabel('Server URL').fill(url)
  await page.getByLabel('Username').fill('root')
  await page.getByLabel('Password').fill(password)
  await press('Log in')
  await press('Connect')
}

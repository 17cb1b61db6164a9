import type { Page } from '@playwright/test'

/** Turns lookups on in Settings with this address, and goes back to the library. */
export async function turnOnLookups(page: Page, address: string) {
  await page.getByRole('tab', { name: 'Settings' }).click()
  await page.getByRole('switch', { name: 'Network lookups' }).click()
  await page.getByLabel('Marker service address').fill(address)
  await page.getByLabel('Marker service address').blur()
  await page.getByRole('tab', { name: 'Library' }).click()
}

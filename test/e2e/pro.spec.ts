import type { Page } from '@playwright/test'
import { encode } from '../../src/storage/records'
import { button, expect, expectAccessible, openTab, shown, test } from './app'

const proRow = (page: Page) => page.getByRole('button', { name: /^Margent Pro/ })

/** What an earlier release left on the device. */
async function leaveReceipt(page: Page, legacy: string) {
  await page.evaluate(
    (text) =>
      new Promise((resolve) => {
        const opening = indexedDB.open('margent')
        opening.onsuccess = () => {
          const writing = opening.result.transaction('records', 'readwrite')
          writing.objectStore('records').put(text, 'settings/receipts')
          writing.oncomplete = () => resolve(undefined)
        }
      }),
    encode({ legacy }),
  )
  await page.reload()
}

test('check 10: Restore finds a legacy Founders receipt', async ({ page }) => {
  await leaveReceipt(page, 'founders')
  await openTab(page, 'Settings')
  await expect(proRow(page)).toContainText('Free')
  await proRow(page).click()
  await button(page, 'Restore Purchases').click()
  await expect(shown(page, /^Founders$/)).toBeVisible()
  await expect(button(page, 'Buy')).toBeHidden()

  await page.goto('/settings')
  await expect(proRow(page)).toContainText('Founders')
})

test('the action that opened the paywall goes on after a purchase, and only then', async ({
  page,
}) => {
  const font = (name: string) => page.getByRole('radio', { name, exact: true })
  await page.goto('/settings/reading')
  await font('Literata, Pro').click()
  await expect(shown(page, 'This build takes no payment')).toBeVisible()
  await button(page, 'Restore Purchases').click()
  await expect(shown(page, 'No earlier purchase was found')).toBeVisible()
  await expectAccessible(page)
  await button(page, 'Close').click()
  await expect(font('Libre Baskerville')).toBeChecked()

  await font('Lora, Pro').click()
  await button(page, 'Buy').click()
  await expect(font('Lora')).toBeChecked()
  await expect(font('Literata')).not.toBeChecked()
})

import { TABLET } from '../support/browser'
import { expect, expectAccessible, test } from './app'
import { writeRecords } from './storedRecords'
import { connecting } from './tour/connecting'
import { createGuide } from './tour/guide'
import { spilledText, useLargeText } from './tour/largeText'
import { listening } from './tour/listening'
import { studying } from './tour/studying'

const lookAt = (page) => (name) =>
  test.step(name, async () => {
    await expectAccessible(page)
    await expect.poll(() => spilledText(page)).toEqual([])
  })

// The other browser tests run dark, at 390 wide.
for (const tour of [listening, studying, connecting]) {
  test(`${tour.name}: each screen holds text of twice the size on a small, light phone`, async ({
    page,
  }) => {
    test.slow()
    await page.setViewportSize({ width: 320, height: 640 })
    await useLargeText(page, 2)
    await writeRecords(page, { 'settings/appearance': { theme: 'light' } })
    await page.reload()
    await tour(createGuide(page, lookAt(page)))
  })

  test(`${tour.name}: each screen works by keyboard on a dark tablet`, async ({ page }) => {
    test.slow()
    await page.setViewportSize(TABLET)
    await tour(createGuide(page, lookAt(page), true))
  })
}

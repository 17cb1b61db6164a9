import { expect, expectAccessible, test } from './app'
import { writeRecords } from './storedRecords'
import { tour } from './tour'

// The other browser tests run dark, at 390 wide.
test.use({ viewport: { width: 320, height: 640 } })

test('every screen fits a small phone in the light theme, and passes an axe scan', async ({
  page,
}) => {
  test.slow()
  await writeRecords(page, { 'settings/appearance': { theme: 'light' } })
  await tour(page, (name) =>
    test.step(name, async () => {
      await expectAccessible(page)
      const cutOff = await page.getByRole('button').evaluateAll((buttons) =>
        buttons
          .filter((button) => {
            const { left, right } = button.getBoundingClientRect()
            return left < -1 || right > innerWidth + 1
          })
          .map((button) => button.ariaLabel ?? button.textContent),
      )
      expect(cutOff).toEqual([])
    }),
  )
})

import { buildAudio } from '../fixtures/audio'
import { button, expect, openTab, shown, test } from './app'
import { probeAudio } from './audioProbe'
import { importBook } from './importBook'
import { noteRecord, writeRecords } from './storedRecords'

test('a crash stays in its sheet or screen, the audio goes on, and Retry mends it', async ({
  page,
}) => {
  const audio = await probeAudio(page)
  const id = await importBook(page, { audio: [buildAudio({ seconds: 3600, chapters: 60 })] })
  await writeRecords(page, noteRecord(id, 'one', { body: 'Élan' }))
  await page.reload()
  await button(page, 'Play').first().click()

  // Searching folds accents, so it fails while the browser's own means of doing that is broken.
  await page.evaluate(() => {
    const { normalize } = String.prototype
    Object.assign(String.prototype, {
      normalize(form) {
        if (window.isBroken) throw new Error('Broken on purpose')
        return normalize.call(this, form)
      },
    })
  })
  const setBroken = (isBroken) => page.evaluate((is) => (window.isBroken = is), isBroken)
  async function crashBySearching(label, whenMended) {
    await page.getByLabel(label).waitFor()
    await setBroken(true)
    await page.getByLabel(label).fill('é')
    await expect(shown(page, 'This screen ran into a problem')).toBeVisible()
    const { ms } = await audio()
    await expect.poll(async () => (await audio()).ms).toBeGreaterThan(ms + 300)
    await setBroken(false)
    await button(page, 'Retry').click()
    await expect(whenMended).toBeVisible()
  }

  await button(page, 'Chapters').click()
  await crashBySearching('Search 60 chapters', button(page, /^Chapter 2,/))
  await button(page, 'Close').click()
  await button(page, 'Close player').click()
  await button(page, 'Back').click()
  await openTab(page, 'Notes')
  await crashBySearching('Search notes', button(page, 'Edit note'))
})

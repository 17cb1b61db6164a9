import { readFileSync } from 'node:fs'
import { button, expect, openTab, shown, test } from './app'
import { probeAudio } from './audioProbe'
import { marked, readerIsReady, section, textOnScreen } from './readerPage'
import { writeStored } from './storedRecords'

// What the first release stored. It is never edited: see docs/data.md.
const { records, files } = JSON.parse(readFileSync('test/fixtures/format-1.json', 'utf8'))

test('data of format 1 opens whole: book, places, markers, settings, note and card', async ({
  page,
}) => {
  await page.clock.setSystemTime(new Date(2027, 0, 7, 12))
  await writeStored(page, records)
  await page.evaluate(async (files) => {
    for (const [path, text] of Object.entries(files)) {
      const names = path.split('/')
      let folder = await navigator.storage.getDirectory()
      for (const name of names.slice(0, -1))
        folder = await folder.getDirectoryHandle(name, { create: true })
      const stream = await (
        await folder.getFileHandle(names.at(-1), { create: true })
      ).createWritable()
      await stream.write(
        path.endsWith('.json') ? text : Uint8Array.from(atob(text), (byte) => byte.charCodeAt(0)),
      )
      await stream.close()
    }
  }, files)
  const audio = await probeAudio(page)
  await page.reload()

  await button(page, 'Frozen, A. Keeper, 52% heard').click()
  await expect.poll(async () => (await audio()).ms).toBe(10_405)
  await expect(shown(page, /^Aligned$/)).toBeVisible()
  await button(page, 'Read').click()
  await readerIsReady(page)
  await expect(button(page, 'Speed, 1.5×')).toBeVisible()
  await expect.poll(() => textOnScreen(page)).toContain('The ice went out in April.')
  await expect(section(page, 2).locator('p').first()).toHaveCSS('font-size', '28px')
  await expect.poll(() => marked(page, 'spoken')).toEqual(['The ice went out in April.'])
  await expect.poll(() => marked(page, 'noted')).toEqual(['The ice went out in April.'])
  await button(page, 'Back').click()
  await button(page, 'Back').click()

  await openTab(page, 'Notes')
  await expect(button(page, 'The ice went out in April. Later than last year')).toBeVisible()
  await openTab(page, 'Flashcards')
  await button(page, 'Frozen 1 card').click()
  await expect(shown(page, 'Due in 3 days · ease 2.50')).toBeVisible()
  await button(page, 'Back').click()
  await openTab(page, 'Settings')
  await expect(page.getByRole('radio', { name: 'Light' })).toBeChecked()
  await expect(page.getByRole('radio', { name: '15 s' })).toBeChecked()
  await expect(shown(page, 'Everything is unlocked.')).toBeVisible()
  await expect(shown(page, /could not be read/)).toHaveCount(0)
})

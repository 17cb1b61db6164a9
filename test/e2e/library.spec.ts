import { buildAudio, buildCover } from '../fixtures/audio'
import { button, expect, expectAccessible, openTab, shown, test } from './app'
import { importBook, pickWith } from './importBook'
import { epubFile } from './readerPage'
import { bookRecord, noteRecord, readStored, writeRecords, writeStored } from './storedRecords'
import { listStoredFiles } from './storedFiles'

const playback = (bookId, positionMs, heardAt) => ({
  [`playback/${bookId}`]: { bookId, positionMs, speed: 1, heardAt, updatedAt: '' },
})

test('the grid searches, sorts and marks what is finished, past an unreadable record', async ({
  page,
}) => {
  await writeRecords(page, {
    ...bookRecord('a', 'Émile', 'Rousseau'),
    ...bookRecord('b', 'Candide', 'Voltaire'),
    ...bookRecord('c', 'Walden', 'Thoreau'),
    ...playback('b', 3_528_000, '2027-01-03T00:00:00.000Z'),
    ...playback('c', 900_000, '2027-01-04T00:00:00.000Z'),
  })
  await writeStored(page, { 'book/damaged': '{"version":1,"da' })
  await page.reload()
  const tiles = button(page, /(heard|finished)$/)
  const order = () =>
    tiles.evaluateAll((all) =>
      all
        .sort((a, b) => a.getBoundingClientRect().x - b.getBoundingClientRect().x)
        .map((tile) => tile.ariaLabel),
    )

  await expect
    .poll(order)
    .toEqual([
      'Walden, Thoreau, 25% heard',
      'Candide, Voltaire, finished',
      'Émile, Rousseau, 0% heard',
    ])
  await button(page, 'Sort').click()
  await page.getByRole('radio', { name: 'Title' }).click()
  await expect.poll(async () => (await order()).map((label) => label[0]).join('')).toBe('CÉW')
  await page.getByLabel('Search library').fill('EMILE')
  await expect(tiles).toHaveCount(1)
  await expectAccessible(page)

  await openTab(page, 'Settings')
  await expect(shown(page, '1 stored record could not be read')).toBeVisible()
  expect((await readStored(page))['book/damaged']).toBe('{"version":1,"da')
})

test('a book is edited, and deleted with all that is its own and nothing else', async ({
  page,
}) => {
  const kept = await importBook(page, { audio: [buildAudio({ title: 'Kept', toneHz: 300 })] })
  await writeRecords(page, noteRecord(kept, 'n', { body: 'Stays' }))
  const filesBefore = await listStoredFiles(page)
  const keysBefore = Object.keys(await readStored(page))
  const id = await importBook(page, {
    audio: [buildAudio({ title: 'Doomed' })],
    epub: epubFile({}),
  })
  await writeRecords(page, noteRecord(id, 'n', { body: 'Goes' }))
  await page.reload()

  await button(page, 'More').click()
  await button(page, 'Edit metadata').click()
  await page.getByLabel('Title').fill('<b>Renamed</b>')
  await pickWith(page, 'Choose cover', buildCover())
  await expect(button(page, 'Remove cover')).toBeVisible()
  await expectAccessible(page)
  await button(page, 'Save').click()
  await expect(page.getByRole('heading', { name: '<b>Renamed</b>' })).toBeVisible()
  await button(page, 'Back').click()
  await button(page, 'Play <b>Renamed</b>').click()
  await expect(button(page, 'Pause')).toBeVisible()

  await button(page, /^<b>Renamed/).click({ delay: 700 })
  await button(page, 'Delete').click()
  await expect(page.getByRole('alertdialog')).toContainText(
    'markers, 1 note and your place go with it',
  )
  await page.getByRole('alertdialog').getByRole('button', { name: 'Delete' }).click()
  await expect(shown(page, 'Book deleted')).toBeVisible()
  await expect(page.getByRole('region', { name: 'Mini player' })).toHaveCount(0)
  await expect.poll(() => listStoredFiles(page)).toEqual(filesBefore)
  expect(Object.keys(await readStored(page))).toEqual(keysBefore)
})

test('a second tab waits until the first is closed', async ({ page, context }) => {
  const second = await context.newPage()
  await second.goto('/')
  await expect(shown(second, 'Margent is open in another tab')).toBeVisible()
  await page.close()
  await expect(shown(second, 'Import your first audiobook')).toBeVisible()
})

test('a failed write is shown, and the setting goes back', async ({ page }) => {
  await openTab(page, 'Settings')
  await page.evaluate(() => {
    IDBObjectStore.prototype.put = () => {
      throw new DOMException('The disk is full', 'QuotaExceededError')
    }
  })
  await page.getByRole('radio', { name: 'Light' }).click()
  await expect(shown(page, 'Could not save your change')).toBeVisible()
  await expect(page.getByRole('radio', { name: 'Dark' })).toBeChecked()
})

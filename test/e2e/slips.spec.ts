// What a hurried or wandering user does, and must lose nothing by.
import { buildAudio } from '../fixtures/audio'
import { button, expect, openTab, shown, test } from './app'
import { probeAudio } from './audioProbe'
import { press } from './controls'
import { importBook, pickWith } from './importBook'
import { epubFile, marked, openInReader, readerIsReady, tapWords, textOnScreen } from './readerPage'
import { bookRecord, readRecords, writeRecords } from './storedRecords'

const passageBar = (page) => page.getByRole('toolbar', { name: 'Passage' })

test('a double tap on Reveal does not grade the card', async ({ page }) => {
  const card = { id: 'one', bookId: 'tides', front: 'Neap?', back: 'Weak', dueAt: '2020-01-01' }
  await writeRecords(page, {
    ...bookRecord('tides', 'On Tides'),
    'card/tides/one': { ...card, easeFactor: 2.5, intervalDays: 1, reps: 1, createdAt: '' },
  })
  await page.goto('/deck/tides/review')
  await button(page, 'Reveal').dblclick({ delay: 60, position: { x: 220, y: 20 } })
  await expect(shown(page, 'Weak')).toBeVisible()
  await press(page, /^Again/)
  await expect.poll(() => readRecords(page, 'card')).toMatchObject([{ easeFactor: 2.3 }])
})

test('the browser’s Forward does not reopen a saved note, and Back drops a question', async ({
  page,
}) => {
  await importBook(page, { audio: [buildAudio({ title: 'Tides', seconds: 600 })] })
  await press(page, 'Play')
  await press(page, 'Note')
  await page.getByLabel('Your note').fill('Keep this')
  await press(page, 'Save')
  await page.waitForURL('/player')
  await page.waitForTimeout(300)
  await page.goForward()
  await expect(shown(page, 'Keep this')).toBeVisible()
  await expect(page.getByLabel('Your note')).toHaveCount(0)

  await page.goto('/')
  await press(page, /^Tides, /)
  await press(page, 'More')
  await press(page, 'Delete')
  await expect(page.getByRole('alertdialog')).toContainText('markers, 1 note and your place go')
  await page.goBack()
  await expect(page.getByRole('alertdialog')).toHaveCount(0)
  await openTab(page, 'Notes')
  await expect(shown(page, 'Keep this')).toBeVisible()
})

test('a finished book plays the chapter that is tapped, and takes its EPUB from the Player', async ({
  page,
}) => {
  const audio = await probeAudio(page)
  await importBook(page, { audio: [buildAudio({ seconds: 120, chapters: 2 })] })
  await press(page, /^Chapter 2:/)
  await button(page, 'Forward 30 seconds').click({ clickCount: 3 })
  await expect(shown(page, 'The end')).toBeVisible()
  await press(page, 'Close player')
  await press(page, /^Chapter 2:/)
  await expect(shown(page, 'Chapter 2 of 2')).toBeVisible()
  await expect.poll(audio).toMatchObject({ paused: false })
  expect((await audio()).ms).toBeGreaterThanOrEqual(60_000)

  await press(page, 'Read along')
  await pickWith(page, 'Attach', epubFile({}))
  await readerIsReady(page)
})

test('an EPUB that is attached after the Player was left does not open by itself', async ({
  page,
}) => {
  await importBook(page, { audio: [buildAudio({ seconds: 120, chapters: 2 })] })
  await press(page, /^Chapter 2:/)
  await press(page, 'Read along')
  const chooser = page.waitForEvent('filechooser')
  await press(page, 'Attach')
  await press(page, 'Close player')
  await (await chooser).setFiles(epubFile({}))
  await expect(shown(page, 'EPUB attached')).toBeVisible()
  await expect(button(page, 'Replace EPUB')).toBeVisible()
  await expect(page).toHaveURL(/\/book\/[^/]+$/)
})

test('a noted sentence leads back to its note', async ({ page }) => {
  await openInReader(page, epubFile({ sections: ['<p>The moon pulls. The sun pulls less.</p>'] }))
  await tapWords(page, 'moon')
  await passageBar(page).getByRole('button', { name: 'Note' }).click()
  await page.getByLabel('Your note').fill('Gravity')
  await press(page, 'Save')
  await expect.poll(() => marked(page, 'noted')).toEqual(['The moon pulls.'])
  await tapWords(page, 'less')
  await expect(button(page, 'Flashcard')).toBeVisible()
  await expect(button(page, 'Open note')).toHaveCount(0)
  await press(page, 'Copy')
  await tapWords(page, 'moon')
  await press(page, 'Open note')
  await expect(page.getByLabel('Your note')).toHaveValue('Gravity')
})

test('a look at a note’s passage keeps the reading place, until the reader stays there', async ({
  page,
}) => {
  const sections = ['moon', 'sun'].map(
    (word) => `<p>The ${word} pulls.</p>${'<p>And so on.</p>'.repeat(80)}`,
  )
  const id = await openInReader(page, epubFile({ sections }))
  const fraction = async () => (await readRecords(page, 'readingPlace'))[0]?.fraction
  await tapWords(page, 'moon')
  await passageBar(page).getByRole('button', { name: 'Note' }).press('Escape')
  await expect(passageBar(page)).toHaveCount(0)
  await tapWords(page, 'moon')
  await passageBar(page).getByRole('button', { name: 'Note' }).click()
  await press(page, 'Save')
  await page
    .getByRole('slider', { name: 'Position in the book' })
    .click({ position: { x: 220, y: 20 } })
  await expect.poll(fraction).toBeGreaterThan(0.6)

  async function visit() {
    await page.goto('/notes')
    await press(page, 'The moon pulls.')
    await readerIsReady(page)
    await expect.poll(() => textOnScreen(page)).toContain('moon')
    await page.waitForURL(`/book/${id}/read`)
  }
  await visit()
  await press(page, 'Next page')
  await expect.poll(() => textOnScreen(page)).not.toContain('moon')
  await page.reload()
  await expect(shown(page, /^[6-9]\d%$/)).toBeVisible()

  await visit()
  await press(page, 'Stay here')
  await expect.poll(fraction).toBeLessThan(0.1)
})

test('a right-to-left book’s slider starts at the right', async ({ page }) => {
  await openInReader(
    page,
    epubFile({ direction: 'rtl', sections: Array(5).fill('<p>מים רבים</p>'.repeat(60)) }),
  )
  await page
    .getByRole('slider', { name: 'Position in the book' })
    .click({ position: { x: 60, y: 20 } })
  await expect(shown(page, /^[7-9]\d%$/)).toBeVisible()
})

test('a long list behind another screen stays short, and keeps its place', async ({ page }) => {
  await importBook(page, { audio: [buildAudio({ seconds: 3000, chapters: 300 })] })
  await button(page, /^Chapter 1:/).hover()
  const far = button(page, /^Chapter 60:/)
  await page.mouse.wheel(0, 3500)
  await expect(far).toBeInViewport({ ratio: 1 })
  await far.click()
  await expect(shown(page, /^Chapter 6\d of 300/)).toBeVisible()
  await press(page, 'Pause')
  expect(await page.locator('[aria-label^="Chapter "]').count()).toBeLessThan(100)
  await press(page, 'Close player')
  await expect(far).toBeInViewport()
})

import { undecodableAudio } from '../fixtures/codedAudio'
import { button, expect, expectAccessible, openTab, shown, test } from './app'
import { importBook, pickWith } from './importBook'
import { epubFile, marked } from './readerPage'

const SAMPLE = { audio: ['assets/sample/narration.m4b'], epub: 'assets/sample/guide.epub' }

const ANOTHER_TEXT = `<p>The ferry left the island at dawn with eleven sheep and a broken piano.
Nobody aboard had slept. By noon the fog had swallowed both shores, and the captain, who distrusted
compasses, was steering by the smell of the brewery. His daughter counted the gulls.</p>`

test('the sample book goes from an empty library to a highlighted sentence', async ({ page }) => {
  await button(page, 'Try a sample book').click()
  await expect(shown(page, /^Aligned$/)).toBeVisible({ timeout: 60_000 })
  await page.getByRole('button', { name: /Keeping what matters/ }).click()
  await button(page, 'Read along').click()
  await expect
    .poll(() => marked(page, 'spoken'))
    .toEqual(['When a passage deserves a second look, select it and write a note.'])
})

test('aligning waits for a tap when told to, pauses over a restart, and refuses the wrong EPUB', async ({
  page,
}) => {
  await openTab(page, 'Settings')
  await page.getByRole('switch', { name: 'Align books automatically' }).click()
  await openTab(page, 'Library')
  await page.waitForURL('/')
  await importBook(page, SAMPLE)

  // Holding the worker back keeps a two-minute book from finishing before it can be paused.
  await page.addInitScript(() => {
    if (!sessionStorage.getItem('released')) window.Worker = class {} as never
  })
  await page.reload()
  await button(page, 'Align on this device').click()
  await expect(shown(page, /Keep the app open/)).toBeVisible()
  await expectAccessible(page)
  await button(page, 'Pause aligning').click()
  await expect(shown(page, 'Paused at 0%')).toBeVisible()
  await page.evaluate(() => sessionStorage.setItem('released', 'yes'))
  await page.reload()
  await button(page, 'Resume aligning').click()
  await expect(shown(page, /^Aligned$/)).toBeVisible({ timeout: 60_000 })

  await pickWith(page, 'Replace EPUB', epubFile({ sections: [ANOTHER_TEXT] }))
  await button(page, 'Align on this device').click()
  await expect(shown(page, /This EPUB does not match this audio/)).toBeVisible({ timeout: 60_000 })
})

test('audio that cannot be decoded leaves read-along by chapter, with the cause', async ({
  page,
}) => {
  await importBook(page, { audio: [undecodableAudio()], epub: SAMPLE.epub })
  await expect(shown(page, /could not be decoded.*no decoder.*by chapter only/)).toBeVisible()
})

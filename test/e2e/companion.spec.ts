import { readFileSync } from 'node:fs'
import { buildAudio, buildCover } from '../fixtures/audio'
import { button, expect, expectAccessible, shown, test } from './app'
import { importBook, pickWith } from './importBook'
import { epubFile } from './readerPage'

test('an EPUB is attached, outlasts a protected one, and is replaced and removed', async ({
  page,
}) => {
  await importBook(page, { audio: [buildAudio({ seconds: 4, title: 'Harbour' })] })
  const card = page.getByRole('group', { name: 'Companion text' })
  await expect(card).toContainText('None')

  const cover = readFileSync(buildCover('cover.png'))
  await pickWith(page, 'Attach EPUB', epubFile({ title: 'First <b>text</b>', cover }))
  await expect(card).toContainText('Attached')
  await expect(page.locator('img[src^="blob:"]:visible').first()).toBeVisible()

  const locked = epubFile({ entries: { 'rights.xml': '<kdrm/>' } })
  await pickWith(page, 'Replace EPUB', locked)
  await expect(card.getByRole('alert')).toContainText('This EPUB is protected by DRM')
  await expectAccessible(page)
  await page.reload()
  await expect(card).toContainText('First <b>text</b>')

  await pickWith(page, 'Replace EPUB', epubFile({ title: 'Second text' }))
  await expect(card).toContainText('Second text')

  await button(page, 'Remove EPUB').click()
  await button(page, 'Remove').click()
  await expect(card).toContainText('None')
  await expect(shown(page, 'Harbour').first()).toBeVisible()

  await button(page, 'Find public-domain text').click()
  await expect(page).toHaveURL(/\/find-text$/)
})

import type { Page } from '@playwright/test'
import { buildAudio } from '../fixtures/audio'
import { markersFor, narratedBook } from '../fixtures/narrated'
import { corpusPath, hasCorpus } from '../support/corpus'
import { sendJson, startStandIn } from '../support/standIn'
import { button, expect, expectAccessible, openTab, shown, test } from './app'
import { probeAudio } from './audioProbe'
import { importBook } from './importBook'
import { turnOnLookups } from './markerService'
import { colorsDrawn, nameOfColor } from './painted'
import {
  epubFile,
  marked,
  section,
  readerIsReady,
  scrollText,
  tapWords,
  textOnScreen,
} from './readerPage'

const SENTENCE_MS = 1000
const book = narratedBook([40, 40, 40])
const audio = () => [buildAudio({ seconds: 120, chapters: 3 })]
const spoken = async (page: Page, name = 'spoken') => (await marked(page, name)).join()
const expectSpoken = (page: Page, word: string) =>
  expect.poll(() => spoken(page)).toContain(`${word} `)
const expectOnScreen = (page: Page, word: string) =>
  expect.poll(() => textOnScreen(page)).toContain(`${word} `)

/** The reader's bars hide while the audio plays, and a key needs none of them. */
const playOrPause = (page: Page) => page.keyboard.press('k')

async function readAlongFromPlayer(page: Page) {
  await button(page, /^(Play|Start listening)$/).click()
  await button(page, 'Pause').click()
  await page.getByText('Read along', { exact: true }).click()
  await readerIsReady(page)
}

async function chooseMarkerFile(page: Page, text: string) {
  const chooser = page.waitForEvent('filechooser')
  await button(page, 'Use a marker file').click()
  const file = { name: 'markers.json', mimeType: 'application/json', buffer: Buffer.from(text) }
  await (await chooser).setFiles(file)
}

test('check 4: the highlight tracks the audio, and a tapped passage plays from its start', async ({
  page,
}) => {
  const markers = (await markersFor(book, SENTENCE_MS)).map(({ cfi, startMs, endMs }) => ({
    cfi,
    startMs,
    endMs,
  }))
  const service = await startStandIn((_, response) => sendJson(response, { markers }))
  const heard = await probeAudio(page)
  await turnOnLookups(page, service.url)
  await importBook(page, { audio: audio(), epub: epubFile(book) })
  await expect(shown(page, 'Read-along by sentence, with public markers.')).toBeVisible()
  await service.stop()
  expect(
    service.requests.map(({ method, url }) => `${method} ${url.pathname}${url.search}`),
  ).toEqual([
    expect.stringMatching(/^GET \/markers\?audioHash=[0-9a-f]{64}&epubId=urn%3Atest%3Abook$/),
  ])

  await readAlongFromPlayer(page)
  await expectOnScreen(page, 'c1s4')
  await page.evaluate(() => {
    const element = window.probedAudio
    element.addEventListener(
      'seeking',
      () => (element.dataset.soughtMs = `${Math.round(element.currentTime * 1000)}`),
    )
  })
  await tapWords(page, 'c1s4')
  await button(page, 'Play from here').click()
  await expect.poll(() => page.evaluate(() => window.probedAudio.dataset.soughtMs)).toBe('3000')
  await expect.poll(async () => (await heard()).ms).toBeGreaterThan(5200)
  await playOrPause(page)
  await expect.poll(async () => (await heard()).paused).toBe(true)
  await expect(async () => {
    const number = Math.floor(((await heard()).ms + 20) / SENTENCE_MS) + 1
    expect(await spoken(page)).toBe(
      `Sentence c1s${number} drifts slowly down the wide and quiet river.`,
    )
  }).toPass()

  await scrollText(page, 1500)
  await expect.poll(() => textOnScreen(page)).not.toContain('c1s6 ')
  await button(page, 'Back to narration').click()
  await expect.poll(async () => textOnScreen(page)).toContain(await spoken(page))
  await expect(button(page, 'Back to narration')).toBeHidden()
})

test('check 5: after a 404 the status is failed, and the reader opens at the paired chapter', async ({
  page,
}) => {
  const service = await startStandIn((_, response) => sendJson(response, {}, 404))
  await turnOnLookups(page, service.url)
  const id = await importBook(page, { audio: audio(), epub: epubFile(book) })
  await expect(shown(page, 'Alignment failed')).toBeVisible()
  await expect(shown(page, 'No public markers; read-along by chapter only')).toBeVisible()
  await button(page, 'Retry lookup').click()
  await expect.poll(() => service.requests.length).toBe(2)
  await expect(shown(page, 'Alignment failed')).toBeVisible()
  await service.stop()

  await button(page, /^(Play|Start listening)$/).click()
  await button(page, 'Pause').click()
  await button(page, 'Next chapter').click()
  await page.getByText('Read along', { exact: true }).click()
  await expectOnScreen(page, 'c2s1')
  expect(await spoken(page)).toBe('')

  await button(page, 'Approximate place, by chapter').click()
  await button(page, /^Chapter 2 reads Chapter 2/).click()
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /^Chapter 3/ })
    .click()
  await expect(button(page, 'Chapter 2 reads Chapter 3, set by you')).toBeVisible()
  await expectAccessible(page)
  await page.goto(`/book/${id}/read?follow=1`)
  await expectOnScreen(page, 'c3s1')

  await tapWords(page, 'c3s5')
  await button(page, 'The narrator is here').click()
  await expect(shown(page, 'Following from here')).toBeVisible()
  await page.goto(`/book/${id}/read?follow=1`)
  await expectOnScreen(page, 'c3s5')
  expect(await textOnScreen(page)).not.toContain('c3s1 ')
})

test('a marker file gives words, unsure sentences, steps and search, beside the Player', async ({
  page,
}) => {
  const markers = await markersFor(book, SENTENCE_MS)
  markers[40].sure = false
  await page.setViewportSize({ width: 1024, height: 768 })
  const id = await importBook(page, { audio: audio(), epub: epubFile(book) })
  await page.goto(`/book/${id}`)
  await chooseMarkerFile(
    page,
    JSON.stringify({ markers: markers.map((marker) => ({ ...marker, text: 'Other words.' })) }),
  )
  await expect(shown(page, 'These markers are for another EPUB')).toBeVisible()
  await chooseMarkerFile(page, JSON.stringify({ markers }))
  await expect(shown(page, 'Read-along by sentence, with your marker file.')).toBeVisible()

  await readAlongFromPlayer(page)
  await button(page, 'Next chapter').click()
  await expect.poll(() => spoken(page, 'spoken-unsure')).toContain('c2s1 ')
  await expectOnScreen(page, 'c2s1')
  expect(await spoken(page)).toBe('')
  await button(page, 'Previous sentence').click()
  await expectSpoken(page, 'c1s40')
  await button(page, 'Next sentence').click()
  await expect.poll(() => spoken(page, 'spoken-unsure')).toContain('c2s1 ')
  await button(page, 'Next sentence').click()
  await expectSpoken(page, 'c2s2')
  expect(await spoken(page, 'spoken-word')).toBe('Sentence')
  await expectAccessible(page)

  await button(page, 'Display').click()
  await page.getByRole('radio', { name: 'Page', exact: true }).click()
  await page.getByRole('radio', { name: 'Pages' }).click()
  await page.getByRole('radio', { name: 'Highlight', exact: true }).click()
  await page.getByRole('switch', { name: /Focus/ }).click()
  await button(page, 'Close').click()
  await page.setViewportSize({ width: 390, height: 844 })
  await expect(button(page, 'Next chapter')).toBeHidden()
  await expectSpoken(page, 'c2s2')
  await expectOnScreen(page, 'c2s2')
  await expect.poll(() => spoken(page, 'unspoken')).toMatch(/c2s1 (?!.*c2s2 ).*c2s3 /s)

  await button(page, 'Search the book').click()
  await page.getByLabel('Words in the book').fill('c2s39')
  await button(page, /^Play from c2s39/).click()
  await expect.poll(() => spoken(page), { timeout: 15_000 }).toMatch(/c3s\d/)
  await playOrPause(page)
  await expect.poll(async () => (await textOnScreen(page)).includes(await spoken(page))).toBe(true)
})

test('the spoken sentence is drawn in the chosen colour and style, with its word and focus', async ({
  page,
}) => {
  const spec = {
    sections: [
      '<h1>Title</h1>',
      '<p><b id="word">Waves</b> <b id="rest">came in over moss.</b></p><p><b id="other">Seas rose.</b></p>',
    ],
  }
  const id = await importBook(page, { audio: audio(), epub: epubFile(spec) })
  await page.goto(`/book/${id}`)
  await chooseMarkerFile(page, JSON.stringify({ markers: await markersFor(spec, 60_000) }))
  await expect(shown(page, 'Read-along by sentence, with your marker file.')).toBeVisible()
  await readAlongFromPlayer(page)
  await button(page, 'Display').click()
  const choose = (name: string) => page.getByRole('radio', { name, exact: true }).click()
  const drawn = (part: string) => colorsDrawn(section(page, 2).locator(`#${part}`))
  const colors = {
    page: '#f1e6d1',
    coral: '#edcab3',
    deepCoral: '#eab49c',
    blue: '#c9d5d7',
    deepBlue: '#abc8db',
  }
  const ground = async (part: string) => nameOfColor((await drawn(part)).ground, colors)
  const expectGrounds = (word: string, rest: string) =>
    expect.poll(async () => [await ground('word'), await ground('rest')]).toEqual([word, rest])

  await choose('Highlight')
  await expectGrounds('deepCoral', 'coral')
  await choose('Blue')
  await expectGrounds('deepBlue', 'blue')
  await choose('Underline')
  await expectGrounds('blue', 'page')
  await page.getByRole('switch', { name: /Mark each word/ }).click()
  await expectGrounds('page', 'page')
  const underlined = (await drawn('rest')).inkedPixels
  await choose('Fill')
  await expectGrounds('blue', 'blue')
  expect((await drawn('rest')).inkedPixels).toBeLessThan(underlined * 0.85)

  expect((await drawn('other')).contrast).toBeGreaterThan(7)
  await page.getByRole('switch', { name: /Focus/ }).click()
  await expect.poll(async () => (await drawn('other')).contrast).toBeLessThan(3)
  expect((await drawn('rest')).contrast).toBeGreaterThan(7)
})

test('with lookups off, import, playback and reading make no outside request', async ({
  page,
  appUrl,
}) => {
  const service = await startStandIn((_, response) => sendJson(response, {}, 404))
  const addresses: string[] = []
  page.context().on('request', (request) => addresses.push(request.url()))
  await turnOnLookups(page, service.url)
  await openTab(page, 'Settings')
  await page.getByRole('switch', { name: 'Network lookups' }).click()
  await page.goto('/')
  await importBook(page, { audio: audio(), epub: epubFile(book) })
  await readAlongFromPlayer(page)
  await expectOnScreen(page, 'c1s1')
  await service.stop()
  expect(addresses.filter((address) => address.startsWith(appUrl))).not.toEqual([])
  expect(
    addresses.filter((address) => /^(http|ws)/.test(address) && !address.startsWith(appUrl)),
  ).toEqual([])
  expect(service.requests).toEqual([])
})

test('a corpus EPUB with Media Overlays is read along by its own timings', async ({ page }) => {
  test.skip(!hasCorpus)
  await importBook(page, { audio: [corpusPath('overlays', 'moby-dick-two-chapters.epub')] })
  await expect(shown(page, /with the EPUB’s own timings/)).toBeVisible()
  await readAlongFromPlayer(page)
  await tapWords(page, 'Some years ago')
  await button(page, 'Play from here').click()
  await expect.poll(() => spoken(page)).toMatch(/^Some years ago/)
})

import type { Page } from '@playwright/test'
import { buildAudio, buildMp3Folder } from '../fixtures/audio'
import { button, expect, expectAccessible, openTab, shown, test } from './app'
import { probeAudio } from './audioProbe'
import { importBook } from './importBook'
import { readRecords } from './storedRecords'

const hourBook = () => [buildAudio({ seconds: 3600, chapters: 60, title: 'The Long Road' })]

async function importAndPlay(page: Page, files: string[] | string) {
  const audio = await probeAudio(page)
  const bookId = await importBook(page, { audio: files })
  await button(page, 'Play').first().click()
  await button(page, 'Close player').waitFor()
  await expect.poll(async () => (await audio()).ms).toBeGreaterThan(200)
  return { audio, bookId }
}

const stored = async (page: Page) => (await readRecords(page, 'playback'))[0]
const sheetGone = (page: Page) => expect(page.getByRole('dialog')).toHaveCount(0)

test('check 3: at speed 1.5 a 5-minute timer pauses at 5:00, and the speed outlasts a restart', async ({
  page,
}) => {
  // A clock that is swapped under a running page can strand its timers.
  await page.clock.install()
  await page.reload()
  const { audio } = await importAndPlay(page, hourBook())
  await button(page, /^Speed/).click()
  await page.getByRole('radio', { name: '1.5×' }).click()
  await expectAccessible(page)
  await button(page, 'Close').click()
  await sheetGone(page)
  expect(await audio()).toMatchObject({ rate: 1.5, keepsPitch: true })

  await button(page, 'Sleep timer').click()
  await button(page, '5 min').click()
  await sheetGone(page)
  const setAt = Date.parse((await stored(page)).sleepTimerEndsAt) - 300_000
  const waitUntil = (elapsedMs: number) => page.clock.setFixedTime(setAt + elapsedMs)

  await waitUntil(290_000)
  await expect(button(page, 'Sleep timer, 0:10 left')).toBeVisible()
  expect(await audio()).toMatchObject({ paused: false, volume: 1 })
  await waitUntil(295_000)
  await expect.poll(audio).toMatchObject({ paused: false, volume: 0.5 })
  await waitUntil(299_500)
  await expect.poll(audio).toMatchObject({ paused: false, volume: 0.05 })
  await waitUntil(300_000)
  await expect.poll(audio).toMatchObject({ paused: true, volume: 1 })
  await expect(button(page, 'Sleep timer')).toBeVisible()

  await expect.poll(async () => (await stored(page)).sleepMode).toBe('off')
  const { positionMs } = await stored(page)
  await page.goto('/')
  await button(page, 'Open the player: The Long Road').click()
  await expect(button(page, 'Speed, 1.5×')).toBeVisible()
  await expect.poll(audio).toMatchObject({ ms: positionMs, paused: true, rate: 1.5 })
})

test('a shake, chapters, the scrubber, undo, recent places, keys and the skip setting all work', async ({
  page,
}) => {
  const { audio } = await importAndPlay(page, hourBook())
  const expectAt = (ms: number) => expect.poll(audio).toMatchObject({ ms, paused: true })
  await button(page, 'Sleep timer').click()
  await button(page, '15 min').click()
  await sheetGone(page)
  await expect(async () => {
    await page.evaluate(() => {
      const accelerationIncludingGravity = { x: 25, y: 0, z: 0 }
      window.dispatchEvent(new DeviceMotionEvent('devicemotion', { accelerationIncludingGravity }))
    })
    expect(await button(page, /^Sleep timer, 19:/).count()).toBe(1)
  }).toPass({ intervals: [100] })

  await page.keyboard.press('k')
  await button(page, 'Chapters').click()
  await page.getByRole('searchbox').fill('chapter 42')
  await button(page, /^Chapter 42,/).click()
  await expectAt(41 * 60_000)
  await sheetGone(page)
  await expectAccessible(page)
  expect(await page.evaluate(() => navigator.mediaSession.metadata.title)).toBe('Chapter 42')

  await button(page, 'Chapters').click()
  await expect(button(page, 'Chapter 42, 1:00, current')).toBeInViewport()
  await expect(button(page, 'Chapter 41, 1:00, heard')).toBeInViewport()
  await page.keyboard.press('Escape')
  await sheetGone(page)

  await page.getByRole('slider', { name: 'Position in chapter' }).click()
  await expectAt(41.5 * 60_000)
  await button(page, 'Forward 30 seconds').click({ clickCount: 5 })
  await expectAt(44 * 60_000)
  await button(page, 'Scrub the whole book').click()
  await page.getByRole('slider', { name: 'Position in book' }).press('Home')
  await button(page, 'Undo').click()
  await expectAt(44 * 60_000)

  await page.goto('/')
  await openTab(page, 'Settings')
  await page.getByRole('radio', { name: '15 s' }).click()
  await openTab(page, 'Library')
  await button(page, 'Open the player: The Long Road').click()
  await button(page, 'Back 15 seconds').waitFor()
  await page.keyboard.press('ArrowLeft')
  await expectAt(43.75 * 60_000)
  await button(page, 'Recent places').click()
  await button(page, /^Chapter 45.*Before a jump/).click()
  await expectAt(44 * 60_000)
})

test('files follow one another, sleep stops at a file’s end, and a missing file keeps the place', async ({
  page,
}) => {
  const { audio, bookId } = await importAndPlay(page, buildMp3Folder('Parts', 4, { seconds: 2 }))
  await expect(shown(page, 'The end').last()).toBeVisible()
  await expect(button(page, 'Play')).toBeVisible()

  await button(page, 'Chapters').click()
  await button(page, /^01,/).click()
  await sheetGone(page)
  await button(page, 'Sleep timer').click()
  await button(page, 'End of chapter').click()
  await button(page, 'Play').click()
  await expect(shown(page, 'Chapter 2 of 4')).toBeVisible()
  await expect(button(page, 'Play')).toBeVisible()
  await expect.poll(audio).toMatchObject({ ms: 0, paused: true })

  await page.evaluate(async (id) => {
    const books = await (await navigator.storage.getDirectory()).getDirectoryHandle('books')
    await (await books.getDirectoryHandle(id)).removeEntry('audio', { recursive: true })
  }, bookId)
  await button(page, 'Next chapter').click()
  await button(page, 'Play').click()
  await expect(page.getByRole('alert')).toContainText('An audio file of this book is missing')
  await expect(page.getByRole('alert')).toContainText('03.mp3')
  expect(await shown(page, 'An audio file of this book is missing').count()).toBe(1)
  await expect(shown(page, 'Chapter 3 of 4')).toBeVisible()
})

import { createHash } from 'node:crypto'
import { readFileSync } from 'node:fs'
import { join } from 'node:path'
import type { Page } from '@playwright/test'
import { buildSync } from 'esbuild'
import { buildAudio, buildCover, buildFolder, buildMp3Folder } from '../fixtures/audio'
import { withSampleEntry } from '../fixtures/audioBytes'
import { buildEpub } from '../fixtures/epub'
import { corpusPath, hasCorpus } from '../support/corpus'
import { button, expect, expectAccessible, shown, test } from './app'
import { probeAudio } from './audioProbe'
import { finishImport, importBook, pickAudio, pickWith } from './importBook'
import { listStoredFiles } from './storedFiles'
import { readRecords } from './storedRecords'

const REJECTION = 'This file is protected or unreadable'

const chapterRows = (page: Page) => page.getByRole('button', { name: /^Chapter \d+: / })
const chapterLabels = (page: Page) =>
  chapterRows(page).evaluateAll((rows) =>
    rows
      .map((row) => row.ariaLabel?.split(',')[0])
      .sort((a = '', b = '') => a.localeCompare(b, 'en', { numeric: true })),
  )

async function expectNothingStored(page: Page) {
  await expect.poll(() => listStoredFiles(page)).toEqual([])
  expect(await readRecords(page, 'book')).toEqual([])
}

async function expectToPlay(page: Page, start: () => Promise<void>) {
  const audio = await probeAudio(page)
  await start()
  await expect.poll(async () => (await audio()).paused).toBe(false)
  const { ms } = await audio()
  await expect.poll(async () => (await audio()).ms).toBeGreaterThan(ms + 300)
}

test('check 1: with the network off, an M4B imports with its chapters and plays', async ({
  page,
  context,
}) => {
  const fixture = { title: 'The Salt Road', author: 'Ines Marlow', chapters: 3, cover: true }
  const file = buildAudio(fixture)
  await expect(shown(page, 'Import your first audiobook')).toBeVisible()
  await context.setOffline(true)
  await importBook(page, { audio: [file] })

  await expect(page.getByRole('heading', { name: 'The Salt Road' })).toBeVisible()
  await expect(shown(page, 'Ines Marlow')).toBeVisible()
  await expect
    .poll(() => chapterLabels(page))
    .toEqual([1, 2, 3].map((n) => `Chapter ${n}: Chapter ${n}`))
  await expectToPlay(page, () => button(page, 'Play').click())
  await expect(shown(page, /sign in|log in|account/i)).toHaveCount(0)

  const sha256 = (bytes: Buffer) => createHash('sha256').update(bytes).digest()
  const [book] = await readRecords(page, 'book')
  expect(book.audioHash).toBe(sha256(sha256(readFileSync(file))).toString('hex'))
  expect(await listStoredFiles(page)).toContain(book.coverPath)
})

test('check 2: a folder of MP3 files named 01 to 12 gives twelve chapters in order', async ({
  page,
}) => {
  await page.setViewportSize({ width: 390, height: 1600 })
  await importBook(page, { audio: buildMp3Folder('Twelve Nights', 12) })
  await expect(page.getByRole('heading', { name: 'Twelve Nights' })).toBeVisible()
  await expect
    .poll(() => chapterLabels(page))
    .toEqual(Array.from({ length: 12 }, (_, n) => `Chapter ${n + 1}: ${`0${n + 1}`.slice(-2)}`))
  await expectToPlay(page, () => button(page, /^Chapter 10: /).click())
})

test('check 6: a DRM-protected file is rejected, and no book is made', async ({ page }) => {
  const folder = buildFolder('shop', { 'Bought.m4b': withSampleEntry(buildAudio(), 'drms') })
  await pickAudio(page, [join(folder, 'Bought.m4b')])
  await expect(page.getByRole('alert')).toContainText([REJECTION])
  await expect(page.getByRole('alert')).toContainText(/Bought\.m4b\s+It is protected by DRM/)
  await expectAccessible(page)
  await expectNothingStored(page)
  await button(page, 'Cancel').click()
  await expect(shown(page, 'Import your first audiobook')).toBeVisible()
})

test('the preview names bad files and takes corrections, and a duplicate is pointed out', async ({
  page,
}) => {
  const part = (seconds: number) => buildAudio({ name: 'part.mp3', seconds })
  const folder = buildFolder('Emma', {
    'a.mp3': part(10),
    'b.MP3': part(11),
    'c.mp3': readFileSync(part(12)).subarray(0, 30_000),
    'broken.mp3': Buffer.from('<!DOCTYPE html><title>Not found</title>'),
    '._a.mp3': Buffer.alloc(100),
    'Emma.epub': buildEpub({ author: 'J. Austen' }),
  })
  async function pickAndReorder() {
    await pickAudio(page, folder)
    await button(page, /b\.MP3/).click()
    await button(page, 'Move up').click()
  }
  await pickAndReorder()
  await expect(shown(page, /broken\.mp3\s+It is a web page/)).toBeVisible()
  await expect(shown(page, /c\.mp3 stops after 0:07 of 0:12/)).toBeVisible()
  await expect(page.getByLabel('Author')).toHaveValue('J. Austen')
  await page.getByLabel('Title').fill(' ')
  await expect(button(page, 'Add without that file')).toBeDisabled()
  await page.getByLabel('Title').fill('Emma, read aloud')
  await pickWith(page, 'Add cover', buildCover('front.png'))
  await expect(button(page, 'Change cover')).toBeVisible()
  await expectAccessible(page)
  const id = await finishImport(page)

  await expect
    .poll(() => chapterLabels(page))
    .toEqual(['Chapter 1: b', 'Chapter 2: a', 'Chapter 3: c'])
  expect(await readRecords(page, 'book')).toMatchObject([
    { title: 'Emma, read aloud', coverPath: expect.stringMatching(/\.png$/) },
  ])
  expect(await readRecords(page, 'companion')).toMatchObject([{ bookId: id }])

  await pickAndReorder()
  await button(page, 'Add without that file').click()
  await expect(shown(page, '“Emma, read aloud” has the very same audio.')).toBeVisible()
  await button(page, 'Open it').click()
  await expect(page).toHaveURL(`/book/${id}`)
  const strays = async () => (await listStoredFiles(page)).filter((path) => !path.includes(id))
  await expect.poll(strays).toEqual([])
  expect(await readRecords(page, 'book')).toHaveLength(1)
})

test('a cancel, a full disk or a kill during the copy leaves no book and no file', async ({
  page,
}) => {
  await pickAudio(page, [buildAudio({ seconds: 3 * 3600 })])
  // Stands in for a slow disk: after the first block, each write waits for the test.
  await page.evaluate(() => {
    const { write } = FileSystemWritableFileStream.prototype
    const started = new WeakSet()
    FileSystemWritableFileStream.prototype.write = async function (data) {
      if (started.has(this)) {
        const verdict = await new Promise((resolve) => addEventListener('message', resolve))
        if (verdict.data === 'full') throw new DOMException('', 'QuotaExceededError')
      }
      started.add(this)
      return write.call(this, data)
    }
  })
  async function startCopy() {
    await button(page, 'Add to library').click()
    await expect(shown(page, /^4\.2 MB of 4\d\.\d MB$/)).toBeVisible()
  }

  await startCopy()
  await expectAccessible(page)
  await button(page, 'Cancel').click()
  await page.evaluate(() => postMessage('written'))
  await expect(button(page, 'Add to library')).toBeVisible()
  await expectNothingStored(page)

  await startCopy()
  await page.evaluate(() => postMessage('full'))
  await expect(page.getByRole('alert')).toContainText('There is not enough free space')
  await expectNothingStored(page)

  await startCopy()
  expect(await listStoredFiles(page)).not.toEqual([])
  await page.goto('/')
  await expect(shown(page, 'Import your first audiobook')).toBeVisible()
  await expectNothingStored(page)
})

test('the browser keeps the contracts of files and digests', async ({ page }) => {
  const contents = `
    import { sha256 } from '@/platform/digest.web'
    import { files } from '@/platform/files.web'
    import { digestContract, FILES_CONTRACT } from '@test/support/fileContracts'
    export async function run() {
      for (const check of Object.values(FILES_CONTRACT)) await check(files)
      await digestContract(sha256)
    }`
  const stdin = { contents, resolveDir: '.' }
  const [script] = buildSync({
    stdin,
    bundle: true,
    write: false,
    globalName: 'checks',
  }).outputFiles
  await page.evaluate(`${script.text}; checks.run()`)
  expect(await listStoredFiles(page)).toContain('gone-not/d')
})

type Expected = { verdict: string; audioCutShort?: boolean; durationMs: number; decodedMs: number }

test('each accepted corpus file imports, and its stored copy plays and decodes whole', async ({
  page,
}) => {
  test.skip(!hasCorpus)
  const expected = JSON.parse(readFileSync(corpusPath('audio/expected.json'), 'utf8'))
  for (const [name, { verdict, audioCutShort, durationMs, decodedMs }] of Object.entries<Expected>(
    expected,
  )) {
    if (verdict !== 'imports') continue
    await test.step(name, async () => {
      await pickAudio(page, [corpusPath('audio', name)])
      await expect(button(page, 'Add to library')).toBeVisible()
      await expect(shown(page, 'This file is incomplete')).toHaveCount(audioCutShort ? 1 : 0)
      const isDoubted = await shown(page, 'This device may not play this book').isVisible()
      expect(isDoubted).toBe(name.includes('alac'))
      const id = await finishImport(page)
      await button(page, 'Back').click()
      await expect(page).toHaveURL('/')
      if (isDoubted || audioCutShort) return
      const book = (await readRecords(page, 'book')).find((each) => each.id === id)
      const path = `books/${id}/audio/1.${book.audioFormat}`
      expect(Math.abs(book.durationMs - durationMs)).toBeLessThanOrEqual(100)
      expect(Math.abs((await decodedLengthMs(page, path)) - decodedMs)).toBeLessThanOrEqual(100)
    })
  }
})

/** Starts a stored file playing, and gives how much audio the browser decodes from it. */
const decodedLengthMs = (page: Page, path: string) =>
  page.evaluate(async (names) => {
    let folder = await navigator.storage.getDirectory()
    for (const name of names.slice(0, -1)) folder = await folder.getDirectoryHandle(name)
    const file = await (await folder.getFileHandle(names[names.length - 1])).getFile()
    const audio = new Audio(URL.createObjectURL(file))
    await audio.play()
    audio.pause()
    const decoder = new OfflineAudioContext(1, 1, 44_100)
    return (await decoder.decodeAudioData(await file.arrayBuffer())).duration * 1000
  }, path.split('/'))

test('a corpus EPUB with its own narration imports alone, and plays', async ({ page }) => {
  test.skip(!hasCorpus)
  await importBook(page, { audio: [corpusPath('overlays/moby-dick-two-chapters.epub')] })
  await expect(chapterRows(page)).toHaveCount(2)
  expect(await readRecords(page, 'companion')).toHaveLength(1)
  await expectToPlay(page, () => button(page, 'Play').click())
})

test('a file of several blocks is stored and hashed byte for byte', async ({ page }) => {
  const file = buildAudio({ seconds: 4500 })
  const id = await importBook(page, { audio: [file] })
  const bytes = readFileSync(file)
  const sha256 = (part: Buffer) => createHash('sha256').update(part).digest()
  const blockBytes = 4 * 2 ** 20
  const blocks = Array.from({ length: Math.ceil(bytes.length / blockBytes) }, (_, index) =>
    bytes.subarray(index * blockBytes, (index + 1) * blockBytes),
  )
  expect(blocks.length).toBeGreaterThan(3)
  const [book] = await readRecords(page, 'book')
  expect(book.audioHash).toBe(sha256(Buffer.concat(blocks.map(sha256))).toString('hex'))

  const storedDigest = await page.evaluate(async (id) => {
    let folder = await navigator.storage.getDirectory()
    for (const name of ['books', id, 'audio']) folder = await folder.getDirectoryHandle(name)
    const stored = await (await folder.getFileHandle('1.m4b')).getFile()
    return [...new Uint8Array(await crypto.subtle.digest('SHA-256', await stored.arrayBuffer()))]
  }, id)
  expect(Buffer.from(storedDigest)).toEqual(sha256(bytes))
})

import { buildEpub } from '@test/fixtures/epub'
import { attachEpub, removeCompanion } from '@/companion/attach'
import { companions } from '@/companion/companions'
import { bytesSource } from '@/lib/bytes'
import { unattendedFailures } from '@/lib/failure'
import { createStore } from '@/lib/store'
import { addBook, books, removeBook } from '@/library/books'
import { folderOf } from '@/library/model'
import { files } from '@/platform/files'
import { keyValue } from '@/platform/keyValue'
import { playbackStates } from '@/player/playbackStates'
import { hasMarkers, readEveryMarker } from '../markers/markerStore'
import {
  alignAutomatically,
  cancelAlignment,
  pauseAlignment,
  realignAround,
  startAlignment,
} from './alignment'
import { createCaller, type Call } from './calls'
import { describeJob } from './describeJob'
import { inTurn, jobOf, running } from './jobs'
import type { AppCalls, Ending } from './protocol'
import { startScheduler } from './scheduler'
import { SILENCE_LIMIT_MS, type OpenPage } from './servePage'
import { alignmentSettings } from './settings'

const HOUR_MS = 3_600_000
const MINUTE_MS = 60_000

let pages: { call: Call<AppCalls>; die(): void; isOpen: boolean }[]
let stopScheduler: () => void
const canRun = createStore(true)

const openPage: OpenPage = ({ onMessage, onGone }) => {
  const { call, receive } = createCaller<AppCalls>(onMessage)
  const page = { call, die: onGone, isOpen: true }
  pages.push(page)
  return { post: receive, close: () => void (page.isOpen = false) }
}
const openPages = () => pages.filter(({ isOpen }) => isOpen)

function page() {
  expect(openPages()).toHaveLength(1)
  return openPages()[0]
}

const settle = () => inTurn(async () => {})

const part = (minute: number, doneMinutes = minute + 1) => {
  const span = { startMs: minute * MINUTE_MS, endMs: (minute + 1) * MINUTE_MS }
  const markers = [{ cfi: 'epubcfi(/6/2!/4/4,/1:0,/1:5)', ...span }]
  return { ...span, markers, doneMs: doneMinutes * MINUTE_MS, resume: { done: [span] } }
}

async function end(ending: Ending) {
  await page().call('end', ending)
  await settle()
}

async function addBookWithEpub(audioHash: string | null = 'hash') {
  const { id } = await addBook(async (bookId) => {
    const path = `${folderOf(bookId)}/audio`
    await files.write(path, 'sound')
    return {
      ...{ title: 'Book', author: '', source: 'local', audioFormat: 'mp3', durationMs: HOUR_MS },
      audioHash: audioHash ?? undefined,
      contents: {
        files: [{ path, name: 'one.mp3', durationMs: HOUR_MS }],
        chapters: [{ title: 'Chapter 1', startMs: 0, endMs: HOUR_MS }],
      },
    }
  })
  await attachEpub(id, bytesSource(buildEpub()))
  return id
}

async function startBook() {
  const id = await addBookWithEpub()
  await startAlignment(id)
  return id
}

const hear = (bookId: string, positionMs: number) =>
  playbackStates.save({ bookId, positionMs, speed: 1, updatedAt: new Date().toISOString() })

const titleOf = (id: string) => describeJob(jobOf(id), books.get(id), running.get()).title

beforeEach(() => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] })
  pages = []
  canRun.set(true)
  stopScheduler = startScheduler(openPage, canRun)
})

afterEach(async () => {
  stopScheduler()
  jest.restoreAllMocks()
  for (const { id } of books.all()) await removeBook(id)
})

test('each part is usable at once, and the end marks the book as aligned here', async () => {
  const id = await addBookWithEpub()
  await hear(id, 20 * MINUTE_MS)
  await alignAutomatically(id)
  expect(await page().call('assignment')).toMatchObject({
    heardMs: 20 * MINUTE_MS,
    audioFiles: [{ name: 'one.mp3', durationMs: HOUR_MS }],
    hints: { pins: [] },
  })
  await hear(id, 40 * MINUTE_MS)
  expect(await page().call('savePart', part(20, 6))).toBe(40 * MINUTE_MS)
  expect(await hasMarkers(id)).toBe(true)
  jest.advanceTimersByTime(60_000)
  await page().call('savePart', part(40, 24))
  expect(describeJob(jobOf(id), books.get(id), running.get())).toEqual({
    title: 'Aligning, 40%',
    help: 'Keep the app open. About 2 min left.',
    fraction: 0.4,
  })
  await end({ outcome: 'aligned' })
  expect(companions.get(id)).toMatchObject({ alignmentStatus: 'aligned', alignmentSource: 'local' })
  expect(openPages()).toEqual([])
})

test.each<[string, (id: string) => unknown]>([
  [
    'a pause',
    async (id) => {
      await pauseAlignment(id)
      expect([openPages(), titleOf(id)]).toEqual([[], 'Paused at 1%'])
      await startAlignment(id)
    },
  ],
  [
    'a restart',
    () => {
      stopScheduler()
      stopScheduler = startScheduler(openPage, canRun)
      return jest.advanceTimersByTimeAsync(0)
    },
  ],
  [
    'a suspension',
    () => {
      canRun.set(false)
      expect(openPages()).toEqual([])
      canRun.set(true)
    },
  ],
  ['a killed page', () => page().die()],
  ['a page that fell silent', () => jest.advanceTimersByTime(SILENCE_LIMIT_MS)],
])('it goes on from the last finished part after %s', async (_, interrupt) => {
  const id = await startBook()
  await page().call('savePart', part(0))
  await interrupt(id)
  expect(pages).toHaveLength(2)
  expect((await page().call('assignment')).resume).toEqual(part(0).resume)
})

test('a page that keeps dying stops the job until the user tries again', async () => {
  const id = await startBook()
  for (let count = 0; count < 3; count++) page().die()
  await settle()
  expect([openPages(), titleOf(id)]).toEqual([[], 'Aligning stopped'])
  await startAlignment(id)
  page().die()
  expect(titleOf(id)).toBe('Finding the narrator’s place')
})

test('books take turns, and the one being heard goes first', async () => {
  const first = await startBook()
  jest.advanceTimersByTime(1)
  const second = await startBook()
  expect([running.get().bookId, titleOf(first)]).toEqual([second, 'Waiting to align'])
  jest.advanceTimersByTime(1)
  await hear(first, 0)
  expect(running.get().bookId).toBe(first)
  await end({ outcome: 'aligned' })
  expect(running.get().bookId).toBe(second)
})

test.each<[string, (id: string) => Promise<void>]>([
  ['the book is deleted', removeBook],
  ['the EPUB is removed', removeCompanion],
  ['the EPUB is replaced', (id) => attachEpub(id, bytesSource(buildEpub()))],
  ['it is cancelled', cancelAlignment],
])('it stops when %s, and a late part is dropped', async (_, takeAway) => {
  const id = await startBook()
  const { call } = page()
  await takeAway(id)
  await call('savePart', part(0))
  expect([openPages(), jobOf(id), await readEveryMarker(id)]).toEqual([[], undefined, undefined])
})

test('with the setting off it waits for a tap', async () => {
  await alignmentSettings.update({ automatic: false })
  const id = await addBookWithEpub()
  await alignAutomatically(id)
  expect(pages).toEqual([])
  await startAlignment(id)
  expect(openPages()).toHaveLength(1)
  await alignmentSettings.update({ automatic: true })
})

test('a streamed book waits for its download', async () => {
  const id = await addBookWithEpub(null)
  await alignAutomatically(id)
  expect(pages).toEqual([])
  await books.save({ ...books.get(id), audioHash: 'hash' })
  expect(openPages()).toHaveLength(1)
})

test.each<[Ending, RegExp]>([
  [{ outcome: 'notMatching' }, /does not match this audio/],
  [{ outcome: 'undecodable', cause: 'one.mp3: it is damaged' }, /one\.mp3: it is damaged/],
])('the ending %j is reported, and not tried again by itself', async (ending, note) => {
  const id = await startBook()
  await end(ending)
  await alignAutomatically(id)
  expect(companions.get(id).alignmentStatus).toBe('failed')
  expect(companions.get(id).alignmentNote).toMatch(note)
  expect([openPages(), await hasMarkers(id)]).toEqual([[], false])
})

test('a pin redoes its stretch first, and then the book goes on', async () => {
  const id = await startBook()
  await page().call('savePart', part(0))
  await realignAround(id, { atMs: MINUTE_MS })
  expect((await page().call('assignment')).redo).toEqual({ startMs: 0, endMs: 6 * MINUTE_MS })
  await end({ outcome: 'aligned' })
  expect(companions.get(id).alignmentStatus).toBe('none')
  expect((await page().call('assignment')).redo).toBeUndefined()
})

test('a pin that finds nothing leaves an aligned book as it was', async () => {
  const id = await startBook()
  await page().call('savePart', part(0))
  await end({ outcome: 'aligned' })
  await realignAround(id, { atMs: HOUR_MS })
  await end({ outcome: 'notMatching' })
  expect(companions.get(id).alignmentStatus).toBe('aligned')
  expect([openPages(), await hasMarkers(id)]).toEqual([[], true])
})

test('a page reads only its book’s files, in small pieces, and saves only markers', async () => {
  await startBook()
  const { call } = page()
  await call('assignment')
  expect(await call('sizeOf', 0)).toBe(5)
  expect(String(Buffer.from(await call('readBytes', { file: 0, offset: 1, length: 3 })))).toBe(
    'oun',
  )
  await expect(call('sizeOf', 1)).rejects.toThrow('no such audio file')
  await expect(call('sizeOf', 'contents.json' as never)).rejects.toThrow()
  await expect(call('readBytes', { file: 0, offset: 0, length: 1e9 })).rejects.toThrow()
  await expect(call('savePart', { ...part(0), markers: [{}] } as never)).rejects.toThrow()
})

test('storage that refuses every write is reported once, and the job is not restarted', async () => {
  await startBook()
  const failures = jest.fn()
  const unsubscribe = unattendedFailures.subscribe(failures)
  jest.spyOn(keyValue, 'write').mockRejectedValue(new Error('Full'))
  await expect(page().call('savePart', part(0))).rejects.toThrow('Could not save')
  await end({ outcome: 'broken', cause: 'Could not save' })
  await jest.advanceTimersByTimeAsync(0)
  expect(failures).toHaveBeenCalledTimes(1)
  expect(openPages()).toEqual([])
  unsubscribe()
})

import { originalSizeOf } from '@/importing/audio/mp3/seekTag'
import { books, readContents } from '@/library/books'
import { storageFull } from '@/platform/fileFailures'
import { needsSeekTable } from '@/platform/mp3Seeking'
import { downloadBook, downloads } from '@/server/downloads'
import { bookOfItem } from '@/server/serverBook'
import { logIn } from '@/server/servers'
import { files } from '@test/fakes/files'
import { mp3Frames, pickedBytes } from '@test/fixtures/audioBytes'
import { startAudiobookshelf } from '@test/support/audiobookshelf'
import { readFirstTag } from '@test/support/media3'
import { Cancelled } from './cancel'
import { copyAudio } from './copyAudio'

jest.mock('@/platform/mp3Seeking', () => ({ needsSeekTable: jest.fn() }))

/** Longer than one block of the copy. */
const VARIABLE = mp3Frames(6000, (index) => (index % 50 < 10 ? 32 : 320))

let shelf
beforeEach(() => needsSeekTable.mockReturnValue(true))
afterEach(() => {
  jest.restoreAllMocks()
  return shelf?.stop()
})

const importTo = (path: string, signal?: AbortSignal) =>
  copyAudio([{ picked: pickedBytes('a.mp3', VARIABLE), path }], { signal })

async function streamedBook() {
  const tracks = [{ bytes: VARIABLE, seconds: 157 }]
  shelf = await startAudiobookshelf([{ id: 'one', title: 'One', tracks, chapters: [] }])
  return bookOfItem(await logIn(`${shelf.url}/audiobookshelf`, 'me', 'secret'), 'one')
}

const audioOf = ({ id }) => [...files.stored.keys()].filter((path) => path.includes(`${id}/audio`))

test('only a device that needs it stores the table, before the original and outside its hash', async () => {
  const hash = await importTo('tagged')
  needsSeekTable.mockReturnValue(false)
  expect(await importTo('plain')).toBe(hash)
  expect(files.stored.get('plain').equals(VARIABLE)).toBe(true)
  const tagged = files.stored.get('tagged')
  expect(tagged.subarray(readFirstTag(tagged).end).equals(VARIABLE)).toBe(true)
  expect(await originalSizeOf(await files.open('tagged'))).toBe(VARIABLE.length)
})

test('a cancel stops the walk', async () => {
  await expect(importTo('cancelled', AbortSignal.abort())).rejects.toBeInstanceOf(Cancelled)
  expect(files.stored.get('cancelled')).toHaveLength(0)
})

test('a download ends as the same file as an import, with the same hash', async () => {
  const book = await streamedBook()
  await downloadBook(book)
  const [{ path }] = (await readContents(book.id)).files
  expect(books.get(book.id).audioHash).toBe(await importTo('imported'))
  expect(files.stored.get(path).equals(files.stored.get('imported'))).toBe(true)
  expect(audioOf(book)).toEqual([path])
})

test('a disk that fills during a download’s second copy leaves a streamed book and no audio', async () => {
  const book = await streamedBook()
  const { create } = files
  jest.spyOn(files, 'create').mockImplementation(async (path) => {
    const sink = await create(path)
    return path.endsWith('.tagged') ? { ...sink, write: () => Promise.reject(storageFull()) } : sink
  })
  await downloadBook(book)
  expect(downloads.get()[book.id].message).toBe(storageFull().message)
  expect([books.get(book.id).audioHash, audioOf(book)]).toEqual([undefined, []])
})

import { createHash } from 'node:crypto'
import { readFileSync } from 'node:fs'
import { buildAudio } from '@test/fixtures/audio'
import { bytesFrom, id3Frame, mp3Frames, pickedBytes, taggedMp3 } from '@test/fixtures/audioBytes'
import { buildEpub } from '@test/fixtures/epub'
import type { PickedFile } from '@/platform/picking.types'

const MIB = 2 ** 20
const LONG = mp3Frames(9000, () => 160)
const SHORT = taggedMp3({ TALB: 'Emma' }, id3Frame('APIC', ['\0\0\x03\0\x89PNG']))
const FOLDER = [pickedBytes('1.mp3', SHORT), pickedBytes('2.mp3', LONG)]

type Disk = { files: Map<string, Buffer>; records: Map<string, string> }

/** Starts the app afresh on what a disk holds, with these files picked and previewed. */
async function start(picked: PickedFile[] = FOLDER, disk?: Disk) {
  jest.resetModules()
  const { files } = require('@/platform/files')
  const { keyValue } = require('@/platform/keyValue')
  disk?.files.forEach((bytes, path) => files.stored.set(path, bytes))
  disk?.records.forEach((text, key) => keyValue.stored.set(key, text))
  const library = require('@/library/books')
  await library.finishInterrupted()
  const picking = { pickFiles: jest.fn(), pickFolder: async () => ({ name: 'A', files: picked }) }
  const session = require('./importSession').createImportSession(picking)
  await session.chooseFolder()
  const leftovers = () => [...files.stored.keys(), ...keyValue.stored.keys()]
  return { ...library, files, keyValue, picking, session, leftovers }
}

type App = Awaited<ReturnType<typeof start>>

/** Calls `before` ahead of each step that changes the disk, with the step's number. */
function watchSteps({ files, keyValue }: App, before: (step: number) => void) {
  let step = 0
  const watched =
    (work) =>
    async (...args) => {
      before(step++)
      return work(...args)
    }
  const { create } = files
  files.create = watched(async (path) => {
    const sink = await create(path)
    return { ...sink, write: watched(sink.write), close: watched(sink.close) }
  })
  files.write = watched(files.write)
  keyValue.write = watched(keyValue.write)
}

async function stepCount() {
  const app = await start()
  let count = 0
  watchSteps(app, () => count++)
  await app.session.save()
  return count
}

test('the copy is whole, and its hash is of the digests of each file’s 4 MiB blocks', async () => {
  const { session, files, readContents } = await start()
  await session.save()
  const { book } = session.state.get()
  const sha256 = (bytes: Buffer) => createHash('sha256').update(bytes).digest()
  const blocks = [SHORT, LONG.subarray(0, 4 * MIB), LONG.subarray(4 * MIB)]
  expect(book.audioHash).toBe(sha256(Buffer.concat(blocks.map(sha256))).toString('hex'))
  const contents = await readContents(book.id)
  expect(contents.files.map(({ name }) => name)).toEqual(['1.mp3', '2.mp3'])
  expect(files.stored.get(contents.files[1].path).equals(LONG)).toBe(true)

  const hasher = require('./audioHash').createAudioHasher()
  for (const file of [SHORT, LONG]) {
    for (let at = 0; at < file.length; at += 999_999)
      await hasher.add(file.subarray(at, at + 999_999))
    await hasher.endFile()
  }
  expect(await hasher.finish()).toBe(book.audioHash)
})

test('a file whose header promises more than it holds is stored as cut short', async () => {
  const half = (bytes: Buffer) => bytes.subarray(0, bytes.length / 2 + 1)
  const { session, readContents } = await start([
    pickedBytes('1.m4b', half(readFileSync(buildAudio({ options: ['-movflags', '+faststart'] })))),
    pickedBytes('2.mp3', half(readFileSync(buildAudio({ name: 'a.mp3' })))),
    pickedBytes('3.mp3', half(mp3Frames(100))),
    pickedBytes('4.mp3', SHORT),
  ])
  await session.save()
  const { files } = await readContents(session.state.get().book.id)
  expect(files.map((file) => file.isCutShort)).toEqual([true, true, undefined, undefined])
})

test('a kill at any step leaves nothing, or the whole book', async () => {
  const app = await start()
  const disks: Disk[] = []
  const keep = () =>
    disks.push({ files: new Map(app.files.stored), records: new Map(app.keyValue.stored) })
  watchSteps(app, keep)
  await app.session.save()
  const whole = app.leftovers()
  keep()
  expect(disks.length).toBeGreaterThan(10)
  for (const disk of disks) {
    const { leftovers } = await start([], disk)
    expect(leftovers()).toEqual(disk === disks.at(-1) ? whole : [])
  }
})

test('a full disk at any step leaves nothing, says so, and lets the user try again', async () => {
  for (let failing = (await stepCount()) - 1; failing >= 0; failing--) {
    const app = await start()
    const { storageFull } = require('@/platform/fileFailures')
    watchSteps(app, (step) => {
      if (step === failing) throw storageFull()
    })
    await app.session.save()
    const failure = { message: 'There is not enough free space' }
    expect(app.session.state.get()).toMatchObject({ step: 'checking', failure })
    expect([app.leftovers(), app.books.all()]).toEqual([[], []])
    await app.session.save()
    expect(app.books.all()).toHaveLength(1)
  }
})

test('a cancel at any step before the audio is whole leaves nothing', async () => {
  // After the audio come the cover, the contents and the record, which are not worth stopping.
  for (let cancelled = (await stepCount()) - 4; cancelled >= 0; cancelled--) {
    const app = await start()
    watchSteps(app, (step) => step === cancelled && queueMicrotask(app.session.cancel))
    await app.session.save()
    expect(app.session.state.get()).toMatchObject({ step: 'checking', failure: undefined })
    expect(app.leftovers()).toEqual([])
  }
})

test('a book larger than the free space is refused before the copy', async () => {
  const { session, files } = await start()
  files.freeBytes = async () => 1e6
  await session.save()
  expect(session.state.get().failure.detail).toBe('This book needs 4.7 MB, and 1.0 MB is free.')
})

test('a file that shrinks after the preview fails the import by name', async () => {
  const file = { ...FOLDER[1] }
  const { session, leftovers } = await start([file])
  file.open = pickedBytes('', LONG.subarray(0, MIB)).open
  await session.save()
  expect([session.state.get().failure?.detail, leftovers()]).toEqual([
    expect.stringMatching(/^2\.mp3/),
    [],
  ])
})

test('denied access explains how to pick files', async () => {
  const open = () => Promise.reject(new (require('@/platform/fileFailures').AccessDenied)())
  const { session } = await start([{ ...FOLDER[0], open }])
  const failure = { detail: expect.stringContaining('choose them again') }
  expect(session.state.get()).toMatchObject({ step: 'choosing', failure })
})

test('a cover that an EPUB lent at import goes with that EPUB', async () => {
  const epubWith = (cover: string) => buildEpub({ cover: bytesFrom(`\x89PNG${cover}`) })
  const { session, picking, books, files } = await start([
    pickedBytes('1.mp3', mp3Frames(40)),
    pickedBytes('a.epub', epubWith('first')),
  ])
  const storedCover = () => String(files.stored.get(books.all()[0].coverPath))
  picking.pickFiles.mockResolvedValue([pickedBytes('b.epub', epubWith('second'))])
  await session.chooseEpub()
  await session.save()
  const covers = [storedCover()]
  const third = require('@/lib/bytes').bytesSource(epubWith('third'))
  await require('@/companion/attach').attachEpub(books.all()[0].id, third)
  expect([...covers, storedCover()].map((text) => text.slice(4))).toEqual(['second', 'third'])
})

test('a bad EPUB never costs the audio, when it is picked or when it is attached', async () => {
  const epub = pickedBytes('a.epub', buildEpub())
  const { session, picking, books } = await start([FOLDER[0], epub])
  const failures: string[] = []
  require('@/lib/failure').unattendedFailures.subscribe(({ message }) => failures.push(message))
  picking.pickFiles.mockResolvedValue([pickedBytes('bad.epub', bytesFrom('PK'))])
  await session.chooseEpub()
  expect(session.state.get()).toMatchObject({ draft: { epub }, failure: expect.any(Error) })
  epub.open = () => Promise.reject(new Error('Gone'))
  await session.save()
  expect([books.all().length, failures]).toEqual([1, ['The book was imported without its EPUB']])
})

test('a copy that the system handed over is moved in, and what is not used is discarded', async () => {
  const handed = (path: string) => ({
    ...pickedBytes(path, SHORT),
    copy: { moveTo: jest.fn(), discard: jest.fn() },
  })
  const [audio, junk] = [handed('1.mp3'), handed('a.txt')]
  const { session, leftovers } = await start([audio, junk])
  await session.save()
  expect(audio.copy.moveTo).toHaveBeenCalledWith(`books/${session.state.get().book.id}/audio/1.mp3`)
  expect(leftovers().join()).not.toContain('audio/')
  await session.reset()
  expect(junk.copy.discard).toHaveBeenCalled()
})

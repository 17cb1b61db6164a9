import { bytesSource } from '@/lib/bytes'
import { createStore } from '@/lib/store'
import { copyOf, launch, withDiskFullAtEachWrite, type App, type Disk } from '@test/fakes/launch'
import { pickedBytes } from '@test/fixtures/audioBytes'
import { buildEpub } from '@test/fixtures/epub'
import { markersFor, narratedBook } from '@test/fixtures/narrated'
import { startStandIn } from '@test/support/standIn'
import { createCaller, type Call } from './device/calls'
import type { AppCalls } from './device/protocol'
import type { Marker } from './markers/model'

const COUNT = 300
const PART = 100
const TEXT = narratedBook([COUNT])

let id: string
let markers: Marker[]
/** The EPUB is attached, and its alignment is queued. */
let attached: Disk
let partlyAligned: Disk
let withFile: Disk

/** Stands in for the aligner's page: it saves the parts that are left, up to `untilPart`. */
async function align(app: App, untilPart = COUNT / PART) {
  async function work(call: Call<AppCalls>) {
    const { resume } = await call('assignment')
    for (let part = resume?.done.length ?? 0; part < untilPart; part++) {
      const span = { startMs: part * PART * 1000, endMs: (part + 1) * PART * 1000 }
      const own = markers.slice(part * PART, (part + 1) * PART)
      const done = Array(part + 1).fill(span)
      await call('savePart', { ...span, markers: own, doneMs: span.endMs, resume: { done } })
    }
    if (untilPart === COUNT / PART) await call('end', { outcome: 'aligned' })
  }
  const stop = require('./device/scheduler').startScheduler(({ onMessage }) => {
    const { call, receive } = createCaller<AppCalls>(onMessage)
    Promise.resolve(call)
      .then(work)
      .catch(({ message }) => call('end', { outcome: 'broken', cause: message }))
    return { post: receive, close() {} }
  }, createStore(true))
  await app.rest()
  stop()
}

const importFile = () =>
  require('./sources/markerFile').importMarkerFile(
    id,
    pickedBytes('markers.json', Buffer.from(JSON.stringify(markers))),
  )

const storedMarkers = async (): Promise<Marker[]> =>
  (await require('./markers/markerStore').readEveryMarker(id))?.markers ?? []

/** What the user has, on one line. Any page that the index does not list is stray. */
async function describeBook(app: App) {
  const { alignmentStatus, alignmentSource = 'nowhere' } = app.companions.get(id)
  await app.jobs.load()
  const index = await require('./markers/markerFiles').readIndex(id)
  const strays = app.pathsWith('/markers/').length - (index ? index.pages.length + 1 : 0)
  const job = app.jobOf(id)?.state ?? 'none'
  const { length } = await storedMarkers()
  return `${alignmentStatus} from ${alignmentSource}, ${length} markers, ${strays} stray, job ${job}`
}

const PARTLY_ALIGNED = 'none from nowhere, 100 markers, 0 stray, job queued'
const ALIGNED = 'aligned from local, 300 markers, 0 stray, job finished'
const FROM_FILE = 'aligned from file, 300 markers, 0 stray, job none'

beforeAll(async () => {
  markers = await markersFor(TEXT, 1000)
  const app = await launch()
  app.disk.files.set('a.mp3', Buffer.from('sound'))
  const durationMs = COUNT * 1000
  const contents = {
    files: [{ path: 'a.mp3', name: 'a.mp3', durationMs }],
    chapters: [{ title: 'Chapter 1', startMs: 0, endMs: durationMs }],
  }
  const facts = { title: 'River', author: '', audioHash: 'abc', durationMs, contents }
  ;({ id } = await app.addBook(async () => ({ ...facts, source: 'local', audioFormat: 'mp3' })))
  await app.attachEpub(id, bytesSource(buildEpub(TEXT)))
  await app.rest()
  attached = copyOf(app.disk)
  await align(app, 1)
  partlyAligned = copyOf(app.disk)
  await importFile()
  withFile = copyOf(app.disk)
})

describe('an alignment', () => {
  test('that is killed at any step goes on to the same markers', async () => {
    const app = await launch(attached)
    const disks = await app.disksDuring(() => align(app))
    expect(disks.length).toBeGreaterThan(10)
    for (const disk of disks) {
      const next = await launch(disk)
      await align(next)
      expect([await describeBook(next), next.shown]).toEqual([ALIGNED, []])
      expect(await storedMarkers()).toEqual(markers)
    }
  })

  test('that fills the disk at any write says so, and can be finished', () =>
    withDiskFullAtEachWrite(attached, align, async (app) => {
      await app.startAlignment(id)
      await align(app)
      expect(await describeBook(app)).toBe(ALIGNED)
    }))
})

describe('saving a marker file', () => {
  test('killed at any step leaves the alignment under way, or the whole file', async () => {
    const app = await launch(partlyAligned)
    const outcomes = new Set<string>()
    for (const disk of await app.disksDuring(importFile)) {
      outcomes.add(await describeBook(await launch(disk)))
    }
    expect([...outcomes]).toEqual([PARTLY_ALIGNED, FROM_FILE])
  })

  test('on a disk that fills at any write says so, and leaves one or the other', async () => {
    const outcomes = new Set<string>()
    await withDiskFullAtEachWrite(partlyAligned, importFile, async (app) => {
      expect(await describeBook(app)).toContain('0 stray')
      outcomes.add(await describeBook(await launch(app.disk)))
    })
    expect([...outcomes]).toEqual([PARTLY_ALIGNED, FROM_FILE])
  })
})

const DAMAGE = {
  'cut short': (text: string) => text.slice(0, 100),
  'wrong in a CFI': (text: string) => text.replace('epubcfi', 'epubcfj'),
  missing: () => undefined,
}

function damaged(disk: Disk, isHit: (path: string, text: string) => boolean, how = 'cut short') {
  const copy = copyOf(disk)
  const [path, bytes] = [...disk.files].find(([path, bytes]) => isHit(path, String(bytes)))
  const text = DAMAGE[how](String(bytes))
  if (text === undefined) copy.files.delete(path)
  else copy.files.set(path, Buffer.from(text))
  return copy
}

describe('damage', () => {
  const near = (ms: number) => require('./markers/findMarker').markersNear(id, ms, 1, 0)

  test.each(Object.keys(DAMAGE))('a page that is %s costs only its stretch', async (how) => {
    const app = await launch(damaged(withFile, (_, text) => text.includes('c1s200 '), how))
    expect((await near(200_000)).isCovered).toBe(false)
    expect(await near(280_000)).toMatchObject({ isCovered: true, markers: [{ startMs: 280_000 }] })
    await app.rest()
    expect(app.shown).toMatchObject([{ message: 'Stored markers were damaged', detail: 'River' }])
    expect(await describeBook(app)).toBe('failed from nowhere, 172 markers, 0 stray, job none')
  })

  test('a damaged index is reported, and the book can be aligned again', async () => {
    const app = await launch(damaged(partlyAligned, (path) => path.endsWith('index.json')))
    await align(app)
    expect(app.shown).toMatchObject([{ message: 'Stored markers were damaged' }])
    expect(app.companions.get(id).alignmentStatus).toBe('failed')
    await app.startAlignment(id)
    await align(app)
    expect(await describeBook(app)).toBe(ALIGNED)
  })

  test('a marker file that replaces a damaged index leaves the book aligned', async () => {
    const app = await launch(damaged(withFile, (path) => path.endsWith('index.json')))
    await importFile()
    await app.rest()
    expect(await describeBook(app)).toBe(FROM_FILE)
  })

  test('pages that go with their book while they are read are no damage', async () => {
    const app = await launch(withFile)
    const { files } = require('@/platform/files')
    const { readText } = files
    files.readText = async (path: string) => {
      if (!path.endsWith('index.json')) await app.removeBook(id)
      return readText(path)
    }
    await Promise.allSettled([storedMarkers()])
    await app.rest()
    expect([app.shown, app.pathsWith(id)]).toEqual([[], []])
  })

  test('a damaged outline is measured again, even with no room to keep it', async () => {
    const app = await launch(damaged(attached, (path) => path.endsWith('outline.json')))
    let pairing: unknown
    await app.withRoomFor(0, async () => {
      ;({ pairing } = await require('./pairing/pairedBook').readPairedBook(id))
    })
    expect(pairing).toMatchObject([{ entry: 1 }])
    expect(app.shown).toMatchObject([{ message: 'There is not enough free space' }])
  })

  test('markers outlive a damaged record of their EPUB, until it is attached again', async () => {
    const disk = copyOf(withFile)
    disk.records.set(`companion/${id}`, '{')
    const app = await launch(disk)
    await app.attachEpub(id, bytesSource(buildEpub(TEXT)))
    await app.rest()
    expect(await describeBook(app)).toBe(FROM_FILE)
  })
})

test('an EPUB that cannot be removed keeps its markers', async () => {
  const app = await launch(withFile)
  app.keyValue.remove = () => new Promise((_, reject) => setTimeout(reject, 0, new Error('Locked')))
  await expect(app.removeCompanion(id)).rejects.toThrow('Could not save')
  await app.rest()
  expect(await describeBook(app)).toBe(FROM_FILE)
})

test('overlays of over 500,000 markers are refused with the limit', async () => {
  jest.doMock('./sources/overlayMarkers', () => ({ overlayMarkers: async () => Array(500_001) }))
  const app = await launch(withFile).finally(() => jest.dontMock('./sources/overlayMarkers'))
  await app.attachEpub(id, bytesSource(buildEpub({ sections: [{ overlay: '<par/>' }] })))
  await app.rest()
  expect(app.companions.get(id).alignmentNote).toContain('limit of 500,000 markers')
})

describe('a lookup', () => {
  afterEach(() => jest.useRealTimers())

  async function lookUp(app: App, reply: Parameters<typeof startStandIn>[0]) {
    const service = await startStandIn(reply)
    await require('@/settings/network').networkSettings.update({
      lookups: true,
      markerAddress: service.url,
    })
    await require('./sources/lookup').lookUpMarkers(app.companions.get(id)).finally(service.stop)
    return app.companions.get(id).alignmentNote
  }
  const half = () => JSON.stringify({ markers }).slice(0, 20_000)

  test.each<[string, Parameters<typeof startStandIn>[0]]>([
    ['is cut off halfway', (_, response) => response.write(half(), () => response.destroy())],
    [
      'stalls halfway for 15 s',
      (_, response) => response.write(half(), () => jest.advanceTimersByTime(15_000)),
    ],
  ])('that %s fails with a note, and keeps the markers so far', async (_, reply) => {
    const app = await launch(partlyAligned)
    jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] })
    expect(await lookUp(app, reply)).toBe('No public markers; read-along by chapter only')
    expect(await describeBook(app)).toBe('failed from nowhere, 100 markers, 0 stray, job queued')
  })

  test('whose markers do not fit on the disk does not stay pending', async () => {
    const app = await launch(attached)
    const { files } = require('@/platform/files')
    files.write = () => Promise.reject(require('@/platform/fileFailures').storageFull())
    const note = await lookUp(app, (_, response) => response.end(JSON.stringify({ markers })))
    expect(note).toContain('not enough free space')
    expect(await describeBook(app)).toBe('failed from nowhere, 0 markers, 0 stray, job queued')
  })

  test('that is answered while a marker file is being stored leaves the file’s markers', async () => {
    const app = await launch(attached)
    const { files } = require('@/platform/files')
    const { write } = files
    let importing: Promise<void>
    await lookUp(app, (_, response) => {
      files.write = async (path: string, data: string) => {
        files.write = write
        response.end(JSON.stringify({ markers: markers.slice(0, PART) }))
        await new Promise((wake) => setTimeout(wake, 200))
        return write(path, data)
      }
      importing = importFile()
    })
    await importing
    expect(await describeBook(app)).toBe(FROM_FILE)
  })

  test('whose reply is over 64 MiB names the limit', async () => {
    const note = await lookUp(await launch(attached), (_, response) =>
      response.writeHead(200, { 'Content-Length': 64 * 2 ** 20 + 1 }).write('{'),
    )
    expect(note).toContain('The limit is 64 MiB')
  })
})

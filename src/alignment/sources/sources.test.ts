import { attachEpub, removeCompanion } from '@/companion/attach'
import { companions } from '@/companion/companions'
import { bytesSource } from '@/lib/bytes'
import { unattendedFailures } from '@/lib/failure'
import { addBook } from '@/library/books'
import { files } from '@/platform/files'
import { networkSettings } from '@/settings/network'
import { pickedBytes } from '@test/fixtures/audioBytes'
import { buildEpub, type EpubSpec } from '@test/fixtures/epub'
import { markersFor, narratedBook } from '@test/fixtures/narrated'
import { sendJson, startStandIn } from '@test/support/standIn'
import { addPin } from '../correct'
import { jobOf } from '../device/jobs'
import { markerAtTime, markersNear } from '../markers/findMarker'
import { replaceMarkersBetween } from '../markers/markerStore'
import { timeOfPassage } from '../timeOfPassage'
import { importMarkerFile } from './markerFile'
import { startReadAlong } from './startReadAlong'

let mockIsOnline = true
jest.mock('@/platform/online', () => ({ isOnline: async () => mockIsOnline }))

const text = narratedBook([10, 10])
const AUDIO = new Uint8Array(500)
const failures = []
unattendedFailures.subscribe((failure) => failures.push(failure))
let stop: () => void

beforeEach(async () => {
  mockIsOnline = true
  await networkSettings.update({ lookups: false })
  stop = startReadAlong()
})
afterEach(() => {
  stop()
  expect(failures).toEqual([])
})

async function until(holds: () => unknown) {
  while (!(await holds())) await new Promise((resolve) => setTimeout(resolve, 5))
}

const attach = (id: string, spec: EpubSpec) => attachEpub(id, bytesSource(buildEpub(spec)))
const statusOf = (id: string) => companions.get(id).alignmentStatus
const untilStatus = (id: string, status: string) => until(() => statusOf(id) === status)

async function bookWith(spec: EpubSpec) {
  const { id } = await addBook(async (bookId) => {
    const path = `books/${bookId}/0.mp3`
    await files.write(path, AUDIO)
    const chapters = [0, 1].map((at) => ({
      title: `Chapter ${at + 1}`,
      startMs: at * 10_000,
      endMs: (at + 1) * 10_000,
    }))
    const contents = { chapters, files: [{ path, name: 'mine.mp3', durationMs: 20_000 }] }
    return {
      title: 'River',
      author: '',
      source: 'local',
      audioFormat: 'mp3',
      audioHash: 'abc',
      durationMs: 20_000,
      contents,
    }
  })
  await attach(id, spec)
  return id
}

const importJson = (id: string, json: unknown) =>
  importMarkerFile(id, pickedBytes('m.json', Buffer.from(JSON.stringify(json))))

async function withService(
  reply: Parameters<typeof startStandIn>[0],
  work: (requests: unknown[]) => Promise<void>,
) {
  const service = await startStandIn(reply)
  await networkSettings.update({ lookups: true, markerAddress: service.url })
  await work(service.requests).finally(service.stop)
}

const overlaid = (audio: Uint8Array): EpubSpec => ({
  resources: { 'voice.mp3': audio },
  sections: [
    {
      body: '<p><b id="w0">Call</b> <b id="w1">me</b> <b id="w2">Ann</b>. <i id="w3">That is all.</i></p>',
      overlay: [0, 1, 2, 3]
        .map(
          (at) =>
            `<par><text src="c1.xhtml#w${at}"/><audio src="voice.mp3" clipBegin="${at}s" clipEnd="${at + 1}s"/></par>`,
        )
        .join(''),
    },
  ],
})

test('overlays for this audio come before the lookup, and their words join into sentences', () =>
  withService(
    (_, response) => sendJson(response, {}, 404),
    async (requests) => {
      const id = await bookWith(overlaid(AUDIO))
      await untilStatus(id, 'aligned')
      expect(await markerAtTime(id, 1500)).toMatchObject({
        text: 'Call me Ann.',
        startMs: 0,
        endMs: 3000,
        words: [{}, { text: 'me', startMs: 1000 }, {}],
      })
      expect(await markerAtTime(id, 9000)).toBeUndefined()
      expect(requests).toEqual([])
    },
  ))

test('overlays for other audio are passed over, and the device aligns', async () => {
  const id = await bookWith(overlaid(new Uint8Array(900)))
  await until(() => jobOf(id))
  expect(await markerAtTime(id, 1500)).toBeUndefined()
})

test('offline, no lookup is made and the device aligns', () =>
  withService(
    (_, response) => sendJson(response, {}, 404),
    async (requests) => {
      mockIsOnline = false
      const id = await bookWith(text)
      await until(() => jobOf(id))
      expect([statusOf(id), requests]).toEqual(['none', []])
    },
  ))

test.each<[string, Parameters<typeof startStandIn>[0]]>([
  ['a 404', (_, response) => sendJson(response, {}, 404)],
  ['a dropped connection', (_, response) => response.destroy()],
  ['a page that is not JSON', (_, response) => response.end('<html>')],
])('after %s the status is failed, and a passage has only an estimate', (_, reply) =>
  withService(reply, async () => {
    const id = await bookWith(text)
    await untilStatus(id, 'failed')
    expect(companions.get(id).alignmentNote).toMatch(
      /^No public markers; read-along by chapter only/,
    )
    expect(jobOf(id)).toBeUndefined()
    const time = await timeOfPassage(id, (await markersFor(text, 1000))[15].cfi)
    expect(time.isEstimate).toBe(true)
    expect(Math.abs(time.ms - 15_000)).toBeLessThan(200)
  }),
)

test('text past the recording’s end plays from the last marker, and never from the start', async () => {
  const longer = narratedBook([10, 10, 10])
  const id = await bookWith(longer)
  const markers = await markersFor(longer, 1000)
  expect(await timeOfPassage(id, markers[25].cfi)).toBeUndefined()

  await replaceMarkersBetween(
    id,
    companions.get(id).epubPath,
    { startMs: 0, endMs: 20_000 },
    markers.slice(0, 20),
  )
  expect(await timeOfPassage(id, markers[25].cfi)).toEqual({ ms: 19_000, isEstimate: false })
  expect((await markersNear(id, 20_000, 1, 1)).isCovered).toBe(true)
})

test('a lookup is pending until it is answered, and never replaces a file that came first', () => {
  let answer: () => void
  return withService(
    (_, response) => (answer = () => sendJson(response, {}, 404)),
    async () => {
      const id = await bookWith(text)
      await until(() => answer)
      expect(statusOf(id)).toBe('pending')
      await importJson(id, await markersFor(text, 1000))
      answer()
      await new Promise((resolve) => setTimeout(resolve, 50))
      expect(companions.get(id)).toMatchObject({
        alignmentStatus: 'aligned',
        alignmentSource: 'file',
      })
    },
  )
})

test('a marker file in UTF-16 is read; one in a legacy encoding or over 256 MiB is refused', async () => {
  const id = await bookWith(text)
  const json = JSON.stringify({ title: 'Été', markers: await markersFor(text, 1000) })
  const fileIn = (encoding: BufferEncoding, mark = '') =>
    pickedBytes('m.json', Buffer.from(mark + json, encoding))
  await expect(importMarkerFile(id, fileIn('latin1'))).rejects.toThrow('not text in UTF-8')
  const huge = { ...fileIn('utf8'), size: 256 * 2 ** 20 + 1 }
  await expect(importMarkerFile(id, huge)).rejects.toThrow('limit of 256 MiB')
  await importMarkerFile(id, fileIn('utf16le', '\ufeff'))
  expect(statusOf(id)).toBe('aligned')
})

test('a search that a kill cut off goes on at the next start', async () => {
  stop()
  const id = await bookWith(overlaid(AUDIO))
  stop = startReadAlong()
  await untilStatus(id, 'aligned')
  expect(companions.get(id).alignmentSource).toBe('overlays')
})

test('replacing the EPUB keeps only the markers that still fit, and removing it leaves none', async () => {
  const id = await bookWith(text)
  await until(() => jobOf(id))
  await importJson(id, { markers: await markersFor(text, 1000) })
  await expect(importJson(id, { markers: [] })).rejects.toThrow('no markers')

  await attach(id, narratedBook([10, 6]))
  await untilStatus(id, 'aligned')
  expect(companions.get(id).alignmentNote).toBe(
    'Left out 4 of 20 markers that do not fit this book',
  )
  expect((await markerAtTime(id, 15_500)).text).toContain('c2s6')
  expect(await markerAtTime(id, 18_500)).toBeUndefined()

  await removeCompanion(id)
  await until(async () => !(await files.exists(`books/${id}/markers`)))
  await attach(id, text)
  await until(() => jobOf(id))
  expect(await markerAtTime(id, 500)).toBeUndefined()
})

test('a pin redoes its stretch of markers that the device made for an earlier EPUB', async () => {
  const id = await bookWith(text)
  await until(() => jobOf(id))
  const markers = await markersFor(text, 1000)
  await replaceMarkersBetween(
    id,
    companions.get(id).epubPath,
    { startMs: 0, endMs: 20_000 },
    markers,
  )
  await attach(id, text)
  await untilStatus(id, 'aligned')
  expect(jobOf(id)).toBeUndefined()

  await addPin(id, { atMs: 5000, cfi: markers[8].cfi })
  expect(jobOf(id)).toMatchObject({ state: 'queued', complete: true, redo: [{ startMs: 0 }] })
})

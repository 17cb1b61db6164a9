import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import fc from 'fast-check'
import { buildAudio } from '@test/fixtures/audio'
import {
  CODED_SECONDS,
  codedAudio,
  compareSound,
  decodeWithFfmpeg,
} from '@test/fixtures/codedAudio'
import { corpusPath, hasCorpus } from '@test/support/corpus'
import { bytesSource } from '@/lib/bytes'
import { Failure } from '@/lib/failure'
import { createBookAudio, ReadFailure, type Decode } from './bookAudio'
import { openTrack } from './openTrack'

const scratch = mkdtempSync(join(tmpdir(), 'clips-'))
afterAll(() => rmSync(scratch, { recursive: true }))

const decode: Decode = async (bytes) => {
  writeFileSync(join(scratch, 'clip'), bytes)
  return decodeWithFfmpeg(join(scratch, 'clip'))
}

const fileOf = (bytes: Uint8Array, durationMs = CODED_SECONDS * 1000) => ({
  name: 'part',
  durationMs,
  openTrack: () => openTrack(bytesSource(bytes)),
})

function expectSameSound(heard: Float32Array, truth: Float32Array, withinMs = 1) {
  for (const at of [0, heard.length - 800]) {
    const { lateMs, likeness } = compareSound(heard, truth, at)
    expect(likeness).toBeGreaterThan(0.9)
    expect(Math.abs(lateMs)).toBeLessThanOrEqual(withinMs)
  }
}

test.each(Object.entries(codedAudio))(
  'a slice of %s is what a player has there',
  async (_, build) => {
    const audio = createBookAudio([fileOf(readFileSync(build()))], decode)
    const truth = decodeWithFfmpeg(build())

    const heard = await audio.read({ startMs: 30_000, endMs: 34_000 })
    expect(heard).toHaveLength(32_000)
    expectSameSound(heard, truth.subarray(30_000 * 8))
  },
)

test('a slice across two files holds the end of one and the start of the next', async () => {
  const paths = [codedAudio['MP3 at 8 kHz'](), codedAudio['AAC with an edit list']()]
  const audio = createBookAudio(
    paths.map((path) => fileOf(readFileSync(path))),
    decode,
  )
  const heard = await audio.read({ startMs: 34_000, endMs: 41_000 })
  const [first, second] = paths.map(decodeWithFfmpeg)
  expectSameSound(heard.subarray(0, 15_000), first.subarray(34_000 * 8))
  expectSameSound(heard.subarray(5000 * 8), second.subarray(3000 * 8))
})

test('a decoder that drops its warm-up does not shift the sound', async () => {
  const path = codedAudio['HE-AAC']()
  const trimming: Decode = async (bytes) => (await decode(bytes)).subarray(766)
  const audio = createBookAudio([fileOf(readFileSync(path))], trimming)
  const heard = await audio.read({ startMs: 10_000, endMs: 14_000 })
  expectSameSound(heard, decodeWithFfmpeg(path).subarray(80_000))
})

test('the lead-in that iTunes writes into a tag is skipped', async () => {
  const box = (type: string, body: Buffer) => {
    const whole = Buffer.concat([Buffer.from(`size${type}`), body])
    whole.writeUInt32BE(whole.length)
    return whole
  }
  const plain = readFileSync(codedAudio['AAC at 11 kHz with no edit list']())
  const tag = box('----', Buffer.from('nameiTunSMPB....data 00000000 00000840 000001CA 0000'))
  const userData = box('udta', box('meta', Buffer.concat([Buffer.alloc(4), box('ilst', tag)])))
  const movieAt = plain.lastIndexOf('moov') - 4
  const movie = box('moov', Buffer.concat([userData, plain.subarray(movieAt + 8)]))
  const startOf = async (bytes: Buffer) =>
    (await (await openTrack(bytesSource(bytes))).cut({ startMs: 0, endMs: 1000 }))?.startMs
  expect(await startOf(plain)).toBe(0)
  expect(await startOf(Buffer.concat([plain.subarray(0, movieAt), movie]))).toBeCloseTo(
    ((2048 - 2112) * 1000) / 11_025,
  )
})

test('a damaged file is silence with a cause, and the next file is still heard', async () => {
  const good = fileOf(readFileSync(codedAudio['MP3 at 8 kHz']()))
  const audio = createBookAudio([fileOf(new Uint8Array(5000), 1000), good], decode)
  const heard = await audio.read({ startMs: 0, endMs: 5000 })
  expect(heard.subarray(0, 8000).some(Boolean)).toBe(false)
  expect(heard.subarray(32_000).some(Boolean)).toBe(true)
  expect(audio.health).toEqual({
    damagedMs: 1000,
    decodedMs: 4000,
    cause: 'part: it holds no MP3 audio',
  })
})

test('a file that the app cannot read ends the work in place of counting as silence', async () => {
  const failure = new ReadFailure('Gone')
  const file = { name: 'part', durationMs: 1000, openTrack: () => Promise.reject(failure) }
  await expect(createBookAudio([file], decode).read({ startMs: 0, endMs: 1000 })).rejects.toBe(
    failure,
  )
})

test.each(['long.mp3', 'long.m4b'])('the end of %s is reached by reading little', async (name) => {
  const file = bytesSource(
    readFileSync(buildAudio({ name, seconds: 120, options: ['-b:a', '96k'] })),
  )
  let bytesRead = 0
  const read = (offset: number, length: number) => (
    (bytesRead += length),
    file.read(offset, length)
  )
  const track = await openTrack({ ...file, read })
  const clip = await track.cut({ startMs: 110_000, endMs: 112_000 })
  expect(clip.startMs).toBeGreaterThan(109_900)
  expect(clip.endMs).toBeGreaterThanOrEqual(112_000)
  expect(bytesRead).toBeLessThan(file.size / 4)
})

test('a cut does not depend on the cuts before it', async () => {
  const files = Object.values(codedAudio).map((build) => bytesSource(readFileSync(build())))
  const spans = fc.array(fc.tuple(fc.integer({ min: -600, max: 40_000 }), fc.nat(9000)))
  const property = fc.asyncProperty(fc.constantFrom(...files), spans, async (file, cuts) => {
    const track = await openTrack(file)
    for (const [startMs, lengthMs] of cuts) {
      const span = { startMs, endMs: startMs + lengthMs }
      const [clip, fresh] = [await track.cut(span), await (await openTrack(file)).cut(span)]
      expect(clip?.startMs ?? -1e6).toBeCloseTo(fresh?.startMs ?? -1e6)
      expect(Buffer.compare(clip?.bytes ?? Buffer.of(), fresh?.bytes ?? Buffer.of())).toBe(0)
    }
  })
  await fc.assert(property, { seed: 1, numRuns: 40 })
})

test('a file with changed bytes gives a clip or a refusal', async () => {
  const files = Object.values(codedAudio).map((build) => readFileSync(build()))
  const part = fc.constantFrom('moov', 'stsc', 'stco', 'moof', 'Xing', 'Info')
  const changes = fc.array(fc.tuple(part, fc.nat(1500), fc.constantFrom(0, 1, 0x7f, 0xff)), {
    minLength: 4,
  })
  const property = fc.asyncProperty(fc.constantFrom(...files), changes, async (file, edits) => {
    const bytes = Buffer.from(file)
    for (const [name, at, value] of edits) {
      const partAt = [name, 'moov'].map((each) => file.lastIndexOf(each)).find((at) => at >= 0)
      bytes[(partAt ?? 0) + at] = value
    }
    try {
      const clip = await (await openTrack(bytesSource(bytes))).cut({ startMs: 900, endMs: 31_000 })
      expect(clip?.bytes.length ?? 0).toBeLessThan(40e6)
    } catch (error) {
      if (!(error instanceof Failure)) expect(error.name).toBe('RangeError')
    }
  })
  await fc.assert(property, { seed: 1, numRuns: 400 })
})

;(hasCorpus ? test : test.skip).each([
  ['qt-auphonic-9ch-cover.m4a', 60_000],
  ['nochap-co64.m4a', 500],
  ['chap-v24-auphonic-big-images.mp3', 60_000],
  ['overdrive-part1.mp3', 20_000],
  ['vbr-no-xing.mp3', 1000],
])('a slice of the corpus’s %s is what a player has there', async (name, startMs) => {
  const path = corpusPath('audio', name)
  const audio = createBookAudio([fileOf(readFileSync(path), 90_000)], decode)
  const heard = await audio.read({ startMs, endMs: startMs + 1000 })
  expectSameSound(heard, decodeWithFfmpeg(path).subarray(startMs * 8))
})

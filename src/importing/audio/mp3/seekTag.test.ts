import { execFileSync } from 'node:child_process'
import { readFileSync } from 'node:fs'
import fc from 'fast-check'
import { openTrack } from '@/alignment/device/audio/openTrack'
import { bytesSource } from '@/lib/bytes'
import { buildAudio, buildFolder } from '@test/fixtures/audio'
import {
  bytesFrom,
  FRAME_MS,
  id3Tag,
  id3v1Tag,
  mp3Frames,
  textFrame,
} from '@test/fixtures/audioBytes'
import { codedAudio, decodeWithFfmpeg } from '@test/fixtures/codedAudio'
import { decodeMllt, readFirstTag, seekErrorMs } from '@test/support/media3'
import { findStream } from './findStream'
import { readSeekTable } from './seekTable'
import { encodeSeekTable, originalSizeOf, seekTagFor } from './seekTag'

const sourceOf = (bytes: Buffer) => bytesSource(new Uint8Array(bytes))
const storedCopyOf = async (file: Buffer) => bytesFrom(...(await seekTagFor(sourceOf(file))), file)
const varying = (index: number) => (index % 50 < 20 ? 32 : 128)

function packetOffsets(path: string) {
  const query = '-v error -select_streams a -show_entries packet=pos -of default=nw=1:nk=1'
  return String(execFileSync('ffprobe', [...query.split(' '), path]))
    .trim()
    .split('\n')
    .map(Number)
}

const speech = codedAudio['MP3 at a variable bit rate']
const encoded = (options: string, cover = false) =>
  buildAudio({ name: 'a.mp3', from: speech(), seconds: 12, cover, options: options.split(' ') })

test.each([
  ['a Xing header, at 22 kHz', speech, 576 / 22.05],
  ['a cover, in stereo', () => encoded('-q:a 4 -ar 44100 -ac 2', true), FRAME_MS],
  ['no header and no tag', () => encoded('-q:a 4 -ar 48000 -write_xing 0 -id3v2_version 0'), 24],
])('the table of a file with %s has ffprobe’s packets', async (_, build, frameMs) => {
  const original = readFileSync(build())
  const copy = await storedCopyOf(original)
  const path = `${buildFolder('stored', { 'a.mp3': copy })}/a.mp3`
  const offsets = packetOffsets(path)
  const { frames } = readFirstTag(copy)
  const table = decodeMllt(frames.MLLT, offsets[0])
  expect(table.offsets).toEqual(offsets.filter((_, index) => index % table.framesBetween === 0))
  expect(String(frames.TLEN)).toBe(`\0${Math.round(offsets.length * frameMs)}`)
  for (let ms = 0; ms < offsets.length * frameMs; ms += 97) {
    expect(Math.abs(seekErrorMs(table, { offsets, frameMs }, ms))).toBeLessThan(150)
  }
  const [heard, truth] = [path, build()].map((each) => Buffer.from(decodeWithFfmpeg(each).buffer))
  expect(heard.equals(truth)).toBe(true)

  const [before, after] = await Promise.all([original, copy].map(sourceOf).map(openTrack))
  const span = { startMs: 7000, endMs: 8000 }
  expect(await after.cut(span)).toEqual(await before.cut(span))
})

test('whatever surrounds or interrupts the frames, each reference is a frame’s byte and time', () => {
  const run = fc.record({
    kilobits: fc.array(fc.constantFrom(32, 64, 128, 320), {
      minLength: 12,
      maxLength: 60,
      size: 'max',
    }),
    junkBytes: fc.constantFrom(0, 0, 1, 777, 70_000),
  })
  const tag = id3Tag([textFrame('TLEN', '5'), textFrame('TIT2', 'Emma')])
  const lead = fc.array(fc.constantFrom(tag, Buffer.alloc(33)), { maxLength: 6 })
  const shapes = [fc.array(run, { minLength: 1, maxLength: 4 }), lead, fc.boolean()] as const
  const holds = fc.asyncProperty(...shapes, async (runs, leading, hasXing) => {
    const xing = mp3Frames(hasXing ? 1 : 0)
    if (hasXing) xing.write('Xing', 21)
    const pieces = [...leading, xing]
    const offsets: number[] = []
    let at = Buffer.concat(pieces).length
    const audioAt = at
    for (const { kilobits, junkBytes } of [
      { kilobits: [32, 320, 32, 32], junkBytes: 0 },
      ...runs,
    ]) {
      for (const frame of kilobits.map((rate) => mp3Frames(1, () => rate))) {
        pieces.push(frame)
        offsets.push(at)
        at += frame.length
      }
      pieces.push(Buffer.alloc(junkBytes))
      at += junkBytes
    }
    const original = bytesFrom(...pieces, id3v1Tag('Emma', '', ''))
    const copy = await storedCopyOf(original)
    const { frames, end } = readFirstTag(copy)
    expect(end + xing.length).toBe(copy.length - original.length + audioAt)
    const table = decodeMllt(frames.MLLT, audioAt)
    expect(table.offsets).toEqual(offsets.filter((_, index) => index % table.framesBetween === 0))
    table.timesMs.forEach((ms, index) =>
      expect(Math.abs(ms - index * table.framesBetween * FRAME_MS)).toBeLessThan(0.51),
    )
    expect(await originalSizeOf(sourceOf(copy))).toBe(original.length)
    expect(await originalSizeOf(sourceOf(original))).toBe(original.length)
  })
  return fc.assert(holds, { seed: 1, numRuns: 150 })
})

test('a very long file’s table is thinned out, and stays true', async () => {
  const source = sourceOf(mp3Frames(1000, varying))
  const stream = await findStream(source)
  const [full, thin] = await Promise.all([1000, 32].map((n) => readSeekTable(source, stream, n)))
  const everyFourth = (values: number[]) => values.filter((_, index) => index % 4 === 0)
  expect(decodeMllt(Buffer.from(encodeSeekTable(thin)), 0)).toEqual({
    framesBetween: full.framesBetween * 4,
    offsets: everyFourth(full.offsets),
    timesMs: everyFourth(full.timesMs),
  })
})

test('a constant file that was joined to another is given a table, despite its header', async () => {
  const constant = readFileSync(codedAudio['MP3 at a constant bit rate']())
  const { frames } = readFirstTag(await storedCopyOf(bytesFrom(constant, mp3Frames(400, varying))))
  expect(Number(frames.TLEN.subarray(1))).toBeCloseTo(36_000 + 400 * FRAME_MS, -2.5)
})

test.each([
  ['an M4B', () => readFileSync(codedAudio['AAC with an edit list']()), 20],
  ['a constant MP3', () => readFileSync(codedAudio['MP3 at a constant bit rate']()), 50],
  ['a long constant MP3 with no header', () => mp3Frames(20_000), 320],
  ['a short constant MP3 with no header', () => mp3Frames(300), 120],
  ['what is not audio', () => Buffer.from('second track'), 1],
])('%s gets no table, and little of it is read', async (_, build, mostKib) => {
  const source = sourceOf(build())
  const read = jest.spyOn(source, 'read')
  expect(await seekTagFor(source)).toEqual([])
  const pieces = await Promise.all(read.mock.results.map(({ value }) => value))
  expect(Buffer.concat(pieces).length).toBeLessThan(mostKib * 1024)
})

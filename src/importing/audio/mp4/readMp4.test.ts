import { readFileSync } from 'node:fs'
import { createHash } from 'node:crypto'
import { bytesSource } from '@/lib/bytes'
import { buildAudio, buildCover, type AudioFixture } from '@test/fixtures/audio'
import { withSampleEntry } from '@test/fixtures/audioBytes'
import { readAudioFile } from '../readAudioFile'

const read = (bytes: Uint8Array) => readAudioFile(bytesSource(new Uint8Array(bytes)))
const build = (fixture: AudioFixture) => readFileSync(buildAudio({ seconds: 20, ...fixture }))
const refusal = (cause: RegExp) => ({
  message: 'This file is protected or unreadable',
  detail: expect.stringMatching(cause),
})

test('gives the tags, the cover and the length without the encoder’s lead-in', async () => {
  const tags = { title: 'Part 2', track: '2/3', disc: '4', album_artist: 'Ä' }
  const bytes = build({ title: '雪国', author: 'Kawabata', tags, cover: true })
  const facts = await read(bytes)
  expect(facts).toMatchObject({ format: 'm4b', codec: 'mp4a.40.2', durationMs: 20_000 })
  expect(facts.tags).toMatchObject({
    album: '雪国',
    artist: 'Kawabata',
    albumArtist: 'Ä',
    title: 'Part 2',
    track: 2,
    disc: 4,
  })
  expect(await facts.tags.cover?.read(bytesSource(bytes))).toEqual(readFileSync(buildCover()))
})

test('takes the fuller of the text track and the Nero list', async () => {
  const bytes = build({ chapters: 400 })
  expect((await read(bytes)).marks).toHaveLength(400)
  expect((await read(bytes)).marks[399]).toEqual({ title: 'Chapter 400', startMs: 19_950 })
  bytes.write('none', bytes.lastIndexOf('chap'))
  expect((await read(bytes)).marks).toHaveLength(255)
})

test('reads a small part of a long book', async () => {
  const source = bytesSource(build({ seconds: 3 * 3600, chapters: 20 }))
  const reads = jest.spyOn(source, 'read')
  const { durationMs, marks } = await readAudioFile(source)
  expect([Math.round(durationMs / 1000), marks.length]).toEqual([3 * 3600, 20])
  const bytesRead = reads.mock.calls.reduce((sum, [, length]) => sum + length, 0)
  expect(bytesRead).toBeLessThan(source.size / 50)
})

test.each([
  ['an index in front', ['-movflags', 'faststart']],
  ['fragments', ['-movflags', 'empty_moov', '-frag_duration', '2000000']],
])('a cut download with %s lasts as long as what arrived', async (_, options) => {
  const bytes = build({ options })
  const whole = await read(bytes)
  expect([Math.round(whole.durationMs / 200), whole.cutShort]).toEqual([100, undefined])
  const cut = await read(bytes.subarray(0, bytes.length * 0.55))
  expect(cut.cutShort).toBeDefined()
  expect(cut.durationMs / 20_000).toBeCloseTo(0.55, 1)
  await expect(read(bytes.subarray(0, bytes.indexOf('mdat') + 6))).rejects.toMatchObject(
    refusal(/incomplete/),
  )
})

test('a download whose second half is still zeros is incomplete', async () => {
  const bytes = build({ options: ['-movflags', 'faststart'] })
  const { durationMs, cutShort } = await read(bytes.fill(0, bytes.length >> 1))
  expect(cutShort).toEqual({ wholeMs: 20_000 })
  expect(durationMs / 20_000).toBeCloseTo(0.5, 1)
})

test('a file cut before or inside an index at its end is refused as incomplete', async () => {
  const bytes = build({ chapters: 3 })
  for (const end of [
    bytes.length >> 1,
    bytes.lastIndexOf('stsz') + 100,
    bytes.lastIndexOf('mdia') - 20,
  ]) {
    await expect(read(bytes.subarray(0, end))).rejects.toMatchObject(refusal(/incomplete/))
  }
})

test.each(['drms', 'aavd', 'enca'])('a sample entry of %s is DRM', async (type) => {
  await expect(read(withSampleEntry(buildAudio(), type))).rejects.toMatchObject(refusal(/DRM/))
})

test('encrypted audio is refused even when its header does not say so', async () => {
  const bytes = build({})
  const start = bytes.indexOf('mdat') + 4
  bytes.set(createHash('shake128', { outputLength: 40_000 }).digest(), start)
  await expect(read(bytes)).rejects.toMatchObject(refusal(/encrypted or damaged/))
})

import { readFileSync } from 'node:fs'
import fc from 'fast-check'
import { bytesSource } from '@/lib/bytes'
import { Failure } from '@/lib/failure'
import { buildAudio } from '@test/fixtures/audio'
import {
  apeTag,
  bytesFrom,
  chapterFrame,
  id3Frame,
  id3v1Tag,
  taggedMp3,
} from '@test/fixtures/audioBytes'
import { chaptersFrom } from '../chapters'
import { readAudioFile } from './readAudioFile'

test.each([
  ['', /empty/],
  ['<!DOCTYPE html><p>Sign in</p>', /web page/],
  ['fLaC\0\0\0\x22', /FLAC/],
  ['RIFF\0\0\0\0WAVEfmt \x10\0\0\0\x01\0', /WAV/],
  ['\0\0\0\0\x57\x90\x75\x36', /DRM/],
  ['just some text', /not MP3 or MP4/],
  ['ID3\x03\0\0\0\0\x7f\x7fTALB', /incomplete/],
])('%j is refused with its cause', async (text, cause) => {
  const refusal = { detail: expect.stringMatching(cause) }
  await expect(readAudioFile(bytesSource(bytesFrom(text)))).rejects.toMatchObject(refusal)
})

const MOST_READS = 3000
const small = { seconds: 1, chapters: 3, title: 'Emma', author: 'Austen' }
const built = (name: string, ...options: string[]) =>
  readFileSync(buildAudio({ ...small, name, options }))
const markers =
  'OverDrive MediaMarkers\0<Markers><Marker><Name>A</Name><Time>0:00.2</Time></Marker>'
const picture = id3Frame('APIC', ['\0image/png\0\x03\0\x89PNG'])

test.each([
  ['an M4B', built('a.m4b')],
  ['a fragmented MP4', built('a.m4b', '-movflags', 'empty_moov', '-frag_duration', '200000')],
  ['an MP3', built('a.mp3')],
  [
    'an MP3 with every kind of tag',
    bytesFrom(
      taggedMp3({ TXXX: markers }, chapterFrame('A', 0), picture),
      apeTag({ Album: 'A' }),
      id3v1Tag('a', 'b', 'c'),
    ),
  ],
])('any mutation of %s gives a sound result or a refusal, in bounded work', async (_, original) => {
  // Sizes and counts lie near the ends of a file, and break at their extremes.
  const place = fc.oneof(
    fc.nat(original.length - 1),
    fc.nat(700),
    fc.nat(1500).map((n) => original.length - 1 - n),
  )
  const value = fc.oneof(
    fc.uint8Array({ minLength: 1, maxLength: 4 }),
    fc.constantFrom([0, 0, 0, 0], [0, 0, 0, 1], [255, 255, 255, 255], [127, 255, 255, 255]),
  )
  const edits = fc.array(fc.tuple(place, value), { minLength: 1, maxLength: 8 })
  const property = fc.asyncProperty(edits, fc.option(place, { freq: 2 }), async (list, end) => {
    const bytes = new Uint8Array(original)
    for (const [at, written] of list) bytes.set(written.slice(0, bytes.length - at), at)
    const source = bytesSource(bytes.subarray(0, end ?? undefined))
    let reads = 0
    const counted = {
      ...source,
      read: (at: number, length: number) =>
        ++reads > MOST_READS ? Promise.reject(new Error('Runaway')) : source.read(at, length),
    }
    try {
      const { durationMs, marks, tags } = await readAudioFile(counted)
      await tags.cover?.read(counted)
      const chapters = chaptersFrom(marks, durationMs, 'Book')
      const isSound = chapters.every(
        (each, n) => each.endMs > each.startMs && each.startMs === (chapters[n - 1]?.endMs ?? 0),
      )
      return isSound && Number.isInteger(durationMs)
    } catch (error) {
      if (error instanceof Failure) return true
      throw error
    }
  })
  await expect(fc.assert(property, { seed: 7, numRuns: 500 })).resolves.toBeUndefined()
})

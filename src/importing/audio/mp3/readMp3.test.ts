import { readFileSync } from 'node:fs'
import { TextDecoder } from '@exodus/bytes/encoding.js'
import fc from 'fast-check'
import { bytesSource } from '@/lib/bytes'
import { buildAudio } from '@test/fixtures/audio'
import {
  apeTag,
  bytesFrom,
  chapterFrame,
  FRAME_MS,
  id3Frame,
  id3Tag,
  id3v1Tag,
  mp3Frames,
  plainSize,
  safeSize,
  taggedMp3,
  textFrame,
  unsynchronised,
} from '@test/fixtures/audioBytes'
import { readAudioFile } from '../readAudioFile'

const sourceOf = (...pieces: Parameters<typeof bytesFrom>) =>
  bytesSource(new Uint8Array(bytesFrom(...pieces)))
const read = (...pieces: Parameters<typeof bytesFrom>) => readAudioFile(sourceOf(...pieces))
const msOf = (frames: number) => Math.round(frames * FRAME_MS)

const AUDIO = mp3Frames(40)
const PICTURE = bytesFrom([0xff, 0xd8, 0xff, 0xe0, 0xff, 0], new Uint8Array(300).fill(0xff))

async function coverOf(...pieces: Parameters<typeof bytesFrom>) {
  const { tags } = await read(...pieces)
  return Buffer.from((await tags.cover?.read(sourceOf(...pieces))) ?? [])
}

describe('length', () => {
  test('is exact for any mix of bitrates without a header', async () => {
    const runs = fc.array(
      fc.tuple(fc.integer({ min: 5, max: 200 }), fc.constantFrom(32, 64, 128, 320)),
      { minLength: 1, maxLength: 5 },
    )
    const property = fc.asyncProperty(runs, async (list) => {
      const rates = list.flatMap(([count, kilobits]) => Array(count).fill(kilobits))
      const facts = await read(mp3Frames(rates.length, (index) => rates[index]))
      expect([facts.durationMs, facts.cutShort]).toEqual([msOf(rates.length), undefined])
    })
    await fc.assert(property, { seed: 2, numRuns: 30 })
  })

  test('of a long VBR file without a header is exact, though it opens at one bitrate', async () => {
    const rateAt = (index: number) => (index < 3000 ? 64 : [32, 64, 96][index % 3])
    expect((await read(mp3Frames(15_000, rateAt))).durationMs).toBe(msOf(15_000))
  })

  test('of a constant bitrate takes a few probes, and one odd stretch between them is noticed', async () => {
    const source = sourceOf(mp3Frames(20_000))
    const reads = jest.spyOn(source, 'read')
    expect((await readAudioFile(source)).durationMs).toBe(msOf(20_000))
    expect(reads.mock.calls.reduce((sum, [, length]) => sum + length, 0)).toBeLessThan(
      source.size / 10,
    )
    const mixed = mp3Frames(20_000, (index) => (index > 700 && index < 1000 ? 160 : 64))
    expect((await read(mixed)).durationMs).toBe(msOf(20_000))
  })

  test('leaves out junk before, between and after the frames', async () => {
    const junk = bytesFrom(
      [0xff, 0xfb, 0x50, 0xc0],
      'a false header',
      new Uint8Array(70_000).fill(7),
    )
    const facts = await read(
      id3Tag([textFrame('TALB', 'Emma')]),
      junk,
      AUDIO,
      'gap',
      AUDIO,
      junk.subarray(4),
    )
    expect(facts).toMatchObject({ durationMs: msOf(80), tags: { album: 'Emma' } })
  })

  const whole = readFileSync(buildAudio({ name: 'vbr.mp3', seconds: 20, options: ['-q:a', '4'] }))

  test('of two files joined is not the first one’s header', async () => {
    const { durationMs } = await read(whole)
    expect(Math.abs((await read(whole, whole)).durationMs - 2 * durationMs)).toBeLessThan(60)
  })

  test('of a cut download is what has arrived, also where the rest is zeros', async () => {
    const half = whole.subarray(0, whole.length >> 1)
    const { durationMs: wholeMs } = await read(whole)
    for (const rest of [0, half.length + 1]) {
      const { durationMs, cutShort } = await read(half, new Uint8Array(rest))
      expect(cutShort).toEqual({ wholeMs })
      expect(durationMs / wholeMs).toBeCloseTo(0.5, 1)
    }
  })

  test('without a header, a file is cut if it ends inside a frame and has no closing tag', async () => {
    for (const count of [40, 6000]) {
      const cut = mp3Frames(count).subarray(0, -100)
      expect(await read(cut)).toMatchObject({ durationMs: msOf(count - 1), cutShort: {} })
      expect((await read(cut, id3v1Tag('', '', ''))).cutShort).toBeUndefined()
    }
  })
})

describe('tags', () => {
  const long = 'A long title '.repeat(20).trim()

  test.each([
    ['2.4 with the plain sizes of iTunes', 4, plainSize],
    ['2.4 with proper sizes', 4, safeSize],
    ['2.3 with the sizes of 2.4', 3, safeSize],
  ])('are read from version %s', async (_, version, sizeOf) => {
    const frames = [id3Frame('TIT2', [`\0${long}`], sizeOf), id3Frame('TALB', ['\0Emma'], sizeOf)]
    const { tags } = await read(id3Tag([...frames, new Uint8Array(40)], version), AUDIO)
    expect(tags).toEqual({ title: long, album: 'Emma' })
  })

  test('are read from version 2.2, with its picture', async () => {
    const frame = (id: string, body: Buffer) => bytesFrom(id, plainSize(body.length).slice(1), body)
    const frames = [
      frame('TAL', bytesFrom('\0Emma')),
      frame('PIC', bytesFrom('\0JPG\x03\0', PICTURE)),
    ]
    expect((await read(id3Tag(frames, 2), AUDIO)).tags.album).toBe('Emma')
    expect(await coverOf(id3Tag(frames, 2), AUDIO)).toEqual(PICTURE)
  })

  test('give the front cover, unsynchronised as a tag or as a frame', async () => {
    const back = id3Frame('APIC', ['\0image/png\0\x04\0\x89PNG'])
    const body = bytesFrom('\x01image/jpeg\0\x03\xff\xfea\0\0\0', PICTURE)
    const asTag = id3Tag([unsynchronised(bytesFrom(back, id3Frame('APIC', [body])))], 3, 0x80)
    const frame = id3Frame('APIC', [safeSize(body.length), unsynchronised(body)], safeSize, 3)
    expect(await coverOf(asTag, AUDIO)).toEqual(PICTURE)
    expect(await coverOf(id3Tag([back, frame], 4), AUDIO)).toEqual(PICTURE)
  })

  test('are read behind an extended header, junk or another tag', async () => {
    const album = textFrame('TALB', 'Emma')
    const extended = id3Tag([bytesFrom(plainSize(6), new Uint8Array(6)), album], 3, 0x40)
    const starts = [
      [extended],
      [id3Tag([album], 3, 0x40)],
      [id3Tag([]), id3Tag([album])],
      ['\r\n\0', id3Tag([album])],
    ]
    for (const start of starts) expect((await read(...start, AUDIO)).tags.album).toBe('Emma')
  })

  test('of a tag that claims too much or too little cost no audio', async () => {
    for (const error of [-6, 900, 2 ** 27]) {
      const tag = id3Tag([textFrame('TALB', 'Emma'), textFrame('TCON', 'Audiobook')])
      tag.set(safeSize(tag.length - 10 + error), 6)
      expect(await read(tag, AUDIO)).toMatchObject({
        durationMs: msOf(40),
        tags: { album: 'Emma' },
      })
    }
  })

  test('come from ID3v2, then APE, then ID3v1', async () => {
    const ape = apeTag({
      Title: 'APE',
      Album: 'Émma',
      'Cover Art (Front)': bytesFrom('a.jpg\0', PICTURE),
    })
    const pieces = [
      taggedMp3({ TIT2: 'Two' }),
      ape,
      'LYRICSBEGIN000011LYRICS200',
      id3v1Tag('One', 'Austen', 'One', 7),
    ]
    expect(await read(...pieces)).toMatchObject({
      durationMs: msOf(40),
      tags: { title: 'Two', album: 'Émma', artist: 'Austen', track: 7 },
    })
    expect(await coverOf(...pieces)).toEqual(PICTURE)
  })

  /** Encodes by trying every byte and pair of bytes with the decoder. */
  function encoderFor(encoding: string) {
    const decoder = new TextDecoder(encoding)
    const table = new Map<string, number[]>()
    for (let lead = 255; lead >= 32; lead--) {
      for (let trail = 0x40; lead > 0x80 && trail < 255; trail++) {
        table.set(decoder.decode(Uint8Array.of(lead, trail)), [lead, trail])
      }
      table.set(decoder.decode(Uint8Array.of(lead)), [lead])
    }
    return (text: string) => [...text].flatMap((character) => table.get(character) ?? [])
  }

  test.each([
    ['windows-1252', 'L’Étranger – première partie', 'Günter Größe'],
    ['windows-1252', 'Café', 'Þórður Ævarsson'],
    ['windows-1252', 'À côté', '¿Qué año? Coração'],
    ['windows-1250', 'Książę i żebrak', 'Bolesław Prus'],
    ['windows-1251', 'Мастер и Маргарита', 'Михаил Булгаков'],
    ['windows-1251', 'ВОЙНА И МИР', 'Leo Tolstoy'],
    ['windows-1251', 'Идиот', 'Достоевский Ф.М.'],
    ['koi8-r', 'Мастер и Маргарита', 'Михаил Булгаков'],
    ['windows-1253', 'Βίος και πολιτεία', 'Νίκος Καζαντζάκης'],
    ['gbk', '三体 第一部', '刘慈欣'],
    ['big5', '射鵰英雄傳', '金庸'],
    ['shift_jis', '吾輩は猫である', '夏目漱石'],
    ['euc-kr', '채식주의자', '한강'],
    ['utf-8', 'Война и мир', 'Émile 父'],
  ])('that claim Latin-1 are read as %s: %s', async (encoding, album, artist) => {
    const encode = encoding === 'utf-8' ? (text: string) => Buffer.from(text) : encoderFor(encoding)
    const frames = [id3Frame('TALB', [[0], encode(album)]), id3Frame('TPE1', [[0], encode(artist)])]
    expect((await read(id3Tag(frames), AUDIO)).tags).toEqual({ album, artist })
    expect((await read(AUDIO, id3v1Tag('', encode(artist), encode(album)))).tags).toEqual({
      album,
      artist,
    })
  })
})

test('chapters come from ID3 frames or from OverDrive markers', async () => {
  const frames = [chapterFrame('Één', 0), chapterFrame('Two', 500)]
  expect((await read(taggedMp3({}, ...frames))).marks).toEqual([
    { title: 'Één', startMs: 0 },
    { title: 'Two', startMs: 500 },
  ])
  const marker = (name: string, time: string) =>
    `<Marker><Name>${name}</Name><Time>${time}</Time></Marker>`
  const xml = `<Markers>${marker(' Q &amp; A', '0:00.000')}${marker('B', '61:02.5')}${marker('C', '?')}</Markers>`
  expect((await read(taggedMp3({ TXXX: `OverDrive MediaMarkers\0${xml}` }))).marks).toEqual([
    { title: 'Q & A', startMs: 0 },
    { title: 'B', startMs: 3_662_500 },
  ])
})

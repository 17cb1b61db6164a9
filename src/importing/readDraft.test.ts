import { execFileSync } from 'node:child_process'
import { readdirSync, readFileSync } from 'node:fs'
import { buildAudio, cachedFolder } from '@test/fixtures/audio'
import {
  bytesFrom,
  chapterFrame,
  id3Frame,
  mp3Frames,
  pickedBytes,
  taggedMp3,
} from '@test/fixtures/audioBytes'
import { buildEpub } from '@test/fixtures/epub'
import { buildChapters } from './chapters'
import { readPickedCover } from './covers'
import { readDraft } from './readDraft'

type Folder = Record<string, Uint8Array>

const PLAIN = taggedMp3()
const FILE_MS = 1045
const png = (name: string) => new Uint8Array(bytesFrom('\x89PNG', name))

const read = (folder: Folder, name = 'Folder') =>
  readDraft({
    name,
    files: Object.entries(folder)
      .map(([path, bytes]) => pickedBytes(path, bytes))
      .reverse(),
  })
const orderOf = async (folder: Folder) => (await read(folder)).files.map((file) => file.picked.path)
const plain = (...paths: string[]) => Object.fromEntries(paths.map((path) => [path, PLAIN]))
const chaptersOf = async (folder: Folder) =>
  buildChapters((await read(folder)).files, 'Book').map(
    ({ title, startMs }) => `${startMs} ${title}`,
  )

describe('order', () => {
  test.each([
    [['Book.mp3', 'Book 2.MP3', 'book 10.mp3']],
    [['1-9 b.mp3', '1-10 a.mp3', '2-1.mp3']],
    [['Intro.mp3', 'CD1/9.mp3', 'CD1/10.mp3', 'CD1/extra/1.mp3', 'cd 2/1.mp3', 'CD10/1.mp3']],
    [['Disc One/1.mp3', 'Disc Two/1.mp3', 'Disc Three/1.mp3', 'Disc Four/1.mp3']],
    [['Part IV.mp3', 'Part V.mp3', 'Part IX.mp3', 'Part X.mp3']],
    [
      ['Twenty', 'Twenty-One', 'Twenty Two', 'Twenty-Eight', 'Thirty', 'Forty-One'].map(
        (n) => `Chapter ${n} - A.mp3`,
      ),
    ],
  ])('is natural without tags: %j', async (paths) => {
    expect(await orderOf(plain(...paths))).toEqual(paths)
  })

  test('follows track numbers only when each file of a disc has its own', async () => {
    const track = (TRCK: string) => taggedMp3({ TRCK })
    expect(await orderOf({ 'a.mp3': track('10/10'), 'b.mp3': track('9/10') })).toEqual([
      'b.mp3',
      'a.mp3',
    ])
    for (const last of [PLAIN, track('1')]) {
      const folder = { 'a.mp3': track('2'), 'b.mp3': track('1'), 'c.mp3': last }
      expect(await orderOf(folder)).toEqual(Object.keys(folder))
    }
  })

  test('starts with a track 0', async () => {
    const names = ['Preface.mp3', 'Loomings.mp3', 'Carpet-Bag.mp3']
    const folder = Object.fromEntries(names.map((name, n) => [name, taggedMp3({ TRCK: `${n}/2` })]))
    expect(await orderOf(folder)).toEqual(names)
  })

  test('follows disc numbers, unless they start again in each folder', async () => {
    const at = (TPOS: string, TRCK = '1') => taggedMp3({ TPOS, TRCK })
    const folders: Folder[] = [
      { 'z.mp3': at('1'), 'y.mp3': at('1', '2'), 'x.mp3': at('2') },
      { 'Erste/a.mp3': at('1'), 'Zweite/a.mp3': at('2'), 'Dritte/a.mp3': at('3') },
      { 'A/b.mp3': at('1'), 'A/a.mp3': at('2'), 'B/b.mp3': at('1'), 'B/a.mp3': at('2') },
    ]
    for (const folder of folders) expect(await orderOf(folder)).toEqual(Object.keys(folder))
  })
})

test('junk is ignored, and what is audio but cannot be used is named', async () => {
  const junk = plain('._a.mp3', '.DS_Store', '__MACOSX/a.mp3', '.Trash/a.mp3', 'list.m3u', 'a.txt')
  const bad = { 'b.flac': bytesFrom('fLaC'), 'c.mp3.part': PLAIN }
  const { files, refused } = await read({ ...junk, ...bad, ...plain('...And Then.m4b') })
  expect(files).toMatchObject([{ format: 'mp3', picked: { path: '...And Then.m4b' } }])
  expect(refused.map(({ path }) => path)).toEqual(Object.keys(bad))
  await expect(read(junk)).rejects.toThrow('No audio was found')
})

describe('chapters', () => {
  const marked = (TIT2: string, ...marks: [string, number][]) =>
    taggedMp3({ TIT2 }, ...marks.map(([title, startMs]) => chapterFrame(title, startMs)))

  test('run from 0 without empty ones, over files with and without their own', async () => {
    const first = marked('One', ['C', 600], ['A', 100], ['Empty', 300], ['', 300], ['Past', 9000])
    expect(await chaptersOf({ '1.mp3': first, '2.mp3': marked('Two') })).toEqual([
      '0 A',
      '300 Chapter 2',
      '600 C',
      `${FILE_MS} Two`,
    ])
  })

  test('that are the same lone placeholder in each file give way to the files’ titles', async () => {
    const folder = {
      '1.mp3': marked('One', ['Chapter 1', 0]),
      '2.mp3': marked('Two', ['Chapter 1', 0]),
    }
    expect(await chaptersOf(folder)).toEqual(['0 One', `${FILE_MS} Two`])
  })

  test('are named by file or folder when titles repeat', async () => {
    const same = marked('Emma')
    expect(await chaptersOf({ 'A_b.mp3': same, 'C.mp3': same })).toEqual(['0 A b', `${FILE_MS} C`])
    expect(await chaptersOf(plain('CD1/1.mp3', 'CD2/1.mp3'))).toEqual([
      '0 CD1 – 1',
      `${FILE_MS} CD2 – 1`,
    ])
  })

  test('go on across parts, and a list copied into every part counts once', async () => {
    const continued = {
      '1.mp3': marked('', ['A', 0]),
      '2.mp3': marked('', ['A (continued)', 0], ['B', 55]),
    }
    const copy = marked('', ['A', 0], ['B', 1100])
    for (const folder of [continued, { '1.mp3': copy, '2.mp3': copy }]) {
      expect(await chaptersOf(folder)).toEqual(['0 A', '1100 B'])
    }
  })
})

test.each(['mp3', 'm4b'])(
  'a book that ffmpeg split by chapter into %s has each once',
  async (type) => {
    const chapters = [0, 10_123, 21_456].map((startMs, at) => ({ title: 'ABC'[at], startMs }))
    const whole = buildAudio({ seconds: 30, chapters })
    const codec = type === 'm4b' ? ['-c', 'copy'] : []
    const parts = cachedFolder(['split', whole, codec], (folder) =>
      chapters.forEach(({ title, startMs }, at) => {
        const span = ['-ss', `${startMs}ms`, '-to', `${chapters[at + 1]?.startMs ?? 30_000}ms`]
        execFileSync('ffmpeg', [
          '-v',
          'error',
          '-i',
          whole,
          ...span,
          ...codec,
          `${folder}/${title}.${type}`,
        ])
      }),
    )
    const { files } = await read(
      Object.fromEntries(
        readdirSync(parts).map((name) => [name, readFileSync(`${parts}/${name}`)]),
      ),
    )
    expect(buildChapters(files, 'Book')).toMatchObject([
      { title: 'A', endMs: files[0].durationMs },
      { title: 'B', endMs: files[0].durationMs + files[1].durationMs },
      { title: 'C' },
    ])
  },
)

test('an M4B in parts is one book, under its name without the part', async () => {
  const part = (n: number) =>
    readFileSync(
      buildAudio({ seconds: 20, chapters: 2, title: `Dune, Part ${n} of 2`, tags: { track: '1' } }),
    )
  const { title, files } = await read({ 'Dune 1.m4b': part(1), 'Dune 2.m4b': part(2) }, '')
  expect(title).toBe('Dune')
  expect(buildChapters(files, title).map((each) => each.endMs / 10_000)).toEqual([1, 2, 3, 4])
})

test.each<[Folder, string, string]>([
  [{ 'a.mp3': taggedMp3({ TALB: 'Album', TIT2: 'Title' }) }, 'Folder', 'Album'],
  [{ 'a.mp3': taggedMp3({ TALB: 'Unknown Album (3/4/2009)', TIT2: 'Title' }) }, 'Folder', 'Title'],
  [
    { 'a.mp3': taggedMp3({ TIT2: 'One' }), 'b.mp3': taggedMp3({ TIT2: 'Two' }) },
    'Folder',
    'Folder',
  ],
  [plain('Emma - 01.mp3', 'Emma - 02.mp3'), '', 'Emma'],
  [plain('Cafe\u0301_Tales.mp3'), '', 'Café Tales'],
])('the title comes from album, title, folder or file: case %#', async (folder, name, title) => {
  expect((await read(folder, name)).title).toBe(title)
})

test('the album artist is the author where each file names its reader', async () => {
  const by = (TPE1: string) => taggedMp3({ TPE1, TPE2: 'Austen' })
  expect((await read({ 'a.mp3': by('Ann'), 'b.mp3': by('Bo') })).author).toBe('Austen')
  expect((await read({ 'a.mp3': by('Ann') })).author).toBe('Ann')
})

test('the cover comes from the tags, then a folder image, then the EPUB', async () => {
  const tagged = (image: Uint8Array) => taggedMp3({}, id3Frame('APIC', ['\0\0\x03\0', image]))
  const epub = { 'a.epub': buildEpub({ cover: png('epub') }) }
  const images = { 'back.png': png('back'), 'art/Cover.PNG': png('folder') }
  const coverOf = async (folder: Folder) => (await read(folder)).cover
  expect(await coverOf({ 'a.mp3': tagged(png('tag')), ...images, ...epub })).toEqual(png('tag'))
  expect(await coverOf({ 'a.mp3': tagged(bytesFrom('http://')), ...images, ...epub })).toEqual(
    png('folder'),
  )
  expect(await coverOf({ 'a.mp3': PLAIN, ...epub })).toEqual(png('epub'))
})

test('a bad EPUB in the folder is named and left out', async () => {
  const draft = await read({ 'a.mp3': PLAIN, 'a.epub': bytesFrom('not a zip') })
  expect([draft.epub, draft.remarks[0].detail]).toEqual([
    undefined,
    expect.stringMatching(/^a\.epub/),
  ])
})

test('a folder that holds the book as an M4B and as MP3 files gives it once', async () => {
  const half = mp3Frames(11_500, () => 32)
  const folder = {
    'a.m4b': readFileSync(buildAudio({ seconds: 601 })),
    '1.mp3': half,
    '2.mp3': half,
  }
  expect(await orderOf(folder)).toEqual(['a.m4b'])
})

test('an EPUB alone is a book if it has narration, with its contents as chapters', async () => {
  const clip = (page: number, id: string, file: string, ms: number) =>
    `<par><text src="c${page}.xhtml#${id}"/><audio src="${file}" clipBegin="${ms}ms"/></par>`
  const body = '<p id="a">One.</p><p id="b">Two.</p>'
  const narrated = buildEpub({
    title: 'Told',
    sections: [
      { body, title: 'First', overlay: clip(1, 'a', 'z.mp3', 50) + clip(1, 'b', 'a.mp3', 0) },
      { body, title: 'Second', overlay: clip(2, 'a', 'a.mp3', 455) },
    ],
    resources: { 'z.mp3': PLAIN, 'a.mp3': PLAIN },
  })
  expect(await read({ 'a.epub': narrated }, '')).toMatchObject({
    title: 'Told',
    epub: { path: 'a.epub' },
  })
  expect(await chaptersOf({ 'a.epub': narrated })).toEqual(['0 First', '1500 Second'])
  await expect(read({ 'a.epub': buildEpub() }, '')).rejects.toThrow('no narration')
})

describe('limits', () => {
  const naming = (limit: string) => ({ detail: expect.stringContaining(limit) })

  test('5,000 files are read, and one more is refused unopened', async () => {
    const file = pickedBytes('', mp3Frames(4))
    const files = Array.from({ length: 5001 }, (_, n) => ({ ...file, path: `${n}.mp3` }))
    expect((await readDraft({ name: 'A', files: files.slice(1) })).files).toHaveLength(5000)
    const open = jest.spyOn(files[0], 'open')
    await expect(readDraft({ name: 'A', files })).rejects.toMatchObject(naming('5,000 files'))
    expect(open).not.toHaveBeenCalled()
  })

  test('more than 500 hours are refused', async () => {
    const bytes = readFileSync(buildAudio({ seconds: 20, options: ['-use_editlist', '0'] }))
    // At one tick a second, these samples last 122 hours.
    bytes.writeUInt32BE(1, bytes.lastIndexOf('mdhd') + 16)
    const parts = (count: number) =>
      Object.fromEntries(Array.from({ length: count }, (_, n) => [`${n}.m4b`, bytes]))
    expect((await read(parts(4))).files).toHaveLength(4)
    await expect(read(parts(5))).rejects.toMatchObject(naming('500 hours'))
  })

  test('more than 10,000 chapters are refused, in one file or over several', async () => {
    const marks = (count: number) =>
      taggedMp3({}, Buffer.concat(Array.from({ length: count }, (_, n) => chapterFrame('C', n))))
    const thousand = marks(1000)
    const parts = (count: number) =>
      Object.fromEntries(Array.from({ length: count }, (_, n) => [`${n}.mp3`, thousand]))
    expect(await chaptersOf(parts(10))).toHaveLength(10_000)
    await expect(read(parts(11))).rejects.toMatchObject(naming('10,000 chapters'))
    await expect(read({ 'a.mp3': marks(10_001) })).rejects.toMatchObject(naming('10,000 chapters'))
  })

  test('a cover over 32 MiB is left unread, and the book imports without it', async () => {
    const huge = { path: 'cover.png', size: 2 ** 25 + 1, open: jest.fn() }
    const draft = await readDraft({ name: 'A', files: [pickedBytes('a.mp3', PLAIN), huge] })
    expect(draft).toMatchObject({ cover: undefined, remarks: [naming('32 MiB')] })
    await expect(readPickedCover(huge)).rejects.toMatchObject(naming('32 MiB'))
    expect(huge.open).not.toHaveBeenCalled()
  })
})

import fc from 'fast-check'
import {
  chaptersOf,
  corpusOutline,
  NAMINGS,
  NOVELS,
  outlineOf,
  record,
  shareRight,
} from '@test/fixtures/recordings'
import { hasCorpus } from '@test/support/corpus'
import { knotsOf, offsetAt, timeAt } from './knots'
import { pairChapters, type Corrections } from './pairChapters'
import { readTitle } from './readTitle'

const PACE = 64
const LENGTHS = [
  9000, 21_000, 6000, 14_000, 30_000, 11_000, 7500, 17_000, 24_000, 5000, 13_000, 19_000,
]
const NAMES =
  'Harbour Storm Lantern Orchard Winter Stranger Bridge Letters Fire Return Garden Farewell'.split(
    ' ',
  )
const novel = outlineOf([
  ['Cover', 0],
  ['Copyright', 700],
  ['Preface', 4000],
  ...LENGTHS.map((length, at): [string, number] => [`Chapter ${at + 1}: The ${NAMES[at]}`, length]),
  ['About the Author', 900],
])
const spokenMs = (from: number, to = from) =>
  LENGTHS.slice(from - 1, to).reduce((a, b) => a + b) * PACE
const tracks = LENGTHS.map((length, at): [string, number] => [`Track ${at + 1}`, length * PACE])

/** The number of the novel's chapter in which each track starts. */
const numbersOf = (audio: [string, number][], corrections?: Corrections) =>
  pairChapters(chaptersOf(audio), novel, 'en', corrections).map((text) => text && text.entry - 2)

test.each([
  ['Chapter 21', 21],
  ['CHAPTER XXI.', 21],
  ['Chapter Twenty-One', 21],
  ['Chapter the Twenty-First', 21],
  ['XXI. The Storm', 21],
  ['03 - Chapter 21', 21],
  ['moby_dick_ch021', 21],
  ['21. Kapitel', 21],
  ['Capítulo doce', 12],
  ['Chapter One Hundred and Five', 105],
  ['I Am Born', undefined],
  ['One Day in May', undefined],
  ['Track 08', undefined],
])('the title "%s" has the number %s', (title, number) => {
  expect(readTitle(title).number?.value).toBe(number)
})

test('credits have no text, and an unread preface is passed over', () => {
  expect(numbersOf([['Track 0', 25_000], ...tracks, ['Track 13', 50_000]])).toEqual([
    null,
    ...LENGTHS.map((_, at) => at + 1),
    null,
  ])
})

test('a recording may join chapters, split them and leave some out', () => {
  const audio: [string, number][] = [
    ['Chapters 1-3', spokenMs(1, 3)],
    ['Chapter 4', spokenMs(4)],
    ['Chapter 5, part 1', spokenMs(5) * 0.4],
    ['Chapter 5, part 2', spokenMs(5) * 0.6],
    ['Chapter 9', spokenMs(9)],
    ['Chapters 10-12', spokenMs(10, 12)],
  ]
  expect(numbersOf(audio)).toEqual([1, 4, 5, 5, 9, 10])
})

test('unnamed audio for only the middle of the book is found by its lengths', () => {
  expect(numbersOf(tracks.slice(3, 10))).toEqual([4, 5, 6, 7, 8, 9, 10])
})

test('words in titles pair chapters whose lengths say nothing', () => {
  const audio = ['Lantern', 'Winter', 'Fire'].map((name, at): [string, number] => [
    `My Book - 0${at + 1} - the ${name}`,
    9000,
  ])
  expect(numbersOf(audio)).toEqual([3, 5, 9])
})

test('equal parts that ignore the chapters are laid evenly over the text', () => {
  const parts = [1, 2, 3, 4, 5].map((part): [string, number] => [
    `Part ${part}`,
    spokenMs(1, 12) / 5,
  ])
  pairChapters(chaptersOf(parts), novel, 'en').forEach((text, part) => {
    expect(Math.abs(text.start - 4700 - (part * spokenMs(1, 12)) / PACE / 5)).toBeLessThan(1500)
  })
})

test('when nothing else speaks, chapters pair with files by order', () => {
  const untitled = outlineOf([
    ['', 900],
    ['', 5000],
    ['', 300],
  ])
  const pairing = pairChapters(
    chaptersOf([
      ['a', 4000],
      ['b', 4000],
      ['c', 4000],
    ]),
    untitled,
    'en',
  )
  expect(pairing.map(({ start, basis }) => `${start} ${basis}`)).toEqual([
    '0 order',
    '900 order',
    '5900 order',
  ])
})

test('a correction or a pin moves the chapters after it too', () => {
  const audio = [1, 2, 3, 4].map((track): [string, number] => [`Track ${track}`, 5000])
  const offset = novel.entries[2 + 7].offset
  expect(numbersOf(audio)).toEqual([1, 2, 3, 4])
  expect(numbersOf(audio, { starts: new Map([[1, offset]]), pins: [] }).slice(1)).toEqual([7, 8, 9])
  expect(
    numbersOf(audio, { starts: new Map(), pins: [{ atMs: 6000, offset: offset + 500 }] }).slice(1),
  ).toEqual([7, 8, 9])
  expect(numbersOf(audio, { starts: new Map([[0, null]]), pins: [] })).toEqual([null, 1, 2, 3])
})

test('an estimate runs through a pin, both ways', () => {
  const knots = knotsOf(
    chaptersOf([['One', 1000]]),
    [{ start: 0, end: 1000 }],
    [{ atMs: 500, offset: 800 }],
    PACE,
  )
  expect([250, 500, 750].map((ms) => offsetAt(knots, ms))).toEqual([400, 800, 900])
  expect([400, 900, 5000].map((offset) => timeAt(knots, offset))).toEqual([250, 750, 1000])
})

test('any titles and lengths give one result a chapter, inside the text', () => {
  const title = fc.oneof(
    fc.string(),
    fc.constantFrom('', 'Chapter 1', 'Part II', 'Contents', 'Credits'),
  )
  const parts = fc.array(fc.tuple(title, fc.nat(20_000), fc.nat(2)), { minLength: 1 })
  const audio = fc.array(fc.tuple(title, fc.integer({ min: 1, max: 2e6 })), { minLength: 1 })
  fc.assert(
    fc.property(parts, audio, (parts, audio) => {
      const outline = outlineOf(parts)
      const pairing = pairChapters(chaptersOf(audio), outline, 'en')
      expect(pairing).toHaveLength(audio.length)
      expect(
        pairing.filter(
          (text) =>
            text && !(0 <= text.start && text.start <= text.end && text.end <= outline.length),
        ),
      ).toEqual([])
    }),
    { seed: 5, numRuns: 300 },
  )
})

const corpusTest = hasCorpus ? test : test.skip

corpusTest.each(Object.entries(NOVELS))(
  '98%% of the chapters of the corpus’s %s pair under each naming',
  async (name, isRead) => {
    const outline = await corpusOutline(name)
    for (const naming of Object.keys(NAMINGS) as (keyof typeof NAMINGS)[]) {
      for (const seed of [7919, 104_729]) {
        const { chapters, truth } = record(outline, isRead, naming, seed)
        expect(shareRight(pairChapters(chapters, outline, 'en'), truth)).toBeGreaterThanOrEqual(
          0.98,
        )
      }
    }
  },
)

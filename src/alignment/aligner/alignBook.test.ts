import {
  audioOf,
  inventSentences,
  misplaced,
  runAligner,
  textOf,
  WORDS,
} from '@test/fixtures/spokenBook'
import { speak, withNoise } from '../../../scripts/seed/recordings'

const sentences = inventSentences(WORDS.en, 90, 1)
const unread = inventSentences(WORDS.en, 400, 2)
const recording = speak(sentences, 'en-029+m2')
const audio = audioOf(recording)
const short = speak(sentences.slice(0, 18), 'en-us+f4')

test('it marks every sentence and word, in parts that cover the audio', async () => {
  const { outcome, parts, markers } = await runAligner({ audio, text: await textOf(sentences) })
  expect(outcome).toBe('aligned')
  expect(misplaced(recording.passages, markers)).toEqual([])
  expect(markers.filter(({ sure }) => sure).length).toBeGreaterThan(80)
  for (const { text, startMs, endMs, words = [] } of markers) {
    expect(words.map((word) => word.text).join(' ')).toBe(text)
    const times = [...words.map((word) => word.startMs), endMs]
    expect(times[0]).toBe(startMs)
    expect(times).toEqual([...new Set(times)].sort((a, b) => a - b))
  }
  expect(parts.map(({ startMs }) => startMs)).toEqual([
    0,
    ...parts.slice(0, -1).map(({ endMs }) => endMs),
  ])
  expect(parts.at(-1)?.doneMs).toBeCloseTo(audio.durationMs)
})

test.each(['ru', 'el'] as const)('it aligns the language %s, in noise', async (language) => {
  const text = inventSentences(WORDS[language], 20, 3)
  const spoken = withNoise(speak(text, `${language}+f1`), 15)
  const { markers } = await runAligner({ audio: audioOf(spoken), text: await textOf(text) })
  expect(misplaced(spoken.passages, markers)).toEqual([])
})

test('it passes over credits and unread text, whatever a wrong hint says', async () => {
  const [first, second] = [sentences.slice(0, 14), sentences.slice(14, 28)]
  const credits = [
    'This recording was made for testing purposes by a volunteer.',
    'Please enjoy it.',
  ]
  const spoken = speak([...credits, ...first, ...second], 'en-us+f4')
  const text = await textOf(unread.slice(0, 200), first, unread.slice(200), second)
  const [{ cfi }] = await text.read(0)
  const chapters = [{ startMs: 0, endMs: 1e6, cfi, spineIndex: 0, basis: 'order' as const }]
  const { markers } = await runAligner({
    audio: audioOf(spoken),
    text,
    hints: { chapters, pins: [] },
  })
  expect(markers.map((marker) => marker.text)).toEqual([...first, ...second])
  expect(misplaced(spoken.passages.slice(credits.length), markers)).toEqual([])
})

test('the place being heard goes first, and a new run finishes the rest', async () => {
  const job = { audio, text: await textOf(sentences), heardMs: () => 150_000 }
  const begun = await runAligner(job, 1)
  const [{ startMs, endMs, resume }] = begun.parts
  expect(startMs).toBeGreaterThan(120_000)
  expect(startMs).toBeLessThan(150_000)
  expect(endMs).toBeGreaterThan(200_000)

  const rest = await runAligner({ ...job, resume: JSON.parse(JSON.stringify(resume)) })
  expect(rest.outcome).toBe('aligned')
  expect(misplaced(recording.passages, [...begun.markers, ...rest.markers])).toEqual([])
})

test('a pin decides between passages that read alike, and only its stretch is redone', async () => {
  const text = await textOf(sentences, unread, sentences)
  const { cfi } = (await text.read(2))[40]
  const hints = { chapters: [], pins: [{ atMs: recording.passages[40].startMs, cfi }] }
  const resume = { done: [{ startMs: 0, endMs: audio.durationMs }] }
  const redo = { startMs: hints.pins[0].atMs - 30_000, endMs: hints.pins[0].atMs + 40_000 }
  const { parts, markers } = await runAligner({ audio, text, hints, resume, redo })
  expect(markers.map((marker) => marker.cfi)).toContain(cfi)
  expect(Math.min(...parts.map(({ startMs }) => startMs))).toBe(redo.startMs)
  expect(Math.max(...parts.map(({ endMs }) => endMs))).toBe(redo.endMs)
  expect(parts.at(-1)?.resume).toEqual(resume)
})

test.each([
  ['other sentences of the same words', short, unread.slice(0, 60)],
  ['another language', short, inventSentences(WORDS.ru, 20, 4)],
  ['a book with no text', short, []],
  ['silence', { samples: new Float32Array(8000 * 200) }, sentences],
  ['no audio', { samples: new Float32Array(0) }, sentences],
])('it refuses %s, and makes no markers', async (_, sound, text) => {
  const { outcome, parts } = await runAligner({ audio: audioOf(sound), text: await textOf(text) })
  expect({ outcome, parts }).toEqual({ outcome: 'notMatching', parts: [] })
})

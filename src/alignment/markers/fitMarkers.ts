import { parseCfi } from '@/epub/cfi'
import type { Epub } from '@/epub/openEpub'
import { cfiOfSpan, spanOfCfi, type SectionText, type Span } from '@/epub/sectionText'
import { readSectionText } from '@/epub/sentences'
import { Failure } from '@/lib/failure'
import { lastIndexWhere } from '@/lib/numbers'
import { createPacer } from '@/lib/pacer'
import { fold } from '@/lib/text'
import { mapInSteps, runPaced, type Steps } from '../steps'
import type { Marker } from './model'

/** A marker may cover a whole chapter; this much of its text is enough to know it again. */
const MAX_TEXT_CHARS = 2000
const COMPARED_CHARS = 24
const MAX_BACKWARD_SHARE = 0.1
/** Nothing is said this fast, so such times are in another unit. */
const MIN_TYPICAL_MS = 40

interface Placed {
  marker: Marker
  spineIndex: number
  offset: number
}

const lettersOf = (text: string) => fold(text).replace(/[^\p{L}\p{N}]/gu, '')

function isSameText(given: string, found: string) {
  if (given === found) return true
  return lettersOf(found).includes(lettersOf(given).slice(0, COMPARED_CHARS))
}

/** A marker that names only a point reads up to the next marker, or to its paragraph's end. */
function widen({ text, paragraphs }: SectionText, start: number, starts: number[]): Span {
  const paragraph =
    paragraphs[lastIndexWhere(paragraphs.length, (at) => paragraphs[at].end <= start) + 1]
  const next = starts[lastIndexWhere(starts.length, (at) => starts[at] <= start) + 1]
  const end = Math.min(paragraph?.end ?? start, next ?? Infinity)
  return { start, end: text[end - 1] === ' ' ? end - 1 : end }
}

function* placeIn(section: SectionText, spineIndex: number, markers: Marker[]): Steps<Placed[]> {
  const spans = yield* mapInSteps(markers, ({ cfi }) => spanOfCfi(section, cfi))
  const starts = spans.flatMap((span) => (span ? [span.start] : [])).sort((a, b) => a - b)
  const placed = yield* mapInSteps(markers, (marker, index) => {
    const span = spans[index]
    if (!span) return undefined
    const { start, end } = span.end > span.start ? span : widen(section, span.start, starts)
    const text = section.text.slice(start, Math.min(end, start + MAX_TEXT_CHARS))
    if (text === '' || !isSameText(marker.text ?? text, text)) return undefined
    const cfi = cfiOfSpan(section, start, end)
    return { marker: { ...marker, cfi, text }, spineIndex, offset: start }
  })
  return placed.filter((each) => each !== undefined)
}

async function placeAll(epub: Epub, markers: Marker[]): Promise<Placed[]> {
  const bySection = epub.spine.map((): Marker[] => [])
  await runPaced(
    mapInSteps(markers, (marker) =>
      bySection[parseCfi(marker.cfi)?.start.spineIndex ?? -1]?.push(marker),
    ),
  )
  const placed: Placed[][] = []
  const pace = createPacer()
  for (const [spineIndex, own] of bySection.entries()) {
    if (own.length === 0) continue
    placed.push(await runPaced(placeIn(await readSectionText(epub, spineIndex), spineIndex, own)))
    await pace()
  }
  return placed.flat().sort((a, b) => a.marker.startMs - b.marker.startMs)
}

function settleBefore(marker: Marker, limitMs: number): Marker | undefined {
  const startMs = Math.round(marker.startMs)
  const endMs = Math.round(Math.min(marker.endMs, limitMs))
  if (endMs <= startMs) return undefined
  const isOrderly = marker.words?.every(
    (word, at, all) => word.startMs <= marker.endMs && word.startMs >= (all[at - 1]?.startMs ?? 0),
  )
  return { ...marker, startMs, endMs, words: isOrderly ? marker.words : undefined }
}

/** One marker at a time: each ends by the next one's start, with its words inside it and in order. */
export async function settleTimes(inTimeOrder: Marker[], durationMs: number): Promise<Marker[]> {
  const settled = await runPaced(
    mapInSteps(inTimeOrder, (marker, index) =>
      settleBefore(marker, Math.min(inTimeOrder[index + 1]?.startMs ?? Infinity, durationMs)),
    ),
  )
  return settled.filter((marker) => marker !== undefined)
}

/**
 * The markers that fit this EPUB and this audio, in time order, each as an exact range with its
 * text. Refuses the lot, with the cause, when fewer than `minShare` of them do.
 */
export async function fitMarkers(
  epub: Epub,
  markers: Marker[],
  durationMs: number,
  minShare: number,
) {
  const total = markers.length
  if (total === 0) throw new Failure('There are no markers in this file')
  const isTooMany = (misfits: number) => total - misfits < total * minShare

  if (markers.filter(({ startMs, endMs }) => endMs - startMs < MIN_TYPICAL_MS).length > total / 2) {
    throw new Failure('These markers are too short', 'startMs and endMs must be milliseconds')
  }
  const late = markers.filter(({ startMs }) => startMs >= durationMs).length
  if (isTooMany(late)) {
    throw new Failure(
      'These markers are for other audio',
      `${late} of ${total} start after its end`,
    )
  }

  const placed = await placeAll(epub, markers)
  if (isTooMany(total - placed.length)) {
    const detail = `${total - placed.length} of ${total} do not point at their text in this one`
    throw new Failure('These markers are for another EPUB', detail)
  }
  const backward = placed.filter(({ spineIndex, offset }, index) => {
    const before = placed[index - 1]
    return before && (spineIndex - before.spineIndex || offset - before.offset) < 0
  }).length
  if (backward > total * MAX_BACKWARD_SHARE) {
    throw new Failure(
      'These markers are out of order',
      `${backward} of ${total} go back in the text`,
    )
  }

  const settled = await settleTimes(
    placed.map(({ marker }) => marker),
    durationMs,
  )
  if (isTooMany(total - settled.length)) {
    throw new Failure('These markers overlap', 'Each must start at a time of its own')
  }
  return settled
}

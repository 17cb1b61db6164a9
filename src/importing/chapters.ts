import type { Chapter } from '@/library/model'
import type { Mark } from './audio/facts'
import { areDistinct, durationOf, groupBy, type DraftFile } from './draft'
import { MAX_CHAPTERS, tooManyChapters } from './limits'
import { asTitle, folderPartOf, nameOf, stemOf } from './names'

/** Audio this long before the first mark is a chapter of its own; less joins the first. */
const SHORTEST_OPENING_MS = 30_000
const SLIVER_MS = 500
/** How OverDrive marks a chapter that goes on: "Chapter 3 (continued)" or "Chapter 3 (12:40)". */
const CONTINUATION = /\((continued|cont\.?|\d+:\d\d(:\d\d)?)\)$/i

/** The first way of naming files that tells them all apart. */
function fileTitles(files: readonly DraftFile[], bookTitle: string): string[] {
  if (files.length === 1) return [bookTitle]
  const stems = files.map(({ picked }) => asTitle(stemOf(picked.path)))
  const tagged = files.map(({ tags }, index) => tags.title ?? stems[index])
  const inFolders = (titles: string[]) =>
    files.map(({ picked }, index) =>
      [asTitle(nameOf(folderPartOf(picked.path))), titles[index]].filter(Boolean).join(' – '),
    )
  // A few repeats, such as two files called "Interlude", still say more than file names do.
  if (new Set(tagged).size > files.length * 0.75) return tagged
  return [stems, inFolders(tagged)].find(areDistinct) ?? inFolders(stems)
}

/** Encoders give a file one chapter, blank or always the same, when it has none. */
function withoutPlaceholders(files: readonly DraftFile[]): Mark[][] {
  const lone = groupBy(
    files.filter(({ marks }) => marks.length === 1),
    ({ marks }) => marks[0].title,
  )
  const isPlaceholder = ({ title }: Mark) =>
    !title || (!CONTINUATION.test(title) && (lone.get(title)?.length ?? 0) > 1)
  return files.map(({ marks }) => (marks.length === 1 && isPlaceholder(marks[0]) ? [] : marks))
}

/** Some splitters copy the whole book's list, with its times, into every part. */
function sharedList([first, ...rest]: readonly DraftFile[]): Mark[] | undefined {
  const isCopy = ({ marks }: DraftFile) =>
    marks.length === first.marks.length &&
    marks.every((mark, index) => mark.startMs === first.marks[index].startMs)
  const overruns = !first.cutShort && first.marks.some((mark) => mark.startMs > first.durationMs)
  return rest.length > 0 && overruns && rest.every(isCopy) ? first.marks : undefined
}

function marksOnTimeline(files: readonly DraftFile[], bookTitle: string): Mark[] {
  const titles = fileTitles(files, bookTitle)
  const timeline: Mark[] = []
  let fileStartMs = 0
  withoutPlaceholders(files).forEach((marks, index) => {
    const { durationMs } = files[index]
    const inside = marks.filter((mark) => Math.round(mark.startMs) < durationMs)
    if (inside.length === 0) inside.push({ title: titles[index], startMs: 0 })
    for (const { title, startMs } of inside)
      timeline.push({ title, startMs: fileStartMs + startMs })
    fileStartMs += durationMs
  })
  return timeline
}

function withoutContinuations(marks: Mark[]): Mark[] {
  const baseOf = (mark: Mark | undefined) => mark?.title.replace(CONTINUATION, '').trimEnd()
  return marks.filter(
    (mark, index) => !CONTINUATION.test(mark.title) || baseOf(mark) !== baseOf(marks[index - 1]),
  )
}

/** A splitter leaves each part a moment of the chapters before and after it, under their titles. */
function withoutSlivers(marks: Mark[], durationMs: number): Mark[] {
  const isSliver = (index: number) =>
    (marks[index + 1]?.startMs ?? durationMs) - marks[index].startMs < SLIVER_MS
  const isWholeNearby = (title: string, index: number) =>
    [-2, -1, 1, 2].some((by) => marks[index + by]?.title === title && !isSliver(index + by))
  return marks.filter(({ title }, index) => !(isSliver(index) && isWholeNearby(title, index)))
}

/** Chapters that run from 0 to the end, with no gap and none empty. */
export function chaptersFrom(
  all: readonly Mark[],
  durationMs: number,
  bookTitle: string,
): Chapter[] {
  const sorted = all
    .map(({ title, startMs }) => ({ title, startMs: Math.round(startMs) }))
    .filter((mark) => mark.startMs < durationMs)
    .sort((a, b) => a.startMs - b.startMs)
  const marks = withoutContinuations(
    sorted.filter((mark, index) => mark.startMs !== sorted[index + 1]?.startMs),
  )
  if (marks.length === 0) marks.push({ title: bookTitle, startMs: 0 })
  if (marks[0].startMs >= SHORTEST_OPENING_MS) marks.unshift({ title: 'Opening', startMs: 0 })
  if (marks.length > MAX_CHAPTERS) throw tooManyChapters()
  return withoutSlivers(marks, durationMs).map(({ title, startMs }, index, kept) => ({
    title: title || `Chapter ${index + 1}`,
    startMs: index === 0 ? 0 : startMs,
    endMs: kept[index + 1]?.startMs ?? durationMs,
  }))
}

export function buildChapters(files: readonly DraftFile[], bookTitle: string): Chapter[] {
  const marks = sharedList(files) ?? marksOnTimeline(files, bookTitle)
  return chaptersFrom(marks, durationOf(files), bookTitle)
}

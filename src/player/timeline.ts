import { lastIndexWhere } from '@/lib/numbers'
import type { AudioFile, Chapter } from '@/library/model'

const RESTART_CHAPTER_AFTER_MS = 3000

export interface Span {
  startMs: number
  endMs: number
}

/** Where each file lies on the whole book's timeline. */
export function spansOf(files: readonly AudioFile[]): Span[] {
  let endMs = 0
  return files.map(({ durationMs }) => ({ startMs: endMs, endMs: (endMs += durationMs) }))
}

/** A boundary belongs to the span that starts there; the book's end to the last span. */
export const spanIndexAt = (spans: readonly Span[], ms: number) =>
  Math.max(
    0,
    lastIndexWhere(spans.length, (index) => spans[index].startMs <= ms),
  )

export const chapterIndexAt: (chapters: readonly Chapter[], ms: number) => number = spanIndexAt

export const chapterAt = (chapters: readonly Chapter[], ms: number) =>
  chapters[chapterIndexAt(chapters, ms)]

/** The chapter's own start, or in its first seconds the start of the one before. */
export function previousChapterStart(chapters: readonly Chapter[], ms: number): number {
  const index = chapterIndexAt(chapters, ms)
  const restarts = index === 0 || ms - chapters[index].startMs > RESTART_CHAPTER_AFTER_MS
  return chapters[restarts ? index : index - 1].startMs
}

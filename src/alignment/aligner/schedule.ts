import type { TimeSpan } from '../markers/model'
import type { DoneSpan } from './types'

/** Work starts this long before the place being heard, to catch the start of its sentence. */
export const LEAD_IN_MS = 20_000
/** A shorter stretch before that is not worth leaving for later. */
const SMALLEST_REMNANT_MS = 30_000

function undoneSpans(done: readonly TimeSpan[], whole: TimeSpan): TimeSpan[] {
  return [whole.startMs, ...done.map(({ endMs }) => endMs)]
    .map((startMs, i) => ({
      startMs: Math.max(startMs, whole.startMs),
      endMs: Math.min(done[i]?.startMs ?? Infinity, whole.endMs),
    }))
    .filter(({ startMs, endMs }) => startMs < endMs)
}

/** What to do next: the rest of the chapter being heard, then its start, then onward, then all. */
export function nextSpan(
  done: readonly TimeSpan[],
  whole: TimeSpan,
  heardMs: number,
  chapter: TimeSpan | undefined,
): TimeSpan | undefined {
  const undone = undoneSpans(done, whole)
  const from = (ms: number, beforeMs = Infinity) => {
    const span = undone.find(({ startMs, endMs }) => endMs > ms && startMs < beforeMs)
    const startMs = ms - LEAD_IN_MS
    return span && startMs > span.startMs + SMALLEST_REMNANT_MS ? { ...span, startMs } : span
  }
  const inChapter = chapter && (from(heardMs, chapter.endMs) ?? from(chapter.startMs, heardMs))
  return inChapter ?? from(heardMs) ?? undone[0]
}

/** `span` lies where nothing is done yet. */
export function withDone(done: readonly DoneSpan[], span: DoneSpan): DoneSpan[] {
  const joined: DoneSpan[] = []
  for (const next of [...done, span].sort((a, b) => a.startMs - b.startMs)) {
    const last = joined.at(-1)
    if (last && last.endMs >= next.startMs) {
      joined[joined.length - 1] = { ...next, startMs: last.startMs }
    } else joined.push(next)
  }
  return joined
}

export const totalMs = (spans: readonly TimeSpan[]) =>
  spans.reduce((sum, { startMs, endMs }) => sum + endMs - startMs, 0)

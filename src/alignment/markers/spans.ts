import { lastIndexWhere } from '@/lib/numbers'
import type { TimeSpan } from './model'

export const WHOLE_BOOK: TimeSpan = { startMs: 0, endMs: Number.MAX_SAFE_INTEGER }

/** A pause up to this long keeps its sentence lit; a longer one is speech that is not in the text. */
const MAX_PAUSE_MS = 3000
const AFTERGLOW_MS = 500
const LONGEST_ASIDE_MS = 3 * 60_000

/** A span's end counts, since a finished book stands at its very end. */
export const isWithin = (spans: TimeSpan[], ms: number) =>
  spans.some(({ startMs, endMs }) => startMs <= ms && ms <= endMs)

/** The same time, as spans in order that neither touch nor overlap. */
export function joinSpans(spans: TimeSpan[]): TimeSpan[] {
  const joined: TimeSpan[] = []
  for (const { startMs, endMs } of [...spans].sort((a, b) => a.startMs - b.startMs)) {
    const last = joined.at(-1)
    if (last && startMs <= last.endMs) last.endMs = Math.max(last.endMs, endMs)
    else joined.push({ startMs, endMs })
  }
  return joined
}

export const withoutSpan = (spans: TimeSpan[], gap: TimeSpan): TimeSpan[] =>
  spans
    .flatMap(({ startMs, endMs }) => [
      { startMs, endMs: Math.min(endMs, gap.startMs) },
      { startMs: Math.max(startMs, gap.endMs), endMs },
    ])
    .filter(({ startMs, endMs }) => startMs < endMs)

/** The audio that a set of markers speaks for: it may be for a few chapters only. */
export const surroundingsOf = (markers: TimeSpan[]) =>
  joinSpans(
    markers.map(({ startMs, endMs }) => ({
      startMs: startMs - LONGEST_ASIDE_MS,
      endMs: endMs + LONGEST_ASIDE_MS,
    })),
  )

/** The last of the spans, which are in time order, that has started by `ms`; or -1. */
export const indexAtTime = (spans: readonly { startMs: number }[], ms: number) =>
  lastIndexWhere(spans.length, (index) => spans[index].startMs <= ms)

/** When a sentence stops being the spoken one. */
export function litUntilMs(sentence: TimeSpan, next: TimeSpan | undefined): number {
  const isPause = next && next.startMs - sentence.endMs <= MAX_PAUSE_MS
  return isPause ? next.startMs : sentence.endMs + AFTERGLOW_MS
}

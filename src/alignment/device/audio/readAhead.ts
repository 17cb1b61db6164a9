import type { TimeSpan } from '../../markers/model'

/** Decoding takes longer than aligning, so this many blocks are decoded side by side. */
const BLOCKS_AHEAD = 2

/** While reads follow one another, starts the next ones before they are asked for. */
export function readingAhead<T>(read: (span: TimeSpan) => Promise<T>, durationMs: number) {
  let ahead: { span: TimeSpan; result: Promise<T> }[] = []
  let lastEndMs: number | undefined

  return (span: TimeSpan): Promise<T> => {
    const [next] = ahead
    const foreseen = next?.span.startMs === span.startMs && next.span.endMs === span.endMs
    const result = foreseen ? next.result : read(span)
    ahead = foreseen ? ahead.slice(1) : []
    while (span.startMs === lastEndMs && ahead.length < BLOCKS_AHEAD) {
      const startMs = (ahead.at(-1)?.span ?? span).endMs
      const later = { startMs, endMs: Math.min(durationMs, startMs + span.endMs - span.startMs) }
      if (later.endMs <= startMs) break
      const early = read(later)
      early.catch(() => 'whoever asks for this block gets the failure')
      ahead.push({ span: later, result: early })
    }
    lastEndMs = span.endMs
    return result
  }
}

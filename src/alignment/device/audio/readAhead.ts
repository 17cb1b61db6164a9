import { createQueue } from '@/lib/queue'
import type { TimeSpan } from '../../markers/model'

/** As much as the aligner reads in one go, so that it is all decoded while the aligner works. */
const MOST_BLOCKS_AHEAD = 10
/** A block at its own sample rate takes tens of megabytes while it is decoded. */
const SIDE_BY_SIDE = 2

/** While reads follow one another, starts the next ones early: more, the longer that lasts. */
export function readingAhead<T>(read: (span: TimeSpan) => Promise<T>, durationMs: number) {
  const lanes = Array.from({ length: SIDE_BY_SIDE }, createQueue)
  let startedCount = 0
  let run = { nextMs: NaN, length: 0, ahead: [] as { span: TimeSpan; result: Promise<T> }[] }

  function readEarly(span: TimeSpan) {
    const own = run
    const result = lanes[startedCount++ % SIDE_BY_SIDE](() =>
      own === run ? read(span) : Promise.reject(new Error('The reading has moved elsewhere')),
    )
    result.catch(() => 'whoever asks for this block gets the failure')
    run.ahead.push({ span, result })
  }

  /** Reads must come one at a time. */
  return (span: TimeSpan): Promise<T> => {
    const early = run.ahead.shift()
    const follows = span.startMs === run.nextMs && (!early || early.span.endMs === span.endMs)
    if (!follows) run = { nextMs: NaN, length: 0, ahead: [] }
    const result = follows && early ? early.result : read(span)
    run.nextMs = span.endMs
    const wanted = Math.min(MOST_BLOCKS_AHEAD, 2 * run.length++)
    while (run.ahead.length < wanted) {
      const startMs = (run.ahead.at(-1)?.span ?? span).endMs
      const endMs = Math.min(durationMs, startMs + span.endMs - span.startMs)
      if (endMs <= startMs) break
      readEarly({ startMs, endMs })
    }
    return result
  }
}

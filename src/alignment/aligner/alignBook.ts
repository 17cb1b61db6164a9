import type { TimeSpan } from '../markers/model'
import { PartAligner, type Part } from './partAligner'
import { nextSpan, totalMs, withDone } from './schedule'
import type { AlignmentJob, AlignmentRun, DoneSpan } from './types'

/** A text is refused when it is in none of this many excerpts from all over the audio. */
const MOST_SAMPLES = 10

/** The middle of the longest stretch that has not been tried. */
function furthestFromTried(tried: readonly TimeSpan[], whole: TimeSpan): number {
  const edges = [
    whole.startMs,
    ...tried.flatMap(({ startMs, endMs }) => [startMs, endMs]),
    whole.endMs,
  ]
  let widest = 0
  for (let i = 2; i < edges.length; i += 2) {
    if (edges[i + 1] - edges[i] > edges[widest + 1] - edges[widest]) widest = i
  }
  return (edges[widest] + edges[widest + 1]) / 2
}

/** Aligns a book's audio with its text, part by part, starting with what is being heard. */
export async function* alignBook(job: AlignmentJob): AlignmentRun {
  const { audio, hints, redo } = job
  const whole = {
    startMs: Math.max(0, redo?.startMs ?? 0),
    endMs: Math.min(audio.durationMs, redo?.endMs ?? Infinity),
  }
  const aligner = new PartAligner(job)
  const earlier = job.resume?.done ?? []
  let done: DoneSpan[] = redo ? [] : earlier
  let isMatched = done.length > 0
  let tried: DoneSpan[] = []

  async function alignNear(atMs: number, skipped: DoneSpan[]): Promise<Part | undefined> {
    const chapter = hints?.chapters.find(({ startMs, endMs }) => startMs <= atMs && atMs < endMs)
    const todo = nextSpan(skipped, whole, atMs, chapter)
    const before = skipped.find(({ endMs }) => endMs === todo?.startMs)
    return todo && aligner.align(todo, before)
  }

  for (let samples = 1; ; samples++) {
    const heardMs = redo ? whole.startMs : (job.heardMs?.() ?? 0)
    const isSampling = !isMatched && samples > 2
    const part = await alignNear(
      isSampling ? furthestFromTried(tried, whole) : heardMs,
      isMatched ? done : tried,
    )
    if (!part) return isMatched ? 'aligned' : 'notMatching'
    const { markers, ...span } = part
    isMatched ||= markers.length > 0
    if (!isMatched) {
      if (samples === MOST_SAMPLES) return 'notMatching'
      tried = withDone(tried, span)
      continue
    }
    done = withDone(done, span)
    const resume = { done: redo ? earlier : done }
    yield {
      startMs: span.startMs,
      endMs: span.endMs,
      markers,
      doneMs: totalMs(resume.done),
      resume,
    }
  }
}

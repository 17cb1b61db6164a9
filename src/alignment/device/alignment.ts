import { companions } from '@/companion/companions'
import { books } from '@/library/books'
import type { Book } from '@/library/model'
import type { Pin } from '../pairing/hints'
import { inTurn, jobOf, jobs, updateJob, type Job } from './jobs'
import { alignmentSettings } from './settings'

const REDO_BEFORE_PIN_MS = 2 * 60_000
const REDO_AFTER_PIN_MS = 5 * 60_000

const command = (work: () => Promise<void>) =>
  inTurn(async () => {
    await Promise.all([jobs.load(), companions.load()])
    await work()
  })

async function enqueue(bookId: string, earlier: Job | undefined) {
  const companion = companions.get(bookId)
  if (!companion) return
  await jobs.save({
    ...(earlier ?? { bookId, epubPath: companion.epubPath, doneMs: 0, complete: false, redo: [] }),
    state: 'queued',
    problem: undefined,
    askedAt: Date.now(),
  })
}

/** Starts, or goes on from the last finished part. A streamed book waits for its download. */
export const startAlignment = (bookId: string) =>
  command(() => {
    const job = jobOf(bookId)
    return enqueue(bookId, job?.state === 'finished' ? undefined : job)
  })

/** Starts unless the user has turned that off, or this EPUB already has a job. */
export const alignAutomatically = (bookId: string) =>
  command(async () => {
    if (alignmentSettings.get().automatic && !jobOf(bookId)) await enqueue(bookId, undefined)
  })

export const pauseAlignment = (bookId: string) =>
  command(async () => {
    if (jobOf(bookId)?.state === 'queued') await updateJob(bookId, { state: 'paused' })
  })

/** Forgets the job. Once this resolves, it writes nothing more. */
export const cancelAlignment = (bookId: string) => command(() => jobs.remove(bookId))

/** Markers that the device made for an earlier EPUB are kept without their job. */
function jobOfKeptMarkers({ id: bookId, durationMs }: Book): Job | undefined {
  const companion = companions.get(bookId)
  if (companion?.alignmentSource !== 'local') return undefined
  return {
    bookId,
    epubPath: companion.epubPath,
    state: 'finished',
    askedAt: 0,
    doneMs: durationMs,
    resume: { done: [{ startMs: 0, endMs: durationMs }] },
    complete: true,
    redo: [],
  }
}

/** Aligns the stretch around a pin again. A book with nothing aligned yet starts over with it. */
export const realignAround = (bookId: string, { atMs }: Pick<Pin, 'atMs'>) =>
  command(() => {
    const book = books.get(bookId)
    const job = jobOf(bookId) ?? (book && jobOfKeptMarkers(book))
    if (!job?.resume || !book) return enqueue(bookId, undefined)
    const stretch = {
      startMs: Math.max(0, atMs - REDO_BEFORE_PIN_MS),
      endMs: Math.min(book.durationMs, atMs + REDO_AFTER_PIN_MS),
    }
    return enqueue(bookId, { ...job, redo: [stretch, ...job.redo] })
  })

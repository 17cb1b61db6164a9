import * as v from 'valibot'
import { companions } from '@/companion/companions'
import { createQueue } from '@/lib/queue'
import { createStore } from '@/lib/store'
import { database } from '@/storage/database'
import { ResumeSchema, TimeSpanSchema } from './protocol'

const JobSchema = v.object({
  bookId: v.string(),
  /** The attachment that the job belongs to. */
  epubPath: v.string(),
  /** A stopped job has a `problem`, and waits for the user as a paused one does. */
  state: v.picklist(['queued', 'paused', 'stopped', 'finished']),
  problem: v.optional(v.string()),
  askedAt: v.number(),
  doneMs: v.number(),
  resume: v.optional(ResumeSchema),
  /** The whole book has been through the aligner once. */
  complete: v.boolean(),
  /** Stretches to align again, which go before the rest. */
  redo: v.array(TimeSpanSchema),
})
export type Job = v.InferOutput<typeof JobSchema>

export const jobs = database.collection({
  name: 'alignmentJob',
  schema: JobSchema,
  keyOf: (job) => job.bookId,
})

/** A job for an EPUB that has since been replaced or removed counts as none. */
export function jobOf(bookId: string): Job | undefined {
  const job = jobs.get(bookId)
  return job?.epubPath === companions.get(bookId)?.epubPath ? job : undefined
}

export async function updateJob(bookId: string, change: Partial<Job>) {
  const job = jobOf(bookId)
  if (job) await jobs.save({ ...job, ...change })
}

/** The job that has the page. `audioMsPerMs` is its pace, known from its second part on. */
export interface Running {
  bookId: string
  audioMsPerMs?: number
}

export const running = createStore<Running | undefined>(undefined)

/** Every change to a job and its markers takes a turn, so that none lands after a cancel. */
export const inTurn = createQueue()

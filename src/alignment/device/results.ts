import { companions } from '@/companion/companions'
import type { AlignedPart } from '../aligner/types'
import { replaceMarkersBetween } from '../markers/markerStore'
import { jobOf, updateJob, type Job } from './jobs'
import type { Ending } from './protocol'

const BY_CHAPTER = 'read-along by chapter only'

/** Markers go first: after a kill between the two writes, the part is only aligned twice. */
export async function storePart({ bookId, epubPath }: Job, part: AlignedPart) {
  const { startMs, endMs, markers, doneMs, resume } = part
  await replaceMarkersBetween(bookId, epubPath, { startMs, endMs }, markers)
  await updateJob(bookId, { doneMs, resume })
}

function statusAfter({ outcome, cause }: Ending) {
  if (outcome === 'aligned') {
    const alignmentNote = cause && `Part of the audio could not be decoded (${cause})`
    return { alignmentStatus: 'aligned', alignmentSource: 'local', alignmentNote } as const
  }
  const alignmentNote =
    outcome === 'notMatching'
      ? `This EPUB does not match this audio; ${BY_CHAPTER}`
      : `This audio could not be decoded (${cause}); ${BY_CHAPTER}`
  return { alignmentStatus: 'failed', alignmentSource: undefined, alignmentNote } as const
}

/** Records how a run ended. One that redid a stretch leaves the book's status as it is. */
export async function storeEnding(bookId: string, ending: Ending) {
  const job = jobOf(bookId)
  const companion = companions.get(bookId)
  if (!job || !companion) return
  if (ending.outcome === 'broken') {
    await updateJob(bookId, { state: 'stopped', problem: ending.cause })
  } else if (job.redo.length > 0) {
    const redo = job.redo.slice(1)
    const state = job.complete && redo.length === 0 ? 'finished' : job.state
    await updateJob(bookId, { redo, state })
  } else {
    await companions.save({ ...companion, ...statusAfter(ending) })
    await updateJob(bookId, { state: 'finished', complete: true })
  }
}

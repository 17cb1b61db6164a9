import * as v from 'valibot'
import { companions, withEpub, type Companion } from '@/companion/companions'
import { books } from '@/library/books'
import { database } from '@/storage/database'
import { inTurn, jobs } from '../device/jobs'
import { fitMarkers } from '../markers/fitMarkers'
import { SourceSchema, type MarkerSource } from '../markers/markerFiles'
import { removeStrayMarkers, replaceMarkers, withMarkers } from '../markers/markerStore'
import type { Marker } from '../markers/model'

type Attachment = Pick<Companion, 'bookId' | 'epubPath'>
type Status = Pick<Companion, 'alignmentStatus' | 'alignmentSource' | 'alignmentNote'>

/** Undefined once the EPUB has been replaced or removed. */
export function stillAttached({ bookId, epubPath }: Attachment) {
  const now = companions.get(bookId)
  return now?.epubPath === epubPath ? now : undefined
}

export async function setStatus(companion: Attachment, status: Status) {
  const now = stillAttached(companion)
  const cleared = { alignmentSource: undefined, alignmentNote: undefined }
  if (now) await companions.save({ ...now, ...cleared, ...status })
}

const ChangeSchema = v.object({
  bookId: v.string(),
  epubPath: v.string(),
  source: SourceSchema,
  note: v.optional(v.string()),
  /** The first page of the markers before the change. New markers have new pages. */
  oldPage: v.optional(v.string()),
})
type Change = v.InferOutput<typeof ChangeSchema>

/** Written before markers are replaced, so that the next start can finish after a kill. */
const changes = database.collection({
  name: 'markerChange',
  schema: ChangeSchema,
  keyOf: ({ bookId }) => bookId,
})

const firstPageOf = (bookId: string) => withMarkers(bookId, ({ pages }) => pages.at(0)?.name)

/** Makes the job and the status agree with the markers, whether or not they were replaced. */
async function settle(change: Change) {
  const { bookId, source, note, oldPage } = change
  await removeStrayMarkers(bookId)
  const page = await firstPageOf(bookId)
  if (stillAttached(change) && page !== undefined && page !== oldPage) {
    await jobs.remove(bookId)
    await setStatus(change, {
      alignmentStatus: 'aligned',
      alignmentSource: source,
      alignmentNote: note,
    })
  }
  await changes.remove(bookId)
}

/**
 * Makes these the book's markers, in place of any others. The aligner stores nothing meanwhile.
 * `isWanted` is asked once the adoptions before this one have ended.
 */
export const adopt = (
  { bookId, epubPath }: Attachment,
  source: MarkerSource,
  markers: Marker[],
  note?: string,
  isWanted = () => true,
) =>
  inTurn(async () => {
    const change = { bookId, epubPath, source, note, oldPage: await firstPageOf(bookId) }
    if (!stillAttached(change) || !isWanted()) return
    await changes.save(change)
    try {
      await replaceMarkers(bookId, epubPath, source, markers)
    } finally {
      await settle(change)
    }
  })

/** Finishes what a kill cut off. Call it at start-up, before the aligner can store a part. */
export const settleAdoptions = () =>
  inTurn(async () => {
    await Promise.all([changes.load(), companions.load()])
    for (const change of changes.all()) await settle(change)
  })

/** Checks markers that were made elsewhere against the book, and says how many were left out. */
export async function checkAgainst({ bookId }: Companion, markers: Marker[], minShare = 0.9) {
  const durationMs = books.get(bookId)?.durationMs ?? 0
  const fitting = await withEpub(bookId, (epub) => fitMarkers(epub, markers, durationMs, minShare))
  const leftOut = markers.length - fitting.length
  const note = `Left out ${leftOut} of ${markers.length} markers that do not fit this book`
  return { fitting, note: leftOut > 0 ? note : undefined }
}

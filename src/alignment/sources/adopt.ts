import { companions, withEpub, type Companion } from '@/companion/companions'
import { books } from '@/library/books'
import { cancelAlignment } from '../device/alignment'
import { fitMarkers } from '../markers/fitMarkers'
import type { MarkerSource } from '../markers/markerFiles'
import { replaceMarkers } from '../markers/markerStore'
import type { Marker } from '../markers/model'

type Status = Pick<Companion, 'alignmentStatus' | 'alignmentSource' | 'alignmentNote'>

/** Undefined once the EPUB has been replaced or removed. */
export function stillAttached({ bookId, epubPath }: Companion) {
  const now = companions.get(bookId)
  return now?.epubPath === epubPath ? now : undefined
}

export async function setStatus(companion: Companion, status: Status) {
  const now = stillAttached(companion)
  const cleared = { alignmentSource: undefined, alignmentNote: undefined }
  if (now) await companions.save({ ...now, ...cleared, ...status })
}

/** Makes these the book's markers, in place of any others. */
export async function adopt(
  companion: Companion,
  source: MarkerSource,
  markers: Marker[],
  note?: string,
) {
  if (!stillAttached(companion)) return
  await cancelAlignment(companion.bookId)
  await replaceMarkers(companion.bookId, companion.epubPath, source, markers)
  await setStatus(companion, {
    alignmentStatus: 'aligned',
    alignmentSource: source,
    alignmentNote: note,
  })
}

/** Checks markers that were made elsewhere against the book, and says how many were left out. */
export async function checkAgainst({ bookId }: Companion, markers: Marker[], minShare = 0.9) {
  const durationMs = books.get(bookId)?.durationMs ?? 0
  const fitting = await withEpub(bookId, (epub) => fitMarkers(epub, markers, durationMs, minShare))
  const leftOut = markers.length - fitting.length
  const note = `Left out ${leftOut} of ${markers.length} markers that do not fit this book`
  return { fitting, note: leftOut > 0 ? note : undefined }
}

import { companions } from '@/companion/companions'
import { isCfi } from '@/epub/cfi'
import { books } from '@/library/books'
import { markerAtOrBefore } from './markers/findMarker'
import { withMarkers } from './markers/markerStore'
import { isWithin } from './markers/spans'
import { estimateTime } from './pairing/estimate'

export interface PassageTime {
  ms: number
  /** From the length of the text, not from a marker. Say so wherever it is shown. */
  isEstimate: boolean
}

/** When a passage is spoken. Undefined without an EPUB, and for a place that is not recorded. */
export async function timeOfPassage(bookId: string, cfi: string): Promise<PassageTime | undefined> {
  await companions.load()
  if (!companions.get(bookId) || !isCfi(cfi)) return undefined
  const found = await withMarkers(bookId, async (stored) => ({
    ...stored,
    ...(await markerAtOrBefore(stored, cfi)),
  }))
  // Text before the first marker, such as a title page, plays from that marker.
  const markedMs = found?.marker?.startMs ?? found?.pages[0]?.firstStartMs
  const exact = markedMs === undefined ? undefined : { ms: markedMs, isEstimate: false }
  if (exact && (found?.holds || found?.source !== 'local')) return exact

  // While the device is still aligning, the last marker before a passage may be chapters away.
  const estimatedMs = await estimateTime(bookId, cfi)
  if (estimatedMs === undefined) return undefined
  if (exact && isWithin(found?.covered ?? [], estimatedMs)) return exact
  const isRecorded = estimatedMs < (books.get(bookId)?.durationMs ?? 0)
  return isRecorded ? { ms: estimatedMs, isEstimate: true } : undefined
}

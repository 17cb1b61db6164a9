import { cfiEnd, compareCfi } from '@/epub/cfi'
import { lastIndexWhere } from '@/lib/numbers'
import { withMarkers, type StoredMarkers } from './markerStore'
import type { Marker } from './model'
import { indexAtTime, isWithin, litUntilMs } from './spans'

/** Up to `before` markers that have started by `ms`, and up to `after` that have not. */
async function readAround(
  { pages, read }: StoredMarkers,
  ms: number,
  before: number,
  after: number,
) {
  const at = Math.max(
    0,
    lastIndexWhere(pages.length, (index) => pages[index].firstStartMs <= ms),
  )
  let markers = pages[at] ? await read(pages[at]) : []
  const startedCount = () => indexAtTime(markers, ms) + 1
  for (let page = at - 1; page >= 0 && startedCount() < before; page--) {
    markers = [...(await read(pages[page])), ...markers]
  }
  for (let page = at + 1; page < pages.length && markers.length - startedCount() < after; page++) {
    markers = [...markers, ...(await read(pages[page]))]
  }
  return markers.slice(Math.max(0, startedCount() - before), startedCount() + after)
}

export interface MarkersNear {
  markers: Marker[]
  /** False where nothing has been aligned, so that only an estimate can follow the audio. */
  isCovered: boolean
}

export const markersNear = async (
  bookId: string,
  ms: number,
  before: number,
  after: number,
): Promise<MarkersNear> =>
  (await withMarkers(bookId, async (stored) => ({
    markers: await readAround(stored, ms, before, after),
    isCovered: isWithin(stored.covered, ms),
  }))) ?? { markers: [], isCovered: false }

/** The sentence that is being spoken. There is none during speech that is not in the text. */
export async function markerAtTime(bookId: string, ms: number): Promise<Marker | undefined> {
  const [marker, next] = (await markersNear(bookId, ms, 1, 1)).markers
  return marker && marker.startMs <= ms && ms < litUntilMs(marker, next) ? marker : undefined
}

/** The marker that holds a place in the text, or else the last one before it in reading order. */
export async function markerAtOrBefore({ pages, read }: StoredMarkers, cfi: string) {
  // A narrator may read out of order, so the pages' texts may overlap.
  const started = pages.filter((page) => compareCfi(page.firstCfi, cfi) <= 0)
  const around = started.filter((page) => compareCfi(page.lastCfi, cfi) > 0)
  const lastEnded = started
    .filter((page) => !around.includes(page))
    .sort((a, b) => compareCfi(a.lastCfi, b.lastCfi))
    .slice(-1)
  const candidates: Marker[] = []
  for (const page of [...lastEnded, ...around]) {
    candidates.push(...(await read(page)).filter((marker) => compareCfi(marker.cfi, cfi) <= 0))
  }
  candidates.sort((a, b) => compareCfi(a.cfi, b.cfi) || b.startMs - a.startMs)
  const holder = candidates.findLast((marker) => compareCfi(cfi, cfiEnd(marker.cfi)) < 0)
  return { marker: holder ?? candidates.at(-1), holds: holder !== undefined }
}

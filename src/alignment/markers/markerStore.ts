import { companions } from '@/companion/companions'
import { createSignal } from '@/lib/store'
import { createQueue } from '@/lib/queue'
import { wasRemoved } from '@/library/books'
import { folderOf } from '@/library/model'
import { files } from '@/platform/files'
import { DamagedFile } from '@/storage/jsonFile'
import {
  dropDamaged,
  isMarkerFile,
  readIndex,
  readPage,
  removeMarkerFiles,
  removeUnlistedPages,
  writeIndex,
  writePages,
  type MarkerIndex,
  type MarkerSource,
  type Page,
} from './markerFiles'
import type { Marker, TimeSpan } from './model'
import { joinSpans, surroundingsOf, WHOLE_BOOK } from './spans'

/** Gives the book's id. */
export const markersChanged = createSignal<string>()

/** Gives the book's id, when some of its stored markers could not be read and are dropped. */
export const markersDamaged = createSignal<string>()

// A write removes the pages that it replaces, so no read may be halfway through them.
const enqueue = createQueue()

/** Work that meets a damaged file starts again without it. */
const inTurn = <T>(bookId: string, work: () => Promise<T>) =>
  enqueue(async () => {
    for (;;) {
      try {
        return await work()
      } catch (error) {
        if (!(error instanceof DamagedFile && isMarkerFile(bookId, error.path))) throw error
        // Its files have gone with it, and a repair would bring its folder back.
        if (wasRemoved(bookId)) throw error
        markersDamaged.emit(bookId)
        await dropDamaged(bookId, error.path)
        markersChanged.emit(bookId)
      }
    }
  })

export interface StoredMarkers extends MarkerIndex {
  read(page: Page): Promise<Marker[]>
}

async function isAttached(bookId: string, epubPath: string) {
  await companions.load()
  return companions.get(bookId)?.epubPath === epubPath
}

/** Runs `work` on the markers of the attached EPUB. Those of an earlier one count as none. */
export function withMarkers<T>(bookId: string, work: (stored: StoredMarkers) => Promise<T> | T) {
  return inTurn(bookId, async (): Promise<T | undefined> => {
    const index = await readIndex(bookId)
    if (!index || !(await isAttached(bookId, index.epubPath))) return undefined
    return work({ ...index, read: (page) => readPage(bookId, page) })
  })
}

export const hasMarkers = async (bookId: string) =>
  (await withMarkers(bookId, ({ pages }) => pages.length > 0)) ?? false

/** Every marker in the book's folder, whichever EPUB it was made for. */
export const readEveryMarker = (bookId: string) =>
  inTurn(bookId, async () => {
    const index = await readIndex(bookId)
    const markers: Marker[] = []
    for (const page of index?.pages ?? []) markers.push(...(await readPage(bookId, page)))
    return index && { source: index.source, covered: index.covered, markers }
  })

/** Markers that come after their EPUB was replaced, or their book deleted, are dropped. */
function change(
  bookId: string,
  epubPath: string,
  build: () => Promise<Omit<MarkerIndex, 'epubPath'>>,
) {
  return inTurn(bookId, async () => {
    if (!(await isAttached(bookId, epubPath))) return
    await writeIndex(bookId, { ...(await build()), epubPath })
    if (wasRemoved(bookId)) await files.remove(folderOf(bookId))
    markersChanged.emit(bookId)
  })
}

const inTimeOrder = (markers: Marker[]) => [...markers].sort((a, b) => a.startMs - b.startMs)

export const replaceMarkers = (
  bookId: string,
  epubPath: string,
  source: MarkerSource,
  markers: Marker[],
) =>
  change(bookId, epubPath, async () => ({
    source,
    covered: source === 'local' ? [WHOLE_BOOK] : surroundingsOf(markers),
    pages: await writePages(bookId, inTimeOrder(markers)),
  }))

/** Stores a part that was aligned on the device, in place of the markers that start in its span. */
export const replaceMarkersBetween = (
  bookId: string,
  epubPath: string,
  span: TimeSpan,
  markers: Marker[],
) =>
  change(bookId, epubPath, async () => {
    const index = await readIndex(bookId)
    const { pages, covered } = index?.epubPath === epubPath ? index : { pages: [], covered: [] }
    // A marker may start just outside its part; pages must still not overlap.
    const added = inTimeOrder(markers)
    const fromMs = Math.min(span.startMs, added[0]?.startMs ?? Infinity)
    const toMs = Math.max(span.endMs, (added.at(-1)?.startMs ?? 0) + 1)
    const kept: Marker[] = []
    for (const page of pages.filter((p) => p.lastStartMs >= fromMs && p.firstStartMs < toMs)) {
      const stored = await readPage(bookId, page)
      kept.push(...stored.filter(({ startMs }) => startMs < fromMs || startMs >= toMs))
    }
    return {
      source: 'local',
      covered: joinSpans([...covered, span]),
      pages: [
        ...pages.filter((page) => page.lastStartMs < fromMs),
        ...(await writePages(bookId, inTimeOrder([...kept, ...added]))),
        ...pages.filter((page) => page.firstStartMs >= toMs),
      ],
    }
  })

/** Removes the pages that a failed or killed write left behind. */
export const removeStrayMarkers = (bookId: string) =>
  inTurn(bookId, async () => {
    const index = await readIndex(bookId)
    await (index ? removeUnlistedPages(bookId, index) : removeMarkerFiles(bookId))
  })

/** Removes the markers of an EPUB that is no longer attached. */
export const removeOutdatedMarkers = (bookId: string) =>
  inTurn(bookId, async () => {
    const index = await readIndex(bookId)
    if (!index || !(await isAttached(bookId, index.epubPath))) await removeMarkerFiles(bookId)
  })

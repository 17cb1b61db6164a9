import { withEpub, type Companion } from '@/companion/companions'
import { originalSizeOf } from '@/importing/audio/mp3/seekTag'
import { withSource } from '@/lib/bytes'
import { Failure } from '@/lib/failure'
import { books, readContents } from '@/library/books'
import { isStreamed } from '@/library/model'
import { files } from '@/platform/files'
import { spansOf } from '@/player/timeline'
import { alignAutomatically } from '../device/alignment'
import { readEveryMarker, removeOutdatedMarkers } from '../markers/markerStore'
import { MAX_MARKERS } from '../markers/model'
import { adopt, checkAgainst, setStatus, stillAttached } from './adopt'
import { lookUpMarkers } from './lookup'
import { overlayMarkers, type BookAudio } from './overlayMarkers'

/** How many of the old markers must fit a new EPUB. The device can simply align it again. */
const MIN_SHARE_KEPT = 0.5
const MIN_LOCAL_SHARE_KEPT = 0.98

async function readBookAudio(bookId: string): Promise<BookAudio[]> {
  const book = books.get(bookId)
  const contents = await readContents(bookId)
  const spans = spansOf(contents.files)
  const audio: BookAudio[] = []
  for (const [index, { name, path }] of contents.files.entries()) {
    const isHere = book && !isStreamed(book)
    const size = isHere ? await withSource(files.open(path), originalSizeOf) : undefined
    audio.push({ ...spans[index], name, size })
  }
  return audio
}

async function adoptOverlays(companion: Companion): Promise<boolean> {
  const sizes = new Map(companion.narration?.map(({ href, size }) => [href, size]))
  const markers = await withEpub(companion.bookId, async (epub) =>
    epub.spine.some((item) => item.overlayHref)
      ? overlayMarkers(epub, sizes, await readBookAudio(companion.bookId))
      : [],
  )
  if (markers.length > MAX_MARKERS) {
    const alignmentNote = 'This EPUB’s own timings are over the limit of 500,000 markers'
    await setStatus(companion, { alignmentStatus: 'failed', alignmentNote })
  } else if (markers.length > 0) await adopt(companion, 'overlays', markers)
  return markers.length > 0
}

async function adoptEarlierMarkers(companion: Companion): Promise<boolean> {
  const earlier = await readEveryMarker(companion.bookId)
  if (!earlier) return false
  const { source, markers, covered } = earlier
  const minShare = source === 'local' ? MIN_LOCAL_SHARE_KEPT : MIN_SHARE_KEPT
  const wholeMs = (books.get(companion.bookId)?.durationMs ?? 0) * minShare
  const isWhole = covered.some(({ startMs, endMs }) => endMs - startMs >= wholeMs)
  if (source === 'local' && !isWhole) return false
  const kept = await checkAgainst(companion, markers, minShare).catch((error) =>
    error instanceof Failure ? undefined : Promise.reject(error),
  )
  if (kept) await adopt(companion, source, kept.fitting, kept.note)
  return kept !== undefined
}

/** Tries each source of markers in turn for an EPUB that has just been attached. */
export async function searchSources(companion: Companion) {
  if ((await adoptOverlays(companion)) || (await adoptEarlierMarkers(companion))) return
  await removeOutdatedMarkers(companion.bookId)
  if (await lookUpMarkers(companion)) return
  const status = stillAttached(companion)?.alignmentStatus
  if (status === 'pending') await setStatus(companion, { alignmentStatus: 'none' })
  if (status === 'pending' || status === 'none') await alignAutomatically(companion.bookId)
}

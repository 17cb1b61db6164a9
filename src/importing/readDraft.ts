import { Failure } from '@/lib/failure'
import type { PickedFolder } from '@/platform/picking.types'
import { stopIfCancelled, type Watcher } from './cancel'
import { buildChapters } from './chapters'
import { findCover } from './covers'
import { durationOf, type Draft, type DraftFile } from './draft'
import { withEpub } from './epubFacts'
import { authorOf, titleOf } from './naming'
import { readNarratedEpub } from './narratedEpub'
import { inPlayOrder } from './order'
import { readFiles } from './readFiles'
import { causeOf, refusalOf } from './remarks'
import { likeliestEpub, sortPicked } from './selection'

const SAME_LENGTH_SHARE = 0.005
const SHORTEST_DOUBLED_MS = 600_000

/** A folder may hold a book twice: as MP3 files, and as the one M4B that was made from them. */
function withoutSecondCopy(files: DraftFile[]): Pick<Draft, 'files' | 'remarks'> {
  const m4b = files.filter((file) => file.format === 'm4b')
  const mp3 = files.filter((file) => file.format === 'mp3')
  const lengthMs = durationOf(m4b)
  const isDoubled =
    lengthMs >= SHORTEST_DOUBLED_MS &&
    mp3.length > m4b.length &&
    Math.abs(durationOf(mp3) - lengthMs) <= lengthMs * SAME_LENGTH_SHARE
  if (!isDoubled) return { files, remarks: [] }
  const detail = 'They last as long as the M4B beside them, so they seem to be the same book.'
  return { files: m4b, remarks: [{ message: 'The MP3 files were left out', detail }] }
}

async function readPicked(picked: PickedFolder, watcher: Watcher): Promise<Draft> {
  const { audio, unfinished, epubs, images } = sortPicked(picked.files)
  if (audio.length + unfinished.length === 0 && epubs.length === 1) {
    return readNarratedEpub(epubs[0], watcher)
  }
  // One file that was chosen by hand is tried, whatever it is called.
  const isLone = !picked.name && picked.files.length === 1 && unfinished.length === 0
  const read = await readFiles(isLone ? picked.files : audio, watcher)
  const refused = [
    ...read.refused,
    ...unfinished.map(({ path }) => ({ path, reason: 'It is incomplete: still downloading.' })),
  ]
  if (read.files.length === 0) {
    if (refused.length > 0) throw refusalOf(refused)
    throw new Failure('No audio was found', 'Choose an M4B file, or a folder of MP3 files.')
  }
  const single = withoutSecondCopy(read.files)
  const files = inPlayOrder(single.files)
  const title = titleOf(files, picked.name)
  const { cover, remarks } = await findCover(files, images)
  const author = authorOf(files)
  const draft = { title, author, cover, files, refused, remarks: [...single.remarks, ...remarks] }
  const epub = likeliestEpub(epubs, title)
  return epub ? withEpub(draft, epub).catch((error) => withBadEpub(draft, epub.path, error)) : draft
}

function withBadEpub(draft: Draft, path: string, error: unknown): Draft {
  const remark = { message: 'The EPUB was left out', detail: `${path}\n${causeOf(error)}` }
  return { ...draft, remarks: [...draft.remarks, remark] }
}

/** Reads what was picked, and stores nothing. `name` is the folder's, or empty for loose files. */
export async function readDraft(picked: PickedFolder, watcher: Watcher = {}): Promise<Draft> {
  const draft = await readPicked(picked, watcher)
  // Refuses too many chapters before the user has corrected anything.
  buildChapters(draft.files, draft.title)
  stopIfCancelled(watcher.signal)
  return draft
}

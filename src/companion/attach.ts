import * as v from 'valibot'
import { checkPages } from '@/epub/checkPages'
import { openEpub, type Epub } from '@/epub/openEpub'
import { narrationFiles } from '@/epub/overlays'
import { readSectionText } from '@/epub/sentences'
import { buffered } from '@/importing/audio/binary'
import { withSink, type ByteSource } from '@/lib/bytes'
import { asFailure, Failure, unattendedFailures } from '@/lib/failure'
import { createQueue } from '@/lib/queue'
import { createSignal } from '@/lib/store'
import { books, wasRemoved } from '@/library/books'
import { folderOf } from '@/library/model'
import { files } from '@/platform/files'
import { newId } from '@/platform/ids'
import { database } from '@/storage/database'
import { adoptCover, removeStrayCovers } from './adoptCover'
import { companions } from './companions'

export const epubAttached = createSignal<{ bookId: string }>()
/** Once its record and its file have both gone. */
export const epubRemoved = createSignal<{ bookId: string }>()

/** Written before a book's EPUB changes, so that the next start can clear up after a kill. */
const changes = database.collection({
  name: 'companionChange',
  schema: v.object({ bookId: v.string() }),
  keyOf: ({ bookId }) => bookId,
})

const epubFolderOf = (bookId: string) => `${folderOf(bookId)}/epub`

export const hasEpubFile = async (bookId: string) =>
  (await files.list(epubFolderOf(bookId))).length > 0

async function removeUnusedCopies(bookId: string) {
  const folder = epubFolderOf(bookId)
  for (const name of await files.list(folder)) {
    const path = `${folder}/${name}`
    if (path !== companions.get(bookId)?.epubPath) await files.remove(path)
  }
  if (!companions.get(bookId)) epubRemoved.emit({ bookId })
  // The change has been made. If this fails, the next start does it.
  await Promise.allSettled([changes.remove(bookId)])
}

const inTurn = createQueue()

/** One at a time, so that no clearing up meets a copy that is still being written. */
const change = (bookId: string, work: () => Promise<void>) =>
  inTurn(async () => {
    await Promise.all([books.load(), companions.load(), changes.save({ bookId })])
    try {
      await work()
    } finally {
      await removeUnusedCopies(bookId)
    }
  })

const HUGE_PAGE_BYTES = 4 * 2 ** 20

/** A page that exhausts the memory must do so now: once stored, it would at every start. */
async function tryHugePages(epub: Epub) {
  for (const [index, { size }] of epub.spine.entries()) {
    if (size > HUGE_PAGE_BYTES) await readSectionText(epub, index)
  }
}

/**
 * Attaches an EPUB, or replaces the one there. Saving the record is the one step that changes
 * anything, so a failure or a kill leaves the old EPUB or the new one. The caller closes `source`.
 */
export async function attachEpub(bookId: string, source: ByteSource): Promise<void> {
  const epub = await openEpub(buffered(source))
  await checkPages(epub)
  await tryHugePages(epub)
  const audio = (await narrationFiles(epub)).map(({ path, size }) => ({ href: path, size }))
  await change(bookId, async () => {
    const epubPath = `${epubFolderOf(bookId)}/${newId()}.epub`
    await withSink(files.create(epubPath), epub.copyWithoutAudio)
    await companions.save({
      bookId,
      epubPath,
      identifier: epub.identifier,
      title: epub.title,
      narration: audio.length > 0 ? audio : undefined,
      alignmentStatus: 'none',
    })
    if (wasRemoved(bookId)) {
      await files.remove(folderOf(bookId))
      throw new Failure('This book was deleted')
    }
    epubAttached.emit({ bookId })
    await adoptCover(bookId, epub).catch((error) =>
      unattendedFailures.emit(asFailure(error, 'Could not take the EPUB’s cover')),
    )
  })
}

export const removeCompanion = (bookId: string) => change(bookId, () => companions.remove(bookId))

/** Removes the files that a kill left behind. Call it once at start-up. */
export async function tidyCompanions() {
  await changes.load()
  for (const { bookId } of changes.all()) await change(bookId, () => removeStrayCovers(bookId))
}

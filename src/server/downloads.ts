import * as v from 'valibot'
import { createAudioHasher } from '@/importing/audioHash'
import { makeSeekable } from '@/importing/seekable'
import { withSink } from '@/lib/bytes'
import { asFailure, Failure } from '@/lib/failure'
import { formatBytes } from '@/lib/format'
import { createStore } from '@/lib/store'
import { books, readContents, wasRemoved } from '@/library/books'
import { folderOf, isStreamed, type Book } from '@/library/model'
import { storageFull } from '@/platform/fileFailures'
import { files } from '@/platform/files'
import { database } from '@/storage/database'
import { changedOnServer, type ServerApi } from './api'
import { withServer } from './servers'
import { audioFolderOf } from './trackPaths'

export type Download = { doneBytes: number; totalBytes: number; cancel(): void } | Failure

const PROGRESS_STEPS = 200

/** By book: a download that is running, or why the last one failed. */
export const downloads = createStore<Readonly<Record<string, Download | undefined>>>({})

/** Written before the first byte, so that the next start can clear up after a kill. */
const unfinished = database.collection({
  name: 'download',
  schema: v.object({ bookId: v.string() }),
  keyOf: ({ bookId }) => bookId,
})

async function clearUp(bookId: string) {
  const book = books.get(bookId)
  if (wasRemoved(bookId)) await files.remove(folderOf(bookId))
  else if (book && isStreamed(book)) await files.remove(audioFolderOf(bookId))
  await unfinished.remove(bookId)
}

export async function tidyDownloads() {
  await Promise.all([books.load(), unfinished.load()])
  for (const { bookId } of unfinished.all()) if (!downloads.get()[bookId]) await clearUp(bookId)
}

async function fetchAudio(
  api: ServerApi,
  { id, serverItemId = '' }: Book,
  signal: AbortSignal,
  onProgress: (doneBytes: number, totalBytes: number) => void,
) {
  const [{ media }, contents] = await Promise.all([api.item(serverItemId), readContents(id)])
  const namesOnServer = media.tracks.map((track) => track.metadata.filename).join('\n')
  if (namesOnServer !== contents.files.map((file) => file.name).join('\n')) throw changedOnServer()
  const totalBytes = media.tracks.reduce((sum, track) => sum + track.metadata.size, 0)
  if (totalBytes > (await files.freeBytes())) {
    throw storageFull(`This book needs ${formatBytes(totalBytes)}.`)
  }

  const hasher = createAudioHasher()
  let doneBytes = 0
  let shownBytes = -Infinity
  for (const [index, track] of media.tracks.entries()) {
    await withSink(files.create(contents.files[index].path), (sink) =>
      api.track(track, signal, async (piece) => {
        await hasher.add(piece)
        doneBytes += piece.length
        await sink.write(piece)
        if (doneBytes - shownBytes < totalBytes / PROGRESS_STEPS) return
        onProgress((shownBytes = doneBytes), totalBytes)
      }),
    )
    await hasher.endFile()
    await makeSeekable(contents.files[index].path, signal)
  }
  return hasher.finish()
}

/** The book stays a streamed one until its last byte is stored. */
export async function downloadBook(book: Book) {
  const show = (download?: Download) => downloads.set({ ...downloads.get(), [book.id]: download })
  const running = downloads.get()[book.id]
  if (!isStreamed(book) || (running && !(running instanceof Failure))) return

  const controller = new AbortController()
  const cancel = () => controller.abort()
  const stopWatching = books.subscribe(() => books.get(book.id) ?? cancel())
  let failure: Failure | undefined
  show({ doneBytes: 0, totalBytes: 0, cancel })
  try {
    await unfinished.save({ bookId: book.id })
    const audioHash = await withServer(book.serverId, (api) =>
      fetchAudio(api, book, controller.signal, (doneBytes, totalBytes) =>
        show({ doneBytes, totalBytes, cancel }),
      ),
    )
    const latest = books.get(book.id)
    if (latest && !controller.signal.aborted) await books.save({ ...latest, audioHash })
  } catch (error) {
    if (!controller.signal.aborted) failure = asFailure(error, 'The download failed')
  }
  stopWatching()
  await clearUp(book.id).finally(() => show(failure))
}

import { withSink, withSource } from '@/lib/bytes'
import { files } from '@/platform/files'
import { newId } from '@/platform/ids'
import { attachEpub } from './attach'

const FOLDER = 'incoming'
const MAX_BYTES = 2 ** 30

/** Removes what a kill left behind. Call it once at start-up. */
export const tidyIncoming = () => files.remove(FOLDER)

/** Attaches the EPUB that `download` hands over piece by piece. */
export async function attachDownload(
  bookId: string,
  download: (maxBytes: number, take: (piece: Uint8Array) => Promise<void>) => Promise<void>,
) {
  const path = `${FOLDER}/${newId()}.epub`
  try {
    await withSink(files.create(path), (sink) => download(MAX_BYTES, (piece) => sink.write(piece)))
    await withSource(files.open(path), (source) => attachEpub(bookId, source))
  } finally {
    await files.remove(path)
  }
}

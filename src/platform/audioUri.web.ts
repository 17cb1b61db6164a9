import type { AudioUriOf } from './audioUri.types'
import { blobSource } from './blobSource'
import { canDecode } from './codecs'
import { fileAt, files } from './files.web'

const MP3_IN_MP4 = 'mp4a.6B'
/** The file that plays and the next, and those before a jump. A head is about 0.5 MB an hour. */
const KEPT = 4

/** By the file's own address, which changes when the file does. The latest is last. */
const wrapped = new Map<string, string>()

export const audioUriOf: AudioUriOf = async (path, mp4HeadFor) => {
  const plain = await files.uriOf(path)
  let uri = wrapped.get(plain)
  if (!uri) {
    const file = await fileAt(path)
    const head = canDecode(MP3_IN_MP4) && (await mp4HeadFor(blobSource(file)))
    if (!head) return plain
    // A blob refers to the file and copies none of it.
    uri = wrapped.get(plain) ?? URL.createObjectURL(new Blob([head, file], { type: 'audio/mp4' }))
  }
  wrapped.delete(plain)
  wrapped.set(plain, uri)
  for (const [key, old] of [...wrapped].slice(0, -KEPT)) {
    URL.revokeObjectURL(old)
    wrapped.delete(key)
  }
  return uri
}

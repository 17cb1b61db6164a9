import type { AudioUriOf } from './audioUri.types'
import { blobSource } from './blobSource'
import { canDecode } from './codecs'
import { fileAt, files } from './files.web'

const MP3_IN_MP4 = 'mp4a.6B'
/** The file that plays and the next, and those before a jump. A head is about 0.5 MB an hour. */
const KEPT = 4

/** By the file's own address, which changes when the file does. The last asked for is last. */
const wrapped = new Map<string, Promise<string | undefined>>()

async function wrap(...[path, mp4HeadFor]: Parameters<AudioUriOf>) {
  const file = await fileAt(path)
  const head = canDecode(MP3_IN_MP4) && (await mp4HeadFor(blobSource(file)))
  // A blob refers to the file and copies none of it.
  return head ? URL.createObjectURL(new Blob([head, file], { type: 'audio/mp4' })) : undefined
}

export const audioUriOf: AudioUriOf = async (path, mp4HeadFor) => {
  const plain = await files.uriOf(path)
  const wrapping = wrapped.get(plain) ?? wrap(path, mp4HeadFor)
  wrapped.delete(plain)
  wrapped.set(plain, wrapping)
  for (const [key, old] of [...wrapped].slice(0, -KEPT)) {
    wrapped.delete(key)
    void Promise.allSettled([old.then((uri) => uri && URL.revokeObjectURL(uri))])
  }
  try {
    return (await wrapping) ?? plain
  } catch (error) {
    wrapped.delete(plain)
    throw error
  }
}

import { mp4HeadFor } from '@/importing/audio/mp3/mp4Head'
import { Failure } from '@/lib/failure'
import { isStreamed, type AudioFile, type Book, type BookContents } from '@/library/model'
import type { AudioAddress } from '@/platform/audio.types'
import { audioUriOf } from '@/platform/audioUri'
import { files } from '@/platform/files'
import { openStream, type Stream } from '@/server/stream'
import type { DeckOptions } from './deck'

async function localAddress({ path, name }: AudioFile) {
  if (!(await files.exists(path))) throw new Failure('An audio file of this book is missing', name)
  return { uri: await audioUriOf(path, mp4HeadFor) }
}

/** Finds the next file while this one plays, which shortens the gap between them. */
function localAddresses(audioFiles: readonly AudioFile[]): DeckOptions['addressOf'] {
  let ahead: { file: AudioFile; address: AudioAddress } | undefined
  return async (fileIndex, afresh) => {
    const file = audioFiles[fileIndex]
    const address = !afresh && ahead?.file === file ? ahead.address : await localAddress(file)
    const next = audioFiles.at(fileIndex + 1)
    // A next file that is missing is reported when its turn comes.
    void Promise.allSettled([next && localAddress(next)]).then(([found]) => {
      if (next && found.status === 'fulfilled' && found.value) {
        ahead = { file: next, address: found.value }
      }
    })
    return address
  }
}

export function addressesOf(book: Book, contents: BookContents): DeckOptions['addressOf'] {
  if (!isStreamed(book)) return localAddresses(contents.files)
  let stream: Stream | undefined
  return async (fileIndex, afresh) => {
    if (afresh) stream = undefined
    stream ??= await openStream(book)
    return stream.addressOf(contents.files[fileIndex])
  }
}

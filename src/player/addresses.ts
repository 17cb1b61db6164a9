import { Failure } from '@/lib/failure'
import { isStreamed, type AudioFile, type Book, type BookContents } from '@/library/model'
import { files } from '@/platform/files'
import { openStream, type Stream } from '@/server/stream'
import type { DeckOptions } from './deck'

async function localAddress({ path, name }: AudioFile) {
  if (!(await files.exists(path))) throw new Failure('An audio file of this book is missing', name)
  return { uri: await files.uriOf(path) }
}

export function addressesOf(book: Book, contents: BookContents): DeckOptions['addressOf'] {
  if (!isStreamed(book)) return (fileIndex) => localAddress(contents.files[fileIndex])
  let stream: Stream | undefined
  return async (fileIndex, afresh) => {
    if (afresh) stream = undefined
    stream ??= await openStream(book)
    return stream.addressOf(contents.files[fileIndex])
  }
}

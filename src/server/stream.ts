import { Failure } from '@/lib/failure'
import type { AudioFile, Book } from '@/library/model'
import type { AudioAddress } from '@/platform/audio.types'

export interface Stream {
  addressOf(file: AudioFile): AudioAddress
}

/**
 * The player asks when a streamed book first plays, and again after each failed load, because a
 * server's play session can expire. A Failure is shown as it is, and the place is kept.
 */
export async function openStream(book: Book): Promise<Stream> {
  throw new Failure('This book’s server is not connected', book.title)
}

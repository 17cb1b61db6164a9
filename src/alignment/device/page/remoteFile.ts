import type { ByteSource } from '@/lib/bytes'
import { asFailure } from '@/lib/failure'
import { ReadFailure } from '../audio/bookAudio'
import type { Call } from '../calls'
import { MAX_READ_BYTES, type AppCalls, type FileName } from '../protocol'

function refuse(error: unknown): never {
  const { message, detail } = asFailure(error)
  throw new ReadFailure('A file of this book could not be read', detail ?? message)
}

/** One of the book's files, read through the app. */
export async function openRemoteFile(call: Call<AppCalls>, file: FileName): Promise<ByteSource> {
  const size = await call('sizeOf', file).catch(refuse)
  return {
    size,
    async read(offset, wanted) {
      const bytes = new Uint8Array(Math.max(0, Math.min(wanted, size - offset)))
      for (let done = 0; done < bytes.length; done += MAX_READ_BYTES) {
        const length = Math.min(MAX_READ_BYTES, bytes.length - done)
        const piece = call('readBytes', { file, offset: offset + done, length })
        bytes.set(await piece.catch(refuse), done)
      }
      return bytes
    },
    close() {},
  }
}

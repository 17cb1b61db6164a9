import { File, FileMode, Paths } from 'expo-file-system'
import type { ByteSource } from '@/lib/bytes'
import { createQueue } from '@/lib/queue'

export const storedFileAt = (path: string) => new File(Paths.document, path)

/** `File.slice()` would read the whole file, so a phone reads parts through a handle. */
export function openHandle(file: File): ByteSource {
  const handle = file.open(FileMode.ReadOnly)
  const size = handle.size ?? file.size
  // A handle has one cursor, and reads on another thread.
  const inTurn = createQueue()
  return {
    size,
    read: (offset, length) =>
      inTurn(async () => {
        const available = Math.min(length, size - offset)
        if (available <= 0) return new Uint8Array(0)
        handle.offset = offset
        return handle.readBytes(available)
      }),
    close: () => handle.close(),
  }
}

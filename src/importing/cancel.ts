import type { ByteSource } from '@/lib/bytes'

/** How a caller follows long work, and stops it. */
export interface Watcher {
  signal?: AbortSignal
  onProgress?(done: number, total: number): void
}

export class Cancelled extends Error {}

/** React Native's AbortSignal has no `throwIfAborted`. */
export function stopIfCancelled(signal: AbortSignal | undefined) {
  if (signal?.aborted) throw new Cancelled()
}

export const stoppable = (source: ByteSource, signal: AbortSignal | undefined): ByteSource => ({
  size: source.size,
  async read(offset, length) {
    stopIfCancelled(signal)
    return source.read(offset, length)
  },
  close: () => source.close(),
})

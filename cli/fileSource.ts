import { closeSync, fstatSync, openSync, readSync } from 'node:fs'
import type { ByteSource } from '@/lib/bytes'

export function openFileSource(path: string): ByteSource {
  const descriptor = openSync(path, 'r')
  const { size } = fstatSync(descriptor)
  return {
    size,
    async read(offset, length) {
      const bytes = new Uint8Array(Math.max(0, Math.min(length, size - offset)))
      return bytes.subarray(0, readSync(descriptor, bytes, 0, bytes.length, offset))
    },
    close: () => closeSync(descriptor),
  }
}

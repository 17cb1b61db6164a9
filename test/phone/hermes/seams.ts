// Storage, ids and digests in plain JavaScript: the other fakes need Node.
import { sha256 as digest } from '@noble/hashes/sha2.js'
import { concatBytes } from '@noble/hashes/utils.js'
import { bytesSource } from '@/lib/bytes'
import type { FileStore } from '@/platform/files.types'

export { keyValue } from '@test/fakes/keyValue'

let lastId = 0
export const newId = () => `00000000-0000-4000-8000-${String(++lastId).padStart(12, '0')}`
export const sha256 = async (bytes: Uint8Array) => digest(bytes)

const stored = new Map<string, Uint8Array>()
const under = (path: string) =>
  [...stored.keys()].filter((name) => `${name}/`.startsWith(`${path}/`))

export const files: FileStore = {
  open: async (path) => bytesSource(stored.get(path)!),
  async create(path) {
    const pieces: Uint8Array[] = []
    const close = async () => void stored.set(path, concatBytes(...pieces))
    return { write: async (bytes) => void pieces.push(bytes.slice()), close, abort: close }
  },
  readText: async (path) => new TextDecoder().decode(stored.get(path)),
  write: async (path, data) =>
    void stored.set(path, typeof data === 'string' ? new TextEncoder().encode(data) : data),
  exists: async (path) => under(path).length > 0,
  list: async (path) => [
    ...new Set(under(path).map((name) => name.slice(path.length + 1).split('/')[0])),
  ],
  remove: async (path) => under(path).forEach((name) => stored.delete(name)),
  uriOf: async (path) => path,
  freeBytes: async () => Infinity,
}

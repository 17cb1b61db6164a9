import { bytesSource } from '@/lib/bytes'
import type { FileStore } from '@/platform/files.types'

export function createMemoryFiles(stored = new Map<string, Buffer>()) {
  const under = (path: string) =>
    [...stored.keys()].filter((name) => name === path || name.startsWith(`${path}/`))
  const bytesAt = (path: string) => {
    if (!stored.has(path)) throw new Error(`No such file: ${path}`)
    return stored.get(path)
  }
  const store: FileStore = {
    open: async (path) => bytesSource(new Uint8Array(bytesAt(path))),
    async create(path) {
      stored.set(path, Buffer.alloc(0))
      return {
        write: async (bytes) => void stored.set(path, Buffer.concat([bytesAt(path), bytes])),
        close: async () => {},
        abort: async () => {},
      }
    },
    readText: async (path) => bytesAt(path).toString(),
    write: async (path, data) => void stored.set(path, Buffer.from(data)),
    move: async (from, to) => void stored.set(to, bytesAt(from)).delete(from),
    exists: async (path) => under(path).length > 0,
    list: async (path) => [
      ...new Set(under(path).map((name) => name.slice(path.length + 1).split('/')[0])),
    ],
    remove: async (path) => under(path).forEach((name) => stored.delete(name)),
    uriOf: async (path) => `memory://${path}`,
    freeBytes: async () => Infinity,
  }
  return Object.assign(store, { stored })
}

export const files = createMemoryFiles()

import { Directory, FileMode, Paths } from 'expo-file-system'
import { createQueue } from '@/lib/queue'
import { storageFull } from './fileFailures'
import { openHandle, storedFileAt } from './fileHandle'
import type { FileStore } from './files.types'

const DRAFT = '.draft'
const READY = '.ready'
/** iOS words its errors in the user's language, so a full disk is told by what is left. */
const NEARLY_FULL_BYTES = 32 * 1024 * 1024

const inTurn = createQueue()

async function writing<T>(work: () => T | Promise<T>): Promise<T> {
  try {
    return await work()
  } catch (error) {
    const isFull = /ENOSPC/.test(String(error)) || Paths.availableDiskSpace < NEARLY_FULL_BYTES
    throw isFull ? storageFull() : error
  }
}

function createEmpty(path: string) {
  const file = storedFileAt(path)
  file.create({ intermediates: true, overwrite: true })
  return file
}

/** A move removes the old file first. If the app was killed just then, this ends the move. */
function settled(path: string) {
  const file = storedFileAt(path)
  const ready = storedFileAt(path + READY)
  if (!file.exists && ready.exists) ready.moveSync(file)
  return file
}

function removeEntry(path: string) {
  const { exists, isDirectory } = Paths.info(Paths.join(Paths.document, path))
  if (exists) (isDirectory ? new Directory(Paths.document, path) : storedFileAt(path)).delete()
}

async function replace(path: string, data: string | Uint8Array) {
  try {
    const draft = createEmpty(path + DRAFT)
    await draft.write(data)
    draft.moveSync(storedFileAt(path + READY), { overwrite: true })
    draft.moveSync(storedFileAt(path), { overwrite: true })
  } finally {
    removeEntry(path + DRAFT)
  }
}

export const files: FileStore = {
  open: async (path) => openHandle(settled(path)),
  async create(path) {
    const handle = await writing(() => createEmpty(path).open(FileMode.WriteOnly))
    const close = async () => handle.close()
    return { write: (bytes) => writing(() => handle.writeBytes(bytes)), close, abort: close }
  },
  readText: async (path) => settled(path).text(),
  write: (path, data) => inTurn(() => writing(() => replace(path, data))),
  move: (from, to) =>
    inTurn(async () => settled(from).moveSync(storedFileAt(to), { overwrite: true })),
  exists: async (path) => settled(path).exists || new Directory(Paths.document, path).exists,
  async list(path) {
    const folder = new Directory(Paths.document, path)
    const names = folder.exists ? folder.list().map((entry) => entry.name) : []
    const whole = names.filter((name) => !name.endsWith(DRAFT))
    return [...new Set(whole.map((name) => name.replace(/\.ready$/, '')))]
  },
  remove: (path) => inTurn(async () => [path + READY, path].forEach(removeEntry)),
  uriOf: async (path) => settled(path).uri,
  freeBytes: async () => Paths.availableDiskSpace,
}

import { createQueue } from '@/lib/queue'
import { blobSource } from './blobSource'
import { storageFull } from './fileFailures'
import type { FileStore } from './files.types'

/** Chromium reports at most this much room, however much there is. */
const LARGEST_REPORTED_BYTES = 10 * 1024 ** 3
/** A file under way: ours, and the one that Chromium keeps beside an open stream. */
const UNFINISHED = /\.(draft|crswap)$/

interface MovableHandle extends FileSystemFileHandle {
  move(folder: FileSystemDirectoryHandle, name: string): Promise<void>
}

const isNamed = (error: unknown, name: string) =>
  error instanceof DOMException && error.name === name

const unlessMissing = <T>(work: Promise<T>, otherwise: T) =>
  work.catch((error) => (isNamed(error, 'NotFoundError') ? otherwise : Promise.reject(error)))

const writing = <T>(work: Promise<T>) =>
  work.catch((error) =>
    Promise.reject(isNamed(error, 'QuotaExceededError') ? storageFull() : error),
  )

async function folderAt(names: string[], create = false) {
  let folder = await navigator.storage.getDirectory()
  for (const name of names) folder = await folder.getDirectoryHandle(name, { create })
  return folder
}

async function placeOf(path: string, create = false) {
  const names = path.split('/')
  return { folder: await folderAt(names.slice(0, -1), create), name: names[names.length - 1] }
}

async function handleAt(path: string, create = false) {
  const { folder, name } = await placeOf(path, create)
  return folder.getFileHandle(name, { create })
}

export const fileAt = async (path: string) => (await handleAt(path)).getFile()

const inTurn = createQueue()
let persistence: Promise<unknown> | undefined
const addresses = new Map<string, string>()

/** An address holds the file as it was, so it goes when the file changes. */
function forgetAddressesUnder(path: string) {
  for (const [file, address] of addresses) {
    if (file !== path && !file.startsWith(`${path}/`)) continue
    URL.revokeObjectURL(address)
    addresses.delete(file)
  }
}

async function replace(path: string, data: string | Uint8Array) {
  const { folder, name } = await placeOf(path, true)
  const draft = (await folder.getFileHandle(`${name}.draft`, { create: true })) as MovableHandle
  try {
    const stream = await draft.createWritable()
    await stream.write(data as string | Uint8Array<ArrayBuffer>)
    await stream.close()
    await draft.move(folder, name)
  } catch (error) {
    await Promise.allSettled([folder.removeEntry(`${name}.draft`)])
    throw error
  }
  forgetAddressesUnder(path)
}

export const files: FileStore = {
  open: async (path) => blobSource(await fileAt(path)),
  async create(path) {
    // Without this a browser may clear the books to make room. It is free to refuse.
    persistence ??= Promise.allSettled([navigator.storage.persist()])
    forgetAddressesUnder(path)
    const stream = await writing(handleAt(path, true).then((handle) => handle.createWritable()))
    return {
      write: (bytes) => writing(stream.write(bytes as Uint8Array<ArrayBuffer>)),
      close: () => writing(stream.close()),
      abort: () => stream.abort(),
    }
  },
  readText: async (path) => (await fileAt(path)).text(),
  write: (path, data) => inTurn(() => writing(replace(path, data))),
  move: (from, to) =>
    inTurn(async () => {
      const { folder, name } = await placeOf(to)
      await ((await handleAt(from)) as MovableHandle).move(folder, name)
      for (const path of [from, to]) forgetAddressesUnder(path)
    }),
  exists: (path) =>
    unlessMissing(
      handleAt(path).then(
        () => true,
        (error) => isNamed(error, 'TypeMismatchError') || Promise.reject(error),
      ),
      false,
    ),
  async list(path) {
    const folder = await unlessMissing(folderAt(path.split('/').filter(Boolean)), undefined)
    const names: string[] = []
    if (folder) for await (const name of folder.keys()) names.push(name)
    return names.filter((name) => !UNFINISHED.test(name))
  },
  remove: (path) =>
    inTurn(() => {
      forgetAddressesUnder(path)
      const removal = placeOf(path).then(({ folder, name }) =>
        folder.removeEntry(name, { recursive: true }),
      )
      return unlessMissing(removal, undefined)
    }),
  async uriOf(path) {
    const file = await fileAt(path)
    const address = addresses.get(path) ?? URL.createObjectURL(file)
    addresses.set(path, address)
    return address
  },
  async freeBytes() {
    const { quota = Infinity, usage = 0 } = await navigator.storage.estimate()
    return quota - usage < LARGEST_REPORTED_BYTES ? quota - usage : Infinity
  },
}

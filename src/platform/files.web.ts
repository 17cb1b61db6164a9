import type { FileStore } from './files.types'

const isMissing = (error: unknown) =>
  error instanceof DOMException && error.name === 'NotFoundError'

const unlessMissing = <T>(work: Promise<T>, otherwise: T) =>
  work.catch((error) => (isMissing(error) ? otherwise : Promise.reject(error)))

async function folderAt(names: string[], create = false) {
  let folder = await navigator.storage.getDirectory()
  for (const name of names) folder = await folder.getDirectoryHandle(name, { create })
  return folder
}

async function handleAt(path: string, create = false) {
  const names = path.split('/')
  const folder = await folderAt(names.slice(0, -1), create)
  return folder.getFileHandle(names[names.length - 1], { create })
}

const fileAt = async (path: string) => (await handleAt(path)).getFile()

export const files: FileStore = {
  async open(path) {
    const file = await fileAt(path)
    return {
      size: file.size,
      read: async (offset, length) =>
        new Uint8Array(await file.slice(offset, offset + length).arrayBuffer()),
      close() {},
    }
  },
  async create(path) {
    const stream = await (await handleAt(path, true)).createWritable()
    return {
      write: (bytes) => stream.write(bytes as Uint8Array<ArrayBuffer>),
      close: () => stream.close(),
      abort: () => stream.abort(),
    }
  },
  readText: async (path) => (await fileAt(path)).text(),
  async write(path, data) {
    const sink = await files.create(path)
    await sink.write(typeof data === 'string' ? new TextEncoder().encode(data) : data)
    await sink.close()
  },
  async exists(path) {
    const names = path.split('/')
    return (await files.list(names.slice(0, -1).join('/'))).includes(names[names.length - 1])
  },
  async list(path) {
    const folder = await unlessMissing(folderAt(path.split('/').filter(Boolean)), undefined)
    const names: string[] = []
    if (folder) for await (const name of folder.keys()) names.push(name)
    return names
  },
  async remove(path) {
    const names = path.split('/')
    const removal = folderAt(names.slice(0, -1)).then((folder) =>
      folder.removeEntry(names[names.length - 1], { recursive: true }),
    )
    await unlessMissing(removal, undefined)
  },
  uriOf: async (path) => URL.createObjectURL(await fileAt(path)),
}

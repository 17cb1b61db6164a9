import { Directory, File, Paths } from 'expo-file-system'
import type { FileStore } from './files.types'

const fileAt = (path: string) => new File(Paths.document, path)

function createEmpty(path: string) {
  const file = fileAt(path)
  file.create({ intermediates: true, overwrite: true })
  return file
}

export const files: FileStore = {
  async open(path) {
    const file = fileAt(path)
    const handle = file.open()
    return {
      size: file.size,
      async read(offset, length) {
        handle.offset = offset
        return handle.readBytes(length)
      },
      close: () => handle.close(),
    }
  },
  async create(path) {
    const handle = createEmpty(path).open()
    const close = async () => handle.close()
    return { write: async (bytes) => handle.writeBytes(bytes), close, abort: close }
  },
  readText: (path) => fileAt(path).text(),
  async write(path, data) {
    const draft = createEmpty(`${path}.draft`)
    await draft.write(data)
    await draft.move(fileAt(path), { overwrite: true })
  },
  exists: async (path) => Paths.info(Paths.document.uri, path).exists,
  async list(path) {
    const folder = new Directory(Paths.document, path)
    return folder.exists ? folder.list().map((entry) => entry.name) : []
  },
  async remove(path) {
    const { exists, isDirectory } = Paths.info(Paths.document.uri, path)
    if (exists) (isDirectory ? new Directory(Paths.document, path) : fileAt(path)).delete()
  },
  uriOf: async (path) => fileAt(path).uri,
}

import { getDocumentAsync, type DocumentPickerAsset } from 'expo-document-picker'
import { Directory, File } from 'expo-file-system'
import { Platform } from 'react-native'
import { Failure } from '@/lib/failure'
import { AccessDenied } from './fileFailures'
import { openHandle, storedFileAt } from './fileHandle'
import type { PickedFile, Picking } from './picking.types'

/** Listing blocks the app, so a whole disk that was picked by mistake is given up early. */
const MAX_FOLDER_ENTRIES = 20_000
/** The one Android provider whose document ids are paths. */
const DEVICE_STORAGE = 'content://com.android.externalstorage.documents/'

async function reading<T>(work: () => T | Promise<T>): Promise<T> {
  try {
    return await work()
  } catch (error) {
    throw /permission|denied|EACCES|SecurityException/i.test(String(error))
      ? new AccessDenied()
      : error
  }
}

const picked = (file: File, path: string, size = file.size): PickedFile => ({
  path,
  size,
  open: () => reading(() => openHandle(file)),
})

function pickedDocument({ uri, name, size }: DocumentPickerAsset): PickedFile {
  const original = picked(new File(uri), name, size ?? undefined)
  if (Platform.OS !== 'ios') return original
  const copy: PickedFile['copy'] = {
    async moveTo(path) {
      const target = storedFileAt(path)
      target.parentDirectory.create({ intermediates: true, idempotent: true })
      await new File(uri).move(target)
    },
    discard() {
      const file = new File(uri)
      if (file.exists) file.delete()
    },
  }
  return { ...original, copy }
}

const showsItsName = ({ uri }: File | Directory) =>
  !uri.startsWith('content://') || uri.startsWith(DEVICE_STORAGE)

// The top folder of an Android volume is called "primary:Audiobooks".
const nameOf = ({ uri, name }: File | Directory) =>
  uri.startsWith(DEVICE_STORAGE) ? name.replace(/^[\w-]+:/, '') : name

function listFolder(root: Directory): PickedFile[] {
  const files: PickedFile[] = []
  const folders = [{ folder: root, prefix: '' }]
  for (const { folder, prefix } of folders) {
    const entries = folder.list()
    if (files.length + folders.length + entries.length > MAX_FOLDER_ENTRIES) {
      throw new Failure('This folder holds too many files', 'A book may have up to 5,000 files.')
    }
    // Other providers use opaque ids; `info()` has their names, in the same order.
    const shownNames = showsItsName(folder) ? undefined : folder.info().files
    entries.forEach((entry, index) => {
      const name = shownNames?.length === entries.length ? shownNames[index] : nameOf(entry)
      if (entry instanceof Directory) folders.push({ folder: entry, prefix: `${prefix}${name}/` })
      else files.push(picked(entry, prefix + name))
    })
  }
  return files
}

const isCancellation = (error: unknown) =>
  error instanceof Error && 'code' in error && /CANCELLED/.test(String(error.code))

export const picking: Picking = {
  async pickFiles(kind) {
    const { assets } = await getDocumentAsync({
      // Systems disagree on the type of an M4B, an EPUB or a font, and grey out what they doubt.
      type: kind === 'image' ? 'image/*' : '*/*',
      multiple: kind === 'audio',
      copyToCacheDirectory: false,
    })
    return (assets ?? []).map(pickedDocument)
  },
  async pickFolder() {
    const folder = await reading(() => Directory.pickDirectoryAsync()).catch((error) =>
      isCancellation(error) ? undefined : Promise.reject(error),
    )
    if (!folder) return undefined
    const name = showsItsName(folder) ? nameOf(folder) : ''
    return { name, files: await reading(() => listFolder(folder)) }
  },
}

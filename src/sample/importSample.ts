import { Asset } from 'expo-asset'
import { startAlignment } from '@/alignment/device/alignment'
import { importFiles } from '@/importing/importFiles'
import { fromBase64 } from '@/lib/base64'
import { bytesSource } from '@/lib/bytes'
import type { Book } from '@/library/model'
import { fileBase64 } from '@/platform/fileBase64'
import type { PickedFile } from '@/platform/picking.types'

async function bundledFile(path: string, module: number): Promise<PickedFile> {
  const asset = await Asset.fromModule(module).downloadAsync()
  const bytes = fromBase64(await fileBase64(asset.localUri ?? asset.uri))
  return { path, size: bytes.length, open: async () => bytesSource(bytes) }
}

/** The sample ships no markers: it is imported and aligned as any other book is. */
export async function importSample(): Promise<Book> {
  const [audio, epub] = await Promise.all([
    bundledFile('guide.m4b', require('../../assets/sample/narration.m4b')),
    bundledFile('guide.epub', require('../../assets/sample/guide.epub')),
  ])
  const book = await importFiles({ audio: [audio], epub })
  await startAlignment(book.id)
  return book
}

import { books } from '@/library/books'
import { folderOf } from '@/library/model'
import { files } from '@/platform/files'
import { newId } from '@/platform/ids'
import { imageTypeOf, notAPicture } from './imageType'
import { coverTooLarge, MAX_COVER_BYTES } from './limits'

/** Each cover gets a new path, since images are cached by address. The caller removes the old. */
export async function saveCover(bookId: string, bytes: Uint8Array): Promise<string> {
  if (bytes.length > MAX_COVER_BYTES) throw coverTooLarge()
  const type = imageTypeOf(bytes)
  if (!type) throw notAPicture()
  const path = `${folderOf(bookId)}/cover-${newId()}.${type}`
  await files.write(path, bytes)
  return path
}

export async function removeUnlessCover(bookId: string, path: string | undefined) {
  if (path && path !== books.get(bookId)?.coverPath) await files.remove(path)
}

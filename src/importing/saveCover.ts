import { Failure } from '@/lib/failure'
import { folderOf } from '@/library/model'
import { files } from '@/platform/files'
import { newId } from '@/platform/ids'
import { imageTypeOf } from './imageType'
import { coverTooLarge, MAX_COVER_BYTES } from './limits'

/** Each cover gets a new path, since images are cached by address. The caller removes the old. */
export async function saveCover(bookId: string, bytes: Uint8Array): Promise<string> {
  if (bytes.length > MAX_COVER_BYTES) throw coverTooLarge()
  const type = imageTypeOf(bytes)
  if (!type) throw new Failure('This file is not a picture', 'Choose a JPEG, PNG or WebP image.')
  const path = `${folderOf(bookId)}/cover-${newId()}.${type}`
  await files.write(path, bytes)
  return path
}

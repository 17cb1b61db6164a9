import { imageTypeOf } from '@/importing/imageType'
import { coverTooLarge, MAX_COVER_BYTES } from '@/importing/limits'
import { toBase64 } from '@/lib/base64'
import { withSource } from '@/lib/bytes'
import { Failure } from '@/lib/failure'
import { picking } from '@/platform/picking'

/** A picture that the user picks, with an address to preview it. Undefined when they cancel. */
export async function pickCover() {
  const [file] = await picking.pickFiles('image')
  if (!file) return undefined
  try {
    if (file.size > MAX_COVER_BYTES) throw coverTooLarge()
    const bytes = await withSource(file.open(), (source) => source.read(0, source.size))
    const type = imageTypeOf(bytes)
    if (!type) throw new Failure('This file is not a picture', 'Choose a JPEG, PNG or WebP image.')
    return { bytes, uri: `data:image/${type};base64,${toBase64(bytes)}` }
  } finally {
    file.copy?.discard()
  }
}

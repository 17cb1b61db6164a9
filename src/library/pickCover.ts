import { readPickedCover } from '@/importing/covers'
import { pictureUri } from '@/importing/imageType'
import { picking } from '@/platform/picking'

/** A picture that the user picks, with an address to preview it. Undefined when they cancel. */
export async function pickCover() {
  const [file] = await picking.pickFiles('image')
  if (!file) return undefined
  const bytes = await readPickedCover(file).finally(() => file.copy?.discard())
  return { bytes, uri: pictureUri(bytes) }
}

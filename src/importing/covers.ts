import { withSource } from '@/lib/bytes'
import type { PickedFile } from '@/platform/picking.types'
import { pictureAt, type Picture } from './audio/facts'
import type { Draft, DraftFile } from './draft'
import { imageTypeOf, notAPicture } from './imageType'
import { coverTooLarge, MAX_COVER_BYTES } from './limits'
import { rankCovers } from './selection'

/** Of each kind. Every file of a folder tends to hold the same picture, good or bad. */
const MAX_TRIED = 3

/** The first real picture in the tags, or else among the folder's images. */
export async function findCover(
  files: readonly DraftFile[],
  images: readonly PickedFile[],
): Promise<Pick<Draft, 'cover' | 'remarks'>> {
  const tagged = files.flatMap(({ picked, tags }) =>
    tags.cover ? [{ picked, ...tags.cover }] : [],
  )
  const beside = rankCovers(images).map((picked) => ({ picked, ...pictureAt(0, picked.size) }))
  const choices: (Picture & { picked: PickedFile })[] = [tagged, beside].flatMap((kind) =>
    kind.slice(0, MAX_TRIED),
  )
  let remarks: Draft['remarks'] = []
  for (const { picked, size, read } of choices) {
    if (size > MAX_COVER_BYTES) {
      remarks = [{ message: 'A cover was left out', detail: coverTooLarge().detail }]
      continue
    }
    const cover = await withSource(picked.open(), read)
    if (imageTypeOf(cover)) return { cover, remarks }
  }
  return { remarks }
}

export async function readPickedCover(picked: PickedFile): Promise<Uint8Array> {
  if (picked.size > MAX_COVER_BYTES) throw coverTooLarge()
  const bytes = await withSource(picked.open(), (source) => source.read(0, source.size))
  if (!imageTypeOf(bytes)) throw notAPicture()
  return bytes
}

import { checkPages } from '@/epub/checkPages'
import { openEpub, type Epub } from '@/epub/openEpub'
import { withSource } from '@/lib/bytes'
import type { PickedFile } from '@/platform/picking.types'
import type { Draft } from './draft'
import { imageTypeOf } from './imageType'
import { MAX_COVER_BYTES } from './limits'

export async function coverOfEpub({ cover, sizeOf, readBytes }: Epub) {
  if (!cover || (sizeOf(cover) ?? Infinity) > MAX_COVER_BYTES) return undefined
  const bytes = await readBytes(cover)
  return imageTypeOf(bytes) ? bytes : undefined
}

/** The draft with this EPUB, which supplies a missing cover or author. A bad one rejects. */
export const withEpub = (draft: Draft, picked: PickedFile): Promise<Draft> =>
  withSource(picked.open(), async (source) => {
    const epub = await openEpub(source)
    await checkPages(epub)
    const own = draft.cover === draft.epubCover ? undefined : draft.cover
    const epubCover = own ? undefined : await coverOfEpub(epub)
    const author = draft.author || epub.author
    return { ...draft, epub: picked, cover: own ?? epubCover, epubCover, author }
  })

import { Failure } from '@/lib/failure'
import { createPacer } from '@/lib/pacer'
import { isBitmapType } from './mediaTypes'
import type { Epub } from './openEpub'

const SAMPLE_LENGTH = 512
/** Random bytes are one in ten such characters; text has next to none. */
const CONTROL_CHARACTERS = /[\x00-\x08\x0e-\x1f]/g
const MAX_CONTROL_SHARE = 0.03

/** Unpacks every page, so that damage is found before the book is kept and not while reading. */
export async function checkPages(epub: Epub): Promise<void> {
  const pace = createPacer()
  for (const href of new Set(epub.spine.map((item) => item.href))) {
    if (href === '' || isBitmapType(epub.mediaTypeOf(href))) continue
    await pace()
    const sample = (await epub.readText(href)).slice(0, SAMPLE_LENGTH)
    const controls = sample.match(CONTROL_CHARACTERS)?.length ?? 0
    if (controls > sample.length * MAX_CONTROL_SHARE) {
      throw new Failure('This EPUB is protected or damaged', `${href} holds no readable text.`)
    }
  }
}

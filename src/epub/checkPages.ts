import { Failure } from '@/lib/failure'
import { createPacer } from '@/lib/pacer'
import { decodeExactly } from './decodeText'
import { isBitmapType } from './mediaTypes'
import type { Epub } from './openEpub'

const SAMPLE_LENGTH = 512
/** Random bytes are one in ten such characters; text has next to none. */
const CONTROL_CHARACTERS = /[\x00-\x08\x0e-\x1f]/g
const MAX_CONTROL_SHARE = 0.03

async function checkText(epub: Epub, href: string) {
  const text = await epub.readText(href)
  const sample = text.slice(0, SAMPLE_LENGTH)
  const controls = sample.match(CONTROL_CHARACTERS)?.length ?? 0
  if (controls > sample.length * MAX_CONTROL_SHARE) {
    throw new Failure('This EPUB is protected or damaged', `${href} holds no readable text.`)
  }
  // A book may hold the replacement character itself.
  if (text.includes('\ufffd') && decodeExactly(await epub.readBytes(href)) === undefined) {
    throw new Failure(
      'This EPUB’s text is in an unknown encoding',
      `${href} is not in UTF-8, and does not name its encoding correctly. ` +
        'Convert the book to EPUB again with a tool such as Calibre.',
    )
  }
}

/** Unpacks every page, so that damage is found before the book is kept and not while reading. */
export async function checkPages(epub: Epub): Promise<void> {
  const pace = createPacer()
  for (const href of new Set([...epub.listings, ...epub.spine.map((item) => item.href)])) {
    if (href === '' || isBitmapType(epub.mediaTypeOf(href))) continue
    await pace()
    await checkText(epub, href)
  }
}

import { companions } from '@/companion/companions'
import { decodeExactly } from '@/epub/decodeText'
import { withSource } from '@/lib/bytes'
import { Failure } from '@/lib/failure'
import type { PickedFile } from '@/platform/picking.types'
import { readMarkerList } from '../markers/readMarkerList'
import { adopt, checkAgainst } from './adopt'

const MAX_FILE_BYTES = 256 * 1024 * 1024

async function readMarkerFile(file: PickedFile) {
  if (file.size > MAX_FILE_BYTES) throw new Failure('This file is over the limit of 256 MiB')
  const text = decodeExactly(await withSource(file.open(), (source) => source.read(0, source.size)))
  if (text === undefined) {
    throw new Failure('This file is not text in UTF-8', 'If it holds markers, save it as UTF-8.')
  }
  return readMarkerList(text)
}

/** Replaces the book's markers with a file's. A file that is refused changes nothing. */
export async function importMarkerFile(bookId: string, file: PickedFile) {
  const companion = companions.get(bookId)
  if (!companion) throw new Failure('Attach an EPUB first')
  const { fitting, note } = await checkAgainst(companion, await readMarkerFile(file))
  await adopt(companion, 'file', fitting, note)
}

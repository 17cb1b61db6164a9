import { companions } from '@/companion/companions'
import { decodeText } from '@/epub/decodeText'
import { withSource } from '@/lib/bytes'
import { Failure } from '@/lib/failure'
import type { PickedFile } from '@/platform/picking.types'
import { readMarkerList } from '../markers/readMarkerList'
import { adopt, checkAgainst } from './adopt'

const MAX_FILE_BYTES = 256 * 1024 * 1024

/** Replaces the book's markers with a file's. A file that is refused changes nothing. */
export async function importMarkerFile(bookId: string, file: PickedFile) {
  const companion = companions.get(bookId)
  if (!companion) throw new Failure('Attach an EPUB first')
  if (file.size > MAX_FILE_BYTES) throw new Failure('This file is over the limit of 256 MiB')
  const bytes = await withSource(file.open(), (source) => source.read(0, source.size))
  const { fitting, note } = await checkAgainst(companion, await readMarkerList(decodeText(bytes)))
  await adopt(companion, 'file', fitting, note)
}

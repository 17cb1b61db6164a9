import type { ByteSource } from '@/lib/bytes'
import { findFrame } from './frames'
import type { Stream } from './length'
import { readLeadingTags } from './readMp3'
import { readTrailingTags } from './trailingTags'

/** The frames between a file's tags, as a player finds them. The first may be a VBR header. */
export async function findStream(source: ByteSource, most?: number): Promise<Stream | undefined> {
  const leading = await readLeadingTags(source)
  const { end } = await readTrailingTags(source, leading.end)
  const found = await findFrame(source, leading.end, end, most)
  return found && { first: found.frame, start: found.offset, end }
}

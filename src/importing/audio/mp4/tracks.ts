import type { ByteSource } from '@/lib/bytes'
import { charsAt } from '../binary'
import { bytesOf, childOf, childrenOf, fieldsOf, named, type Box } from './boxes'
import { readSampleTables, type SampleTables } from './tables'

export interface Track {
  id: number
  /** `soun` for audio; `text` or `sbtl` for chapter titles. */
  handler: string
  ticksPerSecond: number
  /** The first sample description, whose type names the codec or the DRM scheme. */
  entry?: Box
  tables: SampleTables
  chapterTrackIds: number[]
  editList?: Box
}

/** The ticks per second of a movie header or a media header. */
export async function readTickRate(source: ByteSource, header: Box | undefined) {
  const fields = await fieldsOf(source, header, 24)
  return fields.getUint32(fields.getUint8(0) === 1 ? 20 : 12)
}

export async function readTrack(source: ByteSource, trak: Box): Promise<Track> {
  const parts = await childrenOf(source, trak)
  const header = await fieldsOf(source, named(parts, 'tkhd'), 24)
  const editList = await childOf(source, named(parts, 'edts'), 'elst')
  const links = await fieldsOf(source, await childOf(source, named(parts, 'tref'), 'chap'), 64)
  const media = await childrenOf(source, named(parts, 'mdia'))
  const ticksPerSecond = await readTickRate(source, named(media, 'mdhd'))
  const handler = charsAt(await bytesOf(source, named(media, 'hdlr'), 12), 8, 4)
  const tableBoxes = await childrenOf(source, await childOf(source, named(media, 'minf'), 'stbl'))
  return {
    ticksPerSecond,
    id: header.getUint32(header.getUint8(0) === 1 ? 20 : 12),
    handler,
    entry: (await childrenOf(source, named(tableBoxes, 'stsd'), 8))[0],
    tables: await readSampleTables(source, tableBoxes),
    chapterTrackIds: Array.from({ length: links.byteLength >> 2 }, (_, n) =>
      links.getUint32(n * 4),
    ),
    editList,
  }
}

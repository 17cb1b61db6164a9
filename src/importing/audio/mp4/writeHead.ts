import { joinBytes } from '@/lib/bytes'

export interface Mp4Layout {
  /** A sample description, the box which names the codec and holds its settings. */
  description: Uint8Array
  ticksPerSecond: number
  /** Each packet's bytes. */
  sizes: readonly number[]
  /** Each run of packets that last the same. */
  lengths: readonly { count: number; ticks: number }[]
  /** Each run of packets that lie end to end, with its place in the data. */
  chunks: readonly { count: number; offset: number }[]
  dataBytes: number
}

const ascii = (text: string) => Uint8Array.from(text, (letter) => letter.charCodeAt(0))

export function words(values: readonly number[]) {
  const view = new DataView(new ArrayBuffer(values.length * 4))
  values.forEach((value, index) => view.setUint32(index * 4, value))
  return new Uint8Array(view.buffer)
}

export function box(type: string, ...body: Uint8Array[]) {
  const size = body.reduce((sum, piece) => sum + piece.length, 8)
  return joinBytes([words([size]), ascii(type), ...body])
}

const fields = (type: string, values: readonly number[]) => box(type, words(values))

const FIXED_ONE = 0x1_0000
const FULL_VOLUME = 0x100_0000
const IDENTITY = [FIXED_ONE, 0, 0, 0, FIXED_ONE, 0, 0, 0, 0x4000_0000]
const NO_LANGUAGE = 0x55c4_0000

/** All of an MP4 file with one audio track, up to where its data starts. */
export function writeMp4Head(layout: Mp4Layout) {
  const { description, ticksPerSecond, sizes, lengths, chunks, dataBytes } = layout
  const ticks = lengths.reduce((sum, run) => sum + run.count * run.ticks, 0)
  const clock = [0, 0, 0, ticksPerSecond, ticks]
  const fileType = box('ftyp', ascii('M4A '), words([0]), ascii('M4A isommp42'))
  const header = [...clock, FIXED_ONE, FULL_VOLUME, 0, 0, ...IDENTITY, 0, 0, 0, 0, 0, 0, 2]
  const inThisFile = box('dinf', box('dref', words([0, 1]), fields('url ', [1])))
  const packetSizes = box('stsz', words([0, 0, sizes.length]), words(sizes))

  function head(dataOffset: number) {
    const tables = box(
      'stbl',
      box('stsd', words([0, 1]), description),
      fields('stts', [0, lengths.length, ...lengths.flatMap((run) => [run.count, run.ticks])]),
      fields('stsc', [
        0,
        chunks.length,
        ...chunks.flatMap((run, index) => [index + 1, run.count, 1]),
      ]),
      packetSizes,
      fields('stco', [0, chunks.length, ...chunks.map((run) => dataOffset + run.offset)]),
    )
    const media = box(
      'mdia',
      fields('mdhd', [...clock, NO_LANGUAGE]),
      box('hdlr', words([0, 0]), ascii('soun'), new Uint8Array(13)),
      box('minf', fields('smhd', [0, 0]), inThisFile, tables),
    )
    const trackHeader = [3, 0, 0, 1, 0, ticks, 0, 0, 0, FULL_VOLUME, ...IDENTITY, 0, 0]
    const movie = box(
      'moov',
      fields('mvhd', header),
      box('trak', fields('tkhd', trackHeader), media),
    )
    return joinBytes([fileType, movie, words([8 + dataBytes]), ascii('mdat')])
  }

  // The offsets count from the file's start, and do not change the head's length.
  return head(head(0).length)
}

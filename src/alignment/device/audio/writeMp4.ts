import { joinBytes } from './track'

export interface Mp4Clip {
  /** The source's sample description, a box which names the codec and holds its settings. */
  description: Uint8Array
  ticksPerSecond: number
  packets: readonly { size: number; ticks: number }[]
  data: Uint8Array
}

const ascii = (text: string) => Uint8Array.from(text, (letter) => letter.charCodeAt(0))

function words(values: readonly number[]) {
  const view = new DataView(new ArrayBuffer(values.length * 4))
  values.forEach((value, index) => view.setUint32(index * 4, value))
  return new Uint8Array(view.buffer)
}

function box(type: string, ...body: Uint8Array[]) {
  const size = body.reduce((sum, piece) => sum + piece.length, 8)
  return joinBytes([words([size]), ascii(type), ...body])
}

const fields = (type: string, values: readonly number[]) => box(type, words(values))

const FIXED_ONE = 0x1_0000
const FULL_VOLUME = 0x100_0000
const IDENTITY = [FIXED_ONE, 0, 0, 0, FIXED_ONE, 0, 0, 0, 0x4000_0000]
const NO_LANGUAGE = 0x55c4_0000

/**
 * The packets as an MP4 file with one track and one chunk. The codec's settings are copied unread,
 * so it suits whatever the browser can decode: AAC, HE-AAC, and on iOS Apple Lossless.
 */
export function writeMp4({ description, ticksPerSecond, packets, data }: Mp4Clip) {
  const ticks = packets.reduce((sum, packet) => sum + packet.ticks, 0)
  const clock = [0, 0, 0, ticksPerSecond, ticks]
  const fileType = box('ftyp', ascii('M4A '), words([0]), ascii('M4A isommp42'))
  const header = [...clock, FIXED_ONE, FULL_VOLUME, 0, 0, ...IDENTITY, 0, 0, 0, 0, 0, 0, 2]
  const inThisFile = box('dinf', box('dref', words([0, 1]), fields('url ', [1])))

  function movie(dataOffset: number) {
    const tables = box(
      'stbl',
      box('stsd', words([0, 1]), description),
      fields('stts', [0, packets.length, ...packets.flatMap((packet) => [1, packet.ticks])]),
      fields('stsc', [0, 1, 1, packets.length, 1]),
      fields('stsz', [0, 0, packets.length, ...packets.map((packet) => packet.size)]),
      fields('stco', [0, 1, dataOffset]),
    )
    const media = box(
      'mdia',
      fields('mdhd', [...clock, NO_LANGUAGE]),
      box('hdlr', words([0, 0]), ascii('soun'), new Uint8Array(13)),
      box('minf', fields('smhd', [0, 0]), inThisFile, tables),
    )
    const trackHeader = [3, 0, 0, 1, 0, ticks, 0, 0, 0, FULL_VOLUME, ...IDENTITY, 0, 0]
    return box('moov', fields('mvhd', header), box('trak', fields('tkhd', trackHeader), media))
  }

  return joinBytes([fileType, box('mdat', data), movie(fileType.length + 8)])
}

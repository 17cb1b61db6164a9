import { writeMp4Head } from '@/importing/audio/mp4/writeHead'
import { joinBytes } from '@/lib/bytes'

export interface Mp4Clip {
  /** The source's sample description, a box which names the codec and holds its settings. */
  description: Uint8Array
  ticksPerSecond: number
  packets: readonly { size: number; ticks: number }[]
  data: Uint8Array
}

/**
 * The packets as an MP4 file with one track and one chunk. The codec's settings are copied unread,
 * so it suits whatever the browser can decode: AAC, HE-AAC, and on iOS Apple Lossless.
 */
export function writeMp4({ packets, data, ...codec }: Mp4Clip) {
  const head = writeMp4Head({
    ...codec,
    sizes: packets.map(({ size }) => size),
    lengths: packets.map(({ ticks }) => ({ count: 1, ticks })),
    chunks: [{ count: packets.length, offset: 0 }],
    dataBytes: data.length,
  })
  return joinBytes([head, data])
}

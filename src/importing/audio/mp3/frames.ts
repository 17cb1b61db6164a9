import type { ByteSource } from '@/lib/bytes'

export interface Frame {
  /** With its header. */
  size: number
  /** The mean size of frames of this bitrate, which one padding byte now and then makes up. */
  meanSize: number
  bitrateIndex: number
  sampleRate: number
  samples: number
  /** The length of the header and the side information. */
  bodyAt: number
  /** Version, layer and sample rate, which stay the same through a stream. */
  kind: number
}

/** Kilobits a second, by the header's index. */
const BITRATES = {
  mpeg1Layer3: [0, 32, 40, 48, 56, 64, 80, 96, 112, 128, 160, 192, 224, 256, 320],
  mpeg1Layer2: [0, 32, 48, 56, 64, 80, 96, 112, 128, 160, 192, 224, 256, 320, 384],
  mpeg2: [0, 8, 16, 24, 32, 40, 48, 56, 64, 80, 96, 112, 128, 144, 160],
}
const MPEG1_SAMPLE_RATES = [44_100, 48_000, 32_000]
/** By the header's version: MPEG 2.5, reserved, MPEG 2, MPEG 1. */
const RATE_DIVISORS = [4, 0, 2, 1]

export const MAX_FRAME_BYTES = 2881
/** Pictures and other junk hold false headers, but seldom this many that lead to one another. */
const CONFIRMING_FRAMES = 4
const CONFIRMING_BYTES = CONFIRMING_FRAMES * MAX_FRAME_BYTES
const SEARCH_BYTES = 256 * 1024

/** The frame whose header is at `at`, for layers II and III. */
export function frameAt(bytes: Uint8Array, at: number): Frame | undefined {
  if (at + 4 > bytes.length || bytes[at] !== 0xff || bytes[at + 1] < 0xe0) return undefined
  const version = (bytes[at + 1] >> 3) & 3
  const layer = 4 - ((bytes[at + 1] >> 1) & 3)
  const bitrateIndex = bytes[at + 2] >> 4
  const isMpeg1 = version === 3
  const rates = !isMpeg1 ? 'mpeg2' : layer === 3 ? 'mpeg1Layer3' : 'mpeg1Layer2'
  const kilobits = BITRATES[rates][bitrateIndex]
  const sampleRate = MPEG1_SAMPLE_RATES[(bytes[at + 2] >> 2) & 3] / RATE_DIVISORS[version]
  if (!kilobits || !Number.isFinite(sampleRate) || (layer !== 2 && layer !== 3)) return undefined
  const samples = isMpeg1 || layer === 2 ? 1152 : 576
  const meanSize = (samples * kilobits * 125) / sampleRate
  const isMono = bytes[at + 3] >> 6 === 3
  return {
    size: Math.floor(meanSize) + ((bytes[at + 2] >> 1) & 1),
    meanSize,
    bitrateIndex,
    sampleRate,
    samples,
    bodyAt: 4 + (isMpeg1 ? (isMono ? 17 : 32) : isMono ? 9 : 17),
    kind: ((bytes[at + 1] & 0x1e) << 8) | (bytes[at + 2] & 0x0c),
  }
}

export const msOfFrame = (frame: Frame) => (frame.samples * 1000) / frame.sampleRate

/** `endsStream` says that nothing follows these bytes, so that a shorter run will do. */
function isConfirmed(bytes: Uint8Array, start: number, first: Frame, endsStream: boolean) {
  let at = start + first.size
  for (let count = 1; count < CONFIRMING_FRAMES; count++) {
    if (at + 4 > bytes.length) return endsStream && (count > 1 || at === bytes.length)
    const next = frameAt(bytes, at)
    if (next?.kind !== first.kind) return false
    at += next.size
  }
  return true
}

/** The first true frame in these bytes. */
export function frameIn(bytes: Uint8Array, endsStream = false) {
  for (let at = bytes.indexOf(0xff); at >= 0; at = bytes.indexOf(0xff, at + 1)) {
    const frame = frameAt(bytes, at)
    if (frame && isConfirmed(bytes, at, frame, endsStream)) return { frame, offset: at }
  }
  return undefined
}

/** The first true frame from `start` on, in a stream that ends at `end`. */
export async function findFrame(source: ByteSource, start: number, end: number, most = Infinity) {
  for (let at = start, step = 4096; at < Math.min(end, start + most);) {
    const length = Math.min(step + CONFIRMING_BYTES, end - at)
    const found = frameIn(await source.read(at, length), at + length === end)
    if (found) return { frame: found.frame, offset: at + found.offset }
    at += step
    step = Math.min(step * 4, SEARCH_BYTES)
  }
  return undefined
}

import type { ByteSource } from '@/lib/bytes'
import type { AudioLength } from '../facts'
import { findFrame, frameAt, frameIn, MAX_FRAME_BYTES, msOfFrame, type Frame } from './frames'
import { readVbrHeader } from './vbrHeader'

const WALK_BYTES = 1024 * 1024
const PROBE_COUNT = 16
const PROBE_BYTES = 8192
/** Below this, walking every frame costs little more than probing. */
const SMALLEST_PROBED_BYTES = 1024 * 1024
/** Encoders differ by a frame or two on what their count includes. */
const SPARE_FRAMES = 3

export interface Stream {
  first: Frame
  start: number
  end: number
}

/** Told where and when a whole frame starts. */
type FrameVisitor = (offset: number, ms: number, frame: Frame) => void

/** Counts every frame. This is the hot loop of a VBR file without a header. */
export async function walk(source: ByteSource, { start, end }: Stream, visit?: FrameVisitor) {
  let durationMs = 0
  let at = start
  // By the second and third bytes of a header, which decide its size and length.
  const known = new Map<number, Frame | undefined>()
  while (at < end) {
    const bytes = await source.read(at, Math.min(WALK_BYTES, end - at))
    const { length } = bytes
    let offset = 0
    let frame: Frame | undefined
    let isCut = false
    while (offset + 4 <= length && bytes[offset] === 0xff) {
      const key = (bytes[offset + 1] << 8) | bytes[offset + 2]
      frame = known.get(key)
      if (!frame) known.set(key, (frame = frameAt(bytes, offset)))
      if (!frame) break
      isCut = offset + frame.size > length
      if (isCut) break
      visit?.(at + offset, durationMs, frame)
      offset += frame.size
      durationMs += (frame.samples * 1000) / frame.sampleRate
    }
    const isLast = at + length >= end || length === 0
    at += offset
    if (isLast && (isCut || offset + 4 > length)) return { durationMs, endsInFrame: isCut }
    if (isCut || offset + 4 > length) continue
    at = (await findFrame(source, at + 1, end))?.offset ?? end
  }
  return { durationMs, endsInFrame: false }
}

/** Where frames of the first one's bitrate begin and stop in a probe; undefined if any differs. */
async function probe(source: ByteSource, { first }: Stream, at: number) {
  const bytes = await source.read(at, PROBE_BYTES)
  const offset = frameIn(bytes)?.offset
  if (offset === undefined) return undefined
  let next = offset
  while (next + 4 <= bytes.length) {
    const frame = frameAt(bytes, next)
    if (frame?.meanSize !== first.meanSize) return undefined
    next += frame.size
  }
  return { start: at + offset, stop: at + next }
}

/**
 * The length of a constant-bitrate stream, from a few probes. Each must find the first frame's
 * bitrate, at the very byte where that bitrate puts a frame: odd frames before it mostly shift that.
 */
export async function measureConstant(source: ByteSource, stream: Stream) {
  const { first, start, end } = stream
  // The lowest bitrate is also how a VBR file codes silence.
  if (end - start < SMALLEST_PROBED_BYTES || first.bitrateIndex === 1) return undefined
  const stride = (end - start - PROBE_BYTES) / (PROBE_COUNT - 1)
  const places = Array.from({ length: PROBE_COUNT }, (_, n) => start + Math.round(n * stride))
  const probes = await Promise.all(places.map((at) => probe(source, stream, at)))
  // Some encoders never pad.
  const frameSize = [first.meanSize, Math.floor(first.meanSize)].find((size) =>
    probes.every((found) => {
      const frames = found ? (found.start - start) / size : NaN
      return Math.abs(frames - Math.round(frames)) * size <= 2
    }),
  )
  const stop = probes[PROBE_COUNT - 1]?.stop
  if (!frameSize || stop === undefined) return undefined
  const endsInFrame = stop > end
  const frames = Math.round((stop - start) / frameSize) - (endsInFrame ? 1 : 0)
  return { durationMs: frames * msOfFrame(first), endsInFrame, frameSize }
}

async function endsWithAudio(source: ByteSource, { start, end }: Stream) {
  const from = Math.max(start, end - 3 * MAX_FRAME_BYTES)
  return frameIn(await source.read(from, end - from), true) !== undefined
}

/** `hasTrailer` says that a tag follows the audio, which shows that the file's end has arrived. */
export async function readMp3Length(
  source: ByteSource,
  stream: Stream,
  hasTrailer: boolean,
): Promise<AudioLength> {
  const { first, start, end } = stream
  const header = readVbrHeader(await source.read(start, first.size), first)
  const wholeMs = header?.frames && header.frames * msOfFrame(first)
  // A header is believed only if the file has the size that it states: files get cut and joined.
  const surplus = end - start - (header?.bytes ?? NaN)
  const fitsHeader = surplus >= 0 && surplus <= first.size
  if (wholeMs && fitsHeader && (await endsWithAudio(source, stream))) {
    return { durationMs: Math.round(wholeMs) }
  }
  const audio = header ? { ...stream, start: start + first.size } : stream
  const measured = (await measureConstant(source, audio)) ?? (await walk(source, audio))
  const durationMs = Math.round(measured.durationMs)
  if (wholeMs) {
    const isShort = measured.durationMs < wholeMs - SPARE_FRAMES * msOfFrame(first)
    return isShort ? { durationMs, cutShort: { wholeMs: Math.round(wholeMs) } } : { durationMs }
  }
  return measured.endsInFrame && !hasTrailer ? { durationMs, cutShort: {} } : { durationMs }
}

import type { ByteSource } from '@/lib/bytes'
import { buffered } from '../binary'
import { box, words, writeMp4Head } from '../mp4/writeHead'
import { msOfFrame, type Frame } from './frames'
import { walk } from './length'
import { findMp3Stream, variableRateAudio } from './variableRate'

/** Sizes and offsets have 32 bits, and the head needs some room. */
const MAX_FILE_BYTES = 2 ** 32 - 2 ** 28
const MPEG1_AUDIO = 0x6b
const MPEG2_AUDIO = 0x69
const AUDIO_STREAM = 0x15

const commonDivisor = (a: number, b: number): number => (b === 0 ? a : commonDivisor(b, a % b))

const descriptor = (tag: number, body: number[]) => [tag, body.length, ...body]

/** ISO 14496-14's sample description. A decoder takes the true channels from each frame. */
function describe({ sampleRate }: Frame) {
  const codec = sampleRate >= 32_000 ? MPEG1_AUDIO : MPEG2_AUDIO
  const decoder = descriptor(4, [codec, AUDIO_STREAM, ...new Array<number>(11).fill(0)])
  const stream = descriptor(3, [0, 1, 0, ...decoder, ...descriptor(6, [2])])
  const twoChannelsOf16Bits = 0x2_0010
  return box(
    'mp4a',
    words([0, 1, 0, 0, twoChannelsOf16Bits, 0, sampleRate * 0x1_0000]),
    box('esds', words([0]), Uint8Array.from(stream)),
  )
}

/**
 * The bytes that, put before a VBR MP3, make it an MP4 whose tables give every frame's place.
 * Undefined for any other file.
 */
export async function mp4HeadFor(file: ByteSource) {
  const source = buffered(file)
  const stream = file.size <= MAX_FILE_BYTES && (await findMp3Stream(source))
  const audio = stream && (await variableRateAudio(source, stream))
  if (!audio) return undefined
  const { sampleRate, samples } = audio.first
  // A tick for each sample would overflow 32 bits after 25 hours.
  const ticksPerSecond = sampleRate / commonDivisor(sampleRate, samples)
  const ticksAt = (ms: number) => Math.round((ms * ticksPerSecond) / 1000)
  const sizes: number[] = []
  const lengths: { count: number; ticks: number }[] = []
  const chunks: { count: number; offset: number }[] = []
  let lastEnd = -1
  await walk(source, audio, (offset, ms, frame) => {
    const ticks = ticksAt(ms + msOfFrame(frame)) - ticksAt(ms)
    if (lengths.at(-1)?.ticks !== ticks) lengths.push({ count: 0, ticks })
    if (offset !== lastEnd) chunks.push({ count: 0, offset })
    lengths[lengths.length - 1].count++
    chunks[chunks.length - 1].count++
    sizes.push(frame.size)
    lastEnd = offset + frame.size
  })
  if (sizes.length === 0) return undefined
  const description = describe(audio.first)
  return writeMp4Head({ description, ticksPerSecond, sizes, lengths, chunks, dataBytes: file.size })
}

import { charsAt, viewOf } from '../binary'
import type { Frame } from './frames'

const HAS = { frames: 1, bytes: 2, contents: 4, quality: 8 }
const DECODER_DELAY_SAMPLES = 529
export const VBRI_AT = 36

/** What the encoder wrote into a first frame that holds no audio. */
export interface VbrHeader {
  frames?: number
  bytes?: number
  /** What players leave out at the start, where LAME's tag tells them of it. */
  leadInSamples?: number
}

function leadInOf(bytes: Uint8Array, tagAt: number) {
  if (!/^(LAME|Lav[fc])/.test(charsAt(bytes, tagAt, 4)) || tagAt + 23 > bytes.length)
    return undefined
  return (viewOf(bytes).getUint16(tagAt + 21) >> 4) + DECODER_DELAY_SAMPLES
}

/** Reads a Xing, Info or VBRI header from the bytes of a frame. */
export function readVbrHeader(bytes: Uint8Array, frame: Frame): VbrHeader | undefined {
  const view = viewOf(bytes)
  const numberAt = (at: number) => (at + 4 <= bytes.length && view.getUint32(at)) || undefined
  if (charsAt(bytes, VBRI_AT, 4) === 'VBRI') {
    return { bytes: numberAt(VBRI_AT + 10), frames: numberAt(VBRI_AT + 14) }
  }
  // Encoders disagree on whether a frame's checksum moves the header along.
  const at = [0, 2]
    .map((shift) => frame.bodyAt + shift)
    .find((start) => ['Xing', 'Info'].includes(charsAt(bytes, start, 4)))
  if (at === undefined) return undefined
  const flags = numberAt(at + 4) ?? 0
  const shortFields = [HAS.frames, HAS.bytes, HAS.quality].filter((flag) => flags & flag).length
  return {
    leadInSamples: leadInOf(bytes, at + 8 + 4 * shortFields + (flags & HAS.contents ? 100 : 0)),
    frames: flags & HAS.frames ? numberAt(at + 8) : undefined,
    bytes: flags & HAS.bytes ? numberAt(at + (flags & HAS.frames ? 12 : 8)) : undefined,
  }
}

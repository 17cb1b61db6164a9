import type { ByteSource } from '@/lib/bytes'
import { charsAt } from '../binary'
import { MP4_START } from '../readAudioFile'
import { findStream } from './findStream'
import { measureConstant, type Stream } from './length'
import { readVbrHeader, VBRI_AT } from './vbrHeader'

const MAX_JUNK_BYTES = 4 * 1024 * 1024

/** Media3 skips a header only at these exact places, and plays any other first frame as audio. */
function headerNameOf(bytes: Uint8Array, bodyAt: number) {
  const name = charsAt(bytes, bodyAt, 4)
  if (name === 'Xing' || name === 'Info') return name
  return charsAt(bytes, VBRI_AT, 4) === 'VBRI' ? 'VBRI' : undefined
}

/** Undefined for any other kind of file. */
export async function findMp3Stream(source: ByteSource) {
  const isMp4 = MP4_START.test(charsAt(await source.read(0, 8), 0, 8))
  return isMp4 ? undefined : findStream(source, MAX_JUNK_BYTES)
}

/** The frames after any header, unless their bit rate is plainly constant. It reads little. */
export async function variableRateAudio(source: ByteSource, stream: Stream) {
  const { first, start, end } = stream
  const lead = await source.read(start, first.size)
  const header = headerNameOf(lead, first.bodyAt)
  // "Info" is an encoder's word for a constant bit rate. It holds unless files were joined.
  const surplus = end - start - (readVbrHeader(lead, first)?.bytes ?? NaN)
  if (header === 'Info' && surplus <= first.size) return undefined
  // Media3 seeks by a header if there is one, and else by the first frame's stated bit rate.
  if (!header && (await measureConstant(source, stream))?.frameSize === first.meanSize) {
    return undefined
  }
  return header ? { ...stream, start: start + first.size } : stream
}

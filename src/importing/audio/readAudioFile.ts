import type { ByteSource } from '@/lib/bytes'
import { buffered, charsAt } from './binary'
import { CAUSES, Unreadable, type AudioFacts } from './facts'
import { readMp3 } from './mp3/readMp3'
import { readMp4 } from './mp4/readMp4'

export const MP4_START = /^[^]{4}(ftyp|moov|mdat|free|skip|wide)/
const AUDIBLE_START = /^[^]{4}\x57\x90\x75\x36/
const WEB_PAGE_START = /^\s*<(!doctype|html|\?xml)/i
const OTHER_FORMATS = {
  FLAC: /^fLaC/,
  Ogg: /^OggS/,
  WMA: /^\x30\x26\xb2\x75/,
  WebM: /^\x1a\x45/,
  WAV: /^RIFF[^]{4}WAVEfmt [^]{4}[^\x55]/,
}

/** Goes by what the file holds, since its extension is often wrong. */
export async function readAudioFile(file: ByteSource): Promise<AudioFacts> {
  if (file.size === 0) throw new Unreadable(CAUSES.empty)
  const source = buffered(file)
  const start = charsAt(await source.read(0, 32), 0, 32)
  if (AUDIBLE_START.test(start)) throw new Unreadable(CAUSES.drm)
  if (WEB_PAGE_START.test(start)) throw new Unreadable('It is a web page, not audio.')
  const other = Object.entries(OTHER_FORMATS).find(([, signature]) => signature.test(start))
  if (other) throw new Unreadable(`It is ${other[0]} audio. Convert it to M4B or MP3 first.`)
  try {
    return await (MP4_START.test(start) ? readMp4(source) : readMp3(source))
  } catch (error) {
    throw error instanceof RangeError ? new Unreadable(CAUSES.damaged) : error
  }
}

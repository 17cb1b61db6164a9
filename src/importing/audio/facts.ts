import type { ByteSource } from '@/lib/bytes'
import { Failure } from '@/lib/failure'

/** The start of an embedded chapter, within its own file. */
export interface Mark {
  title: string
  startMs: number
}

/** A picture is read only when it is wanted: a folder may hold the same one in every file. */
export interface Picture {
  size: number
  read(source: ByteSource): Promise<Uint8Array>
}

export interface Tags {
  title?: string
  album?: string
  artist?: string
  albumArtist?: string
  track?: number
  disc?: number
  cover?: Picture
}

export interface AudioLength {
  /** How much audio the file really holds. */
  durationMs: number
  /** Present when the file ends early; its header may say how long it was meant to be. */
  cutShort?: { wholeMs?: number }
}

export interface AudioFacts extends AudioLength {
  format: 'm4b' | 'mp3'
  /** As a MIME type's `codecs` names it. */
  codec: string
  tags: Tags
  marks: Mark[]
}

export const UNREADABLE = 'This file is protected or unreadable'

export const CAUSES = {
  empty: 'The file is empty.',
  drm: 'It is protected by DRM, which only its shop’s own app can play.',
  incomplete: 'It is incomplete: its download or copy was cut short before any audio.',
  noIndex: 'It is incomplete: its index is missing, as after a download that was cut short.',
  noAudio: 'It holds no audio.',
  scrambled: 'Its audio is encrypted or damaged.',
  damaged: 'Its structure is damaged.',
  notAudio: 'It is not MP3 or MP4 audio.',
} as const

/** A file that cannot be part of a book. `detail` is the cause. */
export class Unreadable extends Failure {
  constructor(readonly reason: string) {
    super(UNREADABLE, reason)
  }
}

export const pictureAt = (offset: number, size: number): Picture => ({
  size,
  read: (source) => source.read(offset, size),
})

/** The 3 of "3" or "03/12". A preface may be number 0. */
export function ordinalOf(text = '') {
  const ordinal = parseInt(text, 10)
  return Number.isNaN(ordinal) ? undefined : ordinal
}

/** Each tag from the first of these that has it. */
export function mergeTags(...choices: Tags[]): Tags {
  const present = choices
    .flatMap((tags) => Object.entries(tags))
    .filter(([, value]) => value || value === 0)
  return Object.fromEntries(present.reverse())
}

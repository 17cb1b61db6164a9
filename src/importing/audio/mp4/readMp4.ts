import type { ByteSource } from '@/lib/bytes'
import { unlessDamaged } from '../binary'
import { CAUSES, mergeTags, Unreadable, type AudioFacts, type AudioLength } from '../facts'
import { childrenOf, named, type Box } from './boxes'
import { readMp4Marks } from './chapters'
import { isScrambled, readCodec } from './codec'
import { readFragmentLength } from './fragments'
import { readIndexedLength } from './length'
import { readMp4Tags } from './tags'
import { readTickRate, readTrack, type Track } from './tracks'

const MAX_TRACKS = 32

export async function readMovie(source: ByteSource) {
  const file = { type: '', headerStart: 0, start: 0, end: Number.MAX_SAFE_INTEGER }
  const moov = named(await childrenOf(source, file), 'moov')
  if (!moov) throw new Unreadable(CAUSES.noIndex)
  const parts = await childrenOf(source, moov)
  const tracks: Track[] = []
  for (const trak of parts.filter(({ type }) => type === 'trak').slice(0, MAX_TRACKS)) {
    const track = await unlessDamaged(readTrack(source, trak), undefined)
    if (track) tracks.push(track)
  }
  return { moov, parts, tracks }
}

async function readLength(source: ByteSource, moov: Box, parts: Box[], audio: Track) {
  const movieRate = await readTickRate(source, named(parts, 'mvhd'))
  const indexed = await readIndexedLength(source, audio, movieRate)
  const mvex = named(parts, 'mvex')
  const fragments = mvex && (await readFragmentLength(source, moov, mvex, audio))
  const wholeMs = Math.round(indexed.wholeMs + (fragments?.wholeMs ?? 0))
  const durationMs = Math.round(indexed.presentMs + (fragments?.presentMs ?? 0))
  if (durationMs === 0) {
    const listsAudio = wholeMs > 0 || audio.tables.chunks.rows > 0 || moov.end > source.size
    throw new Unreadable(listsAudio ? CAUSES.incomplete : CAUSES.noAudio)
  }
  const length: AudioLength = { durationMs }
  // The fragments that are missing altogether have no stated length.
  if (durationMs < wholeMs || fragments?.endsInIndex) length.cutShort = fragments ? {} : { wholeMs }
  return length
}

/** Reads the boxes that describe the book, and steps over the audio and its long tables. */
export async function readMp4(source: ByteSource): Promise<AudioFacts> {
  const { moov, parts, tracks } = await readMovie(source)
  const audio = tracks.find((track) => track.handler === 'soun' && track.ticksPerSecond > 0)
  if (!audio) {
    const cause = tracks.length > 0 ? CAUSES.noAudio : CAUSES.damaged
    throw new Unreadable(moov.end > source.size ? CAUSES.noIndex : cause)
  }
  const codec = await readCodec(source, audio)
  const length = await readLength(source, moov, parts, audio)
  if (moov.end > source.size) throw new Unreadable(CAUSES.noIndex)
  if (await isScrambled(source, audio, codec)) throw new Unreadable(CAUSES.scrambled)

  const extras: Box[] = []
  for (const userData of parts.filter(({ type }) => type === 'udta').slice(0, MAX_TRACKS)) {
    extras.push(...(await childrenOf(source, userData)))
  }
  const tags = mergeTags(
    await readMp4Tags(source, named(extras, 'meta')),
    await readMp4Tags(source, named(parts, 'meta')),
  )
  const marks = await readMp4Marks(source, audio, tracks, named(extras, 'chpl'))
  return { format: 'm4b', codec, ...length, tags, marks }
}

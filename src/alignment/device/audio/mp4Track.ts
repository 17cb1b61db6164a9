import { bytesOf, named } from '@/importing/audio/mp4/boxes'
import { readMovie } from '@/importing/audio/mp4/readMp4'
import { joinBytes, type ByteSource } from '@/lib/bytes'
import { Failure } from '@/lib/failure'
import { readClockLead } from './mp4Clock'
import { fragmentedPackets } from './mp4Fragments'
import { indexedPackets, type Packet } from './mp4Packets'
import type { Track } from './track'
import { writeMp4 } from './writeMp4'

/** Half a minute of AAC holds about 1 MiB at most, and of lossless audio about 10. */
const MAX_CLIP_BYTES = 32 * 1024 * 1024

/** Packets that lie one after another are read in one go. */
async function readPackets(source: ByteSource, packets: readonly Packet[]) {
  if (packets.reduce((sum, { size }) => sum + size, 0) > MAX_CLIP_BYTES) {
    throw new Failure('its index is damaged')
  }
  const stretches: { start: number; end: number }[] = []
  for (const { offset, size } of packets) {
    const last = stretches.at(-1)
    if (last?.end === offset) last.end += size
    else stretches.push({ start: offset, end: offset + size })
  }
  const pieces: Uint8Array[] = []
  for (const { start, end } of stretches) pieces.push(await source.read(start, end - start))
  return joinBytes(pieces)
}

export async function openMp4Track(source: ByteSource): Promise<Track> {
  const { moov, parts, tracks } = await readMovie(source)
  const track = tracks.find(
    ({ handler, ticksPerSecond }) => handler === 'soun' && ticksPerSecond > 0,
  )
  if (!track?.entry) throw new Failure('it holds no audio')
  const { entry, ticksPerSecond } = track
  const ticksPerMs = ticksPerSecond / 1000
  const description = await bytesOf(source, { ...entry, start: entry.headerStart })
  const leadAt = await readClockLead(source, parts, track)
  const mvex = named(parts, 'mvex')
  const findPackets = mvex
    ? await fragmentedPackets(source, track, moov, mvex)
    : indexedPackets(source, track.tables)

  return {
    async cut(span) {
      const leadMs = leadAt((span.startMs + span.endMs) / 2)
      const tickOf = (ms: number) => Math.max(0, ms + leadMs) * ticksPerMs
      const found = await findPackets(tickOf(span.startMs), tickOf(span.endMs))
      const missing = found.packets.findIndex(({ offset, size }) => offset + size > source.size)
      const packets = missing < 0 ? found.packets : found.packets.slice(0, missing)
      if (packets.length === 0) return undefined
      const data = await readPackets(source, packets)
      const startMs = found.startTick / ticksPerMs - leadMs
      return {
        bytes: writeMp4({ description, ticksPerSecond, packets, data }),
        startMs,
        endMs: startMs + packets.reduce((sum, { ticks }) => sum + ticks, 0) / ticksPerMs,
      }
    },
  }
}

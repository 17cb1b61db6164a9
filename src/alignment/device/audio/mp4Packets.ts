import { eachRow, offsetIn, rowsOf, type SampleTables } from '@/importing/audio/mp4/tables'
import type { ByteSource } from '@/lib/bytes'
import { Failure } from '@/lib/failure'
import { clamp } from '@/lib/numbers'

export interface Packet {
  offset: number
  size: number
  ticks: number
}

/** The packets that overlap a span of the track's own clock, and when the first of them starts. */
export type FindPackets = (
  fromTick: number,
  toTick: number,
) => Promise<{ startTick: number; packets: Packet[] }>

/** Ten times what a minute of AAC holds at 96 kHz. */
const MAX_PACKETS = 60_000

export function addPacket<T>(packets: T[], packet: T) {
  if (packets.push(packet) > MAX_PACKETS) throw new Failure('its index is damaged')
}

/**
 * Finds packets in the tables of a plain MP4, which stay in the file. Each table is read from where
 * the last search began, so a pass through the book reads it once.
 */
export function indexedPackets(source: ByteSource, tables: SampleTables): FindPackets {
  const firstTime = { row: 0, sample: 0, tick: 0 }
  const firstRun = { row: 0, sample: 0 }
  let lastTime = firstTime
  let lastRun = firstRun
  let lastPlace = { sample: -1, offset: 0 }

  async function timesOf(fromTick: number, toTick: number) {
    let { row, sample, tick } = fromTick >= lastTime.tick ? lastTime : firstTime
    let first: { sample: number; tick: number } | undefined
    const lengths: number[] = []
    await eachRow(source, tables.times, row, (page, at) => {
      const [count, ticks] = [page.getUint32(at), page.getUint32(at + 4)]
      if (tick <= fromTick) lastTime = { row, sample, tick }
      let index = clamp(Math.floor((fromTick - tick) / Math.max(1, ticks)), 0, count)
      for (; index < count && tick + index * ticks < toTick; index++) {
        first ??= { sample: sample + index, tick: tick + index * ticks }
        addPacket(lengths, ticks)
      }
      row++
      sample += count
      tick += count * ticks
      return tick < toTick
    })
    return first && { first, lengths }
  }

  /** The chunks that hold the samples from `from` up to `to`, each with its first sample. */
  async function chunksOf(from: number, to: number) {
    const chunks: { index: number; sample: number }[] = []
    let { row, sample } = from >= lastRun.sample ? lastRun : firstRun
    let run: { chunk: number; count: number } | undefined
    function endRun(endChunk: number) {
      if (!run) return
      const { chunk, count } = run
      if (sample <= from) lastRun = { row, sample }
      const length = count > 0 ? Math.max(0, Math.min(endChunk, tables.chunks.rows) - chunk) : 0
      let step = clamp(Math.floor((from - sample) / count), 0, length)
      for (; step < length && sample + step * count < to; step++) {
        addPacket(chunks, { index: chunk + step, sample: sample + step * count })
      }
      row++
      sample += length * count
    }
    await eachRow(source, tables.runs, row, (page, at) => {
      endRun(page.getUint32(at) - 1)
      run = { chunk: page.getUint32(at) - 1, count: page.getUint32(at + 4) }
      return sample < to
    })
    endRun(tables.chunks.rows)
    return chunks
  }

  async function bytesOfSamples(from: number, to: number) {
    if (tables.fixedSize > 0 || to === from) return (to - from) * tables.fixedSize
    let bytes = 0
    let left = to - from
    await eachRow(source, tables.sizes, from, (page, at) => {
      bytes += page.getUint32(at)
      return --left > 0
    })
    return bytes
  }

  return async (fromTick, toTick) => {
    const times = await timesOf(fromTick, toTick)
    const from = times?.first.sample ?? 0
    const to = Math.min(from + (times?.lengths.length ?? 0), tables.sampleCount)
    const chunks = to > from ? await chunksOf(from, to) : []
    if (!times || chunks.length === 0) return { startTick: fromTick, packets: [] }

    const firstChunk = chunks[0].index
    const offsets = await rowsOf(source, tables.chunks, firstChunk, chunks.length)
    // Some files keep the whole book in one chunk.
    const isInChunk = lastPlace.sample >= chunks[0].sample && lastPlace.sample <= from
    const known = isInChunk
      ? lastPlace
      : { sample: chunks[0].sample, offset: offsetIn(offsets, 0, tables.chunks) }
    let offset = known.offset + (await bytesOfSamples(known.sample, from))
    lastPlace = { sample: from, offset }

    const sizes = tables.fixedSize ? undefined : await rowsOf(source, tables.sizes, from, to - from)
    const packets: Packet[] = []
    for (let index = 0, nextChunk = 1; index < to - from; index++) {
      if (chunks[nextChunk]?.sample === from + index) {
        offset = offsetIn(offsets, nextChunk++, tables.chunks)
      }
      const size = sizes?.getUint32(index * 4) ?? tables.fixedSize
      packets.push({ offset, size, ticks: times.lengths[index] })
      offset += size
    }
    return { startTick: times.first.tick, packets }
  }
}

import type { ByteSource } from '@/lib/bytes'
import { uint64At } from '../binary'
import { fieldsOf } from './boxes'
import { chunkOffset, eachRow, ticksOfSamples, type SampleTables } from './tables'
import type { Track } from './tracks'

/** No coded frame is this long, so this many zeros are space that a download never filled. */
const UNFILLED_BYTES = 4096

/** The last whole number from `low` to `high` for which `holds` is true; it is for `low`. */
async function lastWhere(low: number, high: number, holds: (value: number) => Promise<boolean>) {
  if (await holds(high)) return high
  let [good, bad] = [low, high]
  while (bad - good > 1) {
    const middle = Math.floor((good + bad) / 2)
    if (await holds(middle)) good = middle
    else bad = middle
  }
  return good
}

async function samplesOfChunk(source: ByteSource, tables: SampleTables, chunk: number) {
  let run = { firstChunk: 0, firstSample: 0, count: 0 }
  const firstSampleOf = (index: number) => run.firstSample + (index - run.firstChunk) * run.count
  await eachRow(source, tables.runs, 0, (page, at) => {
    const firstChunk = page.getUint32(at) - 1
    if (firstChunk > chunk) return false
    run = { firstChunk, firstSample: firstSampleOf(firstChunk), count: page.getUint32(at + 4) }
    return true
  })
  return { first: Math.max(0, firstSampleOf(chunk)), count: run.count }
}

/** How many samples end by the byte `limit`, and where the last of them ends. */
async function samplesBefore(source: ByteSource, tables: SampleTables, limit: number) {
  const beginsInTime = async (chunk: number) => (await chunkOffset(source, tables, chunk)) < limit
  const chunk = await lastWhere(0, tables.chunks.rows - 1, beginsInTime)
  const { first, count } = await samplesOfChunk(source, tables, chunk)
  let end = await chunkOffset(source, tables, chunk)
  if (tables.fixedSize > 0) {
    const fitting = Math.max(0, Math.min(count, Math.floor((limit - end) / tables.fixedSize)))
    return { count: first + fitting, end: end + fitting * tables.fixedSize }
  }
  let taken = 0
  await eachRow(source, tables.sizes, first, (page, at) => {
    const size = page.getUint32(at)
    if (end + size > limit) return false
    end += size
    return ++taken < count
  })
  return { count: first + taken, end }
}

async function presentSampleCount(source: ByteSource, tables: SampleTables) {
  const { count, end } = await samplesBefore(source, tables, source.size)
  const start = await chunkOffset(source, tables, 0)
  const lastPage = end - UNFILLED_BYTES
  const isFilled = async (at: number) => (await source.read(at, UNFILLED_BYTES)).some(Boolean)
  if (count === 0 || lastPage < start || (await isFilled(lastPage))) return count
  return (await samplesBefore(source, tables, await lastWhere(start, lastPage, isFilled))).count
}

/** What the edit list plays, which leaves out the encoder's lead-in. */
async function editedTicks(source: ByteSource, track: Track) {
  if (!track.editList) return 0
  const fields = await fieldsOf(source, track.editList, 4096)
  const isWide = fields.getUint8(0) === 1
  const rowBytes = isWide ? 20 : 12
  let ticks = 0
  for (let at = 8; at + rowBytes <= fields.byteLength; at += rowBytes) {
    ticks += isWide ? uint64At(fields, at) : fields.getUint32(at)
  }
  return ticks
}

/** The length of the samples that the index lists, and of those that the file really holds. */
export async function readIndexedLength(source: ByteSource, track: Track, movieRate: number) {
  const { tables } = track
  if (tables.chunks.rows === 0 || tables.sampleCount === 0) return { wholeMs: 0, presentMs: 0 }
  const msOfSamples = async (count: number) =>
    ((await ticksOfSamples(source, tables, count)) * 1000) / track.ticksPerSecond
  const mediaMs = await msOfSamples(tables.sampleCount)
  const edited = await editedTicks(source, track)
  const hasWrapped = edited < 2 ** 32 && (mediaMs / 1000) * movieRate >= 2 ** 32
  const isEdited = edited > 0 && movieRate > 0 && !hasWrapped
  const wholeMs = isEdited ? Math.min(mediaMs, (edited * 1000) / movieRate) : mediaMs
  const present = await presentSampleCount(source, tables)
  if (present >= tables.sampleCount) return { wholeMs, presentMs: wholeMs }
  return { wholeMs, presentMs: Math.min(wholeMs, await msOfSamples(present)) }
}

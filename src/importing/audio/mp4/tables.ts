import type { ByteSource } from '@/lib/bytes'
import { uint64At, viewOf } from '../binary'
import { fieldsOf, named, type Box } from './boxes'

const PAGE_ROWS = 4096

/** Rows of one size, left in the file: a long book's tables run to many megabytes. */
export interface Table {
  start: number
  rows: number
  rowBytes: number
}

export interface SampleTables {
  /** Rows of sample count and the ticks that each lasts. */
  times: Table
  /** Rows of first chunk (from 1) and samples in each chunk from there on. */
  runs: Table
  chunks: Table
  sizes: Table
  /** Not 0 when all samples are this size, and `sizes` has no rows. */
  fixedSize: number
  sampleCount: number
}

export interface Sample {
  offset: number
  size: number
}

async function tableOf(source: ByteSource, box: Box | undefined, rowBytes: number, countAt = 4) {
  if (!box || box.end - box.start < countAt + 4) return { start: 0, rows: 0, rowBytes }
  const start = box.start + countAt + 4
  const stated = (await fieldsOf(source, box, countAt + 4)).getUint32(countAt)
  const room = Math.floor((Math.min(box.end, source.size) - start) / rowBytes)
  return { start, rows: Math.min(stated, room), rowBytes }
}

export async function readSampleTables(source: ByteSource, boxes: Box[]): Promise<SampleTables> {
  const sizeBox = named(boxes, 'stsz')
  const sizeFields = await fieldsOf(source, sizeBox, 12)
  const fixedSize = sizeFields.byteLength === 12 ? sizeFields.getUint32(4) : 0
  const sizes = await tableOf(source, sizeBox, 4, 8)
  const wideChunks = named(boxes, 'co64')
  return {
    times: await tableOf(source, named(boxes, 'stts'), 8),
    runs: await tableOf(source, named(boxes, 'stsc'), 12),
    chunks: await tableOf(source, wideChunks ?? named(boxes, 'stco'), wideChunks ? 8 : 4),
    sizes,
    fixedSize,
    sampleCount: fixedSize > 0 ? sizeFields.getUint32(8) : sizes.rows,
  }
}

export const rowsOf = async (source: ByteSource, table: Table, first: number, count: number) =>
  viewOf(
    await source.read(
      table.start + first * table.rowBytes,
      Math.min(count, table.rows - first) * table.rowBytes,
    ),
  )

/** Visits the rows from `first` on, a page in memory at a time, while `visit` gives true. */
export async function eachRow(
  source: ByteSource,
  table: Table,
  first: number,
  visit: (page: DataView, at: number) => boolean,
) {
  for (let row = first; row < table.rows; row += PAGE_ROWS) {
    const page = await rowsOf(source, table, row, PAGE_ROWS)
    const { byteLength } = page
    for (let at = 0; at < byteLength; at += table.rowBytes) if (!visit(page, at)) return
  }
}

export const offsetIn = (page: DataView, row: number, { rowBytes }: Table) =>
  rowBytes === 8 ? uint64At(page, row * 8) : page.getUint32(row * 4)

export const chunkOffset = async (source: ByteSource, { chunks }: SampleTables, chunk: number) =>
  offsetIn(await rowsOf(source, chunks, chunk, 1), 0, chunks)

/** How long the first `count` samples last, in the track's ticks. */
export async function ticksOfSamples(source: ByteSource, { times }: SampleTables, count: number) {
  let ticks = 0
  let left = count
  await eachRow(source, times, 0, (page, at) => {
    const taken = Math.min(left, page.getUint32(at))
    ticks += taken * page.getUint32(at + 4)
    left -= taken
    return left > 0
  })
  return ticks
}

/** Where the first samples of a track lie; `most` bounds the work. */
export async function firstSamples(source: ByteSource, tables: SampleTables, most: number) {
  const count = Math.min(most, tables.sampleCount)
  const sizes = await rowsOf(source, tables.sizes, 0, count)
  const runs = await rowsOf(source, tables.runs, 0, count)
  const chunks = await rowsOf(source, tables.chunks, 0, count)
  const samples: Sample[] = []
  for (let chunk = 0, run = 0; chunk < Math.min(count, tables.chunks.rows); chunk++) {
    while (run + 12 < runs.byteLength && runs.getUint32(run + 12) <= chunk + 1) run += 12
    let offset = offsetIn(chunks, chunk, tables.chunks)
    for (let left = runs.getUint32(run + 4); left > 0 && samples.length < count; left--) {
      const size = tables.fixedSize || sizes.getUint32(samples.length * 4)
      samples.push({ offset, size })
      offset += size
    }
  }
  return samples
}

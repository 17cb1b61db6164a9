import type { ByteSource } from '@/lib/bytes'
import { uint64At } from '../binary'
import { childrenOf, fieldsOf, named, readBox, type Box } from './boxes'
import type { Track } from './tracks'

const HEADER = { baseOffset: 0x1, description: 0x2, ticks: 0x8, size: 0x10 }
const RUN = { offset: 0x1, firstFlags: 0x4, ticks: 0x100, size: 0x200, flags: 0x400, delay: 0x800 }

interface Defaults {
  ticks: number
  size: number
}

/** Where a box's optional fields lie: each takes room only when its flag is set. */
function fieldPlacer(flags: number, start: number) {
  const placer = {
    end: start,
    place(flag: number, bytes = 4) {
      if (!(flags & flag)) return undefined
      placer.end += bytes
      return placer.end - bytes
    },
  }
  return placer
}

function readHeader(fields: DataView, fragment: Box, defaults: Defaults) {
  const { place } = fieldPlacer(fields.getUint32(0), 8)
  const baseAt = place(HEADER.baseOffset, 8)
  place(HEADER.description)
  const [ticksAt, sizeAt] = [place(HEADER.ticks), place(HEADER.size)]
  return {
    base: baseAt ? uint64At(fields, baseAt) : fragment.headerStart,
    ticks: ticksAt ? fields.getUint32(ticksAt) : defaults.ticks,
    size: sizeAt ? fields.getUint32(sizeAt) : defaults.size,
  }
}

/** A run may claim billions of samples, so a visitor throws when it has had enough. */
type VisitSample = (sample: { offset: number; size: number; ticks: number }) => void

type Header = ReturnType<typeof readHeader>

function measureRun(
  fields: DataView,
  header: Header,
  follows: number,
  fileSize: number,
  visit?: VisitSample,
) {
  const count = fields.getUint32(4)
  const lead = fieldPlacer(fields.getUint32(0), 8)
  const offsetAt = lead.place(RUN.offset)
  lead.place(RUN.firstFlags)
  const row = fieldPlacer(fields.getUint32(0), 0)
  const [ticksAt, sizeAt] = [RUN.ticks, RUN.size, RUN.flags, RUN.delay].map((f) => row.place(f))
  let end = offsetAt ? header.base + fields.getInt32(offsetAt) : follows
  if (row.end === 0 && !visit) {
    const fitting = Math.max(0, Math.min(count, Math.floor((fileSize - end) / (header.size || 1))))
    end += count * header.size
    return { whole: count * header.ticks, present: fitting * header.ticks, end }
  }
  let whole = 0
  let present = 0
  for (let index = 0, at = lead.end; index < count; index++, at += row.end) {
    if (at + row.end > fields.byteLength) throw new RangeError('A run is longer than its box')
    const ticks = ticksAt === undefined ? header.ticks : fields.getUint32(at + ticksAt)
    const size = sizeAt === undefined ? header.size : fields.getUint32(at + sizeAt)
    visit?.({ offset: end, size, ticks })
    whole += ticks
    end += size
    if (end <= fileSize) present = whole
  }
  return { whole, present, end }
}

export async function readDefaults(source: ByteSource, extension: Box[], track: Track) {
  for (const box of extension.filter(({ type }) => type === 'trex')) {
    const fields = await fieldsOf(source, box, 20)
    if (fields.getUint32(4) === track.id) {
      return { ticks: fields.getUint32(12), size: fields.getUint32(16) }
    }
  }
  return { ticks: 0, size: 0 }
}

/** The ticks that one `moof` box lists for the track, and those whose bytes are in the file. */
export async function measureFragment(
  source: ByteSource,
  moof: Box,
  track: Track,
  defaults: Defaults,
  visit?: VisitSample,
) {
  let whole = 0
  let present = 0
  for (const part of (await childrenOf(source, moof)).filter(({ type }) => type === 'traf')) {
    const boxes = await childrenOf(source, part)
    const fields = await fieldsOf(source, named(boxes, 'tfhd'), 40)
    if (fields.getUint32(4) !== track.id) continue
    const header = readHeader(fields, moof, defaults)
    let follows = header.base
    for (const runBox of boxes.filter(({ type }) => type === 'trun')) {
      const run = measureRun(await fieldsOf(source, runBox), header, follows, source.size, visit)
      whole += run.whole
      present += run.present
      follows = run.end
    }
  }
  return { whole, present }
}

/** A fragmented file lists its samples piece by piece, after the movie box. */
export async function readFragmentLength(source: ByteSource, moov: Box, mvex: Box, track: Track) {
  const defaults = await readDefaults(source, await childrenOf(source, mvex), track)
  let whole = 0
  let present = 0
  let box = await readBox(source, moov.end, source.size)
  for (; box && box.end <= source.size; box = await readBox(source, box.end, source.size)) {
    if (box.type !== 'moof') continue
    const fragment = await measureFragment(source, box, track, defaults)
    whole += fragment.whole
    present += fragment.present
  }
  const msPerTick = 1000 / track.ticksPerSecond
  return {
    wholeMs: whole * msPerTick,
    presentMs: present * msPerTick,
    endsInIndex: box?.type === 'moof',
  }
}

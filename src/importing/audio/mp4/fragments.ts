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

type Header = ReturnType<typeof readHeader>

function measureRun(fields: DataView, header: Header, follows: number, fileSize: number) {
  const count = fields.getUint32(4)
  const lead = fieldPlacer(fields.getUint32(0), 8)
  const offsetAt = lead.place(RUN.offset)
  lead.place(RUN.firstFlags)
  const row = fieldPlacer(fields.getUint32(0), 0)
  const [ticksAt, sizeAt] = [RUN.ticks, RUN.size, RUN.flags, RUN.delay].map((f) => row.place(f))
  let end = offsetAt ? header.base + fields.getInt32(offsetAt) : follows
  if (row.end === 0) {
    const fitting = Math.max(0, Math.min(count, Math.floor((fileSize - end) / (header.size || 1))))
    end += count * header.size
    return { whole: count * header.ticks, present: fitting * header.ticks, end }
  }
  let whole = 0
  let present = 0
  for (let index = 0, at = lead.end; index < count; index++, at += row.end) {
    if (at + row.end > fields.byteLength) throw new RangeError('A run is longer than its box')
    whole += ticksAt === undefined ? header.ticks : fields.getUint32(at + ticksAt)
    end += sizeAt === undefined ? header.size : fields.getUint32(at + sizeAt)
    if (end <= fileSize) present = whole
  }
  return { whole, present, end }
}

async function readDefaults(source: ByteSource, extension: Box[], track: Track) {
  for (const box of extension.filter(({ type }) => type === 'trex')) {
    const fields = await fieldsOf(source, box, 20)
    if (fields.getUint32(4) === track.id) {
      return { ticks: fields.getUint32(12), size: fields.getUint32(16) }
    }
  }
  return { ticks: 0, size: 0 }
}

/** A fragmented file lists its samples piece by piece, after the movie box. */
export async function readFragmentLength(source: ByteSource, moov: Box, mvex: Box, track: Track) {
  const defaults = await readDefaults(source, await childrenOf(source, mvex), track)
  let whole = 0
  let present = 0
  let box = await readBox(source, moov.end, source.size)
  for (; box && box.end <= source.size; box = await readBox(source, box.end, source.size)) {
    if (box.type !== 'moof') continue
    for (const part of (await childrenOf(source, box)).filter(({ type }) => type === 'traf')) {
      const boxes = await childrenOf(source, part)
      const fields = await fieldsOf(source, named(boxes, 'tfhd'), 40)
      if (fields.getUint32(4) !== track.id) continue
      const header = readHeader(fields, box, defaults)
      let follows = header.base
      for (const runBox of boxes.filter(({ type }) => type === 'trun')) {
        const run = measureRun(await fieldsOf(source, runBox), header, follows, source.size)
        whole += run.whole
        present += run.present
        follows = run.end
      }
    }
  }
  const msPerTick = 1000 / track.ticksPerSecond
  return {
    wholeMs: whole * msPerTick,
    presentMs: present * msPerTick,
    endsInIndex: box?.type === 'moof',
  }
}

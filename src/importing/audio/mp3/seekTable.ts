import type { ByteSource } from '@/lib/bytes'
import { msOfFrame } from './frames'
import { walk, type Stream } from './length'
import { variableRateAudio } from './variableRate'

/** A player interpolates between two points, which puts it off by less than this. */
const POINT_EVERY_MS = 250
/** Android parses the table whenever it opens the file, and keeps 24 bytes a point. */
const MAX_POINTS = 2 ** 18
/** Padding puts a frame of a constant bit rate up to this far from where that rate says. */
const PADDING_BYTES = 2

/** Where and when every so many frames start, from the first frame of audio on. */
export interface SeekTable {
  framesBetween: number
  offsets: number[]
  timesMs: number[]
  durationMs: number
}

const everyOther = (values: number[]) => values.filter((_, index) => index % 2 === 0)

async function walkForTable(source: ByteSource, audio: Stream, maxPoints: number) {
  let framesBetween = Math.floor(POINT_EVERY_MS / msOfFrame(audio.first))
  let offsets: number[] = []
  let timesMs: number[] = []
  let framesToGo = 0
  const { durationMs } = await walk(source, audio, (offset, ms) => {
    if (framesToGo-- > 0) return
    offsets.push(offset)
    timesMs.push(Math.round(ms))
    if (offsets.length > maxPoints) {
      offsets = everyOther(offsets)
      timesMs = everyOther(timesMs)
      framesBetween *= 2
    }
    framesToGo = framesBetween - 1
  })
  // A player starts its table here, whatever junk lies before the first frame.
  offsets[0] = audio.start
  return { framesBetween, offsets, timesMs, durationMs: Math.round(durationMs) }
}

/** Whether the first frame's bit rate alone leads to every point. */
function isConstant({ offsets, framesBetween }: SeekTable, { first, start }: Stream) {
  const step = framesBetween * first.meanSize
  return offsets.every((offset, index) => Math.abs(offset - start - index * step) <= PADDING_BYTES)
}

/** Undefined where a player seeks exactly without one. `maxPoints` must be even. */
export async function readSeekTable(
  source: ByteSource,
  stream: Stream,
  maxPoints = MAX_POINTS,
): Promise<SeekTable | undefined> {
  const audio = await variableRateAudio(source, stream)
  if (!audio) return undefined
  const hasHeader = audio.start > stream.start
  const table = await walkForTable(source, audio, maxPoints)
  return table.offsets.length < 2 || (!hasHeader && isConstant(table, audio)) ? undefined : table
}

import { asFailure, Failure } from '@/lib/failure'
import { lastIndexWhere } from '@/lib/numbers'
import { createQueue } from '@/lib/queue'
import { SAMPLE_RATE_HZ } from '../../aligner/types'
import type { TimeSpan } from '../../markers/model'
import type { Clip, Track } from './track'

const SAMPLES_PER_MS = SAMPLE_RATE_HZ / 1000

/** A packet leans on the ones before it: an MP3 frame on up to 511 bytes, 0.5 s at 8 kbit/s. */
const LEAD_IN_MS = 600
const LEAD_OUT_MS = 100

/** A decoder that gives less than it was fed has dropped its warm-up, if it is no more than this. */
const MAX_WARM_UP_MS = 500

export interface BookAudioFile {
  name: string
  durationMs: number
  openTrack(): Promise<Track>
}

export interface AudioHealth {
  decodedMs: number
  damagedMs: number
  /** Of the first damage, with its file's name. */
  cause?: string
}

/** Gives mono samples at the aligner's rate. */
export type Decode = (bytes: Uint8Array<ArrayBuffer>) => Promise<Float32Array>

/** The app could not read a file. Unlike damaged audio, that may pass, so it ends the run. */
export class ReadFailure extends Failure {}

/** The time of the first of `samples`. */
function startOf(clip: Clip, samples: Float32Array) {
  const missingMs = clip.endMs - clip.startMs - samples.length / SAMPLES_PER_MS
  return clip.startMs + (missingMs > 0 && missingMs <= MAX_WARM_UP_MS ? missingMs : 0)
}

/** The book's files as one sound. What cannot be decoded is silence, and is counted in `health`. */
export function createBookAudio(files: readonly BookAudioFile[], decode: Decode) {
  const starts = [0]
  for (const file of files) starts.push(starts[starts.length - 1] + file.durationMs)
  const inTurn = createQueue()
  const health: AudioHealth = { decodedMs: 0, damagedMs: 0 }
  const tracks = new Map<BookAudioFile, Promise<Track>>()

  async function cut(file: BookAudioFile, { startMs, endMs }: TimeSpan) {
    const track = tracks.get(file) ?? file.openTrack()
    tracks.set(file, track)
    return (await track).cut({ startMs: startMs - LEAD_IN_MS, endMs: endMs + LEAD_OUT_MS })
  }

  /** `span` is on the file's clock, and as long as `target`. */
  async function fill(target: Float32Array, file: BookAudioFile, span: TimeSpan) {
    try {
      const clip = await inTurn(() => cut(file, span))
      if (!clip) return
      const samples = await decode(clip.bytes)
      const first = Math.round((span.startMs - startOf(clip, samples)) * SAMPLES_PER_MS)
      const wanted = samples.subarray(Math.max(0, first), Math.max(0, first + target.length))
      if (wanted.length > 0) target.set(wanted, Math.max(0, -first))
      health.decodedMs += span.endMs - span.startMs
    } catch (error) {
      if (error instanceof ReadFailure) throw error
      health.damagedMs += span.endMs - span.startMs
      health.cause ??= `${file.name}: ${asFailure(error, 'it is damaged').message}`
    }
  }

  async function read({ startMs, endMs }: TimeSpan): Promise<Float32Array<ArrayBuffer>> {
    const indexOf = (ms: number) => Math.round((ms - startMs) * SAMPLES_PER_MS)
    const samples = new Float32Array(indexOf(endMs))
    const first = lastIndexWhere(files.length, (index) => starts[index] <= startMs)
    for (let index = Math.max(0, first); index < files.length && starts[index] < endMs; index++) {
      const fromMs = Math.max(startMs, starts[index])
      const toMs = Math.min(endMs, starts[index + 1])
      if (toMs <= fromMs) continue
      const span = { startMs: fromMs - starts[index], endMs: toMs - starts[index] }
      await fill(samples.subarray(indexOf(fromMs), indexOf(toMs)), files[index], span)
    }
    return samples
  }

  return { durationMs: starts[files.length], read, health }
}

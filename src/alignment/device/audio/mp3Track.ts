import { findFrame, frameAt, MAX_FRAME_BYTES, msOfFrame } from '@/importing/audio/mp3/frames'
import { findStream } from '@/importing/audio/mp3/findStream'
import { measureConstant, type Stream } from '@/importing/audio/mp3/length'
import { readVbrHeader } from '@/importing/audio/mp3/vbrHeader'
import { joinBytes, type ByteSource } from '@/lib/bytes'
import { Failure } from '@/lib/failure'
import { clamp, lastIndexWhere } from '@/lib/numbers'
import type { TimeSpan } from '../../markers/model'
import { MAX_READ_BYTES } from '../protocol'
import type { Track } from './track'

const LANDMARK_EVERY_MS = 60_000
/** The next cut usually starts a little before the end of this one. */
const OVERLAP_MS = 1500
/** Padding puts a frame up to this far from where its bit rate says. */
const PADDING_BYTES = 2

/** Where a frame starts. */
interface Place {
  offset: number
  ms: number
}

async function openStream(source: ByteSource) {
  const found = await findStream(source)
  if (!found) throw new Failure('it holds no MP3 audio')
  const { first, start: offset, end } = found
  const header = readVbrHeader(await source.read(offset, first.size), first)
  const stream: Stream = { first, start: header ? offset + first.size : offset, end }
  return { stream, leadInMs: ((header?.leadInSamples ?? 0) * 1000) / first.sampleRate }
}

/**
 * Only counting its frames tells the time in a file of variable bit rate. The count is made once,
 * as far as it is needed, and leaves one landmark a minute.
 */
export async function openMp3Track(source: ByteSource): Promise<Track> {
  const { stream, leadInMs } = await openStream(source)
  const frameMs = msOfFrame(stream.first)
  const fixedFrameBytes = (await measureConstant(source, stream))?.frameSize
  const landmarks: Place[] = [{ offset: stream.start, ms: -leadInMs }]
  let recent = landmarks[0]

  async function placeBefore(ms: number): Promise<Place> {
    const index = lastIndexWhere(landmarks.length, (index) => landmarks[index].ms <= ms)
    const landmark = landmarks[Math.max(0, index)]
    const known = recent.ms <= ms && recent.ms > landmark.ms ? recent : landmark
    if (!fixedFrameBytes || ms - known.ms <= OVERLAP_MS) return known
    const frames = Math.floor((ms + leadInMs) / frameMs)
    const near = stream.start + Math.floor(frames * fixedFrameBytes) - PADDING_BYTES
    const offset = (await findFrame(source, near, stream.end))?.offset ?? stream.end
    return {
      offset,
      ms: Math.round((offset - stream.start) / fixedFrameBytes) * frameMs - leadInMs,
    }
  }

  async function cut(span: TimeSpan) {
    let { offset, ms } = await placeBefore(span.startMs)
    let startMs: number | undefined
    const frames: Uint8Array[] = []
    while (ms < span.endMs && offset < stream.end) {
      const likelyBytes = Math.ceil(((span.endMs - ms) / frameMs) * stream.first.meanSize)
      const length = clamp(likelyBytes, 4 * MAX_FRAME_BYTES, MAX_READ_BYTES)
      const bytes = await source.read(offset, Math.min(length, stream.end - offset))
      let at = 0
      let frame = frameAt(bytes, at)
      for (
        ;
        frame && at + frame.size <= bytes.length && ms < span.endMs;
        frame = frameAt(bytes, at)
      ) {
        const place = { offset: offset + at, ms }
        if (ms >= landmarks[landmarks.length - 1].ms + LANDMARK_EVERY_MS) landmarks.push(place)
        if (ms <= span.endMs - OVERLAP_MS) recent = place
        ms += msOfFrame(frame)
        if (ms > span.startMs) {
          startMs ??= place.ms
          frames.push(bytes.subarray(at, at + frame.size))
        }
        at += frame.size
      }
      offset += at
      if (at === 0) offset = (await findFrame(source, offset + 1, stream.end))?.offset ?? stream.end
    }
    return startMs === undefined ? undefined : { bytes: joinBytes(frames), startMs, endMs: ms }
  }

  return { cut }
}

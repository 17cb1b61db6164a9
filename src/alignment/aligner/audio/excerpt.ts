import { clamp } from '@/lib/numbers'
import { piecesOf, runsOf, sizeOf, type Range } from '../range'
import { CEPSTRUM_SIZE, type Frames } from './cepstra'
import { FRAME_MS } from './melBands'
import { detectSpeech } from './speech'

/** The cepstrum, then how it is changing. */
export const FEATURE_COUNT = 2 * CEPSTRUM_SIZE

/** A few minutes of audio as the search sees it. Its steps are the frames, with long pauses cut. */
export interface Excerpt {
  stepCount: number
  features: Float32Array
  isSpeech: Uint8Array
  /** Marks the steps after which the narrator may go on from somewhere else. */
  isBreak: Uint8Array
  /** When each step starts, on the book's timeline. */
  timesMs: Float64Array
}

/** This much is kept of each end of a pause. */
const PAUSE_EDGE_FRAMES = 6
/** Music can hide pauses, so longer speech than this gets breaks at its quietest moments. */
const BREAK_SPACING_FRAMES = 150
const LARGEST_DEVIATION = 3.5

/** Each coefficient in standard deviations from its mean in speech. This removes the microphone. */
function standardise(cepstra: Float32Array, speech: Uint8Array): Float32Array {
  const standard = new Float32Array(cepstra.length)
  for (let order = 0; order < CEPSTRUM_SIZE; order++) {
    let count = 1e-9
    let sum = 0
    let squares = 0
    for (let frame = 0; frame < speech.length; frame++) {
      const value = cepstra[frame * CEPSTRUM_SIZE + order] * speech[frame]
      count += speech[frame]
      sum += value
      squares += value * value
    }
    const mean = sum / count
    const scale = 1 / Math.sqrt(Math.max(1e-6, squares / count - mean * mean))
    for (let i = order; i < cepstra.length; i += CEPSTRUM_SIZE) {
      standard[i] = clamp((cepstra[i] - mean) * scale, -LARGEST_DEVIATION, LARGEST_DEVIATION)
    }
  }
  return standard
}

function quietestFrame(levelsDb: Float32Array, { start, end }: Range): number {
  let quietest = start
  for (let frame = start; frame < end; frame++) {
    if (levelsDb[frame] < levelsDb[quietest]) quietest = frame
  }
  return quietest
}

function findBreaks(speech: Uint8Array, levelsDb: Float32Array): Uint8Array {
  const breaks = new Uint8Array(speech.length)
  for (const run of runsOf(speech, 1)) {
    breaks[Math.max(0, run.start - 2)] = 1
    if (sizeOf(run) < 2 * BREAK_SPACING_FRAMES) continue
    for (const piece of piecesOf(run, BREAK_SPACING_FRAMES)) {
      breaks[quietestFrame(levelsDb, piece)] = 1
    }
  }
  return breaks
}

function framesToKeep(speech: Uint8Array): Int32Array {
  const isKept = new Uint8Array(speech.length).fill(1)
  for (const { start, end } of runsOf(speech, 0)) {
    isKept.fill(0, start + PAUSE_EDGE_FRAMES, Math.max(0, end - PAUSE_EDGE_FRAMES))
  }
  const kept = new Int32Array(speech.length)
  let count = 0
  for (let frame = 0; frame < speech.length; frame++) if (isKept[frame]) kept[count++] = frame
  return kept.subarray(0, count)
}

export function excerptOf({ cepstra, levelsDb }: Frames, startMs: number): Excerpt {
  const speech = detectSpeech(levelsDb)
  const breaks = findBreaks(speech, levelsDb)
  const standard = standardise(cepstra, speech)
  const frames = framesToKeep(speech)
  const excerpt = {
    stepCount: frames.length,
    features: new Float32Array(frames.length * FEATURE_COUNT),
    isSpeech: new Uint8Array(frames.length),
    isBreak: new Uint8Array(frames.length),
    timesMs: new Float64Array(frames.length),
  }
  const firstFrame = Math.floor(startMs / FRAME_MS)
  for (let step = 0; step < frames.length; step++) {
    const frame = frames[step]
    excerpt.isSpeech[step] = speech[frame]
    excerpt.isBreak[step] = breaks[frame]
    excerpt.timesMs[step] = (firstFrame + frame) * FRAME_MS
    const before = Math.max(0, frame - 1) * CEPSTRUM_SIZE
    const after = Math.min(speech.length - 1, frame + 1) * CEPSTRUM_SIZE
    for (let order = 0, at = step * FEATURE_COUNT; order < CEPSTRUM_SIZE; order++, at++) {
      excerpt.features[at] = standard[frame * CEPSTRUM_SIZE + order]
      excerpt.features[at + CEPSTRUM_SIZE] = standard[after + order] - standard[before + order]
    }
  }
  return excerpt
}

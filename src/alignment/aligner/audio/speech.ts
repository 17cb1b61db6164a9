import { clamp } from '@/lib/numbers'
import { piecesOf, runsOf, sizeOf } from '../range'

const LOUD_QUANTILE = 0.9
/** The line between speech and pause lies this far under the loud level, as the background allows. */
const DEEPEST_LINE_DB = 28
const HIGHEST_LINE_DB = 9
const ABOVE_BACKGROUND_DB = 5
/** Breaths and clicks peak lower than this under the loud level, or are shorter. */
const WEAKEST_PEAK_DB = 18
const SHORTEST_SPEECH_FRAMES = 3
/** Anything shorter is the closure of a consonant. */
const SHORTEST_PAUSE_FRAMES = 7
/** The background is judged piece by piece, because music comes and goes. */
const PIECE_FRAMES = 500
const BACKGROUND_QUANTILE = 0.05

const quantile = (values: Float32Array, share: number) =>
  values.slice().sort()[Math.floor(values.length * share)]

/** One flag a frame: 1 in speech, 0 in a pause. */
export function detectSpeech(levelsDb: Float32Array): Uint8Array {
  const loudDb = quantile(levelsDb, LOUD_QUANTILE)
  const speech = new Uint8Array(levelsDb.length)
  for (const { start, end } of piecesOf({ start: 0, end: levelsDb.length }, PIECE_FRAMES)) {
    const backgroundDb = quantile(levelsDb.subarray(start, end), BACKGROUND_QUANTILE)
    const lineDb = clamp(
      backgroundDb + ABOVE_BACKGROUND_DB,
      loudDb - DEEPEST_LINE_DB,
      loudDb - HIGHEST_LINE_DB,
    )
    for (let frame = start; frame < end; frame++) speech[frame] = levelsDb[frame] > lineDb ? 1 : 0
  }
  for (const run of runsOf(speech, 1)) {
    const isWeak = levelsDb
      .subarray(run.start, run.end)
      .every((db) => db < loudDb - WEAKEST_PEAK_DB)
    if (isWeak || sizeOf(run) < SHORTEST_SPEECH_FRAMES) speech.fill(0, run.start, run.end)
  }
  for (const run of runsOf(speech, 0)) {
    const isInside = run.start > 0 && run.end < speech.length
    if (isInside && sizeOf(run) < SHORTEST_PAUSE_FRAMES) speech.fill(1, run.start, run.end)
  }
  return speech
}

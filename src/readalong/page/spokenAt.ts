import type { Marker } from '@/alignment/markers/model'
import { indexAtTime, litUntilMs } from '@/alignment/markers/spans'
import type { Clock } from '../messages'

/** A seek lands a hair before its target, and must still light the sentence that was asked for. */
export const SEEK_SLACK_MS = 20
/** A clock that is corrected backwards by less than this has not been sought. */
const JITTER_MS = 150

export interface Spoken {
  /** Absent during speech that is not in the text. */
  sentence?: Marker
  /** -1 before the first word, and when there are no word times. */
  wordIndex: number
  nextChangeMs: number
}

export function spokenAt(cues: Marker[], positionMs: number): Spoken {
  const ms = positionMs + SEEK_SLACK_MS
  const index = indexAtTime(cues, ms)
  const [sentence, next] = [cues[index], cues[index + 1]]
  const endMs = sentence ? litUntilMs(sentence, next) : 0
  if (ms >= endMs) {
    return { wordIndex: -1, nextChangeMs: (next?.startMs ?? Infinity) - SEEK_SLACK_MS }
  }
  const words = sentence.words ?? []
  const wordIndex = indexAtTime(words, ms)
  const nextMs = Math.min(endMs, words[wordIndex + 1]?.startMs ?? Infinity)
  return { sentence, wordIndex, nextChangeMs: nextMs - SEEK_SLACK_MS }
}

export const positionOf = ({ positionMs, rate, readAtEpochMs }: Clock, epochMs: number) =>
  positionMs + (epochMs - readAtEpochMs) * rate

/** Holds still through a small correction, so that the highlight never flickers back. */
export function steadied(shownMs: number, positionMs: number, rate: number): number {
  const isJitter = positionMs < shownMs && shownMs - positionMs < JITTER_MS * rate
  return isJitter ? shownMs : positionMs
}

import { clamp } from '@/lib/numbers'
import type { AudioEngine, EngineStatus } from '@/platform/audio.types'
import type { Clock } from './clock'

/** Two positions this close are the same place. */
const SAME_PLACE_MS = 1000
const MAX_EXTRAPOLATION_MS = 1000
/** An engine whose length is off by more than this has guessed it from the bit rate. */
const GUESSED_LENGTH = { ms: 2000, share: 0.01 }

export type Track = ReturnType<typeof createTrack>

/**
 * The position within one loaded file. For a VBR MP3 without a header, engines guess the length
 * and seek by bytes, so a seek is scaled to their length and the difference is carried along.
 */
export function createTrack(
  engine: AudioEngine,
  clock: Clock,
  { lengthMs, mayBeGuessed }: { lengthMs: number; mayBeGuessed: boolean },
  first: EngineStatus,
) {
  const slackMs = Math.max(GUESSED_LENGTH.ms, lengthMs * GUESSED_LENGTH.share)
  const isGuess =
    mayBeGuessed && first.durationMs > 0 && Math.abs(first.durationMs - lengthMs) > slackMs
  const scale = isGuess ? first.durationMs / lengthMs : 1
  let last = { positionMs: first.positionMs, motion: first.motion, rate: first.rate }
  let lastAt = clock.now()
  let shiftMs = 0

  const sinceLastMs = () => Math.max(0, clock.now() - lastAt)

  /** Whether plain playing since the last status explains this one. */
  function follows({ positionMs, rate, motion }: EngineStatus) {
    const mayHaveRunMs = last.motion === 'paused' && motion !== 'playing' ? 0 : sinceLastMs()
    const reachMs = last.motion === 'paused' ? Math.min(mayHaveRunMs, SAME_PLACE_MS) : mayHaveRunMs
    const movedMs = positionMs - last.positionMs
    return (
      movedMs >= -SAME_PLACE_MS && movedMs <= reachMs * Math.max(rate, last.rate) + SAME_PLACE_MS
    )
  }

  return {
    follows,
    /** Anything else must be checked against the engine, since it may be stale. */
    isRoutine: (status: EngineStatus) =>
      status.loaded &&
      status.motion === 'playing' &&
      last.motion === 'playing' &&
      status.rate === last.rate &&
      status.positionMs >= last.positionMs &&
      follows(status),
    /** Returns whether the position moved. */
    accept(status: EngineStatus) {
      const moved = status.positionMs !== last.positionMs
      if (!follows(status)) shiftMs = status.positionMs / scale - status.positionMs
      last = status
      lastAt = clock.now()
      return moved
    },
    seek(offsetMs: number) {
      const positionMs = Math.round(offsetMs * scale)
      shiftMs = offsetMs - positionMs
      last = { ...last, positionMs }
      lastAt = clock.now()
      return engine.seek(positionMs)
    },
    offsetMs: () => clamp(Math.round(last.positionMs + shiftMs), 0, lengthMs),
    /** How far the sound has run since the last status. */
    aheadMs: () =>
      last.motion === 'playing' ? Math.min(sinceLastMs(), MAX_EXTRAPOLATION_MS) * last.rate : 0,
    motion: () => last.motion,
  }
}

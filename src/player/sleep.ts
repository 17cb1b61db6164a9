import { clamp } from '@/lib/numbers'
import type { Chapter } from '@/library/model'
import type { PlaybackState } from './playbackStates'
import { chapterAt } from './timeline'

export const SLEEP_MINUTES = { min: 5, max: 120, step: 5 }
export const EXTENSION_MINUTES = 5
export const FADE_MS = 10_000

const MINUTE_MS = 60_000
const MAX_SLEEP_MS = SLEEP_MINUTES.max * MINUTE_MS
/** After a break this long, "end of chapter" belongs to an earlier night. */
const CHAPTER_TIMER_LAPSES_MS = 60 * MINUTE_MS

export type SleepChoice = number | 'chapterEnd' | 'off'

/** `setAt` and `endsAt` are on the wall clock; `endMs` is on the book's timeline. */
export type Sleep =
  | { mode: 'timed'; setAt: number; endsAt: number }
  | { mode: 'chapterEnd'; setAt: number; endMs: number }

export interface Moment {
  now: number
  positionMs: number
  speed: number
}

export function startSleep(
  choice: SleepChoice,
  chapters: readonly Chapter[],
  { now, positionMs }: Moment,
): Sleep | undefined {
  if (choice === 'off') return undefined
  if (choice === 'chapterEnd') {
    return { mode: choice, setAt: now, endMs: chapterAt(chapters, positionMs).endMs }
  }
  const minutes = clamp(choice, SLEEP_MINUTES.min, SLEEP_MINUTES.max)
  return { mode: 'timed', setAt: now, endsAt: now + minutes * MINUTE_MS }
}

/** In real time. */
export const sleepLeftMs = (sleep: Sleep, { now, positionMs, speed }: Moment) =>
  Math.max(0, sleep.mode === 'timed' ? sleep.endsAt - now : (sleep.endMs - positionMs) / speed)

/** A chapter is heard to its last word, so only a timed sleep fades. */
export const sleepVolume = (sleep: Sleep | undefined, moment: Moment) =>
  sleep?.mode === 'timed' ? Math.min(1, sleepLeftMs(sleep, moment) / FADE_MS) : 1

/** The same timer when the cap leaves no minute to add. */
export function extendedSleep(sleep: Sleep, minutes: number, moment: Moment): Sleep {
  const leftMs = sleepLeftMs(sleep, moment)
  if (leftMs > MAX_SLEEP_MS - MINUTE_MS) return sleep
  const endsAt = moment.now + Math.min(MAX_SLEEP_MS, leftMs + minutes * MINUTE_MS)
  return { mode: 'timed', setAt: sleep.setAt, endsAt }
}

/** Whether a timer ran out, or grew old, while nothing was playing. */
export const hasLapsed = (sleep: Sleep, now: number, heardAt = 0) =>
  sleep.mode === 'timed'
    ? now >= sleep.endsAt
    : now - Math.max(sleep.setAt, heardAt) >= CHAPTER_TIMER_LAPSES_MS

export const sleepFields = (sleep: Sleep | undefined) => ({
  sleepMode: sleep?.mode ?? ('off' as const),
  sleepTimerEndsAt: sleep?.mode === 'timed' ? new Date(sleep.endsAt).toISOString() : undefined,
})

export function storedSleep(state: PlaybackState, chapters: readonly Chapter[]): Sleep | undefined {
  const setAt = Date.parse(state.updatedAt)
  if (state.sleepMode === 'chapterEnd') {
    return { mode: 'chapterEnd', setAt, endMs: chapterAt(chapters, state.positionMs).endMs }
  }
  const endsAt = Date.parse(state.sleepTimerEndsAt ?? '')
  return endsAt > setAt ? { mode: 'timed', setAt, endsAt } : undefined
}

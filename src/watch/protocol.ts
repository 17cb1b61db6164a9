import * as v from 'valibot'

/** Each says what to do, never "toggle", so that a watch with an old picture does no harm. */
export const WATCH_COMMANDS = [
  'status',
  'play',
  'pause',
  'skipBack',
  'skipForward',
  'previousChapter',
  'nextChapter',
  'extendSleep',
] as const
export type WatchCommand = (typeof WATCH_COMMANDS)[number]

export const WatchMessageSchema = v.object({
  command: v.picklist(WATCH_COMMANDS),
  /** Since 1970, by the watch's clock. */
  sentAtMs: v.number(),
})

export const NOTHING_PLAYING = {
  hasBook: false,
  title: '',
  chapter: '',
  playing: false,
  skipSeconds: 0,
  hasSleepTimer: false,
}
export type WatchState = typeof NOTHING_PLAYING

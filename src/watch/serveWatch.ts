import * as v from 'valibot'
import type { Readable, Unsubscribe } from '@/lib/store'
import type { WatchLink } from '@/platform/watchLink.types'
import type { Player } from '@/player/createPlayer'
import { NOTHING_PLAYING, WatchMessageSchema, type WatchCommand, type WatchState } from './protocol'

/** A command that the radio held back longer than this is no longer what the wearer wants. */
const STALE_AFTER_MS = 5000

interface Options {
  link: WatchLink
  player: Player
  prefs: Readable<{ skipSeconds: number }>
  now(): number
}

export function serveWatch({ link, player, prefs, now }: Options): Unsubscribe {
  const actions: Record<WatchCommand, (() => unknown) | undefined> = {
    status: undefined,
    play: player.play,
    pause: player.pause,
    skipBack: () => player.skip(-1),
    skipForward: () => player.skip(1),
    previousChapter: player.previousChapter,
    nextChapter: player.nextChapter,
    extendSleep: () => player.extendSleep(),
  }
  let lastSentAtMs = -Infinity
  let published = ''

  function describe(): WatchState {
    const state = player.state.get()
    if (!state) return NOTHING_PLAYING
    return {
      hasBook: true,
      title: state.book.title,
      chapter: state.chapters[state.chapterIndex].title,
      playing: state.playing,
      skipSeconds: prefs.get().skipSeconds,
      hasSleepTimer: state.sleep !== undefined,
    }
  }

  function answer(received: unknown) {
    const { success, output: message } = v.safeParse(WatchMessageSchema, received)
    const isFresh = success && Math.abs(now() - message.sentAtMs) <= STALE_AFTER_MS
    if (isFresh && actions[message.command] && message.sentAtMs > lastSentAtMs) {
      lastSentAtMs = message.sentAtMs
      actions[message.command]?.()
    }
    return describe()
  }

  function publish() {
    const state = describe()
    if (JSON.stringify(state) === published) return
    published = JSON.stringify(state)
    link.publish(state)
  }

  publish()
  const stops = [link.listen(answer), player.state.subscribe(publish), prefs.subscribe(publish)]
  return () => stops.forEach((stop) => stop())
}

import type { Failure } from '@/lib/failure'
import type { Readable } from '@/lib/store'
import type { BookContents } from '@/library/model'
import type { AudioEngine } from '@/platform/audio.types'
import type { Clock } from './clock'
import { createDeck, type DeckEvent, type DeckOptions } from './deck'
import { withPlace } from './places'
import type { PlaybackPrefs } from './playbackPrefs'
import type { Place, PlaybackState } from './playbackStates'
import { resumePoint } from './rewind'
import {
  extendedSleep,
  FADE_MS,
  hasLapsed,
  sleepFields,
  sleepLeftMs,
  sleepVolume,
  startSleep,
  type Sleep,
  type SleepChoice,
} from './sleep'
import { nearestSpeed } from './speed'
import { chapterAt, chapterIndexAt } from './timeline'

const SAVE_EVERY_MS = 5000
const WATCH_EVERY_MS = 1000
/** A sleep timer this close to its end has ended. */
const SLEEP_SLACK_MS = 30
const RATE_SETTLES_MS = 1000
/** A jump is big when it is longer than a skip by this much. */
const BIG_JUMP_MARGIN_MS = 5000
/** Jumps this close together are one search, and undo leads back to where it began. */
const ONE_SEARCH_MS = 8000

export interface SessionView {
  chapterIndex: number
  /** What the listener wants, whether or not sound is coming yet. */
  playing: boolean
  buffering: boolean
  speed: number
  sleep?: Sleep
  places: readonly Place[]
  failure?: Failure
}

export interface SessionOptions extends Pick<DeckOptions, 'addressOf' | 'isDownloaded'> {
  engine: AudioEngine
  clock: Clock
  prefs: Readable<PlaybackPrefs>
  contents: BookContents
  stored: PlaybackState
  sleep?: Sleep
  onSave(state: PlaybackState): void
  onChange(): void
  onBigJump(fromMs: number): void
}

export type Session = ReturnType<typeof createSession>

/** One book being listened to: its place, speed, sleep timer and recent places. */
export function createSession(options: SessionOptions) {
  const { engine, clock, prefs, stored, addressOf, isDownloaded } = options
  const { files, chapters } = options.contents
  const skipMs = () => prefs.get().skipSeconds * 1000
  const startMs = stored.positionMs
  const deck = createDeck({
    engine,
    clock,
    files,
    addressOf,
    isDownloaded,
    startMs,
    skipMs,
    report,
  })
  let speed = nearestSpeed(stored.speed)
  let speedSetAt = clock.now()
  let sleep = options.sleep
  let places = stored.places ?? []
  let heardAt = Date.parse(stored.heardAt ?? '') || undefined
  let rewindFloorMs = stored.rewindFloorMs ?? 0
  let search = { fromMs: 0, at: -Infinity }
  let failure: Failure | undefined
  let savedAt = clock.now()
  let closed = false
  let cancelWatch: (() => void) | undefined

  const iso = (time: number) => new Date(time).toISOString()
  const isOlderThan = (at: number, ms: number) => Math.abs(clock.now() - at) >= ms
  const actualSpeed = () =>
    (isOlderThan(speedSetAt, RATE_SETTLES_MS) && deck.reportedRate()) || speed
  const moment = () => ({ now: clock.now(), positionMs: deck.positionMs(), speed: actualSpeed() })

  function save() {
    savedAt = clock.now()
    options.onSave({
      bookId: stored.bookId,
      positionMs: deck.positionMs(),
      speed,
      ...sleepFields(sleep),
      heardAt: heardAt === undefined ? undefined : iso(heardAt),
      rewindFloorMs,
      places,
      updatedAt: iso(savedAt),
    })
  }

  /** Statuses do all the work. Where timers run, this one catches a stall and sharpens sleep. */
  function watch() {
    cancelWatch?.()
    if (!deck.wantsPlay() && !sleep) return
    const leftMs = sleep && deck.isSounding() ? sleepLeftMs(sleep, moment()) : Infinity
    cancelWatch = clock.after(Math.min(WATCH_EVERY_MS, leftMs), () => {
      if (deck.wantsPlay()) deck.refresh()
      update()
    })
  }

  function dropLapsedSleep() {
    if (sleep && hasLapsed(sleep, clock.now(), heardAt)) sleep = undefined
  }

  function update() {
    if (closed) return
    if (!deck.wantsPlay()) dropLapsedSleep()
    else if (sleep && sleepLeftMs(sleep, moment()) <= SLEEP_SLACK_MS) return fallAsleep(sleep)
    engine.setVolume(deck.wantsPlay() ? sleepVolume(sleep, moment()) : 1)
    watch()
    options.onChange()
  }

  function commit() {
    save()
    update()
  }

  function fallAsleep(ended: Sleep) {
    sleep = undefined
    deck.pause()
    if (ended.mode === 'chapterEnd') deck.moveTo(ended.endMs)
    else deck.refresh()
    commit()
  }

  function remember(positionMs: number, reason: Place['reason']) {
    places = withPlace(places, { positionMs, reason, at: iso(clock.now()) })
  }

  function afterDeliberateMove() {
    rewindFloorMs = deck.positionMs()
    if (sleep?.mode === 'chapterEnd') {
      sleep = { ...sleep, endMs: chapterAt(chapters, deck.positionMs()).endMs }
    }
  }

  function noteJump(fromMs: number) {
    const bigMs = skipMs() + BIG_JUMP_MARGIN_MS
    if (Math.abs(deck.positionMs() - fromMs) <= bigMs) return
    if (isOlderThan(search.at, ONE_SEARCH_MS)) {
      search.fromMs = fromMs
      remember(fromMs, 'jump')
    }
    search.at = clock.now()
    options.onBigJump(search.fromMs)
  }

  function beforeResuming() {
    dropLapsedSleep()
    // Resuming into the last seconds of a fade would be near silent, and then stop.
    if (sleep?.mode === 'timed' && sleepLeftMs(sleep, moment()) < FADE_MS) sleep = undefined
    if (heardAt === undefined || !prefs.get().rewindOnResume) return
    const fromMs = deck.positionMs()
    const floorMs = Math.max(rewindFloorMs, chapterAt(chapters, fromMs).startMs)
    const toMs = resumePoint(fromMs, clock.now() - heardAt, floorMs)
    if (toMs === fromMs) return
    rewindFloorMs = toMs
    deck.moveTo(toMs)
  }

  function report(event: DeckEvent) {
    switch (event.kind) {
      case 'progress':
        if (deck.isSounding()) heardAt = clock.now()
        return deck.wantsPlay() && isOlderThan(savedAt, SAVE_EVERY_MS) ? commit() : update()
      case 'jumped':
        afterDeliberateMove()
        noteJump(event.fromMs)
        // The same status may also be a resume, which must come before any sleep timer.
        return save()
      case 'resumed':
        beforeResuming()
        break
      case 'finished':
        sleep = undefined
        break
      case 'failed':
        failure = event.failure
    }
    commit()
  }

  function move(toMs: number, kind: 'jump' | 'quiet') {
    if (Number.isNaN(toMs)) return
    const fromMs = deck.positionNow()
    failure = undefined
    deck.moveTo(toMs)
    afterDeliberateMove()
    if (kind === 'jump') noteJump(fromMs)
    else search.at = -Infinity
    commit()
  }

  engine.setRate(speed)
  dropLapsedSleep()

  return {
    positionMs: deck.positionMs,
    positionNow: deck.positionNow,
    prepare: deck.prepare,
    isFinished: () => deck.positionMs() === deck.durationMs,
    view: (): SessionView => ({
      chapterIndex: chapterIndexAt(chapters, deck.positionMs()),
      playing: deck.wantsPlay(),
      buffering: deck.wantsPlay() && !deck.isSounding(),
      speed: actualSpeed(),
      sleep,
      places,
      failure,
    }),
    move,
    play() {
      if (deck.wantsPlay()) return
      failure = undefined
      if (deck.positionMs() === deck.durationMs) move(0, 'jump')
      beforeResuming()
      deck.play()
      commit()
    },
    pause() {
      deck.pause()
      deck.refresh()
      commit()
    },
    setSpeed(next: number) {
      speed = nearestSpeed(next)
      speedSetAt = clock.now()
      engine.setRate(speed)
      commit()
    },
    setSleep(choice: SleepChoice) {
      sleep = startSleep(choice, chapters, moment())
      if (sleep) remember(deck.positionNow(), 'sleep')
      commit()
    },
    extendSleep(minutes: number): boolean {
      if (!deck.wantsPlay()) dropLapsedSleep()
      const before = sleep
      sleep = before && extendedSleep(before, minutes, moment())
      const extended = sleep !== before
      commit()
      return extended
    },
    /** Catches up with the engine and saves, as when the app leaves or returns to the screen. */
    checkpoint() {
      deck.refresh()
      commit()
    },
    /** Hands over the sleep timer, which belongs to the listener and not to the book. */
    close(): Sleep | undefined {
      const running = sleep
      closed = true
      sleep = undefined
      deck.pause()
      deck.refresh()
      deck.close()
      cancelWatch?.()
      engine.setVolume(1)
      save()
      return running
    },
  }
}

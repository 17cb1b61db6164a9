import { asFailure, Failure } from '@/lib/failure'
import { clamp } from '@/lib/numbers'
import type { AudioFile } from '@/library/model'
import type { AudioAddress, AudioEngine, EngineStatus } from '@/platform/audio.types'
import type { Clock } from './clock'
import { spanIndexAt, spansOf } from './timeline'
import { createTrack, type Track } from './track'

const MAX_RELOADS = 3
const STALL_MS = 20_000
/** Playing this far past a fault shows that the reload cured it. */
const RECOVERED_AFTER_MS = 3000
/** Engine events this close together have one cause. */
const SAME_CAUSE_MS = 1000
/** A seek to a file's start is read at most this far into it, since the sound runs on. */
const AT_START_MS = 750
/** An engine decodes ahead, so it fails up to this far before the place where a file was cut. */
const BEFORE_CUT_MS = 3000
const UNPLAYABLE = 'This file could not be played'

/** `paused`, `resumed` and `jumped` came from outside: the lock screen, a headset or a call. */
export type DeckEvent =
  | { kind: 'progress' | 'paused' | 'resumed' | 'fileChanged' | 'reloading' | 'finished' }
  | { kind: 'jumped'; fromMs: number }
  | { kind: 'failed'; failure: Failure }

export interface DeckOptions {
  engine: AudioEngine
  clock: Clock
  files: readonly AudioFile[]
  /** `afresh` follows a fault, when an address that was given before may have expired. */
  addressOf(fileIndex: number, afresh: boolean): Promise<AudioAddress>
  /** Then the engine is exact, and it is the server's lengths that may be guesses. */
  isDownloaded: boolean
  startMs: number
  /** The length of the lock screen's skips. */
  skipMs(): number
  report(event: DeckEvent): void
}

/** The engine is believed only in `steady`. In every other phase the position is the intended one. */
type Phase = 'idle' | 'finding' | 'loading' | 'restoring' | 'seeking' | 'steady'

/** Plays a book's files as one timeline. It needs no timers: statuses drive it. */
export function createDeck(options: DeckOptions) {
  const { engine, clock, files, addressOf, startMs, skipMs, report } = options
  const spans = spansOf(files)
  const durationMs = spans[spans.length - 1].endMs
  let positionMs = clamp(startMs, 0, durationMs)
  let fileIndex = spanIndexAt(spans, positionMs)
  let track: Track | undefined
  let phase: Phase = 'idle'
  /** Counts phases, so that work which was overtaken can tell. */
  let turn = 0
  let wantsPlay = false
  let playOwed = false
  let advancedAt = 0
  let reportedRate: number | undefined
  let faults = { count: 0, atMs: 0 }
  let pausedOutsideAt = -Infinity

  const offsetMs = () => positionMs - spans[fileIndex].startMs

  /** An engine knows no end there: it fails, or runs on. */
  function isNearCut(atMs: number, slackMs = 0) {
    const { isCutShort, durationMs } = files[fileIndex]
    return isCutShort && atMs >= durationMs - slackMs
  }

  function enter(next: Phase) {
    phase = next
    advancedAt = clock.now()
    const entered = ++turn
    return () => turn === entered
  }

  function stop() {
    enter('idle')
    wantsPlay = playOwed = false
    engine.unload()
  }

  function fail(failure: Failure) {
    stop()
    report({ kind: 'failed', failure })
  }

  function payPlay() {
    if (playOwed) engine.play()
    playOwed = false
  }

  function load() {
    const isCurrent = enter('finding')
    fileIndex = spanIndexAt(spans, positionMs)
    playOwed = wantsPlay
    engine.pause()
    addressOf(fileIndex, faults.count > 0)
      .then((address) => {
        if (!isCurrent()) return
        engine.load(address)
        enter('loading')
        // With no seek to wait for, playing at once keeps a phone awake between two files.
        if (offsetMs() === 0) payPlay()
      })
      .catch((error) => isCurrent() && fail(asFailure(error, UNPLAYABLE)))
  }

  function recover(cause: string): void {
    if (isNearCut(offsetMs(), BEFORE_CUT_MS)) return endFile()
    faults = { count: faults.count + 1, atMs: positionMs }
    if (faults.count > MAX_RELOADS) {
      return fail(new Failure(UNPLAYABLE, `${files[fileIndex].name}: ${cause}`))
    }
    load()
    report({ kind: 'reloading' })
  }

  function seekWithin(loaded: Track, next: 'restoring' | 'seeking') {
    const isCurrent = enter(next)
    loaded.seek(offsetMs()).then(
      () => isCurrent() && land(loaded),
      (error) => isCurrent() && recover(asFailure(error).detail ?? 'The seek failed'),
    )
  }

  function land(loaded: Track) {
    const status = engine.read()
    if (phase === 'restoring' && !loaded.follows(status)) return recover('The seek did not land')
    enter('steady')
    if (!playOwed || status.ended) return follow(loaded, status)
    payPlay()
    follow(loaded, engine.read())
  }

  function onLoaded(status: EngineStatus) {
    const { durationMs: lengthMs, isCutShort } = files[fileIndex]
    const mayBeGuessed = !isCutShort && !options.isDownloaded
    track = createTrack(engine, clock, { lengthMs, mayBeGuessed }, status)
    if (offsetMs() === 0) land(track)
    else seekWithin(track, 'restoring')
  }

  function moveTo(targetMs: number) {
    positionMs = clamp(Math.round(targetMs), 0, durationMs)
    // A seek to the very end raises no "ended".
    if (positionMs === durationMs) {
      stop()
      return report({ kind: 'finished' })
    }
    if (phase === 'idle') return
    if (spanIndexAt(spans, positionMs) !== fileIndex) load()
    else if (phase === 'loading') {
      if (wantsPlay && !playOwed) load()
    } else if (track && phase !== 'finding') {
      seekWithin(track, phase === 'restoring' ? phase : 'seeking')
    }
  }

  function endFile() {
    const ended = turn
    // iOS reports the halt at a file's end as a pause, just before the end itself.
    if (Math.abs(clock.now() - pausedOutsideAt) < SAME_CAUSE_MS) wantsPlay = true
    positionMs = spans[fileIndex].endMs
    // A timer that ends with this file stops the next one from starting.
    report({ kind: 'progress' })
    if (turn !== ended) return
    moveTo(positionMs)
    if (positionMs < durationMs) report({ kind: 'fileChanged' })
  }

  function follow(loaded: Track, status: EngineStatus) {
    if (!status.loaded && status.motion !== 'waiting') return recover('The system took the player')
    const fromMs = positionMs
    const jumped = !status.ended && !loaded.follows(status)
    if (loaded.accept(status)) advancedAt = clock.now()
    if (status.ended || isNearCut(loaded.offsetMs())) return endFile()
    // The file's last millisecond is left to its end, whatever the engine's clock says.
    positionMs = Math.min(spans[fileIndex].startMs + loaded.offsetMs(), spans[fileIndex].endMs - 1)
    reportedRate = status.motion === 'playing' ? status.rate : undefined
    if (Math.abs(positionMs - faults.atMs) > RECOVERED_AFTER_MS) faults.count = 0
    if (jumped) report({ kind: 'jumped', fromMs })
    if (status.motion === (wantsPlay ? 'paused' : 'playing')) {
      wantsPlay = !wantsPlay
      advancedAt = clock.now()
      pausedOutsideAt = wantsPlay ? -Infinity : clock.now()
      report({ kind: wantsPlay ? 'resumed' : 'paused' })
    }
    report({ kind: 'progress' })
  }

  /**
   * The lock screen's skip back stops at the file's start, and only that jump is told. A scrub to
   * the start from as near looks the same, and costs less than a skip of listening again.
   */
  function finishSkipBack(loaded: Track, fromMs: number) {
    const targetMs = fromMs - skipMs()
    if (fileIndex === 0 || targetMs >= spans[fileIndex].startMs) return
    if (loaded.offsetMs() > AT_START_MS) return
    moveTo(targetMs)
    report({ kind: 'jumped', fromMs })
  }

  function followOutside(loaded: Track, status: EngineStatus) {
    const fromMs = positionMs
    const before = turn
    const jumped = !loaded.follows(status)
    follow(loaded, status)
    if (jumped && turn === before) finishSkipBack(loaded, fromMs)
  }

  function check(reported?: EngineStatus) {
    if (phase === 'idle') return
    if (reported?.error && phase !== 'finding') return recover(reported.error)
    if (phase === 'loading') {
      const status = engine.read()
      if (status.loaded) onLoaded(status)
    } else if (phase === 'steady' && track) {
      followOutside(track, reported && track.isRoutine(reported) ? reported : engine.read())
    }
    if (wantsPlay && clock.now() - advancedAt > STALL_MS) recover('No sound came')
  }

  const unsubscribe = engine.onStatus(check)

  return {
    durationMs,
    positionMs: () => positionMs,
    positionNow: () =>
      phase === 'steady' && track
        ? Math.min(Math.round(positionMs + track.aheadMs()), spans[fileIndex].endMs)
        : positionMs,
    wantsPlay: () => wantsPlay,
    isSounding: () => phase === 'steady' && track?.motion() === 'playing',
    /** Known only while sound comes. */
    reportedRate: () => (phase === 'steady' ? reportedRate : undefined),
    /** Asks the engine now, without waiting for a status. */
    refresh: () => check(),
    moveTo,
    /** Loads the file ahead of a tap on Play. */
    prepare() {
      if (phase === 'idle' && positionMs < durationMs) load()
    },
    play() {
      if (wantsPlay) return
      wantsPlay = playOwed = true
      advancedAt = clock.now()
      if (phase === 'idle') {
        faults.count = 0
        load()
      } else if (phase === 'steady') {
        payPlay()
        check()
      }
    },
    pause() {
      wantsPlay = playOwed = false
      pausedOutsideAt = -Infinity
      engine.pause()
    },
    close() {
      unsubscribe()
      stop()
    },
  }
}

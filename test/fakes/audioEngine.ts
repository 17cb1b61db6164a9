import { clamp } from '@/lib/numbers'
import { createSignal } from '@/lib/store'
import type { AudioEngine, EngineStatus } from '@/platform/audio.types'

export const STATUS_INTERVAL_MS = 250

/**
 * An engine with the phones' bad habits. Loads and seeks take a step, the first status is at 0,
 * statuses arrive late, a seek to the very end raises no event, and a file's end is first a pause.
 */
export function createFakeEngine(lengthOf: (uri: string) => number) {
  const statuses = createSignal<EngineStatus>()
  let inTransit: EngineStatus[] = []
  let seeking: { toMs: number; land(): void }[] = []
  const faults = {
    failingLoads: 0,
    silentLoads: 0,
    ignoredSeeks: 0,
    /** Steps for which no data comes. */
    stalledSteps: 0,
    /** Statuses from before a seek arrive after it has landed. */
    staleStatuses: true,
    maxRate: 3,
  }
  const now = {
    uri: undefined as string | undefined,
    phase: 'empty' as 'empty' | 'loading' | 'ready',
    running: false,
    positionMs: 0,
    rate: 1,
    volume: 1,
    loads: 0,
    seeks: 0,
  }

  const isReady = () => now.phase === 'ready'
  const isHeld = () => !isReady() || seeking.length > 0 || faults.stalledSteps > 0
  const read = (): EngineStatus => ({
    loaded: isReady(),
    motion: !now.running ? 'paused' : isHeld() ? 'waiting' : 'playing',
    positionMs: now.positionMs,
    durationMs: isReady() ? lengthOf(now.uri) : 0,
    rate: now.rate,
    ended: isReady() && now.positionMs >= lengthOf(now.uri),
  })
  const send = (change?: Partial<EngineStatus>) => void inTransit.push({ ...read(), ...change })

  function deliver() {
    const arriving = inTransit
    inTransit = []
    arriving.forEach(statuses.emit)
  }

  function reset(uri?: string) {
    seeking.forEach(({ land }) => land())
    seeking = []
    Object.assign(now, { uri, phase: uri ? 'loading' : 'empty', running: false, positionMs: 0 })
  }

  function setRunning(running: boolean) {
    if (now.running === running || now.phase === 'empty') return
    now.running = running
    send()
  }

  function finishLoading() {
    if (faults.silentLoads > 0) {
      faults.silentLoads--
      now.phase = 'empty'
    } else if (faults.failingLoads > 0) {
      faults.failingLoads--
      reset()
      send({ error: 'Source error' })
    } else {
      now.phase = 'ready'
      send()
    }
  }

  function finishSeeking() {
    const landed = seeking
    seeking = []
    if (faults.staleStatuses) send({ motion: now.running ? 'playing' : 'paused' })
    if (faults.ignoredSeeks > 0) faults.ignoredSeeks--
    else now.positionMs = clamp(landed[landed.length - 1].toMs, 0, lengthOf(now.uri))
    landed.forEach(({ land }) => land())
  }

  function run(ms: number) {
    now.positionMs = Math.min(lengthOf(now.uri), now.positionMs + Math.round(ms * now.rate))
    if (now.positionMs === lengthOf(now.uri)) {
      now.running = false
      send({ ended: false })
    }
    send()
  }

  const engine: AudioEngine = {
    load({ uri }) {
      now.loads++
      reset(uri)
      send()
    },
    unload: () => reset(),
    play: () => setRunning(true),
    pause: () => setRunning(false),
    seek(toMs) {
      now.seeks++
      return new Promise((land) => seeking.push({ toMs, land }))
    },
    setRate: (rate) => void (now.rate = Math.min(rate, faults.maxRate)),
    setVolume: (volume) => void (now.volume = volume),
    read,
    onStatus: statuses.subscribe,
    showNowPlaying() {},
  }

  return {
    engine,
    now,
    faults,
    deliver,
    isSounding: () => read().motion === 'playing',
    /** Lets real time pass inside the engine. */
    step(ms: number) {
      if (now.phase === 'loading') finishLoading()
      else if (!isReady()) return
      else if (seeking.length > 0) finishSeeking()
      else if (faults.stalledSteps > 0) {
        send()
        faults.stalledSteps--
      } else if (now.running) run(ms)
    },
    lockScreen: {
      play: () => setRunning(true),
      pause: () => setRunning(false),
      seek(toMs: number) {
        if (!isReady() || seeking.length > 0) return
        now.positionMs = clamp(toMs, 0, lengthOf(now.uri))
        send()
      },
    },
    /** A status that says paused while the sound goes on. */
    falsePause: () => send({ motion: 'paused' }),
    /** The system takes the player away without an error. */
    reclaim() {
      reset()
      send()
    },
    /** iOS rebuilds its player, which is then loaded and paused at 0. */
    resetMediaServices() {
      if (!isReady() || seeking.length > 0) return
      Object.assign(now, { positionMs: 0, running: false })
      inTransit = []
      send({ error: 'The system reset its audio' })
      send()
    },
  }
}

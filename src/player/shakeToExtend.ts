import type { Readable, Unsubscribe } from '@/lib/store'
import type { WatchAcceleration } from '@/platform/shake.types'
import type { Clock } from './clock'
import type { Player } from './createPlayer'
import type { PlaybackPrefs } from './playbackPrefs'

const JOLT_G = 1.8
/** A knock or a drop onto the bed is one or two jolts. */
const JOLTS_IN_A_SHAKE = 3
const JOLT_GAP_MS = 90
const SHAKE_WITHIN_MS = 1000
const COOLDOWN_MS = 3000
/** Without a cap, a run with the phone in a pocket would keep one timer alive for ever. */
export const MAX_SHAKES = 6

interface Options {
  player: Pick<Player, 'state' | 'extendSleep'>
  prefs: Readable<PlaybackPrefs>
  clock: Clock
  watchAcceleration: WatchAcceleration
  onExtended(): void
}

/** The sensor is on only while a book plays under a sleep timer. */
export function shakeToExtend(options: Options): Unsubscribe {
  const { player, prefs, clock } = options
  let stopSensor: Unsubscribe | undefined
  let jolts: number[] = []
  let shakes = { count: 0, lastAt: -Infinity, timerSetAt: 0 }

  function onSample(strengthG: number) {
    const now = clock.now()
    if (strengthG < JOLT_G || now - shakes.lastAt < COOLDOWN_MS) return
    jolts = jolts.filter((at) => now - at <= SHAKE_WITHIN_MS)
    if (jolts.every((at) => now - at >= JOLT_GAP_MS)) jolts.push(now)
    if (jolts.length < JOLTS_IN_A_SHAKE) return
    shakes = { ...shakes, count: shakes.count + 1, lastAt: now }
    if (player.extendSleep()) options.onExtended()
  }

  function stop() {
    stopSensor?.()
    stopSensor = undefined
  }

  function sync() {
    const { sleep, playing } = player.state.get() ?? {}
    if (sleep && sleep.setAt !== shakes.timerSetAt) {
      shakes = { count: 0, lastAt: -Infinity, timerSetAt: sleep.setAt }
    }
    if (sleep && playing && prefs.get().shakeToExtend && shakes.count < MAX_SHAKES) {
      stopSensor ??= options.watchAcceleration(onSample)
    } else stop()
  }

  sync()
  const stops = [player.state.subscribe(sync), prefs.subscribe(sync), stop]
  return () => stops.forEach((stopOne) => stopOne())
}

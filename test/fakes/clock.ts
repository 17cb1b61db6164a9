import type { Clock } from '@/player/clock'

/** A clock that moves only when told to. With `timersRun` off it is Android with the screen off. */
export function createManualClock(now = Date.UTC(2030, 0, 1)) {
  const timers = new Set<{ at: number; action(): void }>()
  const clock = {
    timersRun: true,
    now: () => now,
    after(delayMs: number, action: () => void) {
      const timer = { at: now + delayMs, action }
      timers.add(timer)
      return () => void timers.delete(timer)
    },
    advance(ms: number) {
      now += ms
    },
    runDueTimers() {
      for (const timer of clock.timersRun ? [...timers] : []) {
        if (timer.at <= now && timers.delete(timer)) timer.action()
      }
    },
  }
  return clock satisfies Clock
}

import { useEffect, useState } from 'react'
import { sleepLeftMs, type Sleep } from '../sleep'
import { useSeconds, useSpeed } from './usePlayer'

const TICK_MS = 500

/** The time left, rounded up to a second, and its share of the whole timer. */
export function useSleepLeft(sleep: Sleep) {
  const [tickedAt, setTickedAt] = useState(Date.now)
  const speed = useSpeed()
  const positionMs = useSeconds()
  useEffect(() => {
    const timer = setInterval(() => setTickedAt(Date.now()), TICK_MS)
    return () => clearInterval(timer)
  }, [])
  const now = Math.max(tickedAt, sleep.setAt)
  const leftMs = sleepLeftMs(sleep, { now, positionMs, speed })
  return {
    leftMs: Math.ceil(leftMs / 1000) * 1000,
    endsAt: now + leftMs,
    share: leftMs / Math.max(1, leftMs + now - sleep.setAt),
  }
}

import { useDeferredValue } from 'react'
import { useStore } from '@/lib/useStore'
import { progressOf } from '@/library/progress'
import { ProgressBar } from '@/ui/ProgressBar'
import { player } from '../player'

/** About one for each dp, so that a long book does not animate the bar every second. */
const STEPS = 500

export function BookBar({ durationMs }: { durationMs: number }) {
  const step = useStore(player.position, (ms) => Math.round(progressOf(ms, durationMs) * STEPS))
  return <ProgressBar height={2} fraction={useDeferredValue(step) / STEPS} />
}

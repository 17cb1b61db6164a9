import { clamp } from '@/lib/numbers'

const FINISHED_FROM = 0.98

export const progressOf = (positionMs: number, durationMs: number) =>
  durationMs > 0 ? clamp(positionMs / durationMs, 0, 1) : 0

export const isFinished = (progress: number) => progress >= FINISHED_FROM

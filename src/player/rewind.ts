const MINUTE_MS = 60_000

/** Longest break first. */
const STEPS = [
  { breakMs: 8 * 60 * MINUTE_MS, rewindMs: 30_000 },
  { breakMs: 30 * MINUTE_MS, rewindMs: 15_000 },
  { breakMs: 2 * MINUTE_MS, rewindMs: 6000 },
  { breakMs: 15_000, rewindMs: 2000 },
]

/** Where to resume after a break: a little earlier, but not before `floorMs`. */
export function resumePoint(positionMs: number, breakMs: number, floorMs: number): number {
  const rewindMs = STEPS.find((step) => breakMs >= step.breakMs)?.rewindMs ?? 0
  return Math.min(positionMs, Math.max(floorMs, positionMs - rewindMs))
}

export const GRADES = ['Again', 'Hard', 'Good', 'Easy'] as const
export type Grade = (typeof GRADES)[number]

export interface Schedule {
  easeFactor: number
  intervalDays: number
  /** A day of the local calendar, as 2027-01-31. */
  dueAt: string
  reps: number
}

const FIRST_EASE = 2.5
const LEAST_EASE = 1.3
const EASE_CHANGE: Record<Grade, number> = { Again: -0.2, Hard: -0.15, Good: 0, Easy: 0 }
const LONGEST_DAYS = 36_500
const DAY_MS = 86_400_000

/** Counts calendar days, not hours, so a change of the clocks moves nothing. */
export function localDay(now: Date, daysLater = 0): string {
  const day = Date.UTC(now.getFullYear(), now.getMonth(), now.getDate() + daysLater)
  return new Date(day).toISOString().slice(0, 10)
}

export const daysBetween = (from: string, to: string) =>
  (Date.parse(to) - Date.parse(from)) / DAY_MS

export const isDue = (card: Schedule, today: string) => card.dueAt <= today

export const firstSchedule = (now: Date): Schedule => ({
  easeFactor: FIRST_EASE,
  intervalDays: 0,
  dueAt: localDay(now),
  reps: 0,
})

/** Rounds a half up even where binary fractions land just under it. */
const wholeDays = (days: number) => Math.round(days + 1e-9)

function nextInterval({ intervalDays: days, easeFactor }: Schedule, grade: Grade): number {
  if (grade === 'Again') return 1
  if (days === 0) return grade === 'Easy' ? 4 : 1
  if (grade === 'Hard') return wholeDays(days * 1.2)
  return Math.max(days + 1, wholeDays(days * easeFactor * (grade === 'Easy' ? 1.3 : 1)))
}

/** SM-2. */
export function reschedule(card: Schedule, grade: Grade, now: Date): Schedule {
  const intervalDays = Math.min(LONGEST_DAYS, nextInterval(card, grade))
  const ease = Math.round((card.easeFactor + EASE_CHANGE[grade]) * 100) / 100
  return {
    easeFactor: Math.max(LEAST_EASE, ease),
    intervalDays,
    dueAt: localDay(now, intervalDays),
    reps: grade === 'Again' ? 0 : card.reps + 1,
  }
}

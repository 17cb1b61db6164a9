import type { Chapter } from '@/library/model'
import { clamp } from '@/lib/numbers'
import type { Title } from './readTitle'
import { median, runningTotals } from './statistics'
import { isRead, lengthOf, type Role, type TextUnits } from './textUnits'
import { weighTitles } from './titleEvidence'

// Costs are negative natural logarithms of odds: a likely step costs less than nothing.
const START_COSTS: Record<Role, number> = {
  body: 0,
  optional: 0.7,
  untitled: 0.5,
  heading: 1.5,
  matter: 5,
}
/** Credits are as short as a title page, and must not be paired with one by chance. */
const SHORT_EXTRA_COST = 2.5
const MAX_EXTRA_CHARS = 1500
const UNREAD_UNIT_COST = 4
const FURTHER_UNREAD_UNIT_COST = 0.4
const MAX_UNREAD_OPENING_COST = 5
const MAX_UNREAD_ENDING_COST = 4
const OPTIONAL_UNIT_WEIGHT = 0.15
const NO_TEXT_COST = 5
const CREDITS_COST = -0.5
const MAX_CREDITS_MS = 100_000
const MISFIT_COST = 3.5
const UNEVEN_CUT_COST = 3
const SUBSECTIONS_COST = 0.5
/** How far a chapter's length strays from its text's, as a logarithm. */
const PACE_SPREAD = 0.11
/** Announcements weigh on a short chapter; this many characters are added to both sides. */
const MAX_PADDING_CHARS = 300

const CREDITS = /\b(credits?|creditos|generique|intro|outro|ansage|absage|audible|copyright)\b/

/** What each step of a pairing costs. Chapters and units are indexes, and ends are exclusive. */
export function priceSteps(chapters: Chapter[], titles: Title[], text: TextUnits) {
  const { units, typicalLength } = text
  const evidence = weighTitles(titles, units)
  const durationsMs = chapters.map((chapter) => Math.max(1, chapter.endMs - chapter.startMs))
  const typicalMs = median(durationsMs) ?? 1
  const padding = Math.min(MAX_PADDING_CHARS, typicalLength / 10)
  const sizeOf = units.map((unit) => Math.min(1, lengthOf(unit) / (typicalLength / 4)))
  const unreadWeights = runningTotals(
    units.map((unit, index) => {
      const weight = isRead(unit) ? 1 : unit.role === 'optional' ? OPTIONAL_UNIT_WEIGHT : 0
      return weight * (unit.role === 'body' ? Math.max(0.5, sizeOf[index]) : sizeOf[index])
    }),
  )
  const titledCounts = runningTotals(
    units.map(({ role }) => (role === 'untitled' || role === 'heading' ? 0 : 1)),
  )

  /** The end of the units that are listed beneath each unit. */
  const familyEnds = units.map(() => units.length)
  const open: number[] = []
  units.forEach(({ depth }, index) => {
    while (open.length > 0 && units[open[open.length - 1]].depth >= depth) {
      familyEnds[open.pop() as number] = index
    }
    open.push(index)
  })

  /** How many chapters in a row carry each one's number, as the parts of "Chapter 3" do. */
  const namesakes = titles.map(() => 1)
  for (let chapter = titles.length - 2; chapter >= 0; chapter--) {
    const [{ number, division }, next] = titles.slice(chapter, chapter + 2)
    const isSame = number?.label === 'chapter' && number.value === next.number?.value
    if (isSame && division === next.division) namesakes[chapter] += namesakes[chapter + 1]
  }

  // Lengths that are all alike fit many texts, so a fit says less.
  const deviation = median(durationsMs.map((ms) => Math.abs(Math.log(ms / typicalMs)))) ?? 0
  const bestFitCost = -Math.log(clamp(deviation * 1.5, 0.25, 0.6) / PACE_SPREAD) - 0.5

  return {
    namesakes,
    evidence,
    durationsMs,
    familyEnds,

    start(chapter: number, unit: number) {
      const titled = evidence.between(chapter, unit)
      const isShortExtra =
        titled === 0 &&
        !isRead(units[unit]) &&
        lengthOf(units[unit]) < Math.min(MAX_EXTRA_CHARS, typicalLength / 4)
      return START_COSTS[units[unit].role] + (isShortExtra ? SHORT_EXTRA_COST : 0) - titled
    },

    unread(from: number, to: number) {
      const weight = unreadWeights[to] - unreadWeights[from]
      const cost =
        Math.min(1, weight) * UNREAD_UNIT_COST + Math.max(0, weight - 1) * FURTHER_UNREAD_UNIT_COST
      if (to === units.length) return Math.min(cost * 0.8, MAX_UNREAD_ENDING_COST)
      return from === 0 ? Math.min(cost, MAX_UNREAD_OPENING_COST) : cost
    },

    noText(chapter: number) {
      const isAtEdge = chapter < 2 || chapter >= chapters.length - 2
      if (CREDITS.test(titles[chapter].plain) && isAtEdge) return CREDITS_COST * 3
      const isNumbered = titles[chapter].number?.label === 'chapter'
      if (durationsMs[chapter] > typicalMs / 4) return NO_TEXT_COST
      const mayBeCredits = isAtEdge && durationsMs[chapter] <= MAX_CREDITS_MS
      return mayBeCredits ? CREDITS_COST + (isNumbered ? 1 : 0) : NO_TEXT_COST / 2
    },

    /** One chapter reads several units. */
    join(from: number, to: number) {
      const joined = titledCounts[to] - titledCounts[from + 1]
      if (joined === 0) return 0
      return to === familyEnds[from] ? SUBSECTIONS_COST : UNEVEN_CUT_COST + Math.log(joined)
    },

    /** Several chapters read one unit. */
    split: (count: number) => UNEVEN_CUT_COST + Math.log(count - 1),

    /** A bell curve near the expected length, with long tails for a chapter that is abridged. */
    misfit(spokenChars: number, writtenChars: number) {
      const strayed = Math.log((spokenChars + padding) / (writtenChars + padding)) / PACE_SPREAD
      const squared = strayed * strayed
      return bestFitCost + Math.min(0.45 * squared, MISFIT_COST + Math.log(1 + squared / 8))
    },
  }
}

export type StepCosts = ReturnType<typeof priceSteps>

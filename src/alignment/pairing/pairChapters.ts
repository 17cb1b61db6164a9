import type { Outline } from '@/epub/outline'
import { lastIndexWhere } from '@/lib/numbers'
import type { Chapter } from '@/library/model'
import { mapInSteps, runAtOnce, type Steps } from '../steps'
import { priceSteps, type StepCosts } from './costs'
import type { ChapterHint } from './hints'
import { offsetAt, withFirmKnots, type Knot } from './knots'
import { findBestPairing, isSpeakingPace, speakingPaceOf } from './paces'
import { readTitle } from './readTitle'
import { JUMP_COST, type Match } from './searchPairing'
import { isRead, readTextUnits, type TextUnit } from './textUnits'

/** What it costs to suppose that the audio is cut with no regard to the text's chapters. */
const SPREAD_COST = 2
const SPREAD_COST_A_CHAPTER = 1

/** The text that one audio chapter reads, as offsets in the book's text. */
export interface ChapterText {
  start: number
  end: number
  /** The contents entry in which it starts. */
  entry?: number
  basis: ChapterHint['basis']
}

/** One item for each audio chapter: null for one with no text, such as the credits. */
export type Pairing = (ChapterText | null)[]

export interface Corrections {
  /** By chapter index: the offset at which the chapter starts, or null for no text. */
  starts: ReadonlyMap<number, number | null>
  pins: Knot[]
}

const unitAt = (units: TextUnit[], offset: number) =>
  Math.max(
    0,
    lastIndexWhere(units.length, (unit) => units[unit].start <= offset),
  )

function pairMatches(
  chapters: Chapter[],
  units: TextUnit[],
  costs: StepCosts,
  matches: Match[],
  byLength: boolean,
): Pairing {
  const pairing: Pairing = chapters.map(() => null)
  for (const { firstChapter, endChapter, firstUnit, endUnit } of matches) {
    const knots = [
      { atMs: chapters[firstChapter].startMs, offset: units[firstUnit].start },
      { atMs: chapters[endChapter - 1].endMs, offset: units[endUnit - 1].end },
    ]
    const isTitled = costs.evidence.between(firstChapter, firstUnit) > 1
    for (let chapter = firstChapter; chapter < endChapter; chapter++) {
      const start = offsetAt(knots, chapters[chapter].startMs)
      pairing[chapter] = {
        start,
        end: offsetAt(knots, chapters[chapter].endMs),
        entry: units[chapter === firstChapter ? firstUnit : unitAt(units, start)].entry,
        basis: isTitled ? 'title' : byLength ? 'length' : 'order',
      }
    }
  }
  return pairing
}

/** Lays the text evenly over the audio, through the places that the user gave. */
function spreadEvenly(
  chapters: Chapter[],
  units: TextUnit[],
  ends: Knot[],
  { starts, pins }: Corrections,
): Pairing {
  const corrected = [...starts].flatMap(([chapter, offset]) =>
    offset === null ? [] : [{ atMs: chapters[chapter].startMs, offset }],
  )
  const knots = withFirmKnots(ends, [...corrected, ...pins])
  return chapters.map(({ startMs, endMs }, chapter) => {
    if (starts.get(chapter) === null) return null
    const start = offsetAt(knots, startMs)
    const { entry } = units[unitAt(units, start)]
    return { start, end: offsetAt(knots, endMs), entry, basis: 'order' }
  })
}

/**
 * Finds the text of each audio chapter from titles and lengths alone. It weighs titles, numbers and
 * lengths together and in order, allowing for credits, unread text, and chapters that the
 * recording joins or splits. With no evidence it pairs by order.
 */
export function* pairInSteps(
  chapters: Chapter[],
  outline: Outline,
  language: string | undefined,
  corrections: Corrections = { starts: new Map(), pins: [] },
): Steps<Pairing> {
  const text = yield* readTextUnits(outline)
  const { units } = text
  if (units.length === 0) return chapters.map(() => null)
  const titles = yield* mapInSteps(chapters, ({ title }) => readTitle(title))
  const costs = priceSteps(chapters, titles, text)
  yield
  const body = units.some(isRead) ? units.filter(isRead) : units
  const first = { atMs: chapters[0].startMs, offset: body[0].start }
  const last = { atMs: chapters[chapters.length - 1].endMs, offset: body[body.length - 1].end }
  const wholePace = (last.atMs - first.atMs) / Math.max(1, last.offset - first.offset)
  const paces = { whole: wholePace, speaking: speakingPaceOf(language) }

  const fixed = new Map<number, number | null>()
  for (const [chapter, offset] of corrections.starts) {
    fixed.set(chapter, offset === null ? null : unitAt(units, offset))
  }

  function* pair(): Steps<Pairing> {
    const best = yield* findBestPairing(text, costs, paces, fixed)
    const countsDiffer = Math.abs(chapters.length - body.length) > body.length / 10
    const spreadCost =
      SPREAD_COST + SPREAD_COST_A_CHAPTER * chapters.length + JUMP_COST * fixed.size
    const maySpread =
      isSpeakingPace(wholePace, paces.speaking) || chapters.length > body.length * 1.5
    return countsDiffer && maySpread && spreadCost < best.cost
      ? spreadEvenly(chapters, units, [first, last], corrections)
      : pairMatches(chapters, units, costs, best.matches, best.msPerChar !== undefined)
  }

  let pairing = yield* pair()
  // A pin outside its chapter's text shows that the pairing is off there, and likely around it.
  const fixedBefore = fixed.size
  for (const { atMs, offset } of corrections.pins) {
    const chapter = lastIndexWhere(chapters.length, (at) => chapters[at].startMs <= atMs)
    const paired = pairing[chapter]
    if (fixed.has(chapter) || (paired && paired.start <= offset && offset <= paired.end)) continue
    // Going back only half as far as was read stays inside the chapter at any pace.
    const readSoFar = (atMs - chapters[chapter].startMs) / paces.speaking
    fixed.set(chapter, unitAt(units, offset - readSoFar / 2))
  }
  if (fixed.size > fixedBefore) pairing = yield* pair()

  return pairing.map((paired, chapter) =>
    paired && corrections.starts.has(chapter) ? { ...paired, basis: 'user' } : paired,
  )
}

export const pairChapters = (...book: Parameters<typeof pairInSteps>) =>
  runAtOnce(pairInSteps(...book))

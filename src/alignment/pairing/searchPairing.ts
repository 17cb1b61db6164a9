import { lastIndexWhere } from '@/lib/numbers'
import type { Steps } from '../steps'
import type { StepCosts } from './costs'
import { runningTotals } from './statistics'
import type { TextUnit } from './textUnits'

/** A path that costs this much more than the best one so far is given up. */
const BEAM_COST = 18
/** The first chapters must find their place in the whole book; later ones only keep it. */
const OPENING_CHAPTERS = 8
const MAX_OPENING_PATHS = 120
const MAX_PATHS = 16
/** Every path may pass over this much unread text; only the best one looks further. */
const NEAR_GAP_COST = 4.5
const MAX_NEAR_GAP_UNITS = 12
/** Shared among the chapters, or a search would cost chapters times units. No novel reaches it. */
const MAX_FAR_STARTS = 200_000
const MIN_FAR_GAP_UNITS = 40
/** The most that a jump to a unit costs when its title, or the user, asks for it. */
export const JUMP_COST = 8

/** Chapters `firstChapter` to `endChapter` read units `firstUnit` to `endUnit`, ends excluded. */
export interface Match {
  firstChapter: number
  endChapter: number
  firstUnit: number
  endUnit: number
}

/** The narrator's pace; or, supposing that lengths say nothing, what that costs a chapter. */
export type Supposition = { msPerChar: number } | { blindCost: number }

/** For a chapter, the unit at which the user says it starts, or null for no text. */
export type FixedStarts = ReadonlyMap<number, number | null>

interface Path {
  cost: number
  nextUnit: number
  match?: Match
  before?: Path
}

function offer(row: Map<number, Path>, before: Path, step: number, unit: number, match?: Match) {
  const cost = before.cost + step
  if (cost < (row.get(unit)?.cost ?? Infinity))
    row.set(unit, { cost, nextUnit: unit, match, before })
}

/** The cheapest way through chapters and text together, in order: a beam search by chapter. */
export function* searchPairing(
  units: TextUnit[],
  costs: StepCosts,
  supposition: Supposition,
  fixed: FixedStarts,
): Steps<{ cost: number; matches: Match[] }> {
  const chapterCount = costs.durationsMs.length
  const elapsedMs = runningTotals(costs.durationsMs)
  const rows = elapsedMs.map(() => new Map<number, Path>())
  rows[0].set(0, { cost: 0, nextUnit: 0 })
  const fixedChapters = [...fixed.keys()]
  const farGapUnits = Math.max(MIN_FAR_GAP_UNITS, MAX_FAR_STARTS / chapterCount)

  /** Where a chapter may start, once unread text is passed over. */
  function startsOf(chapter: number, paths: Path[]): Iterable<Path> {
    const starts = new Map<number, Path>()
    const jump = (path: Path, unit: number) => {
      const cost = unit < path.nextUnit ? JUMP_COST : costs.unread(path.nextUnit, unit)
      offer(starts, path, Math.min(cost, JUMP_COST), unit)
    }
    const fixedUnit = fixed.get(chapter)
    if (fixedUnit !== undefined) {
      if (fixedUnit !== null) for (const path of paths) jump(path, fixedUnit)
      return starts.values()
    }
    for (const path of paths) {
      const isUnplaced = path.nextUnit === 0
      const looksFar = path === paths[0] || isUnplaced
      const gap = looksFar ? farGapUnits : MAX_NEAR_GAP_UNITS
      const looksEverywhere = isUnplaced && chapter < OPENING_CHAPTERS
      const end = looksEverywhere ? units.length : Math.min(path.nextUnit + gap, units.length)
      for (let unit = path.nextUnit; unit < end; unit++) {
        const cost = costs.unread(path.nextUnit, unit)
        if (cost > (looksFar ? BEAM_COST : NEAR_GAP_COST)) break
        offer(starts, path, cost, unit)
      }
    }
    for (const unit of costs.evidence.namedBy(chapter)) jump(paths[0], unit)
    return starts.values()
  }

  function extend(path: Path, firstChapter: number) {
    const firstUnit = path.nextUnit
    const { start } = units[firstUnit]
    const startCost = costs.start(firstChapter, firstUnit)

    function match(endChapter: number, endUnit: number, cutCost: number) {
      if (endUnit <= firstUnit || endUnit > units.length || endChapter > chapterCount) return
      const joinsChapters = endChapter > firstChapter + 1
      if (joinsChapters && fixedChapters.some((at) => at > firstChapter && at < endChapter)) return
      const spokenMs = elapsedMs[endChapter] - elapsedMs[firstChapter]
      const fit =
        'msPerChar' in supposition
          ? costs.misfit(spokenMs / supposition.msPerChar, units[endUnit - 1].end - start)
          : supposition.blindCost
      const cost = startCost + cutCost + costs.join(firstUnit, endUnit) + fit
      offer(rows[endChapter], path, cost, endUnit, { firstChapter, endChapter, firstUnit, endUnit })
    }

    const familyEnd = costs.familyEnds[firstUnit]
    const ends = familyEnd === firstUnit + 1 ? [familyEnd] : [firstUnit + 1, familyEnd]
    const namesakes = costs.namesakes[firstChapter]
    for (const end of ends) {
      match(firstChapter + 1, end, 0)
      const titled = (namesakes - 1) * costs.evidence.between(firstChapter, firstUnit)
      if (namesakes > 1) match(firstChapter + namesakes, end, -titled)
    }
    if (!('msPerChar' in supposition)) return

    const reach = start + costs.durationsMs[firstChapter] / supposition.msPerChar
    if (reach > units[firstUnit].end) {
      const within = lastIndexWhere(units.length, (unit) => units[unit].end <= reach) + 1
      for (const end of [within, within + 1]) match(firstChapter + 1, end, 0)
    }
    for (const end of ends) {
      const untilMs = elapsedMs[firstChapter] + (units[end - 1].end - start) * supposition.msPerChar
      if (untilMs <= elapsedMs[firstChapter + 1]) continue
      const within = lastIndexWhere(elapsedMs.length, (chapter) => elapsedMs[chapter] <= untilMs)
      for (const endChapter of [within, within + 1]) {
        const count = endChapter - firstChapter
        if (count > 1) match(endChapter, end, costs.split(count))
      }
    }
  }

  const cheapestFirst = (paths: Iterable<Path>) => [...paths].sort((a, b) => a.cost - b.cost)

  for (let chapter = 0; chapter < chapterCount; chapter++) {
    const all = cheapestFirst(rows[chapter].values())
    const width = chapter < OPENING_CHAPTERS ? MAX_OPENING_PATHS : MAX_PATHS
    const paths = all.slice(0, width).filter((path) => path.cost <= all[0].cost + BEAM_COST)
    rows[chapter].clear()
    for (const path of startsOf(chapter, paths)) extend(path, chapter)
    yield
    if (typeof fixed.get(chapter) === 'number') continue
    const cost = fixed.has(chapter) ? 0 : costs.noText(chapter)
    for (const path of paths) offer(rows[chapter + 1], path, cost, path.nextUnit)
  }

  const [best] = cheapestFirst(
    [...rows[chapterCount].values()].map((path) => ({
      ...path,
      cost: path.cost + costs.unread(path.nextUnit, units.length),
    })),
  )
  const matches: Match[] = []
  for (let path: Path | undefined = best; path; path = path.before) {
    if (path.match) matches.push(path.match)
  }
  return { cost: best.cost, matches: matches.reverse() }
}

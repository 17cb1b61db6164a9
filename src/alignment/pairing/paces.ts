import type { Steps } from '../steps'
import type { StepCosts } from './costs'
import { searchPairing, type FixedStarts, type Match } from './searchPairing'
import { median } from './statistics'
import { isRead, lengthOf, type TextUnits } from './textUnits'

const ALPHABET_MS_PER_CHAR = 66
const IDEOGRAPH_MS_PER_CHAR = 210
/** Narrators are within this factor of the usual pace. */
const PACE_RANGE = 1.5
const ODD_PACE_COST = 3
/** Paces this close give the same pairing. */
const SAME_PACE = 0.05
/** Further paces are tried until this much has been searched, which bounds the wait. */
const MAX_CHAPTERS_SEARCHED = 1500
const MAX_UNITS_SEARCHED = 20_000
/** What a chapter costs when lengths are ignored: more when they look like real speech. */
const BLIND_COST = 0.8
const BLIND_COST_OF_SPEECH = 2.5

/** Milliseconds for a character of ordinary narration. */
export const speakingPaceOf = (language = '') =>
  /^(zh|ja|ko)\b/i.test(language) ? IDEOGRAPH_MS_PER_CHAR : ALPHABET_MS_PER_CHAR

const distance = (a: number, b: number) => Math.abs(Math.log(a / b))

export const isSpeakingPace = (pace: number, usual: number) =>
  distance(pace, usual) < Math.log(PACE_RANGE)

interface Found {
  cost: number
  matches: Match[]
  /** Absent when the lengths were of no help. */
  msPerChar?: number
}

/** The pace is unknown, so this searches at each likely one, and once with no regard to lengths. */
export function* findBestPairing(
  { units }: TextUnits,
  costs: StepCosts,
  paces: { whole: number; speaking: number },
  fixed: FixedStarts,
): Steps<Found> {
  const isWholeBook = isSpeakingPace(paces.whole, paces.speaking)
  const blindCost = isWholeBook ? BLIND_COST_OF_SPEECH : BLIND_COST
  const blind = yield* searchPairing(units, costs, { blindCost }, fixed)
  let best: Found = blind
  const tried: number[] = []
  const mostPaces = Math.max(
    1,
    Math.min(MAX_CHAPTERS_SEARCHED / costs.durationsMs.length, MAX_UNITS_SEARCHED / units.length),
  )

  function* tryPace(msPerChar: number | undefined) {
    if (!msPerChar || !Number.isFinite(msPerChar)) return
    if (tried.some((pace) => distance(pace, msPerChar) < SAME_PACE)) return
    if (tried.length > mostPaces) return
    const isOdd = !isSpeakingPace(msPerChar, paces.speaking)
    if (isOdd && isWholeBook) return
    tried.push(msPerChar)
    const found = yield* searchPairing(units, costs, { msPerChar }, fixed)
    const cost = found.cost + (isOdd ? ODD_PACE_COST : 0)
    if (cost < best.cost) best = { cost, matches: found.matches, msPerChar }
  }

  const paceOf = ({ matches }: Found) =>
    median(
      matches.map(({ firstChapter, endChapter, firstUnit, endUnit }) => {
        const spokenMs = costs.durationsMs.slice(firstChapter, endChapter).reduce((a, b) => a + b)
        return spokenMs / (units[endUnit - 1].end - units[firstUnit].start)
      }),
    )

  yield* tryPace(paces.whole)
  const isClearFit = () => best.msPerChar !== undefined && best.cost < -best.matches.length / 2 - 10
  if (!isClearFit()) {
    yield* tryPace(paceOf(blind))
    const typical =
      (median(costs.durationsMs) ?? 0) / (median(units.filter(isRead).map(lengthOf)) ?? 0)
    for (const factor of [1, 0.85, 1.18, 0.72, 1.39]) yield* tryPace(typical * factor)
    for (const factor of [1, 0.87, 1.15]) yield* tryPace(paces.speaking * factor)
  }
  if (best.msPerChar !== undefined) yield* tryPace(paceOf(best))
  return best
}

import { lastIndexWhere } from '@/lib/numbers'
import type { TimeSpan } from '../markers/model'

/** A moment of the audio, and the offset in the book's text that is read then. */
export interface Knot {
  atMs: number
  offset: number
}

const share = (value: number, from: number, to: number) =>
  to > from ? (value - from) / (to - from) : 0

/** Knots are in time order, and there is at least one. */
export function offsetAt(knots: Knot[], ms: number): number {
  const index = lastIndexWhere(knots.length, (at) => knots[at].atMs <= ms)
  const [from, to] = [knots[Math.max(0, index)], knots[index + 1]]
  if (!to || to.offset <= from.offset) return from.offset
  return Math.round(from.offset + share(ms, from.atMs, to.atMs) * (to.offset - from.offset))
}

/** Text that nobody reads gives the moment at which the narration passes over it. */
export function timeAt(knots: Knot[], offset: number): number {
  const stretches = knots.slice(1).map((to, index) => ({ from: knots[index], to }))
  const around = stretches.filter(({ from, to }) => from.offset <= offset && offset < to.offset)
  const stretch = around.find(({ from, to }) => to.atMs > from.atMs) ?? around[0]
  if (!stretch) return offset < knots[0].offset ? knots[0].atMs : knots[knots.length - 1].atMs
  const { from, to } = stretch
  return Math.round(from.atMs + share(offset, from.offset, to.offset) * (to.atMs - from.atMs))
}

/** Adds knots that are known to be right, and drops the guesses that they contradict. */
export function withFirmKnots(guesses: Knot[], firm: Knot[]): Knot[] {
  const byTime = (a: Knot, b: Knot) => a.atMs - b.atMs
  const sorted = [...firm].sort(byTime)
  const kept = guesses.filter(({ atMs, offset }) => {
    const index = lastIndexWhere(sorted.length, (at) => sorted[at].atMs <= atMs)
    const [before, after] = [sorted[index], sorted[index + 1]]
    const followsBefore = !before || (before.offset < offset && before.atMs < atMs)
    return followsBefore && (!after || offset <= after.offset)
  })
  return [...kept, ...sorted].sort(byTime)
}

/** The ends of each paired chapter, with the user's pins in place of those that they contradict. */
export function knotsOf(
  chapters: TimeSpan[],
  texts: ({ start: number; end: number } | null)[],
  pins: Knot[],
  msPerChar: number,
): Knot[] {
  const guesses = texts.flatMap((text, chapter) => {
    if (!text) return []
    return [
      { atMs: chapters[chapter].startMs, offset: text.start },
      { atMs: chapters[chapter].endMs, offset: text.end },
    ]
  })
  const knots = withFirmKnots(guesses, pins)
  const last = knots.at(-1)
  if (!last) return [{ atMs: 0, offset: 0 }]
  if (!pins.includes(last)) return knots
  // Past a last pin there is nothing to aim at, so the text moves on at an ordinary pace.
  const { endMs } = chapters[chapters.length - 1]
  return [...knots, { atMs: endMs, offset: last.offset + (endMs - last.atMs) / msPerChar }]
}

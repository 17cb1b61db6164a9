import type { Excerpt } from '../audio/excerpt'
import { ticks, type Fits } from '../model/fits'
import { sizeOf, type Range } from '../range'
import { Beam } from './beam'
import type { Chain, Junction } from './chain'

/** In a path, speech that is not in the text. */
export const ASTRAY = -1

export interface Search {
  chain: Chain
  excerpt: Excerpt
  fits: Fits
  steps: Range
}

const LEAVE_NATS = 10
const MID_SENTENCE_NATS = 6
const JUMP_NATS = 3
const JUMP_LENGTH_NATS = 3
const BACKWARD_NATS = 12
/** While the text is being followed well, only jumps this short are tried. */
const NEAR_JUMP_SOUNDS = 400

const EXACT_BEAM_WIDTH = ticks(400)

const junctionCost = (junction: Junction) => (junction.endsSentence ? 0 : ticks(MID_SENTENCE_NATS))

function jumpCost(from: Junction, to: Junction): number {
  if (from === to) return 0
  const length = Math.abs(to.distance - from.distance)
  const backward = to.state < from.state ? BACKWARD_NATS : 0
  return ticks(JUMP_NATS + backward + JUMP_LENGTH_NATS * Math.log(1 + length / 10))
}

/** What happened at a break: where the path astray left the chain, and where it came back. */
interface Crossing {
  leftFrom?: number
  cameBackAt: number[]
}

/** The one path that is off the chain: the best that has left it. */
interface Stray {
  score: number
  origin: Junction
}

function cross(beam: Beam, junctions: Junction[], stray: Stray): Crossing {
  const { scores } = beam
  const crossing: Crossing = { cameBackAt: [] }
  for (const junction of junctions) {
    if (scores[junction.state] <= stray.score) continue
    const score = scores[junction.state] - ticks(LEAVE_NATS) - junctionCost(junction)
    if (score <= stray.score) continue
    stray.score = score
    stray.origin = junction
    crossing.leftFrom = junction.state
  }
  const cutoff = beam.cutoff(stray.score)
  const reach = stray.score > beam.best ? Infinity : NEAR_JUMP_SOUNDS
  for (const junction of junctions) {
    const length = Math.abs(junction.distance - stray.origin.distance)
    if (length > reach) continue
    const score = stray.score - jumpCost(stray.origin, junction) - junctionCost(junction)
    if (score < cutoff || score <= scores[junction.state]) continue
    scores[junction.state] = score
    crossing.cameBackAt.push(junction.state)
  }
  beam.admit(crossing.cameBackAt)
  return crossing
}

function traceBack(beam: Beam, length: number, last: number, crossings?: Map<number, Crossing>) {
  const path = new Int32Array(length)
  for (let i = length - 1, state = last; i >= 0; i--) {
    const crossing = crossings?.get(i)
    if (crossing?.cameBackAt.includes(state)) state = ASTRAY
    if (state === ASTRAY) state = crossing?.leftFrom ?? ASTRAY
    path[i] = state
    if (state !== ASTRAY) state = beam.stateBefore(state, i)
  }
  return path
}

/**
 * The likeliest state of each step, starting near the `expected` position. The narrator may leave
 * the text at a pause and come back anywhere near; speech astray scores `strayNats` a step.
 */
export function traceFreely(search: Search, expected: number, strayNats: number): Int32Array {
  const { chain, excerpt, fits, steps } = search
  const { junctions } = chain
  const beam = new Beam(chain)
  const origin = junctions.findLast(({ position }) => position <= expected) ?? junctions[0]
  const stray = { score: 0, origin }
  const strayFit = ticks(strayNats)
  const crossings = new Map<number, Crossing>()
  cross(beam, junctions, stray)
  for (let step = steps.start; step < steps.end; step++) {
    beam.advance(fits, step, beam.cutoff(stray.score))
    if (excerpt.isSpeech[step]) stray.score += strayFit
    if (excerpt.isBreak[step]) crossings.set(step - steps.start, cross(beam, junctions, stray))
  }
  const last = beam.best > stray.score ? beam.scores.indexOf(beam.best) : ASTRAY
  return traceBack(beam, sizeOf(steps), last < 0 ? ASTRAY : last, crossings)
}

/** The likeliest state of each step when all of the chain is said, if there is time for it. */
export function traceExactly({ chain, fits, steps }: Search): Int32Array | undefined {
  const first = chain.junctions[0].state
  const last = chain.junctions[chain.junctions.length - 1].state
  const beam = new Beam(chain)
  beam.scores[first] = beam.best = 0
  beam.admit([first])
  for (let step = steps.start; step < steps.end; step++) {
    beam.advance(fits, step, beam.best - EXACT_BEAM_WIDTH)
  }
  if (beam.scores[last] < beam.best - EXACT_BEAM_WIDTH) return undefined
  return traceBack(beam, sizeOf(steps), last)
}

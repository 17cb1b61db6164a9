import { clamp } from '@/lib/numbers'
import { ticks, type Fits } from '../model/fits'
import { UNIT_COUNT } from '../model/units'
import * as layout from './chain'
import type { Chain } from './chain'

// Unbundled, each use of an import is a call, which is too slow for the loops below.
const { GROUP_SIZE, MOVE_COUNT } = layout

const DEAD = -(2 ** 29)
/** States that fall this far behind the best are dropped. */
const WIDEST_BEAM = ticks(60)
/** While more groups than this are live, as when the text is wrong, the beam closes in. */
const MOST_GROUPS = 60
const NARROWEST_BEAM = ticks(22)
const BEAM_CHANGE = ticks(1)

/** Branches here would be mispredicted half of the time. */
const larger = (a: number, b: number) => (a - ((a - b) & ((a - b) >> 31))) | 0

/** The Viterbi search along a chain: the best score of each state that is still in the running. */
export class Beam {
  readonly scores: Int32Array
  best = DEAD
  private width = WIDEST_BEAM
  /** The groups to work on at the next step, from the last to the first. */
  private live: Int32Array
  private liveCount = 0
  private spare: Int32Array
  /** For each step so far, each group that was worked on and then its moves. */
  private trail = new Int32Array(1 << 16)
  private readonly trailStarts = [0]

  constructor(private readonly chain: Chain) {
    this.scores = new Int32Array(chain.units.length).fill(DEAD)
    this.live = new Int32Array(Math.ceil(chain.units.length / GROUP_SIZE))
    this.spare = this.live.slice()
  }

  /** The score under which nothing survives, given the best score off the chain. */
  cutoff(rival: number): number {
    return Math.max(this.best, rival) - this.width
  }

  /** Takes up states whose scores were set from outside. */
  admit(states: readonly number[]): void {
    const isLive = new Uint8Array(this.live.length)
    for (let i = 0; i < this.liveCount; i++) isLive[this.live[i]] = 1
    for (const state of states) {
      isLive[Math.floor(state / GROUP_SIZE)] = 1
      isLive[Math.floor((state + MOVE_COUNT - 1) / GROUP_SIZE)] = 1
    }
    this.liveCount = 0
    for (let group = isLive.length - 1; group > 0; group--) {
      if (isLive[group]) this.live[this.liveCount++] = group
    }
  }

  /** Later groups go first, so that each still sees the old scores of the group before it. */
  advance(fits: Fits, step: number, cutoff: number): void {
    const { scores, live, liveCount, spare: next } = this
    const { units, arrivals } = this.chain
    let written = this.trailStarts[this.trailStarts.length - 1]
    const trail = this.trailWithRoom(written + 2 * liveCount)
    const row = step * UNIT_COUNT
    let nextCount = 0
    let best = DEAD
    for (let i = 0; i < liveCount; i++) {
      const group = live[i]
      const first = group * GROUP_SIZE
      const end = first + GROUP_SIZE
      let back1 = scores[first - 1]
      let back2 = scores[first - 2]
      let back3 = scores[first - 3]
      let groupBest = DEAD
      let moves = 0
      for (let state = first; state < end; state++) {
        const at = state * MOVE_COUNT
        const own = scores[state]
        const arrival = larger(
          larger((own + arrivals[at]) | 0, (back1 + arrivals[at + 1]) | 0),
          larger((back2 + arrivals[at + 2]) | 0, (back3 + arrivals[at + 3]) | 0),
        )
        const score = ((arrival & ~3) + fits[row + units[state]]) | 0
        scores[state] = score
        moves = (moves << 2) | (arrival & 3)
        groupBest = larger(groupBest, score)
        back3 = back2
        back2 = back1
        back1 = own
      }
      trail[written++] = group
      trail[written++] = moves
      if (groupBest < cutoff) {
        for (let state = first; state < end; state++) scores[state] = DEAD
        continue
      }
      best = larger(best, groupBest)
      const spills = larger(scores[end - 1], larger(scores[end - 2], scores[end - 3])) >= cutoff
      if (spills && (nextCount === 0 || next[nextCount - 1] !== group + 1)) {
        next[nextCount++] = group + 1
      }
      next[nextCount++] = group
    }
    this.trailStarts.push(written)
    this.spare = live
    this.live = next
    this.liveCount = nextCount
    this.best = best
    const change = nextCount > MOST_GROUPS ? -BEAM_CHANGE : BEAM_CHANGE
    this.width = clamp(this.width + change, NARROWEST_BEAM, WIDEST_BEAM)
  }

  /** The state from which `state` was reached at the given advance, counted from zero. */
  stateBefore(state: number, advance: number): number {
    const group = Math.floor(state / GROUP_SIZE)
    let at = this.trailStarts[advance]
    while (this.trail[at] > group) at += 2
    return state - ((this.trail[at + 1] >>> (2 * (GROUP_SIZE - 1 - (state % GROUP_SIZE)))) & 3)
  }

  private trailWithRoom(size: number): Int32Array {
    if (size > this.trail.length) {
      const longer = new Int32Array(2 * size)
      longer.set(this.trail)
      this.trail = longer
    }
    return this.trail
  }
}

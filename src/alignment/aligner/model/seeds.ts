import stored from './seeds.json'
import type { Tally } from './tally'

/** What letters sound like before a narrator has been heard. */
export interface Seeds {
  english: Tally
  /** For every other language: letters have their Latin values, as in Spanish or Finnish. */
  latin: Tally
}

const tallyOf = ({ counts, sums, products }: Record<keyof Tally, number[]>): Tally => ({
  counts: Float64Array.from(counts),
  sums: Float64Array.from(sums),
  products: Float64Array.from(products),
})

export const SEEDS: Seeds = { english: tallyOf(stored.english), latin: tallyOf(stored.latin) }

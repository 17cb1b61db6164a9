/** From `start` up to, but not including, `end`. */
export interface Range {
  start: number
  end: number
}

export const sizeOf = ({ start, end }: Range) => end - start

/** The unbroken runs of `value` in a row of flags. */
export function runsOf(flags: Uint8Array, value: 0 | 1): Range[] {
  const runs: Range[] = []
  for (let start = flags.indexOf(value); start >= 0;) {
    const end = flags.indexOf(1 - value, start)
    runs.push({ start, end: end < 0 ? flags.length : end })
    start = end < 0 ? -1 : flags.indexOf(value, end)
  }
  return runs
}

/** What is left of `whole` around `taken`, which is in order. */
export function between(whole: Range, taken: readonly Range[]): Range[] {
  const starts = [whole.start, ...taken.map(({ end }) => end)]
  return starts
    .map((start, i) => ({ start, end: taken[i]?.start ?? whole.end }))
    .filter((range) => sizeOf(range) > 0)
}

/** Equal pieces of about `size`. */
export function piecesOf(whole: Range, size: number): Range[] {
  const count = Math.max(1, Math.round(sizeOf(whole) / size))
  const edge = (i: number) => whole.start + Math.round((i * sizeOf(whole)) / count)
  return Array.from({ length: count }, (_, i) => ({ start: edge(i), end: edge(i + 1) }))
}

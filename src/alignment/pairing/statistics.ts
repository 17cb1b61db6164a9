/** The value that `share` of the others lie under. Undefined for no values. */
export const quantile = (values: number[], share: number): number | undefined =>
  [...values].sort((a, b) => a - b)[Math.floor(values.length * share)]

export const median = (values: number[]) => quantile(values, 0.5)

/** `totals[i]` is the sum of the first `i` values. */
export function runningTotals(values: number[]): number[] {
  const totals = [0]
  for (const value of values) totals.push(totals[totals.length - 1] + value)
  return totals
}

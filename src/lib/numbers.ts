export const clamp = (value: number, min: number, max: number) =>
  Math.min(max, Math.max(min, value))

/** The last index under `length` for which `holds` is true, or -1. It holds for a leading run. */
export function lastIndexWhere(length: number, holds: (index: number) => boolean): number {
  let low = 0
  let high = length
  while (low < high) {
    const middle = (low + high) >>> 1
    if (holds(middle)) low = middle + 1
    else high = middle
  }
  return low - 1
}

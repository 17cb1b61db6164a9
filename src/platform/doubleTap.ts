import type { IsSecondTap } from './doubleTap.types'

const DOUBLE_TAP_MS = 300
const SAME_SPOT_DP = 24

let last = { pageX: NaN, pageY: NaN, timestamp: NaN }

// A screen reader's press has no spot, so it never counts.
export const isSecondTap: IsSecondTap = ({ nativeEvent: { pageX, pageY, timestamp } }) => {
  const before = last
  last = { pageX, pageY, timestamp }
  return (
    timestamp - before.timestamp < DOUBLE_TAP_MS &&
    Math.hypot(pageX - before.pageX, pageY - before.pageY) < SAME_SPOT_DP
  )
}

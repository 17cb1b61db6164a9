import type { ViewStyle } from 'react-native'
import Animated, { useReducedMotion } from 'react-native-reanimated'
import { durationsMs } from './motion'
import { useColors } from './theme'
import { radius } from './tokens'

const SHIMMER = {
  animationName: { '50%': { opacity: 0.45 } },
  animationDuration: durationsMs.shimmer,
  animationIterationCount: 'infinite',
} as const

/** A block that stands where something is loading. */
export function Skeleton(shape: Pick<ViewStyle, 'width' | 'height' | 'borderRadius'>) {
  const backgroundColor = useColors().track
  const still = useReducedMotion()
  return (
    <Animated.View
      aria-hidden
      style={[{ borderRadius: radius.row, backgroundColor, ...shape }, !still && SHIMMER]}
    />
  )
}

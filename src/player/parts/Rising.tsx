import { useEffect } from 'react'
import type { ViewProps } from 'react-native'
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated'
import { springs } from '@/ui/motion'

const RISE_DP = 40

/** Springs up into its place as it mounts. With reduced motion the spring ends at once. */
export function Rising({ style, ...props }: ViewProps) {
  const risen = useSharedValue(0)
  useEffect(() => risen.set(withSpring(1, springs.dock)), [risen])
  const motion = useAnimatedStyle(() => ({
    opacity: risen.get(),
    transform: [{ translateY: (1 - risen.get()) * RISE_DP }],
  }))
  return <Animated.View {...props} style={[style, motion]} />
}

import { useIsFocused } from 'expo-router'
import type { ReactNode } from 'react'
import Animated, { useReducedMotion } from 'react-native-reanimated'
import { overlay } from '@/platform/overlay'
import { durationsMs } from '@/ui/motion'

const RISE_DP = 8

/** Fades a tab in, and keeps the tabs behind it from keyboard and screen reader. */
export function TabScene({ children }: { children: ReactNode }) {
  const focused = useIsFocused()
  const still = useReducedMotion()
  return (
    <Animated.View
      {...(!focused && overlay.coveredProps)}
      style={{
        flex: 1,
        opacity: focused ? 1 : 0,
        transform: [{ translateY: focused || still ? 0 : RISE_DP }],
        transitionProperty: ['opacity', 'transform'],
        transitionDuration: still ? durationsMs.quick : durationsMs.tab,
      }}
    >
      {children}
    </Animated.View>
  )
}

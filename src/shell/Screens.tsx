import { Stack } from 'expo-router'
import { useReducedMotion } from 'react-native-reanimated'
import { durationsMs } from '@/ui/motion'
import { useColors } from '@/ui/theme'
import { guardScreen } from './guardScreen'

export function Screens() {
  const reducedMotion = useReducedMotion()
  return (
    <Stack
      screenLayout={guardScreen}
      screenOptions={{
        headerShown: false,
        contentStyle: { backgroundColor: useColors().page },
        animation: reducedMotion ? 'fade' : 'fade_from_bottom',
        animationDuration: reducedMotion ? durationsMs.quick : durationsMs.push,
      }}
    />
  )
}

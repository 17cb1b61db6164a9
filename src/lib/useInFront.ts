import { useIsFocused } from 'expo-router'
import { useMemo } from 'react'

/** A store that causes no render while its screen is behind another, and then catches up. */
export function useInFront<Source extends { subscribe: unknown }>(source: Source): Source {
  const focused = useIsFocused()
  return useMemo(
    () => (focused ? source : { ...source, subscribe: () => () => {} }),
    [source, focused],
  )
}

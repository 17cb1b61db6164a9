import { useIsFocused } from 'expo-router'
import { useMemo } from 'react'
import type { Collection } from './collection'
import { useCollection } from './useCollection'

/** Like useCollection, for a long list: behind another screen it waits, and then catches up. */
export function useCollectionInFront<T>(collection: Collection<T>) {
  const focused = useIsFocused()
  return useCollection(
    useMemo(
      () => (focused ? collection : { ...collection, subscribe: () => () => {} }),
      [collection, focused],
    ),
  )
}

import { useEffect, useSyncExternalStore } from 'react'
import { inBackground } from '@/lib/failure'
import type { Collection } from './collection'

function useLoaded<T, Part>(collection: Collection<T>, read: () => Part): Part {
  useEffect(() => inBackground(collection.load(), 'Could not read your data'), [collection])
  return useSyncExternalStore(collection.subscribe, read)
}

/** Every record, or undefined while they load. */
export const useCollection = <T>(collection: Collection<T>) =>
  useLoaded(collection, () => (collection.isLoaded() ? collection.all() : undefined))

/** One record. Changes to the others cause no render. */
export const useRecord = <T>(collection: Collection<T>, key: string | undefined) =>
  useLoaded(collection, () => (key === undefined ? undefined : collection.get(key)))

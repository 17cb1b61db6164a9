import { useSyncExternalStore } from 'react'
import type { Readable } from './store'

/** Re-renders when the selected value changes. A selector must not build a new object. */
export function useStore<T>(store: Readable<T>): T
export function useStore<T, Part>(store: Readable<T>, select: (value: T) => Part): Part
export function useStore<T>(store: Readable<T>, select = (value: T): unknown => value) {
  return useSyncExternalStore(store.subscribe, () => select(store.get()))
}

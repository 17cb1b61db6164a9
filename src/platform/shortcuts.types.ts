import type { Unsubscribe } from '@/lib/store'

/** Runs a handler for each named key (as in KeyboardEvent.key) that no focused control uses. */
export type WatchShortcuts = (handlers: Record<string, (() => void) | undefined>) => Unsubscribe

import type { WatchShortcuts } from './shortcuts.types'

// A keyboard's media keys reach a phone through its lock-screen session.
export const watchShortcuts: WatchShortcuts = () => () => undefined

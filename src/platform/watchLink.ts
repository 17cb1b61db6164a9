import type { OpenWatchLink } from './watchLink.types'

// On Android, a watch controls playback through the system's media session.
export const openWatchLink: OpenWatchLink = () => undefined

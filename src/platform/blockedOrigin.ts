import type { BlockedOrigin } from './blockedOrigin.types'

// A phone's requests have no origin.
export const blockedOrigin: BlockedOrigin = async () => undefined

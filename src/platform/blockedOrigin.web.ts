import type { BlockedOrigin } from './blockedOrigin.types'

const DEADLINE_MS = 5000

export const blockedOrigin: BlockedOrigin = (url) =>
  fetch(url, {
    method: 'HEAD',
    mode: 'no-cors',
    credentials: 'omit',
    signal: AbortSignal.timeout(DEADLINE_MS),
  }).then(
    () => location.origin,
    () => undefined,
  )

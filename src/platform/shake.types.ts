import type { Unsubscribe } from '@/lib/store'

/** Reports the strength of the device's acceleration in g, gravity included, so 1 at rest. */
export type WatchAcceleration = (listener: (strengthG: number) => void) => Unsubscribe

/** Property-list values only: WatchConnectivity refuses null. */
export type WatchPayload = Record<string, string | number | boolean>

export interface WatchLink {
  /** What `answer` returns goes back to the watch. Returns the undo. */
  listen(answer: (message: unknown) => WatchPayload): () => void
  /** Replaces the state that the watch shows. */
  publish(state: WatchPayload): void
}

/** Undefined where there can be no watch. */
export type OpenWatchLink = () => WatchLink | undefined

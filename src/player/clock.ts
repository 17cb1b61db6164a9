export interface Clock {
  /** The wall clock, which runs on while the app is frozen. */
  now(): number
  /** May never fire: Android stops timers when the screen is off. Returns its cancel. */
  after(delayMs: number, action: () => void): () => void
}

export const systemClock: Clock = {
  now: () => Date.now(),
  after(delayMs, action) {
    const timer = setTimeout(action, delayMs)
    return () => clearTimeout(timer)
  },
}

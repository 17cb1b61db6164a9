import type { OnKeys } from './keys.types'

// Phones work a focused control through its accessibility actions.
export const onKeys: OnKeys = () => ({})

/** Spread on a scroll view. A browser scrolls by keyboard only what can take the focus. */
export const scrolledByKeys = {}

import type { OnKeys } from './keys.types'

// Phones work a focused control through its accessibility actions.
export const onKeys: OnKeys = () => ({})

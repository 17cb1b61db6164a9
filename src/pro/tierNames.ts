import type { Tier } from './model'

export const TIER_NAMES: Record<Tier, string> = { free: 'Free', pro: 'Pro', founders: 'Founders' }

export const TIERS = ['free', 'pro', 'founders'] as const
export type Tier = (typeof TIERS)[number]

/** What the app asks of a store. A store's billing goes behind this and nothing else. */
export interface Entitlements {
  getTier(): Tier
  purchasePro(): Promise<void>
  /** Gives the tier of the best purchase found, which is `free` when there is none. */
  restore(): Promise<Tier>
}

import * as v from 'valibot'
import type { Setting } from '@/storage/createDatabase'
import { TIERS, type Entitlements, type Tier } from './model'

export const EntitlementSchema = v.object({
  tier: v.optional(v.picklist(TIERS), 'free'),
  source: v.optional(v.picklist(['purchase', 'restore', 'legacy'])),
  verifiedAt: v.optional(v.string()),
})
type Entitlement = v.InferOutput<typeof EntitlementSchema>

/** What a store would remember of this user. */
export const ReceiptsSchema = v.object({
  pro: v.optional(v.boolean(), false),
  legacy: v.optional(v.picklist(['standard', 'founders'])),
})

interface Options {
  entitlement: Setting<Entitlement>
  receipts: Setting<v.InferOutput<typeof ReceiptsSchema>>
  /** The legacy receipt that the build declares, for an install that has stored none. */
  buildLegacy?: string
  now(): Date
}

/** Grants Pro without payment, and restores from receipts kept on the device. */
export function createLocalEntitlements(options: Options): Entitlements {
  const { entitlement, receipts, buildLegacy, now } = options
  const getTier = () => entitlement.get().tier

  async function raise(tier: Tier, source: Entitlement['source']): Promise<Tier> {
    if (TIERS.indexOf(tier) > TIERS.indexOf(getTier())) {
      await entitlement.update({ tier, source, verifiedAt: now().toISOString() })
    }
    return tier
  }

  return {
    getTier,
    async purchasePro() {
      await receipts.update({ pro: true })
      await raise('pro', 'purchase')
    },
    async restore() {
      const { pro, legacy = buildLegacy } = receipts.get()
      if (legacy === 'founders') return raise('founders', 'legacy')
      if (legacy === 'standard') return raise('pro', 'legacy')
      return pro ? raise('pro', 'restore') : 'free'
    },
  }
}

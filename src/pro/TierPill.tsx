import { Pill } from '@/ui/Pill'
import { useTier } from './entitlement'
import { TIER_NAMES } from './tierNames'

export function TierPill() {
  const tier = useTier()
  return tier === 'free' ? (
    <Pill title={TIER_NAMES.free} />
  ) : (
    <Pill title={TIER_NAMES[tier]} tone="success" icon="check" />
  )
}

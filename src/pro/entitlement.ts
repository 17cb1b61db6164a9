import { router } from 'expo-router'
import { routes } from '@/lib/routes'
import { useStore } from '@/lib/useStore'
import { database } from '@/storage/database'
import { createLocalEntitlements, EntitlementSchema, ReceiptsSchema } from './localEntitlements'

const entitlement = database.setting('entitlement', EntitlementSchema)

export const entitlements = createLocalEntitlements({
  entitlement,
  receipts: database.setting('receipts', ReceiptsSchema),
  buildLegacy: process.env.EXPO_PUBLIC_LEGACY_RECEIPT,
  now: () => new Date(),
})

export const isPro = () => entitlements.getTier() !== 'free'
export const useTier = () => useStore(entitlement, entitlements.getTier)
export const useIsPro = () => useTier() !== 'free'

let waitingAction: (() => void) | undefined

/** Runs a Pro action now, or opens the paywall and runs it once Pro is bought or restored. */
export function withPro(action: () => void): void {
  if (isPro()) return action()
  waitingAction = action
  router.push(routes.paywall)
}

/** The action that opened the paywall. It is given once, so a later visit cannot run it. */
export function takeWaitingAction(): (() => void) | undefined {
  const action = waitingAction
  waitingAction = undefined
  return action
}

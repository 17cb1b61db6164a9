import { createMemoryKeyValue } from '@test/fakes/keyValue'
import { createDatabase } from '@/storage/createDatabase'
import { createLocalEntitlements, EntitlementSchema, ReceiptsSchema } from './localEntitlements'

const NOW = '2027-01-06T08:00:00.000Z'

async function install(keyValue = createMemoryKeyValue(), buildLegacy?: string) {
  const database = createDatabase(keyValue)
  await database.open()
  const entitlement = database.setting('entitlement', EntitlementSchema)
  const receipts = database.setting('receipts', ReceiptsSchema)
  const now = () => new Date(NOW)
  const store = createLocalEntitlements({ entitlement, receipts, buildLegacy, now })
  return { store, entitlement, receipts, keyValue }
}

test('a purchase grants Pro, and it is still there after a restart', async () => {
  const { store, keyValue } = await install()
  expect(store.getTier()).toBe('free')
  await store.purchasePro()
  const { entitlement } = await install(keyValue)
  expect(entitlement.get()).toEqual({ tier: 'pro', source: 'purchase', verifiedAt: NOW })
})

test.each([
  [{ legacy: 'standard' }, 'pro', 'legacy'],
  [{ legacy: 'founders' }, 'founders', 'legacy'],
  [{ legacy: 'founders', pro: true }, 'founders', 'legacy'],
  [{ pro: true }, 'pro', 'restore'],
  [{}, 'free', undefined],
] as const)('restoring with receipts %j gives %s', async (held, tier, source) => {
  const { store, entitlement, receipts } = await install()
  await receipts.update(held)
  expect(store.getTier()).toBe('free')
  expect(await store.restore()).toBe(tier)
  expect([entitlement.get().tier, entitlement.get().source]).toEqual([tier, source])
})

test('a build can declare the legacy receipt', async () => {
  const { store } = await install(undefined, 'founders')
  await store.restore()
  expect(store.getTier()).toBe('founders')
})

test('neither a lesser receipt, nor none, nor a purchase lowers a tier', async () => {
  const { store, receipts } = await install()
  for (const legacy of ['founders', 'standard', undefined] as const) {
    await receipts.update({ legacy })
    await store.restore()
    expect(store.getTier()).toBe('founders')
  }
  await store.purchasePro()
  expect(store.getTier()).toBe('founders')
})

test('a purchase that cannot be saved fails, and grants nothing', async () => {
  const { store, keyValue } = await install()
  keyValue.write = () => Promise.reject(new Error('disk full'))
  await expect(store.purchasePro()).rejects.toThrow('Could not save')
  expect(store.getTier()).toBe('free')
})

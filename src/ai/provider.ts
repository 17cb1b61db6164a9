import * as v from 'valibot'
import { useStore } from '@/lib/useStore'
import { secrets } from '@/platform/secrets'
import { database } from '@/storage/database'
import { complete, type Prompt, type Provider } from './chat'

const KEY_NAME = 'ai.apiKey'

export const providerSetting = database.setting(
  'aiProvider',
  v.object({
    baseUrl: v.optional(v.string(), ''),
    model: v.optional(v.string(), ''),
    enabled: v.optional(v.boolean(), false),
  }),
)

export const useHasProvider = () => useStore(providerSetting, ({ enabled }) => enabled)

export async function readProvider(): Promise<Provider> {
  const { baseUrl, model } = providerSetting.get()
  // iOS keeps the keychain through a reinstall, so a key counts only beside its address.
  return { baseUrl, model, apiKey: (baseUrl && (await secrets.read(KEY_NAME))) || '' }
}

export async function removeProvider() {
  await providerSetting.update({ baseUrl: '', model: '', enabled: false })
  await secrets.remove(KEY_NAME)
}

export async function saveProvider({ baseUrl, model, apiKey }: Provider) {
  // Off meanwhile, so that a kill between the writes sends no key to another's address.
  await providerSetting.update({ enabled: false })
  await (apiKey ? secrets.write(KEY_NAME, apiKey) : secrets.remove(KEY_NAME))
  await providerSetting.update({ baseUrl, model, enabled: true })
}

export const ask = async (prompt: Prompt) => complete(await readProvider(), prompt)

import type { KeyValueStore } from '@/platform/keyValue.types'

export function createMemoryKeyValue(stored = new Map<string, string>()) {
  const store: KeyValueStore = {
    keys: async () => [...stored.keys()],
    readPrefix: async (prefix) => [...stored].filter(([key]) => key.startsWith(prefix)),
    write: async (key, text) => void stored.set(key, text),
    remove: async (keys) => keys.forEach((key) => stored.delete(key)),
  }
  return Object.assign(store, { stored })
}

export const keyValue = createMemoryKeyValue()

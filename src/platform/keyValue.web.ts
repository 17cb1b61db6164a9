import { createStore, delMany, keys, promisifyRequest } from 'idb-keyval'
import type { KeyValueStore } from './keyValue.types'

// AsyncStorage's browser side stops at 5 million characters, about 10,000 notes.
const records = createStore('margent', 'records')

export const keyValue: KeyValueStore = {
  keys: () => keys<string>(records),
  readPrefix: (prefix) =>
    records('readonly', async (store) => {
      const range = IDBKeyRange.bound(prefix, `${prefix}\uffff`)
      const [names, texts] = await Promise.all([
        promisifyRequest(store.getAllKeys(range)),
        promisifyRequest<string[]>(store.getAll(range)),
      ])
      return names.map((name, index) => [String(name), texts[index]] as const)
    }),
  write: (key, text) =>
    records('readwrite', (store) => {
      store.put(text, key)
      // Committing at once lets a write that starts as the tab closes finish.
      store.transaction.commit()
      return promisifyRequest(store.transaction)
    }),
  remove: (names) => delMany([...names], records),
}

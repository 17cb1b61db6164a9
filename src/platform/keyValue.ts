import AsyncStorage from '@react-native-async-storage/async-storage'
import type { KeyValueStore } from './keyValue.types'

// On Android one row that is too large for a cursor fails the whole batch.
const readOneByOne = (keys: string[]) =>
  Promise.all(
    keys.map(async (key) => [key, await AsyncStorage.getItem(key).catch(() => null)] as const),
  )

export const keyValue: KeyValueStore = {
  keys: () => AsyncStorage.getAllKeys(),
  async readPrefix(prefix) {
    const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix))
    if (keys.length === 0) return []
    return AsyncStorage.multiGet(keys).then(
      (records) => [...records],
      () => readOneByOne(keys),
    )
  },
  write: (key, text) => AsyncStorage.setItem(key, text),
  async remove(keys) {
    if (keys.length > 0) await AsyncStorage.multiRemove(keys)
  },
}

import * as SecureStore from 'expo-secure-store'
import type { SecretStore } from './secrets.types'

// A stream's token is refreshed while the phone is locked.
const options = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY }

export const secrets: SecretStore = {
  read: async (name) => (await SecureStore.getItemAsync(name, options)) ?? undefined,
  write: (name, secret) => SecureStore.setItemAsync(name, secret, options),
  remove: (name) => SecureStore.deleteItemAsync(name, options),
}

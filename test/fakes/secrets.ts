import type { SecretStore } from '@/platform/secrets.types'

const stored = new Map<string, string>()

const store: SecretStore = {
  read: async (name) => stored.get(name),
  write: async (name, secret) => void stored.set(name, secret),
  remove: async (name) => void stored.delete(name),
}

export const secrets = Object.assign(store, { stored })

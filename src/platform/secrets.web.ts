import { createStore, del, get, set } from 'idb-keyval'
import type { SecretStore } from './secrets.types'

interface Sealed {
  key: CryptoKey
  iv: Uint8Array<ArrayBuffer>
  data: ArrayBuffer
}

const CIPHER = 'AES-GCM'
const sealed = createStore('margent-secrets', 'secrets')

// A browser has no keychain. Each secret is encrypted under a key that scripts cannot export.
export const secrets: SecretStore = {
  async read(name) {
    const secret = await get<Sealed>(name, sealed)
    if (!secret) return undefined
    const { key, iv, data } = secret
    return new TextDecoder().decode(await crypto.subtle.decrypt({ name: CIPHER, iv }, key, data))
  },
  async write(name, secret) {
    const uses = ['encrypt', 'decrypt'] as const
    const key = await crypto.subtle.generateKey({ name: CIPHER, length: 256 }, false, uses)
    const iv = crypto.getRandomValues(new Uint8Array(12))
    const bytes = new TextEncoder().encode(secret)
    const data = await crypto.subtle.encrypt({ name: CIPHER, iv }, key, bytes)
    await set(name, { key, iv, data } satisfies Sealed, sealed)
  },
  remove: (name) => del(name, sealed),
}

import type { KeyValueStore } from '@/platform/keyValue.types'
import type { SecretStore } from '@/platform/secrets.types'

export function keyValueContract(store: KeyValueStore) {
  test('records are read by prefix, replaced in order and removed', async () => {
    await Promise.all([
      store.write('note/1', 'old'),
      store.write('note/1', 'nöw 📚'),
      store.write('notebook/1', 'other'),
    ])
    expect(await store.readPrefix('note/')).toEqual([['note/1', 'nöw 📚']])
    await store.remove([])
    await store.remove(['note/1', 'missing'])
    expect([await store.keys(), await store.readPrefix('note/')]).toEqual([['notebook/1'], []])
  })
}

export function secretsContract(store: SecretStore) {
  test('a secret is kept, replaced and removed', async () => {
    await store.write('ai.key', 'first')
    await store.write('ai.key', 'sécond')
    expect(await store.read('ai.key')).toBe('sécond')
    await store.remove('ai.key')
    await store.remove('ai.key')
    expect(await store.read('ai.key')).toBeUndefined()
  })
}

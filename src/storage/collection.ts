import type * as v from 'valibot'
import { createSignal, type Unsubscribe } from '@/lib/store'
import type { Records } from './records'

export interface CollectionOptions<T> {
  name: string
  schema: v.GenericSchema<unknown, T>
  /** A key that is a book's id, or starts with that and a slash, is removed with the book. */
  keyOf: (record: T) => string
  /** Stored records are listed in the order of this text, and new ones follow them. */
  orderOf?: (record: T) => string
}

/** Records of one kind, one a key, held in memory once they have been asked for. */
export interface Collection<T> {
  load(): Promise<void>
  isLoaded(): boolean
  get(key: string): T | undefined
  /** The same array until something changes. */
  all(): readonly T[]
  /** Shows at once. A failed write is taken back, and rejects. */
  save(record: T): Promise<void>
  remove(key: string): Promise<void>
  subscribe(listener: () => void): Unsubscribe
}

const ownerOf = (key: string) => key.split('/', 1)[0]

export function createCollection<T>(
  records: Records,
  removedOwners: ReadonlySet<string>,
  { name, schema, keyOf, orderOf }: CollectionOptions<T>,
) {
  const prefix = `${name}/`
  const shown = new Map<string, T>()
  const stored = new Map<string, T>()
  const changed = createSignal()
  let listed: readonly T[] | undefined
  let loading: Promise<void> | undefined
  let loaded = false

  function announce() {
    listed = undefined
    changed.emit()
  }

  function put(map: Map<string, T>, key: string, record: T | undefined) {
    if (record === undefined) map.delete(key)
    else map.set(key, record)
  }

  async function read() {
    const found: { key: string; record: T; order: string }[] = []
    for (const [fullKey, text] of await records.readPrefix(prefix)) {
      const key = fullKey.slice(prefix.length)
      if (removedOwners.size > 0 && removedOwners.has(ownerOf(key))) continue
      const record = records.parse(fullKey, text, schema)
      if (record !== undefined) found.push({ key, record, order: orderOf?.(record) ?? '' })
    }
    if (orderOf) found.sort((a, b) => (a.order < b.order ? -1 : a.order > b.order ? 1 : 0))
    for (const { key, record } of found) {
      shown.set(key, record)
      stored.set(key, record)
    }
    loaded = true
    announce()
  }

  const load = () =>
    (loading ??= read().catch((error) => {
      loading = undefined
      throw error
    }))

  async function change(key: string, record: T | undefined) {
    if (!loaded) await load()
    if (record !== undefined && removedOwners.has(ownerOf(key))) return
    const writing =
      record === undefined ? records.remove([prefix + key]) : records.write(prefix + key, record)
    put(shown, key, record)
    announce()
    try {
      await writing
      put(stored, key, record)
    } catch (error) {
      if (shown.get(key) === record) put(shown, key, stored.get(key))
      announce()
      throw error
    }
  }

  const collection: Collection<T> = {
    load,
    isLoaded: () => loaded,
    get: (key) => shown.get(key),
    all: () => (listed ??= [...shown.values()]),
    save: (record) => change(keyOf(record), record),
    remove: (key) => change(key, undefined),
    subscribe: changed.subscribe,
  }

  function forget(owner: string) {
    for (const key of [...shown.keys()].filter((key) => ownerOf(key) === owner)) {
      shown.delete(key)
      stored.delete(key)
    }
    announce()
  }

  return { collection, forget }
}

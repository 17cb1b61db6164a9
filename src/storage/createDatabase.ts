import * as v from 'valibot'
import { createSignal, type Readable } from '@/lib/store'
import type { KeyValueStore } from '@/platform/keyValue.types'
import { createCollection, type Collection, type CollectionOptions } from './collection'
import { createRecords } from './records'

const SETTINGS_PREFIX = 'settings/'

/** One small record that is readable from start-up on. */
export interface Setting<T> extends Readable<T> {
  /** Shows at once. A failed write is taken back, and rejects. */
  update(change: Partial<T>): Promise<void>
}

export function createDatabase(keyValue: KeyValueStore) {
  const records = createRecords(keyValue)
  const removedOwners = new Set<string>()
  const forgetters: ((owner: string) => void)[] = []
  let settingTexts = new Map<string, string | null>()

  return {
    unreadableCount: records.unreadableCount as Readable<number>,

    /** Reads the settings. Call it once, before anything else. */
    async open() {
      settingTexts = new Map(await records.readPrefix(SETTINGS_PREFIX))
    },

    collection<T>(options: CollectionOptions<T>): Collection<T> {
      const { collection, forget } = createCollection(records, removedOwners, options)
      forgetters.push(forget)
      return collection
    },

    /** Every field of the schema is optional, with its default. */
    setting<T extends object>(name: string, schema: v.GenericSchema<unknown, T>): Setting<T> {
      const key = SETTINGS_PREFIX + name
      const changed = createSignal()
      let stored: T | undefined
      let shown: T | undefined
      let parsedFrom: typeof settingTexts | undefined

      function get(): T {
        if (parsedFrom !== settingTexts) {
          parsedFrom = settingTexts
          const text = settingTexts.get(key)
          const record = text === undefined ? undefined : records.parse(key, text, schema)
          shown = stored = record ?? v.parse(schema, {})
        }
        return shown as T
      }

      async function update(change: Partial<T>) {
        const next = v.parse(schema, { ...get(), ...change })
        const writing = records.write(key, next)
        shown = next
        changed.emit()
        try {
          await writing
          stored = next
        } catch (error) {
          if (shown === next) shown = stored
          changed.emit()
          throw error
        }
      }

      return { get, update, subscribe: changed.subscribe }
    },

    wasRemoved: (owner: string) => removedOwners.has(owner),

    /** Removes a book's records from every collection, and drops any that come late. */
    async removeOwnedBy(owner: string) {
      removedOwners.add(owner)
      for (const forget of forgetters) forget(owner)
      // Writes that were already asked for land first.
      await records.remove([])
      const owned = (await records.keys()).filter((key) => key.split('/')[1] === owner)
      await records.remove(owned)
    },
  }
}

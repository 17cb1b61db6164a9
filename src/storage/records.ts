import * as v from 'valibot'
import { asFailure } from '@/lib/failure'
import { createQueue } from '@/lib/queue'
import { createStore } from '@/lib/store'
import type { KeyValueStore } from '@/platform/keyValue.types'

const FORMAT_VERSION = 1

export const encode = (data: unknown) => JSON.stringify({ version: FORMAT_VERSION, data })

/** Undefined for text that is damaged or that a later release wrote. */
export function decode<T>(schema: v.GenericSchema<unknown, T>, text: string | null): T | undefined {
  try {
    const { version, data } = JSON.parse(text ?? '')
    return version === FORMAT_VERSION ? v.parse(schema, data) : undefined
  } catch {
    return undefined
  }
}

export type Records = ReturnType<typeof createRecords>

/** Versioned records over key-value storage. One that cannot be read is kept, never replaced. */
export function createRecords(keyValue: KeyValueStore) {
  const unreadable = new Map<string, string | null>()
  const unreadableCount = createStore(0)
  const enqueue = createQueue()

  const inTurn = (work: () => Promise<void>) =>
    enqueue(work).catch((error) => Promise.reject(asFailure(error, 'Could not save your change')))

  return {
    unreadableCount,
    keys: keyValue.keys,
    readPrefix: keyValue.readPrefix,
    parse<T>(key: string, text: string | null, schema: v.GenericSchema<unknown, T>) {
      const record = decode(schema, text)
      if (record === undefined) {
        unreadable.set(key, text)
        // Settings are parsed on first use, which may be during a render.
        queueMicrotask(() => unreadableCount.set(unreadable.size))
      }
      return record
    },
    write: (key: string, record: unknown) =>
      inTurn(async () => {
        const damaged = unreadable.get(key)
        if (damaged) await keyValue.write(`unreadable/${Date.now()}/${key}`, damaged)
        await keyValue.write(key, encode(record))
        unreadable.delete(key)
      }),
    remove: (keys: readonly string[]) => inTurn(() => keyValue.remove(keys)),
  }
}

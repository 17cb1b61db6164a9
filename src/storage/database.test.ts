import * as v from 'valibot'
import { createMemoryKeyValue } from '@test/fakes/keyValue'
import { createDatabase } from './createDatabase'

async function start(stored = new Map()) {
  const keyValue = createMemoryKeyValue(stored)
  const database = createDatabase(keyValue)
  await database.open()
  const things = database.collection({
    name: 'thing',
    schema: v.object({ key: v.string(), size: v.number() }),
    keyOf: (thing) => thing.key,
  })
  const prefs = database.setting('prefs', v.object({ size: v.optional(v.number(), 19) }))
  return { keyValue, stored, database, things, prefs }
}

test('records and settings come back after a restart, one record a key', async () => {
  const first = await start()
  await first.things.save({ key: 'b/1', size: 1 })
  await first.prefs.update({ size: 30 })
  expect(first.stored.get('thing/b/1')).toBe('{"version":1,"data":{"key":"b/1","size":1}}')

  const { things, prefs } = await start(first.stored)
  await things.load()
  expect([things.all(), prefs.get()]).toEqual([[{ key: 'b/1', size: 1 }], { size: 30 }])
})

test('a failed write rejects and is taken back, and later writes go on', async () => {
  const { keyValue, things, prefs } = await start()
  await things.save({ key: 'a', size: 1 })
  const write = jest.spyOn(keyValue, 'write').mockRejectedValue(new Error('disk is full'))
  const failure = { message: 'Could not save your change', detail: 'disk is full' }
  await expect(things.save({ key: 'a', size: 2 })).rejects.toMatchObject(failure)
  await expect(prefs.update({ size: 2 })).rejects.toMatchObject(failure)
  expect([things.get('a').size, prefs.get().size]).toEqual([1, 19])

  write.mockRestore()
  await things.save({ key: 'a', size: 3 })
  expect(things.get('a').size).toBe(3)
})

test.each([
  ['cut short', '{"version":1,"da'],
  ['of the wrong shape', '{"version":1,"data":{"key":"bad","size":"x"}}'],
  ['from a later release', '{"version":2,"data":{"key":"bad","size":1}}'],
])('a record that is %s blocks nothing, and its text outlives a new one', async (_, text) => {
  const good = '{"version":1,"data":{"key":"good","size":1}}'
  const texts = { 'thing/bad': text, 'thing/good': good, 'settings/prefs': text.slice(1) }
  const { stored, database, things, prefs } = await start(new Map(Object.entries(texts)))
  await things.load()
  expect([things.all().length, prefs.get().size]).toEqual([1, 19])
  await Promise.resolve()
  expect(database.unreadableCount.get()).toBe(2)

  await things.save({ key: 'bad', size: 5 })
  await prefs.update({ size: 5 })
  expect([...stored.values()]).toEqual(expect.arrayContaining([text, text.slice(1)]))
})

test('a write that comes after its book was removed is dropped', async () => {
  const { stored, database, things } = await start()
  await things.save({ key: 'other/1', size: 1 })
  const early = things.save({ key: 'book/1', size: 1 })
  await database.removeOwnedBy('book')
  await Promise.all([early, things.save({ key: 'book', size: 2 })])
  expect([...stored.keys()]).toEqual(['thing/other/1'])
  expect(things.all()).toHaveLength(1)
})

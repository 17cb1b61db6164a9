import { createMemoryFiles } from '@test/fakes/files'
import { createMemoryKeyValue } from '@test/fakes/keyValue'

/** The app started on a disk, and killed before its `stepsLeft`-th change to that disk. */
async function start(disk, stepsLeft = Infinity) {
  let kill
  const killed = new Promise((resolve) => (kill = () => resolve('killed')))
  const mortal = (store) => {
    for (const name of ['write', 'remove']) {
      const change = store[name]
      store[name] = (...args) => (--stepsLeft < 0 ? new Promise(() => kill()) : change(...args))
    }
    return store
  }
  jest.resetModules()
  const files = mortal(createMemoryFiles(disk.files))
  jest.doMock('@/platform/files', () => ({ files }))
  jest.doMock('@/platform/keyValue', () => ({
    keyValue: mortal(createMemoryKeyValue(disk.records)),
  }))
  const library = require('./books')
  const { notes } = require('@/notes/notes')
  const { flashcards, newCard } = require('@/flashcards/flashcards')
  await library.finishInterrupted()

  const add = (title) =>
    library.addBook(async (id) => {
      await files.write(`books/${id}/audio/1.mp3`, 'sound')
      await files.write(`books/${id}/markers/1.json`, 'markers')
      const contents = {
        files: [{ path: `books/${id}/audio/1.mp3`, name: '1.mp3', durationMs: 9 }],
        chapters: [{ title, startMs: 0, endMs: 9 }],
      }
      return { title, author: '', source: 'local', audioFormat: 'mp3', durationMs: 9, contents }
    })
  async function addStudied(title) {
    const { id: bookId } = await add(title)
    await notes.save({ id: 'n', bookId, body: 'x', createdAt: '', updatedAt: '' })
    await flashcards.save(newCard({ bookId, front: 'f', back: 'b' }))
    return bookId
  }
  return { ...library, add, addStudied, untilKilled: (work) => Promise.race([work, killed]) }
}

const emptyDisk = () => ({ files: new Map(), records: new Map() })
const copyOf = (disk) => ({ files: new Map(disk.files), records: new Map(disk.records) })

test('a removal that is killed at any step leaves the whole book or none of it', async () => {
  const before = emptyDisk()
  const app = await start(before)
  await app.addStudied('Kept')
  const after = copyOf(before)
  const doomed = await app.addStudied('Doomed')

  let steps = 0
  for (let outcome = 'killed'; outcome === 'killed'; steps++) {
    const disk = copyOf(before)
    const dying = await start(disk, steps)
    outcome = await dying.untilKilled(dying.removeBook(doomed))
    await start(disk)
    expect(disk).toEqual(steps === 0 ? before : after)
  }
  expect(steps).toBeGreaterThan(3)
})

test('an import that is killed at any step leaves the whole book or none of it', async () => {
  const bookCounts = new Set()
  for (let steps = 0, outcome = 'killed'; outcome === 'killed'; steps++) {
    const disk = emptyDisk()
    const dying = await start(disk, steps)
    outcome = await dying.untilKilled(dying.add('New'))
    const count = (await start(disk)).books.all().length
    expect([disk.records.size, disk.files.size]).toEqual([count, count * 3])
    bookCounts.add(count)
  }
  expect([...bookCounts]).toEqual([0, 1])
})

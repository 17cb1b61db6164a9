import { buildEpub, type EpubSpec } from '@test/fixtures/epub'
import { bytesSource } from '@/lib/bytes'

const PNG = Uint8Array.of(0x89, 0x50, 0x4e, 0x47)
const OLD = { title: 'Old' }
const NEW = { title: 'New', cover: PNG }

interface Disk {
  files: Map<string, Buffer>
  keys: Map<string, string>
}

/** A fresh run of the app over what an earlier run left. */
async function launch(disk?: Disk) {
  jest.resetModules()
  const { files } = require('@test/fakes/files') as typeof import('@test/fakes/files')
  const { keyValue } = require('@test/fakes/keyValue') as typeof import('@test/fakes/keyValue')
  disk?.files.forEach((bytes, path) => files.stored.set(path, bytes))
  disk?.keys.forEach((text, key) => keyValue.stored.set(key, text))
  const app = {
    ...(require('./attach') as typeof import('./attach')),
    ...(require('./companions') as typeof import('./companions')),
    ...(require('@/library/books') as typeof import('@/library/books')),
  }
  await app.finishInterrupted()
  await app.tidyCompanions()
  const book =
    app.books.all()[0] ??
    (await app.addBook(async () => ({
      title: 'Book',
      author: '',
      source: 'local',
      audioFormat: 'mp3',
      durationMs: 1,
      contents: { files: [], chapters: [] },
    })))
  return {
    ...app,
    files,
    keyValue,
    bookId: book.id,
    attach: (spec: EpubSpec) => app.attachEpub(book.id, bytesSource(buildEpub(spec))),
    storedTitle: () => app.withEpub(book.id, async (epub) => epub.title),
    stored: (part: string) => [...files.stored.keys()].filter((path) => path.includes(part)),
    disk: (): Disk => ({ files: new Map(files.stored), keys: new Map(keyValue.stored) }),
  }
}
type App = Awaited<ReturnType<typeof launch>>

/** What a kill would leave after each write that `work` makes. */
async function disksDuring(app: App, work: () => Promise<void>) {
  const disks: Disk[] = []
  const watch = <Args extends unknown[], Result>(write: (...args: Args) => Result) => {
    return (...args: Args) => {
      const result = write(...args)
      disks.push(app.disk())
      return result
    }
  }
  for (const map of [app.files.stored, app.keyValue.stored] as Map<string, unknown>[]) {
    map.set = watch(map.set.bind(map))
    map.delete = watch(map.delete.bind(map))
  }
  await work()
  return disks
}

test('an attached EPUB is kept without its audio, announced, and lends its cover', async () => {
  const app = await launch()
  const announced = jest.fn()
  app.epubAttached.subscribe(announced)
  const overlay = '<par><text src="c1.xhtml"/><audio src="a.mp3"/></par>'
  await app.attach({ ...NEW, sections: [{ overlay }], resources: { 'a.mp3': 'sound' } })

  expect(app.companions.get(app.bookId)).toMatchObject({
    title: 'New',
    identifier: 'urn:test:book',
    alignmentStatus: 'none',
    narration: [{ href: 'EPUB/a.mp3', size: 5 }],
  })
  expect(await app.withEpub(app.bookId, async (epub) => epub.sizeOf('EPUB/a.mp3'))).toBeUndefined()
  expect(announced.mock.calls).toEqual([[{ bookId: app.bookId }]])
  const { coverPath } = app.books.all()[0]
  expect([...app.files.stored.get(coverPath!)!]).toEqual([...PNG])
})

test('a lent cover goes with its EPUB, and one that the user chose stays', async () => {
  const app = await launch()
  const covers = () => [...app.files.stored].filter(([path]) => path.includes('/cover-'))
  const lastBytes = () => covers().map(([, bytes]) => bytes.at(-1))
  await app.attach(NEW)
  await app.attach({ cover: Uint8Array.of(...PNG, 1) })
  expect(lastBytes()).toEqual([1])
  expect(app.books.all()[0].coverPath).toBe(covers()[0][0])
  await app.attach(OLD)
  expect([lastBytes(), app.books.all()[0].coverPath]).toEqual([[], undefined])

  await app.attach(NEW)
  const cover = Uint8Array.of(...PNG, 2)
  await require('@/library/editBook').editBook(app.bookId, { title: 'Mine', author: '', cover })
  await app.attach(NEW)
  expect(lastBytes()).toEqual([2])
})

test('a cover that is no picture is passed over', async () => {
  const app = await launch()
  await app.attach({ cover: Uint8Array.of(1, 2, 3) })
  expect(app.books.all()[0].coverPath).toBeUndefined()
})

test.each<[string, (app: App) => EpubSpec]>([
  ['damaged', () => ({ entries: { 'EPUB/c1.xhtml': null } })],
  [
    'No space',
    ({ files }) => {
      const { create } = files
      files.create = async (path) => ({
        ...(await create(path)),
        write: () => Promise.reject(new Error('No space')),
      })
      return NEW
    },
  ],
  [
    'Could not save',
    ({ keyValue }) => {
      const { write } = keyValue
      keyValue.write = (key, text) =>
        key.startsWith('companion/') ? Promise.reject(new Error('Full')) : write(key, text)
      return NEW
    },
  ],
])('a replacement that fails with "%s" changes nothing', async (message, arrange) => {
  const app = await launch()
  await app.attach(OLD)
  const before = app.disk()
  await expect(app.attach(arrange(app))).rejects.toThrow(message)
  expect(app.disk()).toEqual(before)
  expect(await app.storedTitle()).toBe('Old')
})

test('a kill at any step of a replacement leaves one whole EPUB and no stray file', async () => {
  const app = await launch()
  await app.attach(OLD)
  const titles = new Set<string>()
  for (const disk of await disksDuring(app, () => app.attach(NEW))) {
    const next = await launch(disk)
    titles.add(await next.storedTitle())
    expect(next.stored('.epub')).toHaveLength(1)
    expect(next.stored('cover')[0]).toBe(next.books.all()[0].coverPath)
  }
  expect([...titles]).toEqual(['Old', 'New'])
})

test('a kill at any step of a removal leaves the EPUB whole or gone', async () => {
  const app = await launch()
  await app.attach(OLD)
  const outcomes = new Set<string>()
  for (const disk of await disksDuring(app, () => app.removeCompanion(app.bookId))) {
    const next = await launch(disk)
    const title = await next.storedTitle().catch((error) => error.message)
    outcomes.add(`${title}, ${next.stored('.epub').length}`)
  }
  expect([...outcomes]).toEqual(['Old, 1', 'This book has no EPUB, 0'])
})

test('a huge page is parsed before anything is stored', async () => {
  const app = await launch()
  const before = app.disk()
  jest.doMock('@/epub/sentences', () => ({
    readSectionText: () => Promise.reject(new Error('Heap')),
  }))
  const next = await launch(before).finally(() => jest.dontMock('@/epub/sentences'))
  await expect(next.attach({ sections: [' '.repeat(2 ** 22)] })).rejects.toThrow('Heap')
  expect(next.disk()).toEqual(before)
})

test('two attachments at once leave one EPUB', async () => {
  const app = await launch()
  await Promise.all([app.attach(OLD), app.attach(NEW)])
  expect(app.stored('.epub')).toEqual([app.companions.get(app.bookId)?.epubPath])
})

test('a book that is deleted during an attachment leaves nothing', async () => {
  const app = await launch()
  const attaching = app.attach(NEW)
  await app.removeBook(app.bookId)
  await expect(attaching).rejects.toThrow('deleted')
  expect(app.disk()).toEqual({ files: new Map(), keys: new Map() })
})

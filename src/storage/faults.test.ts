import { bytesSource } from '@/lib/bytes'
import { copyOf, launch, withDiskFullAtEachWrite, type App, type Disk } from '@test/fakes/launch'
import { pickedBytes, taggedMp3 } from '@test/fixtures/audioBytes'
import { buildEpub } from '@test/fixtures/epub'
import { startAudiobookshelf } from '@test/support/audiobookshelf'

const PNG = Uint8Array.of(0x89, 0x50, 0x4e, 0x47)

const importBook = (title: string, epub?: Uint8Array) =>
  require('@/importing/importFiles').importFiles({
    audio: [pickedBytes('1.mp3', taggedMp3({ TALB: title }))],
    epub: epub && pickedBytes('book.epub', epub),
  })
const notes = () => require('@/notes/notes').notes
const cards = () => require('@/flashcards/flashcards').flashcards

let bookId: string
let studied: Disk

beforeAll(async () => {
  const app = await launch()
  bookId = (await importBook('Emma')).id
  await app.attachEpub(bookId, bytesSource(buildEpub({ title: 'Old' })))
  await notes().save({ id: 'n', bookId, body: 'Old', createdAt: '', updatedAt: '' })
  const { newCard } = require('@/flashcards/flashcards')
  await cards().save({ ...newCard({ bookId, front: 'Old', back: 'Old' }), id: 'c' })
  await app.rest()
  studied = copyOf(app.disk)
})

/** Every cover and EPUB on the disk is one that a record names, and the reverse. */
function expectNoStrayFile(app: App) {
  const named = [
    ...app.books.all().flatMap(({ coverPath }) => coverPath ?? []),
    ...app.companions.all().map(({ epubPath }) => epubPath),
  ]
  expect([...app.pathsWith('cover-'), ...app.pathsWith('.epub')].sort()).toEqual(named.sort())
}

describe('a disk that fills at any write', () => {
  const epub = buildEpub({ title: 'New', cover: PNG })

  test('of an import leaves no book, or a whole one with or without its EPUB', async () => {
    const outcomes = new Set<string>()
    const work = () => importBook('Persuasion', epub)
    await withDiskFullAtEachWrite(studied, work, (app) => {
      expectNoStrayFile(app)
      if (app.books.all().length === 1) expect(app.disk).toEqual(studied)
      outcomes.add(`${app.books.all().length} books, ${app.companions.all().length} EPUBs`)
    })
    expect([...outcomes]).toEqual(['1 books, 1 EPUBs', '2 books, 1 EPUBs', '2 books, 2 EPUBs'])
  })

  test('of an attachment leaves the old EPUB or the new one', async () => {
    const titles = new Set<string>()
    await withDiskFullAtEachWrite(
      studied,
      (app) => app.attachEpub(bookId, bytesSource(epub)),
      async (app) => {
        expectNoStrayFile(app)
        titles.add(await app.withEpub(bookId, async ({ title }) => title))
      },
    )
    expect([...titles]).toEqual(['Old', 'New'])
  })

  test.each<[string, () => Promise<void>]>([
    ['a new note', () => notes().save({ id: 'new', bookId, body: 'New' })],
    ['an edited note', () => notes().save({ id: 'n', bookId, body: 'New' })],
    ['a new card', () => cards().save({ id: 'new', bookId, front: 'New' })],
    ['a graded card', () => cards().save({ id: 'c', bookId, reps: 1 })],
    [
      'a new title and cover',
      () => require('@/library/editBook').editBook(bookId, { title: 'E', author: '', cover: PNG }),
    ],
  ])('of %s changes nothing, on the disk or on the screen', (_, save) =>
    withDiskFullAtEachWrite(studied, save, async (app) => {
      await Promise.all([notes().load(), cards().load()])
      expect([app.books.all(), notes().all(), cards().all()]).toMatchObject([
        [{ title: 'Emma' }],
        [{ body: 'Old' }],
        [{ front: 'Old', reps: 0 }],
      ])
      expect(app.disk).toEqual(studied)
    }),
  )
})

test('an import is not said to have failed when only its clearing up has', async () => {
  const app = await launch()
  app.keyValue.remove = () => Promise.reject(new Error('Locked'))
  await importBook('Emma', buildEpub())
  expect(app.shown).toEqual([])
  const next = await launch(app.disk)
  expect([next.books.all().length, next.companions.all().length]).toEqual([1, 1])
})

test('any one damaged record is counted, and costs no file and no other record', async () => {
  for (const key of studied.records.keys()) {
    const disk = copyOf(studied)
    disk.records.set(key, disk.records.get(key).slice(0, -5))
    // As if a download had been under way too.
    disk.records.set(`download/${bookId}`, JSON.stringify({ version: 1, data: { bookId } }))
    const app = await launch(disk)
    await Promise.all([notes().load(), cards().load(), app.jobs.load()])
    expect([key, app.database.unreadableCount.get()]).toEqual([key, 1])
    expect([...app.disk.records.keys()]).toEqual(
      expect.arrayContaining([...studied.records.keys()]),
    )
    expect(app.disk.files).toEqual(studied.files)
  }
})

test.each([undefined, '', '{"version":1,"data":{"files":[],"chapters":[]}}'])(
  'contents.json as %p is named as damaged, and the book can still be deleted',
  async (text) => {
    const disk = copyOf(studied)
    const path = `books/${bookId}/contents.json`
    if (text === undefined) disk.files.delete(path)
    else disk.files.set(path, Buffer.from(text))
    const app = await launch(disk)
    const failure = { message: 'A stored file is damaged', detail: path }
    await expect(app.readContents(bookId)).rejects.toMatchObject(failure)
    await app.removeBook(bookId)
    expect([app.disk.files.size, app.disk.records.size]).toEqual([0, 0])
  },
)

describe('with a server', () => {
  const tracks = ['first', 'second'].map((text) => ({ bytes: Buffer.from(text), seconds: 30 }))
  let shelf: Awaited<ReturnType<typeof startAudiobookshelf>>
  let serverId: string
  let streamed: Disk

  async function browse(app: App) {
    const browser = require('@/server/browsing').createBrowser(serverId)
    await browser.refresh()
    while (!browser.listing.get().failure && app.pathsWith('lib-0').length === 0) await app.rest()
    return browser.listing
  }

  async function download(app: App) {
    const { downloadBook, downloads } = require('@/server/downloads')
    const [book] = app.books.all()
    await downloadBook(book)
    if (downloads.get()[book.id]) throw downloads.get()[book.id]
  }

  beforeAll(async () => {
    shelf = await startAudiobookshelf([{ id: 'one', title: 'One', tracks }])
    const app = await launch()
    serverId = await require('@/server/servers').logIn(shelf.url, 'me', 'secret')
    await require('@/server/serverBook').bookOfItem(serverId, 'one')
    await browse(app)
    streamed = copyOf(app.disk)
  })
  afterAll(() => shelf.stop())

  test('a download that fills the disk at any write leaves a streamed book', () =>
    withDiskFullAtEachWrite(streamed, download, (app) => expect(app.disk).toEqual(streamed)))

  test('a download that is killed at any step leaves all of the audio or none', async () => {
    const app = await launch(streamed)
    const outcomes = new Set<string>()
    for (const disk of await app.disksDuring(() => download(app))) {
      const next = await launch(disk)
      const audio = next.pathsWith('/audio/').map((path) => next.disk.files.get(path))
      outcomes.add(`${next.books.all()[0].audioHash ? 'downloaded' : 'streamed'}: ${audio}`)
    }
    expect([...outcomes]).toEqual(['streamed: ', 'downloaded: first,second'])
  })

  test('damaged listings are fetched again', async () => {
    const disk = copyOf(streamed)
    const cached = [...disk.files.keys()].filter((path) => path.startsWith('servers/'))
    for (const path of cached) disk.files.set(path, Buffer.from('{"version":1,"data":7}'))
    const app = await launch(disk)
    const listing = await browse(app)
    while (listing.get().pages.length === 0) await app.rest()
    await app.rest()
    expect(listing.get()).toMatchObject({ failure: undefined, pages: [{ total: 1 }] })
    expect([cached.length, app.disk.files]).toEqual([2, streamed.files])
  })
})

import { createHash } from 'node:crypto'
import { readFileSync } from 'node:fs'
import * as v from 'valibot'
import { books, readContents } from '@/library/books'
import { files } from '@test/fakes/files'
import { keyValue } from '@test/fakes/keyValue'
import { secrets } from '@test/fakes/secrets'
import { startAudiobookshelf } from '@test/support/audiobookshelf'
import { corpusPath, hasCorpus } from '@test/support/corpus'
import { downloadBook, downloads, tidyDownloads } from './downloads'
import * as replies from './replies'
import { bookOfItem } from './serverBook'
import { logIn, logOut, servers, unreachableServers, withServer } from './servers'
import { openStream } from './stream'

const MIB = 2 ** 20
const tracks = [
  { bytes: Buffer.alloc(17 * MIB, 'first track '), seconds: 60.5 },
  { bytes: Buffer.from('second track'), seconds: 30 },
]
const item = {
  id: 'one',
  title: 'One',
  tracks,
  chapters: [
    { title: 'A', start: 0 },
    { title: 'B', start: 45 },
  ],
}

let shelf
let serverId
async function connect(options) {
  shelf = await startAudiobookshelf([item], options)
  serverId = await logIn(`${shelf.url}/audiobookshelf`, 'me', 'secret')
}
afterEach(() => shelf?.stop())

const listLibraries = () => withServer(serverId, (api) => api.libraries())
const requestsTo = (end) => shelf.requests.filter(({ url }) => url.pathname.endsWith(end))
const audioOf = (book) =>
  [...files.stored.keys()].filter((path) => path.includes(`${book.id}/audio`))

test('a wrong password and a wrong path each say so, and the second gets no password', async () => {
  shelf = await startAudiobookshelf([])
  await expect(logIn(`${shelf.url}/abs`, 'me', 'secret')).rejects.toThrow(
    'No Audiobookshelf server',
  )
  expect(requestsTo('/login')).toEqual([])
  await expect(logIn(shelf.url, 'me', 'guess')).rejects.toThrow('Wrong username or password')
})

test('an expired token is refreshed once for all waiting requests, and stays secret', async () => {
  await connect()
  shelf.state.access = 'expired'
  const lists = await Promise.all([1, 2, 3, 4].map(listLibraries))
  expect(lists.flat().map(({ name }) => name)).toEqual(['Books', 'Books', 'Books', 'Books'])
  expect(requestsTo('/auth/refresh')).toHaveLength(1)
  expect(secrets.stored.get(`server.${serverId}`)).toContain('refresh-2')
  expect([...keyValue.stored.values()].join()).not.toMatch(/access-|refresh-|secret/)
})

test('a new login is asked for only when the refresh is refused', async () => {
  await connect()
  Object.assign(shelf.state, { access: 'expired', refresh: 'revoked' })
  await expect(listLibraries()).rejects.toThrow('Log in to your server again')
  expect([servers.get(serverId).loggedIn, secrets.stored.has(`server.${serverId}`)]).toEqual([
    false,
    false,
  ])
})

test('a server that is down keeps its login, and logging out needs no server', async () => {
  await connect()
  await shelf.stop()
  await expect(listLibraries()).rejects.toThrow('could not be reached')
  expect([unreachableServers.get().includes(serverId), servers.get(serverId).loggedIn]).toEqual([
    true,
    true,
  ])
  await logOut(servers.get(serverId))
  expect(secrets.stored.has(`server.${serverId}`)).toBe(false)
})

test.each([
  ['outlives the access token', { legacy: false }],
  ['works with an older server’s single token', { legacy: true }],
])('a stream %s', async (_, options) => {
  await connect(options)
  const book = await bookOfItem(serverId, 'one')
  const contents = await readContents(book.id)
  expect(contents.chapters).toEqual([
    { title: 'A', startMs: 0, endMs: 45_000 },
    { title: 'B', startMs: 45_000, endMs: 90_500 },
  ])
  const { uri } = (await openStream(book)).addressOf(contents.files[1])
  if (!options.legacy) shelf.state.access = 'expired'
  expect(await (await fetch(uri)).text()).toBe('second track')
})

test.each([false, true])(
  'a download is hashed like an import (ranges ignored: %s)',
  async (ignoresRanges) => {
    await connect()
    const book = await bookOfItem(serverId, 'one')
    Object.assign(shelf.state, { ignoresRanges, access: 'expired' })
    await downloadBook(book)

    const sha256 = (bytes) => createHash('sha256').update(bytes).digest()
    const blocks = [0, 4, 8, 12, 16].map((at) => tracks[0].bytes.subarray(at * MIB, (at + 4) * MIB))
    const expected = sha256(Buffer.concat([...blocks, tracks[1].bytes].map(sha256))).toString('hex')
    expect(books.get(book.id).audioHash).toBe(expected)
    expect(audioOf(book).map((path) => files.stored.get(path).length)).toEqual([17 * MIB, 12])
  },
)

test.each([
  ['cancelled', (book) => downloads.get()[book.id].cancel(), undefined],
  ['cut off', () => shelf.stop(), 'The server could not be reached'],
])('a download that is %s leaves a streamed book and no audio', async (_, interrupt, message) => {
  await connect()
  const book = await bookOfItem(serverId, 'one')
  shelf.state.stallsFiles = true
  const downloading = downloadBook(book)
  await new Promise((resolve) =>
    downloads.subscribe(() => downloads.get()[book.id]?.doneBytes && resolve()),
  )
  expect(audioOf(book)).toHaveLength(1)
  await interrupt(book)
  await downloading
  expect([books.get(book.id).audioHash, audioOf(book)]).toEqual([undefined, []])
  expect(downloads.get()[book.id]?.message).toBe(message)
})

test('the next start clears up after a download that was killed', async () => {
  await connect()
  const book = await bookOfItem(serverId, 'one')
  shelf.state.stallsFiles = true
  const downloading = downloadBook(book)
  await new Promise((resolve) =>
    downloads.subscribe(() => downloads.get()[book.id]?.doneBytes && resolve()),
  )
  const { cancel } = downloads.get()[book.id]
  // What is on the disk stays; only the memory of the running download is gone.
  downloads.set({})
  await tidyDownloads()
  expect([audioOf(book), keyValue.stored.has(`download/${book.id}`)]).toEqual([[], false])
  cancel()
  await downloading
})

test('a reply cannot steer a request to another host, or a file to another folder', () => {
  const track = { index: 1, duration: 1, metadata: { filename: 'a', size: 1 } }
  const parses = (id, contentUrl) =>
    v.is(replies.SessionSchema, { id, audioTracks: [{ ...track, contentUrl }] })
  expect([
    parses('s', '/api/x'),
    parses('s', '@elsewhere.example/'),
    parses('../s', '/api/x'),
  ]).toEqual([true, false, false])
})

const corpusTest = hasCorpus ? test : test.skip
corpusTest.each([
  ['status', replies.StatusSchema],
  ['login', replies.TokensReplySchema],
  ['refresh', replies.TokensReplySchema],
  ['items-page0', replies.PageSchema],
  ['item-m4b', replies.FullItemSchema],
  ['item-mp3', replies.FullItemSchema],
  ['item-epub', replies.FullItemSchema],
  ['play', replies.SessionSchema],
])('the corpus’s recorded %s reply is understood', (name, schema) => {
  const reply = JSON.parse(readFileSync(corpusPath('audiobookshelf', `${name}.json`), 'utf8'))
  expect(v.safeParse(schema, reply).issues).toBeUndefined()
})

test.each([
  ['5,000 files', { tracks: Array(5001).fill({ ...tracks[1], seconds: 1 }) }],
  ['500 hours', { tracks: [{ ...tracks[1], seconds: 500 * 3600 + 1 }] }],
  [
    '10,000 chapters',
    { chapters: Array.from({ length: 10_001 }, (_, at) => ({ start: at / 500 })) },
  ],
])('a server’s book of over %s is refused', async (limit, change) => {
  shelf = await startAudiobookshelf([{ ...item, ...change }])
  const adding = bookOfItem(await logIn(shelf.url, 'me', 'secret'), 'one')
  await expect(adding).rejects.toMatchObject({ detail: expect.stringContaining(limit) })
})

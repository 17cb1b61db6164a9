import fc from 'fast-check'
import { books, readContents, removeBook } from '@/library/books'
import { secrets } from '@test/fakes/secrets'
import { mutatedJson, unlessRefused } from '@test/fixtures/mutations'
import { downloadBook, downloads } from './downloads'
import { bookOfItem } from './serverBook'
import { servers, withServer } from './servers'
import { requestTokens } from './session'
import { openStream } from './stream'

const ADDRESS = 'https://shelf.example'
const AUDIO = 'sound'

const tracks = [1, 2].map((index) => ({
  index,
  duration: 60.5,
  mimeType: 'audio/mpeg',
  contentUrl: `/file/${index}`,
  metadata: { filename: `${index}.mp3`, size: AUDIO.length },
}))
const chapters = [0, 45].map((start) => ({ title: 'A', start }))
const metadata = { title: 'One', authorName: 'Ann' }
const item = { id: 'one', media: { metadata, coverPath: null, duration: 121, tracks, chapters } }

/** Answers addresses that end as `ending` does with `reply`, and the rest as a sound server would. */
function answer(ending: RegExp, reply: string) {
  globalThis.fetch = async (address: string) => {
    expect(new URL(address).origin).toBe(ADDRESS)
    if (ending.test(address)) return new Response(reply)
    return new Response(/expanded=1$/.test(address) ? JSON.stringify(item) : AUDIO)
  }
}

async function useItem() {
  const book = await bookOfItem('s', 'one')
  const contents = await readContents(book.id)
  expect(contents.chapters.filter(({ startMs, endMs }) => !(startMs < endMs))).toEqual([])
  await downloadBook(book)
  expect(downloads.get()[book.id]?.message).not.toBe('The download failed')
  return book
}

async function useStream() {
  const book = await bookOfItem('s', 'one')
  const stream = await openStream(book)
  const addresses = (await readContents(book.id)).files.map((file) => stream.addressOf(file).uri)
  expect(addresses.filter((uri) => !uri?.startsWith(`${ADDRESS}/`))).toEqual([])
  return addresses
}

const call = (work: Parameters<typeof withServer>[1]) => () => withServer('s', work)

beforeAll(async () => {
  await servers.save({ id: 's', baseUrl: ADDRESS, username: 'me', loggedIn: true })
  await secrets.write('server.s', JSON.stringify({ access: 'token' }))
})

test.each<[string, RegExp, unknown, () => Promise<unknown>]>([
  [
    'login',
    /login$/,
    { user: { accessToken: 'a', refreshToken: 'r', token: 't' } },
    async () => {
      const { access, refresh = '' } = await requestTokens(ADDRESS, 'me', 'secret')
      return [new Headers({ access, refresh }), encodeURIComponent(access)]
    },
  ],
  [
    'list of libraries',
    /libraries$/,
    { libraries: [{ id: 'lib', name: 'Books', mediaType: 'book' }] },
    call((api) => api.libraries()),
  ],
  ['page', /title$/, { results: [item], total: 1 }, call((api) => api.page('lib', 0))],
  [
    'search',
    /limit=50/,
    { book: [{ libraryItem: item }], authors: [{ id: 'ann' }], results: [item], total: 1 },
    call((api) => api.search('lib', 'one')),
  ],
  ['item', /expanded=1$/, item, useItem],
  ['session', /play$/, { id: 'session', audioTracks: tracks }, useStream],
])('a mutated %s is used or refused', async (_, ending, reply, use) => {
  let used = 0
  const property = fc.asyncProperty(mutatedJson(reply), async (text) => {
    answer(ending, text)
    if (await unlessRefused(use())) used++
    for (const { id } of books.all()) await removeBook(id)
  })
  await fc.assert(property, { seed: 9, numRuns: 50 })
  expect(used).toBeGreaterThan(5)
})

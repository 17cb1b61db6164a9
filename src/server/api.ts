import * as v from 'valibot'
import { Failure } from '@/lib/failure'
import { requestJson, requestPieces, type StreamOptions } from '@/lib/request'
import {
  FullItemSchema,
  LibrarySchema,
  PageSchema,
  SearchSchema,
  SessionSchema,
  type Item,
  type Track,
} from './replies'
import { DEADLINE_MS, type Session } from './session'

export const PAGE_SIZE = 50
const AUTHORS_SEARCHED = 3
/** A phone's fetch holds whatever has arrived, so one request must fit in memory. */
const RANGE_BYTES = 16 * 2 ** 20

type Take = (piece: Uint8Array) => unknown

export type ServerApi = ReturnType<typeof createApi>

export const coverAddress = (baseUrl: string, itemId: string) =>
  `${baseUrl}/api/items/${itemId}/cover?width=160`

export const changedOnServer = () =>
  new Failure('This book has changed on the server', 'Delete it here, and add it again.')

export function createApi(baseUrl: string, { authorized }: Session) {
  const get = <Schema extends v.GenericSchema>(path: string, schema: Schema) =>
    authorized((headers) =>
      requestJson(baseUrl + path, schema, { deadlineMs: DEADLINE_MS, headers }),
    )

  const download = (
    path: string,
    options: Partial<StreamOptions>,
    take: Parameters<typeof requestPieces>[2],
  ) =>
    authorized((auth) => {
      const headers = { ...options.headers, ...auth }
      const rolling = { deadlineMs: DEADLINE_MS, rolling: true }
      return requestPieces(baseUrl + path, { ...options, ...rolling, headers }, take)
    })

  const items = (libraryId: string, page: number, more = '') =>
    get(
      `/api/libraries/${libraryId}/items?limit=${PAGE_SIZE}&page=${page}&minified=1&sort=media.metadata.title${more}`,
      PageSchema,
    )

  return {
    async libraries() {
      const { libraries } = await get(
        '/api/libraries',
        v.object({ libraries: v.array(LibrarySchema) }),
      )
      return libraries.filter(({ mediaType }) => mediaType === 'book')
    },

    page: (libraryId: string, page: number) => items(libraryId, page),

    /** The server matches titles, and names the authors that match; their books follow. */
    async search(libraryId: string, query: string): Promise<Item[]> {
      const found = await get(
        `/api/libraries/${libraryId}/search?q=${encodeURIComponent(query)}&limit=${PAGE_SIZE}`,
        SearchSchema,
      )
      const byAuthor = await Promise.all(
        found.authors
          .slice(0, AUTHORS_SEARCHED)
          .map(({ id }) => items(libraryId, 0, `&filter=authors.${encodeURIComponent(btoa(id))}`)),
      )
      const all = [
        ...found.book.map((hit) => hit.libraryItem),
        ...byAuthor.flatMap((page) => page.results),
      ]
      return [...new Map(all.map((item) => [item.id, item])).values()]
    },

    item: (itemId: string) => get(`/api/items/${itemId}?expanded=1`, FullItemSchema),

    /** An address for each track that outlives the access token. */
    openStream: (itemId: string, deviceId: string) =>
      authorized(async (headers, { access, refresh }) => {
        const { id, audioTracks } = await requestJson(
          `${baseUrl}/api/items/${itemId}/play`,
          SessionSchema,
          {
            deadlineMs: DEADLINE_MS,
            headers,
            json: { forceDirectPlay: true, deviceInfo: { deviceId, clientName: 'Margent' } },
          },
        )
        // An older server may have no public session addresses, but its token lasts.
        return audioTracks.map(({ index, contentUrl }) =>
          refresh
            ? `${baseUrl}/public/session/${id}/track/${index}`
            : `${baseUrl}${contentUrl}?token=${encodeURIComponent(access)}`,
        )
      }),

    cover: (itemId: string, maxBytes: number, take: Take) =>
      download(`/api/items/${itemId}/cover?width=800&format=jpeg`, { maxBytes }, take),

    ebook: (itemId: string, maxBytes: number, take: Take) =>
      download(`/api/items/${itemId}/ebook`, { maxBytes }, take),

    async track({ contentUrl, metadata: { size } }: Track, signal: AbortSignal, take: Take) {
      let received = 0
      for (let start = 0; start < size && received === start; start += RANGE_BYTES) {
        const headers = { Range: `bytes=${start}-${start + RANGE_BYTES - 1}` }
        // A proxy may ignore the range and send the whole file, which ends the loop.
        await download(contentUrl, { headers, signal, maxBytes: Infinity }, (piece, status) => {
          received += piece.length
          if (received > size || (start > 0 && status !== 206)) throw changedOnServer()
          return take(piece)
        })
      }
      if (received !== size) throw new Failure('The download was cut short', 'Try again.')
    },
  }
}

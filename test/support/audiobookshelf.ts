import { sendJson, startStandIn } from './standIn'

export interface ShelfItem {
  id: string
  title: string
  author?: string
  tracks?: { bytes: Buffer; seconds: number }[]
  chapters?: { title: string; start: number }[]
  epub?: Uint8Array
  cover?: Buffer
}

const BASE_PATH = '/audiobookshelf'

const trackOf = (item: ShelfItem) => (track, index) => ({
  index: index + 1,
  duration: track.seconds,
  mimeType: 'audio/mpeg',
  contentUrl: `/api/items/${item.id}/file/${900 + index}`,
  metadata: { filename: `0${index + 1}.mp3`, size: track.bytes.length },
})

const describe = (item: ShelfItem) => ({
  id: item.id,
  media: {
    metadata: { title: item.title, authorName: item.author ?? '' },
    coverPath: item.cover ? '/metadata/cover.jpg' : null,
    duration: (item.tracks ?? []).reduce((sum, track) => sum + track.seconds, 0),
    tracks: (item.tracks ?? []).map(trackOf(item)),
    chapters: item.chapters ?? [],
    ebookFile: item.epub ? { ebookFormat: 'epub' } : null,
  },
})

/** Audiobookshelf 2.36 as far as the app uses it; with `legacy`, as it was before refresh tokens. */
export async function startAudiobookshelf(items: ShelfItem[], { legacy = false, ...options } = {}) {
  const state = {
    issued: 0,
    access: '',
    refresh: '',
    sessions: new Map(),
    stallsFiles: false,
    ignoresRanges: false,
  }

  function issueTokens() {
    state.access = `access-${++state.issued}`
    state.refresh = `refresh-${state.issued}`
    const fresh = { token: 'deprecated', accessToken: state.access, refreshToken: state.refresh }
    return { user: legacy ? { token: state.access } : fresh }
  }

  function sendFile(bytes, { range }, response) {
    const [, from, to] = (!state.ignoresRanges && /bytes=(\d+)-(\d*)/.exec(range ?? '')) || []
    if (from === undefined)
      return response.writeHead(200, { 'Content-Length': bytes.length }).end(bytes)
    if (+from >= bytes.length) return response.writeHead(416).end()
    const part = bytes.subarray(+from, to ? +to + 1 : undefined)
    response.writeHead(206, {
      'Content-Type': 'audio/mpeg',
      'Accept-Ranges': 'bytes',
      'Content-Length': part.length,
      'Content-Range': `bytes ${from}-${+from + part.length - 1}/${bytes.length}`,
    })
    if (state.stallsFiles) response.write(part.subarray(0, part.length >> 1))
    else response.end(part)
  }

  const server = await startStandIn(({ url, headers, body }, response) => {
    const path = url.pathname.replace(BASE_PATH, '')
    const query = Object.fromEntries(url.searchParams)
    const refuse = (status) => response.writeHead(status).end('Refused')
    const json = (value) => sendJson(response, value)
    const [, itemId, part, ino] = /^\/api\/items\/([\w-]+)\/?(\w*)\/?(\d*)$/.exec(path) ?? []
    const item = items.find(({ id }) => id === itemId)

    if (path === '/status') return json({ app: 'audiobookshelf', isInit: true })
    if (path === '/login')
      return JSON.parse(body).password === 'secret' ? json(issueTokens()) : refuse(401)
    if (path === '/auth/refresh') {
      return state.refresh && headers['x-refresh-token'] === state.refresh
        ? json(issueTokens())
        : refuse(401)
    }
    if (path === '/logout') {
      state.refresh = ''
      return json({ redirect_url: null })
    }
    const [, sessionId, index] = /^\/public\/session\/(.+)\/track\/(\d+)$/.exec(path) ?? []
    if (!legacy && state.sessions.has(sessionId)) {
      return sendFile(state.sessions.get(sessionId).tracks[index - 1].bytes, headers, response)
    }
    if (item?.cover && part === 'cover') return response.end(item.cover)
    if (!path.startsWith('/api/')) return refuse(404)
    if (!state.access || (query.token ?? headers.authorization?.slice(7)) !== state.access)
      return refuse(401)

    if (path === '/api/libraries') {
      const podcasts = { id: 'pods', name: 'Podcasts', mediaType: 'podcast' }
      return json({ libraries: [podcasts, { id: 'lib', name: 'Books', mediaType: 'book' }] })
    }
    if (path === '/api/libraries/lib/items') {
      const start = query.page * query.limit
      return json({
        total: items.length,
        results: items.slice(start, start + +query.limit).map(describe),
      })
    }
    if (path === '/api/libraries/lib/search') {
      const hits = items.filter(({ title }) => title.toLowerCase().includes(query.q.toLowerCase()))
      return json({
        book: hits.slice(0, query.limit).map((hit) => ({ libraryItem: describe(hit) })),
        authors: [],
      })
    }
    if (item && part === '') return json(describe(item))
    if (item?.epub && part === 'ebook') return response.end(item.epub)
    if (item && part === 'file') return sendFile(item.tracks[ino - 900].bytes, headers, response)
    if (item && part === 'play') {
      const id = `session-${state.sessions.size}`
      state.sessions.set(id, item)
      return json({ id, audioTracks: describe(item).media.tracks })
    }
    refuse(404)
  }, options)
  return { ...server, state }
}

export const manyItems = (count: number): ShelfItem[] =>
  Array.from({ length: count }, (_, index) => ({
    id: `item-${index}`,
    title: `Volume ${String(index).padStart(5, '0')}`,
    author: `Author ${index % 97}`,
    tracks: [{ bytes: Buffer.alloc(0), seconds: 3600 }],
  }))

import * as v from 'valibot'

/** Ids go into addresses and file names. */
const Id = v.pipe(v.string(), v.regex(/^[\w-]{1,64}$/))
const Text = v.nullish(v.string(), '')
const Seconds = v.pipe(v.number(), v.finite(), v.minValue(0))
/** It is appended to the server's address, so it must not be able to change the host. */
const ServerPath = v.pipe(v.string(), v.startsWith('/'))
/** Tokens go into headers and addresses. */
const Token = v.nullish(v.pipe(v.string(), v.regex(/^[!-~]*$/)), '')

const Metadata = v.object({ title: Text, authorName: Text })

export const StatusSchema = v.object({ isInit: v.boolean() })

export const TokensReplySchema = v.pipe(
  v.object({ user: v.object({ accessToken: Token, refreshToken: Token, token: Token }) }),
  v.transform(({ user }) =>
    // Servers before 2.26 give one token, which does not expire.
    user.accessToken
      ? { access: user.accessToken, refresh: user.refreshToken || undefined }
      : { access: user.token },
  ),
  v.check(({ access }) => access !== ''),
)

export const LibrarySchema = v.object({ id: Id, name: Text, mediaType: v.string() })
export type Library = v.InferOutput<typeof LibrarySchema>

const ItemSchema = v.object({
  id: Id,
  media: v.object({ metadata: Metadata, coverPath: Text, duration: v.nullish(Seconds, 0) }),
})
export type Item = v.InferOutput<typeof ItemSchema>

export const PageSchema = v.object({ results: v.array(ItemSchema), total: v.number() })
export type ItemPage = v.InferOutput<typeof PageSchema>

export const SearchSchema = v.object({
  book: v.array(v.object({ libraryItem: ItemSchema })),
  authors: v.optional(v.array(v.object({ id: Id })), []),
})

const TrackSchema = v.object({
  index: v.pipe(v.number(), v.integer()),
  duration: Seconds,
  mimeType: Text,
  contentUrl: ServerPath,
  metadata: v.object({ filename: Text, size: v.number() }),
})
export type Track = v.InferOutput<typeof TrackSchema>

export const FullItemSchema = v.object({
  id: Id,
  media: v.object({
    metadata: Metadata,
    coverPath: Text,
    tracks: v.array(TrackSchema),
    chapters: v.array(v.object({ title: Text, start: v.pipe(v.number(), v.finite()) })),
    ebookFile: v.nullish(v.object({ ebookFormat: Text })),
  }),
})
export type FullItem = v.InferOutput<typeof FullItemSchema>

export const SessionSchema = v.object({ id: Id, audioTracks: v.array(TrackSchema) })

import * as v from 'valibot'

export const BookSchema = v.object({
  id: v.string(),
  title: v.string(),
  author: v.string(),
  coverPath: v.optional(v.string()),
  /** The cover last taken from an EPUB. While it is the book's, the next EPUB's replaces it. */
  epubCoverPath: v.optional(v.string()),
  source: v.picklist(['local', 'server']),
  audioFormat: v.picklist(['m4b', 'mp3']),
  /** Absent while a server's book is only streamed. */
  audioHash: v.optional(v.string()),
  durationMs: v.number(),
  serverId: v.optional(v.string()),
  serverItemId: v.optional(v.string()),
  createdAt: v.string(),
})
export type Book = v.InferOutput<typeof BookSchema>

const AudioFileSchema = v.object({
  /** In the app's own storage; for a streamed book, the track's name on its server. */
  path: v.string(),
  /** The name that the file had when it was imported. */
  name: v.string(),
  durationMs: v.number(),
  /** It holds less audio than its header promises, and an engine believes the header. */
  isCutShort: v.optional(v.boolean()),
})
export type AudioFile = v.InferOutput<typeof AudioFileSchema>

const ChapterSchema = v.object({ title: v.string(), startMs: v.number(), endMs: v.number() })
export type Chapter = v.InferOutput<typeof ChapterSchema>

/** Files in play order, and chapters that run from 0 to the end on the whole book's timeline. */
export const BookContentsSchema = v.object({
  files: v.pipe(v.array(AudioFileSchema), v.minLength(1)),
  chapters: v.pipe(v.array(ChapterSchema), v.minLength(1)),
})
export type BookContents = v.InferOutput<typeof BookContentsSchema>

export const isStreamed = (book: Book) => book.audioHash === undefined

export const folderOf = (bookId: string) => `books/${bookId}`

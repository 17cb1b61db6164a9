import * as v from 'valibot'
import { openEpub, type Epub } from '@/epub/openEpub'
import { buffered } from '@/importing/audio/binary'
import { withSource } from '@/lib/bytes'
import { Failure } from '@/lib/failure'
import { files } from '@/platform/files'
import { database } from '@/storage/database'

const CompanionSchema = v.object({
  bookId: v.string(),
  /** New for each attachment. The file holds no audio. */
  epubPath: v.string(),
  identifier: v.string(),
  title: v.string(),
  /** The Media Overlay audio that the EPUB came with, in play order. */
  narration: v.optional(v.array(v.object({ href: v.string(), size: v.number() }))),
  alignmentStatus: v.picklist(['none', 'pending', 'aligned', 'failed']),
  alignmentSource: v.optional(v.picklist(['overlays', 'file', 'public', 'local'])),
  alignmentNote: v.optional(v.string()),
})
export type Companion = v.InferOutput<typeof CompanionSchema>

export const companions = database.collection({
  name: 'companion',
  schema: CompanionSchema,
  keyOf: ({ bookId }) => bookId,
})

/** Holds no handle between reads, so the book can be kept open and its file still removed. */
async function openStored(path: string) {
  const size = await withSource(files.open(path), async (file) => file.size)
  const read = (offset: number, length: number) =>
    withSource(files.open(path), (file) => file.read(offset, length))
  return openEpub(buffered({ size, read, close() {} }))
}

let lastOpened: { path: string; epub: Epub } | undefined

/** Runs `work` on the book's EPUB. Its reads fail once that EPUB is replaced or removed. */
export async function withEpub<T>(bookId: string, work: (epub: Epub) => Promise<T>): Promise<T> {
  await companions.load()
  const path = companions.get(bookId)?.epubPath
  if (!path) throw new Failure('This book has no EPUB')
  if (lastOpened?.path !== path) lastOpened = { path, epub: await openStored(path) }
  return work(lastOpened.epub)
}

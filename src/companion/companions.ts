import * as v from 'valibot'
import { openEpub, type Epub } from '@/epub/openEpub'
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

/** Runs `work` on the book's EPUB, which is open until the work ends. */
export async function withEpub<T>(bookId: string, work: (epub: Epub) => Promise<T>): Promise<T> {
  await companions.load()
  const companion = companions.get(bookId)
  if (!companion) throw new Failure('This book has no EPUB')
  return withSource(files.open(companion.epubPath), async (source) => work(await openEpub(source)))
}

import * as v from 'valibot'
import { withEpub } from '@/companion/companions'
import { readOutline } from '@/epub/outline'
import { asFailure, unattendedFailures } from '@/lib/failure'
import { books } from '@/library/books'
import { folderOf } from '@/library/model'
import { files } from '@/platform/files'
import { writeJsonFile } from '@/storage/jsonFile'
import { decode } from '@/storage/records'

const placeFields = { spineIndex: v.number(), cfi: v.string() }

const StoredOutlineSchema = v.object({
  epubPath: v.string(),
  language: v.optional(v.string()),
  outline: v.object({
    length: v.number(),
    sections: v.array(
      v.object({ ...placeFields, linear: v.boolean(), start: v.number(), length: v.number() }),
    ),
    entries: v.array(
      v.object({ ...placeFields, title: v.string(), depth: v.number(), offset: v.number() }),
    ),
  }),
})

/** Measuring a long book takes seconds on a phone, so it is done once for each attachment. */
export async function readStoredOutline(bookId: string, epubPath: string) {
  const path = `${folderOf(bookId)}/outline.json`
  const text = (await files.exists(path)) ? await files.readText(path) : null
  const stored = decode(StoredOutlineSchema, text)
  if (stored?.epubPath === epubPath) return stored
  const measured = await withEpub(bookId, async (epub) => ({
    epubPath,
    language: epub.language,
    outline: await readOutline(epub),
  }))
  if (!books.get(bookId)) return measured
  // It can be measured again, so a full disk does not stop read-along.
  await writeJsonFile(path, measured).catch((error) => unattendedFailures.emit(asFailure(error)))
  return measured
}

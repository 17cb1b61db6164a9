import type { Book } from '@/library/model'
import type { PickedFile } from '@/platform/picking.types'
import { readDraft } from './readDraft'
import { refusalOf } from './remarks'
import { saveDraft } from './saveDraft'

/** The whole import with no preview. With nobody to ask, one unreadable file refuses the book. */
export async function importFiles(picked: {
  audio: PickedFile[]
  epub?: PickedFile
}): Promise<Book> {
  const draft = await readDraft({ name: '', files: picked.audio })
  if (draft.refused.length > 0) throw refusalOf(draft.refused)
  return saveDraft({ ...draft, epub: picked.epub ?? draft.epub })
}

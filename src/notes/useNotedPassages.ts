import { useEffect, useMemo } from 'react'
import { companions } from '@/companion/companions'
import { inBackground } from '@/lib/failure'
import { useCollection, useRecord } from '@/storage/useCollection'
import { useInFront } from '@/lib/useInFront'
import { anchorNotes } from './anchoring'
import { notes, type Note } from './notes'

/** The book's notes that have a passage in its present EPUB. */
export function useNotedPassages(bookId: string) {
  const all = useCollection(useInFront(notes))
  const epubPath = useRecord(companions, bookId)?.epubPath
  useEffect(() => inBackground(anchorNotes(bookId)), [bookId, epubPath])
  return useMemo(
    () =>
      (all ?? []).filter(
        (note): note is Note & { cfi: string } => !!note.cfi && note.epubPath === epubPath,
      ),
    [all, epubPath],
  )
}

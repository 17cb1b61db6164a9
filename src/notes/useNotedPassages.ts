import { useEffect, useMemo, useSyncExternalStore } from 'react'
import { companions } from '@/companion/companions'
import { inBackground } from '@/lib/failure'
import { useInFront } from '@/lib/useInFront'
import { useRecord } from '@/storage/useCollection'
import { anchorNotes } from './anchoring'
import { notes } from './notes'

/**
 * The CFIs of the book's notes in its present EPUB. The notes are read from storage only once
 * `isTextShown`, since thousands of them would hold the text up.
 */
export function useNotedPassages(bookId: string, isTextShown: boolean) {
  const all = useSyncExternalStore(useInFront(notes).subscribe, notes.all)
  const epubPath = useRecord(companions, bookId)?.epubPath
  useEffect(() => {
    if (isTextShown) inBackground(Promise.all([notes.load(), anchorNotes(bookId)]))
  }, [bookId, epubPath, isTextShown])
  return useMemo(
    () => all.flatMap((note) => (note.cfi && note.epubPath === epubPath ? note.cfi : [])),
    [all, epubPath],
  )
}

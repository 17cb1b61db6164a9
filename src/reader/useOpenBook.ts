import { useEffect, useState } from 'react'
import { isCfi } from '@/epub/cfi'
import { inBackground, unattendedFailures } from '@/lib/failure'
import { useLoad } from '@/lib/useLoad'
import { useStore } from '@/lib/useStore'
import { useNotedPassages } from '@/notes/useNotedPassages'
import { files } from '@/platform/files'
import { narrationCfi } from '@/readalong/narrationCfi'
import { createReader, type Reader } from './createReader'
import { readerPrefs } from './display/readerPrefs'
import { useReaderColors } from './display/useReaderColors'
import { markNoted, setLayout, type Target } from './messages'
import { readingPlaces, savedTarget } from './readingPlaces'

export interface Opening {
  bookId: string
  epubPath: string
  /** A passage to show, such as a note's. */
  cfi?: string
  /** Opens at the narration. */
  follow: boolean
}

async function firstTarget(reader: Reader, opening: Opening): Promise<Target> {
  const { bookId, epubPath, cfi, follow } = opening
  await readingPlaces.load()
  const saved = savedTarget(bookId, epubPath)
  if (cfi && isCfi(cfi)) {
    if (saved) reader.visitFrom(saved)
    return { passage: cfi }
  }
  return saved && !follow ? saved : { cfi: await narrationCfi(bookId) }
}

/** Opens the book, and keeps its page up with the settings and the notes. */
export function useOpenBook(opening: Opening): Reader {
  const { bookId, epubPath } = opening
  const [reader] = useState(() =>
    createReader({
      bookId,
      openSource: () => files.open(epubPath),
      savePlace: ({ cfi, fraction }) =>
        inBackground(
          readingPlaces.save({ bookId, epubPath, cfi, fraction }),
          'Could not save your place',
        ),
      onFailure: unattendedFailures.emit,
    }),
  )
  useEffect(() => reader.close, [reader])

  const flow = useStore(readerPrefs, (prefs) => prefs.flow)
  const marginPercent = useStore(readerPrefs, (prefs) => prefs.marginPercent)
  const pageColor = useReaderColors().page
  useEffect(
    () => reader.keep(setLayout, { flow, marginPercent, pageColor }),
    [reader, flow, marginPercent, pageColor],
  )

  const noted = useNotedPassages(bookId, useStore(reader.shown) !== undefined)
  useEffect(() => reader.keep(markNoted, noted), [reader, noted])

  const { value: target, failure } = useLoad(reader, () => firstTarget(reader, opening))
  useEffect(() => {
    if (failure) reader.shown.set(failure)
    else if (target) reader.open(target)
  }, [reader, target, failure])

  return reader
}

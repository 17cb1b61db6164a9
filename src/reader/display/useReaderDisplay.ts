import { useEffect, useState } from 'react'
import { useColorScheme } from 'react-native'
import { asFailure, Failure, unattendedFailures } from '@/lib/failure'
import type { ReaderHandle } from '../readerHandle'
import { readPageFont } from './fonts/pageFont'
import { useChosenFont } from './fonts/useChosenFont'
import { fontRefused, setFont, setStyle } from './messages'
import { DEFAULT_PREFS } from './prefs'
import { changePrefs, readerPrefs } from './readerPrefs'

const FONT_FAILED = 'Could not load this font'

/** Says so, and goes back to the default font rather than leave a dead choice selected. */
function giveUpFont(failure: Failure) {
  unattendedFailures.emit(failure)
  changePrefs({ font: DEFAULT_PREFS.font })
}

/** Keeps the page in the user's style and font. True once it has all it needs to show text. */
export function useReaderDisplay(reader: ReaderHandle): boolean {
  const systemIsDark = useColorScheme() === 'dark'
  const font = useChosenFont()
  const [readyReader, setReadyReader] = useState<ReaderHandle>()

  // Straight from the store, so that the page does not wait for the controls to render.
  useEffect(() => {
    const send = () => reader.keep(setStyle, { prefs: readerPrefs.get(), systemIsDark })
    send()
    return readerPrefs.subscribe(send)
  }, [reader, systemIsDark])

  useEffect(() => {
    let isCurrent = true
    Promise.resolve(font ? readPageFont(font) : null)
      .then((pageFont) => isCurrent && reader.keep(setFont, pageFont))
      .catch((error) => isCurrent && giveUpFont(asFailure(error, FONT_FAILED)))
      .finally(() => isCurrent && setReadyReader(reader))
    return () => {
      isCurrent = false
    }
  }, [reader, font])

  useEffect(
    () => reader.on(fontRefused, (cause) => giveUpFont(new Failure(FONT_FAILED, cause))),
    [reader],
  )

  return readyReader === reader
}

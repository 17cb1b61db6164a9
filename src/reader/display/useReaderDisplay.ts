import { useEffect, useMemo } from 'react'
import { useColorScheme } from 'react-native'
import { asFailure, Failure, unattendedFailures } from '@/lib/failure'
import { useIsPro } from '@/pro/entitlement'
import type { ReaderHandle } from '../readerHandle'
import { chosenFont, familyOf, type Font } from './fonts/chosenFont'
import { readPageFont } from './fonts/pageFont'
import { addFont, expectStyle, fontRefused, setStyle } from './messages'
import { BUNDLED_FONTS, DEFAULT_PREFS } from './prefs'
import { changePrefs, readerPrefs } from './readerPrefs'

const FONT_FAILED = 'Could not load this font'
/** Between fonts that are sent ahead, so that the sheet stays smooth. */
const AHEAD_PAUSE_MS = 150

/** Says so, and goes back to the default font rather than leave a dead choice selected. */
function giveUpFont(failure: Failure) {
  unattendedFailures.emit(failure)
  changePrefs({ font: DEFAULT_PREFS.font })
}

/** Sends each font once. */
function createFontSender(reader: ReaderHandle) {
  const sendings = new Map<string, Promise<void>>()
  return (font: Font) => {
    const family = familyOf(font)
    const sending =
      sendings.get(family) ??
      readPageFont(font).then(
        (pageFont) => reader.keep(addFont, pageFont, family),
        (error) => {
          // The page waits for its font, and must show the text without it.
          reader.keep(addFont, { family, fallback: 'serif', faces: [] }, family)
          throw error
        },
      )
    sendings.set(family, sending)
    return sending
  }
}

/** Keeps the page in the user's style and font. While they choose, it gets the other fonts ahead. */
export function useReaderDisplay(reader: ReaderHandle, isChoosing: boolean) {
  const systemIsDark = useColorScheme() === 'dark'
  const isPro = useIsPro()
  const sendFont = useMemo(() => createFontSender(reader), [reader])

  // Straight from the store, so that the page does not wait for the controls to render.
  useEffect(() => {
    let lastFamily: string | undefined
    function send() {
      const prefs = readerPrefs.get()
      const font = chosenFont(prefs, isPro)
      const family = font && familyOf(font)
      reader.keep(setStyle, { prefs, systemIsDark, family })
      if (font && family !== lastFamily) {
        sendFont(font).catch((error) => giveUpFont(asFailure(error, FONT_FAILED)))
      }
      lastFamily = family
    }
    send()
    return readerPrefs.subscribe(send)
  }, [reader, sendFont, systemIsDark, isPro])

  useEffect(() => {
    if (!isChoosing) return
    const onOffer = BUNDLED_FONTS.filter(
      (font) => chosenFont({ ...DEFAULT_PREFS, font }, isPro) === font,
    )
    // One that fails says so when it is chosen.
    const timers = onOffer.map((font, index) =>
      setTimeout(() => Promise.allSettled([sendFont(font)]), (index + 2) * AHEAD_PAUSE_MS),
    )
    timers.push(setTimeout(() => reader.send(expectStyle, null), 2 * AHEAD_PAUSE_MS))
    return () => timers.forEach(clearTimeout)
  }, [reader, sendFont, isChoosing, isPro])

  useEffect(
    () => reader.on(fontRefused, (cause) => giveUpFont(new Failure(FONT_FAILED, cause))),
    [reader],
  )
}

import { useMemo } from 'react'
import type { TextStyle } from 'react-native'
import { useStore } from '@/lib/useStore'
import { FAMILIES } from './fonts/catalogue'
import { useChosenFont } from './fonts/useChosenFont'
import { useTextFace } from './fonts/useTextFace'
import { readerPrefs } from './readerPrefs'

const QUOTE_SIZE = 16

/** The style of a quotation in the reading font. Only serifs slant: it slows dyslexic readers. */
export function useQuoteFont(): TextStyle {
  const font = useChosenFont() ?? 'libreBaskerville'
  const isSerif = typeof font === 'string' && FAMILIES[font].fallback === 'serif'
  const fontFamily = useTextFace(font, isSerif ? 'italic' : 'regular')
  const letterSpacingEm = useStore(readerPrefs, (prefs) => prefs.letterSpacingEm)
  return useMemo(
    () => ({
      fontFamily,
      fontSize: QUOTE_SIZE,
      lineHeight: QUOTE_SIZE * 1.6,
      letterSpacing: QUOTE_SIZE * letterSpacingEm,
    }),
    [fontFamily, letterSpacingEm],
  )
}

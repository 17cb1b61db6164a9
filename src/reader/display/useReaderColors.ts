import { useMemo } from 'react'
import { useColorScheme } from 'react-native'
import { useStore } from '@/lib/useStore'
import { readerColors, type ReaderColors } from './readerColors'
import { readerPrefs } from './readerPrefs'

export function useReaderColors(): ReaderColors {
  const theme = useStore(readerPrefs, (prefs) => prefs.theme)
  const dimPercent = useStore(readerPrefs, (prefs) => prefs.dimPercent)
  const highlightColor = useStore(readerPrefs, (prefs) => prefs.highlightColor)
  const systemIsDark = useColorScheme() === 'dark'
  return useMemo(
    () => readerColors({ theme, dimPercent, highlightColor }, systemIsDark),
    [theme, dimPercent, highlightColor, systemIsDark],
  )
}

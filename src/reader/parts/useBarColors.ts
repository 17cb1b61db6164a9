import { useMemo } from 'react'
import { faded, palettes, type Colors } from '@/ui/tokens'
import { useReaderColors } from '../display/useReaderColors'

/** The kit's palette in the page's colours, for the bars around the text. */
export function useBarColors(): Colors {
  const { isDark, page, ink, secondary, panel, border, accent } = useReaderColors()
  return useMemo(
    () => ({
      ...palettes[isDark ? 'dark' : 'light'],
      page,
      bar: panel,
      card: panel,
      raised: panel,
      border,
      divider: border,
      control: faded(ink, 0.06),
      track: faded(ink, 0.16),
      text: ink,
      secondary,
      hint: secondary,
      accentText: accent,
    }),
    [isDark, page, ink, secondary, panel, border, accent],
  )
}

import { mix, readableOn, withOpacity } from './color'
import type { ReaderPrefs } from './prefs'

export const THEMES = {
  light: { page: '#faf8f4', ink: '#26221d', secondary: '#777067', panel: '#ffffff' },
  sepia: { page: '#f1e6d1', ink: '#473b2c', secondary: '#72664f', panel: '#f7eedc' },
  dark: { page: '#1b1a18', ink: '#e9e3d7', secondary: '#968f84', panel: '#2a2825' },
}

/** Each hue with the opacity of its fill on a light page. Paler hues need more to be seen. */
export const HIGHLIGHTS = {
  coral: { hue: '#e0654a', opacity: 0.22 },
  yellow: { hue: '#f2c200', opacity: 0.38 },
  green: { hue: '#4fb869', opacity: 0.26 },
  blue: { hue: '#4a9fe8', opacity: 0.24 },
  violet: { hue: '#a678e8', opacity: 0.23 },
}

const DARK_FILL_OPACITY = 0.22
const PICTURE_PAPER = '#e9e3d7'

type ColorPrefs = Pick<ReaderPrefs, 'theme' | 'dimPercent' | 'highlightColor'>
export type ReaderColors = ReturnType<typeof readerColors>

/** Dimming is part of the colours, not a veil over them, so text keeps its contrast. */
export function readerColors(prefs: ColorPrefs, systemIsDark: boolean) {
  const system = systemIsDark ? 'dark' : 'light'
  const name = prefs.theme === 'system' ? system : prefs.theme
  const isDark = name === 'dark'
  const dim = (color: string) => mix(color, '#000000', prefs.dimPercent / 100)

  const theme = THEMES[name]
  const page = dim(theme.page)
  const panel = dim(theme.panel)
  const box = mix(page, dim(theme.ink), 0.07)
  const highlight = HIGHLIGHTS[prefs.highlightColor]
  // On a dimmed light page, a dimmed hue would close in on the ink.
  const hue = isDark ? dim(highlight.hue) : highlight.hue
  const opacity = isDark ? DARK_FILL_OPACITY : highlight.opacity
  const underWord = mix(mix(page, hue, opacity), hue, opacity)
  const ink = readableOn(dim(theme.ink), page, panel, box, underWord)

  return {
    isDark,
    page,
    ink,
    secondary: readableOn(dim(theme.secondary), page, panel),
    /** Bars and pop-ups. */
    panel,
    border: mix(page, ink, 0.16),
    /** Links, and accents on the bars. */
    accent: readableOn(dim(isDark ? '#e57f68' : '#aa361d'), page, panel, box),
    /** Behind code and the publisher's boxes. */
    box,
    /** Behind pictures, whose clear parts were drawn for white paper. */
    paper: isDark ? PICTURE_PAPER : theme.page,
    /** Translucent. The spoken word takes a second coat. */
    spoken: withOpacity(hue, opacity),
    spokenUnsure: withOpacity(hue, opacity / 2),
    spokenTwice: underWord,
    underline: readableOn(hue, page),
    /** Text outside the spoken sentence, with the focus setting. */
    unspoken: mix(page, ink, 0.42),
  }
}

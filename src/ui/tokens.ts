/** A #rrggbb colour at an opacity from 0 to 1. */
export const faded = (hex: string, opacity: number) =>
  hex +
  Math.round(opacity * 255)
    .toString(16)
    .padStart(2, '0')

const dark = {
  page: '#1b1a18',
  sheet: '#222120',
  bar: '#242220',
  card: '#2a2825',
  raised: '#322f2b',
  border: '#383530',
  divider: faded('#ffffff', 0.08),
  control: faded('#ffffff', 0.06),
  track: faded('#ffffff', 0.1),
  scrim: faded('#000000', 0.55),
  shadow: faded('#000000', 0.25),
  text: '#f4f1ea',
  secondary: '#aba498',
  hint: '#9d978c',
  accent: '#e0654a',
  onAccent: '#1a1509',
  /** Accent and danger as text; the fill colour is too weak for that. */
  accentText: '#e57f68',
  tint: faded('#e0654a', 0.12),
  selection: faded('#e0654a', 0.22),
  gold: '#c28d48',
  success: '#7fa86b',
}

export type Colors = typeof dark
export type ColorRole = keyof Colors

const light: Colors = {
  page: '#f7f6f3',
  sheet: '#f2efe9',
  bar: '#ffffff',
  card: '#e7e5df',
  raised: '#dcd9d1',
  border: '#d8d4cc',
  divider: faded('#000000', 0.1),
  control: faded('#000000', 0.05),
  track: faded('#000000', 0.09),
  scrim: faded('#000000', 0.35),
  shadow: faded('#000000', 0.08),
  text: '#1b1916',
  secondary: '#635e55',
  hint: '#635e55',
  accent: '#d24324',
  onAccent: '#ffffff',
  accentText: '#aa361d',
  tint: faded('#d24324', 0.12),
  selection: faded('#d24324', 0.22),
  gold: '#7b5729',
  success: '#4a663c',
}

export const palettes = { dark, light }

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const
export const radius = { cover: 10, row: 12, tile: 14, card: 16, sheet: 20, pill: 999 } as const

export const TARGET_DP = 48
export const COLUMN_DP = 640
/** What a list adds at its end to clear the mini player. */
export const MINI_PLAYER_CLEARANCE_DP = 92
/** Text in a control of fixed height grows no further than this. */
export const CONTROL_TEXT_SCALE = 1.25

export const accentGlow = (colors: Colors) => `0 8px 12px ${faded(colors.accent, 0.34)}`

import type { TextStyle } from 'react-native'

/** The names under which the shell loads the app's faces. */
export const faces = {
  regular: 'Inter-Regular',
  bold: 'Inter-Bold',
  mono: 'GeistMono-Regular',
  serif: 'LibreBaskerville-Regular',
  serifItalic: 'LibreBaskerville-Italic',
  icons: 'MaterialIcons-Regular',
} as const

export const typeStyles = {
  title: { fontFamily: faces.bold, fontSize: 22, lineHeight: 28 },
  heading: { fontFamily: faces.bold, fontSize: 18, lineHeight: 24 },
  body: { fontFamily: faces.regular, fontSize: 16, lineHeight: 22 },
  control: { fontFamily: faces.bold, fontSize: 14, lineHeight: 19 },
  detail: { fontFamily: faces.regular, fontSize: 13, lineHeight: 18 },
  small: { fontFamily: faces.regular, fontSize: 11, lineHeight: 15 },
  label: { fontFamily: faces.bold, fontSize: 11, lineHeight: 15 },
  mono: { fontFamily: faces.mono, fontSize: 13, lineHeight: 18 },
  overline: {
    fontFamily: faces.serif,
    fontSize: 11,
    lineHeight: 16,
    letterSpacing: 1.6,
    textTransform: 'uppercase',
  },
  quote: { fontFamily: faces.serifItalic, fontSize: 16, lineHeight: 25 },
} satisfies Record<string, TextStyle>

export type TypeRole = keyof typeof typeStyles

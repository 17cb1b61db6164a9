import { DEFAULT_PREFS, type ReaderPrefs } from './prefs'

const TYPE_SETTINGS = [
  'font',
  'sizePt',
  'lineSpacing',
  'letterSpacingEm',
  'wordSpacingEm',
  'paragraphSpacingEm',
  'marginPercent',
  'heavier',
  'align',
  'publisherStyle',
] as const
type TypeSettings = Pick<ReaderPrefs, (typeof TYPE_SETTINGS)[number]>

/** A preset sets all of the type, and leaves the theme, the layout and the highlight alone. */
const preset = (name: string, changes: Partial<TypeSettings>) => ({
  name,
  settings: {
    ...(Object.fromEntries(TYPE_SETTINGS.map((key) => [key, DEFAULT_PREFS[key]])) as TypeSettings),
    ...changes,
  },
})

export const PRESETS = [
  preset('Book', {}),
  // At least the spacing of WCAG 1.4.12: letters 0.12, words 0.16, lines 1.5, paragraphs 2.
  preset('Dyslexia', {
    font: 'lexend',
    sizePt: 20,
    letterSpacingEm: 0.12,
    wordSpacingEm: 0.4,
    paragraphSpacingEm: 2,
  }),
  preset('Large print', {
    font: 'atkinson',
    sizePt: 28,
    lineSpacing: 1.5,
    letterSpacingEm: 0.02,
    marginPercent: 4,
    heavier: true,
  }),
]

export const presetInUse = (prefs: ReaderPrefs) =>
  PRESETS.find(({ settings }) => TYPE_SETTINGS.every((key) => settings[key] === prefs[key]))

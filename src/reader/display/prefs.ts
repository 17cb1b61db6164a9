import * as v from 'valibot'
import { clamp } from '@/lib/numbers'

export const BUNDLED_FONTS = [
  'libreBaskerville',
  'inter',
  'atkinson',
  'lexend',
  'openDyslexic',
  'literata',
  'sourceSerif',
  'lora',
] as const
export type BundledFont = (typeof BUNDLED_FONTS)[number]

export const RANGES = {
  sizePt: { min: 12, max: 32, step: 1 },
  lineSpacing: { min: 1, max: 2, step: 0.1 },
  letterSpacingEm: { min: 0, max: 0.3, step: 0.02 },
  wordSpacingEm: { min: 0, max: 1, step: 0.05 },
  paragraphSpacingEm: { min: 0, max: 2.5, step: 0.25 },
  marginPercent: { min: 2, max: 20, step: 2 },
  dimPercent: { min: 0, max: 40, step: 5 },
} as const
export type Measure = keyof typeof RANGES

const measure = (name: Measure, standard: number) =>
  v.optional(
    v.pipe(
      v.number(),
      v.transform((value) => Number(clamp(value, RANGES[name].min, RANGES[name].max).toFixed(2))),
    ),
    standard,
  )

export const PrefsSchema = v.object({
  font: v.optional(v.picklist([...BUNDLED_FONTS, 'publisher', 'own']), 'libreBaskerville'),
  /** The user's font file. It stays on offer while another font is chosen. */
  ownFont: v.optional(v.object({ name: v.string(), path: v.string(), isVariable: v.boolean() })),
  sizePt: measure('sizePt', 19),
  lineSpacing: measure('lineSpacing', 1.8),
  letterSpacingEm: measure('letterSpacingEm', 0),
  wordSpacingEm: measure('wordSpacingEm', 0),
  paragraphSpacingEm: measure('paragraphSpacingEm', 1),
  /** Of the screen's width, on each side. */
  marginPercent: measure('marginPercent', 6),
  heavier: v.optional(v.boolean(), false),
  align: v.optional(v.picklist(['left', 'justify']), 'left'),
  theme: v.optional(v.picklist(['light', 'sepia', 'dark', 'system']), 'sepia'),
  dimPercent: measure('dimPercent', 0),
  flow: v.optional(v.picklist(['scroll', 'pages']), 'scroll'),
  publisherStyle: v.optional(v.boolean(), false),
  highlightColor: v.optional(v.picklist(['coral', 'yellow', 'green', 'blue', 'violet']), 'coral'),
  highlightStyle: v.optional(v.picklist(['fill', 'underline', 'both']), 'fill'),
  markWords: v.optional(v.boolean(), true),
  focus: v.optional(v.boolean(), false),
})

export type ReaderPrefs = v.InferOutput<typeof PrefsSchema>
export type FontChoice = ReaderPrefs['font']
export type OwnFont = NonNullable<ReaderPrefs['ownFont']>

export const DEFAULT_PREFS = v.parse(PrefsSchema, {})

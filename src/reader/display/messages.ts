import * as v from 'valibot'
import { defineMessage } from '../channel'
import { PrefsSchema } from './prefs'

export const setStyle = defineMessage(
  'display.style',
  v.object({ prefs: PrefsSchema, systemIsDark: v.boolean() }),
)

const PageFontSchema = v.object({
  family: v.pipe(v.string(), v.regex(/^[\w-]+$/)),
  fallback: v.picklist(['serif', 'sans-serif']),
  faces: v.array(v.object({ weight: v.string(), style: v.string(), base64: v.string() })),
})
export type PageFont = v.InferOutput<typeof PageFontSchema>

/** Null leaves the publisher's fonts in place. */
export const setFont = defineMessage('display.font', v.nullable(PageFontSchema))

/** The page's engine refused a face, for this reason. */
export const fontRefused = defineMessage('display.fontRefused', v.string())

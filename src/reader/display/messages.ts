import * as v from 'valibot'
import { defineMessage } from '../channel'
import { PrefsSchema } from './prefs'

const Family = v.pipe(v.string(), v.regex(/^[\w-]+$/))

/** It shows once its family has come. Without one, the publisher's fonts stay. */
export const setStyle = defineMessage(
  'display.style',
  v.object({ prefs: PrefsSchema, systemIsDark: v.boolean(), family: v.optional(Family) }),
)

/** The user is choosing, so the page gets ready to change quickly. */
export const expectStyle = defineMessage('display.expect', v.null())

const PageFontSchema = v.object({
  family: Family,
  fallback: v.picklist(['serif', 'sans-serif']),
  faces: v.array(v.object({ weight: v.string(), style: v.string(), base64: v.string() })),
})
export type PageFont = v.InferOutput<typeof PageFontSchema>

export const addFont = defineMessage('display.font', PageFontSchema)

/** The page's engine refused a face, for this reason. */
export const fontRefused = defineMessage('display.fontRefused', v.string())

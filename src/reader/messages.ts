import * as v from 'valibot'
import { isCfi } from '@/epub/cfi'
import { defineMessage } from './channel'

const Cfi = v.pipe(
  v.string(),
  v.check((text) => isCfi(text)),
)
const Fraction = v.pipe(v.number(), v.minValue(0), v.maxValue(1))
const Count = v.pipe(v.number(), v.safeInteger(), v.minValue(0))

/** A `passage` is shown a little way down the screen and marked; a plain `cfi` goes to the top. */
const TargetSchema = v.union([
  v.object({ cfi: Cfi }),
  v.object({ passage: Cfi }),
  v.object({ fraction: Fraction }),
  v.object({ entryIndex: Count }),
])
export type Target = v.InferOutput<typeof TargetSchema>

const LayoutSchema = v.object({
  flow: v.picklist(['scroll', 'pages']),
  marginPercent: v.number(),
  pageColor: v.string(),
})
export type Layout = v.InferOutput<typeof LayoutSchema>

const ContentsRowSchema = v.object({ title: v.string(), depth: Count })
export type ContentsRow = v.InferOutput<typeof ContentsRowSchema>

const PositionSchema = v.object({ fraction: Fraction, entryIndex: v.optional(Count) })
export type Position = v.InferOutput<typeof PositionSchema>

const PlaceSchema = v.object({ ...PositionSchema.entries, cfi: Cfi })
export type Place = v.InferOutput<typeof PlaceSchema>

const HitSchema = v.object({
  ...PlaceSchema.entries,
  before: v.string(),
  match: v.string(),
  after: v.string(),
})
export type Hit = v.InferOutput<typeof HitSchema>

const FootnoteSchema = v.object({ cfi: Cfi, text: v.string() })
export type Footnote = v.InferOutput<typeof FootnoteSchema>

export const MAX_READ_BYTES = 1024 * 1024
export const MAX_HITS = 500

// From the screen to the page.

export const setLayout = defineMessage('reader.layout', LayoutSchema)
export const markNoted = defineMessage('reader.noted', v.array(v.string()))
export const openBook = defineMessage('reader.open', v.object({ size: Count, at: TargetSchema }))
export const giveBytes = defineMessage('reader.bytes', v.object({ id: Count, base64: v.string() }))
export const goTo = defineMessage('reader.goTo', TargetSchema)
export const turnPage = defineMessage('reader.turn', v.picklist([-1, 1]))
export const askPosition = defineMessage('reader.askPosition', Fraction)
export const dismiss = defineMessage('reader.dismiss', v.null())
/** An empty query only stops the search before it. */
export const search = defineMessage('reader.search', v.string())

// From the page to the screen.

export const pageReady = defineMessage('reader.ready', v.null())
export const askBytes = defineMessage(
  'reader.askBytes',
  v.object({ id: Count, offset: Count, length: v.pipe(Count, v.maxValue(MAX_READ_BYTES)) }),
)
export const bookShown = defineMessage(
  'reader.shown',
  v.object({ contents: v.array(ContentsRowSchema), isRightToLeft: v.boolean() }),
)
export const placeChanged = defineMessage('reader.place', PlaceSchema)
export const positionTold = defineMessage('reader.position', PositionSchema)
export const browsed = defineMessage('reader.browsed', v.picklist(['onward', 'back', 'selecting']))
export const blankTapped = defineMessage('reader.blankTap', v.null())
export const passageChosen = defineMessage(
  'reader.passage',
  v.nullable(v.object({ cfi: Cfi, pointCfi: Cfi, text: v.string(), isLow: v.boolean() })),
)
export const footnoteTapped = defineMessage('reader.footnote', FootnoteSchema)
export const linkTapped = defineMessage('reader.link', Cfi)
export const outsideLinkTapped = defineMessage(
  'reader.outsideLink',
  v.pipe(v.string(), v.regex(/^(https?:\/\/|mailto:)/)),
)
export const hitsFound = defineMessage(
  'reader.hits',
  v.object({
    query: v.string(),
    hits: v.array(HitSchema),
    status: v.picklist(['searching', 'done', 'capped']),
  }),
)
export const pageFailed = defineMessage(
  'reader.failed',
  v.object({ message: v.string(), detail: v.optional(v.string()) }),
)

import * as v from 'valibot'

const TimeSchema = v.pipe(v.number(), v.finite(), v.minValue(0))

/** A passage of the EPUB, and when it is spoken on the whole book's timeline. */
export const MarkerSchema = v.object({
  cfi: v.string(),
  startMs: TimeSchema,
  endMs: TimeSchema,
  text: v.optional(v.string()),
  /** Absent means sure. */
  sure: v.optional(v.boolean()),
  /** In the order of the text, each spelled as it is there. */
  words: v.optional(v.array(v.object({ text: v.string(), startMs: TimeSchema }))),
})
export type Marker = v.InferOutput<typeof MarkerSchema>

export interface TimeSpan {
  startMs: number
  endMs: number
}

export const MAX_MARKERS = 500_000

import * as v from 'valibot'
import { MarkerSchema } from '@/alignment/markers/model'
import { defineMessage } from '@/reader/channel'

/** The sentences around the audio's position, in time order. */
export const setCues = defineMessage('readalong.cues', v.array(MarkerSchema))

const ClockSchema = v.object({
  positionMs: v.number(),
  /** The speed, or 0 while the audio stands still. */
  rate: v.number(),
  /** When the position was read. Screen and page share the device's clock. */
  readAtEpochMs: v.number(),
})
export type Clock = v.InferOutput<typeof ClockSchema>

/** The page runs this clock on by itself, so a highlight never waits for a message. */
export const setClock = defineMessage('readalong.clock', ClockSchema)

/** Where the narrator is thought to be while there are no markers. It is never highlighted. */
export const setEstimate = defineMessage('readalong.estimate', v.nullable(v.string()))

const ModeSchema = v.object({ following: v.boolean(), markWords: v.boolean(), focus: v.boolean() })
export type Mode = v.InferOutput<typeof ModeSchema>
export const setMode = defineMessage('readalong.mode', ModeSchema)

/** From the page: the audio started while its place was on screen. */
export const startedInView = defineMessage('readalong.startedInView', v.null())

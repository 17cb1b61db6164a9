import * as v from 'valibot'
import { database } from '@/storage/database'
import { nearestSpeed } from './speed'

export const SKIP_CHOICES_SECONDS = [10, 15, 30, 45, 60] as const

const PlaybackPrefsSchema = v.object({
  defaultSpeed: v.optional(v.pipe(v.number(), v.transform(nearestSpeed)), 1),
  skipSeconds: v.optional(v.picklist(SKIP_CHOICES_SECONDS), 30),
  rewindOnResume: v.optional(v.boolean(), true),
  shakeToExtend: v.optional(v.boolean(), true),
  scrubberSpan: v.optional(v.picklist(['chapter', 'book']), 'chapter'),
})
export type PlaybackPrefs = v.InferOutput<typeof PlaybackPrefsSchema>

export const playbackPrefs = database.setting('playback', PlaybackPrefsSchema)

import * as v from 'valibot'
import { database } from '@/storage/database'

const PlaceSchema = v.object({
  positionMs: v.number(),
  reason: v.picklist(['jump', 'sleep']),
  at: v.string(),
})
export type Place = v.InferOutput<typeof PlaceSchema>

const PlaybackStateSchema = v.object({
  bookId: v.string(),
  positionMs: v.number(),
  speed: v.number(),
  sleepMode: v.optional(v.picklist(['off', 'timed', 'chapterEnd'])),
  sleepTimerEndsAt: v.optional(v.string()),
  /** When the book last made a sound. */
  heardAt: v.optional(v.string()),
  /** Where the last seek or rewind landed. A rewind on resuming goes no further back. */
  rewindFloorMs: v.optional(v.number()),
  /** Newest first. */
  places: v.optional(v.array(PlaceSchema)),
  updatedAt: v.string(),
})
export type PlaybackState = v.InferOutput<typeof PlaybackStateSchema>

/** The loaded book's record belongs to the player: move its place with `player.seek`. */
export const playbackStates = database.collection({
  name: 'playback',
  schema: PlaybackStateSchema,
  keyOf: (state) => state.bookId,
})

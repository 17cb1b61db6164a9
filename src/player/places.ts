import type { Place } from './playbackStates'

const MAX_PLACES = 8
const SAME_PLACE_MS = 5000

/** The place goes first, and replaces any within a few seconds of it. */
export function withPlace(places: readonly Place[], place: Place): Place[] {
  const near = (other: Place) => Math.abs(other.positionMs - place.positionMs) <= SAME_PLACE_MS
  const next = [place, ...places.filter((other) => !near(other))]
  if (next.length <= MAX_PLACES) return next
  // Hunting for where sleep began must not push the timer's own place off the list.
  const kept = next.find((other) => other.reason === 'sleep')
  const dropped = next[MAX_PLACES] === kept ? MAX_PLACES - 1 : MAX_PLACES
  return next.filter((_, index) => index !== dropped)
}

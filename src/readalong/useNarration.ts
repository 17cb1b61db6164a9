import { useEffect, useState } from 'react'
import { markersNear } from '@/alignment/markers/findMarker'
import { markersChanged } from '@/alignment/markers/markerStore'
import { corrections } from '@/alignment/pairing/corrections'
import { estimatePlace } from '@/alignment/pairing/estimate'
import { asFailure, unattendedFailures } from '@/lib/failure'
import type { Unsubscribe } from '@/lib/store'
import { useStore } from '@/lib/useStore'
import { playbackStates } from '@/player/playbackStates'
import { player } from '@/player/player'
import { readerPrefs } from '@/reader/display/readerPrefs'
import type { ReaderHandle } from '@/reader/readerHandle'
import { feedNarration } from './feedNarration'
import { setMode, startedInView } from './messages'
import { isLoaded, listeningMs } from './narrationCfi'
import { rejoined } from './playFrom'

export interface Narration {
  bookId: string
  /** Whether there are markers here, and not only an estimate. Undefined until that is known. */
  isExact?: boolean
  /** The user has moved away from narration that they were following or can hear. */
  isSuspended: boolean
  resume(): void
}

const together = (stops: Unsubscribe[]) => () => stops.forEach((stop) => stop())

function feed(reader: ReaderHandle, onExactness: (isExact: boolean) => void) {
  const { bookId } = reader
  return feedNarration(reader, {
    readClock() {
      const state = player.state.get()
      const moves = isLoaded(bookId) && state?.playing && !state.buffering
      return {
        positionMs: listeningMs(bookId),
        rate: moves ? state.speed : 0,
        readAtEpochMs: Date.now(),
      }
    },
    onTick: (listener) =>
      together(
        [player.position, player.state, playbackStates].map((store) => store.subscribe(listener)),
      ),
    onRevised: (listener) =>
      together([
        markersChanged.subscribe((id) => id === bookId && listener()),
        corrections.subscribe(listener),
      ]),
    markersNear: (ms, before, after) => markersNear(bookId, ms, before, after),
    estimatePlace: (ms) => estimatePlace(bookId, ms),
    onExactness,
    onFailure: (error) =>
      unattendedFailures.emit(asFailure(error, 'Could not follow the narration')),
  })
}

/** Runs read-along in a Reader. Moving the text by hand suspends following until `resume`. */
export function useNarration(reader: ReaderHandle, followsAtFirst: boolean): Narration {
  const { bookId } = reader
  const [isExact, setIsExact] = useState<boolean>()
  const isPlaying = useStore(player.state, (now) => now?.book.id === bookId && now.playing)
  const [following, setFollowing] = useState(followsAtFirst)
  const markWords = useStore(readerPrefs, (prefs) => prefs.markWords)
  const focus = useStore(readerPrefs, (prefs) => prefs.focus)
  // Counted, because the page also suspends by itself and must hear of every resumption.
  const [resumptions, setResumptions] = useState(0)
  const [resume] = useState(() => () => {
    setFollowing(true)
    setResumptions((count) => count + 1)
  })

  useEffect(
    () =>
      together([
        feed(reader, setIsExact),
        reader.onBrowse(() => setFollowing(false)),
        reader.on(startedInView, resume),
        rejoined.subscribe(resume),
      ]),
    [reader, resume],
  )
  useEffect(
    () => reader.keep(setMode, { following, markWords, focus }),
    [reader, following, markWords, focus, resumptions],
  )

  // Someone who came only to read is not asked back to audio that stands still.
  const isSuspended = !following && (followsAtFirst || resumptions > 0 || isPlaying)
  return { bookId, isExact, isSuspended, resume }
}

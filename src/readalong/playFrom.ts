import { markersNear } from '@/alignment/markers/findMarker'
import { indexAtTime } from '@/alignment/markers/spans'
import { timeOfPassage } from '@/alignment/timeOfPassage'
import { Failure } from '@/lib/failure'
import { createSignal } from '@/lib/store'
import { player } from '@/player/player'
import { showToast } from '@/ui/toast'
import { listeningMs } from './narrationCfi'
import { SEEK_SLACK_MS } from './page/spokenAt'

/** The user brought audio and text together, so the Reader follows again. */
export const rejoined = createSignal()

export async function playFrom(bookId: string, cfi: string) {
  const time = await timeOfPassage(bookId, cfi)
  if (!time) throw new Failure('This passage is not in the recording')
  await player.open(bookId, { atMs: time.ms, play: true })
  rejoined.emit()
  if (time.isEstimate) showToast({ message: 'Playing from about here' })
}

/** Goes to the start of the previous (-1), the same (0) or the next (1) sentence. */
export async function stepSentence(bookId: string, step: -1 | 0 | 1) {
  const ms = listeningMs(bookId) + SEEK_SLACK_MS
  const { markers } = await markersNear(bookId, ms, 2, 1)
  const target = markers[Math.max(0, indexAtTime(markers, ms) + step)]
  if (!target) return
  await player.open(bookId, { atMs: target.startMs, play: step === 0 })
  rejoined.emit()
}

import { markersNear } from '@/alignment/markers/findMarker'
import { estimatePlace } from '@/alignment/pairing/estimate'
import { cfiStart } from '@/epub/cfi'
import { playbackStates } from '@/player/playbackStates'
import { player } from '@/player/player'

export const isLoaded = (bookId: string) => player.state.get()?.book.id === bookId

/** The listening place, also of a book that is not in the player. Load `playbackStates` first. */
export const listeningMs = (bookId: string) =>
  isLoaded(bookId) ? player.positionNow() : (playbackStates.get(bookId)?.positionMs ?? 0)

/** Where the narrator is in the text: at a marker, or else by estimate. */
export async function narrationCfi(bookId: string): Promise<string> {
  await playbackStates.load()
  const ms = listeningMs(bookId)
  const { markers, isCovered } = await markersNear(bookId, ms, 1, 1)
  return isCovered && markers[0] ? cfiStart(markers[0].cfi) : estimatePlace(bookId, ms)
}

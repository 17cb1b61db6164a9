import { inBackground } from '@/lib/failure'
import { useInFront } from '@/lib/useInFront'
import { useStore } from '@/lib/useStore'
import { playbackStates } from '@/player/playbackStates'
import { player } from '@/player/player'
import { useRecord } from '@/storage/useCollection'
import { haptics } from '@/ui/haptics'
import type { Book } from './model'
import { progressOf } from './progress'

/** Where the listener is in a book, as last saved, and its play button. */
export function useListening(book: Book) {
  const state = useRecord(useInFront(playbackStates), book.id)
  const playing = useStore(
    useInFront(player.state),
    (now) => now?.book.id === book.id && now.playing,
  )
  const positionMs = state?.positionMs ?? 0
  return {
    positionMs,
    progress: progressOf(positionMs, book.durationMs),
    leftMs: (book.durationMs - positionMs) / (state?.speed ?? 1),
    playing,
    toggle() {
      haptics.light()
      if (playing) player.pause()
      else inBackground(player.open(book.id, { play: true }))
    },
  }
}

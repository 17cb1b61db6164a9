import { addPin } from '@/alignment/correct'
import { companions } from '@/companion/companions'
import { inBackground } from '@/lib/failure'
import type { PassageAction } from '@/reader/readerHandle'
import { useRecord } from '@/storage/useCollection'
import { showToast } from '@/ui/toast'
import { listeningMs } from './narrationCfi'
import { playFrom, rejoined } from './playFrom'

async function pinNarrator(bookId: string, cfi: string) {
  await addPin(bookId, { atMs: listeningMs(bookId), cfi })
  rejoined.emit()
  showToast({ message: 'Following from here' })
}

export function usePassageActions(bookId: string): PassageAction[] {
  const source = useRecord(companions, bookId)?.alignmentSource
  const play: PassageAction = {
    label: 'Play from here',
    icon: 'play-arrow',
    run: ({ pointCfi }) => inBackground(playFrom(bookId, pointCfi)),
  }
  const pin: PassageAction = {
    label: 'The narrator is here',
    icon: 'record-voice-over',
    run: ({ pointCfi }) => inBackground(pinNarrator(bookId, pointCfi)),
  }
  // A pin steers estimates and the device's aligner; markers made elsewhere stay as they are.
  return source === undefined || source === 'local' ? [play, pin] : [play]
}

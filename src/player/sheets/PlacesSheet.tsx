import { formatClock } from '@/lib/format'
import { EmptyState } from '@/ui/EmptyState'
import { Group } from '@/ui/Group'
import { haptics } from '@/ui/haptics'
import { Pill } from '@/ui/Pill'
import { Row } from '@/ui/Row'
import { Sheet } from '@/ui/Sheet'
import type { LoadedBook } from '../createPlayer'
import { usePlayer } from '../parts/usePlayer'
import { player } from '../player'
import { chapterAt } from '../timeline'
import type { SheetProps } from './parts'

const REASONS = {
  jump: { icon: 'undo', words: 'Before a jump' },
  sleep: { icon: 'bedtime', words: 'Sleep timer set' },
} as const

const formatWhen = (at: string) =>
  new Date(at).toLocaleString([], {
    month: 'short',
    day: 'numeric',
    hour: 'numeric',
    minute: '2-digit',
  })

export function PlacesSheet({ book, chapters, ...sheet }: SheetProps & LoadedBook) {
  const places = usePlayer('places') ?? []
  return (
    <Sheet {...sheet} overline={book.title} title="Recent places">
      {places.length === 0 ? (
        <EmptyState
          icon="history"
          title="Nowhere yet"
          detail="When you jump or set a sleep timer, the place that you were at is kept here."
        />
      ) : (
        <Group>
          {places.map(({ positionMs, reason, at }) => (
            <Row
              key={positionMs}
              icon={REASONS[reason].icon}
              title={chapterAt(chapters, positionMs).title}
              help={`${REASONS[reason].words} · ${formatWhen(at)}`}
              trailing={<Pill mono tone="gold" title={formatClock(positionMs)} />}
              onPress={() => {
                haptics.light()
                player.seek(positionMs)
                sheet.onClose()
              }}
            />
          ))}
        </Group>
      )}
    </Sheet>
  )
}

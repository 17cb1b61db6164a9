import { router } from 'expo-router'
import { StyleSheet, View } from 'react-native'
import { companions } from '@/companion/companions'
import { formatLength, formatPercent } from '@/lib/format'
import { routes } from '@/lib/routes'
import { useRecord } from '@/storage/useCollection'
import { ActionTile } from '@/ui/ActionTile'
import { Button } from '@/ui/Button'
import { Card } from '@/ui/Card'
import { ProgressBar } from '@/ui/ProgressBar'
import { Text } from '@/ui/Text'
import { space } from '@/ui/tokens'
import type { Book } from './model'
import { isFinished } from './progress'
import { useListening } from './useListening'

export function ListeningCard({ book }: { book: Book }) {
  const { positionMs, progress, leftMs, playing, toggle } = useListening(book)
  const hasText = useRecord(companions, book.id) !== undefined
  const finished = isFinished(progress)
  return (
    <Card style={styles.card}>
      <View style={styles.line}>
        <Text variant="mono" color={finished ? 'success' : 'text'}>
          {finished ? 'Finished' : positionMs > 0 ? formatPercent(progress) : 'Not started'}
        </Text>
        <Text variant="mono" color="secondary">
          {formatLength(leftMs)} left
        </Text>
      </View>
      <ProgressBar fraction={progress} height={5} color={finished ? 'success' : 'accent'} />
      <View style={styles.actions}>
        <Button
          title={playing ? 'Now playing' : 'Play'}
          icon={playing ? 'graphic-eq' : 'play-arrow'}
          style={styles.play}
          onPress={() => {
            if (!playing) toggle()
            router.push(routes.player)
          }}
        />
        <ActionTile
          title="Read"
          icon="menu-book"
          disabled={!hasText}
          style={styles.tile}
          onPress={() => router.push(routes.reader(book.id, { follow: playing }))}
        />
        <ActionTile
          title="Notes"
          icon="edit-note"
          style={styles.tile}
          onPress={() => router.push(routes.bookNotes(book.id))}
        />
      </View>
    </Card>
  )
}

const styles = StyleSheet.create({
  card: { padding: space.md },
  line: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
  actions: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  play: { flex: 1, minHeight: 52, paddingHorizontal: space.sm },
  tile: { width: 52 },
})

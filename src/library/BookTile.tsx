import { memo } from 'react'
import { StyleSheet, View } from 'react-native'
import { formatPercent } from '@/lib/format'
import { haptics } from '@/ui/haptics'
import { Icon } from '@/ui/Icon'
import { ProgressBar } from '@/ui/ProgressBar'
import { Text } from '@/ui/Text'
import { useColors } from '@/ui/theme'
import { radius, space, TARGET_DP } from '@/ui/tokens'
import { Touch } from '@/ui/Touch'
import { BookCover } from './BookCover'
import type { Book } from './model'
import { isFinished } from './progress'
import { useListening } from './useListening'

interface Props {
  book: Book
  size: number
  /** Shown in the pane beside the grid. */
  current: boolean
  onOpen(book: Book): void
  onActions(book: Book): void
}

export const BookTile = memo(function BookTile({ book, size, current, onOpen, onActions }: Props) {
  const colors = useColors()
  const { progress, playing, toggle } = useListening(book)
  const finished = isFinished(progress)
  const status = finished ? 'finished' : `${formatPercent(progress)} heard`
  return (
    <View style={{ width: size }}>
      <Touch
        label={[book.title, book.author, status].filter(Boolean).join(', ')}
        accessibilityActions={[{ name: 'longpress', label: 'Book actions' }]}
        onAccessibilityAction={() => onActions(book)}
        onPress={() => onOpen(book)}
        onLongPress={() => {
          haptics.light()
          onActions(book)
        }}
        style={styles.tile}
      >
        <View style={[styles.cover, current && { boxShadow: `0 0 0 2px ${colors.accent}` }]}>
          <BookCover book={book} size={size} clears={finished ? 'corners' : 'corner'} />
        </View>
        {finished && (
          <View style={[styles.tick, { backgroundColor: colors.success }]}>
            <Icon name="check" size={16} color="page" />
          </View>
        )}
        <ProgressBar fraction={progress} height={3} color={finished ? 'success' : 'accent'} />
        <Text variant="label" numberOfLines={2}>
          {book.title}
        </Text>
        <View style={styles.byline}>
          <Text variant="small" color="secondary" numberOfLines={1} style={styles.author}>
            {book.author}
          </Text>
          <Text variant="mono" color="secondary" style={styles.percent}>
            {formatPercent(progress)}
          </Text>
        </View>
      </Touch>
      <Touch
        shrinks
        label={`${playing ? 'Pause' : 'Play'} ${book.title}`}
        onPress={toggle}
        style={[styles.playTarget, { top: size - TARGET_DP }]}
      >
        <View style={styles.playDisc}>
          <Icon name={playing ? 'pause' : 'play-arrow'} size={20} color="#ffffff" />
        </View>
      </Touch>
    </View>
  )
})

const centered = {
  alignItems: 'center',
  justifyContent: 'center',
  borderRadius: radius.pill,
} as const

const styles = StyleSheet.create({
  tile: { gap: space.xs },
  cover: { marginBottom: 2, borderRadius: radius.cover },
  tick: { ...centered, position: 'absolute', top: 7, right: 7, width: 22, height: 22 },
  byline: { flexDirection: 'row', gap: space.xs, marginTop: -2 },
  author: { flex: 1 },
  percent: { fontSize: 11, lineHeight: 15 },
  playTarget: { ...centered, position: 'absolute', right: 0, width: TARGET_DP, height: TARGET_DP },
  playDisc: { ...centered, width: 32, height: 32, backgroundColor: '#141210cc' },
})

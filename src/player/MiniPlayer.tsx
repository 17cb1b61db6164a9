import { router } from 'expo-router'
import { View } from 'react-native'
import Svg, { Circle } from 'react-native-svg'
import { formatClock } from '@/lib/format'
import { routes } from '@/lib/routes'
import { useStore } from '@/lib/useStore'
import { BookCover } from '@/library/BookCover'
import type { Chapter } from '@/library/model'
import { progressOf } from '@/library/progress'
import { Text } from '@/ui/Text'
import { themedStyles, useColors } from '@/ui/theme'
import { COLUMN_DP, radius, space } from '@/ui/tokens'
import { Touch } from '@/ui/Touch'
import { BookBar } from './parts/BookBar'
import { PlayButton } from './parts/PlayButton'
import { Rising } from './parts/Rising'
import { SkipButton } from './parts/SkipButton'
import { usePlayer, useSeconds, useSpeed } from './parts/usePlayer'
import { player } from './player'

const HEIGHT_DP = 60
const COVER_DP = 40
const RING = { size: 48, stroke: 2, radius: 23 }

/** Nothing until a book is loaded. */
export function MiniPlayer() {
  const styles = useStyles()
  const book = usePlayer('book')
  const chapter = useStore(player.state, (now) => now?.chapters[now.chapterIndex])
  if (!book || !chapter) return null
  return (
    <Rising role="region" aria-label="Mini player" style={styles.card}>
      <BookBar durationMs={book.durationMs} />
      <View style={styles.row}>
        <Touch
          label={`Open the player: ${book.title}`}
          style={styles.book}
          onPress={() => router.navigate(routes.player)}
        >
          <View style={styles.cover}>
            <BookCover round book={book} size={COVER_DP} />
            <ChapterRing chapter={chapter} />
          </View>
          <View style={styles.words}>
            <Text variant="control" fitted>
              {book.title}
            </Text>
            <Caption chapter={chapter} />
          </View>
        </Touch>
        <SkipButton direction={-1} />
        <PlayButton bookId={book.id} size={42} />
        <SkipButton direction={1} />
      </View>
    </Rising>
  )
}

function ChapterRing({ chapter: { startMs, endMs } }: { chapter: Chapter }) {
  const colors = useColors()
  const around = 2 * Math.PI * RING.radius
  const heard = around * progressOf(useSeconds() - startMs, endMs - startMs)
  const middle = RING.size / 2
  const circle = { cx: middle, cy: middle, r: RING.radius, strokeWidth: RING.stroke, fill: 'none' }
  return (
    <Svg width={RING.size} height={RING.size} style={{ position: 'absolute' }}>
      <Circle {...circle} stroke={colors.track} />
      <Circle
        {...circle}
        stroke={colors.accent}
        strokeDasharray={[heard, around]}
        transform={`rotate(-90 ${middle} ${middle})`}
      />
    </Svg>
  )
}

function Caption({ chapter }: { chapter: Chapter }) {
  const styles = useStyles()
  const failure = usePlayer('failure')
  const finished = usePlayer('finished')
  const leftMs = (chapter.endMs - useSeconds()) / useSpeed()
  const notice = failure?.message ?? (finished ? 'The end' : undefined)
  return (
    <View style={styles.caption}>
      <Text variant="small" color={failure ? 'accentText' : 'secondary'} fitted style={styles.name}>
        {notice ?? chapter.title}
      </Text>
      {!notice && (
        <Text variant="mono" color="secondary" fitted style={styles.left}>
          −{formatClock(leftMs)}
        </Text>
      )}
    </View>
  )
}

const useStyles = themedStyles((colors) => ({
  card: {
    width: '100%',
    maxWidth: COLUMN_DP,
    height: HEIGHT_DP,
    alignSelf: 'center',
    overflow: 'hidden',
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.bar,
    boxShadow: `0 4px 16px ${colors.shadow}`,
  },
  row: { flex: 1, flexDirection: 'row', alignItems: 'center', paddingLeft: 6 },
  book: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.sm },
  cover: { width: RING.size, height: RING.size, alignItems: 'center', justifyContent: 'center' },
  words: { flex: 1 },
  caption: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  name: { flexShrink: 1 },
  left: { flexShrink: 0, fontSize: 11 },
}))

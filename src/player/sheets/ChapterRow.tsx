import { View } from 'react-native'
import { formatClock } from '@/lib/format'
import type { Chapter } from '@/library/model'
import { Icon } from '@/ui/Icon'
import { Text } from '@/ui/Text'
import { themedStyles } from '@/ui/theme'
import { radius, space } from '@/ui/tokens'
import { Touch } from '@/ui/Touch'
import { useSeconds } from '../parts/usePlayer'

export const CHAPTER_ROW_DP = 58

interface Props {
  chapter: Chapter
  number: number
  standing: 'heard' | 'current' | 'ahead'
  onPress(): void
}

export function ChapterRow({ chapter, number, standing, onPress }: Props) {
  const styles = useStyles()
  const length = formatClock(chapter.endMs - chapter.startMs)
  const isCurrent = standing === 'current'
  return (
    <Touch
      label={`${chapter.title}, ${length}${standing === 'ahead' ? '' : `, ${standing}`}`}
      style={[styles.row, isCurrent && styles.current]}
      onPress={onPress}
    >
      <View style={styles.mark}>
        {standing === 'heard' && <Icon name="check-circle-outline" size={20} color="success" />}
        {isCurrent && <Icon name="graphic-eq" size={20} color="accentText" />}
        {standing === 'ahead' && (
          <Text variant="mono" color="secondary" fitted>
            {number}
          </Text>
        )}
      </View>
      <View style={styles.words}>
        <Text
          variant="control"
          color={standing === 'heard' ? 'secondary' : 'text'}
          fitted
          numberOfLines={isCurrent ? 1 : 2}
        >
          {chapter.title}
        </Text>
        {isCurrent && <Reached startMs={chapter.startMs} length={length} />}
      </View>
      <Text variant="mono" color={isCurrent ? 'text' : 'secondary'} fitted>
        {length}
      </Text>
    </Touch>
  )
}

function Reached({ startMs, length }: { startMs: number; length: string }) {
  return (
    <Text variant="small" color="accentText" fitted>
      Now at {formatClock(useSeconds() - startMs)} of {length}
    </Text>
  )
}

const useStyles = themedStyles((colors) => ({
  row: {
    height: CHAPTER_ROW_DP,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingLeft: space.xs,
    paddingRight: space.md,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
  current: { borderRadius: radius.row, borderBottomWidth: 0, backgroundColor: colors.tint },
  mark: { minWidth: 36, alignItems: 'center' },
  words: { flex: 1 },
}))

import { formatClock, formatLength } from '@/lib/format'
import { Text } from '@/ui/Text'
import { themedStyles } from '@/ui/theme'
import { radius, space, TARGET_DP } from '@/ui/tokens'
import { Touch } from '@/ui/Touch'
import type { Chapter } from './model'

interface Props {
  chapter: Chapter
  number: number
  current: boolean
  onPress(): void
}

export function ChapterRow({ chapter, number, current, onPress }: Props) {
  const styles = useStyles()
  const lengthMs = chapter.endMs - chapter.startMs
  const quiet = current ? 'text' : 'secondary'
  return (
    <Touch
      label={`Chapter ${number}: ${chapter.title}, ${formatLength(lengthMs)}${current ? ', current' : ''}`}
      onPress={onPress}
      style={[styles.row, current && styles.current]}
    >
      <Text variant="mono" color={quiet} style={styles.number}>
        {number}
      </Text>
      <Text variant={current ? 'control' : 'detail'} numberOfLines={2} style={styles.title}>
        {chapter.title}
      </Text>
      <Text variant="mono" color={quiet}>
        {formatClock(lengthMs)}
      </Text>
    </Touch>
  )
}

const useStyles = themedStyles((colors) => ({
  row: {
    minHeight: TARGET_DP,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.row,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.card,
  },
  current: { borderColor: colors.accent, backgroundColor: colors.selection },
  number: { minWidth: 20 },
  title: { flex: 1, fontSize: 14 },
}))

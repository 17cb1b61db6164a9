import { Text } from './Text'
import { themedStyles } from './theme'
import { radius, space, TARGET_DP } from './tokens'
import { Touch } from './Touch'

const DEEPEST_INDENT = 4

interface Props {
  title: string
  depth: number
  isCurrent: boolean
  /** A figure at the right. */
  figure?: string
  onPress(): void
}

/** One entry of a book's contents. */
export function OutlineRow({ title, depth, isCurrent, figure, onPress }: Props) {
  const styles = useStyles()
  const marginLeft = space.lg * Math.min(depth, DEEPEST_INDENT)
  return (
    <Touch
      label={[title, figure, isCurrent && 'current'].filter(Boolean).join(', ')}
      style={[styles.row, isCurrent && styles.current]}
      onPress={onPress}
    >
      <Text
        variant={isCurrent ? 'control' : 'detail'}
        numberOfLines={3}
        style={[styles.title, { marginLeft }]}
      >
        {title}
      </Text>
      {figure ? (
        <Text variant="mono" color={isCurrent ? 'text' : 'secondary'}>
          {figure}
        </Text>
      ) : null}
    </Touch>
  )
}

const useStyles = themedStyles((colors) => ({
  row: {
    minHeight: TARGET_DP,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.md,
    borderRadius: radius.row,
  },
  current: { backgroundColor: colors.selection },
  title: { flex: 1, fontSize: 15, lineHeight: 20 },
}))

import { View } from 'react-native'
import { Icon, type IconName } from './Icon'
import { Text } from './Text'
import { themedStyles } from './theme'
import { radius, space, TARGET_DP } from './tokens'
import { Touch, type TouchProps } from './Touch'

interface Props extends Omit<TouchProps, 'children'> {
  title: string
  icon?: IconName
  /** Given, the chip is one of a set of choices; left out, it is a button. */
  selected?: boolean
  gold?: boolean
}

export function Chip({ title, icon, selected, gold, style, ...props }: Props) {
  const styles = useStyles()
  const ink = selected ? 'onAccent' : gold ? 'gold' : 'text'
  return (
    <Touch
      shrinks
      role={selected === undefined ? 'button' : 'radio'}
      aria-checked={selected}
      style={[styles.target, style]}
      {...props}
    >
      <View style={[styles.chip, gold && styles.gold, selected && styles.selected]}>
        {icon && <Icon name={icon} size={18} color={selected ? ink : 'gold'} />}
        <Text variant="control" color={ink} fitted style={styles.title}>
          {title}
        </Text>
      </View>
    </Touch>
  )
}

const useStyles = themedStyles((colors) => ({
  target: { minHeight: TARGET_DP, justifyContent: 'center', borderRadius: radius.pill },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.control,
  },
  title: { flexShrink: 1 },
  gold: { borderColor: colors.gold, backgroundColor: 'transparent' },
  selected: { borderColor: colors.accent, backgroundColor: colors.accent },
}))

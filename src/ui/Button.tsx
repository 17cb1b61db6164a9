import { ActivityIndicator } from 'react-native'
import { Icon, type IconName } from './Icon'
import { Text } from './Text'
import { themedStyles, useColors } from './theme'
import { accentGlow, radius, space, TARGET_DP } from './tokens'
import { Touch, type TouchProps } from './Touch'

const INK = {
  main: 'onAccent',
  outlined: 'text',
  plain: 'accentText',
  danger: 'accentText',
} as const

interface Props extends Omit<TouchProps, 'children'> {
  title: string
  /** A danger button always has an icon. */
  kind?: keyof typeof INK
  icon?: IconName
  busy?: boolean
}

export function Button({ title, kind = 'main', icon, busy, disabled, style, ...props }: Props) {
  const styles = useStyles()
  const ink = INK[kind]
  const colors = useColors()
  return (
    <Touch
      shrinks
      disabled={disabled || busy}
      aria-busy={busy}
      style={[styles.button, styles[kind], style]}
      {...props}
    >
      {busy ? (
        <ActivityIndicator size={18} color={colors[ink]} aria-hidden />
      ) : (
        icon && <Icon name={icon} size={18} color={ink} />
      )}
      <Text variant="control" color={ink} centered style={styles.title}>
        {title}
      </Text>
    </Touch>
  )
}

const useStyles = themedStyles((colors) => ({
  button: {
    maxWidth: '100%',
    minHeight: TARGET_DP,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: radius.card,
  },
  title: { flexShrink: 1, minWidth: 0 },
  main: {
    paddingHorizontal: space.xl,
    backgroundColor: colors.accent,
    boxShadow: accentGlow(colors),
  },
  outlined: { backgroundColor: colors.control, borderWidth: 1, borderColor: colors.divider },
  plain: {},
  danger: { borderWidth: 1, borderColor: colors.accentText },
}))

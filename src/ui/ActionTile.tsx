import type { ReactNode } from 'react'
import { Icon, type IconName } from './Icon'
import { Text } from './Text'
import { themedStyles } from './theme'
import { radius } from './tokens'
import { Touch, type TouchProps } from './Touch'

interface Props extends Omit<TouchProps, 'children'> {
  icon: IconName
  title: string
  active?: boolean
  /** Drawn behind the icon and title. */
  backdrop?: ReactNode
}

export function ActionTile({ icon, title, active, backdrop, style, ...props }: Props) {
  const styles = useStyles()
  return (
    <Touch shrinks style={[styles.tile, active && styles.active, style]} {...props}>
      {backdrop}
      <Icon name={icon} size={20} color={active ? 'accentText' : 'text'} />
      <Text variant="label" fitted style={styles.title}>
        {title}
      </Text>
    </Touch>
  )
}

const useStyles = themedStyles((colors) => ({
  tile: {
    minWidth: 48,
    height: 52,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    overflow: 'hidden',
    borderRadius: radius.tile,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.control,
  },
  active: { borderColor: colors.accent, backgroundColor: colors.tint },
  title: { fontSize: 10 },
}))

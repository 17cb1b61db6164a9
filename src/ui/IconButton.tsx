import type { ComponentProps } from 'react'
import { View } from 'react-native'
import { Icon, type IconName } from './Icon'
import { themedStyles } from './theme'
import { radius, TARGET_DP } from './tokens'
import { Touch, type TouchProps } from './Touch'

interface Props extends Omit<TouchProps, 'children'> {
  icon: IconName
  label: string
  size?: number
  color?: ComponentProps<typeof Icon>['color']
  /** Without the header button's circle. */
  bare?: boolean
}

export function IconButton({ icon, size, color, bare, style, ...props }: Props) {
  const styles = useStyles()
  return (
    <Touch shrinks style={[styles.target, style]} {...props}>
      <View style={!bare && styles.circle}>
        <Icon name={icon} size={size} color={color} />
      </View>
    </Touch>
  )
}

const useStyles = themedStyles((colors) => ({
  target: {
    minWidth: TARGET_DP,
    minHeight: TARGET_DP,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  circle: {
    width: 42,
    height: 42,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.control,
  },
}))

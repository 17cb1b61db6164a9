import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { Icon, type IconName } from './Icon'
import { Text } from './Text'
import { space, TARGET_DP } from './tokens'
import { Touch, type TouchProps } from './Touch'

export interface RowProps extends Omit<TouchProps, 'children' | 'style'> {
  title: string
  help?: string
  icon?: IconName
  /** In the icon's place, such as an IconTile or a cover. */
  leading?: ReactNode
  /** At the right. A row that can be pressed has a chevron unless this is given; null for none. */
  trailing?: ReactNode
  danger?: boolean
  /** A wide control, below the title. */
  children?: ReactNode
}

/** One row of a Group. */
export function Row(props: RowProps) {
  const { title, help, icon, leading, trailing, danger, children, ...touch } = props
  const chevron = touch.onPress && <Icon name="chevron-right" color="hint" />
  const line = (
    <View style={styles.line}>
      {leading ?? (icon && <Icon name={icon} color={danger ? 'accentText' : 'secondary'} />)}
      <View style={styles.words}>
        <Text color={danger ? 'accentText' : 'text'} numberOfLines={3}>
          {title}
        </Text>
        {help ? (
          <Text variant="small" color="secondary">
            {help}
          </Text>
        ) : null}
      </View>
      {trailing === undefined ? chevron : trailing}
    </View>
  )
  return (
    <View>
      {touch.onPress ? <Touch {...touch}>{line}</Touch> : line}
      {children ? <View style={styles.below}>{children}</View> : null}
    </View>
  )
}

const styles = StyleSheet.create({
  line: {
    minHeight: TARGET_DP,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
  words: { flex: 1, gap: 2 },
  below: { gap: space.md, paddingHorizontal: space.lg, paddingBottom: space.md },
})

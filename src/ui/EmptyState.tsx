import type { ReactNode } from 'react'
import { View } from 'react-native'
import { Icon, type IconName } from './Icon'
import { Text } from './Text'
import { themedStyles } from './theme'
import { radius, space } from './tokens'

interface Props {
  /** Left out, this is the error state. */
  icon?: IconName
  iconColor?: 'gold' | 'success'
  title: string
  detail?: string
  /** What to do next: a Button. */
  children?: ReactNode
}

export function EmptyState({ icon, iconColor = 'gold', title, detail, children }: Props) {
  const styles = useStyles()
  return (
    <View style={styles.state} role={icon ? undefined : 'alert'}>
      <View style={styles.tile}>
        <Icon name={icon ?? 'error-outline'} size={34} color={icon ? iconColor : 'secondary'} />
      </View>
      <Text variant="heading" centered style={styles.words}>
        {title}
      </Text>
      {detail ? (
        <Text variant="detail" color="secondary" centered style={styles.words}>
          {detail}
        </Text>
      ) : null}
      <View style={styles.actions}>{children}</View>
    </View>
  )
}

const useStyles = themedStyles((colors) => ({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    padding: space.xl,
  },
  tile: {
    width: 64,
    height: 64,
    marginBottom: space.sm,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.sheet,
    backgroundColor: colors.control,
  },
  words: { width: '100%', maxWidth: 340 },
  actions: { maxWidth: '100%', marginTop: space.md, gap: space.sm },
}))

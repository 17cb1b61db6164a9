import type { ReactNode } from 'react'
import { View } from 'react-native'
import { Icon } from './Icon'
import { Text } from './Text'
import { themedStyles } from './theme'
import { radius, space } from './tokens'
import { useAnnouncement } from './useAnnouncement'

interface Props {
  message: string
  detail?: string
  tone?: 'problem' | 'info' | 'success'
  /** Buttons, below the words. */
  children?: ReactNode
}

const LOOKS = {
  problem: { name: 'error-outline', color: 'accentText' },
  info: { name: 'info-outline', color: 'gold' },
  success: { name: 'check-circle', color: 'success' },
} as const

/** A tinted row that reports a Failure or an outcome in place. */
export function Notice({ message, detail, tone = 'problem', children }: Props) {
  const styles = useStyles()
  useAnnouncement(message)
  return (
    <View
      role={tone === 'problem' ? 'alert' : 'status'}
      style={[styles.notice, tone === 'problem' && styles.problem]}
    >
      <Icon {...LOOKS[tone]} />
      <View style={styles.words}>
        <Text variant="control">{message}</Text>
        {detail ? <Text variant="detail">{detail}</Text> : null}
        {children}
      </View>
    </View>
  )
}

const useStyles = themedStyles((colors) => ({
  notice: {
    flexDirection: 'row',
    gap: space.md,
    padding: space.md,
    borderRadius: radius.row,
    backgroundColor: colors.control,
  },
  problem: { backgroundColor: colors.tint },
  words: { flex: 1, gap: space.xs, justifyContent: 'center' },
}))

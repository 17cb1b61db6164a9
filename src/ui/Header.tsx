import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { goBack } from './goBack'
import { IconButton } from './IconButton'
import { Pinned, Text } from './Text'
import { space } from './tokens'

export interface HeaderProps {
  title?: string
  overline?: string
  /** The button at the left. A tab has none. */
  leave?: 'back' | 'close' | 'none'
  onLeave?(): void
  /** Buttons at the right. */
  actions?: ReactNode
}

export function Header({ title, overline, leave = 'back', onLeave, actions }: HeaderProps) {
  return (
    <Pinned>
      <View style={styles.header}>
        {leave !== 'none' && (
          <IconButton
            icon={leave === 'back' ? 'arrow-back' : 'close'}
            label={leave === 'back' ? 'Back' : 'Close'}
            onPress={onLeave ?? goBack}
          />
        )}
        <View style={styles.words}>
          {overline ? (
            <Text variant="overline" numberOfLines={1}>
              {overline}
            </Text>
          ) : null}
          {title ? (
            <Text variant={leave === 'none' ? 'title' : 'heading'} numberOfLines={2}>
              {title}
            </Text>
          ) : null}
        </View>
        {actions}
      </View>
    </Pinned>
  )
}

const styles = StyleSheet.create({
  header: {
    minHeight: 64,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingVertical: space.sm,
  },
  words: { flex: 1 },
})

import { Children, type ReactNode } from 'react'
import { View } from 'react-native'
import { Card } from './Card'
import { Text } from './Text'
import { themedStyles } from './theme'
import { space } from './tokens'

/** An overline over one card of rows. */
export function Group({ title, children }: { title?: string; children: ReactNode }) {
  const styles = useStyles()
  return (
    <View style={styles.group}>
      {title && (
        <Text variant="overline" color="secondary" role="heading" style={styles.title}>
          {title}
        </Text>
      )}
      <Card style={styles.card}>
        {Children.toArray(children).map((row, index) => (
          <View key={(row as { key?: string }).key} style={index > 0 && styles.divided}>
            {row}
          </View>
        ))}
      </Card>
    </View>
  )
}

const useStyles = themedStyles((colors) => ({
  group: { gap: space.sm },
  title: { paddingHorizontal: space.xs, paddingTop: space.xs },
  card: { padding: 0, gap: 0, overflow: 'hidden' },
  divided: { borderTopWidth: 1, borderTopColor: colors.divider },
}))

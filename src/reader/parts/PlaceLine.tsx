import { StyleSheet, View } from 'react-native'
import { formatPercent } from '@/lib/format'
import { Text } from '@/ui/Text'
import { space } from '@/ui/tokens'
import type { ContentsRow, Position } from '../messages'

export const PLACE_LINE_DP = 28

export function PlaceLine({
  contents,
  position,
}: {
  contents: ContentsRow[]
  position?: Position
}) {
  return (
    <View style={styles.line}>
      <Text variant="small" color="secondary" fitted style={styles.chapter}>
        {contents[position?.entryIndex ?? -1]?.title}
      </Text>
      <Text variant="mono" color="secondary" fitted style={styles.percent}>
        {position && formatPercent(position.fraction)}
      </Text>
    </View>
  )
}

const styles = StyleSheet.create({
  line: {
    height: PLACE_LINE_DP,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
  },
  chapter: { flex: 1, fontSize: 12 },
  percent: { fontSize: 12 },
})

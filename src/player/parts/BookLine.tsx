import { StyleSheet, View } from 'react-native'
import { formatLength, formatPercent } from '@/lib/format'
import { progressOf } from '@/library/progress'
import { Text } from '@/ui/Text'
import { space } from '@/ui/tokens'
import { BookBar } from './BookBar'
import { usePlayer, useSeconds, useSpeed } from './usePlayer'

/** The place in the whole book, with the time left at the current speed. */
export function BookLine({ durationMs }: { durationMs: number }) {
  const speed = useSpeed()
  const finished = usePlayer('finished')
  const secondsMs = useSeconds()
  const positionMs = finished ? durationMs : secondsMs
  const progress = progressOf(positionMs, durationMs)
  return (
    <View style={styles.line}>
      <BookBar durationMs={durationMs} />
      <View style={styles.figures}>
        <Text variant="mono" fitted style={styles.time}>
          {formatLength(positionMs)}
        </Text>
        <Text variant="label" fitted>
          {formatPercent(progress)}
        </Text>
        <Text variant="mono" fitted style={[styles.time, styles.left]}>
          {formatLength((durationMs - positionMs) / speed)} left
        </Text>
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  line: { gap: 6, paddingHorizontal: space.xs },
  figures: { flexDirection: 'row', alignItems: 'center' },
  time: { flex: 1, fontSize: 11 },
  left: { textAlign: 'right' },
})

import { StyleSheet, View } from 'react-native'
import { GestureDetector } from 'react-native-gesture-handler'
import { formatClock } from '@/lib/format'
import { useStore } from '@/lib/useStore'
import type { Chapter } from '@/library/model'
import { haptics } from '@/ui/haptics'
import { Text } from '@/ui/Text'
import { palettes, radius, space, TARGET_DP } from '@/ui/tokens'
import { useSliding } from '@/ui/useSliding'
import { playbackPrefs } from '../playbackPrefs'
import { player } from '../player'
import { chapterAt, chapterIndexAt, type Span } from '../timeline'
import { useSpeed } from './usePlayer'

const STEP_MS = 1000

interface Props {
  span: Span
  chapters: readonly Chapter[]
  label: string
}

export function Scrubber({ span: { startMs, endMs }, chapters, label }: Props) {
  const speed = useSpeed()
  const positionMs = useStore(player.position)
  const skipSeconds = useStore(playbackPrefs, (prefs) => prefs.skipSeconds)
  const { gesture, shown, fraction, isHeld, trackProps } = useSliding({
    label,
    value: positionMs,
    min: startMs,
    max: endMs,
    step: STEP_MS,
    keyStep: skipSeconds * 1000,
    describe: (ms) => `${formatClock(ms - startMs)} of ${formatClock(endMs - startMs)}`,
    onChange(ms) {
      const crosses = chapterIndexAt(chapters, ms) !== chapterIndexAt(chapters, shown)
      if (!isHeld || crosses) haptics.tick()
    },
    onCommit: player.seek,
  })
  const reach = `${fraction * 100}%` as const
  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View {...trackProps} style={styles.target}>
        <View style={styles.pill}>
          <View style={[styles.fill, { width: reach }]} />
          <View style={[styles.playhead, isHeld && styles.held, { left: reach }]} />
          <Text variant="label" fitted style={styles.time}>
            {formatClock(shown - startMs)}
          </Text>
          <Text variant="label" fitted centered style={[styles.time, styles.chapter]}>
            {chapterAt(chapters, Math.min(shown, endMs - 1)).title}
          </Text>
          <Text variant="label" fitted style={styles.time}>
            −{formatClock((endMs - shown) / speed)}
          </Text>
        </View>
      </View>
    </GestureDetector>
  )
}

// The pill is dark in both themes, so that one ink reads on the track and on the fill.
const styles = StyleSheet.create({
  target: { height: TARGET_DP, justifyContent: 'center', borderRadius: radius.row },
  pill: {
    height: 30,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    overflow: 'hidden',
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: palettes.dark.divider,
    backgroundColor: '#272625',
  },
  fill: { position: 'absolute', top: 0, bottom: 0, backgroundColor: palettes.light.accent },
  playhead: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    width: 2,
    marginLeft: -1,
    backgroundColor: '#ffe6cf',
    boxShadow: `0 0 8px 1px ${palettes.dark.accent}`,
  },
  held: { width: 6, marginLeft: -3 },
  time: {
    marginHorizontal: space.md,
    fontSize: 10.5,
    fontVariant: ['tabular-nums'],
    color: '#ffffff',
  },
  chapter: { flex: 1, marginHorizontal: 0 },
})

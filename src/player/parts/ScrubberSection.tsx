import { StyleSheet, View } from 'react-native'
import { inBackground } from '@/lib/failure'
import { useStore } from '@/lib/useStore'
import { haptics } from '@/ui/haptics'
import { Icon } from '@/ui/Icon'
import { Text } from '@/ui/Text'
import { radius, space, TARGET_DP } from '@/ui/tokens'
import { Touch } from '@/ui/Touch'
import type { LoadedBook } from '../createPlayer'
import { playbackPrefs } from '../playbackPrefs'
import { Scrubber } from './Scrubber'
import { usePlayer } from './usePlayer'

/** The scrubber, under the switch between the chapter and the whole book. */
export function ScrubberSection({ book, chapters }: LoadedBook) {
  const chapterIndex = usePlayer('chapterIndex') ?? 0
  const finished = usePlayer('finished')
  const spansBook = useStore(playbackPrefs, (prefs) => prefs.scrubberSpan === 'book')
  return (
    <View>
      <View style={styles.row}>
        <Text variant="overline" fitted style={styles.place}>
          {finished ? 'The end' : `Chapter ${chapterIndex + 1} of ${chapters.length}`}
        </Text>
        {chapters.length > 1 && (
          <Touch
            label={spansBook ? 'Scrub the chapter' : 'Scrub the whole book'}
            style={styles.switch}
            onPress={() => {
              haptics.tick()
              inBackground(playbackPrefs.update({ scrubberSpan: spansBook ? 'chapter' : 'book' }))
            }}
          >
            <Text variant="label" color="secondary" fitted>
              {spansBook ? 'Whole book' : 'Chapter'}
            </Text>
            <Icon name="swap-horiz" size={18} color="secondary" />
          </Touch>
        )}
      </View>
      <Scrubber
        label={spansBook ? 'Position in book' : 'Position in chapter'}
        span={spansBook ? { startMs: 0, endMs: book.durationMs } : chapters[chapterIndex]}
        chapters={chapters}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  row: { height: TARGET_DP, flexDirection: 'row', alignItems: 'flex-end' },
  place: { flex: 1, paddingLeft: space.xs },
  switch: {
    height: TARGET_DP,
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: space.xs,
    paddingHorizontal: space.xs,
    borderRadius: radius.row,
  },
})

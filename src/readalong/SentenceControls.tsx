import { router } from 'expo-router'
import { StyleSheet, View } from 'react-native'
import { AlignmentProgress } from '@/alignment/device/AlignmentProgress'
import { useAlignmentJob } from '@/alignment/device/useAlignmentJob'
import { inBackground } from '@/lib/failure'
import { routes } from '@/lib/routes'
import { useStore } from '@/lib/useStore'
import { player } from '@/player/player'
import { Icon } from '@/ui/Icon'
import { IconButton } from '@/ui/IconButton'
import { Text } from '@/ui/Text'
import { space, TARGET_DP } from '@/ui/tokens'
import { Touch } from '@/ui/Touch'
import { stepSentence } from './playFrom'
import type { Narration } from './useNarration'

const STEPS = [
  { step: -1, icon: 'keyboard-double-arrow-left', label: 'Previous sentence' },
  { step: 0, icon: 'repeat-one', label: 'Repeat sentence' },
  { step: 1, icon: 'keyboard-double-arrow-right', label: 'Next sentence' },
] as const

/** Steps by sentence where there are markers, and says that the place is a guess where not. */
export function SentenceControls({ narration }: { narration: Narration }) {
  const { bookId, isExact } = narration
  // The progress stands in for the notice, which keeps the bar low on a small phone.
  const isAligning = useAlignmentJob(bookId) !== undefined
  const isLoaded = useStore(player.state, (now) => now?.book.id === bookId)
  return (
    <View style={styles.controls}>
      <AlignmentProgress bookId={bookId} compact />
      {isExact === false ? (
        !isAligning && (
          <Touch onPress={() => router.push(routes.pairing(bookId))} style={styles.row}>
            <Text variant="detail" color="secondary" fitted style={styles.words}>
              Approximate place, by chapter
            </Text>
            <Icon name="chevron-right" size={18} color="secondary" />
          </Touch>
        )
      ) : (
        <View role="group" aria-label="Sentence" style={styles.row}>
          {STEPS.map(({ step, ...button }) => (
            <IconButton
              key={step}
              bare
              {...button}
              disabled={!isExact || !isLoaded}
              onPress={() => inBackground(stepSentence(bookId, step))}
            />
          ))}
        </View>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  controls: { paddingHorizontal: space.lg },
  row: {
    minHeight: TARGET_DP,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
  },
  words: { flexShrink: 1 },
})

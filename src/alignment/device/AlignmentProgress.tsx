import { useKeepAwake } from 'expo-keep-awake'
import { useIsFocused } from 'expo-router'
import { StyleSheet, View } from 'react-native'
import { companions } from '@/companion/companions'
import { inBackground } from '@/lib/failure'
import { useStore } from '@/lib/useStore'
import { books } from '@/library/books'
import { useRecord } from '@/storage/useCollection'
import { Button } from '@/ui/Button'
import { ProgressBar } from '@/ui/ProgressBar'
import { Text } from '@/ui/Text'
import { space } from '@/ui/tokens'
import { pauseAlignment, startAlignment } from './alignment'
import { describeJob } from './describeJob'
import { running } from './jobs'
import { useAlignmentJob } from './useAlignmentJob'

/** Words, since the icons would be taken for the player's. */
const CONTROLS = {
  queued: { word: 'Pause', label: 'Pause aligning', act: pauseAlignment },
  paused: { word: 'Resume', label: 'Resume aligning', act: startAlignment },
  stopped: { word: 'Retry', label: 'Retry aligning', act: startAlignment },
} as const

function KeepAwake() {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true })
  return null
}

interface Props {
  bookId: string
  /** For the Reader: a thinner strip, and no offer to start. */
  compact?: boolean
}

export function AlignmentProgress({ bookId, compact }: Props) {
  const job = useAlignmentJob(bookId)
  const book = useRecord(books, bookId)
  const companion = useRecord(companions, bookId)
  const atWork = useStore(running)
  const isFocused = useIsFocused()

  if (!book || !companion) return null
  if (!job || job.state === 'finished') {
    if (compact || companion.alignmentStatus === 'aligned') return null
    return (
      <Button
        kind="outlined"
        icon="graphic-eq"
        title="Align on this device"
        onPress={() => inBackground(startAlignment(bookId))}
      />
    )
  }

  const { title, help, fraction } = describeJob(job, book, atWork)
  const { word, label, act } = CONTROLS[job.state]
  const isQueued = job.state === 'queued'
  return (
    <View style={styles.row}>
      {isQueued && atWork && isFocused && <KeepAwake />}
      <View style={[styles.words, compact && styles.tight]}>
        <Text variant={compact ? 'detail' : 'control'} fitted={compact}>
          {title}
        </Text>
        <ProgressBar
          fraction={fraction}
          label="Alignment"
          height={compact ? 2 : 5}
          color={isQueued ? 'gold' : 'hint'}
        />
        <Text variant={compact ? 'small' : 'detail'} color="secondary">
          {help}
        </Text>
      </View>
      <Button
        kind={compact ? 'plain' : 'outlined'}
        title={word}
        label={label}
        onPress={() => inBackground(act(bookId))}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  words: { flex: 1, gap: space.sm },
  tight: { gap: space.xs / 2 },
})

import { StyleSheet } from 'react-native'
import { useStore } from '@/lib/useStore'
import { player } from '@/player/player'
import type { ReaderHandle } from '@/reader/readerHandle'
import { Button } from '@/ui/Button'
import { radius } from '@/ui/tokens'
import { useNarration } from './useNarration'

/** Makes the text follow the audio, and offers the way back after browsing. */
export function ReadAlongLayer({ reader, follow }: { reader: ReaderHandle; follow: boolean }) {
  const { following, resume } = useNarration(reader, follow)
  const isPlaying = useStore(player.state, (now) => now?.book.id === reader.bookId && now.playing)
  // Someone who came only to read is not asked back to audio that stands still.
  if (following || !(follow || isPlaying)) return null
  return (
    <Button icon="my-location" title="Back to narration" onPress={resume} style={styles.pill} />
  )
}

const styles = StyleSheet.create({ pill: { alignSelf: 'center', borderRadius: radius.pill } })

import { useState, type ReactNode } from 'react'
import { ScrollView, StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useStore } from '@/lib/useStore'
import { Button } from '@/ui/Button'
import { IconButton } from '@/ui/IconButton'
import { Notice } from '@/ui/Notice'
import { Text } from '@/ui/Text'
import { useColors } from '@/ui/theme'
import { space } from '@/ui/tokens'
import { Backdrop } from './parts/Backdrop'
import { BookLine } from './parts/BookLine'
import { CoverStage } from './parts/CoverStage'
import { ScrubberSection } from './parts/ScrubberSection'
import { Tiles, type ReadAlongSwitch } from './parts/Tiles'
import { Transport } from './parts/Transport'
import { player } from './player'
import { PlacesSheet } from './sheets/PlacesSheet'

const PANEL_DP = 520

interface Props {
  /** The header's button at the left. */
  leading?: ReactNode
  /** Beside the reader, the Read along tile switches following on and off. */
  readAlong?: ReadAlongSwitch
}

/** The loaded book's whole Player. It fills its parent, and is nothing when no book is loaded. */
export function PlayerPanel({ leading, readAlong }: Props) {
  const state = useStore(player.state)
  const insets = useSafeAreaInsets()
  const { page } = useColors()
  const [width, setWidth] = useState(PANEL_DP)
  const [showsPlaces, setShowsPlaces] = useState(false)
  if (!state) return null
  const { book, chapters, chapterIndex, playing, speed, finished, failure } = state

  return (
    <View style={{ flex: 1, paddingTop: insets.top, backgroundColor: page }}>
      <Backdrop book={book} playing={playing} />
      <ScrollView
        alwaysBounceVertical={false}
        contentContainerStyle={[styles.column, { paddingBottom: insets.bottom + space.xl }]}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      >
        <View style={styles.header}>
          {leading}
          <View style={styles.names}>
            <Text variant="control" role="heading" numberOfLines={2} centered={!!leading}>
              {book.title}
            </Text>
            {book.author ? (
              <Text variant="detail" numberOfLines={1} centered={!!leading}>
                {book.author}
              </Text>
            ) : null}
          </View>
          <IconButton icon="history" label="Recent places" onPress={() => setShowsPlaces(true)} />
        </View>
        <BookLine durationMs={book.durationMs} speed={speed} finished={finished} />
        <CoverStage book={book} playing={playing} />
        {failure && (
          <View style={styles.failure}>
            <Notice message={`${failure.message}. Your place is kept.`} detail={failure.detail}>
              <Button kind="outlined" icon="refresh" title="Retry" onPress={player.play} />
            </Notice>
          </View>
        )}
        <ScrubberSection state={state} />
        <Transport
          bookId={book.id}
          hasNextChapter={chapterIndex < chapters.length - 1}
          width={width - 2 * space.lg}
        />
        <Tiles state={state} readAlong={readAlong} />
      </ScrollView>
      <PlacesSheet state={state} open={showsPlaces} onClose={() => setShowsPlaces(false)} />
    </View>
  )
}

const styles = StyleSheet.create({
  column: {
    flexGrow: 1,
    width: '100%',
    maxWidth: PANEL_DP,
    alignSelf: 'center',
    paddingHorizontal: space.lg,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingVertical: space.md,
  },
  names: { flex: 1 },
  failure: { marginTop: space.md },
})

import { useFocusEffect } from 'expo-router'
import { useState, type ReactNode } from 'react'
import { ScrollView, StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { Button } from '@/ui/Button'
import { IconButton } from '@/ui/IconButton'
import { useLayout } from '@/ui/layout'
import { Notice } from '@/ui/Notice'
import { Pinned, Text } from '@/ui/Text'
import { useColors } from '@/ui/theme'
import { space } from '@/ui/tokens'
import { showFailuresInPlace } from './announceFailures'
import { Backdrop } from './parts/Backdrop'
import { BookLine } from './parts/BookLine'
import { CoverStage } from './parts/CoverStage'
import { ScrubberSection } from './parts/ScrubberSection'
import { Tiles, type ReadAlongSwitch } from './parts/Tiles'
import { Transport } from './parts/Transport'
import { usePlayer } from './parts/usePlayer'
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
  const book = usePlayer('book')
  const chapters = usePlayer('chapters')
  const failure = usePlayer('failure')
  const insets = useSafeAreaInsets()
  const { isShort } = useLayout()
  const { page } = useColors()
  const [width, setWidth] = useState(PANEL_DP)
  const [showsPlaces, setShowsPlaces] = useState(false)
  useFocusEffect(showFailuresInPlace)
  if (!book || !chapters) return null

  return (
    <View style={{ flex: 1, paddingTop: insets.top, backgroundColor: page }}>
      <Backdrop book={book} />
      <ScrollView
        alwaysBounceVertical={false}
        contentContainerStyle={[styles.column, { paddingBottom: insets.bottom + space.xl }]}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      >
        <View style={styles.header}>
          {leading}
          <View style={styles.names}>
            <Pinned>
              <Text variant="control" role="heading" numberOfLines={2} centered={!!leading}>
                {book.title}
              </Text>
              {book.author ? (
                <Text variant="detail" numberOfLines={1} centered={!!leading}>
                  {book.author}
                </Text>
              ) : null}
            </Pinned>
          </View>
          <IconButton icon="history" label="Recent places" onPress={() => setShowsPlaces(true)} />
        </View>
        <BookLine durationMs={book.durationMs} />
        {isShort ? <View style={styles.spare} /> : <CoverStage book={book} />}
        {failure && (
          <View style={styles.failure}>
            <Notice message={`${failure.message}. Your place is kept.`} detail={failure.detail}>
              <Button kind="outlined" icon="refresh" title="Retry" onPress={player.play} />
            </Notice>
          </View>
        )}
        <ScrubberSection book={book} chapters={chapters} />
        <Transport bookId={book.id} chapterCount={chapters.length} width={width - 2 * space.lg} />
        <Tiles book={book} chapters={chapters} readAlong={readAlong} />
      </ScrollView>
      <PlacesSheet
        book={book}
        chapters={chapters}
        open={showsPlaces}
        onClose={() => setShowsPlaces(false)}
      />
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
  spare: { flex: 1 },
  names: { flex: 1 },
  failure: { marginTop: space.md },
})

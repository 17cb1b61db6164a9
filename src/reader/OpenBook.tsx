import { useKeepAwake } from 'expo-keep-awake'
import { useIsFocused } from 'expo-router'
import { StatusBar } from 'expo-status-bar'
import { useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { Failure } from '@/lib/failure'
import { useStore } from '@/lib/useStore'
import { player } from '@/player/player'
import { useNarration } from '@/readalong/useNarration'
import { Button } from '@/ui/Button'
import { EmptyState } from '@/ui/EmptyState'
import { Skeleton } from '@/ui/Skeleton'
import { ColorsContext } from '@/ui/theme'
import { COLUMN_DP, space } from '@/ui/tokens'
import { BookPage } from './BookPage'
import { DisplaySheet } from './display/DisplaySheet'
import { useReaderColors } from './display/useReaderColors'
import { useReaderDisplay } from './display/useReaderDisplay'
import { ContentsSheet } from './parts/ContentsSheet'
import { Controls } from './parts/Controls'
import { Links } from './parts/Links'
import { PLACE_LINE_DP } from './parts/PlaceLine'
import { SearchSheet } from './parts/SearchSheet'
import { TopBar, type SheetName } from './parts/TopBar'
import { useBarColors } from './parts/useBarColors'
import { useBars } from './parts/useBars'
import { useOpenBook, type Opening } from './useOpenBook'

const LOADING_LINES = ['100%', '94%', '98%', '60%'] as const

function StayAwake() {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true })
  return null
}

export function OpenBook({
  title,
  onRetry,
  ...opening
}: Opening & { title: string; onRetry(): void }) {
  const reader = useOpenBook(opening)
  const narration = useNarration(reader, opening.follow)
  const shown = useStore(reader.shown)
  const book = shown instanceof Failure ? undefined : shown
  const colors = useBarColors()
  const { isDark } = useReaderColors()
  const { top, bottom, left, right } = useSafeAreaInsets()
  const isInFront = useIsFocused()
  const isListening = useStore(
    player.state,
    (now) => now?.book.id === opening.bookId && now.playing,
  )
  const bars = useBars(reader, isListening)
  const [sheet, setSheet] = useState<SheetName>()
  useReaderDisplay(reader, sheet === 'display')
  const sheetProps = (name: SheetName) => ({
    open: sheet === name,
    onClose: () => setSheet(undefined),
  })
  const insets = {
    paddingTop: top,
    paddingBottom: bottom + PLACE_LINE_DP,
    paddingLeft: left,
    paddingRight: right,
  }

  return (
    <View style={[styles.filling, insets, { backgroundColor: colors.page }]}>
      {isInFront && <StatusBar style={isDark ? 'light' : 'dark'} />}
      {isInFront && isListening && <StayAwake />}
      <ColorsContext value={colors}>
        <TopBar title={title} visible={bars.visible} onShow={bars.show} onOpen={setSheet} />
        <View style={styles.filling}>
          <BookPage reader={reader} />
          {!book && (
            <View style={[StyleSheet.absoluteFill, { backgroundColor: colors.page }]}>
              {shown instanceof Failure ? (
                <EmptyState title={shown.message} detail={shown.detail}>
                  <Button title="Retry" onPress={onRetry} />
                </EmptyState>
              ) : (
                <View role="progressbar" aria-label="Opening the book" style={styles.lines}>
                  {LOADING_LINES.map((width) => (
                    <Skeleton key={width} width={width} height={16} />
                  ))}
                </View>
              )}
            </View>
          )}
        </View>
        {book && (
          <Controls reader={reader} book={book} narration={narration} visible={bars.visible} />
        )}
      </ColorsContext>
      <Links reader={reader} />
      <DisplaySheet {...sheetProps('display')} />
      {book && (
        <ContentsSheet reader={reader} contents={book.contents} {...sheetProps('contents')} />
      )}
      {book && <SearchSheet reader={reader} contents={book.contents} {...sheetProps('search')} />}
    </View>
  )
}

const styles = StyleSheet.create({
  filling: { flex: 1 },
  lines: { width: '100%', maxWidth: COLUMN_DP, alignSelf: 'center', gap: 18, padding: space.xl },
})

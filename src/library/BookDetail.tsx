import { FlashList } from '@shopify/flash-list'
import { router } from 'expo-router'
import { useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { CompanionCard } from '@/companion/CompanionCard'
import { inBackground } from '@/lib/failure'
import { formatCount, formatLength } from '@/lib/format'
import { routes } from '@/lib/routes'
import { useLoad } from '@/lib/useLoad'
import { player } from '@/player/player'
import { chapterIndexAt } from '@/player/timeline'
import { ServerBookCard } from '@/server/ServerBookCard'
import { Button } from '@/ui/Button'
import { hueOf } from '@/ui/Cover'
import { goBack } from '@/ui/goBack'
import { haptics } from '@/ui/haptics'
import { IconButton } from '@/ui/IconButton'
import { useLayout } from '@/ui/layout'
import { Notice } from '@/ui/Notice'
import { Screen } from '@/ui/Screen'
import { Text } from '@/ui/Text'
import { COLUMN_DP, MINI_PLAYER_CLEARANCE_DP, space } from '@/ui/tokens'
import { BookActionsSheet } from './BookActionsSheet'
import { BookCover } from './BookCover'
import { readContents } from './books'
import { ChapterRow } from './ChapterRow'
import { ListeningCard } from './ListeningCard'
import type { Book } from './model'
import { useListening } from './useListening'

export function BookDetail({ book, inPane }: { book: Book; inPane?: boolean }) {
  const { margin, isShort } = useLayout()
  const { bottom } = useSafeAreaInsets()
  const [acting, setActing] = useState(false)
  const contents = useLoad(book.audioHash, () => readContents(book.id))
  const chapters = contents.value?.chapters ?? []
  const { positionMs } = useListening(book)
  const currentIndex = positionMs > 0 ? chapterIndexAt(chapters, positionMs) : -1
  const facts = [formatLength(book.durationMs)]
  if (contents.value) facts.push(formatCount(chapters.length, 'chapter'))

  function playChapter(index: number) {
    haptics.light()
    // The chapter being heard goes on from the listener's place.
    const goesOn = index === currentIndex && positionMs < book.durationMs
    const atMs = goesOn ? undefined : chapters[index].startMs
    inBackground(player.open(book.id, { play: true, atMs }))
    router.push(routes.player)
  }

  const top = (
    <View style={[styles.column, styles.top]}>
      <View style={styles.identity}>
        <BookCover book={book} size={isShort ? 96 : 172} />
        <Text variant="title" centered style={styles.title}>
          {book.title}
        </Text>
        {book.author ? (
          <Text color="secondary" centered style={styles.line}>
            {book.author}
          </Text>
        ) : null}
        <Text variant="mono" color="secondary" centered>
          {facts.join(' · ')}
        </Text>
      </View>
      <ListeningCard book={book} />
      <ServerBookCard book={book} />
      <CompanionCard book={book} />
      <Text variant="heading" style={styles.heading}>
        Chapters
      </Text>
      {contents.failure && (
        <Notice message="The chapters could not be read" detail={contents.failure.message}>
          <Button kind="outlined" title="Retry" onPress={contents.retry} />
        </Notice>
      )}
    </View>
  )

  return (
    <Screen
      scrolls={false}
      leave={inPane ? 'none' : 'back'}
      haloHue={hueOf(book.id)}
      actions={<IconButton icon="more-horiz" label="More" onPress={() => setActing(true)} />}
    >
      <FlashList
        data={chapters}
        ListHeaderComponent={top}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{
          paddingHorizontal: margin,
          paddingBottom: MINI_PLAYER_CLEARANCE_DP + bottom,
        }}
        renderItem={({ item, index }) => (
          <View style={styles.column}>
            <ChapterRow
              chapter={item}
              number={index + 1}
              current={index === currentIndex}
              onPress={() => playChapter(index)}
            />
          </View>
        )}
      />
      <BookActionsSheet
        book={book}
        open={acting}
        onClose={() => setActing(false)}
        onDelete={inPane ? undefined : goBack}
      />
    </Screen>
  )
}

const styles = StyleSheet.create({
  column: { width: '100%', maxWidth: COLUMN_DP, alignSelf: 'center', paddingBottom: 6 },
  top: { gap: space.md, paddingBottom: space.sm },
  identity: { alignItems: 'center', gap: space.xs, paddingBottom: space.xs },
  title: { width: '100%', marginTop: space.md },
  line: { width: '100%' },
  heading: { marginTop: space.sm },
})

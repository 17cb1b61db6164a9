import { FlashList } from '@shopify/flash-list'
import { router } from 'expo-router'
import { View } from 'react-native'
import { formatCount } from '@/lib/format'
import { routes } from '@/lib/routes'
import { BookCover } from '@/library/BookCover'
import { books } from '@/library/books'
import { notes } from '@/notes/notes'
import { useCollection } from '@/storage/useCollection'
import { useInFront } from '@/lib/useInFront'
import { Chip } from '@/ui/Chip'
import { EmptyState } from '@/ui/EmptyState'
import { Group } from '@/ui/Group'
import { useLayout } from '@/ui/layout'
import { Row } from '@/ui/Row'
import { Screen } from '@/ui/Screen'
import { Skeleton } from '@/ui/Skeleton'
import { Text } from '@/ui/Text'
import { themedStyles } from '@/ui/theme'
import { MINI_PLAYER_CLEARANCE_DP, radius, space } from '@/ui/tokens'
import { startCard } from './capture'
import { decksOf, type Deck } from './decks'
import { flashcards } from './flashcards'
import { useToday } from './useToday'

export function DecksScreen() {
  const { column } = useLayout()
  const library = useCollection(books) ?? []
  const cards = useCollection(useInFront(flashcards))
  const decks = decksOf(library, cards ?? [], useCollection(useInFront(notes)) ?? [], useToday())
  return (
    <Screen
      title="Flashcards"
      leave="none"
      scrolls={false}
      actions={
        library.length > 0 && (
          <Chip title="New card" icon="add" onPress={() => startCard({ bookId: '' })} />
        )
      }
    >
      {!cards ? (
        <View style={column}>
          <Skeleton height={72} />
        </View>
      ) : decks.length === 0 ? (
        <EmptyState
          icon="style"
          title="No flashcards yet"
          detail="Make one from a passage in the reader, or from a note."
        />
      ) : (
        <FlashList
          data={decks}
          keyExtractor={({ book }) => book.id}
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={{ paddingBottom: MINI_PLAYER_CLEARANCE_DP }}
          renderItem={({ item }) => (
            <View style={[column, { paddingBottom: space.sm }]}>
              <DeckRow {...item} />
            </View>
          )}
        />
      )}
    </Screen>
  )
}

function DeckRow({ book, cardCount, dueCount }: Deck) {
  const styles = useStyles()
  const badge = (
    <View style={styles.badge}>
      <Text variant="label" color="onAccent">
        {dueCount} due
      </Text>
    </View>
  )
  return (
    <Group>
      <Row
        title={book.title}
        help={formatCount(cardCount, 'card')}
        leading={<BookCover book={book} size={46} />}
        trailing={dueCount > 0 ? badge : undefined}
        onPress={() => router.push(routes.deck(book.id))}
      />
    </Group>
  )
}

const useStyles = themedStyles((colors) => ({
  badge: {
    paddingHorizontal: 10,
    paddingVertical: space.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.accent,
  },
}))

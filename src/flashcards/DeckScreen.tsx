import { FlashList } from '@shopify/flash-list'
import { router } from 'expo-router'
import { useMemo } from 'react'
import { StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useHasProvider } from '@/ai/provider'
import { formatCount } from '@/lib/format'
import { routes } from '@/lib/routes'
import { withRouteBook } from '@/library/withRouteBook'
import { useInFront } from '@/lib/useInFront'
import { useCollection } from '@/storage/useCollection'
import { Button } from '@/ui/Button'
import { Card } from '@/ui/Card'
import { Chip } from '@/ui/Chip'
import { EmptyState } from '@/ui/EmptyState'
import { useLayout } from '@/ui/layout'
import { Screen } from '@/ui/Screen'
import { Text } from '@/ui/Text'
import { space } from '@/ui/tokens'
import { Touch } from '@/ui/Touch'
import { editCard, startCard } from './capture'
import { cardsOf } from './decks'
import { flashcards, type Flashcard } from './flashcards'
import { daysBetween, isDue } from './schedule'
import { useToday } from './useToday'

export const DeckScreen = withRouteBook(function Deck({ book }) {
  const { column } = useLayout()
  const { bottom } = useSafeAreaInsets()
  const today = useToday()
  const hasProvider = useHasProvider()
  const all = useCollection(useInFront(flashcards))
  const cards = useMemo(() => cardsOf(all ?? [], book.id), [all, book.id])
  const dueCount = cards.filter((card) => isDue(card, today)).length
  return (
    <Screen
      title="Flashcards"
      overline={book.title}
      scrolls={false}
      actions={<Chip title="New card" onPress={() => startCard({ bookId: book.id })} />}
    >
      <View style={[column, styles.actions]}>
        {cards.length > 0 && (
          <Button
            title={dueCount > 0 ? `Review ${formatCount(dueCount, 'card')}` : 'Nothing due today'}
            disabled={dueCount === 0}
            onPress={() => router.push(routes.review(book.id))}
          />
        )}
        {hasProvider && (
          <Button
            kind="outlined"
            icon="auto-awesome"
            title="Generate from notes"
            onPress={() => router.push(routes.generateCards(book.id))}
          />
        )}
      </View>
      {all && cards.length === 0 ? (
        <EmptyState
          icon="style"
          title="No cards in this deck"
          detail="Write a new card, or make one from a note or a passage."
        />
      ) : (
        <FlashList
          data={cards}
          keyExtractor={(card) => card.id}
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={{ paddingBottom: bottom + space.lg }}
          renderItem={({ item }) => (
            <View style={column}>
              <CardRow card={item} today={today} />
            </View>
          )}
        />
      )}
    </Screen>
  )
})

function CardRow({ card, today }: { card: Flashcard; today: string }) {
  const days = daysBetween(today, card.dueAt)
  const due = days <= 0 ? 'today' : days === 1 ? 'tomorrow' : `in ${days} days`
  return (
    <Touch accessibilityHint="Edits this card" onPress={() => editCard(card)}>
      <Card style={styles.card}>
        <Text numberOfLines={2}>{card.front}</Text>
        <Text variant="detail" color="secondary" numberOfLines={2}>
          {card.back}
        </Text>
        <Text variant="mono" color={days <= 0 ? 'accentText' : 'secondary'}>
          Due {due} · ease {card.easeFactor.toFixed(2)}
        </Text>
      </Card>
    </Touch>
  )
}

const styles = StyleSheet.create({
  actions: { gap: space.md, paddingBottom: space.lg },
  card: { gap: space.xs, marginBottom: space.sm },
})

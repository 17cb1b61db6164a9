import { useState } from 'react'
import { View } from 'react-native'
import { formatCount } from '@/lib/format'
import { useLoad } from '@/lib/useLoad'
import { withRouteBook } from '@/library/withRouteBook'
import { Button } from '@/ui/Button'
import { Card } from '@/ui/Card'
import { EmptyState } from '@/ui/EmptyState'
import { goBack } from '@/ui/goBack'
import { haptics } from '@/ui/haptics'
import { Notice } from '@/ui/Notice'
import { ProgressBar } from '@/ui/ProgressBar'
import { Screen } from '@/ui/Screen'
import { Text } from '@/ui/Text'
import { themedStyles } from '@/ui/theme'
import { radius, space } from '@/ui/tokens'
import { Touch } from '@/ui/Touch'
import { faces } from '@/ui/typography'
import { useAction } from '@/ui/useAction'
import { cardsOf } from './decks'
import { flashcards, type Flashcard } from './flashcards'
import { GRADES, isDue, localDay, reschedule, type Grade } from './schedule'

async function dueCards(bookId: string) {
  await flashcards.load()
  const today = localDay(new Date())
  return cardsOf(flashcards.all(), bookId).filter((card) => isDue(card, today))
}

export const ReviewScreen = withRouteBook(function Review({ book }) {
  const styles = useStyles()
  const { value: queue = [], loading, ...reading } = useLoad(book.id, () => dueCards(book.id))
  const [{ done, revealed }, setStep] = useState({ done: 0, revealed: false })
  const card: Flashcard | undefined = queue[done]

  const grading = useAction(async (card: Flashcard, grade: Grade) => {
    haptics.medium()
    await flashcards.save({ ...card, ...reschedule(card, grade, new Date()) })
    setStep({ done: done + 1, revealed: false })
  })
  const failure = reading.failure ?? grading.failure

  const controls = revealed ? (
    <View style={styles.grades}>
      {GRADES.map((grade) => (
        <GradeTile key={grade} card={card} grade={grade} onPress={() => grading.run(card, grade)} />
      ))}
    </View>
  ) : (
    <Button
      title="Reveal"
      style={styles.reveal}
      onPress={() => setStep({ done, revealed: true })}
    />
  )

  return (
    <Screen
      title="Review"
      overline={book.title}
      leave="close"
      actions={
        card && (
          <Text variant="mono" color="secondary">
            {done + 1} / {queue.length}
          </Text>
        )
      }
      footer={card && controls}
    >
      {failure && <Notice message={failure.message} detail={failure.detail} />}
      {card && (
        <>
          <ProgressBar fraction={done / queue.length} />
          <Card style={styles.card} tabIndex={0} aria-live="polite">
            <Text centered style={styles.front}>
              {card.front}
            </Text>
            {revealed && <View style={styles.rule} />}
            {revealed && <Text centered>{card.back}</Text>}
          </Card>
        </>
      )}
      {!card && !loading && !failure && (
        <EmptyState
          icon="check-circle"
          iconColor="success"
          title="All done for today"
          detail={`${formatCount(done, 'card')} reviewed.`}
        >
          <Button title="Done" onPress={goBack} />
        </EmptyState>
      )}
    </Screen>
  )
})

function GradeTile({ card, grade, onPress }: { card: Flashcard; grade: Grade; onPress(): void }) {
  const styles = useStyles()
  const days = reschedule(card, grade, new Date()).intervalDays
  const filled = grade === 'Good'
  return (
    <Touch
      shrinks
      label={`${grade}, ${formatCount(days, 'day')}`}
      onPress={onPress}
      style={[styles.grade, filled && styles.filled]}
    >
      <Text variant="control" color={filled ? 'onAccent' : 'text'} fitted>
        {grade}
      </Text>
      <Text variant="mono" color={filled ? 'onAccent' : 'secondary'} fitted>
        {days} d
      </Text>
    </Touch>
  )
}

const useStyles = themedStyles((colors) => ({
  card: { minHeight: 280, justifyContent: 'center', gap: space.xl, padding: space.xl },
  front: { fontFamily: faces.serif, fontSize: 20, lineHeight: 31 },
  rule: { height: 1, backgroundColor: colors.divider },
  reveal: { minHeight: 52 },
  grades: { flexDirection: 'row', gap: space.sm },
  grade: {
    flex: 1,
    height: 52,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.tile,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.control,
  },
  filled: { borderColor: colors.accent, backgroundColor: colors.accent },
}))

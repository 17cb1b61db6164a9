import { useState } from 'react'
import { formatCount } from '@/lib/format'
import { Button } from '@/ui/Button'
import { Card } from '@/ui/Card'
import { Notice } from '@/ui/Notice'
import { Screen } from '@/ui/Screen'
import { Text } from '@/ui/Text'
import { showToast } from '@/ui/toast'
import { useSavingForm } from '@/ui/useSavingForm'
import { CardSides, isWhole } from './CardSides'
import { flashcards, type Flashcard } from './flashcards'

export function ApproveCards({ bookTitle, drafts }: { bookTitle: string; drafts: Flashcard[] }) {
  const [cards, setCards] = useState(drafts)
  const count = formatCount(cards.length, 'card')
  const { run, busy, failure } = useSavingForm(cards.length > 0, async () => {
    await Promise.all(cards.map(flashcards.save))
    showToast({ message: `${count} saved` })
  })
  return (
    <Screen
      title="Drafted cards"
      overline={bookTitle}
      leave="close"
      footer={
        <>
          {failure && <Notice message={failure.message} detail={failure.detail} />}
          <Button
            title={`Save ${count}`}
            busy={busy}
            disabled={cards.length === 0 || !cards.every(isWhole)}
            onPress={run}
          />
        </>
      }
    >
      <Text variant="detail" color="secondary">
        A model wrote these. Check each one: nothing is saved until you say so.
      </Text>
      {cards.map((card) => (
        <Card key={card.id}>
          <CardSides
            card={card}
            showErrors
            onChange={(edited) => setCards(cards.map((old) => (old === card ? edited : old)))}
          />
          <Button
            kind="plain"
            icon="close"
            title="Leave out"
            onPress={() => setCards(cards.filter((other) => other !== card))}
          />
        </Card>
      ))}
    </Screen>
  )
}

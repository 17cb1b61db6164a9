import { Redirect } from 'expo-router'
import { useEffect, useState } from 'react'
import { routes } from '@/lib/routes'
import { books } from '@/library/books'
import { Button } from '@/ui/Button'
import { ChipRow } from '@/ui/ChipRow'
import { confirm } from '@/ui/confirm'
import { Notice } from '@/ui/Notice'
import { Screen } from '@/ui/Screen'
import { showToast } from '@/ui/toast'
import { useAction } from '@/ui/useAction'
import { useSavingForm } from '@/ui/useSavingForm'
import { editedCard } from './capture'
import { CardSides, isWhole } from './CardSides'
import { flashcards, keyOfCard, newCard, type CardDraft, type Flashcard } from './flashcards'

export function CardEditorScreen() {
  const [card] = useState(editedCard.get)
  // Taken once, or a browser's Forward would open it again as it was before the editing.
  useEffect(() => editedCard.set(undefined), [])
  return card ? <CardEditor given={card} /> : <Redirect href={routes.library} />
}

/** A draft with no book lets the user choose one. */
function CardEditor({ given }: { given: CardDraft | Flashcard }) {
  const [card, setCard] = useState({ ...given, bookId: given.bookId || books.all()[0].id })
  const [tried, setTried] = useState(false)
  const stored = 'id' in given ? given : undefined

  const save = useSavingForm(card.front !== given.front || card.back !== given.back, async () => {
    await flashcards.save(stored ? { ...stored, ...card } : newCard(card))
    showToast({ message: 'Flashcard saved' })
  })
  const remove = useAction(async (card: Flashcard) => {
    if (!(await confirm({ title: 'Delete this flashcard?', action: 'Delete', danger: true })))
      return
    await flashcards.remove(keyOfCard(card))
    save.leave()
  })
  const failure = save.failure ?? remove.failure

  return (
    <Screen
      title={stored ? 'Edit flashcard' : 'New flashcard'}
      overline={books.get(card.bookId)?.title}
      leave="close"
      actions={
        <Button
          title="Save"
          busy={save.busy}
          onPress={() => (isWhole(card) ? save.run() : setTried(true))}
        />
      }
    >
      {failure && <Notice message={failure.message} detail={failure.detail} />}
      {!given.bookId && (
        <ChipRow
          label="Book"
          choices={books.all()}
          chosenId={card.bookId}
          onChoose={(bookId) => setCard({ ...card, bookId })}
        />
      )}
      <CardSides card={card} onChange={setCard} showErrors={tried} />
      {stored && (
        <Button
          kind="danger"
          icon="delete-outline"
          title="Delete"
          onPress={() => remove.run(stored)}
        />
      )}
    </Screen>
  )
}

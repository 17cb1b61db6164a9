import { FlashList } from '@shopify/flash-list'
import { Redirect } from 'expo-router'
import { useMemo, useState } from 'react'
import { View } from 'react-native'
import { parseCards } from '@/ai/parseCards'
import { cardsPrompt, textOf } from '@/ai/prompts'
import { ask, useHasProvider } from '@/ai/provider'
import { formatCount } from '@/lib/format'
import { routes } from '@/lib/routes'
import { withRouteBook } from '@/library/withRouteBook'
import { notes, type Note } from '@/notes/notes'
import { newestFirst } from '@/notes/searchNotes'
import { withPro } from '@/pro/entitlement'
import { useCollection } from '@/storage/useCollection'
import { Button } from '@/ui/Button'
import { EmptyState } from '@/ui/EmptyState'
import { Group } from '@/ui/Group'
import { Icon } from '@/ui/Icon'
import { useLayout } from '@/ui/layout'
import { Notice } from '@/ui/Notice'
import { Row } from '@/ui/Row'
import { Screen } from '@/ui/Screen'
import { Text } from '@/ui/Text'
import { space } from '@/ui/tokens'
import { useAction } from '@/ui/useAction'
import { ApproveCards } from './ApproveCards'
import { newCard, type Flashcard } from './flashcards'

/** More than this, and a provider seldom answers within its 30 s. */
const MAX_NOTES = 20
const PREVIEW_LENGTH = 140

const preview = (text = '') =>
  text.length > PREVIEW_LENGTH ? `${text.slice(0, PREVIEW_LENGTH)}…` : text

export const GenerateScreen = withRouteBook(function Generate({ book }) {
  const { column } = useLayout()
  const hasProvider = useHasProvider()
  const all = useCollection(notes)
  const usable = useMemo(
    () => newestFirst((all ?? []).filter((note) => note.bookId === book.id && textOf(note) !== '')),
    [all, book.id],
  )
  const [changed, setPicked] = useState<Note[]>()
  const picked = changed ?? usable.slice(0, MAX_NOTES)
  const [drafts, setDrafts] = useState<Flashcard[]>()

  const { run, busy, failure } = useAction(async () => {
    const cards = parseCards(await ask(cardsPrompt(picked)))
    setDrafts(
      cards.map(({ item, ...sides }) =>
        newCard({ ...sides, bookId: book.id, noteId: picked[item - 1]?.id }),
      ),
    )
  })

  if (!hasProvider) return <Redirect href={routes.deck(book.id)} />
  if (drafts) return <ApproveCards bookTitle={book.title} drafts={drafts} />
  return (
    <Screen
      title="Generate from notes"
      overline={book.title}
      scrolls={false}
      footer={
        usable.length > 0 && (
          <>
            {failure && <Notice message={failure.message} detail={failure.detail} />}
            <Text variant="detail" color="secondary" centered>
              The text of {formatCount(picked.length, 'note')} goes to your provider. Pick up to{' '}
              {MAX_NOTES}.
            </Text>
            <Button
              title="Generate flashcards"
              icon="auto-awesome"
              busy={busy}
              disabled={picked.length === 0}
              onPress={() => withPro(run)}
            />
          </>
        )
      }
    >
      {all && usable.length === 0 ? (
        <EmptyState icon="edit-note" title="No notes to draw on" detail="Take a note first." />
      ) : (
        <FlashList
          data={usable}
          keyExtractor={(note) => note.id}
          renderItem={({ item: note }) => {
            const chosen = picked.includes(note)
            return (
              <View style={[column, { paddingBottom: space.sm }]}>
                <Group>
                  <Row
                    role="checkbox"
                    aria-checked={chosen}
                    disabled={busy || (!chosen && picked.length >= MAX_NOTES)}
                    title={preview(note.body || note.quote)}
                    help={note.body && preview(note.quote)}
                    trailing={
                      <Icon
                        name={chosen ? 'check-box' : 'check-box-outline-blank'}
                        color={chosen ? 'accentText' : 'hint'}
                      />
                    }
                    onPress={() =>
                      setPicked(chosen ? picked.filter((n) => n !== note) : [...picked, note])
                    }
                  />
                </Group>
              </View>
            )
          }}
        />
      )}
    </Screen>
  )
})

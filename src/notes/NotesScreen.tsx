import { FlashList } from '@shopify/flash-list'
import { useDeferredValue, useMemo, useState } from 'react'
import { View } from 'react-native'
import { inBackground } from '@/lib/failure'
import { books } from '@/library/books'
import type { Book } from '@/library/model'
import { withRouteBook } from '@/library/withRouteBook'
import { shareMarkdown } from '@/platform/shareMarkdown'
import { withPro } from '@/pro/entitlement'
import { useCollection } from '@/storage/useCollection'
import { useInFront } from '@/lib/useInFront'
import { Chip } from '@/ui/Chip'
import { ChipRow } from '@/ui/ChipRow'
import { EmptyState } from '@/ui/EmptyState'
import { useLayout } from '@/ui/layout'
import { Screen } from '@/ui/Screen'
import { SearchField } from '@/ui/SearchField'
import { Skeleton } from '@/ui/Skeleton'
import { MINI_PLAYER_CLEARANCE_DP, space } from '@/ui/tokens'
import { exportNameOf, notesAsMarkdown } from './markdown'
import { NoteCard } from './NoteCard'
import { notes } from './notes'
import { newestFirst, searchNotes } from './searchNotes'

const ALL_BOOKS = { id: '', title: 'All books' }

/** The Notes tab or, with `book`, that book's notes. */
export function NotesScreen({ book }: { book?: Book }) {
  const { column } = useLayout()
  const all = useCollection(useInFront(notes))
  const library = useCollection(books)
  const [query, setQuery] = useState('')
  const [chosenId, setChosenId] = useState('')
  const sought = useDeferredValue(query)

  const sorted = useMemo(() => newestFirst(all ?? []), [all])
  const noted = useMemo(() => {
    const ids = new Set(sorted.map((note) => note.bookId))
    return (library ?? []).filter(({ id }) => ids.has(id))
  }, [sorted, library])
  const only = book ?? noted.find(({ id }) => id === chosenId)
  const shown = useMemo(() => searchNotes(sorted, sought, only?.id), [sorted, sought, only])
  const hasNotes = book ? noted.includes(book) : noted.length > 0

  const exportShown = () =>
    inBackground(
      shareMarkdown(exportNameOf(only?.title), notesAsMarkdown(shown, noted)),
      'Could not export the notes',
    )

  return (
    <Screen
      title="Notes"
      overline={book?.title}
      leave={book ? 'back' : 'none'}
      scrolls={false}
      actions={
        shown.length > 0 && (
          <Chip title="Export" icon="ios-share" onPress={() => withPro(exportShown)} />
        )
      }
    >
      <View style={[column, { gap: space.xs, paddingBottom: space.sm }]}>
        {!all && <Skeleton height={120} />}
        {hasNotes && <SearchField label="Search notes" value={query} onChangeText={setQuery} />}
        {hasNotes && !book && (
          <ChipRow
            label="Book"
            choices={[ALL_BOOKS, ...noted]}
            chosenId={only?.id ?? ALL_BOOKS.id}
            onChoose={setChosenId}
          />
        )}
      </View>
      {all && !hasNotes && (
        <EmptyState
          icon="edit-note"
          title="No notes yet"
          detail="Tap Note in the player, or select a passage in the reader."
        />
      )}
      {hasNotes && shown.length === 0 && (
        <EmptyState icon="search-off" title="No notes match" detail="Try fewer words." />
      )}
      {shown.length > 0 && (
        <FlashList
          data={shown}
          keyExtractor={(note) => note.id}
          keyboardShouldPersistTaps="handled"
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={{ paddingBottom: MINI_PLAYER_CLEARANCE_DP }}
          renderItem={({ item }) => (
            <View style={column}>
              <NoteCard note={item} bookTitle={books.get(item.bookId)?.title} />
            </View>
          )}
        />
      )}
    </Screen>
  )
}

export const BookNotesScreen = withRouteBook(NotesScreen)

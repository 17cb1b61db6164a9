import { router } from 'expo-router'
import { useCallback, useDeferredValue, useState } from 'react'
import { View } from 'react-native'
import { routes } from '@/lib/routes'
import { useStore } from '@/lib/useStore'
import { playbackStates } from '@/player/playbackStates'
import { useCollection } from '@/storage/useCollection'
import { useInFront } from '@/lib/useInFront'
import { Chip } from '@/ui/Chip'
import { EmptyState } from '@/ui/EmptyState'
import { IconButton } from '@/ui/IconButton'
import { useLayout } from '@/ui/layout'
import { Screen } from '@/ui/Screen'
import { SearchField } from '@/ui/SearchField'
import { themedStyles } from '@/ui/theme'
import { space } from '@/ui/tokens'
import { BookActionsSheet } from './BookActionsSheet'
import { BookDetail } from './BookDetail'
import { BookGrid } from './BookGrid'
import { books } from './books'
import { EmptyLibrary } from './EmptyLibrary'
import type { Book } from './model'
import { arrangeShelf } from './shelf'
import { shelfPrefs, SortSheet } from './SortSheet'

const playedAt = (bookId: string) => playbackStates.get(bookId)?.heardAt

export function LibraryScreen() {
  const styles = useStyles()
  const { hasTwoPanes, margin } = useLayout()
  const all = useCollection(books) ?? []
  useCollection(useInFront(playbackStates))
  const { order } = useStore(shelfPrefs)
  const [query, setQuery] = useState('')
  const [sorting, setSorting] = useState(false)
  const [actions, setActions] = useState<{ book: Book; open: boolean }>()
  const [chosenId, setChosenId] = useState('')
  const shelf = arrangeShelf(all, useDeferredValue(query), order, playedAt)

  const showActions = useCallback((book: Book) => setActions({ book, open: true }), [])
  const open = useCallback(
    (book: Book) => (hasTwoPanes ? setChosenId(book.id) : router.push(routes.book(book.id))),
    [hasTwoPanes],
  )

  if (all.length === 0) return <EmptyLibrary />
  const beside = hasTwoPanes ? (books.get(chosenId) ?? shelf[0] ?? all[0]) : undefined
  return (
    <View style={styles.panes}>
      <Screen
        title="Library"
        leave="none"
        wide
        scrolls={false}
        actions={<Chip title="Import" icon="add" onPress={() => router.push(routes.import)} />}
      >
        <View style={[styles.tools, { paddingHorizontal: margin }]}>
          <View style={styles.search}>
            <SearchField label="Search library" value={query} onChangeText={setQuery} />
          </View>
          <IconButton icon="swap-vert" label="Sort" onPress={() => setSorting(true)} />
        </View>
        {shelf.length > 0 ? (
          <BookGrid books={shelf} currentId={beside?.id} onOpen={open} onActions={showActions} />
        ) : (
          <EmptyState
            icon="search-off"
            title={`No books match “${query.trim()}”`}
            detail="Try a word of the title or the author."
          />
        )}
      </Screen>
      {beside && (
        <View style={styles.detail}>
          <BookDetail key={beside.id} book={beside} inPane />
        </View>
      )}
      <SortSheet open={sorting} onClose={() => setSorting(false)} />
      {actions && (
        <BookActionsSheet {...actions} onClose={() => setActions({ ...actions, open: false })} />
      )}
    </View>
  )
}

const useStyles = themedStyles((colors) => ({
  panes: { flex: 1, flexDirection: 'row' },
  tools: { flexDirection: 'row', gap: space.sm, paddingBottom: space.sm },
  search: { flex: 1 },
  detail: { width: 420, borderLeftWidth: 1, borderLeftColor: colors.divider },
}))

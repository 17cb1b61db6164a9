import { useMemo, useState } from 'react'
import { View } from 'react-native'
import { fold, matcherFor } from '@/lib/text'
import { haptics } from '@/ui/haptics'
import { SearchField } from '@/ui/SearchField'
import { Sheet } from '@/ui/Sheet'
import { SheetList } from '@/ui/SheetList'
import { Text } from '@/ui/Text'
import type { LoadedBook } from '../createPlayer'
import { usePlayer } from '../parts/usePlayer'
import { player } from '../player'
import { CHAPTER_ROW_DP, ChapterRow } from './ChapterRow'
import type { SheetProps } from './parts'

const SEARCH_FROM_CHAPTERS = 50

export function ChapterSheet({ book, chapters, ...sheet }: SheetProps & LoadedBook) {
  return (
    <Sheet {...sheet} overline={book.title} title="Chapters" height={0.7}>
      <ChapterList chapters={chapters} onChosen={sheet.onClose} />
    </Sheet>
  )
}

function ChapterList({ chapters, onChosen }: Pick<LoadedBook, 'chapters'> & { onChosen(): void }) {
  const chapterIndex = usePlayer('chapterIndex') ?? 0
  const current = usePlayer('finished') ? chapters.length : chapterIndex
  const [query, setQuery] = useState('')
  const [rowsAbove, setRowsAbove] = useState<number>()
  const found = useMemo(() => {
    const matches = matcherFor(query)
    const all = [...chapters.keys()]
    return query
      ? all.filter((index) => matches(`${index + 1} ${fold(chapters[index].title)}`))
      : all
  }, [chapters, query])

  return (
    <>
      {chapters.length >= SEARCH_FROM_CHAPTERS && (
        <SearchField
          label={`Search ${chapters.length} chapters`}
          value={query}
          onChangeText={setQuery}
        />
      )}
      <View
        style={{ flex: 1 }}
        onLayout={({ nativeEvent: { layout } }) =>
          setRowsAbove(Math.floor(layout.height / CHAPTER_ROW_DP / 2))
        }
      >
        {!!rowsAbove && (
          <SheetList
            // Each search starts at its top, and clearing it returns to the current chapter.
            key={query}
            data={found}
            extraData={current}
            initialScrollIndex={query ? 0 : Math.max(0, chapterIndex - rowsAbove)}
            keyExtractor={String}
            ListEmptyComponent={
              <Text color="secondary" centered>
                No chapter matches. Try a number, or fewer words.
              </Text>
            }
            renderItem={({ item: index }) => (
              <ChapterRow
                chapter={chapters[index]}
                number={index + 1}
                standing={index < current ? 'heard' : index === current ? 'current' : 'ahead'}
                onPress={() => {
                  haptics.light()
                  player.seek(chapters[index].startMs)
                  onChosen()
                }}
              />
            )}
          />
        )}
      </View>
    </>
  )
}

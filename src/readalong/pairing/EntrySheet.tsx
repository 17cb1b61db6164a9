import { useState } from 'react'
import { View } from 'react-native'
import type { PairedBook } from '@/alignment/pairing/pairedBook'
import { formatPercent } from '@/lib/format'
import { fold, matcherFor } from '@/lib/text'
import { Chip } from '@/ui/Chip'
import { OutlineRow } from '@/ui/OutlineRow'
import { SearchField } from '@/ui/SearchField'
import { Sheet } from '@/ui/Sheet'
import { SheetList } from '@/ui/SheetList'
import { Text } from '@/ui/Text'
import { space } from '@/ui/tokens'
import { isCorrected } from './PairingRow'

const SEARCH_FROM_ENTRIES = 50
const ROWS_ABOVE_CURRENT = 3

interface Props {
  paired: PairedBook
  chapter: number
  open: boolean
  onClose(): void
  /** Where the chapter's text starts: null for no text, undefined to leave it to the app. */
  onChoose(offset: number | null | undefined): void
}

function Entries({ paired, chapter, onChoose }: Props) {
  const [query, setQuery] = useState('')
  const { entries, length } = paired.outline
  const current = paired.pairing[chapter]?.entry
  const matches = matcherFor(query)
  const listed = entries.filter(({ title }) => matches(fold(title)))
  return (
    <>
      <View style={{ flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm }}>
        <Chip icon="block" title="No text" onPress={() => onChoose(null)} />
        {isCorrected(paired, chapter) && (
          <Chip icon="undo" title="Pair automatically" onPress={() => onChoose(undefined)} />
        )}
      </View>
      {entries.length >= SEARCH_FROM_ENTRIES && (
        <SearchField label="Search the contents" value={query} onChangeText={setQuery} />
      )}
      <SheetList
        key={query}
        data={listed}
        initialScrollIndex={
          !query && current && current > ROWS_ABOVE_CURRENT
            ? current - ROWS_ABOVE_CURRENT
            : undefined
        }
        ListEmptyComponent={<Text color="secondary">Nothing found. Try fewer words.</Text>}
        renderItem={({ item }) => (
          <OutlineRow
            title={item.title}
            depth={item.depth}
            isCurrent={item === entries[current ?? -1]}
            figure={formatPercent(item.offset / Math.max(1, length))}
            onPress={() => onChoose(item.offset)}
          />
        )}
      />
    </>
  )
}

/** Chooses the contents entry at which an audio chapter starts. */
export function EntrySheet(props: Props) {
  const { paired, chapter, open, onClose } = props
  return (
    <Sheet
      open={open}
      onClose={onClose}
      overline={paired.chapters[chapter].title}
      title="Where does it start?"
      height={0.8}
    >
      <Entries key={chapter} {...props} />
    </Sheet>
  )
}

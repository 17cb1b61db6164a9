import { FlashList } from '@shopify/flash-list'
import { useState } from 'react'
import { View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import type { PairedBook } from '@/alignment/pairing/pairedBook'
import { formatPercent } from '@/lib/format'
import { fold, matcherFor } from '@/lib/text'
import { Chip } from '@/ui/Chip'
import { SearchField } from '@/ui/SearchField'
import { Sheet } from '@/ui/Sheet'
import { Text } from '@/ui/Text'
import { themedStyles } from '@/ui/theme'
import { radius, space, TARGET_DP } from '@/ui/tokens'
import { Touch } from '@/ui/Touch'
import { isCorrected } from './PairingRow'

const SEARCH_FROM_ENTRIES = 50
const ROWS_ABOVE_CURRENT = 3
const MAX_INDENTS = 3

interface Props {
  paired: PairedBook
  chapter: number
  open: boolean
  onClose(): void
  /** Where the chapter's text starts: null for no text, undefined to leave it to the app. */
  onChoose(offset: number | null | undefined): void
}

function Entries({ paired, chapter, onChoose }: Props) {
  const styles = useStyles()
  const { bottom } = useSafeAreaInsets()
  const [query, setQuery] = useState('')
  const { entries, length } = paired.outline
  const current = paired.pairing[chapter]?.entry
  const matches = matcherFor(query)
  const listed = entries.filter(({ title }) => matches(fold(title)))
  return (
    <>
      <View style={styles.chips}>
        <Chip icon="block" title="No text" onPress={() => onChoose(null)} />
        {isCorrected(paired, chapter) && (
          <Chip icon="undo" title="Pair automatically" onPress={() => onChoose(undefined)} />
        )}
      </View>
      {entries.length >= SEARCH_FROM_ENTRIES && (
        <SearchField label="Search the contents" value={query} onChangeText={setQuery} />
      )}
      <FlashList
        key={query}
        data={listed}
        initialScrollIndex={
          !query && current && current > ROWS_ABOVE_CURRENT
            ? current - ROWS_ABOVE_CURRENT
            : undefined
        }
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ paddingBottom: bottom + space.xl }}
        ListEmptyComponent={<Text color="secondary">Nothing found. Try fewer words.</Text>}
        renderItem={({ item }) => {
          const isCurrent = item === entries[current ?? -1]
          const marginLeft = Math.min(item.depth, MAX_INDENTS) * space.lg
          return (
            <Touch
              aria-current={isCurrent}
              onPress={() => onChoose(item.offset)}
              style={[styles.row, isCurrent && styles.current]}
            >
              <Text variant="control" numberOfLines={2} style={{ flex: 1, marginLeft }}>
                {item.title}
              </Text>
              <Text variant="mono" color={isCurrent ? 'text' : 'secondary'}>
                {formatPercent(item.offset / Math.max(1, length))}
              </Text>
            </Touch>
          )
        }}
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

const useStyles = themedStyles((colors) => ({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
  row: {
    minHeight: TARGET_DP,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.row,
  },
  current: { backgroundColor: colors.selection },
}))

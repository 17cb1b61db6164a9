import { useEffect, useState } from 'react'
import { View } from 'react-native'
import { inBackground } from '@/lib/failure'
import { formatCount, formatPercent } from '@/lib/format'
import { playFrom } from '@/readalong/playFrom'
import { IconButton } from '@/ui/IconButton'
import { SearchField } from '@/ui/SearchField'
import { Sheet } from '@/ui/Sheet'
import { SheetList } from '@/ui/SheetList'
import { Text } from '@/ui/Text'
import { themedStyles } from '@/ui/theme'
import { space } from '@/ui/tokens'
import { Touch } from '@/ui/Touch'
import { faces } from '@/ui/typography'
import type { Reader } from '../createReader'
import { hitsFound, MAX_HITS, search, type ContentsRow, type Hit } from '../messages'
import { useMessage } from './useMessage'

const TYPING_PAUSE_MS = 200

interface Props {
  reader: Reader
  contents: ContentsRow[]
  open: boolean
  onClose(): void
}

/** The query and its results last while the book is open. */
export function SearchSheet({ reader, contents, open, onClose }: Props) {
  const styles = useStyles()
  const [typed, setTyped] = useState('')
  const [found, setFound] = useState({ query: '', hits: [] as Hit[], status: 'done' })
  const query = typed.trim()

  useEffect(() => {
    const timer = setTimeout(() => {
      setFound({ query, hits: [], status: 'searching' })
      reader.send(search, query)
    }, TYPING_PAUSE_MS)
    return () => clearTimeout(timer)
  }, [reader, query])
  useMessage(reader, hitsFound, (more) =>
    setFound((now) =>
      more.query === now.query ? { ...more, hits: [...now.hits, ...more.hits] } : now,
    ),
  )

  const status = found.query === query ? found.status : 'searching'
  const summary = {
    searching: 'Searching…',
    done:
      found.hits.length > 0
        ? formatCount(found.hits.length, 'result')
        : 'Nothing found. Try fewer words.',
    capped: `The first ${MAX_HITS} results. Add a word to narrow them.`,
  }[status]

  return (
    <Sheet open={open} onClose={onClose} overline="Reader" title="Search" height={0.9}>
      <SearchField
        label="Words in the book"
        autoFocus={typed === ''}
        value={typed}
        onChangeText={setTyped}
      />
      <Text variant="detail" color="secondary" aria-live="polite">
        {query && summary}
      </Text>
      <SheetList
        data={found.hits}
        maintainVisibleContentPosition={{ disabled: true }}
        renderItem={({ item: { cfi, before, match, after, entryIndex, fraction } }) => (
          <View style={styles.row}>
            <Touch
              style={styles.hit}
              onPress={() => {
                onClose()
                reader.jump({ passage: cfi })
              }}
            >
              <Text variant="small" color="secondary" numberOfLines={1}>
                {[formatPercent(fraction), contents[entryIndex ?? -1]?.title]
                  .filter(Boolean)
                  .join(' · ')}
              </Text>
              <Text variant="detail" numberOfLines={3} style={styles.words}>
                {before}
                <Text variant="detail" style={[styles.words, styles.match]}>
                  {match}
                </Text>
                {after}
              </Text>
            </Touch>
            <IconButton
              icon="play-arrow"
              label={`Play from ${match}${after}`}
              onPress={() => {
                onClose()
                inBackground(playFrom(reader.bookId, cfi))
              }}
            />
          </View>
        )}
      />
    </Sheet>
  )
}

const useStyles = themedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
  hit: { flex: 1, gap: space.xs, paddingVertical: space.md },
  words: { fontSize: 14, lineHeight: 20 },
  match: { fontFamily: faces.bold, backgroundColor: colors.selection },
}))

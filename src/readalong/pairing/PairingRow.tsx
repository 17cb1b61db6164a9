import { View } from 'react-native'
import type { PairedBook } from '@/alignment/pairing/pairedBook'
import { formatLength } from '@/lib/format'
import { Icon } from '@/ui/Icon'
import { Text } from '@/ui/Text'
import { themedStyles } from '@/ui/theme'
import { radius, space } from '@/ui/tokens'
import { Touch } from '@/ui/Touch'

const BASES = { user: 'set by you', title: 'by title', length: 'by length', order: 'a guess' }

export const isCorrected = ({ chapters, corrected }: PairedBook, chapter: number) =>
  corrected.starts.some(({ chapterStartMs }) => chapterStartMs === chapters[chapter].startMs)

interface Props {
  paired: PairedBook
  chapter: number
  onPress(): void
}

export function PairingRow({ paired, chapter, onPress }: Props) {
  const styles = useStyles()
  const { title, startMs, endMs } = paired.chapters[chapter]
  const text = paired.pairing[chapter]
  const entry = paired.outline.entries[text?.entry ?? -1]
  const startsInside = text && entry && text.start > entry.offset
  const reads = text
    ? `${startsInside ? 'Within ' : ''}${entry?.title ?? 'Untitled text'}`
    : 'No text'
  const basis = isCorrected(paired, chapter) ? BASES.user : text && BASES[text.basis]
  return (
    <Touch
      label={`${title} reads ${reads}${basis ? `, ${basis}` : ''}`}
      onPress={onPress}
      style={styles.row}
    >
      <View style={styles.words}>
        <Text variant="control" numberOfLines={2}>
          {title}
        </Text>
        <View style={styles.reads}>
          <Icon name="subdirectory-arrow-right" size={16} color={text ? 'gold' : 'hint'} />
          <Text
            variant="detail"
            color={text ? 'gold' : 'secondary'}
            numberOfLines={2}
            style={styles.words}
          >
            {reads}
          </Text>
        </View>
      </View>
      <View style={styles.facts}>
        <Text variant="mono" color="secondary">
          {formatLength(endMs - startMs)}
        </Text>
        <Text variant="small" color={basis === BASES.user ? 'accentText' : 'secondary'}>
          {basis}
        </Text>
      </View>
    </Touch>
  )
}

const useStyles = themedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    marginBottom: space.sm,
    padding: space.md,
    borderRadius: radius.row,
    backgroundColor: colors.card,
  },
  words: { flex: 1, gap: space.xs },
  reads: { flexDirection: 'row', gap: space.xs },
  facts: { alignItems: 'flex-end', gap: space.xs },
}))

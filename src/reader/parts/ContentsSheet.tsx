import { FlashList } from '@shopify/flash-list'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useStore } from '@/lib/useStore'
import { EmptyState } from '@/ui/EmptyState'
import { Sheet } from '@/ui/Sheet'
import { Text } from '@/ui/Text'
import { themedStyles } from '@/ui/theme'
import { radius, space, TARGET_DP } from '@/ui/tokens'
import { Touch } from '@/ui/Touch'
import type { Reader } from '../createReader'
import type { ContentsRow } from '../messages'

const DEEPEST_INDENT = 4
const ROWS_ABOVE_CURRENT = 3

interface Props {
  reader: Reader
  contents: ContentsRow[]
  open: boolean
  onClose(): void
}

export function ContentsSheet(props: Props) {
  return (
    <Sheet
      open={props.open}
      onClose={props.onClose}
      overline="Reader"
      title="Contents"
      height={0.8}
    >
      {props.contents.length > 0 ? (
        <Entries {...props} />
      ) : (
        <EmptyState
          icon="toc"
          title="This book has no contents"
          detail="Use the slider or search."
        />
      )}
    </Sheet>
  )
}

function Entries({ reader, contents, onClose }: Props) {
  const styles = useStyles()
  const current = useStore(reader.place, (place) => place?.entryIndex)
  return (
    <FlashList
      data={contents}
      initialScrollIndex={Math.max(0, (current ?? 0) - ROWS_ABOVE_CURRENT)}
      contentContainerStyle={{ paddingBottom: useSafeAreaInsets().bottom + space.xl }}
      renderItem={({ item: { title, depth }, index }) => (
        <Touch
          label={index === current ? `${title}, current` : title}
          style={[
            styles.row,
            { paddingLeft: space.md + space.lg * Math.min(depth, DEEPEST_INDENT) },
            index === current && styles.current,
          ]}
          onPress={() => {
            onClose()
            reader.jump({ entryIndex: index })
          }}
        >
          <Text
            variant={index === current ? 'control' : 'detail'}
            numberOfLines={3}
            style={styles.title}
          >
            {title}
          </Text>
        </Touch>
      )}
    />
  )
}

const useStyles = themedStyles((colors) => ({
  row: {
    minHeight: TARGET_DP,
    justifyContent: 'center',
    padding: space.md,
    borderRadius: radius.row,
  },
  current: { backgroundColor: colors.selection },
  title: { fontSize: 15, lineHeight: 20 },
}))

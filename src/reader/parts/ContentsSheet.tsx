import { useStore } from '@/lib/useStore'
import { EmptyState } from '@/ui/EmptyState'
import { OutlineRow } from '@/ui/OutlineRow'
import { Sheet } from '@/ui/Sheet'
import { SheetList } from '@/ui/SheetList'
import type { Reader } from '../createReader'
import type { ContentsRow } from '../messages'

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
  const current = useStore(reader.place, (place) => place?.entryIndex)
  return (
    <SheetList
      data={contents}
      initialScrollIndex={Math.max(0, (current ?? 0) - ROWS_ABOVE_CURRENT)}
      renderItem={({ item: { title, depth }, index }) => (
        <OutlineRow
          title={title}
          depth={depth}
          isCurrent={index === current}
          onPress={() => {
            onClose()
            reader.jump({ entryIndex: index })
          }}
        />
      )}
    />
  )
}

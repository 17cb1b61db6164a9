import { View } from 'react-native'
import * as v from 'valibot'
import { inBackground } from '@/lib/failure'
import { useStore } from '@/lib/useStore'
import { database } from '@/storage/database'
import { Group } from '@/ui/Group'
import { Icon } from '@/ui/Icon'
import { Row } from '@/ui/Row'
import { Sheet } from '@/ui/Sheet'
import { SHELF_ORDERS, type ShelfOrder } from './shelf'

export const shelfPrefs = database.setting(
  'library',
  v.object({ order: v.optional(v.picklist(SHELF_ORDERS), 'played') }),
)

const TITLES: Record<ShelfOrder, string> = {
  played: 'Last played',
  added: 'Date added',
  title: 'Title',
  author: 'Author',
}

export function SortSheet({ open, onClose }: { open: boolean; onClose(): void }) {
  const chosen = useStore(shelfPrefs).order
  return (
    <Sheet open={open} onClose={onClose} overline="Library" title="Sort by">
      <View role="radiogroup" aria-label="Sort by">
        <Group>
          {SHELF_ORDERS.map((order) => (
            <Row
              key={order}
              title={TITLES[order]}
              role="radio"
              aria-checked={order === chosen}
              trailing={order === chosen ? <Icon name="check" color="accentText" /> : null}
              onPress={() => {
                inBackground(shelfPrefs.update({ order }))
                onClose()
              }}
            />
          ))}
        </Group>
      </View>
    </Sheet>
  )
}

import { FlashList } from '@shopify/flash-list'
import { useState } from 'react'
import { useWindowDimensions, View } from 'react-native'
import { clamp } from '@/lib/numbers'
import { useLayout } from '@/ui/layout'
import { MINI_PLAYER_CLEARANCE_DP, space } from '@/ui/tokens'
import { BookTile } from './BookTile'
import type { Book } from './model'

const GAP_DP = space.lg
const SMALLEST_TILE_DP = 108
/** From this text size on, a title needs a wider tile. */
const LARGE_TEXT_SCALE = 1.5

interface Props {
  books: readonly Book[]
  currentId?: string
  onOpen(book: Book): void
  onActions(book: Book): void
}

export function BookGrid({ books, currentId, ...handlers }: Props) {
  const { margin } = useLayout()
  const [width, setWidth] = useState(0)
  const { fontScale } = useWindowDimensions()
  const inset = margin - GAP_DP / 2
  const room = width - 2 * inset
  const [fewest, widening] = fontScale >= LARGE_TEXT_SCALE ? [2, LARGE_TEXT_SCALE] : [3, 1]
  const columns = clamp(Math.floor(room / (SMALLEST_TILE_DP * widening + GAP_DP)), fewest, 6)
  const size = Math.floor(room / columns - GAP_DP)
  return (
    <View style={{ flex: 1 }} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
      {width > 0 && (
        <FlashList
          data={books}
          numColumns={columns}
          keyExtractor={(book) => book.id}
          keyboardShouldPersistTaps="handled"
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={{
            paddingHorizontal: inset,
            paddingBottom: MINI_PLAYER_CLEARANCE_DP,
          }}
          renderItem={({ item }) => (
            <View style={{ padding: GAP_DP / 2 }}>
              <BookTile book={item} size={size} current={item.id === currentId} {...handlers} />
            </View>
          )}
        />
      )}
    </View>
  )
}

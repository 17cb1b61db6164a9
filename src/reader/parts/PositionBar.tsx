import { useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { formatPercent } from '@/lib/format'
import { useStore } from '@/lib/useStore'
import { IconButton } from '@/ui/IconButton'
import { Slider } from '@/ui/Slider'
import type { Reader, ShownBook } from '../createReader'
import { askPosition, positionTold, type Place, type Position } from '../messages'
import { PlaceLine } from './PlaceLine'
import { useMessage } from './useMessage'

/** The chapter and share, and with `visible` the slider between its arrows. */
export function PositionBar({
  reader,
  book,
  visible,
}: {
  reader: Reader
  book: ShownBook
  visible: boolean
}) {
  const place = useStore(reader.place)
  /** Where the thumb is held, until the text has moved on from `from`. */
  const [held, setHeld] = useState<Position & { from?: Place }>()
  const position = held && held.from === place ? held : place
  useMessage(reader, positionTold, ({ entryIndex }) =>
    setHeld((now) => now && { ...now, entryIndex }),
  )

  const arrow = (icon: 'chevron-left' | 'chevron-right') => {
    const isOnward = (icon === 'chevron-right') !== book.isRightToLeft
    const label = isOnward ? 'Next page' : 'Previous page'
    return (
      <IconButton bare icon={icon} label={label} onPress={() => reader.turn(isOnward ? 1 : -1)} />
    )
  }

  return (
    <>
      <PlaceLine contents={book.contents} position={position} />
      {visible && (
        <View style={styles.row}>
          {arrow('chevron-left')}
          <Slider
            label="Position in the book"
            value={position?.fraction ?? 0}
            min={0}
            max={1}
            step={0.001}
            keyStep={0.01}
            reversed={book.isRightToLeft}
            describe={formatPercent}
            style={styles.slider}
            onChange={(fraction) => {
              setHeld({ fraction, entryIndex: position?.entryIndex, from: place })
              reader.send(askPosition, fraction)
            }}
            onCommit={(fraction) => reader.jump({ fraction })}
          />
          {arrow('chevron-right')}
        </View>
      )}
    </>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', marginVertical: -6 },
  slider: { flex: 1 },
})

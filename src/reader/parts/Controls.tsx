import { useState } from 'react'
import { View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { CompactTransport } from '@/player/CompactTransport'
import { BackToNarration } from '@/readalong/BackToNarration'
import { useIsBesidePlayer } from '@/readalong/BesidePlayer'
import { SentenceControls } from '@/readalong/SentenceControls'
import type { Narration } from '@/readalong/useNarration'
import { useLayout } from '@/ui/layout'
import { themedStyles } from '@/ui/theme'
import { shownToast } from '@/ui/toast'
import { COLUMN_DP, space, TARGET_DP } from '@/ui/tokens'
import type { Reader, ShownBook } from '../createReader'
import { passageChosen } from '../messages'
import type { Passage } from '../readerHandle'
import { PassageBar } from './PassageBar'
import { PositionBar } from './PositionBar'
import { useMessage } from './useMessage'
import { WayBack } from './WayBack'

interface Props {
  reader: Reader
  book: ShownBook
  narration: Narration
  visible: boolean
}

/** All that lies over the text: the bottom bar, and the pills above it. */
export function Controls({ reader, book, narration, visible }: Props) {
  const styles = useStyles()
  const { top, bottom } = useSafeAreaInsets()
  const [passage, setPassage] = useState<(Passage & { isLow: boolean }) | null>(null)
  useMessage(reader, passageChosen, (chosen) => {
    // A toast would lie over the passage's bar, with its Undo on top of Note.
    if (chosen) shownToast.set(undefined)
    setPassage(chosen)
  })
  const isBesidePlayer = useIsBesidePlayer(reader.bookId)
  const { isShort } = useLayout()
  const passageBar = passage && <PassageBar reader={reader} passage={passage} />
  return (
    <View style={[styles.layer, { top: top + TARGET_DP }]}>
      <View style={styles.pills}>{passage?.isLow && passageBar}</View>
      <View style={styles.passing}>
        <View style={styles.pills}>
          {passage ? !passage.isLow && passageBar : visible && <WayBack reader={reader} />}
          {!passage && <BackToNarration narration={narration} />}
        </View>
        <View
          style={[
            styles.bar,
            visible && styles.raised,
            { paddingBottom: bottom + (visible ? space.xs : 0) },
          ]}
        >
          <View style={styles.column}>
            <PositionBar reader={reader} book={book} visible={visible} />
            {visible && (
              <View style={isShort && styles.oneRow}>
                <SentenceControls narration={narration} />
                {!isBesidePlayer && <CompactTransport bookId={reader.bookId} />}
              </View>
            )}
          </View>
        </View>
      </View>
    </View>
  )
}

const useStyles = themedStyles((colors) => ({
  layer: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    justifyContent: 'space-between',
    pointerEvents: 'box-none',
  },
  passing: { pointerEvents: 'box-none' },
  pills: { alignItems: 'center', gap: space.sm, padding: space.sm, pointerEvents: 'box-none' },
  bar: { backgroundColor: colors.page },
  raised: { borderTopWidth: 1, borderTopColor: colors.border },
  oneRow: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-evenly' },
  column: { width: '100%', maxWidth: COLUMN_DP + 2 * space.xl, alignSelf: 'center' },
}))

import { View } from 'react-native'
import { clamp } from '@/lib/numbers'
import { useStore } from '@/lib/useStore'
import { haptics } from '@/ui/haptics'
import { IconButton } from '@/ui/IconButton'
import { themedStyles } from '@/ui/theme'
import { space } from '@/ui/tokens'
import { player } from '../player'
import { PlayButton } from './PlayButton'
import { SkipButton } from './SkipButton'

const PLAY_DP = { min: 56, max: 84 }
/** What the other four buttons and their gaps need. */
const BESIDE_PLAY_DP = 232

interface Props {
  bookId: string
  chapterCount: number
  width: number
}

export function Transport({ bookId, chapterCount, width }: Props) {
  const inLastChapter = useStore(player.state, (now) => now?.chapterIndex === chapterCount - 1)
  const styles = useStyles()
  const chapterButton = (go: () => void) => ({
    bare: true,
    size: 32,
    style: styles.chapter,
    onPress() {
      haptics.light()
      go()
    },
  })
  return (
    <View style={styles.row}>
      <IconButton
        icon="skip-previous"
        label="Previous chapter"
        {...chapterButton(player.previousChapter)}
      />
      <SkipButton direction={-1} size={30} style={styles.skip} />
      <PlayButton
        glows
        bookId={bookId}
        size={clamp(width - BESIDE_PLAY_DP, PLAY_DP.min, PLAY_DP.max)}
      />
      <SkipButton direction={1} size={30} style={styles.skip} />
      <IconButton
        icon="skip-next"
        label="Next chapter"
        disabled={inLastChapter}
        {...chapterButton(player.nextChapter)}
      />
    </View>
  )
}

const useStyles = themedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingTop: space.xs,
    paddingBottom: space.lg,
  },
  chapter: { width: 60, height: 60, flexShrink: 1 },
  skip: {
    width: 54,
    height: 54,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.control,
  },
}))

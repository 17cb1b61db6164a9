import type { ReactNode } from 'react'
import { View } from 'react-native'
import { useStore } from '@/lib/useStore'
import { player } from '@/player/player'
import { PlayerPanel } from '@/player/PlayerPanel'
import { goBack } from '@/ui/goBack'
import { useLayout } from '@/ui/layout'
import { themedStyles } from '@/ui/theme'

const PLAYER_DP = 380

/** From 840 dp, while this book is the one in the player. */
export function useIsBesidePlayer(bookId: string) {
  const isLoaded = useStore(player.state, (state) => state?.book.id === bookId)
  return useLayout().hasTwoPanes && isLoaded
}

/** The Reader stays mounted as the Player comes and goes. */
export function BesidePlayer({ bookId, children }: { bookId: string; children: ReactNode }) {
  const styles = useStyles()
  return (
    <View style={styles.panes}>
      {useIsBesidePlayer(bookId) && (
        <View style={styles.player}>
          <PlayerPanel readAlong={{ active: true, onPress: goBack }} />
        </View>
      )}
      <View style={styles.reader}>{children}</View>
    </View>
  )
}

const useStyles = themedStyles((colors) => ({
  panes: { flex: 1, flexDirection: 'row' },
  player: { width: PLAYER_DP, overflow: 'hidden', backgroundColor: colors.page },
  reader: { flex: 1 },
}))

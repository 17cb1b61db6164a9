import { useEffect, useState } from 'react'
import { StyleSheet, View } from 'react-native'
import Animated, { useReducedMotion } from 'react-native-reanimated'
import { inBackground } from '@/lib/failure'
import { useStore } from '@/lib/useStore'
import { haptics } from '@/ui/haptics'
import { Icon } from '@/ui/Icon'
import { useColors } from '@/ui/theme'
import { faded, radius, TARGET_DP } from '@/ui/tokens'
import { Touch } from '@/ui/Touch'
import { player } from '../player'
import { usePlayer } from './usePlayer'

const RING_GAP_DP = 5
/** A wait shorter than this shows no ring. */
const RING_DELAY_MS = 400
const SPIN_MS = 900
const SPIN = {
  from: { transform: [{ rotate: '0deg' }] },
  to: { transform: [{ rotate: '360deg' }] },
}

interface Props {
  bookId: string
  size: number
  glows?: boolean
}

/** Plays this book, loading it first if another one is loaded. */
export function PlayButton({ bookId, size, glows }: Props) {
  const colors = useColors()
  const playing = useStore(player.state, (now) => now?.book.id === bookId && now.playing)
  return (
    <Touch
      shrinks
      label={playing ? 'Pause' : 'Play'}
      style={[styles.centered, styles.target]}
      onPress={() => {
        if (playing) player.pause()
        else inBackground(player.open(bookId, { play: true }), 'Could not open this book')
        haptics.light()
      }}
    >
      <View
        style={[
          styles.centered,
          { width: size, height: size, backgroundColor: colors.accent },
          glows && { boxShadow: `0 8px 28px ${faded(colors.accent, 0.42)}` },
        ]}
      >
        <Icon
          name={playing ? 'pause' : 'play-arrow'}
          size={Math.round(size * 0.56)}
          color="#ffffff"
        />
        {playing && <Waiting />}
      </View>
    </Touch>
  )
}

const Waiting = () => usePlayer('buffering') && <Ring />

function Ring() {
  const { accent } = useColors()
  const still = useReducedMotion()
  const [isDue, setIsDue] = useState(false)
  useEffect(() => {
    const timer = setTimeout(() => setIsDue(true), RING_DELAY_MS)
    return () => clearTimeout(timer)
  }, [])
  if (!isDue) return null
  return (
    <Animated.View
      style={[
        styles.ring,
        { borderColor: faded(accent, 0.2), borderTopColor: accent },
        !still && {
          animationName: SPIN,
          animationDuration: SPIN_MS,
          animationIterationCount: 'infinite',
          animationTimingFunction: 'linear',
        },
      ]}
    />
  )
}

const styles = StyleSheet.create({
  centered: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
  target: { minWidth: TARGET_DP, minHeight: TARGET_DP },
  ring: {
    position: 'absolute',
    inset: -RING_GAP_DP,
    pointerEvents: 'none',
    borderRadius: radius.pill,
    borderWidth: 2,
  },
})

import { Image } from 'expo-image'
import { LinearGradient } from 'expo-linear-gradient'
import { useDeferredValue } from 'react'
import { StyleSheet, View } from 'react-native'
import Animated, { useReducedMotion } from 'react-native-reanimated'
import { useCoverUri } from '@/library/BookCover'
import type { Book } from '@/library/model'
import { hueOf } from '@/ui/Cover'
import { Halo } from '@/ui/Halo'
import { durationsMs } from '@/ui/motion'
import { useColors } from '@/ui/theme'
import { faded } from '@/ui/tokens'
import { usePlayer } from './usePlayer'

const BREATH = { from: { opacity: 1 }, to: { opacity: 0.72 } }

export function Backdrop({ book }: { book: Book }) {
  const { page } = useColors()
  const uri = useCoverUri(book)
  return (
    <View aria-hidden style={styles.backdrop}>
      {uri ? (
        <>
          <Image source={{ uri }} alt="" blurRadius={40} style={styles.picture} />
          <LinearGradient
            colors={[faded(page, 0.18), faded(page, 0.5), page]}
            locations={[0, 0.62, 1]}
            style={StyleSheet.absoluteFill}
          />
        </>
      ) : (
        <BreathingHalo hue={hueOf(book.id)} />
      )}
    </View>
  )
}

function BreathingHalo({ hue }: { hue: string }) {
  const playing = useDeferredValue(usePlayer('playing'))
  return (
    <Animated.View
      style={[
        StyleSheet.absoluteFill,
        !useReducedMotion() && {
          animationName: BREATH,
          animationDuration: durationsMs.breath,
          animationDirection: 'alternate',
          animationIterationCount: 'infinite',
          animationTimingFunction: 'ease-in-out',
          animationPlayState: playing ? 'running' : 'paused',
        },
      ]}
    >
      <Halo hue={hue} height="100%" />
    </Animated.View>
  )
}

const styles = StyleSheet.create({
  // It ends above the scrubber, where the small coloured text begins.
  backdrop: {
    position: 'absolute',
    inset: 0,
    bottom: '28%',
    overflow: 'hidden',
    pointerEvents: 'none',
  },
  // At this opacity the header stays readable over a white cover, or a black one in the light theme.
  picture: { position: 'absolute', inset: -60, opacity: 0.4 },
})

import { useDeferredValue, useState, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import Animated, { useReducedMotion } from 'react-native-reanimated'
import { BookCover } from '@/library/BookCover'
import type { Book } from '@/library/model'
import { durationsMs } from '@/ui/motion'
import { radius, space } from '@/ui/tokens'
import { usePlayer } from './usePlayer'

const COVER_DP = { min: 96, max: 440 }
const PAUSED_SCALE = 0.96

/** The cover, as large as the spare room allows. */
export function CoverStage({ book }: { book: Book }) {
  const [size, setSize] = useState(0)
  return (
    <View
      style={styles.stage}
      onLayout={({ nativeEvent: { layout } }) =>
        setSize(Math.floor(Math.min(layout.width, layout.height, COVER_DP.max)))
      }
    >
      {size > 0 && (
        <Raised>
          <BookCover book={book} size={size} />
        </Raised>
      )}
    </View>
  )
}

/** Draws back a little while paused. */
function Raised({ children }: { children: ReactNode }) {
  const playing = useDeferredValue(usePlayer('playing'))
  const scale = useReducedMotion() || playing ? 1 : PAUSED_SCALE
  return (
    <Animated.View
      style={[
        styles.cover,
        {
          transform: [{ scale }],
          transitionProperty: 'transform',
          transitionDuration: durationsMs.slow,
        },
      ]}
    >
      {children}
    </Animated.View>
  )
}

const styles = StyleSheet.create({
  stage: {
    flex: 1,
    minHeight: COVER_DP.min,
    alignItems: 'center',
    justifyContent: 'center',
    marginTop: space.md,
    marginHorizontal: space.sm,
  },
  cover: { position: 'absolute', borderRadius: radius.cover, boxShadow: '0 14px 36px #00000052' },
})

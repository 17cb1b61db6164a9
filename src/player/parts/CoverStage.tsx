import { useState } from 'react'
import { StyleSheet, View } from 'react-native'
import Animated, { useReducedMotion } from 'react-native-reanimated'
import { BookCover } from '@/library/BookCover'
import type { Book } from '@/library/model'
import { durationsMs } from '@/ui/motion'
import { radius, space } from '@/ui/tokens'

const COVER_DP = { min: 96, max: 440 }
const PAUSED_SCALE = 0.96

/** The cover, as large as the spare room allows. It draws back a little while paused. */
export function CoverStage({ book, playing }: { book: Book; playing: boolean }) {
  const [size, setSize] = useState(0)
  const scale = useReducedMotion() || playing ? 1 : PAUSED_SCALE
  return (
    <View
      style={styles.stage}
      onLayout={({ nativeEvent: { layout } }) =>
        setSize(Math.floor(Math.min(layout.width, layout.height, COVER_DP.max)))
      }
    >
      {size > 0 && (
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
          <BookCover book={book} size={size} />
        </Animated.View>
      )}
    </View>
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

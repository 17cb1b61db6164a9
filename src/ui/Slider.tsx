import { View, type StyleProp, type ViewStyle } from 'react-native'
import { GestureDetector } from 'react-native-gesture-handler'
import { themedStyles } from './theme'
import { radius, TARGET_DP } from './tokens'
import { useSliding, type SlidingOptions } from './useSliding'

const THUMB_DP = 20

export function Slider({ style, ...options }: SlidingOptions & { style?: StyleProp<ViewStyle> }) {
  const styles = useStyles()
  const { gesture, fraction, trackProps } = useSliding({ ...options, insetDp: THUMB_DP / 2 })
  const reach = `${fraction * 100}%` as const
  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View {...trackProps} style={[styles.target, style]}>
        <View style={[styles.track, options.reversed && styles.mirrored]}>
          <View style={[styles.fill, { width: reach }]} />
          <View style={[styles.thumb, { left: reach }]} />
        </View>
      </View>
    </GestureDetector>
  )
}

const useStyles = themedStyles((colors) => ({
  target: { height: TARGET_DP, justifyContent: 'center', paddingHorizontal: THUMB_DP / 2 },
  track: { height: 6, borderRadius: radius.pill, backgroundColor: colors.track },
  mirrored: { transform: [{ scaleX: -1 }] },
  fill: { height: 6, borderRadius: radius.pill, backgroundColor: colors.accent },
  thumb: {
    position: 'absolute',
    top: 3 - THUMB_DP / 2,
    width: THUMB_DP,
    height: THUMB_DP,
    marginLeft: -THUMB_DP / 2,
    borderRadius: radius.pill,
    backgroundColor: colors.accent,
    boxShadow: '0 1px 3px #00000059',
  },
}))

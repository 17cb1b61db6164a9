import { StyleSheet, Text, View, type StyleProp, type ViewStyle } from 'react-native'
import Svg, { G, Path } from 'react-native-svg'
import { useStore } from '@/lib/useStore'
import { haptics } from '@/ui/haptics'
import { useColors } from '@/ui/theme'
import { radius, TARGET_DP } from '@/ui/tokens'
import { Touch } from '@/ui/Touch'
import { faces } from '@/ui/typography'
import { playbackPrefs } from '../playbackPrefs'
import { player } from '../player'

interface Props {
  direction: 1 | -1
  size?: number
  disabled?: boolean
  style?: StyleProp<ViewStyle>
}

/** The arrow is drawn here because the icon font has numerals for only some intervals. */
export function SkipButton({ direction, size = 26, disabled, style }: Props) {
  const seconds = useStore(playbackPrefs, (prefs) => prefs.skipSeconds)
  const { text: color } = useColors()
  return (
    <Touch
      shrinks
      label={`${direction < 0 ? 'Back' : 'Forward'} ${seconds} seconds`}
      disabled={disabled}
      style={[styles.centered, styles.target, style]}
      onPress={() => {
        haptics.light()
        player.skip(direction)
      }}
    >
      <View aria-hidden style={{ marginTop: -size * 0.08 }}>
        <Svg width={size} height={size} viewBox="0 0 24 24">
          <G transform={direction > 0 ? 'translate(24 0) scale(-1 1)' : undefined}>
            <Path d="M12 4.5a9 9 0 1 1-8.7 6.7" stroke={color} strokeWidth={1.9} fill="none" />
            <Path d="M12.6 0.9v7.2L8 4.5z" fill={color} />
          </G>
        </Svg>
        <View style={[StyleSheet.absoluteFill, styles.centered, { paddingTop: size * 0.16 }]}>
          <Text
            allowFontScaling={false}
            style={{ color, fontFamily: faces.bold, fontSize: size * 0.34 }}
          >
            {seconds}
          </Text>
        </View>
      </View>
    </Touch>
  )
}

const styles = StyleSheet.create({
  centered: { alignItems: 'center', justifyContent: 'center' },
  target: { minWidth: TARGET_DP, minHeight: TARGET_DP, borderRadius: radius.pill },
})

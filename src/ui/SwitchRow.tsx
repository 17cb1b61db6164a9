import { View } from 'react-native'
import Animated from 'react-native-reanimated'
import { haptics } from './haptics'
import { durationsMs } from './motion'
import { Row, type RowProps } from './Row'
import { themedStyles } from './theme'
import { radius } from './tokens'

interface Props extends Pick<RowProps, 'title' | 'help' | 'icon' | 'disabled' | 'children'> {
  value: boolean
  onChange(value: boolean): void
}

/** The whole row is the switch. */
export function SwitchRow({ value, onChange, ...row }: Props) {
  const styles = useStyles()
  return (
    <Row
      {...row}
      role="switch"
      label={row.title}
      accessibilityHint={row.help}
      aria-checked={value}
      onPress={() => {
        haptics.tick()
        onChange(!value)
      }}
      trailing={
        <View style={[styles.track, value && styles.trackOn]}>
          <Animated.View
            style={[
              styles.knob,
              value && styles.knobOn,
              { transitionProperty: 'transform', transitionDuration: durationsMs.quick },
            ]}
          />
        </View>
      }
    />
  )
}

const useStyles = themedStyles((colors) => ({
  track: {
    width: 46,
    height: 27,
    padding: 2,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.hint,
    backgroundColor: colors.track,
  },
  trackOn: { borderColor: colors.accent, backgroundColor: colors.accent },
  knob: {
    width: 21,
    height: 21,
    borderRadius: radius.pill,
    backgroundColor: colors.hint,
    transform: [{ translateX: 0 }],
  },
  knobOn: { backgroundColor: '#ffffff', transform: [{ translateX: 19 }] },
}))

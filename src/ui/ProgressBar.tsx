import { View } from 'react-native'
import Animated from 'react-native-reanimated'
import { clamp } from '@/lib/numbers'
import { durationsMs } from './motion'
import { useColors } from './theme'
import { radius, type ColorRole } from './tokens'

interface Props {
  fraction: number
  /** Leave it out where text beside the bar says the same. */
  label?: string
  height?: number
  color?: ColorRole
}

export function ProgressBar({ fraction, label, height = 4, color = 'accent' }: Props) {
  const colors = useColors()
  const percent = clamp(fraction, 0, 1) * 100
  return (
    <View
      {...(label && {
        accessible: true,
        role: 'progressbar',
        'aria-label': label,
        'aria-valuemin': 0,
        'aria-valuemax': 100,
        'aria-valuenow': Math.floor(percent),
      })}
      style={{
        height,
        overflow: 'hidden',
        borderRadius: radius.pill,
        backgroundColor: colors.track,
      }}
    >
      <Animated.View
        style={{
          height,
          width: `${percent}%`,
          backgroundColor: colors[color],
          transitionProperty: 'width',
          transitionDuration: durationsMs.bar,
          transitionTimingFunction: 'ease-out',
        }}
      />
    </View>
  )
}

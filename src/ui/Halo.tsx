import { LinearGradient } from 'expo-linear-gradient'
import type { DimensionValue } from 'react-native'
import { faded } from './tokens'

/** A #rrggbb hue that fades down from the top of the screen. */
export function Halo({ hue, height = 320 }: { hue: string; height?: DimensionValue }) {
  return (
    <LinearGradient
      colors={[faded(hue, 0.34), faded(hue, 0.14), faded(hue, 0)]}
      locations={[0, 0.4, 1]}
      style={{ position: 'absolute', top: 0, left: 0, right: 0, height, pointerEvents: 'none' }}
    />
  )
}

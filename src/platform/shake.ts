import { Accelerometer } from 'expo-sensors'
import type { WatchAcceleration } from './shake.types'

const SAMPLE_INTERVAL_MS = 50

export const watchAcceleration: WatchAcceleration = (listener) => {
  Accelerometer.setUpdateInterval(SAMPLE_INTERVAL_MS)
  const subscription = Accelerometer.addListener(({ x, y, z }) => listener(Math.hypot(x, y, z)))
  return () => subscription.remove()
}

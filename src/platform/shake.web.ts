import type { WatchAcceleration } from './shake.types'

const GRAVITY_M_PER_S2 = 9.81

// The browser side of expo-sensors reports tilt, not acceleration.
export const watchAcceleration: WatchAcceleration = (listener) => {
  const report = ({ accelerationIncludingGravity: axes }: DeviceMotionEvent) =>
    listener(Math.hypot(axes?.x ?? 0, axes?.y ?? 0, axes?.z ?? 0) / GRAVITY_M_PER_S2)
  window.addEventListener('devicemotion', report)
  return () => window.removeEventListener('devicemotion', report)
}

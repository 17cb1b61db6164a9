import * as Haptics from 'expo-haptics'

const { Light, Medium, Heavy } = Haptics.ImpactFeedbackStyle
const { Success, Warning } = Haptics.NotificationFeedbackType

// A device without a motor refuses, and that is no matter for the user.
const quietly = (feedback: () => Promise<void>) => () => void Promise.allSettled([feedback()])

export const haptics = {
  light: quietly(() => Haptics.impactAsync(Light)),
  medium: quietly(() => Haptics.impactAsync(Medium)),
  heavy: quietly(() => Haptics.impactAsync(Heavy)),
  tick: quietly(() => Haptics.selectionAsync()),
  success: quietly(() => Haptics.notificationAsync(Success)),
  warning: quietly(() => Haptics.notificationAsync(Warning)),
}

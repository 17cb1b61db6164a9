import type { GestureResponderEvent } from 'react-native'

/** Whether a press follows the last one at once and in the same spot. Call it for every press. */
export type IsSecondTap = (press: GestureResponderEvent) => boolean

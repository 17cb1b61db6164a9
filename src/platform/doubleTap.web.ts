import type { IsSecondTap } from './doubleTap.types'

export const isSecondTap: IsSecondTap = ({ nativeEvent }) =>
  nativeEvent instanceof MouseEvent && nativeEvent.detail > 1

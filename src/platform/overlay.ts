import { BackHandler, Keyboard } from 'react-native'
import type { OverlayControl } from './overlay.types'

export const overlay: OverlayControl = {
  onDismissRequest(dismiss) {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      dismiss()
      return true
    })
    return () => subscription.remove()
  },
  // A screen reader moves by itself once the view behind is hidden.
  keepFocus: () => () => {},
  takeFocus: (view) => void (view && Keyboard.dismiss()),
  coveredProps: { 'aria-hidden': true },
}

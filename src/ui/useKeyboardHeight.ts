import { useSyncExternalStore } from 'react'
import { Keyboard } from 'react-native'

function subscribe(onChange: () => void) {
  const listeners = (['keyboardDidShow', 'keyboardDidHide'] as const).map((event) =>
    Keyboard.addListener(event, onChange),
  )
  return () => listeners.forEach((listener) => listener.remove())
}

/** How much of the screen the keyboard covers, in dp. A browser reports none. */
export const useKeyboardHeight = () =>
  useSyncExternalStore(subscribe, () => (Keyboard.isVisible() && Keyboard.metrics()?.height) || 0)

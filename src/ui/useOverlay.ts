import { useEffect, useEffectEvent } from 'react'
import { createStore } from '@/lib/store'
import { overlay } from '@/platform/overlay'

/** How many sheets and dialogs cover the screen. */
export const openOverlays = createStore(0)

/** While the calling component is mounted, it covers the screen and Back or Escape dismisses it. */
export function useOverlay(onDismiss: () => void) {
  const dismiss = useEffectEvent(onDismiss)
  useEffect(() => {
    const returnFocus = overlay.keepFocus()
    const stopListening = overlay.onDismissRequest(() => dismiss())
    openOverlays.set(openOverlays.get() + 1)
    return () => {
      openOverlays.set(openOverlays.get() - 1)
      stopListening()
      returnFocus()
    }
  }, [])
}

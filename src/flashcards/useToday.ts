import { useSyncExternalStore } from 'react'
import { AppState } from 'react-native'
import { localDay } from './schedule'

const CHECK_EVERY_MS = 60_000

function watchClock(check: () => void) {
  const timer = setInterval(check, CHECK_EVERY_MS)
  const waking = AppState.addEventListener('change', check)
  return () => {
    clearInterval(timer)
    waking.remove()
  }
}

/** The local calendar day, which moves on while a screen stays open overnight. */
export const useToday = () => useSyncExternalStore(watchClock, () => localDay(new Date()))

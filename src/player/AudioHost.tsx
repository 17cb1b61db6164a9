import { useEffect } from 'react'
import { AppState } from 'react-native'
import { inBackground } from '@/lib/failure'
import { formatClock } from '@/lib/format'
import { files } from '@/platform/files'
import { watchAcceleration } from '@/platform/shake'
import { watchShortcuts } from '@/platform/shortcuts'
import { haptics } from '@/ui/haptics'
import { showToast } from '@/ui/toast'
import { announceFailures } from './announceFailures'
import { systemClock } from './clock'
import { keepLockScreen } from './lockScreen'
import { playbackPrefs } from './playbackPrefs'
import { audioEngine, player } from './player'
import { shakeToExtend } from './shakeToExtend'
import { EXTENSION_MINUTES } from './sleep'

let isConnected = false

/** Never undone: Android unmounts the app when it is swiped away, while the book plays on. */
function connect() {
  if (isConnected) return
  isConnected = true
  AppState.addEventListener('change', player.checkpoint)
  announceFailures()
  keepLockScreen({
    state: player.state,
    prefs: playbackPrefs,
    uriOf: files.uriOf,
    show: (nowPlaying) => audioEngine().showNowPlaying(nowPlaying),
  })
  shakeToExtend({
    player,
    prefs: playbackPrefs,
    clock: systemClock,
    watchAcceleration,
    onExtended() {
      haptics.heavy()
      showToast({ message: `${EXTENSION_MINUTES} minutes added to the sleep timer` })
    },
  })
  player.bigJumps.subscribe(({ toMs, undo }) =>
    showToast({
      message: `Jumped to ${formatClock(toMs)}`,
      action: { title: 'Undo', onPress: undo },
    }),
  )
  watchShortcuts({ k: player.toggle, j: () => player.skip(-1), l: () => player.skip(1) })
  inBackground(player.restore(), 'Could not open your last book')
}

/** Joins the player to the system. Mount it once, outside every error boundary. */
export function AudioHost() {
  useEffect(connect, [])
  return null
}

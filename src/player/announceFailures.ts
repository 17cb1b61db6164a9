import { unattendedFailures } from '@/lib/failure'
import { player } from './player'

let panelsInFront = 0

/** For as long as a Player is in front, it shows the failure itself. Returns the undo. */
export function showFailuresInPlace() {
  panelsInFront++
  return () => void panelsInFront--
}

/** A failure of a book that was only loaded ahead waits on the Player until Play is pressed. */
export function announceFailures() {
  let wasPlaying = false
  return player.state.subscribe(() => {
    const { failure, playing = false } = player.state.get() ?? {}
    if (failure && wasPlaying && panelsInFront === 0) unattendedFailures.emit(failure)
    wasPlaying = playing
  })
}

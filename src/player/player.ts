import { unattendedFailures } from '@/lib/failure'
import { books, readContents } from '@/library/books'
import { createAudioEngine } from '@/platform/audio'
import type { AudioEngine } from '@/platform/audio.types'
import { addressesOf } from './addresses'
import { systemClock } from './clock'
import { createPlayer } from './createPlayer'
import { playbackPrefs } from './playbackPrefs'
import { playbackStates } from './playbackStates'

let engine: AudioEngine | undefined

export const audioEngine = () => (engine ??= createAudioEngine())

export const player = createPlayer({
  engine: audioEngine,
  clock: systemClock,
  prefs: playbackPrefs,
  books,
  states: playbackStates,
  readContents,
  addressesOf,
  onFailure: unattendedFailures.emit,
})

import {
  createAudioPlayer,
  setAudioModeAsync,
  type AudioStatus,
  type PitchCorrectionQuality,
} from 'expo-audio'
import { inBackground } from '@/lib/failure'
import { createSignal } from '@/lib/store'
import type { AudioEngine, EngineStatus } from './audio.types'

const END_SLACK_SECONDS = 0.05

export interface EngineTuning {
  statusIntervalMs: number
  pitchQuality: PitchCorrectionQuality
}

function saysEnded({ didJustFinish, playbackState, duration, currentTime }: AudioStatus) {
  // Only iOS, where a seek to the end raises no event, is judged by its clock. The other engines
  // play on past a length that they guessed too short.
  const isAtEnd = duration > 0 && Math.abs(duration - currentTime) <= END_SLACK_SECONDS
  return didJustFinish || playbackState === 'ended' || (playbackState === 'readyToPlay' && isAtEnd)
}

/** One expo-audio player whose source is replaced, so the lock screen lasts across files. */
export function createExpoEngine({ statusIntervalMs, pitchQuality }: EngineTuning): AudioEngine {
  inBackground(
    setAudioModeAsync({
      playsInSilentMode: true,
      shouldPlayInBackground: true,
      interruptionMode: 'doNotMixPersistent',
    }),
    'Could not turn on background play',
  )
  const player = createAudioPlayer(null, {
    updateInterval: statusIntervalMs,
    // Audio focus that is given up between two files cannot be had back in the background.
    keepAudioSessionActive: true,
  })
  const statuses = createSignal<EngineStatus>()
  let rate = 1
  let volume = 1
  let lockScreenSkipSeconds: number | undefined
  // iOS tells of a file's end in one event, and its current status never does.
  let finished = false

  function motionOf(status: AudioStatus): EngineStatus['motion'] {
    // While Android buffers, `playing` repeats its last value.
    if (status.playbackState === 'buffering') return 'waiting'
    if (status.playing) return 'playing'
    return player.paused ? 'paused' : 'waiting'
  }

  function translate(status: AudioStatus, loaded: boolean): EngineStatus {
    const motion = motionOf(status)
    return {
      loaded,
      motion,
      positionMs: Math.round(status.currentTime * 1000),
      durationMs: Math.round(status.duration * 1000),
      rate: Math.round(status.playbackRate * 100) / 100,
      ended: motion !== 'playing' && (finished || saysEnded(status)),
      error: status.mediaServicesDidReset
        ? 'The system reset its audio'
        : status.error || undefined,
    }
  }

  player.addListener('playbackStatusUpdate', (status) => {
    if (status.didJustFinish) finished = player.paused && player.currentTime > 0
    else if (status.playing) finished = false
    statuses.emit(translate(status, status.isLoaded))
  })

  function replace(source: Parameters<typeof player.replace>[0]) {
    finished = false
    // A player that is playing would start the new file at 0 by itself.
    player.pause()
    player.replace(source)
  }

  return {
    load(address) {
      replace(address)
      // The browser makes a new element for each file, and iOS keeps pitch for each item.
      player.setPlaybackRate(rate, pitchQuality)
      player.volume = volume
    },
    unload: () => replace(null),
    play: () => player.play(),
    pause: () => player.pause(),
    async seek(positionMs) {
      // Without tolerances iOS lands wherever is cheapest.
      await player.seekTo(positionMs / 1000, 0, 0)
      finished = false
    },
    setRate(next) {
      rate = next
      player.setPlaybackRate(rate, pitchQuality)
      // While iOS waits for data it only notes a new rate, for the next play.
      if (!player.paused && !player.playing) player.play()
    },
    setVolume(next) {
      if (next !== volume) player.volume = volume = next
    },
    read() {
      const status = player.currentStatus
      // The browser's status always says loaded; Android's property says not once a file ends.
      return translate(status, player.isLoaded || status.playbackState === 'ended')
    },
    onStatus: statuses.subscribe,
    showNowPlaying(nowPlaying) {
      const skipSeconds = nowPlaying?.skipSeconds
      const metadata = nowPlaying && {
        title: nowPlaying.chapter,
        artist: [nowPlaying.title, nowPlaying.author].filter(Boolean).join(' · '),
        albumTitle: nowPlaying.title,
        artworkUrl: nowPlaying.coverUri,
      }
      if (!metadata) player.clearLockScreenControls()
      // Activating again makes Android tear down its media session.
      else if (skipSeconds === lockScreenSkipSeconds) player.updateLockScreenMetadata(metadata)
      else {
        player.setActiveForLockScreen(true, metadata, {
          showSeekBackward: true,
          showSeekForward: true,
          seekBackwardIntervalSeconds: skipSeconds,
          seekForwardIntervalSeconds: skipSeconds,
          // Left unsaid, iOS takes a file that is still loading for a live stream.
          isLiveStream: false,
        })
      }
      lockScreenSkipSeconds = skipSeconds
    },
  }
}

import type { Unsubscribe } from '@/lib/store'

export interface AudioAddress {
  uri: string
  /** Phones send these; a browser cannot. */
  headers?: Record<string, string>
}

export interface EngineStatus {
  loaded: boolean
  /** `waiting` is a wait for data, and says nothing of what the listener wants. */
  motion: 'playing' | 'waiting' | 'paused'
  /** Within the loaded file. */
  positionMs: number
  /** The engine's own figure, which may be a guess; 0 while unknown. */
  durationMs: number
  rate: number
  ended: boolean
  error?: string
}

export interface NowPlaying {
  title: string
  author: string
  chapter: string
  coverUri?: string
  skipSeconds: number
}

/** Plays one file at a time. The lock screen, a headset and calls act on it without asking. */
export interface AudioEngine {
  /** Leaves the engine paused at 0, with its rate and volume kept. */
  load(address: AudioAddress): void
  unload(): void
  play(): void
  pause(): void
  /** Once this resolves, `read` tells where the seek landed. */
  seek(positionMs: number): Promise<void>
  setRate(rate: number): void
  setVolume(volume: number): void
  /** The present state. On Android it waits for the main thread, so it is not for every tick. */
  read(): EngineStatus
  /** Several a second while playing, with the screen off too. One may be stale on arrival. */
  onStatus(listener: (status: EngineStatus) => void): Unsubscribe
  /** Shows the lock-screen controls, or with nothing removes them. */
  showNowPlaying(nowPlaying: NowPlaying | undefined): void
}

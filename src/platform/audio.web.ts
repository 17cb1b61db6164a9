import { createExpoEngine } from './audioEngine'

// The browser reports four times a second at most, and keeps pitch only with "high".
export const createAudioEngine = () =>
  createExpoEngine({ statusIntervalMs: 50, pitchQuality: 'high' })

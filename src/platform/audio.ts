import { createExpoEngine } from './audioEngine'

// On iOS "medium" is the time-domain algorithm, which is the one made for speech.
export const createAudioEngine = () =>
  createExpoEngine({ statusIntervalMs: 250, pitchQuality: 'medium' })

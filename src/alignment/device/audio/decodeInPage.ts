import { Failure } from '@/lib/failure'
import { SAMPLE_RATE_HZ } from '../../aligner/types'
import type { Decode } from './bookAudio'

let context: OfflineAudioContext | undefined

/** The browser decodes and resamples on a thread of its own. Workers cannot ask it to. */
export const decodeInPage: Decode = async (bytes) => {
  context ??= new OfflineAudioContext(1, 1, SAMPLE_RATE_HZ)
  const sound = await context.decodeAudioData(bytes.buffer).catch(() => {
    throw new Failure('it is damaged, or this device has no decoder for it')
  })
  const mixed = sound.getChannelData(0)
  for (let channel = 1; channel < sound.numberOfChannels; channel++) {
    const samples = sound.getChannelData(channel)
    const share = 1 / (channel + 1)
    for (let index = 0; index < mixed.length; index++) {
      mixed[index] += (samples[index] - mixed[index]) * share
    }
  }
  return mixed
}

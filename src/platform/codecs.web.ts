import type { CanDecode } from './codecs.types'

export const canDecode: CanDecode = (codec) =>
  document
    .createElement('audio')
    .canPlayType(codec === 'mp3' ? 'audio/mpeg' : `audio/mp4; codecs="${codec}"`) !== ''

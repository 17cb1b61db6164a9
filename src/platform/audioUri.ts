import { files } from '@/platform/files'
import type { AudioUriOf } from './audioUri.types'

export const audioUriOf: AudioUriOf = (path) => files.uriOf(path)

import { Platform } from 'react-native'
import type { CanDecode } from './codecs.types'

const EVERYWHERE = /^(mp3|mp4a)/
/** Android's decoders for these are up to each maker. */
const ON_IOS = /^(alac|ac-3|ec-3|fLaC)$/

export const canDecode: CanDecode = (codec) =>
  EVERYWHERE.test(codec) || (Platform.OS === 'ios' && ON_IOS.test(codec))

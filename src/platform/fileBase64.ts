import { File } from 'expo-file-system'
import type { FileBase64 } from './fileBase64.types'

export const fileBase64: FileBase64 = (uri) => new File(uri).base64()

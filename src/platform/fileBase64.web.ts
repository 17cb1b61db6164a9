import { toBase64 } from '@/lib/base64'
import type { FileBase64 } from './fileBase64.types'

export const fileBase64: FileBase64 = async (uri) => {
  const response = await fetch(uri)
  if (!response.ok) throw new Error(`${uri} gave status ${response.status}`)
  return toBase64(new Uint8Array(await response.arrayBuffer()))
}

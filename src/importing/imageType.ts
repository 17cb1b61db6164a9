import { toBase64 } from '@/lib/base64'
import { Failure } from '@/lib/failure'

const SIGNATURES = {
  jpg: /^\xff\xd8\xff/,
  png: /^\x89PNG/,
  gif: /^GIF8/,
  webp: /^RIFF[^]{4}WEBP/,
  bmp: /^BM/,
  avif: /^[^]{4}ftypavif/,
  heic: /^[^]{4}ftyp(hei[cx]|mif1)/,
}

const IMAGE_SIGNATURE_BYTES = 12

/** The extension that fits a picture's first bytes. Tags and file names often state another. */
export function imageTypeOf(bytes: Uint8Array): string | undefined {
  const start = String.fromCharCode(...bytes.subarray(0, IMAGE_SIGNATURE_BYTES))
  return Object.entries(SIGNATURES).find(([, signature]) => signature.test(start))?.[0]
}

/** Shows a picture from memory, where nothing is stored until the user says so. */
export const pictureUri = (bytes: Uint8Array) =>
  `data:image/${imageTypeOf(bytes)};base64,${toBase64(bytes)}`

export const notAPicture = () =>
  new Failure('This file is not a picture', 'Choose a JPEG, PNG or WebP image.')

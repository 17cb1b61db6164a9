/** Well under any engine's limit on the arguments of one call. */
const BYTES_PER_CALL = 8192

export function toBase64(bytes: Uint8Array): string {
  let binary = ''
  for (let start = 0; start < bytes.length; start += BYTES_PER_CALL) {
    const piece = bytes.subarray(start, start + BYTES_PER_CALL)
    binary += Reflect.apply(String.fromCharCode, undefined, piece)
  }
  return btoa(binary)
}

export function fromBase64(base64: string): Uint8Array<ArrayBuffer> {
  const binary = atob(base64)
  const bytes = new Uint8Array(binary.length)
  for (let index = 0; index < bytes.length; index++) bytes[index] = binary.charCodeAt(index)
  return bytes
}

const POLICY = [
  "default-src 'none'",
  "script-src 'unsafe-inline' 'wasm-unsafe-eval'",
  'worker-src blob:',
  'img-src data:',
].join('; ')

/** The empty icon keeps Android's web view from asking for one. */
export const hiddenPageHtml = (script: string) =>
  `<!doctype html><meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="${POLICY}">
<link rel="icon" href="data:,">
<script>${script.replace(/<(?=\/script|!--)/gi, '\\x3c')}</script>`

/** Well under any engine's limit on the arguments of one call. */
const BYTES_PER_CALL = 8192

function toBase64(bytes: Uint8Array): string {
  let binary = ''
  for (let start = 0; start < bytes.length; start += BYTES_PER_CALL) {
    const piece = bytes.subarray(start, start + BYTES_PER_CALL)
    binary += Reflect.apply(String.fromCharCode, undefined, piece)
  }
  return btoa(binary)
}

function fromBase64(base64: string): Uint8Array {
  const binary = atob(base64)
  const bytes = new Uint8Array(binary.length)
  for (let index = 0; index < bytes.length; index++) bytes[index] = binary.charCodeAt(index)
  return bytes
}

/** A phone's web view takes only text. */
export const encodeForPage = (message: unknown) =>
  JSON.stringify(message, (_key, value) =>
    value instanceof Uint8Array ? { $base64: toBase64(value) } : value,
  )

export const decodeFromApp = (text: string): unknown =>
  JSON.parse(text, (_key, value) =>
    typeof value?.$base64 === 'string' ? fromBase64(value.$base64) : value,
  )

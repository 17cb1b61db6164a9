import {
  getBOMEncoding,
  legacyHookDecode,
  normalizeEncoding,
  TextDecoder,
} from '@exodus/bytes/encoding-browser.js'

const DECLARATION_BYTES = 1024
const DECLARED_ENCODING = /(?:<\?xml[^>]*encoding=|<meta[^>]*charset=|^@charset )["']?([\w-]+)/i

/** The byte order mark's, else the one that the file declares, else UTF-8. */
function encodingOf(bytes: Uint8Array): string {
  const head = String.fromCharCode(...bytes.subarray(0, DECLARATION_BYTES))
  const label = DECLARED_ENCODING.exec(head)?.[1]
  // An XML declaration with no encoding means UTF-8, whatever an old meta tag says.
  const declared = /^\s*<\?xml(?![^>]*encoding)/.test(head) ? null : normalizeEncoding(label ?? '')
  // A declaration that could be read as ASCII is not in UTF-16, whatever it says.
  return getBOMEncoding(bytes) ?? (declared && !declared.startsWith('utf-16') ? declared : 'utf-8')
}

/** Bytes that the encoding does not have become U+FFFD. */
export const decodeText = (bytes: Uint8Array) => legacyHookDecode(bytes, encodingOf(bytes))

/** Undefined when there are such bytes. */
export function decodeExactly(bytes: Uint8Array): string | undefined {
  try {
    return new TextDecoder(encodingOf(bytes), { fatal: true }).decode(bytes)
  } catch {
    return undefined
  }
}

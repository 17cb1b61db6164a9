import { legacyHookDecode, normalizeEncoding } from '@exodus/bytes/encoding-browser.js'

const DECLARATION_BYTES = 1024
const DECLARED_ENCODING = /(?:<\?xml[^>]*encoding=|<meta[^>]*charset=|^@charset )["']?([\w-]+)/i

/** By the byte order mark, else by the encoding that the file declares, else as UTF-8. */
export function decodeText(bytes: Uint8Array): string {
  const head = String.fromCharCode(...bytes.subarray(0, DECLARATION_BYTES))
  const label = DECLARED_ENCODING.exec(head)?.[1]
  // An XML declaration with no encoding means UTF-8, whatever an old meta tag says.
  const declared = /^\s*<\?xml(?![^>]*encoding)/.test(head) ? null : normalizeEncoding(label ?? '')
  // A declaration that could be read as ASCII is not in UTF-16, whatever it says.
  return legacyHookDecode(bytes, declared && !declared.startsWith('utf-16') ? declared : 'utf-8')
}

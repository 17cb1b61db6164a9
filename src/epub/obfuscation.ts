import { sha1 } from '@noble/hashes/legacy.js'

export type Obfuscation = 'idpf' | 'adobe'

const MASKED_BYTES = { idpf: 1040, adobe: 1024 }
const UUID = /[\da-f]{8}(?:-?[\da-f]{4}){3}-?[\da-f]{12}/i

function keyOf(obfuscation: Obfuscation, identifiers: readonly string[]) {
  if (obfuscation === 'idpf') {
    return sha1(new TextEncoder().encode(identifiers[0].replace(/\s/g, '')))
  }
  const pairs = UUID.exec(identifiers.join(' '))?.[0].match(/[\da-f]{2}/gi) ?? ['0']
  return Uint8Array.from(pairs, (pair) => parseInt(pair, 16))
}

/** A copy of a font with its first bytes unmasked. The book's unique identifier comes first. */
export function unmaskFont(
  font: Uint8Array,
  obfuscation: Obfuscation,
  identifiers: readonly string[],
) {
  const key = keyOf(obfuscation, identifiers)
  const clear = new Uint8Array(font)
  const masked = Math.min(clear.length, MASKED_BYTES[obfuscation])
  for (let at = 0; at < masked; at++) clear[at] ^= key[at % key.length]
  return clear
}

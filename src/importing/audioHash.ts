import { bytesToHex } from '@noble/hashes/utils.js'
import { sha256 } from '@/platform/digest'

export const HASH_BLOCK_BYTES = 4 * 1024 * 1024

/**
 * A book's `audioHash`: the SHA-256 of the joined SHA-256 digests of each 4 MiB block of each file,
 * in play order. Await each `add` before the next, and call `endFile` after each file.
 */
export function createAudioHasher() {
  const digests: Uint8Array[] = []
  let block: Uint8Array | undefined
  let filled = 0

  async function endBlock() {
    if (block && filled > 0) digests.push(await sha256(block.subarray(0, filled)))
    filled = 0
  }

  return {
    /** Takes pieces of any size. Whole blocks are hashed without being copied. */
    async add(bytes: Uint8Array) {
      for (let offset = 0; offset < bytes.length;) {
        const piece = bytes.subarray(offset, offset + HASH_BLOCK_BYTES - filled)
        offset += piece.length
        if (piece.length === HASH_BLOCK_BYTES) {
          digests.push(await sha256(piece))
          continue
        }
        block ??= new Uint8Array(HASH_BLOCK_BYTES)
        block.set(piece, filled)
        filled += piece.length
        if (filled === HASH_BLOCK_BYTES) await endBlock()
      }
    },
    endFile: endBlock,
    /** Lower-case hex. */
    async finish() {
      const joined = new Uint8Array(digests.length * 32)
      digests.forEach((digest, index) => joined.set(digest, index * 32))
      return bytesToHex(await sha256(joined))
    },
  }
}

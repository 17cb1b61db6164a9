import { Inflate } from 'fflate'
import type { ByteSource } from '@/lib/bytes'
import { Failure } from '@/lib/failure'
import { createQueue } from '@/lib/queue'
import { damagedEpub } from '../failures'
import { DEFLATED, LOCAL_HEADER, STORED, viewOf, type ZipEntry } from './format'

const READ_BYTES = 2 ** 20
/** Deflate grows at most 1,032 times, so a lie about the size is caught within 33 MiB. */
const INFLATE_STEP_BYTES = 32 * 1024

const unreadable = ({ name }: ZipEntry) => damagedEpub(`${name} cannot be unpacked.`)

/** The entry's bytes as they lie in the archive. Closing it leaves the archive open. */
export async function openPacked(archive: ByteSource, entry: ZipEntry): Promise<ByteSource> {
  const { headerOffset, packedSize } = entry
  if (headerOffset + LOCAL_HEADER.bytes > archive.size) throw unreadable(entry)
  const header = viewOf(await archive.read(headerOffset, LOCAL_HEADER.bytes))
  const start =
    headerOffset + LOCAL_HEADER.bytes + header.getUint16(26, true) + header.getUint16(28, true)
  if (header.getUint32(0, true) !== LOCAL_HEADER.signature || start + packedSize > archive.size) {
    throw unreadable(entry)
  }
  return {
    size: packedSize,
    read: (offset, length) =>
      archive.read(start + offset, Math.max(0, Math.min(length, packedSize - offset))),
    close() {},
  }
}

/** Gives the next unpacked piece at each call, which may be empty. */
function createUnpacker(packed: ByteSource, entry: ZipEntry) {
  let input: Uint8Array = new Uint8Array(0)
  let output: Uint8Array = input
  let consumed = 0
  let produced = 0
  const inflate = new Inflate((piece) => (output = piece))

  return async () => {
    if (input.length === 0) input = await packed.read(consumed, READ_BYTES)
    const step = input.subarray(0, INFLATE_STEP_BYTES)
    if (step.length === 0) throw unreadable(entry)
    input = input.subarray(step.length)
    consumed += step.length
    try {
      inflate.push(step, consumed === packed.size)
    } catch {
      throw unreadable(entry)
    }
    produced += output.length
    if (produced > entry.size) throw damagedEpub(`${entry.name} is larger than it claims to be.`)
    return output
  }
}

/** Deflate runs forward only, so a read before the current piece starts again. */
function inflatedSource(packed: ByteSource, entry: ZipEntry): ByteSource {
  let unpackNext = createUnpacker(packed, entry)
  let piece: Uint8Array = new Uint8Array(0)
  let pieceStart = 0

  async function read(offset: number, length: number) {
    const bytes = new Uint8Array(Math.max(0, Math.min(length, entry.size - offset)))
    if (offset < pieceStart) {
      unpackNext = createUnpacker(packed, entry)
      piece = new Uint8Array(0)
      pieceStart = 0
    }
    for (let filled = 0; filled < bytes.length;) {
      const from = offset + filled - pieceStart
      if (from < piece.length) {
        const part = piece.subarray(from, from + bytes.length - filled)
        bytes.set(part, filled)
        filled += part.length
      } else {
        const next = await unpackNext()
        pieceStart += piece.length
        piece = next
      }
    }
    return bytes
  }

  const inTurn = createQueue()
  return {
    size: entry.size,
    read: (offset, length) => inTurn(() => read(offset, length)),
    close() {},
  }
}

/** The entry's unpacked bytes, none of them held beyond a read. */
export async function openEntry(archive: ByteSource, entry: ZipEntry): Promise<ByteSource> {
  if (entry.needsPassword) throw new Failure('This EPUB is locked with a password')
  if (entry.method !== STORED && entry.method !== DEFLATED) {
    throw damagedEpub(`${entry.name} is packed by a method that EPUB does not allow.`)
  }
  const packed = await openPacked(archive, entry)
  if (entry.method === DEFLATED) return inflatedSource(packed, entry)
  if (packed.size !== entry.size) throw unreadable(entry)
  return packed
}

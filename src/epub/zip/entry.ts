import { Z_NO_FLUSH, Z_OK, Z_STREAM_END, zlibInflate, zlibInflateInit2, ZStream } from 'pako'
import type { ByteSource } from '@/lib/bytes'
import { Failure } from '@/lib/failure'
import { createQueue } from '@/lib/queue'
import { damagedEpub } from '../failures'
import { DEFLATED, LOCAL_HEADER, STORED, viewOf, type ZipEntry } from './format'

const STEP_BYTES = 256 * 1024
const RAW_DEFLATE_WINDOW_BITS = -15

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

/** Each call unpacks the next bytes into `output` and no further, and gives their count. */
function createUnpacker(packed: ByteSource, entry: ZipEntry) {
  const stream = new ZStream()
  zlibInflateInit2(stream, RAW_DEFLATE_WINDOW_BITS)
  let status: number = Z_OK

  return async (output: Uint8Array<ArrayBuffer>) => {
    Object.assign(stream, { output, next_out: 0, avail_out: output.length })
    while (stream.avail_out > 0 && status !== Z_STREAM_END) {
      if (stream.avail_in === 0) {
        const input = await packed.read(stream.total_in, STEP_BYTES)
        Object.assign(stream, { input, next_in: 0, avail_in: input.length })
      }
      status = zlibInflate(stream, Z_NO_FLUSH)
      if (status !== Z_OK && status !== Z_STREAM_END) throw unreadable(entry)
    }
    return stream.next_out
  }
}

/** Deflate runs forward only, so a read of earlier bytes starts again. */
function inflatedSource(packed: ByteSource, entry: ZipEntry): ByteSource {
  let unpack = createUnpacker(packed, entry)
  let position = 0

  async function next(length: number) {
    const bytes = new Uint8Array(length)
    if ((await unpack(bytes)) < length) throw unreadable(entry)
    position += length
    return bytes
  }

  async function read(offset: number, length: number) {
    if (offset >= entry.size) return new Uint8Array(0)
    if (offset < position) {
      unpack = createUnpacker(packed, entry)
      position = 0
    }
    while (position < offset) await next(Math.min(STEP_BYTES, offset - position))
    const bytes = await next(Math.min(length, entry.size - offset))
    if (position === entry.size && (await unpack(new Uint8Array(1))) > 0) {
      throw damagedEpub(`${entry.name} is larger than it claims to be.`)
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

import type { ByteSource } from '@/lib/bytes'

const WINDOW_BYTES = 16 * 1024

/** Reading past its end throws a RangeError, which is how the readers meet a damaged size. */
export const viewOf = (bytes: Uint8Array) =>
  new DataView(bytes.buffer, bytes.byteOffset, bytes.length)

export const uint64At = (view: DataView, at: number) =>
  view.getUint32(at) * 2 ** 32 + view.getUint32(at + 4)

/** One character a byte, for names and signatures. */
export function charsAt(bytes: Uint8Array, at: number, length: number): string {
  let text = ''
  const end = Math.min(at + length, bytes.length)
  for (let index = at; index < end; index++) text += String.fromCharCode(bytes[index])
  return text
}

/** Damage in a part that a book can do without, such as a tag, costs that part alone. */
export const unlessDamaged = <T>(work: Promise<T>, otherwise: T) =>
  work.catch((error) => (error instanceof RangeError ? otherwise : Promise.reject(error)))

/**
 * Serves small reads that lie close together from one larger read. The file's end is kept apart:
 * it is asked for more than once, and in a packed archive each visit unpacks the whole file.
 */
export function buffered(source: ByteSource): ByteSource {
  let window: { start: number; bytes: Uint8Array } = { start: 0, bytes: new Uint8Array(0) }
  const tailStart = source.size - WINDOW_BYTES
  let tail: Promise<Uint8Array> | undefined
  return {
    size: source.size,
    async read(offset, wanted) {
      const length = Math.min(wanted, source.size - offset)
      if (!(offset >= 0 && length > 0)) return new Uint8Array(0)
      if (length > WINDOW_BYTES) return source.read(offset, length)
      if (tailStart > 0 && offset >= tailStart) {
        tail ??= source.read(tailStart, WINDOW_BYTES)
        return (await tail).subarray(offset - tailStart, offset - tailStart + length)
      }
      if (offset < window.start || offset + length > window.start + window.bytes.length) {
        window = { start: offset, bytes: await source.read(offset, WINDOW_BYTES) }
      }
      return window.bytes.subarray(offset - window.start, offset - window.start + length)
    },
    close: () => source.close(),
  }
}

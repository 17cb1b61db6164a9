import type { ByteSource } from '@/lib/bytes'

/** Fresh buffers would pile up by hundreds of megabytes before the browser collects them. */
async function readInto(blob: Blob, spare: ArrayBuffer) {
  const reader = blob.stream().getReader({ mode: 'byob' })
  let buffer = spare
  let filled = 0
  while (filled < blob.size) {
    // Each further read would leave garbage of its own.
    const rest = new Uint8Array(buffer, filled, blob.size - filled)
    const { value, done } = await reader.read(rest, { min: rest.length })
    if (value) buffer = value.buffer
    if (done) break
    filled += value.length
  }
  return new Uint8Array(buffer, 0, filled)
}

export const blobSource = (blob: Blob): ByteSource => ({
  size: blob.size,
  async read(offset, length, spare) {
    const part = blob.slice(offset, offset + length)
    const fits = spare?.buffer instanceof ArrayBuffer && spare.buffer.byteLength >= part.size
    return fits && 'ReadableStreamBYOBReader' in globalThis
      ? readInto(part, spare.buffer as ArrayBuffer)
      : new Uint8Array(await part.arrayBuffer())
  },
  close() {},
})

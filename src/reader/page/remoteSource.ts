import { fromBase64 } from '@/lib/base64'
import type { ByteSource } from '@/lib/bytes'
import type { Channel } from '../channel'
import { askBytes, giveBytes, MAX_READ_BYTES } from '../messages'

/** Small reads lie close together, and each costs a round trip, so they fetch this much. */
const READ_AHEAD_BYTES = 64 * 1024

/** The EPUB file, read through the screen. The page has no access to files of its own. */
export function remoteSource(channel: Channel, size: number): ByteSource {
  const waiting = new Map<number, (bytes: Uint8Array) => void>()
  let nextId = 0
  let recent: { offset: number; bytes: Uint8Array } = { offset: 0, bytes: new Uint8Array() }

  const close = channel.on(giveBytes, ({ id, base64 }) => {
    waiting.get(id)?.(fromBase64(base64))
    waiting.delete(id)
  })

  const ask = (offset: number, length: number) =>
    new Promise<Uint8Array>((resolve) => {
      waiting.set(nextId, resolve)
      channel.send(askBytes, { id: nextId++, offset, length })
    })

  async function fetchRange(offset: number, length: number) {
    const bytes = new Uint8Array(Math.max(0, Math.min(length, size - offset)))
    for (let done = 0; done < bytes.length; done += MAX_READ_BYTES) {
      bytes.set(await ask(offset + done, Math.min(MAX_READ_BYTES, bytes.length - done)), done)
    }
    return bytes
  }

  return {
    size,
    close,
    async read(offset, length) {
      if (length > READ_AHEAD_BYTES) return fetchRange(offset, length)
      const end = Math.min(size, offset + length)
      if (offset < recent.offset || end > recent.offset + recent.bytes.length) {
        const bytes = await fetchRange(offset, READ_AHEAD_BYTES)
        recent = { offset, bytes }
      }
      return recent.bytes.subarray(offset - recent.offset, end - recent.offset)
    },
  }
}

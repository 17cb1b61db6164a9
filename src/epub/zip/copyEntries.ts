import type { ByteSink, ByteSource } from '@/lib/bytes'
import { openPacked } from './entry'
import { DIRECTORY_END, DIRECTORY_HEADER, LOCAL_HEADER, viewOf, type ZipEntry } from './format'

const COPY_BYTES = 2 ** 20
const VERSION_NEEDED = 20
const UTF8_NAMES_FLAG = 0x800
const FIRST_OF_JANUARY_1980 = 0x21

function record(kind: { signature: number; bytes: number }, name = new Uint8Array(0)) {
  const bytes = new Uint8Array(kind.bytes + name.length)
  bytes.set(name, kind.bytes)
  const view = viewOf(bytes)
  view.setUint32(0, kind.signature, true)
  return { bytes, view }
}

/** The fields that both of an entry's headers have, from `at` on. */
function describe(view: DataView, at: number, entry: ZipEntry, name: Uint8Array) {
  view.setUint16(at, VERSION_NEEDED, true)
  view.setUint16(at + 2, UTF8_NAMES_FLAG, true)
  view.setUint16(at + 4, entry.method, true)
  view.setUint16(at + 8, FIRST_OF_JANUARY_1980, true)
  view.setUint32(at + 10, entry.crc, true)
  view.setUint32(at + 14, entry.packedSize, true)
  view.setUint32(at + 18, entry.size, true)
  view.setUint16(at + 22, name.length, true)
}

/** Joins small writes, since each one crosses to native code. */
function createBatcher(sink: Pick<ByteSink, 'write'>) {
  let batch = new Uint8Array(COPY_BYTES)
  let filled = 0
  let total = 0
  async function flush() {
    await sink.write(batch.subarray(0, filled))
    batch = new Uint8Array(COPY_BYTES)
    filled = 0
  }
  async function write(bytes: Uint8Array) {
    if (filled + bytes.length > COPY_BYTES) await flush()
    batch.set(bytes, filled)
    filled += bytes.length
    total += bytes.length
  }
  return { write, flush, offset: () => total }
}

/** Writes a new archive of these entries, still packed. A book's limits keep it short of zip64. */
export async function copyEntries(
  archive: ByteSource,
  entries: readonly ZipEntry[],
  sink: Pick<ByteSink, 'write'>,
) {
  const out = createBatcher(sink)
  const encoder = new TextEncoder()
  const directory: Uint8Array[] = []
  for (const entry of entries) {
    const name = encoder.encode(entry.name)
    const listing = record(DIRECTORY_HEADER, name)
    describe(listing.view, 6, entry, name)
    listing.view.setUint32(42, out.offset(), true)
    directory.push(listing.bytes)

    const header = record(LOCAL_HEADER, name)
    describe(header.view, 4, entry, name)
    await out.write(header.bytes)
    const packed = await openPacked(archive, entry)
    for (let at = 0; at < packed.size; at += COPY_BYTES) {
      await out.write(await packed.read(at, COPY_BYTES))
    }
  }

  const directoryOffset = out.offset()
  for (const listing of directory) await out.write(listing)
  const end = record(DIRECTORY_END)
  end.view.setUint16(8, entries.length, true)
  end.view.setUint16(10, entries.length, true)
  end.view.setUint32(12, out.offset() - directoryOffset, true)
  end.view.setUint32(16, directoryOffset, true)
  await out.write(end.bytes)
  await out.flush()
}

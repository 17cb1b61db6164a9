import type { ByteSource } from '@/lib/bytes'
import { damagedEpub, notAnEpub } from '../failures'
import { checkEntryCount } from '../limits'
import { DIRECTORY_END, DIRECTORY_HEADER, viewOf, type ZipEntry } from './format'

const ZIP64_LOCATOR = { signature: 0x07064b50, bytes: 20 }
const ZIP64_END = { signature: 0x06064b50, bytes: 56 }
const ZIP64_EXTRA_ID = 1
const IN_ZIP64_EXTRA = 0xffffffff
const MAX_COMMENT_BYTES = 0xffff
/** Room for the most entries that a book may have, each with a name of 600 bytes. */
const MAX_DIRECTORY_BYTES = 32 * 2 ** 20

const utf8 = new TextDecoder()

const brokenDirectory = () => damagedEpub('Its list of files cannot be read.')

const uint64At = (view: DataView, at: number) =>
  view.getUint32(at, true) + view.getUint32(at + 4, true) * 2 ** 32

async function whyNoDirectory(source: ByteSource) {
  const head = String.fromCharCode(...(await source.read(0, 68)))
  if (head === '') return notAnEpub('It is empty.')
  if (head.startsWith('PK')) return damagedEpub('Its end is missing. Download or copy it again.')
  if (head.startsWith('%PDF')) return notAnEpub('It is a PDF.')
  if (head.endsWith('BOOKMOBI')) return notAnEpub('It is a Kindle book.')
  return notAnEpub('It is not a zip archive, as every EPUB is.')
}

async function readZip64End(source: ByteSource, offset: number) {
  if (offset + ZIP64_END.bytes > source.size) throw brokenDirectory()
  const end = viewOf(await source.read(offset, ZIP64_END.bytes))
  if (end.getUint32(0, true) !== ZIP64_END.signature) throw brokenDirectory()
  return { count: uint64At(end, 32), size: uint64At(end, 40), offset: uint64At(end, 48), shift: 0 }
}

/** `shift` counts bytes that were put before the archive, which its offsets leave out. */
async function locateDirectory(source: ByteSource) {
  const longestTail = ZIP64_LOCATOR.bytes + DIRECTORY_END.bytes + MAX_COMMENT_BYTES
  const tailOffset = Math.max(0, source.size - longestTail)
  const tail = viewOf(await source.read(tailOffset, source.size - tailOffset))
  for (let at = tail.byteLength - DIRECTORY_END.bytes; at >= 0; at--) {
    if (tail.getUint32(at, true) !== DIRECTORY_END.signature) continue
    const locator = at - ZIP64_LOCATOR.bytes
    if (locator >= 0 && tail.getUint32(locator, true) === ZIP64_LOCATOR.signature) {
      return readZip64End(source, uint64At(tail, locator + 8))
    }
    const size = tail.getUint32(at + 12, true)
    const offset = tailOffset + at - size
    const shift = offset - tail.getUint32(at + 16, true)
    if (shift >= 0) return { count: tail.getUint16(at + 10, true), size, offset, shift }
  }
  throw await whyNoDirectory(source)
}

function applyZip64Extra(entry: ZipEntry, view: DataView, start: number, end: number) {
  for (let at = start; at + 4 <= end; at += 4 + view.getUint16(at + 2, true)) {
    if (view.getUint16(at, true) !== ZIP64_EXTRA_ID) continue
    let value = at + 4
    for (const field of ['size', 'packedSize', 'headerOffset'] as const) {
      if (entry[field] !== IN_ZIP64_EXTRA || value + 8 > end) continue
      entry[field] = uint64At(view, value)
      value += 8
    }
  }
}

/** Every file of the archive, read from the directory at its end alone. */
export async function readZipDirectory(source: ByteSource): Promise<ZipEntry[]> {
  const { count, size, offset, shift } = await locateDirectory(source)
  checkEntryCount(count)
  if (size > MAX_DIRECTORY_BYTES || offset + size > source.size) throw brokenDirectory()
  const bytes = await source.read(offset, size)
  const view = viewOf(bytes)
  const entries: ZipEntry[] = []
  let packedBytes = 0
  for (let at = 0; at + DIRECTORY_HEADER.bytes <= size;) {
    const nameAt = at + DIRECTORY_HEADER.bytes
    const extraAt = nameAt + view.getUint16(at + 28, true)
    const commentAt = extraAt + view.getUint16(at + 30, true)
    if (view.getUint32(at, true) !== DIRECTORY_HEADER.signature || commentAt > size) {
      throw brokenDirectory()
    }
    const entry: ZipEntry = {
      name: utf8.decode(bytes.subarray(nameAt, extraAt)).replace(/\\/g, '/'),
      needsPassword: (view.getUint16(at + 8, true) & 1) === 1,
      method: view.getUint16(at + 10, true),
      crc: view.getUint32(at + 16, true),
      packedSize: view.getUint32(at + 20, true),
      size: view.getUint32(at + 24, true),
      headerOffset: view.getUint32(at + 42, true),
    }
    applyZip64Extra(entry, view, extraAt, commentAt)
    entry.headerOffset += shift
    packedBytes += entry.packedSize
    checkEntryCount(entries.push(entry))
    at = commentAt + view.getUint16(at + 32, true)
  }
  // Entries that share their packed bytes are the other way to build a zip bomb.
  if (packedBytes > source.size) throw damagedEpub('It lists more data than it holds.')
  return entries.filter(({ name }) => !name.endsWith('/'))
}

import type { ByteSource } from '@/lib/bytes'
import { buffered, charsAt, viewOf } from '../binary'
import { listFrames, openTagBody, readId3Header } from './id3Frames'
import { readSeekTable, type SeekTable } from './seekTable'
import { findMp3Stream } from './variableRate'

const OWNER = 'Margent original\0'
const HEADER_BYTES = 10
const TABLE_HEADER_BYTES = 10
/** A tag's size has 28 bits. */
const MAX_TAG_BYTES = 2 ** 28 - 1
const MAX_BASE_STEP = 2 ** 24 - 1

const ascii = (text: string) => [...text].map((letter) => letter.charCodeAt(0))

/** The high part comes first. */
const digits = (value: number, count: number, bits = 8) =>
  Array.from({ length: count }, (_, n) => (value >>> ((count - 1 - n) * bits)) & (2 ** bits - 1))

const frameHeader = (id: string, size: number) => [...ascii(id), ...digits(size, 4), 0, 0]

/** Each step is stored as what it has over the smallest, since a deviation has no sign. */
function stepsOf(points: number[]) {
  let base = MAX_BASE_STEP
  let largest = 0
  for (let index = 1; index < points.length; index++) {
    const step = points[index] - points[index - 1]
    if (step < base) base = step
    if (step > largest) largest = step
  }
  const width = [1, 2, 3].find((bytes) => largest - base < 256 ** bytes) ?? 4
  return { points, base, width }
}

/** The body of an MLLT frame: section 4.7 of ID3v2.3. */
export function encodeSeekTable({ framesBetween, offsets, timesMs }: SeekTable) {
  const [bytes, ms] = [stepsOf(offsets), stepsOf(timesMs)]
  const rowBytes = bytes.width + ms.width
  const body = new Uint8Array(TABLE_HEADER_BYTES + (offsets.length - 1) * rowBytes)
  viewOf(body).setUint16(0, framesBetween)
  body.set([...digits(bytes.base, 3), ...digits(ms.base, 3), bytes.width * 8, ms.width * 8], 2)
  let column = TABLE_HEADER_BYTES
  for (const { points, base, width } of [bytes, ms]) {
    for (let index = 1, at = column; index < points.length; index++, at += rowBytes) {
      const deviation = points[index] - points[index - 1] - base
      for (let n = 0; n < width; n++) body[at + n] = deviation >>> ((width - 1 - n) * 8)
    }
    column += width
  }
  return body
}

/**
 * The pieces to put before a file's own bytes so that Media3 seeks it exactly; none if it already
 * does. They open an ID3v2.3 tag whose last frame takes in all that precedes the file's audio:
 * Media3 reads one tag only, and counts the table from the first frame that it finds after it.
 */
export async function seekTagFor(file: ByteSource): Promise<Uint8Array[]> {
  const source = buffered(file)
  const stream = await findMp3Stream(source)
  const table = stream && (await readSeekTable(source, stream))
  if (!table) return []
  const body = encodeSeekTable(table)
  // Without a length, Media3 takes the table's last point for the end.
  const length = [0, ...ascii(String(table.durationMs))]
  const before = [...frameHeader('TLEN', length.length), ...length]
  before.push(...frameHeader('MLLT', body.length))
  const after = [...frameHeader('PRIV', OWNER.length + stream.start), ...ascii(OWNER)]
  const size = before.length + body.length + after.length + stream.start
  if (size > MAX_TAG_BYTES) return []
  const header = [...ascii('ID3'), 3, 0, 0, ...digits(size, 4, 7)]
  return [Uint8Array.from([...header, ...before]), body, Uint8Array.from(after)]
}

/** The size of the file that a stored copy was made from. */
export async function originalSizeOf(file: ByteSource) {
  const source = buffered(file)
  const tag = await readId3Header(source, 0)
  if (!tag || charsAt(await source.read(HEADER_BYTES, 4), 0, 4) !== 'TLEN') return file.size
  const last = (await listFrames(await openTagBody(source, tag), tag)).frames.at(-1)
  const owner = last?.id === 'PRIV' && (await source.read(last.start, OWNER.length))
  const isOurs = owner && charsAt(owner, 0, OWNER.length) === OWNER
  return isOurs ? file.size - last.start - OWNER.length : file.size
}

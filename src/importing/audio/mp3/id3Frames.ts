import { bytesSource, type ByteSource } from '@/lib/bytes'
import { MAX_CHAPTERS, MAX_COVER_BYTES } from '../../limits'
import { charsAt, viewOf } from '../binary'

const HEADER_BYTES = 10
const TAG = { unsynchronised: 0x80, extended: 0x40, footer: 0x10 }
/** A frame's second flag byte, by version. Compressed and encrypted frames are left out. */
const FLAGS = {
  3: { opaque: 0xc0, grouped: 0x20, unsynchronised: 0, sized: 0 },
  4: { opaque: 0x0c, grouped: 0x40, unsynchronised: 0x02, sized: 0x01 },
}
const MAX_FRAMES = MAX_CHAPTERS * 2
const MAX_UNPACKED_BYTES = MAX_COVER_BYTES + 1024 * 1024
const FRAME_ID = /^[A-Z][A-Z\d]{2}[A-Z\d \0]?$/

export interface Id3Tag {
  version: number
  flags: number
  start: number
  end: number
}

/** A frame's body, which is left in the file until it is asked for. */
export interface Id3Frame {
  id: string
  start: number
  size: number
  unsynchronised: boolean
}

/** Seven bits a byte. A byte with its top bit set shows that a tagger wrote a plain number. */
function safeSizeAt(bytes: Uint8Array, at: number) {
  const plain = viewOf(bytes).getUint32(at)
  if (plain & 0x80808080) return plain
  return (bytes[at] << 21) | (bytes[at + 1] << 14) | (bytes[at + 2] << 7) | bytes[at + 3]
}

export async function readId3Header(source: ByteSource, at: number): Promise<Id3Tag | undefined> {
  const header = await source.read(at, HEADER_BYTES)
  if (header.length < HEADER_BYTES || !/^ID3[\x02-\x04]/.test(charsAt(header, 0, 4)))
    return undefined
  const start = at + HEADER_BYTES
  return { version: header[3], flags: header[5], start, end: start + safeSizeAt(header, 6) }
}

export const endOfTag = ({ version, flags, end }: Id3Tag) =>
  version === 4 && flags & TAG.footer ? end + HEADER_BYTES : end

/** Takes out the zero that a tagger put after each 0xFF, lest it look like audio. */
function resynchronised(bytes: Uint8Array) {
  const plain = new Uint8Array(bytes.length)
  let length = 0
  for (let from = 0; from < bytes.length;) {
    const to = bytes.indexOf(0xff, from) + 1 || bytes.length
    plain.set(bytes.subarray(from, to), length)
    length += to - from
    from = bytes[to] === 0 ? to + 1 : to
  }
  return plain.subarray(0, length)
}

/** Where a tag's frames lie: in the file, or in memory when the whole tag is unsynchronised. */
export async function openTagBody(file: ByteSource, tag: Id3Tag) {
  let body = { source: file, start: tag.start, end: Math.min(tag.end, file.size) }
  if (tag.version < 4 && tag.flags & TAG.unsynchronised) {
    const packed = await file.read(tag.start, Math.min(tag.end - tag.start, MAX_UNPACKED_BYTES))
    const source = bytesSource(resynchronised(packed))
    body = { source, start: 0, end: source.size }
  }
  if (tag.version > 2 && tag.flags & TAG.extended) {
    const lead = await body.source.read(body.start, 4)
    // Some taggers set the flag and write no extended header.
    if (lead.length === 4 && !FRAME_ID.test(charsAt(lead, 0, 4))) {
      body.start += tag.version === 4 ? safeSizeAt(lead, 0) : 4 + viewOf(lead).getUint32(0)
    }
  }
  return body
}

export type TagBody = Awaited<ReturnType<typeof openTagBody>>

async function isFrameBoundary({ source, end }: TagBody, at: number) {
  if (at >= end) return at === end
  const next = await source.read(at, Math.min(HEADER_BYTES, end - at))
  return !next.some(Boolean) || FRAME_ID.test(charsAt(next, 0, 4))
}

/** Version 2.4 counts seven bits a byte and 2.3 eight, but iTunes and others mix them up. */
async function frameSize(body: TagBody, version: number, header: Uint8Array, start: number) {
  if (version === 2) return viewOf(header).getUint32(2) & 0xffffff
  const readings = [viewOf(header).getUint32(4), safeSizeAt(header, 4)]
  const [proper, other] = version === 4 ? readings.reverse() : readings
  if (proper === other || (await isFrameBoundary(body, start + proper))) return proper
  return (await isFrameBoundary(body, start + other)) ? other : proper
}

/** The frames, and where the last of them ends. */
export async function listFrames(body: TagBody, tag: Id3Tag) {
  const { version } = tag
  const [idBytes, headerBytes] = version === 2 ? [3, 6] : [4, HEADER_BYTES]
  const meanings = FLAGS[version === 4 ? 4 : 3]
  const allUnsynchronised = version === 4 && Boolean(tag.flags & TAG.unsynchronised)
  const frames: Id3Frame[] = []
  let at = body.start
  for (let n = 0; at + headerBytes <= body.end && n < MAX_FRAMES; n++) {
    const header = await body.source.read(at, headerBytes)
    const id = charsAt(header, 0, idBytes)
    if (!FRAME_ID.test(id)) break
    const end = at + headerBytes + (await frameSize(body, version, header, at + headerBytes))
    const flags = version === 2 ? 0 : header[9]
    const lead = (flags & meanings.grouped ? 1 : 0) + (flags & meanings.sized ? 4 : 0)
    const start = at + headerBytes + lead
    const size = Math.min(end, body.end) - start
    if (size > 0 && !(flags & meanings.opaque)) {
      const unsynchronised = allUnsynchronised || Boolean(flags & meanings.unsynchronised)
      frames.push({ id: id.replace(/[ \0]$/, ''), start, size, unsynchronised })
    }
    at = end
  }
  return { frames, end: Math.min(at, body.end) }
}

export async function readFrame(source: ByteSource, frame: Id3Frame, most = frame.size) {
  const bytes = await source.read(frame.start, Math.min(frame.size, most))
  return frame.unsynchronised ? resynchronised(bytes) : bytes
}

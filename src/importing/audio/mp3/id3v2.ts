import { bytesSource, type ByteSource } from '@/lib/bytes'
import { MAX_CHAPTERS, tooManyChapters } from '../../limits'
import { viewOf } from '../binary'
import { ordinalOf, type Mark, type Picture, type Tags } from '../facts'
import { decodeAs, decodeMarked, legacyEncodingOf, tidy } from '../tagText'
import { listFrames, openTagBody, readFrame, type Id3Frame, type Id3Tag } from './id3Frames'
import { OVERDRIVE_LABEL, parseOverdriveMarks } from './overdrive'

/** Each frame's id in versions 2.3 and 2.4, then in 2.2. */
const IDS = {
  title: ['TIT2', 'TT2'],
  album: ['TALB', 'TAL'],
  artist: ['TPE1', 'TP1'],
  albumArtist: ['TPE2', 'TP2'],
  track: ['TRCK', 'TRK'],
  disc: ['TPOS', 'TPA'],
  custom: ['TXXX', 'TXX'],
  picture: ['APIC', 'PIC'],
  chapter: ['CHAP'],
}
const TEXT_FIELDS = ['title', 'album', 'artist', 'albumArtist', 'track', 'disc'] as const
const ENCODING = { legacy: 0, markedUtf16: 1, bigUtf16: 2 }
const FRONT_COVER = 3
const MAX_TEXT_BYTES = 4096
const MAX_MARKER_LIST_BYTES = 4 * 1024 * 1024
const MAX_CANDIDATES = 64
const CHAPTER_TIMES_BYTES = 16

const isUtf16 = (encoding: number) =>
  encoding === ENCODING.markedUtf16 || encoding === ENCODING.bigUtf16

/** The values of a text frame, whose first byte names its encoding. */
function valuesOf(frame: Uint8Array, legacyEncoding: string): string[] {
  const bytes = frame.subarray(1)
  if (frame[0] === ENCODING.legacy) return decodeAs(legacyEncoding, bytes).split('\0')
  const unmarkedUtf16 = frame[0] === ENCODING.bigUtf16 ? 'utf-16be' : 'utf-16le'
  return decodeMarked(bytes, isUtf16(frame[0]) ? unmarkedUtf16 : 'utf-8').split('\0')
}

/** The place after the zero that ends the text at `start`. */
function afterText(bytes: Uint8Array, start: number, encoding = ENCODING.legacy) {
  const width = isUtf16(encoding) ? 2 : 1
  let at = start
  while (at < bytes.length && (bytes[at] !== 0 || bytes[at + width - 1] !== 0)) at += width
  return at + width
}

async function findCover(source: ByteSource, tag: Id3Tag, frames: Id3Frame[]) {
  let cover: Picture | undefined
  for (const frame of frames) {
    const lead = await readFrame(source, frame, MAX_TEXT_BYTES)
    const typeAt = tag.version === 2 ? 4 : afterText(lead, 1)
    const imageAt = afterText(lead, typeAt + 1, lead[0])
    if (imageAt >= lead.length) continue
    const picture: Picture = {
      size: frame.size - imageAt,
      read: async (file) =>
        (await readFrame((await openTagBody(file, tag)).source, frame)).subarray(imageAt),
    }
    if (lead[typeAt] === FRONT_COVER) return picture
    cover ??= picture
  }
  return cover
}

/** A chapter's frames are those of a tag: a title, and often a large picture. */
async function readChapter(file: ByteSource, tag: Id3Tag, frame: Id3Frame) {
  const unpacked = frame.unsynchronised && (await readFrame(file, frame, MAX_MARKER_LIST_BYTES))
  const source = unpacked ? bytesSource(unpacked) : file
  const { start, size } = unpacked ? { start: 0, size: unpacked.length } : frame
  const lead = await source.read(start, Math.min(size, 256))
  const timesAt = afterText(lead, 0)
  if (timesAt + CHAPTER_TIMES_BYTES > lead.length) return undefined
  const startMs = viewOf(lead).getUint32(timesAt)
  const body = { source, start: start + timesAt + CHAPTER_TIMES_BYTES, end: start + size }
  const { frames: inner } = await listFrames(body, { ...tag, flags: 0 })
  const title = inner.find(({ id }) => IDS.title.includes(id))
  // Copied, so that the buffer around it can go.
  return { startMs, title: title && (await readFrame(source, title, MAX_TEXT_BYTES)).slice() }
}

async function readOverdriveMarks(source: ByteSource, frames: Id3Frame[]) {
  for (const frame of frames) {
    if (valuesOf(await readFrame(source, frame, 64), 'utf-8')[0] !== OVERDRIVE_LABEL) continue
    const bytes = await readFrame(source, frame, MAX_MARKER_LIST_BYTES)
    return parseOverdriveMarks(
      valuesOf(bytes, legacyEncodingOf([bytes]))
        .slice(1)
        .join(''),
    )
  }
  return []
}

export async function readId3v2(file: ByteSource, tag: Id3Tag) {
  const body = await openTagBody(file, tag)
  const { source } = body
  const { frames, end } = await listFrames(body, tag)
  const framesOf = (field: keyof typeof IDS) => frames.filter(({ id }) => IDS[field].includes(id))

  const texts: (Uint8Array | undefined)[] = []
  for (const field of TEXT_FIELDS) {
    const [frame] = framesOf(field)
    texts.push(frame && (await readFrame(source, frame, MAX_TEXT_BYTES)))
  }
  if (framesOf('chapter').length > MAX_CHAPTERS) throw tooManyChapters()
  const chapters = []
  for (const frame of framesOf('chapter')) {
    const chapter = await readChapter(source, tag, frame)
    if (chapter) chapters.push(chapter)
  }

  const allTexts = [...texts, ...chapters.map((chapter) => chapter.title)]
  const legacyEncoding = legacyEncodingOf(
    allTexts.filter((text): text is Uint8Array => text?.[0] === ENCODING.legacy),
  )
  const textOf = (frame: Uint8Array | undefined) =>
    frame ? valuesOf(frame, legacyEncoding).map(tidy).filter(Boolean) : []
  const [[title], [album], artists, albumArtists, [track], [disc]] = texts.map(textOf)
  const tags: Tags = {
    title,
    album,
    artist: tidy(artists.join(', ')),
    albumArtist: tidy(albumArtists.join(', ')),
    track: ordinalOf(track),
    disc: ordinalOf(disc),
    cover: await findCover(source, tag, framesOf('picture').slice(0, MAX_CANDIDATES)),
  }
  const marks: Mark[] = chapters.map((each) => ({ ...each, title: textOf(each.title)[0] ?? '' }))
  const overdrive = await readOverdriveMarks(source, framesOf('custom').slice(0, MAX_CANDIDATES))
  // Padding follows the frames; in a tag that claims too much, audio does.
  const framesEnd = source === file ? end : tag.end
  return { tags, marks: overdrive.length > marks.length ? overdrive : marks, framesEnd }
}

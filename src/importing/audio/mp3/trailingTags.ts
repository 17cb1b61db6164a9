import type { ByteSource } from '@/lib/bytes'
import { charsAt, unlessDamaged, viewOf } from '../binary'
import { mergeTags, ordinalOf, pictureAt, type Tags } from '../facts'
import { decodeAs, legacyEncodingOf, tidy } from '../tagText'

const ID3V1_BYTES = 128
const APE_FOOTER_BYTES = 32
const APE_HAS_HEADER = 0x80000000
const MAX_APE_ITEMS = 256
const APE_LEAD_BYTES = 2048
const LYRICS_FOOTER = /(\d{6})LYRICS200$/
const LYRICS_FOOTER_BYTES = 15
/** Taggers have stacked these in every order, but not without end. */
const MAX_TRAILERS = 6

function parseId3v1(bytes: Uint8Array): Tags {
  const fields = [3, 33, 63].map((at) => {
    const field = bytes.subarray(at, at + 30)
    return field.subarray(0, field.includes(0) ? field.indexOf(0) : field.length)
  })
  const encoding = legacyEncodingOf(fields)
  const [title, artist, album] = fields.map((field) => tidy(decodeAs(encoding, field)))
  return { title, artist, album, track: (bytes[125] === 0 && bytes[126]) || undefined }
}

async function readApeItems(source: ByteSource, start: number, end: number): Promise<Tags> {
  const texts = new Map<string, string>()
  let cover: Tags['cover']
  for (let at = start, count = 0; at + 10 < end && count < MAX_APE_ITEMS; count++) {
    const lead = await source.read(at, APE_LEAD_BYTES)
    const size = viewOf(lead).getUint32(0, true)
    const valueAt = lead.indexOf(0, 8) + 1
    if (valueAt === 0 || at + valueAt + size > end) break
    const key = charsAt(lead, 8, valueAt - 9).toLowerCase()
    const value = lead.subarray(valueAt, valueAt + size)
    if (key.startsWith('cover art')) {
      const nameBytes = value.indexOf(0) + 1
      const picture = pictureAt(at + valueAt + nameBytes, size - nameBytes)
      if (!cover || key.includes('front')) cover = picture
    } else {
      const values = decodeAs(legacyEncodingOf([value]), value).split('\0')
      texts.set(key, tidy(values.filter(Boolean).join(', ')))
    }
    at += valueAt + size
  }
  return {
    title: texts.get('title'),
    album: texts.get('album'),
    artist: texts.get('artist'),
    albumArtist: texts.get('album artist') ?? texts.get('albumartist'),
    track: ordinalOf(texts.get('track')),
    disc: ordinalOf(texts.get('disc') ?? texts.get('discnumber')),
    cover,
  }
}

/** The APE and ID3v1 tags at the end of a file, and where the audio before them ends. */
export async function readTrailingTags(source: ByteSource, audioStart: number) {
  let end = source.size
  let ape: Tags = {}
  let id3v1: Tags = {}
  for (let count = 0; count < MAX_TRAILERS && end - audioStart >= ID3V1_BYTES; count++) {
    const tail = await source.read(end - ID3V1_BYTES, ID3V1_BYTES)
    const text = charsAt(tail, 0, ID3V1_BYTES)
    const footerAt = ID3V1_BYTES - APE_FOOTER_BYTES
    const lyrics = LYRICS_FOOTER.exec(text)
    let size = 0
    if (text.startsWith('APETAGEX', footerAt)) {
      const footer = viewOf(tail.subarray(footerAt))
      size = footer.getUint32(12, true)
      if (size > end - audioStart) break
      ape = await unlessDamaged(readApeItems(source, end - size, end - APE_FOOTER_BYTES), {})
      if (footer.getUint32(20, true) & APE_HAS_HEADER) size += APE_FOOTER_BYTES
    } else if (lyrics) {
      size = Number(lyrics[1]) + LYRICS_FOOTER_BYTES
    } else if (text.startsWith('TAG')) {
      id3v1 = mergeTags(id3v1, parseId3v1(tail))
      size = ID3V1_BYTES
    }
    if (size === 0 || size > end - audioStart) break
    end -= size
  }
  return { tags: mergeTags(ape, id3v1), end }
}

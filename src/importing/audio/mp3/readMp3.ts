import type { ByteSource } from '@/lib/bytes'
import { CAUSES, mergeTags, Unreadable, type AudioFacts } from '../facts'
import { findFrame } from './frames'
import { endOfTag, readId3Header, type Id3Tag } from './id3Frames'
import { readId3v2 } from './id3v2'
import { readMp3Length } from './length'
import { readTrailingTags } from './trailingTags'

const MAX_LEADING_TAGS = 4
const MAX_BYTES_BEFORE_TAG = 4096
/** How far past its tags a file's first frame may lie. */
const MAX_JUNK_BYTES = 4 * 1024 * 1024

/** A server's blank lines or a tagger's padding may come first. */
async function findTag(source: ByteSource, from: number) {
  const lead = await source.read(from, MAX_BYTES_BEFORE_TAG)
  const start = lead.indexOf('I'.charCodeAt(0))
  const isAfterAudio = lead.subarray(0, start).includes(0xff)
  return start < 0 || isAfterAudio ? undefined : readId3Header(source, from + start)
}

/** A tagger may put its tag in front of an older one. */
export async function readLeadingTags(source: ByteSource) {
  const tags: Id3Tag[] = []
  let end = 0
  for (let tag = await findTag(source, 0); tag; tag = await findTag(source, end)) {
    end = endOfTag(tag)
    if (tags.push(tag) === MAX_LEADING_TAGS) break
  }
  return { tags, end }
}

export async function readMp3(source: ByteSource): Promise<AudioFacts> {
  const leading = await readLeadingTags(source)
  const id3 = []
  for (const tag of leading.tags) id3.push(await readId3v2(source, tag))
  const start = id3.at(-1)?.framesEnd ?? 0
  const { tags, end } = await readTrailingTags(source, start)
  const found = await findFrame(source, start, end, MAX_JUNK_BYTES)
  if (!found && leading.end > source.size) throw new Unreadable(CAUSES.incomplete)
  if (!found) throw new Unreadable(id3.length > 0 ? CAUSES.noAudio : CAUSES.notAudio)
  const stream = { first: found.frame, start: found.offset, end }
  const length = await readMp3Length(source, stream, end < source.size)
  if (length.durationMs === 0) throw new Unreadable(CAUSES.incomplete)
  return {
    format: 'mp3',
    codec: 'mp3',
    ...length,
    tags: mergeTags(...id3.map((each) => each.tags), tags),
    marks: id3.find((each) => each.marks.length > 0)?.marks ?? [],
  }
}

import type { ByteSource } from '@/lib/bytes'
import { MAX_CHAPTERS, tooManyChapters } from '../../limits'
import { uint64At, unlessDamaged, viewOf } from '../binary'
import type { Mark } from '../facts'
import { decodeMarked, legacyEncodingOf, tidy } from '../tagText'
import { bytesOf, type Box } from './boxes'
import { eachRow, firstSamples } from './tables'
import type { Track } from './tracks'

const TEXT_HANDLERS = ['text', 'sbtl']
const MAX_TITLE_BYTES = 1024
const NERO_TICKS_PER_MS = 10_000

type RawMark = { title: Uint8Array; startMs: number }

function decoded(marks: RawMark[]): Mark[] {
  const encoding = legacyEncodingOf(marks.map((mark) => mark.title))
  return marks.map(({ title, startMs }) => ({
    title: tidy(decodeMarked(title, encoding)),
    startMs,
  }))
}

async function readTextTrack(source: ByteSource, track: Track): Promise<Mark[]> {
  if (track.tables.sampleCount > MAX_CHAPTERS) throw tooManyChapters()
  const samples = await firstSamples(source, track.tables, MAX_CHAPTERS)
  const starts: number[] = []
  let ticks = 0
  await eachRow(source, track.tables.times, 0, (page, at) => {
    for (let left = page.getUint32(at); left > 0 && starts.length < samples.length; left--) {
      starts.push((ticks * 1000) / track.ticksPerSecond)
      ticks += page.getUint32(at + 4)
    }
    return starts.length < samples.length
  })
  const marks: RawMark[] = []
  for (const [index, startMs] of starts.entries()) {
    const { offset, size } = samples[index]
    const bytes = await source.read(offset, Math.min(size, MAX_TITLE_BYTES))
    marks.push({ title: bytes.slice(2, 2 + ((bytes[0] << 8) | bytes[1])), startMs })
  }
  return decoded(marks)
}

/** Its count is one byte and wraps round, so the entries are read to the end of the box. */
async function readNeroList(source: ByteSource, list: Box | undefined): Promise<Mark[]> {
  const bytes = await bytesOf(source, list)
  const view = viewOf(bytes)
  const marks: RawMark[] = []
  for (let at = bytes[0] === 0 ? 5 : 9; at + 9 <= bytes.length; at += 9 + bytes[at + 8]) {
    const startMs = uint64At(view, at) / NERO_TICKS_PER_MS
    const title = bytes.subarray(at + 9, at + 9 + bytes[at + 8])
    const isPadding = marks.length > 0 && startMs === 0 && title.length === 0
    if (isPadding) break
    if (marks.push({ title, startMs }) > MAX_CHAPTERS) throw tooManyChapters()
  }
  return decoded(marks)
}

const titledCount = (marks: Mark[]) => marks.filter((mark) => mark.title).length

/** The fuller of the text track and the Nero list. A track of links has the times, not the titles. */
export async function readMp4Marks(source: ByteSource, audio: Track, tracks: Track[], nero?: Box) {
  const lists: Mark[][] = []
  for (const id of new Set(audio.chapterTrackIds)) {
    const track = tracks.find((each) => each.id === id && TEXT_HANDLERS.includes(each.handler))
    if (track?.ticksPerSecond) lists.push(await unlessDamaged(readTextTrack(source, track), []))
  }
  lists.push(await unlessDamaged(readNeroList(source, nero), []))
  const isFuller = (list: Mark[], than: Mark[]) =>
    (titledCount(list) - titledCount(than) || list.length - than.length) > 0
  return lists.reduce((best, list) => (isFuller(list, best) ? list : best))
}

import { charsAt, uint64At } from '@/importing/audio/binary'
import { bytesOf, childOf, fieldsOf, named, type Box } from '@/importing/audio/mp4/boxes'
import { readItems } from '@/importing/audio/mp4/tags'
import { readTickRate, type Track } from '@/importing/audio/mp4/tracks'
import type { ByteSource } from '@/lib/bytes'
import { lastIndexWhere } from '@/lib/numbers'

/** From `atMs` on the player's clock, the track's own clock is `aheadMs` further on. */
interface Edit {
  atMs: number
  aheadMs: number
}

const GAPLESS_TAG = /iTunSMPB[^]*? [\da-f]{8} ([\da-f]{8}) /i
const MAX_GAPLESS_TAG_BYTES = 256

async function readEdits(source: ByteSource, track: Track, movieRate: number) {
  const fields = await fieldsOf(source, track.editList)
  const width = fields.byteLength > 0 && fields.getUint8(0) === 1 ? 8 : 4
  const numberAt = (at: number) => (width === 8 ? uint64At(fields, at) : fields.getUint32(at))
  const edits: Edit[] = []
  for (let at = 8, atMs = 0; at + 2 * width + 4 <= fields.byteLength; at += 2 * width + 4) {
    const isGap = fields.getInt32(at + width) < 0
    const trackMs = (numberAt(at + width) * 1000) / track.ticksPerSecond
    if (!isGap) edits.push({ atMs, aheadMs: trackMs - atMs })
    atMs += (numberAt(at) * 1000) / Math.max(1, movieRate)
  }
  return edits
}

/** iTunes writes the encoder's lead-in, in samples, into a tag in place of an edit list. */
async function readTaggedLeadIn(source: ByteSource, movie: Box[]) {
  const meta = await childOf(source, named(movie, 'udta'), 'meta')
  const items = await readItems(source, meta)
  for (const item of items.filter(({ type }) => type === '----')) {
    const bytes = await bytesOf(source, item, MAX_GAPLESS_TAG_BYTES)
    const samples = GAPLESS_TAG.exec(charsAt(bytes, 0, bytes.length))?.[1]
    if (samples) return parseInt(samples, 16)
  }
  return 0
}

/** Players skip the encoder's lead-in. Gives how far the track's clock is ahead of theirs. */
export async function readClockLead(source: ByteSource, movie: Box[], track: Track) {
  const edits = await readEdits(source, track, await readTickRate(source, named(movie, 'mvhd')))
  if (edits.every(({ aheadMs }) => aheadMs === 0)) {
    const leadInMs = ((await readTaggedLeadIn(source, movie)) * 1000) / track.ticksPerSecond
    return () => leadInMs
  }
  return (playerMs: number) => {
    const index = lastIndexWhere(edits.length, (index) => edits[index].atMs <= playerMs)
    return edits[Math.max(0, index)].aheadMs
  }
}

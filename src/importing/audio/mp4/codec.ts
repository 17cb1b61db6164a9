import type { ByteSource } from '@/lib/bytes'
import { CAUSES, Unreadable } from '../facts'
import { bytesOf, childOf, childrenOf, fieldsOf, named, type Box } from './boxes'
import { firstSamples } from './tables'
import type { Track } from './tracks'

const DRM_ENTRIES = ['drms', 'aavd', 'enca']
const DRM_BOXES = ['sinf', 'adrm']
/** The length of a sound description's fields, by its version. */
const ENTRY_FIELD_BYTES = [28, 44, 64]
const MPEG4_AUDIO = 0x40

const PLAIN_AAC = ['mp4a.40.2', 'mp4a.40.5', 'mp4a.40.29']
const CHECKED_FRAMES = 48
/** No AAC frame opens with one of these elements, but 3 in 8 runs of random bytes do. */
const NEVER_FIRST = [2, 3, 7]

/** Steps over a descriptor's tag and its length, which takes one to four bytes. */
function bodyOfDescriptor(bytes: Uint8Array, at: number) {
  let next = at + 1
  while (bytes[next] & 0x80) next++
  return next + 1
}

async function codecInDescriptor(source: ByteSource, descriptor: Box) {
  const bytes = await bytesOf(source, descriptor, 256)
  const decoder = bodyOfDescriptor(bytes, bodyOfDescriptor(bytes, 4) + 3)
  if (bytes[decoder] !== MPEG4_AUDIO) return 'mp4a'
  const settings = bodyOfDescriptor(bytes, decoder + 13)
  const type = bytes[settings] >> 3
  const extendedType = 32 + (((bytes[settings] & 7) << 3) | (bytes[settings + 1] >> 5))
  return `mp4a.40.${type === 31 ? extendedType : type}`
}

/** Refuses a track that says it is protected. */
export async function readCodec(source: ByteSource, { entry }: Track): Promise<string> {
  if (!entry) throw new Unreadable(CAUSES.damaged)
  if (DRM_ENTRIES.includes(entry.type)) throw new Unreadable(CAUSES.drm)
  const version = (await fieldsOf(source, entry, 10)).getUint16(8)
  const parts = await childrenOf(source, entry, ENTRY_FIELD_BYTES[version])
  if (parts.some((part) => DRM_BOXES.includes(part.type))) throw new Unreadable(CAUSES.drm)
  const descriptor = named(parts, 'esds') ?? (await childOf(source, named(parts, 'wave'), 'esds'))
  return entry.type === 'mp4a' && descriptor ? codecInDescriptor(source, descriptor) : entry.type
}

/** Finds audio that is encrypted or overwritten although its header says nothing of it. */
export async function isScrambled(source: ByteSource, track: Track, codec: string) {
  if (!PLAIN_AAC.includes(codec)) return false
  let impossible = 0
  for (const { offset } of await firstSamples(source, track.tables, CHECKED_FRAMES)) {
    const [first] = await source.read(offset, 1)
    if (NEVER_FIRST.includes(first >> 5)) impossible++
  }
  return impossible > CHECKED_FRAMES / 8
}

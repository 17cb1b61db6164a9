import type { ByteSource } from '@/lib/bytes'
import { charsAt } from '../binary'
import { pictureAt, type Tags } from '../facts'
import { decodeAs, legacyEncodingOf, tidy } from '../tagText'
import { bytesOf, childOf, childrenOf, named, type Box } from './boxes'

/** A value follows its type and its language. */
const VALUE_AT = 8
const UTF16_TYPE = 2
const MAX_VALUE_BYTES = 2048

export async function readItems(source: ByteSource, meta: Box | undefined) {
  // QuickTime's kind of this box has no version before its children.
  const isBare = charsAt(await bytesOf(source, meta, 8), 4, 4) === 'hdlr'
  return childrenOf(source, named(await childrenOf(source, meta, isBare ? 0 : 4), 'ilst'))
}

export async function readMp4Tags(source: ByteSource, meta: Box | undefined): Promise<Tags> {
  const items = await readItems(source, meta)
  const dataOf = (type: string) => childOf(source, named(items, type), 'data')
  const fieldOf = async (type: string) => bytesOf(source, await dataOf(type), MAX_VALUE_BYTES)

  async function text(type: string) {
    const field = await fieldOf(type)
    const value = field.subarray(VALUE_AT)
    return tidy(decodeAs(field[3] === UTF16_TYPE ? 'utf-16be' : legacyEncodingOf([value]), value))
  }
  async function ordinal(type: string) {
    const field = await fieldOf(type)
    return (field[VALUE_AT + 2] << 8) | field[VALUE_AT + 3] || undefined
  }

  const cover = await dataOf('covr')
  const coverBytes = cover ? cover.end - cover.start - VALUE_AT : 0
  return {
    title: await text('©nam'),
    album: await text('©alb'),
    artist: (await text('©ART')) || (await text('©aut')),
    albumArtist: await text('aART'),
    track: await ordinal('trkn'),
    disc: await ordinal('disk'),
    cover: cover && coverBytes > 0 ? pictureAt(cover.start + VALUE_AT, coverBytes) : undefined,
  }
}

import type { ByteSource } from '@/lib/bytes'
import { charsAt, uint64At, viewOf } from '../binary'

const MAX_CHILDREN = 1000
const MAX_BODY_BYTES = 16 * 1024 * 1024

/** `start` is where its body begins. `end` is as declared, so it may lie past the file's. */
export interface Box {
  type: string
  headerStart: number
  start: number
  end: number
}

/** The box at `at`, or undefined where none fits before `limit`. */
export async function readBox(source: ByteSource, at: number, limit: number) {
  if (at + 8 > limit) return undefined
  const header = await source.read(at, 16)
  if (header.length < 8) return undefined
  const view = viewOf(header)
  const stated = view.getUint32(0)
  const headerBytes = stated === 1 ? 16 : 8
  if (header.length < headerBytes) return undefined
  const size = stated === 0 ? limit - at : stated === 1 ? uint64At(view, 8) : stated
  if (size < headerBytes) return undefined
  const box: Box = {
    type: charsAt(header, 4, 4),
    headerStart: at,
    start: at + headerBytes,
    end: at + size,
  }
  return box
}

/** `skip` is the length of the fields that some boxes have before their children. */
export async function childrenOf(source: ByteSource, parent: Box | undefined, skip = 0) {
  const children: Box[] = []
  if (!parent) return children
  let box = await readBox(source, parent.start + skip, parent.end)
  while (box && children.length < MAX_CHILDREN) {
    children.push({ ...box, end: Math.max(box.start, Math.min(box.end, parent.end)) })
    box = await readBox(source, box.end, parent.end)
  }
  return children
}

export const named = (boxes: readonly Box[], type: string) => boxes.find((box) => box.type === type)

export const childOf = async (source: ByteSource, parent: Box | undefined, type: string) =>
  named(await childrenOf(source, parent), type)

/** Empty for a missing box, so that reading a field of one counts as damage. */
export const bytesOf = async (source: ByteSource, box: Box | undefined, most = MAX_BODY_BYTES) =>
  box ? source.read(box.start, Math.min(box.end - box.start, most)) : new Uint8Array(0)

export const fieldsOf = async (source: ByteSource, box: Box | undefined, most?: number) =>
  viewOf(await bytesOf(source, box, most))

import type { PickedFile } from '@/platform/picking.types'
import type { AudioFacts } from './audio/facts'

export interface DraftFile extends AudioFacts {
  picked: PickedFile
}

/** A file that cannot be part of the book. */
export interface Refusal {
  path: string
  reason: string
}

/** Something that the user should know, and that does not stop the import. */
export interface Remark {
  message: string
  detail?: string
}

/** A book as it was read, before anything is stored. The user may correct any of it. */
export interface Draft {
  title: string
  author: string
  cover?: Uint8Array
  /** The cover last taken from an EPUB. While it is the book's, the next EPUB's replaces it. */
  epubCover?: Uint8Array
  /** In play order. */
  files: DraftFile[]
  epub?: PickedFile
  refused: Refusal[]
  remarks: Remark[]
}

export const durationOf = (files: readonly { durationMs: number }[]) =>
  files.reduce((sum, file) => sum + file.durationMs, 0)

export const bytesOf = (files: readonly DraftFile[]) =>
  files.reduce((sum, file) => sum + file.picked.size, 0)

export function groupBy<T, Key>(items: readonly T[], keyOf: (item: T) => Key): Map<Key, T[]> {
  const groups = new Map<Key, T[]>()
  for (const item of items) {
    const key = keyOf(item)
    if (!groups.get(key)?.push(item)) groups.set(key, [item])
  }
  return groups
}

export const areDistinct = (values: readonly unknown[]) => new Set(values).size === values.length

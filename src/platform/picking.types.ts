import type { ByteSource } from '@/lib/bytes'

/** A file that the user chose, outside the app's own storage. */
export interface PickedFile {
  /** The name as the user sees it, behind its subfolders when a folder was picked. */
  readonly path: string
  readonly size: number
  open(): Promise<ByteSource>
  /** Present where the system handed over a copy (iOS), which is ours to keep or to remove. */
  readonly copy?: { moveTo(path: string): Promise<void>; discard(): void }
}

export interface PickedFolder {
  /** Empty when the system does not say. */
  name: string
  files: PickedFile[]
}

export type PickKind = 'audio' | 'epub' | 'image' | 'font' | 'markers'

export interface Picking {
  /** Several files for audio, else one. Empty when the user cancels. */
  pickFiles(kind: PickKind): Promise<PickedFile[]>
  /** Every file in the folder and its subfolders. Undefined when the user cancels. */
  pickFolder(): Promise<PickedFolder | undefined>
}

import type { ByteSink, ByteSource } from '@/lib/bytes'

/**
 * The app's own files. Paths are relative and use slashes; folders are made as needed.
 * A full disk rejects with a Failure that says so.
 */
export interface FileStore {
  open(path: string): Promise<ByteSource>
  create(path: string): Promise<ByteSink>
  readText(path: string): Promise<string>
  /** Replaces the file whole, or leaves the old one. */
  write(path: string, data: string | Uint8Array): Promise<void>
  /** Takes the place of any file at `to`, in a folder that exists. A kill may leave none there. */
  move(from: string, to: string): Promise<void>
  exists(path: string): Promise<boolean>
  /** The names in a folder; none when it is missing. */
  list(path: string): Promise<string[]>
  /** Removes a file or a whole folder. A missing one is no error. */
  remove(path: string): Promise<void>
  /** An address that the audio engine, an image or a web view can load. */
  uriOf(path: string): Promise<string>
  /** How much more can be stored, as far as the system says. */
  freeBytes(): Promise<number>
}

import type { TimeSpan } from '../../markers/model'

/** A small file of its own that holds whole packets. Its span is on its source file's clock. */
export interface Clip extends TimeSpan {
  bytes: Uint8Array<ArrayBuffer>
}

/** The audio of one file. Cuts must come one at a time. */
export interface Track {
  /** The packets that overlap the span, as far as the file has them. */
  cut(span: TimeSpan): Promise<Clip | undefined>
}

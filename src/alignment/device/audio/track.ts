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

export function joinBytes(pieces: readonly Uint8Array[]): Uint8Array<ArrayBuffer> {
  const joined = new Uint8Array(pieces.reduce((sum, piece) => sum + piece.length, 0))
  let offset = 0
  for (const piece of pieces) {
    joined.set(piece, offset)
    offset += piece.length
  }
  return joined
}

/** Random access to a file that may be far larger than memory. */
export interface ByteSource {
  readonly size: number
  /**
   * Gives fewer bytes than asked only at the end of the file. `spare` is the result of an earlier
   * read that the caller is done with, and whose memory the source may take over.
   */
  read(offset: number, length: number, spare?: Uint8Array): Promise<Uint8Array>
  close(): void
}

/** A file that is written from start to end. */
export interface ByteSink {
  write(bytes: Uint8Array): Promise<void>
  close(): Promise<void>
  /** Releases the file after a failure; the caller removes it. */
  abort(): Promise<void>
}

export function bytesSource(bytes: Uint8Array): ByteSource {
  return {
    size: bytes.length,
    read: async (offset, length) => bytes.subarray(offset, offset + length),
    close() {},
  }
}

/** Runs `work` on a source and closes it afterwards. */
export async function withSource<T>(
  opening: ByteSource | Promise<ByteSource>,
  work: (source: ByteSource) => Promise<T>,
): Promise<T> {
  const source = await opening
  try {
    return await work(source)
  } finally {
    source.close()
  }
}

/** Runs `fill` on a sink and closes it afterwards, or releases it on a failure. */
export async function withSink(
  opening: Promise<ByteSink>,
  fill: (sink: ByteSink) => Promise<void>,
) {
  const sink = await opening
  try {
    await fill(sink)
  } catch (error) {
    await Promise.allSettled([sink.abort()])
    throw error
  }
  await sink.close()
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

import { withSink, withSource, type ByteSink, type ByteSource } from '@/lib/bytes'
import { files } from '@/platform/files'
import { needsSeekTable } from '@/platform/mp3Seeking'
import { seekTagFor } from './audio/mp3/seekTag'
import { stoppable } from './cancel'

const COPY_BYTES = 4 * 1024 * 1024

const tagFor = async (source: ByteSource) => (needsSeekTable() ? seekTagFor(source) : [])

/** Starts a copy of `source` with the seek table that this device needs for it, if any. */
export async function writeSeekTag(source: ByteSource, sink: ByteSink, signal?: AbortSignal) {
  for (const piece of await tagFor(stoppable(source, signal))) await sink.write(piece)
}

/**
 * The same for a file that could not be read before it was stored, at the cost of a second copy.
 * After a failure or a kill, the caller must remove the file's folder.
 */
export async function makeSeekable(path: string, signal?: AbortSignal) {
  const taggedPath = `${path}.tagged`
  const isTagged = await withSource(files.open(path), async (file) => {
    const source = stoppable(file, signal)
    const tag = await tagFor(source)
    if (tag.length === 0) return false
    await withSink(files.create(taggedPath), async (sink) => {
      for (const piece of tag) await sink.write(piece)
      for (let at = 0; at < source.size; at += COPY_BYTES) {
        await sink.write(await source.read(at, COPY_BYTES))
      }
    })
    return true
  })
  if (isTagged) await files.move(taggedPath, path)
}

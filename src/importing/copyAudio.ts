import { withSink, withSource, type ByteSink, type ByteSource } from '@/lib/bytes'
import { Failure } from '@/lib/failure'
import { files } from '@/platform/files'
import type { PickedFile } from '@/platform/picking.types'
import { createAudioHasher, HASH_BLOCK_BYTES } from './audioHash'
import { stopIfCancelled, type Watcher } from './cancel'
import { writeSeekTag } from './seekable'

export interface Copy {
  picked: PickedFile
  path: string
}

const changed = ({ path }: PickedFile) =>
  new Failure('A file changed while it was being imported', `${path}\nChoose it again.`)

/** Unlike Promise.all, leaves nothing running behind a failure, so that files can be removed. */
async function allFinished(work: (Promise<unknown> | undefined)[]) {
  for (const result of await Promise.allSettled(work)) {
    if (result.status === 'rejected') throw result.reason
  }
}

/**
 * Copies and hashes in one pass, with two blocks in memory: one is read while the other is written
 * and hashed. A file that the system has already copied for us is only hashed; see `moveCopies`.
 */
export async function copyAudio(copies: readonly Copy[], { signal, onProgress }: Watcher) {
  const hasher = createAudioHasher()
  const total = copies.reduce((sum, { picked }) => sum + picked.size, 0)
  let done = 0

  async function pump(picked: PickedFile, source: ByteSource, sink?: ByteSink) {
    if (picked.size > 0 && source.size !== picked.size) throw changed(picked)
    if (sink) await writeSeekTag(source, sink, signal)
    let block = await source.read(0, HASH_BLOCK_BYTES)
    let spare: Uint8Array | undefined
    for (let offset = 0; offset < source.size;) {
      stopIfCancelled(signal)
      const { length } = block
      if (length < Math.min(HASH_BLOCK_BYTES, source.size - offset)) throw changed(picked)
      offset += length
      const next = offset < source.size ? source.read(offset, HASH_BLOCK_BYTES, spare) : undefined
      await allFinished([next, sink?.write(block), hasher.add(block)])
      spare = block
      block = (await next) ?? block
      onProgress?.((done += length), total)
    }
    await hasher.endFile()
  }

  for (const { picked, path } of copies) {
    await withSource(picked.open(), (source) =>
      picked.copy
        ? pump(picked, source)
        : withSink(files.create(path), (sink) => pump(picked, source, sink)),
    )
  }
  stopIfCancelled(signal)
  return hasher.finish()
}

/** Comes last, so that after a cancel the same files can still be imported. */
export async function moveCopies(copies: readonly Copy[]) {
  for (const { picked, path } of copies) await picked.copy?.moveTo(path)
}

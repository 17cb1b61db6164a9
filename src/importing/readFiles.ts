import { withSource } from '@/lib/bytes'
import { AccessDenied } from '@/platform/fileFailures'
import type { PickedFile } from '@/platform/picking.types'
import { Unreadable } from './audio/facts'
import { readAudioFile } from './audio/readAudioFile'
import { stoppable, stopIfCancelled, type Watcher } from './cancel'
import type { DraftFile, Refusal } from './draft'
import {
  MAX_CHAPTERS,
  MAX_DURATION_MS,
  MAX_FILES,
  OverLimit,
  tooLong,
  tooManyChapters,
  tooManyFiles,
} from './limits'
import { causeOf } from './remarks'

/** A read spends most of its time waiting for another thread. */
const FILES_AT_ONCE = 6

/** Reads each audio file. One that cannot be read is refused; a limit refuses them all. */
export async function readFiles(picked: readonly PickedFile[], { signal, onProgress }: Watcher) {
  if (picked.length > MAX_FILES) throw tooManyFiles()
  const results: (DraftFile | Refusal)[] = []
  const totals = { done: 0, durationMs: 0, marks: new Set<number>() }
  let next = 0

  async function read(file: PickedFile): Promise<DraftFile | Refusal> {
    try {
      const facts = await withSource(file.open(), (s) => readAudioFile(stoppable(s, signal)))
      totals.durationMs += facts.durationMs
      if (totals.durationMs > MAX_DURATION_MS) throw tooLong()
      // Counted once each, since every part may hold the same list.
      for (const { startMs } of facts.marks) totals.marks.add(startMs)
      if (totals.marks.size > MAX_CHAPTERS) throw tooManyChapters()
      return { ...facts, picked: file }
    } catch (error) {
      stopIfCancelled(signal)
      if (error instanceof OverLimit || error instanceof AccessDenied) throw error
      if (error instanceof Unreadable) return { path: file.path, reason: error.reason }
      return { path: file.path, reason: causeOf(error) }
    }
  }

  async function work() {
    while (next < picked.length) {
      const index = next++
      results[index] = await read(picked[index]).catch((error) => {
        next = picked.length
        throw error
      })
      onProgress?.(++totals.done, picked.length)
    }
  }

  await Promise.all(Array.from({ length: FILES_AT_ONCE }, work))
  return {
    files: results.filter((result) => 'picked' in result),
    refused: results.filter((result) => 'reason' in result),
  }
}

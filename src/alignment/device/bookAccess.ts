import { Failure } from '@/lib/failure'
import { readContents } from '@/library/books'
import type { BookContents } from '@/library/model'
import { files } from '@/platform/files'
import { playbackStates } from '@/player/playbackStates'
import { readHints } from '../pairing/readHints'
import type { Job } from './jobs'
import type { BookAccess } from './servePage'

/** All that a page may know of a job's book. */
export function bookAccessFor({ bookId, epubPath, resume, redo }: Job): BookAccess {
  let contents: BookContents | undefined
  const heardMs = () => playbackStates.get(bookId)?.positionMs ?? 0
  return {
    heardMs,
    async assignment() {
      contents = await readContents(bookId)
      return {
        audioFiles: contents.files.map(({ name, durationMs }) => ({ name, durationMs })),
        hints: await readHints(bookId),
        heardMs: heardMs(),
        resume,
        redo: redo[0],
      }
    },
    async open(file) {
      const path = file === 'epub' ? epubPath : contents?.files[file]?.path
      if (!path) throw new Failure('The book has no such audio file')
      return files.open(path)
    },
  }
}

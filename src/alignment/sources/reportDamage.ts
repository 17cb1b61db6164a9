import { companions } from '@/companion/companions'
import { Failure, unattendedFailures } from '@/lib/failure'
import { books } from '@/library/books'
import { cancelAlignment } from '../device/alignment'
import { jobOf, jobs } from '../device/jobs'
import { setStatus } from './adopt'

const NOTE =
  'Stored markers were damaged, and read-along is by chapter where they are missing. ' +
  'Align again, or get them again from where they came'

/** Tells the user that markers were lost, and brings back the ways to get them on Book Detail. */
export async function reportDamage(bookId: string) {
  unattendedFailures.emit(new Failure('Stored markers were damaged', books.get(bookId)?.title))
  await Promise.all([companions.load(), jobs.load()])
  const companion = companions.get(bookId)
  // With neither, the markers were those of an EPUB that has been replaced.
  if (!companion || (companion.alignmentStatus !== 'aligned' && !jobOf(bookId)?.resume)) return
  await cancelAlignment(bookId)
  // That waited for any adoption under way, whose markers have replaced the damaged ones.
  const now = companions.get(bookId)
  if (now !== companion && now?.alignmentSource !== 'local') return
  await setStatus(companion, { alignmentStatus: 'failed', alignmentNote: NOTE })
}

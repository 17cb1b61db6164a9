import { companions } from '@/companion/companions'
import { useRecord } from '@/storage/useCollection'
import { jobs, type Job } from './jobs'

/** The book's job, until it has finished. */
export function useAlignmentJob(bookId: string): Job | undefined {
  const job = useRecord(jobs, bookId)
  const companion = useRecord(companions, bookId)
  return job?.epubPath === companion?.epubPath && job?.state !== 'finished' ? job : undefined
}

import { formatLength, formatPercent } from '@/lib/format'
import { isStreamed, type Book } from '@/library/model'
import type { Job, Running } from './jobs'

const KEEP_OPEN = 'Keep the app open.'

function timeLeft(ms: number) {
  return ms < 60_000 ? 'Under 1 min left.' : `About ${formatLength(ms)} left.`
}

/** What to tell the user of a job that has not finished. */
export function describeJob(job: Job, book: Book, running: Running | undefined) {
  const fraction = Math.min(1, job.doneMs / book.durationMs)
  const say = (title: string, help: string) => ({ title, help, fraction })
  const percent = formatPercent(fraction)
  if (job.state === 'stopped') return say('Aligning stopped', job.problem ?? '')
  if (job.state === 'paused') return say(`Paused at ${percent}`, 'What is done can be read along.')
  if (isStreamed(book)) return say('Waiting to align', 'It starts once the book is downloaded.')
  if (running?.bookId !== book.id) return say('Waiting to align', 'Another book goes first.')
  if (job.redo.length > 0) return say('Aligning again around your place', KEEP_OPEN)
  if (job.doneMs === 0) return say('Finding the narrator’s place', KEEP_OPEN)
  const left = running.audioMsPerMs
    ? timeLeft((book.durationMs - job.doneMs) / running.audioMsPerMs)
    : 'What is done can be read along.'
  return say(`Aligning, ${percent}`, `${KEEP_OPEN} ${left}`)
}

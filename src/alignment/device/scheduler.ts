import { companions } from '@/companion/companions'
import { inBackground } from '@/lib/failure'
import type { Readable, Unsubscribe } from '@/lib/store'
import { books } from '@/library/books'
import { isStreamed } from '@/library/model'
import { playbackStates } from '@/player/playbackStates'
import { bookAccessFor } from './bookAccess'
import { inTurn, jobOf, jobs, running, type Job } from './jobs'
import type { Ending } from './protocol'
import { storeEnding, storePart } from './results'
import { servePage, type OpenPage } from './servePage'

/** Pages in a row that may die without finishing a part, before the user is asked. */
const MAX_LOST_PAGES = 3

const KEEPS_DYING: Ending = {
  outcome: 'broken',
  cause: 'The system kept closing the aligner, perhaps for lack of memory',
}

function lastTouchedAt({ bookId, askedAt }: Job) {
  const heardAt = playbackStates.get(bookId)?.updatedAt
  return Math.max(askedAt, heardAt ? new Date(heardAt).getTime() : 0)
}

/** The book that was last heard or asked for goes first. */
function jobsInLine(): Job[] {
  const ready = jobs.all().filter((job) => {
    const book = job.state === 'queued' && jobOf(job.bookId) && books.get(job.bookId)
    return book && !isStreamed(book)
  })
  return ready.sort((a, b) => lastTouchedAt(b) - lastTouchedAt(a))
}

/** What a page was opened for. A new request brings new hints, so it gets a new page. */
const purposeOf = (job: Job) => `${job.epubPath} ${job.askedAt} ${job.redo.length}`

/** Keeps one page at work on the first job in line, for as long as pages can run. */
export function startScheduler(openPage: OpenPage, canRun: Readable<boolean>): Unsubscribe {
  const sources = [jobs, books, companions, playbackStates]
  let current: { purpose: string; close(): void } | undefined
  let lost = { purpose: '', count: 0 }
  let stopped = false
  /** Runs whose end could not be stored. They stay queued, and must not start again and again. */
  const unsaved = new Set<string>()

  function stopCurrent() {
    current?.close()
    current = undefined
    running.set(undefined)
  }

  function start(job: Job) {
    const { bookId } = job
    const purpose = purposeOf(job)
    let firstPart: { at: number; doneMs: number } | undefined
    const ifCurrent = (work: () => Promise<void>) =>
      inTurn(async () => (current === run ? work() : undefined))

    function end(ending: Ending) {
      run.close()
      const saving = ifCurrent(() => storeEnding(bookId, ending)).catch((error) => {
        unsaved.add(purpose)
        reconsider()
        throw error
      })
      inBackground(saving, 'Could not save the alignment')
    }

    const close = servePage(openPage, {
      ...bookAccessFor(job),
      onPart: (part) =>
        ifCurrent(async () => {
          await storePart(job, part)
          lost = { purpose, count: 0 }
          firstPart ??= { at: Date.now(), doneMs: part.doneMs }
          const audioMsPerMs = (part.doneMs - firstPart.doneMs) / (Date.now() - firstPart.at)
          if (current === run && audioMsPerMs > 0) running.set({ bookId, audioMsPerMs })
        }),
      onEnd: end,
      onLost() {
        if (current !== run) return
        lost = { purpose, count: lost.purpose === purpose ? lost.count + 1 : 1 }
        if (lost.count >= MAX_LOST_PAGES) return end(KEEPS_DYING)
        stopCurrent()
        reconsider()
      },
    })
    const run = { purpose, close }
    current = run
    running.set({ bookId })
  }

  function reconsider() {
    const ready = !stopped && canRun.get() && sources.every((source) => source.isLoaded())
    const job = ready ? jobsInLine().find((job) => !unsaved.has(purposeOf(job))) : undefined
    if (current?.purpose === (job && purposeOf(job))) return
    stopCurrent()
    if (job) start(job)
  }

  const subscriptions = [...sources, canRun].map((source) => source.subscribe(reconsider))
  inBackground(
    Promise.all(sources.map((source) => source.load())).then(reconsider),
    'Could not read your data',
  )
  return () => {
    stopped = true
    for (const unsubscribe of subscriptions) unsubscribe()
    stopCurrent()
  }
}

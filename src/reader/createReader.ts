import { toBase64 } from '@/lib/base64'
import type { ByteSource } from '@/lib/bytes'
import { asFailure, Failure } from '@/lib/failure'
import { createQueue } from '@/lib/queue'
import { createSignal, createStore } from '@/lib/store'
import { createChannel, type Envelope } from './channel'
import * as messages from './messages'
import type { ContentsRow, Place, Target } from './messages'
import type { ReaderHandle } from './readerHandle'

/** A page that is killed this often before it shows anything will not do better next time. */
const MAX_BLANK_DEATHS = 3
/** Someone who is still reading on after this long has not come only for a look. */
const LONGEST_VISIT_MS = 2 * 60_000

export interface ShownBook {
  contents: ContentsRow[]
  isRightToLeft: boolean
}

interface Options {
  bookId: string
  openSource(): Promise<ByteSource>
  savePlace(place: Place): void
  /** For what fails once the text is showing. */
  onFailure(failure: Failure): void
}

export type Reader = ReturnType<typeof createReader>

/** The screen's end of one open book. It outlives the page, which the system may kill. */
export function createReader({ bookId, openSource, savePlace, onFailure }: Options) {
  const shown = createStore<ShownBook | Failure | undefined>(undefined)
  const place = createStore<Place | undefined>(undefined)
  /** Where the text was before each jump, the latest last. */
  const waysBack = createStore<readonly Target[]>([])
  const browsed = createSignal()
  const kept = new Map<string, Envelope>()
  const inTurn = createQueue()
  let post: ((envelope: Envelope) => void) | undefined
  let phase: 'loading' | 'ready' | 'opened' = 'loading'
  let blankDeaths = 0
  let firstTarget: Target | undefined
  /** Until then the place is not saved, since the book was opened at a passage for a look. */
  let visitEndsAt = 0
  let source: Promise<ByteSource> | undefined

  const { channel, receive } = createChannel((envelope) => phase !== 'loading' && post?.(envelope))

  function fail(error: unknown) {
    const failure = asFailure(error, 'This book could not be opened')
    if (shown.get()) onFailure(failure)
    else shown.set(failure)
  }

  async function openInPage() {
    if (phase !== 'ready' || !firstTarget) return
    phase = 'opened'
    const { size } = await (source ??= openSource())
    const cfi = place.get()?.cfi
    channel.send(messages.openBook, { size, at: cfi ? { cfi } : firstTarget })
  }

  channel.on(messages.pageReady, () => {
    phase = 'ready'
    for (const envelope of kept.values()) post?.(envelope)
    openInPage().catch(fail)
  })
  channel.on(messages.askBytes, ({ id, offset, length }) => {
    inTurn(async () => {
      const bytes = await (await source)?.read(offset, length)
      if (bytes) channel.send(messages.giveBytes, { id, base64: toBase64(bytes) })
    }).catch(fail)
  })
  channel.on(messages.bookShown, (book) => {
    blankDeaths = 0
    shown.set(book)
  })
  channel.on(messages.placeChanged, (next) => {
    // A page that replaces a killed one tells the same place again, which is no reading on.
    const hasMoved = next.cfi !== place.get()?.cfi
    place.set(next)
    if (hasMoved && Date.now() >= visitEndsAt) savePlace(next)
  })
  channel.on(messages.browsed, () => browsed.emit())
  channel.on(messages.pageFailed, ({ message, detail }) => fail(new Failure(message, detail)))

  const handle: ReaderHandle = {
    ...channel,
    bookId,
    onBrowse: browsed.subscribe,
    keep(message, payload, key = message.type) {
      kept.set(key, { type: message.type, payload })
      channel.send(message, payload)
    },
  }

  function goTo(target: Target) {
    visitEndsAt = 0
    browsed.emit()
    channel.send(messages.goTo, target)
  }

  return {
    ...handle,
    shown,
    place,
    waysBack,
    receive,

    /** Joins a new page. Returns the undo. */
    connect(postToPage: (envelope: Envelope) => void) {
      post = postToPage
      return () => {
        post = undefined
        phase = 'loading'
      }
    },

    /** The system has killed the page. True when a new one is worth starting. */
    pageDied() {
      if (++blankDeaths <= MAX_BLANK_DEATHS) return true
      shown.set(
        new Failure('The system keeps closing this book', 'Close other apps to free memory.'),
      )
      return false
    },

    /** Shows the book, once the page is there too. */
    open(at: Target) {
      firstTarget ??= at
      openInPage().catch(fail)
    },

    /** The book will open away from its saved place, which is kept and offered as the way back. */
    visitFrom(saved: Target) {
      waysBack.set([saved])
      visitEndsAt = Date.now() + LONGEST_VISIT_MS
    },

    /** Gives up the ways back. */
    stay() {
      const here = place.get()
      waysBack.set([])
      visitEndsAt = 0
      if (here) savePlace(here)
    },

    close() {
      const closing = source
      source = undefined
      void inTurn(() => Promise.allSettled([closing?.then((file) => file.close())]))
    },

    jump(target: Target) {
      const cfi = place.get()?.cfi
      if (cfi) waysBack.set([...waysBack.get(), { cfi }])
      goTo(target)
    },

    goBack() {
      const target = waysBack.get().at(-1)
      waysBack.set(waysBack.get().slice(0, -1))
      if (target) goTo(target)
    },

    turn(step: 1 | -1) {
      browsed.emit()
      channel.send(messages.turnPage, step)
    },
  }
}

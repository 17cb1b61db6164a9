import { asFailure, Failure } from '@/lib/failure'
import { createSignal, createStore, type Readable } from '@/lib/store'
import { isStreamed, type Book, type BookContents, type Chapter } from '@/library/model'
import type { AudioEngine } from '@/platform/audio.types'
import type { Collection } from '@/storage/collection'
import type { Clock } from './clock'
import type { DeckOptions } from './deck'
import type { PlaybackPrefs } from './playbackPrefs'
import type { PlaybackState } from './playbackStates'
import { createSession, type Session, type SessionView } from './session'
import { EXTENSION_MINUTES, storedSleep, type Sleep, type SleepChoice } from './sleep'
import { chapterAt, previousChapterStart } from './timeline'

export interface LoadedBook {
  book: Book
  chapters: readonly Chapter[]
}

export interface PlayerState extends LoadedBook, SessionView {
  finished: boolean
}

export interface BigJump {
  toMs: number
  undo(): void
}

export interface PlayerOptions {
  /** Called when the first book opens. */
  engine(): AudioEngine
  clock: Clock
  prefs: Readable<PlaybackPrefs>
  books: Pick<Collection<Book>, 'load' | 'get' | 'subscribe'>
  states: Pick<Collection<PlaybackState>, 'load' | 'get' | 'all' | 'save'>
  readContents(bookId: string): Promise<BookContents>
  addressesOf(book: Book, contents: BookContents): DeckOptions['addressOf']
  onFailure(failure: Failure): void
}

export type Player = ReturnType<typeof createPlayer>

const sameFields = <T extends object>(a: T, b: T) =>
  (Object.keys(a) as (keyof T)[]).every((key) => a[key] === b[key])

/** Holds the one book that is loaded. The screens, a shake and the watch all command this. */
export function createPlayer(options: PlayerOptions) {
  const { clock, prefs, books, states, onFailure } = options
  const state = createStore<PlayerState | undefined>(undefined)
  const position = createStore(0)
  const isOpening = createStore(false)
  const bigJumps = createSignal<BigJump>()
  let loaded: (LoadedBook & { session: Session }) | undefined
  let openings = 0
  let savesFail = false

  function publish() {
    if (!loaded) return state.set(undefined)
    const { book, chapters, session } = loaded
    const next = { book, chapters, finished: session.isFinished(), ...session.view() }
    const shown = state.get()
    position.set(session.positionMs())
    if (!shown || !sameFields(next, shown)) state.set(next)
  }

  function save(record: PlaybackState) {
    states.save(record).then(
      () => (savesFail = false),
      (error) => {
        // Once, and not every five seconds.
        if (!savesFail) onFailure(new Failure('Could not save your place', asFailure(error).detail))
        savesFail = true
      },
    )
  }

  function close(): Sleep | undefined {
    const closing = loaded
    loaded = undefined
    return closing?.session.close()
  }

  function start(book: Book, contents: BookContents): Session {
    const sameBook = loaded?.book.id === book.id
    const isFirst = !loaded
    const running = close()
    const stored = states.get(book.id) ?? {
      bookId: book.id,
      positionMs: 0,
      speed: prefs.get().defaultSpeed,
      updatedAt: new Date(clock.now()).toISOString(),
    }
    const carried = sameBook || running?.mode === 'timed' ? running : undefined
    const session: Session = createSession({
      engine: options.engine(),
      clock,
      prefs,
      contents,
      stored,
      sleep: isFirst ? storedSleep(stored, contents.chapters) : carried,
      addressOf: options.addressesOf(book, contents),
      isDownloaded: book.source === 'server' && !isStreamed(book),
      onSave: save,
      onChange: publish,
      onBigJump: (fromMs) =>
        bigJumps.emit({
          toMs: session.positionMs(),
          undo: () => loaded?.session === session && session.move(fromMs, 'quiet'),
        }),
    })
    loaded = { book, chapters: contents.chapters, session }
    return session
  }

  /** Runs `then` on the book's new session, unless a later opening overtakes this one. */
  async function load(bookId: string, then: (session: Session) => void) {
    const opening = ++openings
    isOpening.set(true)
    try {
      const [contents] = await Promise.all([options.readContents(bookId), states.load()])
      const book = books.get(bookId)
      if (opening !== openings || !book) return
      const session = start(book, contents)
      then(session)
      // A streamed book asks nothing of its server until it is played.
      if (!isStreamed(book)) session.prepare()
      publish()
    } finally {
      if (opening === openings) isOpening.set(false)
    }
  }

  books.subscribe(() => {
    const book = loaded && books.get(loaded.book.id)
    if (!loaded || book === loaded.book) return
    const hasNewFiles = book && book.audioHash !== loaded.book.audioHash
    if (book) loaded.book = book
    else close()
    publish()
    if (!hasNewFiles) return
    const goOn = (session: Session) => (state.get()?.playing ? session.play() : undefined)
    load(book.id, goOn).catch((error) => onFailure(asFailure(error)))
  })

  const positionNow = () => loaded?.session.positionNow() ?? 0
  const seek = (ms: number) => loaded?.session.move(ms, 'jump')
  const play = () => loaded?.session.play()
  const pause = () => loaded?.session.pause()

  return {
    state: state as Readable<PlayerState | undefined>,
    /** Changes several times a second while playing. */
    position: position as Readable<number>,
    /** The audio's clock, carried forward from the last status. */
    positionNow,
    isOpening: isOpening as Readable<boolean>,
    bigJumps: { subscribe: bigJumps.subscribe },

    /** Without `atMs` it never seeks, and without `play` a playing book plays on. */
    async open(bookId: string, { play, atMs }: { play?: boolean; atMs?: number } = {}) {
      const begin = (session: Session) => {
        if (atMs !== undefined) session.move(atMs, 'jump')
        if (play) session.play()
        else session.checkpoint()
      }
      if (loaded?.book.id !== bookId) return load(bookId, begin)
      openings++
      isOpening.set(false)
      begin(loaded.session)
    },

    /** Offers the last book, paused at its place. */
    async restore() {
      await Promise.all([books.load(), states.load()])
      let last: PlaybackState | undefined
      for (const other of states.all()) {
        if (books.get(other.bookId) && (!last || other.updatedAt >= last.updatedAt)) last = other
      }
      if (last && openings === 0) await load(last.bookId, () => undefined)
    },

    play,
    pause,
    toggle: () => (state.get()?.playing ? pause() : play()),
    seek,
    skip: (direction: 1 | -1) =>
      loaded?.session.move(positionNow() + direction * prefs.get().skipSeconds * 1000, 'quiet'),
    nextChapter() {
      const chapter = loaded && chapterAt(loaded.chapters, positionNow())
      if (chapter && chapter !== loaded?.chapters.at(-1)) seek(chapter.endMs)
    },
    previousChapter() {
      if (loaded) seek(previousChapterStart(loaded.chapters, positionNow()))
    },
    setSpeed: (speed: number) => loaded?.session.setSpeed(speed),
    setSleep: (choice: SleepChoice) => loaded?.session.setSleep(choice),
    /** False when no timer runs, or when it is at its cap. */
    extendSleep: (minutes = EXTENSION_MINUTES) => loaded?.session.extendSleep(minutes) ?? false,
    /** Saves a playing book's place now. */
    checkpoint() {
      if (state.get()?.playing) loaded?.session.checkpoint()
    },
  }
}

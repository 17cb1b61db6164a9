import type { Failure } from '@/lib/failure'
import { createSignal, createStore } from '@/lib/store'
import type { Book, BookContents } from '@/library/model'
import { createPlayer, type BigJump } from '@/player/createPlayer'
import type { PlaybackPrefs } from '@/player/playbackPrefs'
import type { PlaybackState } from '@/player/playbackStates'
import { spansOf } from '@/player/timeline'
import { createFakeEngine, STATUS_INTERVAL_MS } from '../fakes/audioEngine'
import { createManualClock } from '../fakes/clock'

const MICROTASK_TURNS = 8

export interface RigBook {
  filesMs: number[]
  /** One chapter for each file when left out. */
  chapterStartsMs?: number[]
  streamed?: boolean
  downloaded?: boolean
  isCutShort?: boolean
}

function contentsOf(id: string, { filesMs, chapterStartsMs, isCutShort }: RigBook): BookContents {
  const files = filesMs.map((durationMs, at) => ({
    path: `${id}/${at}`,
    name: `${at}.mp3`,
    durationMs,
    isCutShort,
  }))
  const spans = spansOf(files)
  const starts = chapterStartsMs ?? spans.map((span) => span.startMs)
  const chapters = starts.map((startMs, at) => ({
    title: `Chapter ${at + 1}`,
    startMs,
    endMs: starts[at + 1] ?? spans.at(-1).endMs,
  }))
  return { files, chapters }
}

/** The real player over a fake engine, a manual clock, and records that outlive a restart. */
export function createRig(shelf: Record<string, RigBook>, initialPrefs?: Partial<PlaybackPrefs>) {
  const clock = createManualClock()
  const prefs = createStore<PlaybackPrefs>({
    defaultSpeed: 1,
    skipSeconds: 30,
    rewindOnResume: true,
    shakeToExtend: true,
    scrubberSpan: 'chapter',
    ...initialPrefs,
  })
  const contents = new Map(Object.entries(shelf).map(([id, book]) => [id, contentsOf(id, book)]))
  const books = new Map<string, Book>()
  for (const [id, { chapters }] of contents) {
    const audioHash = shelf[id].streamed ? undefined : 'hash'
    const source = shelf[id].streamed || shelf[id].downloaded ? 'server' : 'local'
    const fixed = { author: 'Ann Author', source, audioFormat: 'mp3' } as const
    books.set(id, {
      ...fixed,
      id,
      title: id,
      audioHash,
      durationMs: chapters.at(-1).endMs,
      createdAt: '',
    })
  }
  const records = new Map<string, PlaybackState>()
  const world = {
    diskIsFull: false,
    /** What the library says of a file when its length is not the engine's. */
    engineLengthShare: 1,
    addressFailure: undefined as Failure | undefined,
    freshAddresses: 0,
    failures: [] as Failure[],
    jumps: [] as BigJump[],
  }
  const fileOf = (uri: string) => {
    const [id, index] = uri.split('/')
    return { id, ...spansOf(contents.get(id).files)[Number(index)] }
  }

  function launch() {
    const booksChanged = createSignal()
    const fake = createFakeEngine((uri) => {
      const { startMs, endMs } = fileOf(uri)
      return (endMs - startMs) * world.engineLengthShare
    })
    const life = { killed: false }
    const player = createPlayer({
      engine: () => fake.engine,
      clock,
      prefs,
      books: {
        load: async () => {},
        get: (id) => books.get(id),
        subscribe: booksChanged.subscribe,
      },
      states: {
        load: async () => {},
        get: (id) => records.get(id),
        all: () => [...records.values()],
        async save(record) {
          if (world.diskIsFull) throw new Error('The disk is full')
          if (!life.killed && books.has(record.bookId)) records.set(record.bookId, record)
        },
      },
      readContents: async (id) => contents.get(id),
      addressesOf:
        (_book, { files }) =>
        async (index, afresh) => {
          if (world.addressFailure) throw world.addressFailure
          if (afresh) world.freshAddresses++
          return { uri: files[index].path }
        },
      onFailure: (failure) => world.failures.push(failure),
    })
    player.bigJumps.subscribe((jump) => world.jumps.push(jump))
    return { player, fake, life, booksChanged }
  }

  async function settle() {
    for (let turn = 0; turn < MICROTASK_TURNS; turn++) await undefined
  }

  const rig = {
    ...launch(),
    clock,
    prefs,
    records,
    world,
    state: () => rig.player.state.get(),
    positionMs: () => rig.player.position.get(),
    /** Where the engine really is, while it holds a file. */
    heard() {
      const { uri, phase, positionMs } = rig.fake.now
      return phase === 'ready'
        ? { id: fileOf(uri).id, ms: fileOf(uri).startMs + positionMs }
        : undefined
    },
    async pass(ms: number, afterEachStep?: () => void) {
      for (let left = ms; left > 0; left -= STATUS_INTERVAL_MS) {
        await settle()
        clock.advance(Math.min(left, STATUS_INTERVAL_MS))
        rig.fake.step(Math.min(left, STATUS_INTERVAL_MS))
        await settle()
        rig.fake.deliver()
        clock.runDueTimers()
        afterEachStep?.()
      }
    },
    /** Opens a book and waits until it sounds. */
    async listen(bookId: string, atMs?: number) {
      await rig.player.open(bookId, { play: true, atMs })
      await rig.pass(2 * STATUS_INTERVAL_MS)
    },
    /** Kills the app without warning, and starts it again. */
    async restart(afterMs = 0) {
      rig.life.killed = true
      clock.advance(afterMs)
      Object.assign(rig, launch())
      await rig.player.restore()
    },
    async changeBook(id: string, change: Partial<Book> | undefined) {
      if (change) books.set(id, { ...books.get(id), ...change })
      else books.delete(id)
      rig.booksChanged.emit()
      await settle()
    },
  }
  return rig
}

export type Rig = ReturnType<typeof createRig>

export const MINUTE_MS = 60_000

/** Three files of 20 minutes; the first holds two chapters. */
export const HOUR_BOOK: RigBook = {
  filesMs: [20, 20, 20].map((minutes) => minutes * MINUTE_MS),
  chapterStartsMs: [0, 10, 20, 40].map((minutes) => minutes * MINUTE_MS),
}

/** A rig whose book "a" is playing, with no timers running. */
export async function listening(atMs?: number, prefs?: Partial<PlaybackPrefs>) {
  const rig = createRig({ a: HOUR_BOOK, b: HOUR_BOOK }, prefs)
  rig.clock.timersRun = false
  await rig.listen('a', atMs)
  return rig
}

export function expectNear(ms: number, expectedMs: number, slackMs = 1000) {
  expect(ms).toBeGreaterThanOrEqual(expectedMs - slackMs)
  expect(ms).toBeLessThanOrEqual(expectedMs + slackMs)
}

// Whole runs of the app's logic over a disk in memory, for tests of kills, full disks and damage.
import type { Failure } from '@/lib/failure'
import { createMemoryFiles } from './files'
import { createMemoryKeyValue } from './keyValue'
import { secrets } from './secrets'

export interface Disk {
  files: Map<string, Buffer>
  records: Map<string, string>
}

export const copyOf = (disk: Disk): Disk => ({
  files: new Map(disk.files),
  records: new Map(disk.records),
})

jest.doMock('@/platform/online', () => ({ isOnline: async () => true }))
jest.doMock('@/platform/secrets', () => ({ secrets }))
// With no pauses, work in the background ends before the event loop's next turn.
jest.doMock('@/lib/pacer', () => ({ createPacer: () => async () => {} }))
jest.resetModules()

/** These know nothing of the disk, and loading them again would be most of a launch's cost. */
const LOADED_ONCE = [
  ...['valibot', '@noble/hashes/utils.js', '@/lib/failure', '@/lib/request'],
  ...[
    'cfi',
    'checkPages',
    'decodeText',
    'openEpub',
    'outline',
    'overlays',
    'sectionText',
    'sentences',
  ].map((name) => `@/epub/${name}`),
  ...[
    '@/importing/readDraft',
    '@/alignment/pairing/pairChapters',
    '@/alignment/markers/fitMarkers',
  ],
]
for (const name of LOADED_ONCE) {
  const loaded = jest.requireActual(name)
  jest.doMock(name, () => loaded)
}

/** Settles once work in the background has ended, unless it waits for the network. */
const rest = () => new Promise((resolve) => setImmediate(resolve))

let stopShowing = () => {}

function loadModules() {
  return {
    ...(require('@/alignment/device/alignment') as typeof import('@/alignment/device/alignment')),
    ...(require('@/alignment/device/jobs') as typeof import('@/alignment/device/jobs')),
    ...(require('@/companion/attach') as typeof import('@/companion/attach')),
    ...(require('@/companion/companions') as typeof import('@/companion/companions')),
    ...(require('@/library/books') as typeof import('@/library/books')),
    ...(require('@/storage/database') as typeof import('@/storage/database')),
  }
}

export type App = Awaited<ReturnType<typeof launch>>

/** Starts as the app does, on a copy of what an earlier run left. `require` then gives this run's modules. */
export async function launch(left: Disk = { files: new Map(), records: new Map() }) {
  jest.resetModules()
  const disk = copyOf(left)
  const [files, keyValue] = [createMemoryFiles(disk.files), createMemoryKeyValue(disk.records)]
  jest.doMock('@/platform/files', () => ({ files }))
  jest.doMock('@/platform/keyValue', () => ({ keyValue }))
  const { storageFull } = require('@/platform/fileFailures')

  const watch = { writesLeft: Infinity, onStep() {} }
  function watched<Args extends unknown[], Result>(
    change: (...args: Args) => Promise<Result>,
    needsRoom = true,
  ) {
    return async (...args: Args) => {
      watch.onStep()
      if (needsRoom && watch.writesLeft-- <= 0) throw storageFull()
      return change(...args)
    }
  }
  const { create } = files
  files.create = watched(async (path) => {
    const sink = await create(path)
    return { ...sink, write: watched(sink.write), close: watched(sink.close) }
  })
  files.write = watched(files.write)
  files.remove = watched(files.remove, false)
  keyValue.write = watched(keyValue.write)
  keyValue.remove = watched(keyValue.remove, false)

  const shown: Failure[] = []
  stopShowing()
  stopShowing = require('@/lib/failure').unattendedFailures.subscribe((failure: Failure) =>
    shown.push(failure),
  )
  const app = loadModules()
  await app.database.open()
  await app.finishInterrupted()
  require('@/alignment/sources/startReadAlong').startReadAlong()
  await Promise.all([app.tidyCompanions(), require('@/server/downloads').tidyDownloads()])
  await rest()

  return {
    ...app,
    disk,
    keyValue,
    rest,
    /** The failures that the user has been shown. */
    shown,
    pathsWith: (part: string) => [...disk.files.keys()].filter((path) => path.includes(part)),

    /** What a kill would leave before each step of `work`, and after the last. */
    async disksDuring(work: () => Promise<unknown>) {
      const disks: Disk[] = []
      watch.onStep = () => void disks.push(copyOf(disk))
      await work()
      await rest()
      return [...disks, copyOf(disk)]
    },

    /** Runs `work` with room for this many writes, and says whether it wanted more. */
    async withRoomFor(writes: number, work: () => Promise<unknown>) {
      watch.writesLeft = writes
      await work().catch((failure) => shown.push(failure))
      await rest()
      const ranOut = watch.writesLeft < 0
      watch.writesLeft = Infinity
      return ranOut
    },
  }
}

/** Fills the disk at each write of `work` in turn. Each time the user must be told, and `check` must hold. */
export async function withDiskFullAtEachWrite(
  disk: Disk,
  work: (app: App) => Promise<unknown>,
  check: (app: App) => unknown,
) {
  for (let writes = 0; ; writes++) {
    const app = await launch(disk)
    if (!(await app.withRoomFor(writes, () => work(app)))) return expect(writes).toBeGreaterThan(0)
    expect(app.shown).not.toEqual([])
    for (const { message, detail } of app.shown) {
      expect(`${message} ${detail}`).toContain('There is not enough free space')
    }
    await check(app)
  }
}

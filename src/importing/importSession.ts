import { asFailure, type Failure } from '@/lib/failure'
import { createStore } from '@/lib/store'
import type { Book } from '@/library/model'
import type { PickedFile, PickedFolder, Picking } from '@/platform/picking.types'
import { Cancelled } from './cancel'
import { readPickedCover } from './covers'
import { bytesOf, type Draft } from './draft'
import { withEpub } from './epubFacts'
import { readDraft } from './readDraft'
import { saveDraft } from './saveDraft'

/** Drawing each block's progress would take time from the copy. */
const PROGRESS_INTERVAL_MS = 250

export interface Duplicate {
  book: Book
  answer(keepBoth: boolean): void
}

export type ImportState = { failure?: Failure } & (
  | { step: 'choosing' }
  | { step: 'reading'; done: number; total: number }
  | { step: 'checking'; draft: Draft; isEdited?: boolean; isBusy?: boolean }
  | { step: 'copying'; draft: Draft; done: number; duplicate?: Duplicate }
  | { step: 'done'; book: Book }
)

export type ImportSession = ReturnType<typeof createImportSession>

/** One visit to the Import screen. Every command settles; a failure is part of the state. */
export function createImportSession(picking: Picking) {
  const state = createStore<ImportState>({ step: 'choosing' })
  const everPicked: PickedFile[] = []
  let controller = new AbortController()
  let running: Promise<void> | undefined

  const discardPicked = () => everPicked.splice(0).forEach((file) => file.copy?.discard())

  function throttled(show: (done: number, total: number) => void) {
    const { signal } = controller
    let shownAtMs = 0
    return (done: number, total: number) => {
      if (signal.aborted || (done < total && Date.now() - shownAtMs < PROGRESS_INTERVAL_MS)) return
      shownAtMs = Date.now()
      show(done, total)
    }
  }

  /** One piece of work at a time. If it fails or is cancelled, the screen goes back to before. */
  async function run(work: (signal: AbortSignal) => Promise<ImportState | undefined>) {
    if (running) return
    const before = { ...state.get(), failure: undefined }
    controller = new AbortController()
    const fail = (error: unknown) => {
      controller.abort()
      const failure = error instanceof Cancelled ? undefined : asFailure(error, 'The import failed')
      return { ...before, failure }
    }
    running = work(controller.signal)
      .catch(fail)
      .then((after) => {
        running = undefined
        state.set(after ?? before)
      })
    await running
  }

  /** Outside `run`, since a browser may never say that its picker was closed. */
  async function pick(choose: () => Promise<PickedFolder | undefined>) {
    try {
      const picked = await choose()
      for (const file of picked?.files ?? []) everPicked.push(file)
      return picked
    } catch (error) {
      state.set({ ...state.get(), failure: asFailure(error, 'Could not open that') })
      return undefined
    }
  }

  const pickLoose = (kind: 'audio' | 'epub' | 'image') =>
    pick(async () => {
      const files = await picking.pickFiles(kind)
      return files.length > 0 ? { name: '', files } : undefined
    })

  async function read(picked: PickedFolder | undefined) {
    if (!picked) return
    await run(async (signal) => {
      state.set({ step: 'reading', done: 0, total: 0 })
      const onProgress = throttled((done, total) => state.set({ step: 'reading', done, total }))
      return { step: 'checking', draft: await readDraft(picked, { signal, onProgress }) }
    })
  }

  function edit(change: Partial<Draft>) {
    const now = state.get()
    if (now.step !== 'checking' || now.isBusy) return
    state.set({ step: 'checking', draft: { ...now.draft, ...change }, isEdited: true })
  }

  async function add(
    kind: 'epub' | 'image',
    to: (draft: Draft, file: PickedFile) => Promise<Draft>,
  ) {
    const file = (await pickLoose(kind))?.files[0]
    const now = state.get()
    if (!file || now.step !== 'checking') return
    await run(async () => {
      state.set({ ...now, isBusy: true, failure: undefined })
      return { step: 'checking', draft: await to(now.draft, file), isEdited: true }
    })
  }

  async function save() {
    const now = state.get()
    if (now.step !== 'checking' || !now.draft.title.trim()) return
    const copying = { step: 'copying', draft: now.draft, done: 0 } as const
    await run(async (signal) => {
      state.set(copying)
      const book = await saveDraft(now.draft, {
        signal,
        onProgress: throttled((done) => state.set({ ...copying, done })),
        keepDuplicate: (existing) =>
          new Promise((resolve) => {
            const copied = state.get()
            const answer = (keepBoth: boolean) => {
              state.set(copied)
              resolve(keepBoth)
            }
            if (signal.aborted) return resolve(false)
            state.set({
              ...copying,
              done: bytesOf(now.draft.files),
              duplicate: { book: existing, answer },
            })
          }),
      })
      return { step: 'done', book }
    })
  }

  /** Stops the reading or the copy, and settles once what it wrote has gone. */
  async function cancel() {
    const now = state.get()
    controller.abort()
    if (now.step === 'copying') now.duplicate?.answer(false)
    await running
  }

  return {
    state,
    chooseFiles: async () => read(await pickLoose('audio')),
    chooseFolder: async () => read(await pick(() => picking.pickFolder())),
    chooseEpub: () => add('epub', withEpub),
    chooseCover: () =>
      add('image', async (draft, file) => ({ ...draft, cover: await readPickedCover(file) })),
    edit,
    save,
    cancel,
    /** Back to the first step, with nothing left of what was picked. */
    async reset() {
      await cancel()
      state.set({ step: 'choosing' })
      discardPicked()
    },
  }
}

import { createPacer } from '@/lib/pacer'

/** Long work that yields wherever it may be paused. */
export type Steps<Result> = Generator<void, Result, void>

const ITEMS_A_STEP = 500

export function runAtOnce<Result>(steps: Steps<Result>): Result {
  for (;;) {
    const step = steps.next()
    if (step.done) return step.value
  }
}

/** For the thread that draws: touches get through between the steps. */
export async function runPaced<Result>(steps: Steps<Result>): Promise<Result> {
  const pace = createPacer()
  for (;;) {
    const step = steps.next()
    if (step.done) return step.value
    await pace()
  }
}

export function* mapInSteps<Item, Result>(
  items: readonly Item[],
  convert: (item: Item, index: number) => Result,
): Steps<Result[]> {
  const results: Result[] = []
  for (let index = 0; index < items.length; index++) {
    results.push(convert(items[index], index))
    if (results.length % ITEMS_A_STEP === 0) yield
  }
  return results
}

const SLICE_MS = 40

/** Awaited between the steps of long work, it lets touches and drawing through now and then. */
export function createPacer() {
  let sliceStartMs = Date.now()
  return async () => {
    if (Date.now() - sliceStartMs < SLICE_MS) return
    await new Promise((resolve) => setTimeout(resolve, 0))
    sliceStartMs = Date.now()
  }
}

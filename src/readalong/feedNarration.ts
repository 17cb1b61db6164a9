import type { MarkersNear } from '@/alignment/markers/findMarker'
import { indexAtTime } from '@/alignment/markers/spans'
import type { Unsubscribe } from '@/lib/store'
import type { ReaderHandle } from '@/reader/readerHandle'
import { setClock, setCues, setEstimate, type Clock } from './messages'
import { positionOf } from './page/spokenAt'

const CUES_BEHIND = 2
const CUES_AHEAD = 24
const REFILL_UNDER_CUES = 8
/** An estimate moves on in steps of about a line. */
const ESTIMATE_STEP_MS = 3000
/** The page's clock is corrected once it is this far off, in real time. */
const MAX_DRIFT_MS = 15

export interface NarrationSource {
  readClock(): Clock
  /** The audio moved on, was sought, or changed its state. */
  onTick(listener: () => void): Unsubscribe
  /** Markers or corrections changed. */
  onRevised(listener: () => void): Unsubscribe
  markersNear(ms: number, before: number, after: number): Promise<MarkersNear>
  estimatePlace(ms: number): Promise<string>
  onExactness(isExact: boolean): void
  onFailure(error: unknown): void
}

/** The stretch of audio for which the page's cues are enough. */
function servedBy({ markers, isCovered }: MarkersNear, ms: number) {
  if (!isCovered) return { fromMs: ms, toMs: ms + ESTIMATE_STEP_MS }
  const at = indexAtTime(markers, ms)
  const refillMs = markers[at + CUES_AHEAD - REFILL_UNDER_CUES]?.startMs ?? Infinity
  // Looking again now and then finds where the markers run out.
  return {
    fromMs: markers[at]?.startMs ?? ms,
    toMs: Math.min(refillMs, ms + 10 * ESTIMATE_STEP_MS),
  }
}

/** Keeps the page supplied with the audio's clock and the few sentences around it. */
export function feedNarration(
  reader: Pick<ReaderHandle, 'keep'>,
  source: NarrationSource,
): Unsubscribe {
  let sent: Clock | undefined
  let served: { fromMs: number; toMs: number } | undefined
  let revision = 0
  let isLoading = false
  let isStopped = false

  async function load(ms: number) {
    const loadedRevision = revision
    // After a seek or a pin, the old estimate must not pull the text back meanwhile.
    reader.keep(setEstimate, null)
    const near = await source.markersNear(ms, CUES_BEHIND, CUES_AHEAD)
    const estimate = near.isCovered ? null : await source.estimatePlace(ms)
    if (isStopped) return
    reader.keep(setCues, near.markers)
    reader.keep(setEstimate, estimate)
    source.onExactness(near.isCovered)
    served = loadedRevision === revision ? servedBy(near, ms) : undefined
  }

  function tick() {
    if (isStopped) return
    const clock = source.readClock()
    const { positionMs, rate } = clock
    const driftMs = sent ? Math.abs(positionOf(sent, clock.readAtEpochMs) - positionMs) : 0
    if (sent?.rate !== rate || driftMs > MAX_DRIFT_MS * rate) reader.keep(setClock, (sent = clock))

    if (isLoading || (served && served.fromMs <= positionMs && positionMs < served.toMs)) return
    isLoading = true
    load(positionMs)
      .catch((error) => {
        // Reported once, not on every tick.
        served = { fromMs: 0, toMs: Infinity }
        if (!isStopped) source.onFailure(error)
      })
      .finally(() => {
        isLoading = false
        tick()
      })
  }

  const stops = [
    source.onTick(tick),
    source.onRevised(() => {
      revision++
      served = undefined
      tick()
    }),
  ]
  tick()
  return () => {
    isStopped = true
    for (const stop of stops) stop()
  }
}

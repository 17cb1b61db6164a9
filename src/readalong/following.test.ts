import { indexAtTime } from '@/alignment/markers/spans'
import { createSignal } from '@/lib/store'
import { feedNarration } from './feedNarration'
import type { Clock } from './messages'
import { positionOf, spokenAt, steadied } from './page/spokenAt'

const cue = (startMs: number, endMs: number, words?: number[]) => ({
  cfi: `at ${startMs}`,
  startMs,
  endMs,
  words: words?.map((ms) => ({ text: 'word', startMs: ms })),
})

test('a sentence stays lit through a pause, but not through speech that is not in the text', () => {
  const cues = [cue(1000, 2000, [1000, 1500]), cue(4000, 5000), cue(30_000, 31_000)]
  const litAt = (ms: number) => spokenAt(cues, ms).sentence?.startMs
  expect([0, 999, 3000, 4000, 5400, 6000, 30_000, 40_000].map(litAt)).toEqual([
    undefined,
    1000,
    1000,
    4000,
    4000,
    undefined,
    30_000,
    undefined,
  ])
  expect(spokenAt(cues, 1200)).toMatchObject({ wordIndex: 0, nextChangeMs: 1480 })
  expect(spokenAt(cues, 1480)).toMatchObject({ wordIndex: 1, nextChangeMs: 3980 })
})

test('a small correction of the clock never moves the highlight back, and a seek does', () => {
  expect([steadied(5000, 4900, 1), steadied(5000, 4000, 1), steadied(5000, 4900, 0)]).toEqual([
    5000, 4000, 4900,
  ])
})

function startFeed(coveredUntilMs: number) {
  const cues = Array.from({ length: 300 }, (_, at) => cue(at * 1000, at * 1000 + 900))
  const [ticked, revised] = [createSignal(), createSignal()]
  const rig = { kept: {} as Record<string, never>, loads: 0, coveredUntilMs }
  let clock: Clock = { positionMs: 0, rate: 3, readAtEpochMs: 0 }
  feedNarration(
    { keep: ({ type }, payload) => void Object.assign(rig.kept, { [type]: payload }) },
    {
      readClock: () => clock,
      onTick: ticked.subscribe,
      onRevised: revised.subscribe,
      async markersNear(ms, before, after) {
        rig.loads++
        const next = indexAtTime(cues, ms) + 1
        const isCovered = ms < rig.coveredUntilMs
        return {
          markers: isCovered ? cues.slice(Math.max(0, next - before), next + after) : [],
          isCovered,
        }
      },
      estimatePlace: async (ms) => `about ${ms}`,
      onExactness: () => undefined,
      onFailure(error) {
        throw error
      },
    },
  )
  const settle = () => new Promise((resolve) => setImmediate(resolve))
  return Object.assign(rig, {
    async status(readAtEpochMs: number, positionMs: number) {
      clock = { ...clock, readAtEpochMs, positionMs }
      ticked.emit()
      await settle()
    },
    async revise() {
      revised.emit()
      await settle()
    },
    litAt: (epochMs: number) =>
      spokenAt(rig.kept['readalong.cues'], positionOf(rig.kept['readalong.clock'], epochMs))
        .sentence?.startMs,
  })
}

test('at 3× with statuses 500 ms apart, the page always holds the sentence that is due', async () => {
  const feed = startFeed(Infinity)
  for (let epochMs = 0; epochMs < 60_000; epochMs += 500) {
    await feed.status(epochMs, epochMs * 3)
    expect(feed.litAt(epochMs + 450)).toBe(Math.floor(((epochMs + 450) * 3) / 1000) * 1000)
  }
  expect(feed.loads).toBeLessThan(15)
  await feed.status(60_000, 7000)
  expect(feed.litAt(60_000)).toBe(7000)
})

test('an estimate stands in until the part being heard is aligned', async () => {
  const feed = startFeed(0)
  await feed.status(0, 9000)
  expect([feed.kept['readalong.estimate'], feed.litAt(0)]).toEqual(['about 9000', undefined])
  feed.coveredUntilMs = Infinity
  await feed.revise()
  expect([feed.kept['readalong.estimate'], feed.litAt(0)]).toEqual([null, 9000])
})

import fc from 'fast-check'
import { clamp } from '@/lib/numbers'
import { STATUS_INTERVAL_MS } from '@test/fakes/audioEngine'
import { createRig, type Rig } from '@test/support/playerRig'
import { SPEED } from './speed'

const RUNS = 2000
const BOOK_MS = 400_000
const SHELF = {
  a: { filesMs: [100_000, 2000, 98_000, 200_000], chapterStartsMs: [0, 102_000, 106_000, 300_000] },
  b: { filesMs: [BOOK_MS] },
}
const MAX_LAG_MS = 5000 + STATUS_INTERVAL_MS

/** `share` runs from 0 to 1. A number that comes back is where the listener asked to be. */
type Action = (rig: Rig, share: number) => unknown

const ACTIONS: Record<string, Action> = {
  play: ({ player, state }) => (state().finished ? (player.play(), 0) : player.play()),
  pause: ({ player }) => player.pause(),
  seek: ({ player }, share) => (player.seek(share * BOOK_MS), Math.round(share * BOOK_MS)),
  seekNearFileEnd: ({ player }) => (player.seek(99_000), 99_000),
  skip({ player }, share) {
    const direction = share < 0.5 ? -1 : 1
    const targetMs = clamp(player.positionNow() + direction * 30_000, 0, BOOK_MS)
    player.skip(direction)
    return targetMs
  },
  speed: ({ player }, share) => player.setSpeed(share * SPEED.max),
  sleep: ({ player }, share) => player.setSleep(share < 0.5 ? 'chapterEnd' : 5),
  background: ({ player }) => player.checkpoint(),
  openOther: ({ player, state }) => player.open(state().book.id === 'a' ? 'b' : 'a'),
  restart: (rig, share) => rig.restart(1 + Math.round(share * 1e6)),
  toggleTimers: ({ clock }) => void (clock.timersRun = !clock.timersRun),
  lockPause: ({ fake }) => fake.lockScreen.pause(),
  lockPlay: ({ fake }) => fake.lockScreen.play(),
  lockSeek({ fake, heard, state }, share) {
    if (!fake.isSounding() || state().buffering) return
    const toMs = Math.round(share * 0.9 * fake.engine.read().durationMs)
    // A move of a second or so cannot be told from playing, and waits for the next save.
    if (Math.abs(toMs - fake.now.positionMs) < 2000) return
    fake.lockScreen.seek(toMs)
    const { ms } = heard()
    fake.deliver()
    return ms
  },
  falsePause: ({ fake }) => fake.falsePause(),
  stall: ({ fake }, share) => void (fake.faults.stalledSteps = Math.round(share * 12)),
  failLoads: ({ fake }, share) => void (fake.faults.failingLoads = Math.round(share * 5)),
  loseALoad: ({ fake }) => void (fake.faults.silentLoads = 1),
  reclaim: ({ fake }) => fake.reclaim(),
  resetMediaServices({ fake }) {
    fake.resetMediaServices()
    fake.deliver()
  },
}

const steps = fc.array(
  fc.record({
    action: fc.constantFrom(...Object.keys(ACTIONS), 'play', 'play', 'play'),
    share: fc.integer({ min: 0, max: 100 }).map((percent) => percent / 100),
    thenMs: fc.constantFrom(0, 0, 250, 250, 500, 1000, 6500),
  }),
  { minLength: 5, maxLength: 25, size: 'max' },
)

test('whatever happens, the stored place is at most 5 s and a status behind, and never reset', async () => {
  let soundingSteps = 0
  const keepsThePlace = fc.asyncProperty(steps, async (sequence) => {
    const rig = createRig(SHELF, { rewindOnResume: false })
    await rig.player.open('b', { atMs: 200_000 })
    rig.clock.advance(1)
    await rig.listen('a', 50_000)
    /** For each book, where the listener last asked to be, and how far sound has come since. */
    const truth = {
      a: { askedMs: 50_000, reachedMs: 50_000 },
      b: { askedMs: 200_000, reachedMs: 200_000 },
    }
    let trail: { at: number; ms: number }[] = []

    function checkPlace() {
      const { id } = rig.state().book
      const place = truth[id]
      const now = rig.clock.now()
      const storedMs = rig.records.get(id).positionMs
      const heard = rig.heard()
      if (heard?.id === id && !rig.state().buffering)
        place.reachedMs = Math.max(place.reachedMs, heard.ms)
      if (rig.fake.isSounding() && rig.state().playing && !rig.state().buffering) {
        soundingSteps++
        trail.push({ at: now, ms: heard.ms })
      }
      const dueMs = trail.findLast(({ at }) => now - at >= MAX_LAG_MS)?.ms ?? place.askedMs
      // A chapter timer steps back to the chapter's end, by one status at most.
      const slackMs = STATUS_INTERVAL_MS * SPEED.max
      if (storedMs < dueMs - slackMs || storedMs > place.reachedMs + 2 * slackMs) {
        throw new Error(`Stored ${storedMs}, due ${dueMs}, reached ${place.reachedMs}`)
      }
    }

    for (const { action, share, thenMs } of sequence) {
      rig.clock.advance(1)
      const askedMs = await ACTIONS[action](rig, share)
      const { id } = rig.state().book
      if (typeof askedMs === 'number') truth[id] = { askedMs, reachedMs: askedMs }
      if (typeof askedMs === 'number' || action === 'restart' || action === 'openOther') trail = []
      await rig.pass(thenMs, checkPlace)
    }
  })
  await fc.assert(keepsThePlace, { seed: 3, numRuns: RUNS })
  expect(soundingSteps).toBeGreaterThan(RUNS * 10)
})

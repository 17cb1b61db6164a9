import { Failure } from '@/lib/failure'
import { createRig, expectNear, HOUR_BOOK, listening, MINUTE_MS } from '@test/support/playerRig'

describe('one timeline across files', () => {
  test('files follow one another with no timers, and the book stops at its end', async () => {
    const rig = createRig({ a: { filesMs: [4000, 300, 4000] } })
    rig.clock.timersRun = false
    await rig.listen('a')
    const played = new Set<string>()
    await rig.pass(12_000, () => rig.fake.isSounding() && played.add(rig.fake.now.uri))
    expect([...played]).toEqual(['a/0', 'a/1', 'a/2'])
    expect(rig.state()).toMatchObject({ playing: false, finished: true, failure: undefined })
    expect(rig.records.get('a').positionMs).toBe(8300)

    await rig.listen('a')
    expectNear(rig.heard().ms, 0)
  })

  test('five quick skips move five skips, across a file and through stale statuses', async () => {
    const rig = await listening(19 * MINUTE_MS)
    for (let tap = 0; tap < 5; tap++) {
      rig.player.skip(1)
      await rig.pass(100)
    }
    await rig.pass(750)
    expectNear(rig.heard().ms, 21.5 * MINUTE_MS)
    expectNear(rig.positionMs(), 21.5 * MINUTE_MS)
    expect(rig.fake.isSounding()).toBe(true)
  })

  test('a seek to the very end finishes the book', async () => {
    const rig = await listening(59.9 * MINUTE_MS)
    rig.player.skip(1)
    expect(rig.state()).toMatchObject({ playing: false, finished: true })
    expect(rig.fake.isSounding()).toBe(false)
  })

  test('previous restarts the chapter only after its first 3 s', async () => {
    const rig = await listening(20 * MINUTE_MS + 3500)
    rig.player.previousChapter()
    expect(rig.positionMs()).toBe(20 * MINUTE_MS)
    await rig.pass(2500)
    rig.player.previousChapter()
    expect(rig.positionMs()).toBe(10 * MINUTE_MS)
    for (let tap = 0; tap < 4; tap++) rig.player.nextChapter()
    expect(rig.positionMs()).toBe(40 * MINUTE_MS)
  })

  test('the clock is carried forward between statuses, but not for long', async () => {
    const rig = await listening(MINUTE_MS)
    rig.player.setSpeed(2)
    await rig.pass(500)
    rig.clock.advance(100)
    expect(rig.player.positionNow()).toBe(rig.positionMs() + 200)
    rig.clock.advance(MINUTE_MS)
    expect(rig.player.positionNow()).toBe(rig.positionMs() + 2000)
  })

  test('a place beyond the length that the engine guessed is kept', async () => {
    const rig = createRig({ a: HOUR_BOOK })
    rig.world.engineLengthShare = 0.5
    await rig.listen('a', 15 * MINUTE_MS)
    await rig.pass(4000)
    expect(rig.fake.now).toMatchObject({ uri: 'a/0', positionMs: 7.5 * MINUTE_MS + 4000 })
    expect(rig.positionMs()).toBe(15 * MINUTE_MS + 4000)
  })

  test('a tick changes the position and not the state', async () => {
    const rig = await listening(MINUTE_MS)
    const before = rig.state()
    await rig.pass(12_000)
    expect(rig.positionMs()).toBe(MINUTE_MS + 12_000)
    expect(rig.state()).toBe(before)
  })
})

describe('a file that holds half of what its header promises', () => {
  async function listeningAt(atMs: number) {
    const rig = createRig({ a: { ...HOUR_BOOK, isCutShort: true } })
    rig.world.engineLengthShare = 2
    await rig.listen('a', atMs)
    await rig.pass(500)
    return rig
  }

  test('is resumed and sought at the very place', async () => {
    const rig = await listeningAt(5 * MINUTE_MS)
    expectNear(rig.heard().ms, 5 * MINUTE_MS)
  })

  test.each(['fails', 'runs on'])('ends with its audio, where the engine %s', async (habit) => {
    const rig = await listeningAt(20 * MINUTE_MS - 1500)
    if (habit === 'fails') rig.fake.reclaim()
    await rig.pass(habit === 'fails' ? 1000 : 3000)
    expect(rig.fake.now).toMatchObject({ uri: 'a/1', running: true })
  })
})

test('a download is resumed at the very place, though its server misjudged its length', async () => {
  const rig = createRig({ a: { ...HOUR_BOOK, downloaded: true } })
  rig.world.engineLengthShare = 1.1
  await rig.listen('a', 5 * MINUTE_MS)
  await rig.pass(500)
  expectNear(rig.heard().ms, 5 * MINUTE_MS)
})

describe('speed', () => {
  test('each book starts from the default and then keeps its own', async () => {
    const rig = await listening(0, { defaultSpeed: 1.2 })
    rig.player.setSpeed(7)
    await rig.listen('b')
    expect(rig.fake.now.rate).toBe(1.2)
    await rig.restart()
    await rig.listen('a')
    expect(rig.fake.now.rate).toBe(3)
  })

  test('the speed shown is the one that the engine reports', async () => {
    const rig = await listening()
    rig.fake.faults.maxRate = 2
    rig.player.setSpeed(2.5)
    await rig.pass(1500)
    expect(rig.state().speed).toBe(2)
  })
})

describe('what happens outside the app', () => {
  test('a pause, a play and a seek from the lock screen are adopted and saved', async () => {
    const rig = await listening(MINUTE_MS)
    rig.fake.lockScreen.pause()
    await rig.pass(250)
    expect(rig.state().playing).toBe(false)
    rig.fake.lockScreen.seek(5 * MINUTE_MS)
    await rig.pass(250)
    expect(rig.records.get('a').positionMs).toBe(5 * MINUTE_MS)
    rig.fake.lockScreen.play()
    await rig.pass(250)
    expect(rig.state().playing).toBe(true)
  })

  test('a lock-screen skip back straight after a skip forward is not taken for stale', async () => {
    const rig = await listening(MINUTE_MS)
    rig.player.skip(1)
    await rig.pass(250)
    rig.fake.lockScreen.seek(MINUTE_MS)
    await rig.pass(250)
    expectNear(rig.positionMs(), MINUTE_MS)
  })

  describe('a lock-screen jump to a file’s start', () => {
    async function jumpFrom(atMs: number, { paused = false } = {}) {
      const rig = await listening(atMs)
      if (paused) rig.player.pause()
      await rig.pass(250)
      rig.fake.lockScreen.seek(0)
      await rig.pass(1000)
      return rig
    }

    test.each([false, true])(
      'is a skip that goes on into the file before (paused: %s)',
      async (paused) => {
        const rig = await jumpFrom(20 * MINUTE_MS + 10_000, { paused })
        expectNear(rig.heard().ms, 20 * MINUTE_MS - 20_000)
        expectNear(rig.records.get('a').positionMs, 20 * MINUTE_MS - 20_000)
        expect(rig.state()).toMatchObject({ playing: !paused, chapterIndex: 1 })
        expect(rig.fake.isSounding()).toBe(!paused)
        expect(rig.world.jumps.filter(({ toMs }) => toMs <= 20 * MINUTE_MS)).toEqual([])
      },
    )

    test.each([
      ['from further in than a skip', 20 * MINUTE_MS + 40_000, 20 * MINUTE_MS],
      ['in the first file', 10_000, 0],
    ])('stays there %s', async (_where, atMs, expectedMs) => {
      expectNear((await jumpFrom(atMs)).heard().ms, expectedMs)
    })
  })

  test('a call’s pause is not repeated to the engine, which would cancel its resume', async () => {
    const rig = await listening(MINUTE_MS)
    const pause = jest.spyOn(rig.fake.engine, 'pause')
    rig.fake.lockScreen.pause()
    await rig.pass(3000)
    expect(pause).not.toHaveBeenCalled()
  })

  test('neither a false pause nor rebuffering changes what the listener wants', async () => {
    const rig = await listening(MINUTE_MS)
    rig.fake.falsePause()
    rig.fake.faults.stalledSteps = 8
    await rig.pass(1000)
    expect(rig.state()).toMatchObject({ playing: true, buffering: true })
    await rig.pass(2000)
    expect(rig.state()).toMatchObject({ playing: true, buffering: false })
  })
})

describe('faults', () => {
  test.each(['reclaim', 'resetMediaServices'] as const)('it plays on after %s', async (fault) => {
    const rig = await listening(5 * MINUTE_MS)
    rig.world.jumps.length = 0
    rig.fake[fault]()
    await rig.pass(1500, () => expectNear(rig.records.get('a').positionMs, 5 * MINUTE_MS))
    expectNear(rig.heard().ms, 5 * MINUTE_MS)
    expect(rig.fake.isSounding()).toBe(true)
    expect(rig.world.jumps).toEqual([])
  })

  test.each(['failingLoads', 'silentLoads', 'ignoredSeeks'] as const)(
    '%s are tried again with fresh addresses, a few times, and then reported',
    async (fault) => {
      const rig = createRig({ a: HOUR_BOOK })
      rig.fake.faults[fault] = Infinity
      await rig.listen('a', 25 * MINUTE_MS)
      await rig.pass(2 * MINUTE_MS)
      expect(rig.state().playing).toBe(false)
      expect(rig.state().failure.detail).toContain('1.mp3')
      expect([rig.fake.now.loads, rig.world.freshAddresses]).toEqual([4, 3])
      expect(rig.records.get('a').positionMs).toBe(25 * MINUTE_MS)

      rig.fake.faults[fault] = 0
      await rig.listen('a')
      expect(rig.state()).toMatchObject({ playing: true, failure: undefined })
      expectNear(rig.heard().ms, 25 * MINUTE_MS)
    },
  )

  test('a missing next file is reported, and the place is its start', async () => {
    const rig = await listening(20 * MINUTE_MS - 1000)
    rig.world.addressFailure = new Failure('Missing')
    await rig.pass(2000)
    expect(rig.state()).toMatchObject({ playing: false, failure: { message: 'Missing' } })
    expect(rig.records.get('a').positionMs).toBe(20 * MINUTE_MS)
  })

  test('a place that cannot be saved is reported once', async () => {
    const rig = await listening()
    rig.world.diskIsFull = true
    await rig.pass(20_000)
    expect(rig.world.failures.map(({ message }) => message)).toEqual(['Could not save your place'])
  })
})

describe('the book changes while it is loaded', () => {
  test('a streamed book loads only when played, and plays on once downloaded', async () => {
    const rig = createRig({ a: { ...HOUR_BOOK, streamed: true } })
    await rig.player.open('a', { atMs: MINUTE_MS })
    await rig.pass(1000)
    expect(rig.fake.now.loads).toBe(0)
    await rig.listen('a')
    rig.player.setSleep('chapterEnd')
    await rig.changeBook('a', { audioHash: 'downloaded' })
    await rig.pass(750)
    expect(rig.fake.now.loads).toBe(2)
    expect(rig.state()).toMatchObject({ playing: true, sleep: { mode: 'chapterEnd' } })
    expectNear(rig.heard().ms, MINUTE_MS)
  })

  test('a new title shows without a reload, and a deleted book falls silent', async () => {
    const rig = await listening()
    await rig.changeBook('a', { title: 'Renamed' })
    expect([rig.state().book.title, rig.fake.now.loads]).toEqual(['Renamed', 1])
    await rig.changeBook('a', undefined)
    expect(rig.state()).toBeUndefined()
    expect(rig.fake.isSounding()).toBe(false)
  })
})

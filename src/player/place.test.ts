import { expectNear, listening, MINUTE_MS } from '@test/support/playerRig'

describe('the place', () => {
  test('it is saved on pause, seek, book change and going to the background', async () => {
    const rig = await listening(MINUTE_MS)
    const leavings = [rig.player.checkpoint, rig.player.pause, () => rig.player.open('b')]
    for (const leave of leavings) {
      rig.player.play()
      await rig.pass(2000)
      const { ms } = rig.heard()
      await leave()
      expect(rig.records.get('a').positionMs).toBe(ms)
    }
    rig.player.seek(30 * MINUTE_MS)
    expect(rig.records.get('b').positionMs).toBe(30 * MINUTE_MS)
  })

  test('a restart offers the last book, paused at its place', async () => {
    const rig = await listening(MINUTE_MS)
    await rig.listen('b', 25 * MINUTE_MS)
    await rig.pass(5000)
    const stored = rig.records.get('b')
    await rig.restart()
    await rig.pass(2000, () => expect(rig.positionMs()).toBe(stored.positionMs))
    expect(rig.state()).toMatchObject({ book: { id: 'b' }, playing: false })
    expect(rig.heard().ms).toBe(stored.positionMs)
    expect(rig.records.get('b')).toBe(stored)
  })

  test('opening the loaded book again neither seeks nor pauses', async () => {
    const rig = await listening(MINUTE_MS)
    const { seeks, loads } = rig.fake.now
    await rig.player.open('a')
    await rig.listen('a')
    expect(rig.fake.now).toMatchObject({ seeks, loads, running: true })
  })

  test('of two books opened at once, the later one is loaded', async () => {
    const rig = await listening()
    await Promise.all([rig.player.open('b', { play: true }), rig.player.open('a')])
    expect(rig.state().book.id).toBe('a')
  })
})

describe('jumps', () => {
  test('a run of big jumps is undone to where it began; a skip offers no undo', async () => {
    const rig = await listening()
    rig.player.skip(1)
    expect(rig.world.jumps).toEqual([])
    rig.player.nextChapter()
    rig.player.nextChapter()
    rig.world.jumps.at(-1).undo()
    expectNear(rig.positionMs(), 30_000)
    expect(rig.state().places).toHaveLength(1)
  })

  test('a big jump on the lock screen can be undone, but not once another book is open', async () => {
    const rig = await listening()
    rig.fake.lockScreen.seek(15 * MINUTE_MS)
    await rig.pass(1500)
    const [jump] = rig.world.jumps
    jump.undo()
    expectNear(rig.positionMs(), 0)
    await rig.listen('b', 5 * MINUTE_MS)
    jump.undo()
    expectNear(rig.positionMs(), 5 * MINUTE_MS)
  })

  test('eight recent places survive a restart, the sleep timer’s among them', async () => {
    const rig = await listening()
    rig.player.pause()
    rig.player.setSleep(5)
    rig.player.skip(1)
    for (let jump = 1; jump <= 12; jump++) {
      rig.clock.advance(10_000)
      rig.player.seek(jump * 2 * MINUTE_MS)
    }
    await rig.restart()
    const { places } = rig.state()
    expect(places).toHaveLength(8)
    expect(places[0]).toMatchObject({ positionMs: 22 * MINUTE_MS, reason: 'jump' })
    expect(places[7].reason).toBe('sleep')
  })
})

describe('rewinding on resuming', () => {
  async function pausedAfterAMinute(prefs = {}) {
    const rig = await listening(MINUTE_MS, prefs)
    await rig.pass(MINUTE_MS)
    rig.player.pause()
    return rig
  }

  test.each([
    [5000, 0],
    [MINUTE_MS, 2000],
    [10 * MINUTE_MS, 6000],
    [60 * MINUTE_MS, 15_000],
    [24 * 60 * MINUTE_MS, 30_000],
  ])('a break of %i ms rewinds %i ms, across a restart', async (breakMs, rewindMs) => {
    const rig = await pausedAfterAMinute()
    await rig.restart(breakMs)
    rig.player.play()
    expect(rig.positionMs()).toBe(2 * MINUTE_MS - rewindMs)
  })

  test('a resume from the lock screen rewinds too, and never twice', async () => {
    const rig = await pausedAfterAMinute()
    for (let resume = 0; resume < 2; resume++) {
      rig.clock.advance(60 * MINUTE_MS)
      rig.fake.lockScreen.play()
      await rig.pass(750)
      rig.player.pause()
      expectNear(rig.heard().ms, 2 * MINUTE_MS - 15_000)
    }
  })

  test('there is none after a deliberate seek, or with the setting off', async () => {
    const sought = await pausedAfterAMinute()
    sought.player.seek(5 * MINUTE_MS)
    const off = await pausedAfterAMinute({ rewindOnResume: false })
    for (const rig of [sought, off]) {
      await rig.restart(60 * MINUTE_MS)
      rig.player.play()
    }
    expect([sought.positionMs(), off.positionMs()]).toEqual([5 * MINUTE_MS, 2 * MINUTE_MS])
  })
})

import { createSignal } from '@/lib/store'
import { expectNear, listening, MINUTE_MS, type Rig } from '@test/support/playerRig'
import { MAX_SHAKES, shakeToExtend } from './shakeToExtend'

const DAY_MS = 24 * 60 * MINUTE_MS

describe('a timed sleep', () => {
  test.each([0.5, 3])(
    'at speed %d it fades for the last 10 s and pauses at 5:00',
    async (speed) => {
      const rig = await listening(18 * MINUTE_MS)
      rig.player.setSpeed(speed)
      rig.player.setSleep(5)
      await rig.pass(290_000)
      expect(rig.fake.now.volume).toBe(1)
      await rig.pass(5000)
      expect(rig.fake.now.volume).toBe(0.5)
      await rig.pass(4750)
      expect(rig.fake.isSounding()).toBe(true)
      await rig.pass(250)
      expect(rig.fake.now).toMatchObject({ running: false, volume: 1 })
      expect(rig.state()).toMatchObject({ playing: false, sleep: undefined })
      expect(rig.records.get('a')).toMatchObject({ sleepMode: 'off', positionMs: rig.heard().ms })
    },
  )

  const waysOut: Record<string, (rig: Rig) => unknown> = {
    cancelling: (rig) => rig.player.setSleep('off'),
    extending: (rig) => rig.player.extendSleep(),
    pausing: (rig) => rig.player.pause(),
    'pausing on the lock screen': (rig) => rig.fake.lockScreen.pause(),
    'the book’s end': (rig) => rig.player.seek(Infinity),
    'deleting the book': (rig) => rig.changeBook('a', undefined),
  }
  test.each(Object.keys(waysOut))('the volume is restored by %s during the fade', async (way) => {
    const rig = await listening()
    rig.player.setSleep(5)
    await rig.pass(296_000)
    await waysOut[way](rig)
    await rig.pass(250)
    expect(rig.fake.now.volume).toBe(1)
  })

  test('it goes on through a restart and into another book', async () => {
    const rig = await listening()
    rig.player.setSleep(5)
    await rig.restart(MINUTE_MS)
    await rig.listen('b')
    await rig.pass(4 * MINUTE_MS)
    expect(rig.state()).toMatchObject({ book: { id: 'b' }, playing: false })
  })

  test('it is never extended past two hours', async () => {
    const { player, clock, state } = await listening()
    expect(player.extendSleep()).toBe(false)
    player.setSleep(115)
    expect([player.extendSleep(15), player.extendSleep()]).toEqual([true, false])
    expect(state().sleep).toMatchObject({ endsAt: clock.now() + 120 * MINUTE_MS })
  })
})

describe('a sleep at the chapter’s end', () => {
  test.each([
    ['within a file', 10 * MINUTE_MS],
    ['at a file’s end', 20 * MINUTE_MS],
  ])('it pauses exactly there %s, and only once', async (_where, endMs) => {
    const rig = await listening(endMs - 2900)
    rig.player.setSpeed(3)
    rig.player.setSleep('chapterEnd')
    await rig.pass(3000)
    expect(rig.state()).toMatchObject({ playing: false, sleep: undefined })
    expect([rig.heard().ms, rig.records.get('a').positionMs]).toEqual([endMs, endMs])
    rig.clock.advance(DAY_MS)
    rig.player.play()
    await rig.pass(1000)
    expect(rig.heard().ms).toBe(endMs + 3000)
  })

  test('it follows a seek in the app and one on the lock screen', async () => {
    const rig = await listening(45 * MINUTE_MS)
    rig.player.setSleep('chapterEnd')
    rig.player.seek(MINUTE_MS)
    await rig.pass(1000)
    expect(rig.state().sleep).toMatchObject({ endMs: 10 * MINUTE_MS })
    rig.fake.lockScreen.seek(11 * MINUTE_MS)
    await rig.pass(1500)
    expect(rig.state()).toMatchObject({ playing: true, sleep: { endMs: 20 * MINUTE_MS } })
  })
})

describe.each([5, 'chapterEnd'] as const)('a timer (%s) left from last night', (choice) => {
  const resumes: Record<string, (rig: Rig) => unknown> = {
    'in the app': (rig) => rig.player.play(),
    'on the lock screen': (rig) => rig.fake.lockScreen.play(),
    'after a restart': (rig) => rig.restart().then(() => rig.player.play()),
  }
  test.each(Object.keys(resumes))('does not fire on playing %s', async (way) => {
    const rig = await listening(10 * MINUTE_MS - 3000)
    rig.player.setSleep(choice)
    rig.player.pause()
    await rig.pass(250)
    rig.clock.advance(DAY_MS)
    await resumes[way](rig)
    await rig.pass(8000)
    expect(rig.state()).toMatchObject({ playing: true, sleep: undefined })
    expect(rig.fake.now.volume).toBe(1)
  })
})

describe('a shake', () => {
  async function withSensor() {
    const rig = await listening()
    const samples = createSignal<number>()
    const sensor = { on: false, accepted: 0 }
    shakeToExtend({
      ...rig,
      onExtended: () => sensor.accepted++,
      watchAcceleration(listener) {
        const stop = samples.subscribe(listener)
        sensor.on = true
        return () => {
          sensor.on = false
          stop()
        }
      },
    })
    const jolt = (count: number) => rig.pass(count * 250, () => samples.emit(2.5))
    return { rig, sensor, jolt }
  }

  test('adds 5 minutes during the fade, once however long it lasts', async () => {
    const { rig, sensor, jolt } = await withSensor()
    const setAt = rig.clock.now()
    rig.player.setSleep(5)
    await rig.pass(295_000)
    await jolt(10)
    expect(sensor.accepted).toBe(1)
    expect(rig.state().sleep).toMatchObject({ endsAt: setAt + 10 * MINUTE_MS })
    expect(rig.fake.now.volume).toBe(1)
  })

  test('turns a chapter timer into one that ends 5 minutes later', async () => {
    const { rig, jolt } = await withSensor()
    rig.player.setSleep('chapterEnd')
    await jolt(3)
    await rig.pass(15 * MINUTE_MS)
    expect(rig.state().playing).toBe(false)
    expectNear(rig.positionMs(), 15 * MINUTE_MS)
  })

  test('a knock is not one, and endless shaking meets a cap', async () => {
    const { rig, sensor, jolt } = await withSensor()
    rig.player.setSleep(5)
    await jolt(2)
    await rig.pass(2000)
    expect(sensor.accepted).toBe(0)
    await jolt(400)
    expect(sensor).toEqual({ accepted: MAX_SHAKES, on: false })
    rig.player.setSleep(5)
    expect(sensor.on).toBe(true)
  })

  test('the sensor is off without a timer, while paused, and with the setting off', async () => {
    const { rig, sensor } = await withSensor()
    const steps = [
      () => undefined,
      () => rig.player.setSleep(5),
      rig.player.pause,
      rig.player.play,
      () => rig.prefs.set({ ...rig.prefs.get(), shakeToExtend: false }),
    ]
    expect(steps.map((step) => (step(), sensor.on))).toEqual([false, true, false, true, false])
  })
})

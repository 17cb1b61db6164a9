import { readingAhead } from './readAhead'

const settle = () => new Promise(setImmediate)

test('blocks are started early only while reads follow one another, and never twice', async () => {
  const started: number[] = []
  const read = readingAhead(async ({ startMs, endMs }) => {
    started.push(startMs)
    return endMs
  }, 95)
  const block = (startMs: number) => read({ startMs, endMs: Math.min(95, startMs + 10) })
  expect([await block(0), await block(50), await block(60)]).toEqual([10, 60, 70])
  await settle()
  expect(started).toEqual([0, 50, 60, 70, 80])
  expect([await block(70), await block(80), await block(90)]).toEqual([80, 90, 95])
  expect(started).toEqual([0, 50, 60, 70, 80, 90])
})

test('two blocks are decoded at a time, and a jump drops those that still wait', async () => {
  const finishers = new Map<number, () => void>()
  const read = readingAhead(
    ({ startMs }) => new Promise<void>((finish) => finishers.set(startMs, finish)),
    1000,
  )
  for (const startMs of [0, 10, 20, 500]) {
    const reading = read({ startMs, endMs: startMs + 10 })
    await settle()
    finishers.get(startMs)()
    await reading
    await settle()
  }
  for (const finish of finishers.values()) finish()
  await settle()
  expect([...finishers.keys()]).toEqual([0, 10, 20, 30, 40, 500])
})

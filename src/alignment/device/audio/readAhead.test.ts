import { readingAhead } from './readAhead'

test('blocks are started early only while reads follow one another, and never twice', async () => {
  const started: number[] = []
  const read = readingAhead(async ({ startMs, endMs }) => {
    started.push(startMs)
    return endMs
  }, 95)
  const block = (startMs: number) => read({ startMs, endMs: Math.min(95, startMs + 10) })
  expect([await block(0), await block(50)]).toEqual([10, 60])
  expect(started).toEqual([0, 50])
  await block(60)
  expect(started).toEqual([0, 50, 60, 70, 80])
  expect([await block(70), await block(80), await block(90)]).toEqual([80, 90, 95])
  expect(started).toEqual([0, 50, 60, 70, 80, 90])
})

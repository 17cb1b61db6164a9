import type { WatchAcceleration } from './shake.types'

const mockSensor = new Set<(sample: object) => void>()
const listen = (listener) => {
  mockSensor.add(listener)
  return { remove: () => mockSensor.delete(listener) }
}

jest.mock('expo-sensors', () => ({ Accelerometer: { setUpdateInterval() {} } }))
require('expo-sensors').Accelerometer.addListener = listen
Object.assign(window, {
  addEventListener: (type, listener) => type === 'devicemotion' && listen(listener),
  removeEventListener: (_type, listener) => mockSensor.delete(listener),
})

test.each([
  ['a phone', './shake', { x: 0, y: 1.2, z: -1.6 }],
  ['the browser', './shake.web', { accelerationIncludingGravity: { x: null, y: 0, z: -19.62 } }],
])('%s reports acceleration in g until it is stopped', (_side, module, sample) => {
  const watch: WatchAcceleration = require(module).watchAcceleration
  const strengths: number[] = []
  const stop = watch((strength) => strengths.push(strength))
  mockSensor.forEach((listener) => listener(sample))
  stop()
  expect(strengths).toEqual([expect.closeTo(2)])
  expect(mockSensor.size).toBe(0)
})

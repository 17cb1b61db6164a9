import { resolveObjectURL } from 'node:buffer'
import { audioUriOf } from './audioUri.web'

jest.mock('./codecs', () => ({ canDecode: () => true }))
jest.mock('./files.web', () => ({
  files: { uriOf: async (path: string) => `plain:${path}` },
  fileAt: async () => new Blob(['frames']),
}))

const HEAD = new Uint8Array(1)
const aMoment = () => new Promise((wake) => setTimeout(wake))

test('files that were skipped past do not take the address of the one that plays', async () => {
  let finish: (head: Uint8Array) => void
  const slowHead = new Promise<Uint8Array>((resolve) => (finish = resolve))
  const skipped = ['1', '2', '3', '4'].map((path) => audioUriOf(path, () => slowHead))
  const playing = await audioUriOf('5', async () => HEAD)
  finish(HEAD)
  const [first] = await Promise.all(skipped)
  await aMoment()
  expect([first, playing].map((uri) => resolveObjectURL(uri) !== undefined)).toEqual([false, true])
})

test('a file’s frames are counted once, and again only after a failure', async () => {
  const count = jest.fn(() => aMoment().then(() => HEAD))
  count.mockRejectedValueOnce(new Error('Unreadable'))
  await expect(audioUriOf('long', count)).rejects.toThrow('Unreadable')
  const [one, other] = await Promise.all([audioUriOf('long', count), audioUriOf('long', count)])
  expect([one, count.mock.calls.length]).toEqual([other, 2])
})

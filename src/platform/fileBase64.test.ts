import { fileBase64 as onPhone } from './fileBase64'
import { fileBase64 as inBrowser } from './fileBase64.web'

const mockBytes = Buffer.from(Array.from({ length: 20_000 }, (_, index) => index % 256))

jest.mock('expo-file-system', () => ({
  File: class {
    constructor(readonly uri: string) {}
    async base64() {
      if (this.uri !== 'font') throw new Error('No such file')
      return mockBytes.toString('base64')
    }
  },
}))
jest
  .spyOn(globalThis, 'fetch')
  .mockImplementation(
    async (uri) => new Response(mockBytes, { status: uri === 'font' ? 200 : 404 }),
  )

test.each(Object.entries({ onPhone, inBrowser }))(
  '%s gives every byte of a file, and rejects for a missing one',
  async (_, fileBase64) => {
    expect(await fileBase64('font')).toBe(mockBytes.toString('base64'))
    await expect(fileBase64('missing')).rejects.toThrow()
  },
)

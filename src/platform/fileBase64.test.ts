import type { FileBase64 } from './fileBase64.types'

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

test.each(['./fileBase64', './fileBase64.web'])(
  '%s gives every byte of a file, and rejects for a missing one',
  async (side) => {
    const fileBase64: FileBase64 = require(side).fileBase64
    expect(await fileBase64('font')).toBe(mockBytes.toString('base64'))
    await expect(fileBase64('missing')).rejects.toThrow()
  },
)

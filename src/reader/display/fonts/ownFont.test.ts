import { readFileSync } from 'node:fs'
import fc from 'fast-check'
import { zipSync } from 'fflate'
import { bytesSource } from '@/lib/bytes'
import { Failure } from '@/lib/failure'
import { files } from '@/platform/files'
import { readerPrefs } from '../readerPrefs'
import { checkFontFile, MAX_FONT_BYTES } from './checkFontFile'
import { adoptOwnFont, removeOwnFont } from './ownFont'

const packaged = (path: string) => new Uint8Array(readFileSync(`node_modules/${path}`))
const ttf = packaged('@expo-google-fonts/lexend/400Regular/Lexend_400Regular.ttf')
const woff = packaged('@fontsource/opendyslexic/files/opendyslexic-latin-400-normal.woff')
const woff2 = packaged('@fontsource/opendyslexic/files/opendyslexic-latin-400-normal.woff2')

const picked = (path: string, bytes: Uint8Array, size = bytes.length) => ({
  path,
  size,
  open: async () => bytesSource(bytes),
})

test('a font is known by its content, and one that is cut short is refused', () => {
  for (const [extension, bytes] of Object.entries({ ttf, woff, woff2 })) {
    expect(checkFontFile(bytes)).toEqual({ extension, isVariable: false })
    expect(() => checkFontFile(bytes.subarray(0, bytes.length / 2))).toThrow('damaged')
  }
})

test('a font with a table of variations is variable', () => {
  const variable = Buffer.from(ttf)
  variable.write('fvar', variable.indexOf('GSUB'))
  expect(checkFontFile(variable).isVariable).toBe(true)
})

test('a mutated font gives a result or a refusal', () => {
  const edits = fc.array(fc.tuple(fc.nat(400), fc.nat(255)), { maxLength: 8 })
  const length = fc.oneof(fc.nat(400), fc.constant(undefined))
  fc.assert(
    fc.property(fc.constantFrom(ttf, woff, woff2), edits, length, (font, changes, end) => {
      const bytes = font.slice(0, end)
      for (const [at, value] of changes) bytes[at] = value
      try {
        return checkFontFile(bytes).extension.length > 0
      } catch (error) {
        return error instanceof Failure
      }
    }),
    { seed: 4, numRuns: 1000 },
  )
})

test('a new font replaces the last, and removing it leaves no file', async () => {
  await adoptOwnFont(picked('First.ttf', ttf))
  await adoptOwnFont(picked('My_Hand-Regular.TTF', woff2))
  const { font, ownFont } = readerPrefs.get()
  expect([font, ownFont.name]).toEqual(['own', 'My Hand'])
  expect(await files.list('fonts')).toEqual([expect.stringMatching(/\.woff2$/)])

  await removeOwnFont()
  expect(readerPrefs.get()).toMatchObject({ font: 'libreBaskerville', ownFont: undefined })
  expect(await files.list('fonts')).toEqual([])
})

test.each([
  ['ZIP archive', picked('a.ttf', zipSync({ 'a.ttf': ttf }, { level: 0 }))],
  ['not a font', picked('a.ttf', new Uint8Array())],
  ['collection', picked('a.ttc', Buffer.from('ttcf'))],
  ['at most 20 MiB', picked('a.ttf', ttf, MAX_FONT_BYTES + 1)],
])('a refusal that says "%s" keeps the earlier font', async (words, file) => {
  await adoptOwnFont(picked('Kept.ttf', ttf))
  await expect(adoptOwnFont(file)).rejects.toThrow(words)
  const { ownFont } = readerPrefs.get()
  expect([ownFont.name, await files.exists(ownFont.path)]).toEqual(['Kept', true])
})

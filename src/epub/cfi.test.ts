import fc from 'fast-check'
import { cfiEnd, cfiStart, compareCfi, formatCfi, isCfi, parseCfi, spineIndexOf } from './cfi'

test('a range gives its section, its start and its end, without assertions', () => {
  const cfi = 'epubcfi(/6/14[c^]7]!/4[body]/10,/1:5[a,b;s=b],/2/1:12)'
  expect(spineIndexOf(cfi)).toBe(6)
  expect(cfiStart(cfi)).toBe('epubcfi(/6/14!/4/10/1:5)')
  expect(cfiEnd(cfi)).toBe('epubcfi(/6/14!/4/10/2/1:12)')
})

test('a range may share its text step, and a CFI may name a whole section', () => {
  expect(cfiEnd('epubcfi(/6/2!/4/2/1,:3,:9)')).toBe('epubcfi(/6/2!/4/2/1:9)')
  expect(parseCfi('epubcfi(/6/4)')?.start).toEqual({ spineIndex: 1, steps: [], offset: 0 })
})

test('CFIs sort by structure where their strings would not', () => {
  const ordered = [
    '/6/2!/4/2',
    '/6/2!/4/2/1:9',
    '/6/2!/4/2,/1:10,/3:0',
    '/6/2!/4/2/2/1:0',
    '/6/2!/4/10/1:0',
    '/6/10!/4/2',
  ].map((path) => `epubcfi(${path})`)
  expect([...ordered].reverse().sort(compareCfi)).toEqual(ordered)
})

test.each([
  '',
  '/6/2!/4',
  'epubcfi(/6/3!/4)',
  'epubcfi(/6/0!/4)',
  'epubcfi(/6/2!/4,/1:9,/1:2)',
  'epubcfi(/6/2!/4/1:-1)',
  'epubcfi(/6/2!/4[open)',
  "epubcfi(/6/2!/4)');alert(1);('",
])('"%s" is not a CFI', (text) => expect(isCfi(text)).toBe(false))

test('a mutated CFI is refused, or survives being written and read again', () => {
  const valid = 'epubcfi(/6/14[id]!/4/10,/1:5,/2/1:12)'
  const edits = fc.array(fc.tuple(fc.nat(valid.length), fc.constantFrom(...'/:,![]^()019', '')))
  const property = fc.property(edits, (changes) => {
    const characters = [...valid]
    for (const [at, character] of changes.slice(0, 3)) characters[at] = character
    const range = parseCfi(characters.join(''))
    if (!range) return
    const base = `/6/${2 * range.start.spineIndex + 2}`
    expect(parseCfi(formatCfi(base, range.start, range.end))).toMatchObject({
      start: { steps: range.start.steps },
      end: { steps: range.end.steps },
    })
  })
  fc.assert(property, { seed: 4, numRuns: 2000 })
})

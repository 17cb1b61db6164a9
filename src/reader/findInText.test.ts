import fc from 'fast-check'
import { findInText } from './findInText'

const found = (text, query) =>
  [...findInText(text, query)].map(([start, end]) => text.slice(start, end))

test.each([
  ['İstanbul’s CAFÉ, a café', 'cafe', ['CAFÉ', 'café']],
  ['İstanbul’s CAFÉ', "istanbul's  café ", ['İstanbul’s CAFÉ']],
  ['ΟΔΥΣΣΕΥΣ, ο Οδυσσεύς', 'οδυσσευς', ['ΟΔΥΣΣΕΥΣ', 'Οδυσσεύς']],
  ['한국어 하늘', '한', ['한']],
  ['a.c abc (x)', '.c', ['.c']],
  ['anything', '  ', []],
])('in "%s", "%s" is found as written there', (text, query, expected) => {
  expect(found(text, query)).toEqual(expected)
})

test('a word is found at its own offsets after any text', () => {
  fc.assert(
    fc.property(
      fc.string({ unit: 'binary' }),
      (before) => found(`${before} Needle`, 'needle').at(-1) === 'Needle',
    ),
    { seed: 3, numRuns: 500 },
  )
})

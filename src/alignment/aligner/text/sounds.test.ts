import fc from 'fast-check'
import { SOUNDS, soundsOf } from './sounds'

const spell = (word: string, isEnglish: boolean) =>
  soundsOf(word, isEnglish)
    .map((sound) => SOUNDS[sound])
    .join('')

test.each([
  ['1851,', 'eighteen fifty one'],
  ['2,300', 'two thousand three hundred'],
  ['3.5%', 'three point five percent'],
  ['Mr.', 'mister'],
])('English says %s as "%s"', (written, said) => {
  expect(spell(written, true)).toBe(spell(said, true))
})

test('other scripts get Latin letters, and their digits any sound', () => {
  expect(spell('Школа', false)).toBe('shkola')
  expect(spell('καλά', false)).toBe('kala')
  expect(spell('7', false)).toBe('???')
})

test('any word has a few known sounds', () => {
  const hasSounds = (word: string, isEnglish: boolean) => {
    const sounds = soundsOf(word, isEnglish)
    return sounds.length > 0 && sounds.length <= 60 && sounds.every((sound) => sound in SOUNDS)
  }
  const words = fc.oneof(fc.string({ unit: 'binary' }), fc.stringMatching(/^[0-9,.%]+$/))
  fc.assert(fc.property(words, fc.boolean(), hasSounds), { seed: 1, numRuns: 500 })
})

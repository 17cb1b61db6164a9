import anyAscii from 'any-ascii'
import { sayInEnglish } from './english'

/** Stands for speech whose spelling is not known, such as a digit in most languages. */
const UNSPELLED = '?'
const SOFT_C = 'C'
const FINAL_E = 'E'

/** What the model tells apart. Every script is written in Latin letters first. */
export const SOUNDS = [
  ...'abcdefghijklmnopqrstuvwxyz',
  ...'sh ch th ng ee oo ou ai er'.split(' '),
  SOFT_C,
  FINAL_E,
  UNSPELLED,
]
export const UNSPELLED_SOUND = SOUNDS.indexOf(UNSPELLED)

const SOUND_PATTERN = /[sct]h|ng|ee|oo|ou|ai|er|[a-zCE?]/g
const SPOKEN_SIGNS = /[\d#*&%$+=@]/g
const ROMAN_NUMERAL = /^(?=[IVXLC]{2}|[VX])C{0,3}(XC|XL|L?X{0,3})(IX|IV|V?I{0,3})\W*$/
const SOUNDS_PER_SIGN = 3
/** Longer words are addresses or codes, and nobody says them letter for letter. */
const MOST_SOUNDS = 60

/** In the scripts of India, a consonant that no sign follows carries a vowel. */
const INDIC_LETTER = /[\u0900-\u0d7f](?=\p{L})/gu
const isIndicConsonant = (letter: string) => {
  const place = letter.charCodeAt(0) % 0x80
  return place >= 0x15 && place <= 0x39
}

/** An initial, a list's label or an abbreviation with no vowel is said as the letters' names. */
const LETTER_NAMES = /^\P{L}*([B-DF-HJ-NP-TV-XZ]{1,5}|\p{Lo})\P{L}*$/u

function inLatinLetters(word: string): string {
  if (ROMAN_NUMERAL.test(word)) return UNSPELLED.repeat(2 * SOUNDS_PER_SIGN)
  const voiced = word.replace(
    INDIC_LETTER,
    (letter) => letter + (isIndicConsonant(letter) ? 'a' : ''),
  )
  const latin = anyAscii(voiced).toLowerCase().replace(/['`?]/g, '')
  const isNamed = LETTER_NAMES.test(word) && !/\p{M}/u.test(word)
  return isNamed ? latin.replace(/[a-z]/g, `$&${UNSPELLED.repeat(2)}`) : latin
}

/** Leaves out the letters that English does not say. */
const respellEnglish = (word: string) =>
  sayInEnglish(word)
    .replace(/([aeiou])gh/g, '$1')
    .replace(/([aeiouy][b-df-hj-np-tv-z]{1,2})e\b/g, (_, stem) => stem.replace(/c$/, 's'))
    .replace(/[st]i(?=on)/g, 'sh')
    .replace(/\bwh/g, 'w')
    .replace(/ea/g, 'ee')
    .replace(/ay/g, 'ai')

/** The indexes in SOUNDS that a written word is expected to be said with; at least one. */
export function soundsOf(word: string, isEnglish: boolean): number[] {
  const plain = inLatinLetters(word)
  const spelling = (isEnglish ? respellEnglish(plain) : plain)
    .replace(SPOKEN_SIGNS, UNSPELLED.repeat(SOUNDS_PER_SIGN))
    .replace(/ph/g, 'f')
    .replace(/ck/g, 'k')
    .replace(/([b-df-hj-np-tv-z])\1/g, '$1')
    .replace(/c(?=[eiy])/g, SOFT_C)
    .replace(/(?<!e)e\b/g, FINAL_E)
  const sounds = spelling.match(SOUND_PATTERN) ?? [UNSPELLED]
  return sounds.slice(0, MOST_SOUNDS).map((sound) => SOUNDS.indexOf(sound))
}

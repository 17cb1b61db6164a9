/** Each list starts at one. Words are folded: lower case, without accents. */
const COUNTING_WORDS = [
  'one two three four five six seven eight nine ten eleven twelve thirteen fourteen fifteen sixteen seventeen eighteen nineteen',
  'first second third fourth fifth sixth seventh eighth ninth tenth eleventh twelfth thirteenth fourteenth fifteenth sixteenth seventeenth eighteenth nineteenth',
  'uno dos tres cuatro cinco seis siete ocho nueve diez once doce trece catorce quince dieciseis diecisiete dieciocho diecinueve veinte',
  'primero segundo tercero cuarto quinto sexto septimo octavo noveno decimo',
  'un deux trois quatre cinq six sept huit neuf dix onze douze treize quatorze quinze seize',
  'premier deuxieme troisieme quatrieme cinquieme sixieme septieme huitieme neuvieme dixieme',
  'eins zwei drei vier funf sechs sieben acht neun zehn elf zwolf',
  'erstes zweites drittes viertes funftes sechstes siebentes achtes neuntes zehntes elftes zwolftes',
]
/** Each list starts at twenty. */
const TENS_WORDS = [
  'twenty thirty forty fifty sixty seventy eighty ninety',
  'twentieth thirtieth fortieth fiftieth sixtieth seventieth eightieth ninetieth',
]

const valuesOf = (lists: string[], valueAt: (index: number) => number) =>
  lists.flatMap((list) => list.split(' ').map((word, index) => [word, valueAt(index)] as const))

const WORD_VALUES = new Map([
  ...valuesOf(COUNTING_WORDS, (index) => index + 1),
  ...valuesOf(TENS_WORDS, (index) => 20 + 10 * index),
])

const ROMAN = /^(?=.)c{0,3}(xc|xl|l?x{0,3})(ix|iv|v?i{0,3})$/
const ROMAN_DIGITS: Record<string, number> = { i: 1, v: 5, x: 10, l: 50, c: 100 }

function romanValue(word: string): number {
  const digits = [...word].map((letter) => ROMAN_DIGITS[letter])
  return digits.reduce((sum, digit, at) => sum + (digit < digits[at + 1] ? -digit : digit), 0)
}

export interface Numeral {
  value: number
  wordCount: number
  /** Digits are always a number; "I", "mix" and "one" may be plain words. */
  isCertain: boolean
}

function spelledAt(words: string[], at: number): Numeral | undefined {
  let value = WORD_VALUES.get(words[at])
  if (value === undefined) return undefined
  let wordCount = 1
  if (words[at + 1] === 'hundred') {
    const restAt = at + (words[at + 2] === 'and' ? 3 : 2)
    const rest = words[restAt + 1] === 'hundred' ? undefined : spelledAt(words, restAt)
    value = value * 100 + (rest?.value ?? 0)
    wordCount = rest ? restAt - at + rest.wordCount : 2
  } else if (value >= 20 && (WORD_VALUES.get(words[at + 1]) ?? 10) < 10) {
    value += WORD_VALUES.get(words[at + 1]) ?? 0
    wordCount = 2
  }
  return { value, wordCount, isCertain: false }
}

/** The number that starts at `words[at]`, written as 21, XXI or twenty-one. */
export function numeralAt(words: string[], at: number): Numeral | undefined {
  const word = words[at] ?? ''
  if (/^\d+$/.test(word)) return { value: Number(word), wordCount: 1, isCertain: true }
  if (ROMAN.test(word)) return { value: romanValue(word), wordCount: 1, isCertain: false }
  return spelledAt(words, at)
}

const SMALL = `zero one two three four five six seven eight nine ten eleven twelve thirteen fourteen
  fifteen sixteen seventeen eighteen nineteen`.split(/\s+/)
const TENS = 'twenty thirty forty fifty sixty seventy eighty ninety'.split(' ')
const SCALES: [number, string][] = [
  [1e6, 'million'],
  [1e3, 'thousand'],
  [100, 'hundred'],
]
const SHORT_FORMS = new Map([
  ['mr', 'mister'],
  ['mrs', 'misiz'],
  ['dr', 'doctor'],
  ['st', 'saint'],
  ['etc', 'etcetera'],
])
const COMMON_WORDS = new Set('the and of to that you your is with for it was he she'.split(' '))
const COMMON_WORD_SHARE = 0.09

/** A book's stated language is too often wrong to go by. */
export const looksEnglish = (words: readonly string[]) =>
  words.filter((word) => COMMON_WORDS.has(word)).length > COMMON_WORD_SHARE * words.length

function sayCount(count: number): string {
  if (count < 20) return SMALL[count]
  const sayRest = (size: number) => (count % size ? ` ${sayCount(count % size)}` : '')
  const scale = SCALES.find(([size]) => count >= size)
  if (!scale) return TENS[Math.floor(count / 10) - 2] + sayRest(10)
  return `${sayCount(Math.floor(count / scale[0]))} ${scale[1]}${sayRest(scale[0])}`
}

function sayNumber(written: string): string {
  const digits = written.replaceAll(',', '')
  if (digits.length > 9 || digits.startsWith('0'))
    return [...digits].map((d) => SMALL[+d]).join(' ')
  if (!/^1[1-9]\d\d$/.test(written)) return sayCount(+digits)
  const year = +digits % 100
  return `${sayCount(Math.floor(+digits / 100))} ${year ? sayCount(year) : 'hundred'}`
}

/** A lower-case word with its numbers and titles written as they are said. */
export const sayInEnglish = (word: string) =>
  word
    .replace(/^[a-z]+(?=\.?$)/, (letters) => SHORT_FORMS.get(letters) ?? letters)
    .replace(/(\d)\.(?=\d)/g, '$1 point ')
    .replace(/\d+(,\d{3})*/g, (number) => ` ${sayNumber(number)} `)
    .replaceAll('%', ' percent')
    .replaceAll('&', ' and ')

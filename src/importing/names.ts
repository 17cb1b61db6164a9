import { fold } from '@/lib/text'

export const nameOf = (path: string) => path.slice(path.lastIndexOf('/') + 1)
export const folderPartOf = (path: string) => path.slice(0, Math.max(0, path.lastIndexOf('/')))
export const stemOf = (path: string) => nameOf(path).replace(/(.)\.[^.]{1,5}$/, '$1')

/** A file or folder name as a title. macOS stores accents apart from their letters. */
export const asTitle = (name: string) =>
  (name.includes(' ') ? name : name.replace(/_+/g, ' ')).trim().normalize('NFC')

const PART_WORDS = ['disc', 'disk', 'cd', 'part', 'pt', 'book', 'volume', 'vol', 'chapter']
const SPELLED = `one two three four five six seven eight nine ten eleven twelve thirteen fourteen
  fifteen sixteen seventeen eighteen nineteen`.split(/\s+/)
const SPELLED_TENS = ['twenty', 'thirty', 'forty', 'fifty', 'sixty', 'seventy', 'eighty', 'ninety']
const COMPOUND = `(?:${SPELLED_TENS.join('|')})[ _-](?:${SPELLED.slice(0, 9).join('|')})(?![a-z])`
const WORDS = new RegExp(`\\d+|/|${COMPOUND}|[a-z\\u0080-\\uffff]+`, 'g')
const ROMAN_UNITS = ['', 'i', 'ii', 'iii', 'iv', 'v', 'vi', 'vii', 'viii', 'ix']
const ROMAN = /^(xl|l?x{0,3})(ix|iv|v?i{0,3})$/
const ROMAN_TENS = ['', 'x', 'xx', 'xxx', 'xl', 'l', 'lx', 'lxx', 'lxxx']

function numberIn(word: string, wordBefore: string | undefined) {
  if (/^\d/.test(word)) return Number(word)
  if (!wordBefore || !PART_WORDS.includes(wordBefore)) return undefined
  const roman = ROMAN.exec(word)
  if (roman) return ROMAN_TENS.indexOf(roman[1]) * 10 + ROMAN_UNITS.indexOf(roman[2])
  const [first, unit = ''] = word.split(/[ _-]/)
  const tens = SPELLED_TENS.indexOf(first)
  if (tens >= 0) return (tens + 2) * 10 + SPELLED.indexOf(unit) + 1
  return SPELLED.indexOf(word) + 1 || undefined
}

export type NaturalKey = (string | number)[]

/** Words and numbers without what separates them: "CD 2" and "cd-two" come before "CD10". */
export function naturalKey(name: string): NaturalKey {
  const words = fold(name).match(WORDS) ?? []
  return words.map((word, index) => numberIn(word, words[index - 1]) ?? word)
}

export function compareKeys(a: NaturalKey, b: NaturalKey): number {
  for (let index = 0; index < a.length && index < b.length; index++) {
    const [left, right] = [a[index], b[index]]
    if (left === right) continue
    if (typeof left === typeof right) return left < right ? -1 : 1
    if (left === '/' || right === '/') return left === '/' ? -1 : 1
    return typeof left === 'number' ? -1 : 1
  }
  return a.length - b.length
}

const PART_SUFFIX =
  /[\s,:_–-]*[([]?\b(disc|disk|cd|part|pt|teil)\.?\s*\d+(\s*(of|\/)\s*\d+)?[)\]]?$|\s*[([]?\d+\s*(of|\/)\s*\d+[)\]]?$/i

/** "Dune" from "Dune (Disc 2)" or "Dune, Part 1 of 3". */
export const withoutPartNumber = (title: string) => title.replace(PART_SUFFIX, '')

import { TextDecoder } from '@exodus/bytes/encoding.js'
import { charsAt } from './binary'

const MAX_TEXT_LENGTH = 500
const SAMPLE_BYTES = 2048

const HIGH_BYTES = /[\x80-\xff]/g
// The last character of a field may be cut, as ID3v1 does at 30 bytes.
const UTF8_CHARACTERS =
  /[\xc2-\xdf][\x80-\xbf]|[\xe0-\xef][\x80-\xbf]{2}|[\xf0-\xf4][\x80-\xbf]{3}/g
const UTF8_CUT = /[\xc2-\xf4][\x80-\xbf]{0,2}$/gm
const PAIRS = /[\x81-\xfe][\x40-\xfe]/g
const ADJACENT_PAIRS = /(^|[^A-Za-z\x80-\xff])([\x81-\xfe][\x40-\xfe]){2}/

/** The byte pairs of each script's everyday characters. A tie goes to the earlier. */
const DOUBLE_BYTE = [
  { encoding: 'euc-kr', common: /[\xa1\xb0-\xc8][\xa1-\xfe]/, fewestPairs: 5 },
  { encoding: 'gbk', common: /[\xa1-\xa3\xb0-\xd7][\xa1-\xfe]/, fewestPairs: 2 },
  { encoding: 'big5', common: /[\xa1\xa4-\xc6][\x40-\x7e\xa1-\xfe]/, fewestPairs: 2 },
  { encoding: 'shift_jis', common: /[\x81-\x83\x88-\x9f][\x40-\x7e\x80-\xfc]/, fewestPairs: 2 },
]
const COMMON_SHARE = 0.8

const LATIN = ['windows-1252', 'windows-1250']
const OTHER_ALPHABETS = ['windows-1251', 'koi8-r', 'windows-1253']
const WORD_BREAK = /[^A-Za-z\u0080-\uffff]|[\u00a0«»\u2010-\u2026]/

const countOf = (text: string, pattern: RegExp) => text.match(pattern)?.length ?? 0

function isUtf8(sample: string) {
  const rest = sample.replace(UTF8_CHARACTERS, '')
  return countOf(rest === sample ? rest : rest.replace(UTF8_CUT, ''), HIGH_BYTES) === 0
}

function doubleByteEncodingOf(sample: string) {
  if (!ADJACENT_PAIRS.test(sample)) return undefined
  const pairs = sample.match(PAIRS) ?? []
  const total = pairs.length + countOf(sample.replace(PAIRS, ''), HIGH_BYTES)
  const shares = DOUBLE_BYTE.map(({ common, fewestPairs }) =>
    pairs.length < fewestPairs ? 0 : pairs.filter((pair) => common.test(pair)).length / total,
  )
  const best = Math.max(...shares)
  return best >= COMMON_SHARE ? DOUBLE_BYTE[shares.indexOf(best)].encoding : undefined
}

/** How many words hold a symbol, or a capital after a small letter, as under a wrong code page. */
function oddWordCount(text: string) {
  const isSymbol = (character: string) => character.toLowerCase() === character.toUpperCase()
  return text.split(WORD_BREAK).filter((word) => {
    const inner = word.slice(1)
    const isMixed = inner !== inner.toLowerCase() && word !== word.toUpperCase()
    return isMixed || [...inner.slice(0, -1)].some(isSymbol)
  }).length
}

function singleByteEncodingOf(sample: string) {
  const inWholeWords = (sample.match(/[\xa8\xb8\xc0-\xff]{3,}/g) ?? []).join('').length
  const choices = inWholeWords > countOf(sample, HIGH_BYTES) * 0.6 ? OTHER_ALPHABETS : LATIN
  const bytes = Uint8Array.from(sample, (character) => character.charCodeAt(0))
  const faults = choices.map((encoding) => oddWordCount(decodeAs(encoding, bytes)))
  return choices[faults.indexOf(Math.min(...faults))]
}

/**
 * Tags that claim to be Latin-1, or claim nothing, hold whatever the tagger's computer used.
 * All such fields of a file are judged together, since one alone is too short.
 */
export function legacyEncodingOf(fields: readonly Uint8Array[]): string {
  let sample = ''
  for (const field of fields) {
    const text = charsAt(field, 0, SAMPLE_BYTES).replace(/\0/g, '\n')
    if (countOf(text, HIGH_BYTES) > 0) sample += `${text}\n`
    if (sample.length > SAMPLE_BYTES) break
  }
  if (isUtf8(sample)) return 'utf-8'
  return doubleByteEncodingOf(sample) ?? singleByteEncodingOf(sample)
}

export const decodeAs = (encoding: string, bytes: Uint8Array) =>
  new TextDecoder(encoding).decode(bytes)

/** UTF-16 by its byte order mark; anything else as `otherwise`. */
export function decodeMarked(bytes: Uint8Array, otherwise: string): string {
  const mark = charsAt(bytes, 0, 2)
  if (mark === '\xfe\xff') return decodeAs('utf-16be', bytes)
  return decodeAs(mark === '\xff\xfe' ? 'utf-16le' : otherwise, bytes)
}

/** One line of bounded length, without control characters. */
export const tidy = (text: string) =>
  text
    .slice(0, MAX_TEXT_LENGTH)
    .replace(/[\0-\x20\x7f-\x9f\ufeff]+/g, ' ')
    .replace(/[\ud800-\udbff\ufffd] ?$/, '')
    .trim()
    .normalize('NFC')

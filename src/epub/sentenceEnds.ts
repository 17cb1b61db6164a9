import { isAbbreviation } from './abbreviations'

/** About half a minute of speech, and what a small phone shows at once. */
const MAX_SENTENCE_LENGTH = 480
const CONTEXT_LENGTH = 60

const CLOSERS = '"\'”’“‘»«›‹)\\]」』）'
const STOPS = '.!?…‽؟۔।॥։።፧\u037e。！？'
/** French sets a space before its closing guillemet, and some books space their ellipses. */
const endingOf = (stops: string) =>
  new RegExp(
    `[${stops}](?:[${stops}${CLOSERS}]| [»›”](?![^ .,;!?${CLOSERS}])| \\.(?![^ ,;!?${CLOSERS}])){0,40}`,
    'g',
  )
const ENDING = endingOf(STOPS)
const GREEK_ENDING = endingOf(`${STOPS};`)

const UNSPACED_STOP = /[。！？]/
const QUOTE_GOES_ON = /^[とっ]/
const OPENING_MARKS = /^[ "'“‘„‚«»‹›([¿¡—–―*_.…-]+/
const OPENING_ELLIPSIS = /^ (?:\.\.\.|…)[^ ."'”’]/
const WORD_END = /[ .,;:!?"'”’)]|$/
const WORD_START = /^.*[ "'“‘„«»([—–’]/
/** “Who is it?” Alice asked. */
const SPEAKER =
  /^(?:[A-Z]\S* ){1,3}(?:said|says|asked|asks|cried|replied|answered|shouted|whispered|exclaimed|called|demanded|[ei]nquired|muttered|murmured|added|repeated|yelled|screamed|snapped|thought|continued|went on)\b/

function endsSentence(text: string, start: number, ending: RegExpExecArray, language: string) {
  const [marks] = ending
  const end = ending.index + marks.length
  const after = text.slice(end, end + CONTEXT_LENGTH)
  if (after[0] !== ' ') return UNSPACED_STOP.test(marks[0]) && !QUOTE_GOES_ON.test(after)
  if (marks === '.' && OPENING_ELLIPSIS.test(after)) return true
  const rest = after.replace(OPENING_MARKS, '')
  const first = rest.charAt(0)
  // Georgian letters count as lower case, yet its sentences open with no capital.
  const isLowerCase = first !== first.toUpperCase() && !(first >= 'ა' && first <= 'ჿ')
  if (isLowerCase || first === '' || ',;:!?'.includes(first)) return false
  if (marks !== '.') return marks.length === 1 || marks[0] === '.' || !SPEAKER.test(after.slice(1))

  const before = text.slice(Math.max(start, ending.index - CONTEXT_LENGTH), ending.index)
  const word = before.replace(WORD_START, '')
  const next = rest.slice(0, rest.search(WORD_END))
  return !isAbbreviation({ word, next, opensSentence: before.trimStart() === word, language })
}

/** The best place to part an overlong sentence: late, and at the strongest pause. */
function pauseWithin(text: string, start: number, end: number) {
  const longest = Math.min(MAX_SENTENCE_LENGTH, Math.ceil(((end - start) * 2) / 3))
  const window = text.slice(start, start + longest)
  for (const pause of ['; ', ': ', '—', ', ', '، ', '、', '，', ' ']) {
    const at = window.lastIndexOf(pause)
    if (at > longest / 3) return start + at + pause.trimEnd().length
  }
  const splitsPair = /[\ud800-\udbff]$/.test(window)
  return start + longest - Number(splitsPair)
}

/** Where each sentence of a paragraph ends. The last is the paragraph's length. */
export function sentenceEnds(text: string, language: string, isHeading: boolean): number[] {
  const ends: number[] = []
  let start = 0
  function endAt(end: number) {
    while (end - start > MAX_SENTENCE_LENGTH) ends.push((start = pauseWithin(text, start, end)))
    ends.push((start = end))
  }

  const pattern = /^(?:el|grc)\b/i.test(language) ? GREEK_ENDING : ENDING
  for (let ending = !isHeading && pattern.exec(text); ending; ending = pattern.exec(text)) {
    const end = pattern.lastIndex
    if (end < text.length && endsSentence(text, start, ending, language)) endAt(end)
  }
  endAt(text.length)
  return ends
}

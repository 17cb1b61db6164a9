const setOf = (words: string) => new Set(words.split(' '))

/** Words that stand before a name. Those with no vowel, such as Mr and Sgt, need no listing. */
const BEFORE_NAME = setOf(
  'adm capt col comdr cpl gen gov hon insp lieut maj messrs pres prof rep rev revd sen supt ' +
    'mlle mlles mme mmes ste sra sras sres srta dra dña lic ing ud uds avv dott sig sigg ' +
    'dhr mevr frl viz ' +
    'проф акад ген тов им ул св',
)

/** Words that stand before a number. */
const BEFORE_NUMBER = setOf(
  'no nos art vol vols chap cap fig figs sec sect par para op ca approx ed pag pág núm abs kap ' +
    'jan feb mar apr jun jul aug sep sept oct nov dec рис',
)

/** English words that far more often open a sentence than follow an abbreviation inside one. */
const OPENERS = setOf(
  'The He She It They We You But And Then There This That When What Why How In At So Now If ' +
    'His Her My Our Their After As',
)

/** Languages that write an ordinal with a dot, as in "am 3. Mai". */
const DOTTED_ORDINALS = /^(?:de|da|nb|nn|no|fi|is|et|lv|cs|sk|pl|sl|hr|sr|bs|hu|tr)\b/i

const NO_VOWEL =
  /^(?:[B-DF-HJ-NP-TV-XZb-df-hj-np-tv-xz][b-df-hj-np-tv-xz]*|[бвгджзклмнпрстфхцчшщ]+)$/
const SOUNDS = /^(?:h+m+|m+h*m+|s+h+|ps+t|br+|gr+|ts+k|хм+|гм+|тс+)$/i
const DOTTED = /^(?:[^.\d]{1,2}\.-?)+[^.\d]{1,2}$/
const NUMBERING = /^(?:\d{1,3}(?:\.\d{1,3})*|[IVXLC]{1,7})$/

interface Dot {
  /** The word before the dot, and the word after it, without their quotes. */
  word: string
  next: string
  opensSentence: boolean
  language: string
}

/** Whether a dot before a capital or a digit belongs to the word, and so ends no sentence. */
export function isAbbreviation({ word, next, opensSentence, language }: Dot): boolean {
  const lower = word.toLowerCase()
  if (BEFORE_NAME.has(lower)) return true
  if (NUMBERING.test(word)) {
    if (opensSentence) return true
    if (word.length <= 2 && /\d/.test(word)) return DOTTED_ORDINALS.test(language)
  }
  // "So did I. Ahab had not" is likelier than a name with that initial, unless another follows.
  const isPronoun = word === 'Я' || (word === 'I' && /^(?:en|$)/i.test(language))
  if (isPronoun) return next.length === 1 && next !== word && next !== 'A'
  if (/^\d/.test(next) && (BEFORE_NUMBER.has(lower) || word.length === 1)) return true
  if (BEFORE_NUMBER.has(lower) && lower !== 'no' && NUMBERING.test(next)) return true
  const isInitial = word.length === 1 && word !== lower
  if (!isInitial && !DOTTED.test(word) && !NO_VOWEL.test(word)) return false
  if (/^(?:e\.g|i\.e|cf|vs)$/.test(lower)) return true
  return !OPENERS.has(next) && !SOUNDS.test(word)
}

/** Punctuation and symbols by range: a short class is much faster than \p{P} without a JIT. */
const MARKS =
  '!-/:-@[-`{-~¡-©«-±´¶-¸»¿×÷،؛؟۔।॥\\u2010-\\u206f\\u20a0-\\u20cf\\u2190-\\u2bff\\u2e00-\\u2e7f' +
  '、-〄〈-〠・\\ufe00-\\ufe0f！-／：-＠'
/** These part two words with no space between them, as does a double hyphen. */
const PARTING = '—–―…、。，！？'
const WORD = new RegExp(
  `(?:[${MARKS}][${MARKS} ]*)?[^${MARKS} ][^ ${PARTING}-]*(?:-[^ ${PARTING}-]+)*` +
    `[${MARKS}]*(?: [${MARKS}]+(?= |$))*`,
  'g',
)
const MORE_THAN_SPACES = new RegExp(`[${PARTING}]|--| [${MARKS}]+ `)

/** Each word keeps its punctuation. Text with no letter or digit has no words. */
export const splitWords = (sentence: string): string[] =>
  MORE_THAN_SPACES.test(` ${sentence} `) ? (sentence.match(WORD) ?? []) : sentence.split(' ')

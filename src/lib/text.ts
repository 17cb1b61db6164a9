const NOT_ASCII = /[^ -~\s]/
const ACCENTS = /[\u0300-\u036f]/g

/** Lower case without accents, for comparing. */
export function fold(text: string): string {
  const lower = text.toLowerCase()
  return NOT_ASCII.test(lower) ? lower.normalize('NFD').replace(ACCENTS, '') : lower
}

/** A test for folded text that holds every word of the query. */
export function matcherFor(query: string): (foldedText: string) => boolean {
  const words = fold(query).split(/\s+/).filter(Boolean)
  return (foldedText) => words.every((word) => foldedText.includes(word))
}

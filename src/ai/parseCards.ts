import * as v from 'valibot'
import { Failure } from '@/lib/failure'

const MAX_CARDS = 200

const Side = v.pipe(v.union([v.string(), v.number()]), v.transform(String), v.trim(), v.nonEmpty())
const item = v.fallback(v.pipe(v.union([v.number(), v.string()]), v.transform(Number)), 0)

const CardSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.union([
    v.object({ item, front: Side, back: Side }),
    v.pipe(
      v.object({ item, question: Side, answer: Side }),
      v.transform(({ item, question, answer }) => ({ item, front: question, back: answer })),
    ),
  ]),
)

/** Each JSON object that holds no other, whatever prose, fence or wrapper stands around it. */
function* innermostObjects(text: string) {
  let start = -1
  let quoted = false
  for (let at = 0; at < text.length; at++) {
    const character = text[at]
    if (quoted) {
      if (character === '\\') at++
      else quoted = character !== '"' && character !== '\n'
    } else if (character === '{') start = at
    else if (start >= 0 && character === '"') quoted = true
    else if (start >= 0 && character === '}') {
      yield text.slice(start, at + 1)
      start = -1
    }
  }
}

/** The cards in a model's reply; one that was cut short gives its whole cards. `item` counts from 1. */
export function parseCards(reply: string) {
  const cards: v.InferOutput<typeof CardSchema>[] = []
  for (const object of innermostObjects(reply)) {
    const card = v.safeParse(CardSchema, object)
    if (card.success && cards.push(card.output) === MAX_CARDS) break
  }
  if (cards.length === 0) {
    throw new Failure('The reply held no flashcards', 'Try again, or choose another model.')
  }
  return cards
}

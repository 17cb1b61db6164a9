import fc from 'fast-check'
import { Failure } from '@/lib/failure'
import { parseCards } from './parseCards'

const card = { item: 1, front: 'Which {brace} is "this"?', back: 'The left one }' }
const json = JSON.stringify(card)

test.each([
  ['a bare array', `[${json}]`],
  ['a fenced array', `\`\`\`json\n[${json}]\n\`\`\``],
  ['prose around it', `Here you are, "friend":\n[${json}]\nEnjoy {them}!`],
  ['a wrapper', `{"cards": [${json}]}`],
  ['a trailing comma', `[${json},]`],
  ['a reply that was cut short', `[${json}, {"item": 2, "front": "Wha`],
  [
    'other names for the sides',
    JSON.stringify({ item: '1', question: card.front, answer: card.back }),
  ],
  ['an empty card beside it', `[{"front": " ", "back": "x"}, ${json}]`],
])('cards are found in %s', (_, reply) => {
  expect(parseCards(reply)).toEqual([card])
})

test('a number is a side, and a card need not name its item', () => {
  expect(parseCards('[{"front": "When?", "back": 1851}]')).toEqual([
    { item: 0, front: 'When?', back: '1851' },
  ])
})

test('a damaged reply gives whole cards or a refusal', () => {
  const whole = `[${json},${json}]`
  fc.assert(
    fc.property(fc.nat(whole.length), fc.nat(20), fc.string(), (at, cut, noise) => {
      let cards
      try {
        cards = parseCards(whole.slice(0, at) + noise + whole.slice(at + cut))
      } catch (error) {
        return error instanceof Failure
      }
      return cards.every(({ front, back }) => front !== '' && back !== '')
    }),
    { seed: 11, numRuns: 500 },
  )
})

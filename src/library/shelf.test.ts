import { isFinished, progressOf } from './progress'
import { arrangeShelf } from './shelf'

const books = [
  { id: 'a', title: 'Saga 10', author: '', createdAt: '2027-01-01' },
  { id: 'b', title: 'The Saga 2', author: 'Zola', createdAt: '2027-01-02' },
  { id: 'c', title: 'Émile', author: 'Rousseau', createdAt: '2027-01-03' },
]
const arranged = (order, query = '') =>
  arrangeShelf(books, query, order, (id) => (id === 'a' ? '2027-01-04' : undefined))
    .map(({ id }) => id)
    .join('')

test.each([
  ['played', 'acb'],
  ['added', 'cba'],
  ['title', 'cba'],
  ['author', 'cba'],
])('books sort by %s', (order, expected) => expect(arranged(order)).toBe(expected))

test('an author’s initial is no article', () => {
  const byAuthor = ['Mary Beard', 'A S Byatt'].map((author) => ({ title: 'A Book', author }))
  expect(arrangeShelf(byAuthor, '', 'author', () => undefined)[0].author).toBe('A S Byatt')
})

test('search looks at title and author, without case or accents', () => {
  expect(arranged('title', 'emile ROUSS')).toBe('c')
  expect(arranged('title', 'saga')).toBe('ba')
})

test('a book is finished from 98%', () => {
  expect([979, 980].map((ms) => isFinished(progressOf(ms, 1000)))).toEqual([false, true])
})

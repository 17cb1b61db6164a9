import { searchWordsFor } from './gutendex'

test.each([
  ['Moby Dick, or the Whale (Unabridged)', 'Herman Melville', 'Moby Dick Melville'],
  ['Frankenstein: The 1818 Text', 'Shelley, Mary', 'Frankenstein Shelley'],
  ['War and Peace, Book 01', 'Leo Tolstoy (1828 - 1910)', 'War and Peace Tolstoy'],
  ['03 - Emma Part 2 of 3', 'Jane Austen & Some Narrator', 'Emma Austen'],
  ['Alice’s_Adventures [version 3]', '', 'Alice Adventures'],
  ['The Jungle Book', 'Rudyard Kipling', 'The Jungle Book Kipling'],
  ['Les Misérables - Vol. II', 'Victor Hugo', 'Les Misérables Hugo'],
])('"%s" by "%s" is searched as "%s"', (title, author, words) => {
  expect(searchWordsFor(title, author)).toBe(words)
})

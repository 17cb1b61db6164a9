import { exportNameOf, notesAsMarkdown } from './markdown'
import { searchNotes } from './searchNotes'

const books = [
  { id: 'a', title: 'C# *in*\ndepth', author: 'J. Doe' },
  { id: 'b', title: 'Unnoted', author: '' },
]
const notes = [
  { bookId: 'a', audioMs: 3_725_000, body: '1. <img src=x>\n- [link](http://x)' },
  { bookId: 'a', audioMs: 5000, quote: 'Élan\nvital', body: '' },
]

test('the export runs in the order of the audio, and what was typed stays text', () => {
  expect(notesAsMarkdown(notes, books).split('\n\n')).toEqual([
    '# C\\# \\*in\\* depth',
    'J. Doe',
    '## 0:05',
    '> Élan  \n> vital',
    '## 1:02:05',
    '1\\. \\<img src=x\\>  \n\\- \\[link\\](http://x)\n',
  ])
})

test('a title cannot steer the export’s path', () => {
  expect(exportNameOf('../Война/и: мир%2f')).toBe('Война и мир 2f notes.md')
})

test('search ignores case, accents and the order of words, and keeps to the book', () => {
  expect(searchNotes(notes, 'VITAL elan')).toEqual([notes[1]])
  expect(searchNotes(notes, 'élan', 'b')).toEqual([])
})

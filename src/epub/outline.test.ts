import { openBuilt } from '@test/fixtures/epub'
import { offsetOfCfi, readOutline } from './outline'

const book = () =>
  openBuilt({
    sections: ['', '<p>Front.</p>\n<a name="one"/><h2>One</h2><h2 id="two">Two</h2>', '<p>End</p>'],
    contents: [
      { title: 'One', href: 'c2.xhtml#one', children: [{ title: 'Two', href: 'c2.xhtml#two' }] },
      { title: 'End', href: 'c3.xhtml#missing' },
    ],
  })

test('the outline measures each section and places each contents entry', async () => {
  expect(await readOutline(await book())).toMatchObject({
    length: 17,
    sections: [
      { start: 0, length: 0, cfi: 'epubcfi(/6/2!/4)' },
      { start: 0, length: 14 },
      { start: 14, length: 3 },
    ],
    entries: [
      { title: 'One', depth: 0, offset: 7, cfi: 'epubcfi(/6/4!/4/4)' },
      { title: 'Two', depth: 1, offset: 11, cfi: 'epubcfi(/6/4!/4/8)' },
      { title: 'End', depth: 0, offset: 14, cfi: 'epubcfi(/6/6!/4/2/1:0)' },
    ],
  })
})

test('a CFI gives its offset in the whole book, unless its section is missing', async () => {
  const epub = await book()
  const outline = await readOutline(epub)
  expect(await offsetOfCfi(epub, outline, 'epubcfi(/6/4!/4/6/1:1)')).toBe(8)
  expect(await offsetOfCfi(epub, outline, 'epubcfi(/6/6!/4/2/1:2)')).toBe(16)
  expect(await offsetOfCfi(epub, outline, 'epubcfi(/6/40!/4)')).toBeUndefined()
})

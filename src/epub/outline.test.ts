import { openBuilt } from '@test/fixtures/epub'
import { cfiAtOffset, offsetOfCfi, readOutline } from './outline'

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

test('an offset leads to a CFI and back, and one outside the book stops at its edge', async () => {
  const epub = await book()
  const outline = await readOutline(epub)
  const roundTrip = async (offset: number) =>
    offsetOfCfi(epub, outline, await cfiAtOffset(epub, outline, offset))
  expect(await Promise.all([-5, 3, 8, 14, 99].map(roundTrip))).toEqual([0, 3, 8, 14, 16])
  expect(await offsetOfCfi(epub, outline, 'epubcfi(/6/40!/4)')).toBeUndefined()
})

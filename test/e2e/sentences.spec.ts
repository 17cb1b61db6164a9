import { TANGLED_MARKUP } from '../fixtures/tangledMarkup'
import { expect, test } from './app'
import { epubFile } from './readerPage'
import { roundTrip } from './roundTrip'

test('the reader marks exactly the text of each sentence and word, in any markup', async ({
  page,
}) => {
  const cases = Object.values(TANGLED_MARKUP)
  const headless = { document: '<html><body><p>No head here.</p></body></html>' }
  const epub = epubFile({ sections: [...cases.map(([body]) => body), headless] })
  expect(await roundTrip(page, epub)).toMatchObject({
    sentences: cases.flatMap(([, sentences]) => sentences).length + 1,
    wrong: [],
  })
})

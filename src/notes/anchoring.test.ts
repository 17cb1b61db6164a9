import { attachEpub } from '@/companion/attach'
import { companions, withEpub } from '@/companion/companions'
import { spanOfCfi } from '@/epub/sectionText'
import { spineIndexOf } from '@/epub/cfi'
import { readSectionText, readSentences } from '@/epub/sentences'
import { bytesSource } from '@/lib/bytes'
import { books } from '@/library/books'
import { buildEpub } from '@test/fixtures/epub'
import { anchorNotes } from './anchoring'
import { hasLostPassage, notes } from './notes'

let bookId
beforeEach(async () => {
  bookId = crypto.randomUUID()
  await books.save({ id: bookId, durationMs: 1000, coverPath: 'cover.png' })
})

async function attach(...sections) {
  await attachEpub(bookId, bytesSource(buildEpub({ sections })))
  await anchorNotes(bookId)
}

async function noteOn(sentenceIndex, audioMs) {
  const { cfi, text } = (await withEpub(bookId, (epub) => readSentences(epub, 0)))[sentenceIndex]
  const { epubPath } = companions.get(bookId)
  await notes.save({ id: 'n', bookId, quote: text, cfi, epubPath, audioMs, body: 'Mine' })
}

const note = () => notes.get(`${bookId}/n`)

const passage = () =>
  withEpub(bookId, async (epub) => {
    const index = spineIndexOf(note().cfi)
    const section = await readSectionText(epub, index)
    const { start, end } = spanOfCfi(section, note().cfi)
    return [index, section.text.slice(start, end)]
  })

test('a note finds its words in another edition, whatever the punctuation and markup', async () => {
  await attach("<p>First. It's a well-known cafe, isn't it?</p>")
  await noteOn(1, 0)
  await attach('<p>Preface.</p>', '<p>First. It’s a <i>well known</i> café — isn’t it? Last.</p>')
  expect(await passage()).toEqual([1, 'It’s a well known café — isn’t it'])
})

test('of repeated words, it takes those nearest to its time in the audio', async () => {
  await attach('<p>So it goes.</p>')
  await noteOn(0, 900)
  await attach('<p>Intro.</p>', '<p>One. So it goes.</p>', '<p>Two. So it goes.</p>')
  expect(await passage()).toEqual([2, 'So it goes'])
})

test('a note that is not found keeps its quote and time, and is found again later', async () => {
  await attach('<p>The tide was out.</p>')
  await noteOn(0, 400)
  await attach('<p>Another book entirely.</p>')
  expect(hasLostPassage(note())).toBe(true)
  expect(note()).toMatchObject({ quote: 'The tide was out.', audioMs: 400, body: 'Mine' })

  await attach('<p>Then. The tide was out.</p>')
  expect([hasLostPassage(note()), await passage()]).toEqual([false, [0, 'The tide was out']])
})

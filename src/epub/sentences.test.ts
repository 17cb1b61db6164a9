import fc from 'fast-check'
import { openBuilt, xhtml } from '@test/fixtures/epub'
import { TANGLED_MARKUP } from '@test/fixtures/tangledMarkup'
import { compareCfi } from './cfi'
import { parseSection } from './section'
import { cfiAt, flattenSection, spanOfCfi } from './sectionText'
import { readSentences, splitSentences, wordCfis } from './sentences'

const sectionOf = (body: string) => flattenSection(parseSection(xhtml(body)), { cfiBase: '/6/2' })
const textsOf = (body: string, language = 'en') =>
  splitSentences(sectionOf(body), language).map(({ text }) => text)

test.each(Object.entries(TANGLED_MARKUP))('sentences are found through %s', (_, [body, texts]) => {
  expect(textsOf(body)).toEqual(texts)
})

test.each([
  ['en', 'Mr. Darcy met Prof. Hill at St. Paul’s.|They left.'],
  ['en', 'J. R. R. Tolkien wrote it.|So did I.|Ahab did not.'],
  ['en', 'See No. 5 on p. 12, e.g. Fig. 3 in Vol. II of it.|No.|Never.'],
  ['en', 'It cost 3.50 at 5 p.m. on Friday in the U.S.|The U.S. Army paid.'],
  ['en', '“Who is it?” she asked.|“Me!” Alice cried.|“Go away.”|He went.'],
  ['en', 'Oh! how it hurt . . . and yet . . .|He slept.|Hmm.|Strange.'],
  ['en', '1. Take two eggs.|...to be beaten.'],
  ['fr', '« Où est M. Dupont ? » dit-elle.|« Parti. »|Mme. Roux rit.'],
  ['de', '»Kommst du?« fragte er.|»Am 3. Mai, z. B. mit Dr. Roth.«|Übrigens nein.'],
  ['es', '—¿Vienes? —dijo la Sra. Gil.|¡Claro!|¿Y tú?'],
  ['ru', '— Кто там? — спросил А. С. Пушкин.|— Я.|Он ушёл.'],
  ['el', 'Πού είσαι;|Εδώ είμαι.'],
  ['ar', 'أين أنت؟|أنا هنا.|تعال.'],
  ['hi', 'वह घर गया।|मैं यहाँ हूँ।'],
  ['ka', 'ის წავიდა.|მე აქ ვარ.'],
])('in %s, the bars mark the sentence ends of: %s', (language, marked) => {
  expect(textsOf(`<p>${marked.replaceAll('|', ' ')}</p>`, language)).toEqual(marked.split('|'))
})

test('words keep their punctuation, and part at dashes but not at hyphens', () => {
  const section = sectionOf('<p>— “Well-known men—all of them--don’t ask … why ?”</p><p>* * *</p>')
  expect(splitSentences(section).map(({ words }) => words.join('|'))).toEqual([
    '— “Well-known|men—|all|of|them--|don’t|ask …|why ?”',
  ])
})

test('an overlong sentence is parted at its pauses and loses nothing', () => {
  const text = `${'and the rain fell, and the wind blew; '.repeat(40)}and it ended.`
  const parts = textsOf(`<p>${text}</p>`)
  expect(parts.join(' ')).toBe(text)
  expect(parts.slice(0, -1).every((part) => part.endsWith(';') && part.length <= 480)).toBe(true)
})

test('a sentence says whether it is a heading, a note or the end of a paragraph', async () => {
  const body =
    '<h2>One. Home</h2><p>First. <em>Second.</em></p>' +
    '<aside epub:type="footnote"><p><span class="footnote">A note.</span></p></aside>'
  expect(await readSentences(await openBuilt({ sections: ['', body] }), 1)).toMatchObject([
    { cfi: 'epubcfi(/6/4!/4/2,/1:0,/1:9)', isHeading: true, endsParagraph: true },
    { cfi: 'epubcfi(/6/4!/4/4,/1:0,/1:6)', isHeading: false, endsParagraph: false },
    { cfi: 'epubcfi(/6/4!/4/4/2,/1:0,/1:7)', isNote: false, endsParagraph: true },
    { text: 'A note.', isNote: true },
  ])
})

test('text after an element is counted as the CFI standard counts it', () => {
  const section = sectionOf('<p><i>Go</i><b/> home <u>now</u>.</p>')
  const [{ cfi, words }] = splitSentences(section)
  expect(cfi).toBe('epubcfi(/6/2!/4/2,/2/1:0,/7:1)')
  expect(wordCfis(section, cfi, [words[1], 'absent', words[2]])).toEqual([
    'epubcfi(/6/2!/4/2,/5:1,/5:5)',
    undefined,
    'epubcfi(/6/2!/4/2,/6/1:0,/7:1)',
  ])
})

test('a CFI covers a whole element, a place in text, or nothing when the place is missing', () => {
  const section = sectionOf('<p>One.</p> <p>Two <i>more</i></p> <p>Three.</p>')
  const spanOf = (path: string) => spanOfCfi(section, `epubcfi(/6/2!${path})`)
  expect(spanOf('/4/4[id]')).toEqual({ start: 5, end: 13 })
  expect(spanOf('/4/4/2/1:2')).toEqual({ start: 11, end: 11 })
  for (const path of ['/4/8', '/4/2/1:5', '/4/2/3:0', '/4/2/1/2', '/4/0']) {
    expect(spanOf(path)).toBeUndefined()
  }
})

test('in any markup, sentences are in order and each CFI leads back to its text', () => {
  const tokens = [
    ...'<p> </p> <i> </i> <br/> <h1> </h1> <rt> </rt> <sup> </sup> <!-- --> &amp; &#10;'.split(' '),
    ...['<div class="dropcap">', '</div>', '<![CDATA[', ']]>', '<', '\u00ad', '\ufeff', '\r\n'],
    ...[' ', '  ', 'word', 'Word', 'A', '. ', '.', '?”', '“', '—', '1', '。', '𝓐', '\u00a0'],
  ]
  const bodies = fc.array(fc.constantFrom(...tokens), { maxLength: 60, size: 'max' })
  const property = fc.property(bodies, (body) => {
    const section = sectionOf(body.join(''))
    const textAt = (cfi = '') => {
      const span = spanOfCfi(section, cfi)
      return span && section.text.slice(span.start, span.end)
    }
    let previous = cfiAt(section, 0)
    for (const { cfi, text, words } of splitSentences(section)) {
      expect(text).toMatch(/^\S+(?: \S+)*$/)
      expect(textAt(cfi)).toBe(text)
      expect(wordCfis(section, cfi, words).map(textAt)).toEqual(words)
      expect(compareCfi(previous, cfi)).toBeLessThanOrEqual(0)
      previous = cfi
    }
  })
  fc.assert(property, { seed: 6, numRuns: 1000 })
})

test.each([
  ['nested elements', '<div>'],
  ['unclosed quotes', `<a b="'<a b='"`],
  ['unclosed raised links', '<sup><a href="#">'],
  ['stray end tags', '<b></i>'],
  ['open comments and doctypes', '<!x[<'],
  ['dots', '. '],
  ['initials', 'A. '],
  ['marks', '-'],
  ['one word', 'a'],
])('a section of nothing but %s is read to its end', (_, piece) => {
  const section = sectionOf(`<p>Start.</p>${piece.repeat(30_000)}`)
  expect(splitSentences(section)[0].text).toBe('Start.')
})

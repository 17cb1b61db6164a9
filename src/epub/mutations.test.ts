import fc from 'fast-check'
import { strFromU8, strToU8, zipSync } from 'fflate'
import { bytesSource } from '@/lib/bytes'
import { epubEntries, type EpubSpec } from '@test/fixtures/epub'
import { mutatedMarkup, unlessRefused } from '@test/fixtures/mutations'
import { isCfi } from './cfi'
import { checkPages } from './checkPages'
import { openEpub } from './openEpub'
import { readOutline } from './outline'
import { narrationFiles, readOverlayClips } from './overlays'
import { readSentences } from './sentences'

const clip = (id: string, begin: string, end: string) =>
  `<par><text src="c1.xhtml#${id}"/><audio src="a.mp3" clipBegin="${begin}" clipEnd="${end}"/></par>`

const BOOK: EpubSpec = {
  sections: [
    {
      body: '<h1 id="a">One</h1><p id="b" class="x">Mr. A said so.<a href="#a"><sup>1</sup></a> Yes.</p>',
      overlay: clip('a', '0', '1.5') + clip('b', '2', '0:00:04'),
    },
    '<p>Two.</p>',
  ],
  contents: [
    { title: 'Part', children: [{ title: 'One', href: 'c1.xhtml#a' }] },
    { title: 'Two', href: 'package.opf#epubcfi(/6/4!/4/2/1:1)' },
  ],
  cover: Uint8Array.of(1),
  resources: { 'a.mp3': 'sound', 'a.otf': 'font' },
  entries: {
    'META-INF/encryption.xml':
      '<encryption><EncryptedData><EncryptionMethod Algorithm="http://ns.adobe.com/pdf/enc#RC"/>' +
      '<CipherData><CipherReference URI="EPUB/a.otf"/></CipherData></EncryptedData></encryption>',
  },
}

async function readEverything(bytes: Uint8Array) {
  const epub = await openEpub(bytesSource(bytes))
  await checkPages(epub)
  await epub.readBytes('EPUB/a.otf')
  await narrationFiles(epub)
  const { entries, sections, length } = await readOutline(epub)
  const clips = await readOverlayClips(epub)
  const places = [...entries, ...sections, ...clips, ...(await readSentences(epub, 0))]
  expect(places.filter(({ cfi }) => !isCfi(cfi))).toEqual([])
  expect(entries.filter(({ offset }) => !(offset >= 0 && offset <= length))).toEqual([])
  expect(clips.filter(({ beginMs, endMs = 0 }) => !Number.isFinite(beginMs + endMs))).toEqual([])
  return true
}

test.each<[string, 2 | 3]>([
  ['META-INF/container.xml', 3],
  ['META-INF/encryption.xml', 3],
  ['EPUB/package.opf', 3],
  ['EPUB/nav.xhtml', 3],
  ['EPUB/toc.ncx', 2],
  ['EPUB/o1.smil', 3],
  ['EPUB/c1.xhtml', 3],
])('a book with a mutated %s has sound places, or is refused', async (name, version) => {
  const entries = epubEntries({ ...BOOK, version })
  let opened = 0
  const property = fc.asyncProperty(mutatedMarkup(strFromU8(entries[name])), async (text) => {
    const bytes = zipSync({ ...entries, [name]: strToU8(text) }, { level: 0 })
    if (await unlessRefused(readEverything(bytes))) opened++
  })
  await fc.assert(property, { seed: 8, numRuns: 50 })
  expect(opened).toBeGreaterThan(5)
})

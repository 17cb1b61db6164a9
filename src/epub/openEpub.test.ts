import { createHash } from 'node:crypto'
import { strFromU8, strToU8 } from 'fflate'
import { epubEntries, openBuilt, xhtml, zipEpub, type EpubSpec } from '@test/fixtures/epub'
import { bytesSource } from '@/lib/bytes'
import { checkPages } from './checkPages'
import { flattenContents } from './contents'
import { openEpub, type Epub } from './openEpub'
import { readSectionText } from './sentences'

type Entries = Record<string, Uint8Array>
const OPF = 'EPUB/package.opf'
const BOOK: EpubSpec = {
  title: 'Été',
  sections: [{ href: 'un été.xhtml', title: 'Café', body: '<p>“Déjà vu”</p>' }, '<p>Two.</p>'],
}

const open = (entries: Entries) => openEpub(bytesSource(zipEpub(entries)))
const edit = (name: string, change: (text: string) => string, entries = epubEntries(BOOK)) => ({
  ...entries,
  [name]: strToU8(change(strFromU8(entries[name]))),
})
const rename = (change: (name: string) => string) =>
  Object.fromEntries(Object.entries(epubEntries(BOOK)).map(([name, data]) => [change(name), data]))
const recode = (encode: (text: string) => Uint8Array) =>
  Object.fromEntries(
    Object.entries(epubEntries(BOOK)).map(([name, data]) => [name, encode(strFromU8(data))]),
  )
const listOf = (epub: Epub) =>
  flattenContents(epub.contents).map(({ title, depth, spineIndex }) => [title, depth, spineIndex])
const utf16 = (text: string) => Buffer.from(`\ufeff${text}`, 'utf16le')

test.each([2, 3] as const)('an EPUB %i gives its package and nested contents', async (version) => {
  const epub = await openBuilt({
    version,
    direction: 'rtl',
    cover: Uint8Array.of(1),
    metadata: '<dc:creator opf:role="trl">Tom Translator</dc:creator>',
    sections: ['', { linear: false }],
    contents: [
      { title: 'Part', children: [{ title: 'A & B', href: 'c1.xhtml#caf%C3%A9' }] },
      { title: 'Lost', href: 'gone.xhtml' },
      { title: 'Notes', href: 'package.opf#epubcfi(/6/4!/4/2[n]/1:3)' },
    ],
  })
  expect(epub).toMatchObject({
    identifier: 'urn:test:book',
    title: 'A Test Book',
    author: 'Ann Author',
    language: 'en',
    direction: 'rtl',
    layout: 'reflowable',
    cover: 'EPUB/art.png',
    spine: [
      { href: 'EPUB/c1.xhtml', linear: true, cfiBase: '/6/2' },
      { linear: false, cfiBase: '/6/4' },
    ],
    contents: [
      { title: 'Part', isGroup: true, children: [{ title: 'A & B', fragment: 'café' }] },
      { title: 'Notes', spineIndex: 1, cfi: 'epubcfi(/6/4!/4/2/1:3)' },
    ],
  })
})

test.each<[string, Entries]>([
  ['a byte order mark', recode((text) => strToU8(`\ufeff${text}`))],
  ['UTF-16, little end first', recode(utf16)],
  ['UTF-16, big end first', recode((text) => utf16(text).swap16())],
  ['UTF-8 that claims to be UTF-16', recode((text) => strToU8(text.replace('UTF-8', 'UTF-16')))],
  [
    'Windows-1252',
    recode((text) => {
      const declared = text.replace('UTF-8', 'ISO-8859-1')
      return Buffer.from(declared.replace('“', '\x93').replace('”', '\x94'), 'latin1')
    }),
  ],
  ['a wrapping folder', { ...rename((name) => `My Book.epub/${name}`), '__MACOSX/._x': utf16('') }],
  ['names in another case', rename((name) => name.toUpperCase())],
  ['names with backslashes', rename((name) => name.replace('/', '\\'))],
  ['names with their accents apart', rename((name) => name.normalize('NFD'))],
  ['names that are percent-encoded', rename(encodeURI)],
  ['hrefs that are not percent-encoded', edit(OPF, decodeURI)],
  ['hrefs that wander', edit(OPF, (text) => text.replace(/href="/g, 'href="./x/../../EPUB/'))],
  ['prefixed names', edit(OPF, (text) => text.replace(/<(\/?)(?!dc:)(?=\w)/g, '<$1opf:'))],
  [
    'links inside wrappers',
    edit('EPUB/nav.xhtml', (text) => text.replace(/<a.*?a>/g, '<p>$&</p>')),
  ],
  ['a bare ampersand', edit(OPF, (text) => text.replace('Ann Author', 'Ann & Bo'))],
  ['no container or mimetype', rename((name) => name.replace(/container|mimetype/, 'other'))],
])('a book with %s reads as a clean one does', async (_, entries) => {
  const epub = await open(entries)
  await checkPages(epub)
  expect([epub.title, epub.spine[1].cfiBase]).toEqual(['Été', '/6/4'])
  expect(listOf(epub)).toEqual([
    ['Café', 0, 0],
    ['Chapter 2', 0, 1],
  ])
  expect((await readSectionText(epub, 0)).text).toBe('“Déjà vu”')
})

test.each([
  ['<?xml version="1.0" encoding="koi8-r"?>', [0xe4, 0xc1], 'Да'],
  ['<meta http-equiv=Content-Type content="text/html; charset=Shift_JIS">', [0x8e, 0x52], '山'],
  ['<?xml version="1.0"?><meta charset="iso-8859-1"/>', [0xc3, 0xa9], 'é'],
  ['<?xml version="1.0" encoding="unheard-of"?>', [0xc3, 0xa9], 'é'],
  ['<!DOCTYPE html [<!ENTITY a "b>c">]>', [0x41], 'A'],
])('a page that opens with %s is decoded', async (opening, bytes, text) => {
  const document = Uint8Array.from([...strToU8(`${opening}<p>`), ...bytes])
  expect((await readSectionText(await openBuilt({ sections: [{ document }] }), 0)).text).toBe(text)
})

test.each([OPF, 'EPUB/nav.xhtml', 'EPUB/un été.xhtml'])(
  '%s in an undeclared legacy encoding is refused by name, yet a stored copy still opens',
  async (name) => {
    const entries = epubEntries(BOOK)
    const text = strFromU8(entries[name]).replace(/[“”]/g, '')
    const epub = await open({ ...entries, [name]: Buffer.from(text, 'latin1') })
    await expect(checkPages(epub)).rejects.toMatchObject({
      detail: expect.stringContaining(`${name} is not in UTF-8`),
    })
    expect((await readSectionText(epub, 0)).text).toContain(' vu')
  },
)

test('a replacement character that the book itself has is no fault', async () => {
  const epub = await openBuilt({ sections: ['<p>\ufffd</p>'] })
  await expect(checkPages(epub)).resolves.toBeUndefined()
})

test('a page that is lost to a legacy file name is refused with that cause', async () => {
  const zip = Buffer.from(zipEpub(rename((name) => name.replace('été', '_t_'))))
  const bytes = Buffer.from(zip.toString('latin1').replaceAll('un _t_', 'un \x82t\x82'), 'latin1')
  await expect(openEpub(bytesSource(bytes))).rejects.toMatchObject({
    detail: expect.stringContaining('file names that are not in UTF-8'),
  })
})

test('an empty navigation document gives way to the NCX', async () => {
  const ncx = epubEntries({ ...BOOK, version: 2 })['EPUB/toc.ncx']
  const epub = await openBuilt({ ...BOOK, contents: [], resources: { 'toc.ncx': ncx } })
  expect(epub.contents.map(({ title }) => title)).toEqual(['Café', 'Chapter 2'])
})

test('a book that lists no contents gets them from its headings', async () => {
  const epub = await openBuilt({
    sections: ['<p>For Ann.</p>', '<h1>Part</h1><h2>One</h2><p>Text.</p><h2>Two</h2>', ''],
    entries: { 'EPUB/nav.xhtml': null },
  })
  expect(listOf(epub)).toEqual([
    ['For Ann.', 0, 0],
    ['Part', 0, 1],
    ['One', 1, 1],
    ['Two', 1, 1],
  ])
  expect(epub.contents[1].children[1].cfi).toBe('epubcfi(/6/4!/4/8/1:0)')
})

test('a spine item that the manifest lacks is empty and keeps its place', async () => {
  const epub = await open(edit(OPF, (text) => text.replace('<itemref', '<itemref idref="x"/>$&')))
  await checkPages(epub)
  expect(epub.spine.map(({ linear }) => linear)).toEqual([false, true, true])
  expect((await readSectionText(epub, 0)).text).toBe('')
})

test('a picture in the spine becomes a page that shows it', async () => {
  const epub = await openBuilt({ sections: [{ href: 'a b.png', document: Uint8Array.of(0, 1) }] })
  await checkPages(epub)
  expect(await epub.readSection(0)).toMatchObject({
    children: [{ name: 'head' }, { children: [{ name: 'img', attributes: { src: 'a%20b.png' } }] }],
  })
})

test('a link never resolves outside the book', async () => {
  const epub = await openBuilt()
  const resolve = (link: string) => epub.resolve('EPUB/nav.xhtml', link)
  expect(resolve('../../../EPUB/C1.xhtml?x#top')).toEqual({
    href: 'EPUB/c1.xhtml',
    fragment: 'top',
  })
  for (const link of ['https://example.org/c1.xhtml', '//c1.xhtml', 'file:c1.xhtml', '../../x']) {
    expect(resolve(link)).toBeUndefined()
  }
})

const encryption = (algorithm: string, uri: string, keyInfo = '') => ({
  'META-INF/encryption.xml': `<encryption><enc:EncryptedData>
    <enc:EncryptionMethod Algorithm="${algorithm}"/>${keyInfo}
    <enc:CipherData><enc:CipherReference URI="${uri}"/></enc:CipherData>
  </enc:EncryptedData></encryption>`,
})
const AES = 'http://www.w3.org/2001/04/xmlenc#aes128-cbc'
const UUID = 'urn:uuid:00112233-4455-6677-8899-aabbccddeeff'

test.each([
  ['http://www.idpf.org/2008/embedding', createHash('sha1').update(UUID).digest(), 1040],
  ['http://ns.adobe.com/pdf/enc#RC', Buffer.from(UUID.slice(9).replace(/-/g, ''), 'hex'), 1024],
])('a font obfuscated by %s is no DRM and comes out clear', async (algorithm, key, length) => {
  const font = Uint8Array.from({ length: 2000 }, (_, at) => at)
  const masked = font.map((byte, at) => (at < length ? byte ^ key[at % key.length] : byte))
  const epub = await openBuilt({
    identifier: UUID,
    resources: { 'a font.otf': masked },
    entries: encryption(algorithm, 'EPUB/a%20font.otf'),
  })
  expect(await epub.readBytes('EPUB/a font.otf')).toEqual(font)
})

test.each<[string, EpubSpec['entries']]>([
  ['Adobe DRM', encryption(AES, 'EPUB/c1.xhtml', '<resource xmlns="http://ns.adobe.com/adept"/>')],
  ['Apple FairPlay', { ...encryption('fairplay', 'EPUB/c1.xhtml'), 'META-INF/sinf.xml': '' }],
  ['Kobo DRM', { 'rights.xml': '<kdrm/>' }],
  ['Its content is encrypted', encryption(AES, 'EPUB/c1.xhtml')],
  ['EPUB/c1.xhtml is missing', { 'EPUB/c1.xhtml': null }],
  ['package file is missing', { [OPF]: null }],
  ['gives no reading order', { [OPF]: xhtml('') }],
  ['holds b.epub. Unpack it', { [OPF]: null, 'META-INF/container.xml': null, 'b.epub': '' }],
  [
    'holds no readable text',
    { 'EPUB/c1.xhtml': Uint8Array.from({ length: 600 }, (_, i) => i * 7) },
  ],
])('a refusal names its cause: %s', async (cause, entries) => {
  await expect(openBuilt({ entries }).then(checkPages)).rejects.toMatchObject({
    detail: expect.stringContaining(cause),
  })
})

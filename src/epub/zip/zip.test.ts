import fc from 'fast-check'
import { strToU8, unzipSync, zipSync } from 'fflate'
import { buildEpub, epubEntries, zipEpub } from '@test/fixtures/epub'
import { bytesSource, type ByteSource } from '@/lib/bytes'
import { Failure } from '@/lib/failure'
import { checkPages } from '../checkPages'
import { openEpub } from '../openEpub'
import { readOutline } from '../outline'
import { readOverlayClips } from '../overlays'
import { readSectionText, readSentences } from '../sentences'

const MIB = 2 ** 20
const open = (bytes: Uint8Array) => openEpub(bytesSource(bytes))
const FIELDS = { flags: 8, method: 10, packedSize: 20, size: 24 }

/** Changes what the directory says of one entry. */
function claim(zip: Uint8Array, name: string, field: keyof typeof FIELDS, value: number) {
  const bytes = Buffer.from(zip)
  const at = bytes.lastIndexOf(name) - 46 + FIELDS[field]
  bytes.writeUIntLE(value, at, field === 'flags' || field === 'method' ? 2 : 4)
  return bytes
}

/** The same archive in zip64 form, lying `gap` bytes into its file. */
function asZip64(zip: Uint8Array, gap: number): ByteSource {
  const bytes = Buffer.from(zip)
  const directoryAt = bytes.readUInt32LE(bytes.length - 6)
  const uint64s = (...values: number[]) => Buffer.from(BigUint64Array.from(values, BigInt).buffer)
  const listings: Buffer[] = []
  for (let at = directoryAt; at < bytes.length - 22;) {
    const listing = Buffer.from(bytes.subarray(at, (at += 46 + bytes.readUInt16LE(at + 28))))
    const [packed, size, offset] = [20, 24, 42].map((field) => listing.readUInt32LE(field))
    listing.fill(0xff, 20, 28).fill(0xff, 42, 46).writeUInt16LE(28, 30)
    const extra = [Buffer.of(1, 0, 24, 0), uint64s(size, packed, offset + gap)]
    listings.push(Buffer.concat([listing, ...extra]))
  }
  const directory = Buffer.concat(listings)
  const stored = Buffer.concat([
    bytes.subarray(0, directoryAt),
    directory,
    Buffer.from('PK\x06\x06'.padEnd(24, '\0')),
    uint64s(listings.length, listings.length, directory.length, gap + directoryAt),
    Buffer.from('PK\x06\x07\0\0\0\0'),
    uint64s(gap + directoryAt + directory.length),
    Buffer.from(`\x01\0\0\0PK\x05\x06${'\xff'.repeat(16)}\0\0`, 'latin1'),
  ])
  return {
    size: gap + stored.length,
    read: async (offset, length) =>
      Buffer.concat([
        Buffer.alloc(Math.max(0, gap - offset)),
        stored.subarray(Math.max(0, offset - gap), offset - gap + length),
      ]),
    close() {},
  }
}

async function copyOf(source: ByteSource) {
  const parts: Uint8Array[] = []
  await (await openEpub(source)).copyWithoutAudio({ write: async (part) => void parts.push(part) })
  return unzipSync(new Uint8Array(Buffer.concat(parts)))
}

const noise = (length: number) =>
  Uint8Array.from({ length }, (_, at) => Math.imul(at, Math.imul(at, 0x9e3779b1) >>> 7) >>> 24)

test('a zip64 archive with entries past 4 GiB is read, and copied as a plain one', async () => {
  const source = asZip64(buildEpub(), 5 * 2 ** 30)
  expect((await readSectionText(await openEpub(source), 0)).text).toContain('a quiet day')
  expect(await copyOf(source)).toEqual(epubEntries())
})

test('bytes before and after the archive are passed over', async () => {
  const epub = await open(Buffer.concat([noise(300), buildEpub(), noise(300)]))
  expect((await readSectionText(epub, 0)).text).toContain('a quiet day')
})

test('opening reads neither pages nor pictures', async () => {
  const source = bytesSource(buildEpub({ resources: { 'big.png': new Uint8Array(4 * MIB) } }))
  const read = jest.spyOn(source, 'read')
  await openEpub(source)
  expect(read.mock.calls.reduce((sum, [, length]) => sum + length, 0)).toBeLessThan(80_000)
})

test('a copy holds everything but the audio, and no wrapping folder', async () => {
  const kept = epubEntries({ resources: { 'é.png': noise(MIB + 5) } })
  const wrapped = Object.entries({ ...kept, 'EPUB/a.mp3': noise(9) }).map(([name, data]) => [
    `Book/${name}`,
    data,
  ])
  const copy = await copyOf(bytesSource(zipEpub(Object.fromEntries(wrapped))))
  expect(Object.keys(copy)).toEqual(Object.keys(kept))
  expect(Buffer.compare(copy['EPUB/é.png'], kept['EPUB/é.png'])).toBe(0)
})

test('a deflated entry can be read at any offset, in any order', async () => {
  const audio = noise(300_000)
  const epub = await open(zipSync({ ...epubEntries(), 'a.mp3': audio }))
  const source = await epub.open('a.mp3')
  const offsets = [250_000, 10, 299_990, 60_000, 400_000]
  const parts = await Promise.all(offsets.map((offset) => source.read(offset, 40_000)))
  const expected = offsets.map((offset) => audio.subarray(offset, offset + 40_000))
  expect(Buffer.concat(parts).equals(Buffer.concat(expected))).toBe(true)
})

describe('limits', () => {
  const book = buildEpub({ resources: { 'a.png': 'a', 'a.mp3': 'a' } })

  test('a text entry may unpack to 64 MiB and no more', async () => {
    await open(claim(book, 'EPUB/c1.xhtml', 'size', 64 * MIB))
    await expect(open(claim(book, 'EPUB/c1.xhtml', 'size', 64 * MIB + 1))).rejects.toThrow(
      'limit of 64 MiB',
    )
  })

  test('audio alone may take a book past 1 GiB', async () => {
    await open(claim(book, 'EPUB/a.mp3', 'size', 3000 * MIB))
    await expect(open(claim(book, 'EPUB/a.png', 'size', 1024 * MIB))).rejects.toThrow(
      'limit of 1 GiB',
    )
  })

  test('more than 50,000 entries are refused before any is listed', async () => {
    const bytes = Buffer.from(book)
    bytes.writeUInt16LE(50_001, bytes.length - 12)
    await expect(open(bytes)).rejects.toThrow('limit of 50,000 entries')
  })

  test('so is a reading order that names one page as often', async () => {
    const spine = `<package><spine>${'<itemref idref="s0"/>'.repeat(50_001)}</spine></package>`
    const bytes = buildEpub({ entries: { 'EPUB/package.opf': spine } })
    await expect(open(bytes)).rejects.toThrow('limit of 50,000 entries')
  })
})

describe('a refusal names its cause', () => {
  const book = buildEpub()
  const page = 'EPUB/c1.xhtml'
  const bomb = buildEpub({ sections: [{ document: new Uint8Array(4 * MIB).fill(32) }] })
  test.each([
    ['It is empty', new Uint8Array()],
    ['It is a PDF', strToU8('%PDF-1.7')],
    ['It is a Kindle book', strToU8('BOOKMOBI'.padStart(68))],
    ['It is not a zip', strToU8('<html>Sign in</html>')],
    ['Its end is missing', book.subarray(0, 900)],
    ['locked with a password', claim(book, page, 'flags', 1)],
    ['packed by a method', claim(book, page, 'method', 14)],
    ['cannot be unpacked', claim(book, page, 'packedSize', 40)],
    ['larger than it claims', claim(bomb, page, 'size', 100)],
    ['more data than it holds', claim(book, page, 'packedSize', book.length)],
  ])('%s', async (cause, bytes) => {
    const failure = await open(bytes)
      .then(checkPages)
      .catch((error) => error)
    expect(failure).toBeInstanceOf(Failure)
    expect(`${failure.message} ${failure.detail}`).toContain(cause)
  })
})

describe('a mutated book is read or refused with a message', () => {
  const overlay = '<par><text src="c1.xhtml#a"/><audio src="a.mp3" clipEnd="0:01.5"/></par>'
  const sections = [{ body: '<h1 id="a">One</h1><p>Mr. A said &lt;so&gt;. Yes.</p>', overlay }]
  const plain = (version: 2 | 3) => zipSync(epubEntries({ sections, version }), { level: 0 })
  const zip64 = asZip64(buildEpub({ sections }), 0)

  test.each([
    ['deflated', async () => buildEpub({ sections })],
    ['zip64', () => zip64.read(0, zip64.size)],
    ['EPUB 2 markup', async () => plain(2)],
    ['EPUB 3 markup', async () => plain(3)],
  ])('%s', async (_, build) => {
    const book = await build()
    const place = fc.noBias(fc.nat(book.length - 1))
    const byte = fc.oneof(fc.nat(255), fc.constantFrom(0, 255, ...strToU8('<>/"&%#')))
    let opened = 0
    const property = fc.asyncProperty(fc.array(fc.tuple(place, byte)), async (edits) => {
      const bytes = Uint8Array.from(book)
      for (const [at, value] of edits) bytes[at] = value
      try {
        const epub = await open(bytes)
        await readOutline(epub)
        await readSentences(epub, 0)
        await readOverlayClips(epub)
        await epub.copyWithoutAudio({ write: async () => {} })
        opened++
      } catch (error) {
        if (!(error instanceof Failure)) throw error
      }
    })
    await fc.assert(property, { seed: 5, numRuns: 300 })
    expect(opened).toBeGreaterThan(30)
  })
})

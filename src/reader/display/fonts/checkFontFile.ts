import { Failure } from '@/lib/failure'

export const MAX_FONT_BYTES = 20 * 2 ** 20

/** Where each container keeps its list of tables, and the size of one entry. */
const SFNT = { countAt: 4, entriesAt: 12, entryBytes: 16, offsetAt: 8, lengthAt: 12 }
const WOFF = { countAt: 12, entriesAt: 44, entryBytes: 20, offsetAt: 4, lengthAt: 8 }

const KINDS = new Map([
  ['\0\x01\0\0', { extension: 'ttf', layout: SFNT }],
  ['true', { extension: 'ttf', layout: SFNT }],
  ['OTTO', { extension: 'otf', layout: SFNT }],
  ['wOFF', { extension: 'woff', layout: WOFF }],
])

const REQUIRED_TABLES = ['cmap', 'head', 'hhea', 'hmtx', 'maxp']
const WOFF2_HEADER_BYTES = 48

const damaged = () => new Failure('This font file is damaged or incomplete')

const tagAt = (bytes: Uint8Array, at: number) => String.fromCharCode(...bytes.subarray(at, at + 4))
const viewOf = (bytes: Uint8Array) => new DataView(bytes.buffer, bytes.byteOffset, bytes.length)

function tablesOf(bytes: Uint8Array, layout: typeof SFNT): string[] {
  const view = viewOf(bytes)
  if (bytes.length < layout.entriesAt) throw damaged()
  const count = view.getUint16(layout.countAt)
  if (bytes.length < layout.entriesAt + count * layout.entryBytes) throw damaged()
  return Array.from({ length: count }, (_, index) => {
    const entry = layout.entriesAt + index * layout.entryBytes
    const end = view.getUint32(entry + layout.offsetAt) + view.getUint32(entry + layout.lengthAt)
    if (end > bytes.length) throw damaged()
    return tagAt(bytes, entry)
  })
}

/** Refuses what is not one whole font, whatever the file is called. */
export function checkFontFile(bytes: Uint8Array): { extension: string; isVariable: boolean } {
  const signature = tagAt(bytes, 0)
  if (signature.startsWith('PK')) {
    throw new Failure('This is a ZIP archive. Unpack it and pick one font file from it')
  }
  if (signature === 'ttcf') {
    throw new Failure('This is a collection of fonts. Pick a single TTF or OTF file')
  }
  if (signature === 'wOF2') {
    if (bytes.length < WOFF2_HEADER_BYTES || viewOf(bytes).getUint32(8) !== bytes.length) {
      throw damaged()
    }
    return { extension: 'woff2', isVariable: false }
  }
  const kind = KINDS.get(signature)
  if (!kind) throw new Failure('This is not a font. Pick a TTF, OTF, WOFF or WOFF2 file')
  const tables = tablesOf(bytes, kind.layout)
  if (!REQUIRED_TABLES.every((table) => tables.includes(table))) throw damaged()
  return { extension: kind.extension, isVariable: tables.includes('fvar') }
}

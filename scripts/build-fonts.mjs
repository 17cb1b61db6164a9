// Derives from the font packages what they do not ship in a form that the app can import.
import { readFileSync, writeFileSync } from 'node:fs'
import { inflateSync } from 'node:zlib'

const OUT = 'src/reader/display/fonts'
const OPEN_DYSLEXIC = 'node_modules/@fontsource/opendyslexic'

const LICENCE_FILES = {
  'Atkinson Hyperlegible': 'atkinson-hyperlegible',
  'Geist Mono': 'geist-mono',
  Inter: 'inter',
  Lexend: 'lexend',
  'Libre Baskerville': 'libre-baskerville',
  Literata: 'literata',
  Lora: 'lora',
  'Source Serif 4': 'source-serif-4',
}

/**
 * The OpenType file inside a WOFF, table for table.
 * @param {Buffer} woff
 */
function unpackWoff(woff) {
  const count = woff.readUInt16BE(12)
  const font = Buffer.alloc(woff.readUInt32BE(16))
  const levels = Math.floor(Math.log2(count))
  woff.copy(font, 0, 4, 8)
  font.writeUInt16BE(count, 4)
  font.writeUInt16BE(16 << levels, 6)
  font.writeUInt16BE(levels, 8)
  font.writeUInt16BE(16 * count - (16 << levels), 10)
  let end = 12 + 16 * count
  for (let index = 0; index < count; index++) {
    const [tag, offset, packedLength, length, checksum] = [0, 4, 8, 12, 16].map((field) =>
      woff.readUInt32BE(44 + 20 * index + field),
    )
    for (const [field, value] of [tag, checksum, end, length].entries()) {
      font.writeUInt32BE(value, 12 + 16 * index + 4 * field)
    }
    const packed = woff.subarray(offset, offset + packedLength)
    font.set(packedLength < length ? inflateSync(packed) : packed, end)
    end += Math.ceil(length / 4) * 4
  }
  return font
}

// Android's own text cannot use WOFF, and OpenDyslexic is published in no other form.
for (const face of ['400-normal', '400-italic', '700-normal', '700-italic']) {
  const woff = readFileSync(`${OPEN_DYSLEXIC}/files/opendyslexic-latin-${face}.woff`)
  writeFileSync(`${OUT}/OpenDyslexic-${face}.generated.otf`, unpackWoff(woff))
}

const licences = [
  ...Object.entries(LICENCE_FILES).map(([name, folder]) => [
    name,
    `node_modules/@expo-google-fonts/${folder}/LICENSE_FONT`,
  ]),
  ['OpenDyslexic', `${OPEN_DYSLEXIC}/LICENSE`],
].map(([name, path]) => ({ name, text: readFileSync(path, 'utf8').trim() }))
writeFileSync(`${OUT}/licences.generated.ts`, `export default ${JSON.stringify(licences)}\n`)

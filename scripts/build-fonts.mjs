// Derives from the font packages what they do not ship in a form that the app can import.
import { readFileSync, writeFileSync } from 'node:fs'
// @ts-expect-error The package's types declare no module.
import { convert } from 'fontverter'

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

// Android's own text cannot use WOFF, and OpenDyslexic is published in no other form.
for (const face of ['400-normal', '400-italic', '700-normal', '700-italic']) {
  const woff = readFileSync(`${OPEN_DYSLEXIC}/files/opendyslexic-latin-${face}.woff`)
  writeFileSync(`${OUT}/OpenDyslexic-${face}.generated.otf`, await convert(woff, 'sfnt'))
}

const licences = [
  ...Object.entries(LICENCE_FILES).map(([name, folder]) => [
    name,
    `node_modules/@expo-google-fonts/${folder}/LICENSE_FONT`,
  ]),
  ['OpenDyslexic', `${OPEN_DYSLEXIC}/LICENSE`],
].map(([name, path]) => ({ name, text: readFileSync(path, 'utf8').trim() }))
writeFileSync(`${OUT}/licences.generated.ts`, `export default ${JSON.stringify(licences)}\n`)

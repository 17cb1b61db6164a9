// Cuts the Material Icons font down to the icons whose names stand in quotes somewhere in src/.
import { readdirSync, readFileSync, writeFileSync } from 'node:fs'
import subsetFont from 'subset-font'

const ICONS = 'node_modules/@expo/vector-icons/build/vendor/react-native-vector-icons'
const OUT = 'src/ui/icons.generated'

/** @type {Record<string, number>} */
const codePoints = JSON.parse(readFileSync(`${ICONS}/glyphmaps/MaterialIcons.json`, 'utf8'))

const quoted = new Set(
  readdirSync('src', { recursive: true, encoding: 'utf8' })
    .filter((name) => /(?<!\.test|\.generated)\.tsx?$/.test(name))
    .flatMap((name) => readFileSync(`src/${name}`, 'utf8').match(/(?<=['"])[\w-]+(?=['"])/g) ?? []),
)
const glyphs = Object.fromEntries(
  Object.entries(codePoints)
    .filter(([name]) => quoted.has(name))
    .map(([name, codePoint]) => [name, String.fromCodePoint(codePoint)]),
)

const font = readFileSync(`${ICONS}/Fonts/MaterialIcons.ttf`)
writeFileSync(`${OUT}.ttf`, await subsetFont(font, Object.values(glyphs).join('')))
writeFileSync(`${OUT}.ts`, `export default ${JSON.stringify(glyphs)}\n`)

import { execFileSync } from 'node:child_process'
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { buildSync, type BuildOptions } from 'esbuild'
import { buildAudio } from '@test/fixtures/audio'
import { id3Frame, taggedMp3, withSampleEntry } from '@test/fixtures/audioBytes'
import { buildEpub, xhtml } from '@test/fixtures/epub'

const FOLDER = { 'linux x64': 'linux64-bin', 'darwin x64': 'osx-bin' }[
  `${process.platform} ${process.arch}`
]
const HERMES = `node_modules/hermes-engine-cli/${FOLDER}/hermes`
const SEAMS = ['digest', 'files', 'ids', 'keyValue']
// A few lines for Node, since Babel is several times slower inside Jest's sandbox.
const TRANSPILE = `process.stdout.write(require('@babel/core').transformFileSync(process.argv[1], {
  configFile: false,
  presets: [['babel-preset-expo', { unstable_transformProfile: 'hermes-v0', enableBabelRuntime: false }]],
}).code)`

const scratch = mkdtempSync(join(tmpdir(), 'margent-hermes-'))
afterAll(() => rmSync(scratch, { recursive: true }))

const PROSE = `<p>“Is it far?” asked Dr. Brontë. It wasn’t&nbsp;— 3.5 miles, <i>or so</i>… 😀 Fine!</p>
  <p>Он ушёл. 彼は行った。それで終わり。</p>`
const TITLES = ['Chapter I. Été', 'Глава вторая', 'Chapter Three']

function books(): Record<string, Uint8Array>[] {
  const chapters = TITLES.map((title, index) => ({ title, startMs: index * 2000 }))
  const m4b = buildAudio({ seconds: 6, chapters, title: 'Émile', author: 'Zoë', cover: true })
  const epub = buildEpub({
    sections: TITLES.map((title) => ({ title, body: `<h1>${title}</h1>${PROSE.repeat(20)}` })),
  })
  const oldEpub = buildEpub({
    version: 2,
    sections: [
      { document: Buffer.from(xhtml('<p>Café. Crème.</p>').replace('UTF-8', 'latin1'), 'latin1') },
      { document: Buffer.from(`\ufeff${xhtml('<p>Ωμέγα.<p>Unclosed<br>tags.')}`, 'utf16le') },
    ],
  })
  const inWindows1251 = id3Frame('TALB', [[0, 0xc2, 0xee, 0xe9, 0xed, 0xe0]])
  const inShiftJis = id3Frame('TALB', [[0, 0x82, 0xb1, 0x82, 0xb1, 0x82, 0xeb]])
  const mp3s = (album: Uint8Array, ...names: string[]) =>
    Object.fromEntries(names.map((name) => [`${name}.mp3`, taggedMp3({ TIT2: name }, album)]))
  return [
    { 'book.m4b': readFileSync(m4b), 'book.epub': epub },
    { ...mp3s(inWindows1251, 'Part 10', 'Part 2'), 'book.epub': oldEpub },
    { ...mp3s(inShiftJis, 'One'), 'book.epub': oldEpub },
    { 'locked.m4b': withSampleEntry(m4b, 'drms') },
  ]
}

const output = (command: string, ...args: string[]) =>
  execFileSync(command, args, {
    encoding: 'utf8',
    maxBuffer: 2 ** 26,
    env: { ...process.env, TZ: 'America/New_York' },
  })

function bundle(name: string, options: BuildOptions) {
  const outfile = join(scratch, name)
  const alias = Object.fromEntries(
    SEAMS.map((seam) => [`@/platform/${seam}`, './test/phone/hermes/seams.ts']),
  )
  const entryPoints = ['test/phone/hermes/scenario.ts']
  buildSync({ entryPoints, outfile, alias, bundle: true, format: 'iife', ...options })
  return outfile
}

;(FOLDER ? test : test.skip)(
  'import, EPUB, pairing and scheduling agree on Hermes and Node',
  () => {
    const inHex = books().map((files) =>
      Object.fromEntries(
        Object.entries(files).map(([name, bytes]) => [name, Buffer.from(bytes).toString('hex')]),
      ),
    )
    const define = { BOOKS: JSON.stringify(inHex) }
    const forNode = bundle('node.js', { define, platform: 'node' })
    const forPhone = bundle('phone.js', {
      define,
      platform: 'neutral',
      conditions: ['react-native'],
      mainFields: ['react-native', 'browser', 'main'],
      inject: ['test/phone/hermes/runtime.js'],
    })
    writeFileSync(forPhone, output(process.execPath, '-e', TRANSPILE, forPhone))

    const onNode = JSON.parse(output(process.execPath, forNode))
    expect(onNode.books).toMatchObject([
      { book: { title: 'Émile' }, pairing: [{ entry: 0 }, { entry: 1 }, { entry: 2 }] },
      {
        book: { title: 'Война' },
        contents: { chapters: [{ title: 'Part 2' }, { title: 'Part 10' }] },
      },
      { book: { title: 'こころ' } },
      { message: expect.stringMatching(/protected/) },
    ])
    expect(JSON.parse(output(HERMES, '-w', forPhone))).toEqual(onNode)
  },
)

import { readFileSync } from 'node:fs'
import { corpusPath, hasCorpus } from '@test/support/corpus'
import { openEpub } from '@/epub/openEpub'
import { narrationFiles, readOverlayClips } from '@/epub/overlays'
import { bytesSource } from '@/lib/bytes'
import { inspectEpub } from './inspectEpub'

const corpusTest = hasCorpus ? test : test.skip
const open = (...names: string[]) => openEpub(bytesSource(readFileSync(corpusPath(...names))))

corpusTest('every EPUB of the corpus gives its expected result', async () => {
  const books = JSON.parse(readFileSync(corpusPath('epub', 'expected.json'), 'utf8'))
  for (const name of Object.keys(books)) {
    const { verdict, identifier, title, spineCount, ...expected } = books[name]
    const inspection = inspectEpub(corpusPath('epub', name))
    if (verdict === 'rejected') {
      await expect(inspection).rejects.toThrow('protected by DRM')
      continue
    }
    expect(await inspection).toMatchObject({
      identifier,
      title,
      spineCount,
      contents: { length: expected.tocEntryCount },
      direction: expected.direction ?? undefined,
      layout: expected.fixedLayout ? 'fixed' : 'reflowable',
    })
    const { spine } = await open('epub', name)
    expect(spine.filter(({ linear }) => !linear)).toHaveLength(expected.nonLinearCount)
    expect(Math.max(...spine.map(({ size }) => size))).toBe(expected.largestSpineItemBytes)
  }
})

corpusTest('an obfuscated font of the corpus comes out as a WOFF file', async () => {
  const epub = await open('epub', 'idpf-wasteland-obfuscated-fonts.epub')
  const font = Buffer.from(await epub.readBytes('EPUB/OldStandard-Regular.obf.woff'))
  expect([font.toString('latin1', 0, 4), font.readUInt32BE(8)]).toEqual(['wOFF', font.length])
})

corpusTest.each([
  ['moby-dick-two-chapters', 38],
  ['w3c-mol-navigation', 6],
  ['w3c-mol-timing-synchronization_multiple_audio', 4],
])('the overlays of %s in the corpus give %i clips in two files', async (name, count) => {
  const epub = await open('overlays', `${name}.epub`)
  expect(await readOverlayClips(epub)).toHaveLength(count)
  expect(await narrationFiles(epub)).toHaveLength(2)
})

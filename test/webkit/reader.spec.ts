import { readdirSync, readFileSync } from 'node:fs'
import { expect, test } from '@playwright/test'
import { buildSync } from 'esbuild'
import { buildEpub, type EpubSpec } from '../fixtures/epub'
import { hostileEpub } from '../fixtures/hostileEpub'
import { corpusPath, hasCorpus } from '../support/corpus'
import { startStandIn } from '../support/standIn'
import { hasWebKit, withWebKit } from '../support/webkit'

test.skip(!hasWebKit, 'needs WebKitWebDriver and xvfb-run')

type Run = (book: Uint8Array, call: string) => Promise<unknown>

/** `run` loads a book into the reader's page in WebKit, and makes one call on the probe. */
async function withProbe(work: (run: Run) => Promise<void>) {
  const entryPoints = ['test/webkit/readerProbe.ts']
  const [script] = buildSync({ entryPoints, bundle: true, write: false }).outputFiles
  const served = new Map<string, string | Uint8Array>([
    ['/', '<!doctype html><meta charset="utf-8"><body><script src="/probe.js"></script>'],
    ['/probe.js', script.contents],
  ])
  const server = await startStandIn(({ url }, response) => response.end(served.get(url.pathname)))
  await withWebKit((view) =>
    work(async (book, call) => {
      served.set('/book.epub', book)
      await view.goto(`${server.url}/`)
      return view.evaluate(`probe.${call}`)
    }),
  ).finally(server.stop)
}

const WORDS = Array.from({ length: 900 }, (_, index) => `w${index}`)

function numberedBook(head = '', direction?: EpubSpec['direction']) {
  const paragraph = (at: number) => `<p>${WORDS.slice(at, at + 30).join(' ')}</p>`
  const body = (from: number) => Array.from({ length: 15 }, (_, n) => paragraph(from + n * 30))
  const sections = [0, 450].map((from) => ({ head, body: body(from).join('') }))
  return buildEpub({ direction, sections })
}

const BOOKS = {
  'left-to-right': numberedBook(),
  'right-to-left': numberedBook('<style>body { direction: rtl }</style>', 'rtl'),
  vertical: numberedBook('<style>html { -epub-writing-mode: vertical-rl }</style>', 'rtl'),
}

for (const [kind, book] of Object.entries(BOOKS)) {
  test(`in WebKit, ${kind} text shows each word on one page and keeps its place through reflow`, () =>
    withProbe(async (run) => {
      expect(await run(book, 'turnThrough("w899")')).toEqual(WORDS)
      expect(await run(book, 'changesThatLoseThePlace()')).toEqual([])
    }))
}

test('in WebKit, a hostile book runs and loads nothing, while links and selection still work', async () => {
  const server = await startStandIn((_, response) => response.end())
  await withProbe(async (run) => {
    expect(await run(buildEpub(hostileEpub(server.url)), 'touchHostileBook()')).toEqual({
      outside: `${server.url}/outside`,
      selected: 'Still readable',
      ran: null,
    })
  }).finally(server.stop)
  expect(server.requests).toEqual([])
})

for (const flow of ['scroll', 'pages']) {
  test(`in WebKit, every corpus book shows text in the ${flow} layout`, async () => {
    test.skip(!hasCorpus, 'needs the public test files')
    const names = readdirSync(corpusPath('epub')).filter((name) =>
      /^(?!made-drm).*epub$/.test(name),
    )
    await withProbe(async (run) => {
      for (const name of names) {
        const seen = await run(readFileSync(corpusPath('epub', name)), `lookInto("${flow}")`)
        expect.soft(seen, name).toMatchObject({ failures: [], hasBrokenFont: false })
        expect.soft(seen.wordCount, name).toBeGreaterThan(0)
        if (name.includes('obfuscated')) expect.soft(seen.hasLoadedFont, name).toBe(true)
      }
    })
  })
}

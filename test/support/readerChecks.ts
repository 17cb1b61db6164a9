import { randomBytes } from 'node:crypto'
import { readdirSync, readFileSync } from 'node:fs'
import { expect, test } from '@playwright/test'
import { buildSync } from 'esbuild'
import { buildEpub, type EpubSpec } from '../fixtures/epub'
import { hostileEpub } from '../fixtures/hostileEpub'
import { corpusPath, hasCorpus } from './corpus'
import { startStandIn } from './standIn'
import type { WebViewDriver } from './webkit'

type WithView = (work: (view: WebViewDriver) => Promise<void>) => Promise<void>
type Run = (book: Uint8Array, call: string) => Promise<unknown>

/** `run` loads a book into the reader's page, and makes one call on the probe. */
async function probeIn(withView: WithView, work: (run: Run) => Promise<void>) {
  const entryPoints = ['test/support/readerProbe.ts']
  const [script] = buildSync({ entryPoints, bundle: true, write: false }).outputFiles
  const served = new Map<string, string | Uint8Array>([
    ['/', '<!doctype html><meta charset="utf-8"><body><script src="/probe.js"></script>'],
    ['/probe.js', script.contents],
  ])
  const server = await startStandIn(({ url }, response) => response.end(served.get(url.pathname)))
  await withView((view) =>
    work(async (book, call) => {
      served.set('/book.epub', book)
      await view.goto(`${server.url}/`)
      return view.evaluate(`probe.${call}`)
    }),
  ).finally(server.stop)
}

const FLOWS = ['scroll', 'pages']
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
  'undeclared vertical': numberedBook('<style>html { -epub-writing-mode: vertical-rl }</style>'),
}

/** Two chapters of numbered words, each long enough for its far text to be set aside. */
const LONG_CHAPTERS = buildEpub({
  sections: [0, 6000].map((from) => {
    const word = (at: number) => (at % 7 === 0 ? `<em>w${from + at}</em>` : `w${from + at}`)
    const paragraph = (at: number) => Array.from({ length: 60 }, (_, n) => word(at + n)).join(' ')
    const paragraphs = Array.from({ length: 100 }, (_, n) => `<p>${paragraph(n * 60)}</p>`)
    return `<section>${paragraphs.join('')}</section>`
  }),
})

const CHAPTERS = Array.from({ length: 30 }, (_, chapter) => {
  const paragraphs = Array.from({ length: 30 }, (_, n) => {
    const at = chapter * 30 + n
    const words = Array.from({ length: 40 + (at % 23) }, (_, word) => `p${at}w${word}`)
    return `<p id="p${at}">${words.join(' ')}</p>`
  })
  return `<h2>h${chapter}</h2>${paragraphs.join('')}`
})

/** Thirty chapters in one file. The second contents entry leads to the middle of the last but one. */
const ONE_FILE = buildEpub({
  contents: [
    { title: 'Start', href: 'c1.xhtml' },
    { title: 'Late', href: 'c1.xhtml#p851' },
  ],
  sections: [
    CHAPTERS.map((text) => `<section style="padding-top: 2em">${text}</section>`).join(''),
  ],
})

/** The same chapters, with nothing around them. */
const oneFileWith = (css: string, resources = {}) =>
  buildEpub({ sections: [{ head: `<style>${css}</style>`, body: CHAPTERS.join('') }], resources })

/** A very long file, whose opening takes one column or, in large type, two. Then a word a column. */
const GROWING_OPENING = buildEpub({
  contents: [
    { title: 'Start', href: 'c1.xhtml' },
    { title: 'Late', href: 'c1.xhtml#w12' },
  ],
  sections: [
    `<p>${'line<br/>'.repeat(12)}</p><p hidden="">${'x'.repeat(100_000)}</p><h2>h</h2>` +
      WORDS.slice(0, 14)
        .map((word) => `<p id="${word}" style="break-before: column">${word}</p>`)
        .join(''),
  ],
})

/** Boxes of verse, each longer than a page, in the styles that keep an engine from breaking them. */
const LONG_BOXES = buildEpub({
  sections: [
    ['display: inline-block', 'display: inline-table', 'overflow: hidden', 'overflow-x: auto']
      .map((style, box) => {
        const lines = WORDS.slice(25 * box, 25 * box + 25).map((word) => `<div>${word}</div>`)
        return `<div style="text-align: center"><div style="${style}">${lines.join('')}</div></div>`
      })
      .join('') + '<p>w100</p>',
  ],
})

const WIDE_BLOCKS = buildEpub({
  sections: [
    `<table id="wide"><tr>${'<td>unbreakable</td>'.repeat(12)}<td>needle</td></tr></table>
    <table id="long" width="100%">${'<tr><td>a</td><td>b</td></tr>'.repeat(60)}</table>
    <pre id="code">${'call(argument);'.repeat(12)}</pre>
    <img id="picture" src="wide.svg" style="width: 2000px" alt=""/>`,
  ],
  resources: { 'wide.svg': '<svg xmlns="http://www.w3.org/2000/svg" width="2000" height="200"/>' },
})

const TALL_FIXED_PAGE = buildEpub({
  metadata: '<meta property="rendition:layout">pre-paginated</meta>',
  sections: [
    {
      head: '<meta name="viewport" content="width=600, height=1800"/>',
      body: '<p>top</p><p style="position: absolute; top: 1600px">needle</p>',
    },
  ],
})

/** The checks of the reader's page that must hold in each phone's engine. */
export function checkReaderPage(engine: string, withView: WithView, { corpus = false } = {}) {
  const withProbe = (work: (run: Run) => Promise<void>) => probeIn(withView, work)

  test(`in ${engine}, wide tables and code alone scroll sideways, also to a passage in them`, () =>
    withProbe(async (run) => {
      for (const flow of FLOWS) {
        expect(await run(WIDE_BLOCKS, `measureBlocks("${flow}")`)).toEqual([
          { id: 'wide', fits: true, scrolls: true },
          { id: 'long', fits: true, scrolls: false },
          { id: 'code', fits: true, scrolls: true },
          { id: 'picture', fits: true, scrolls: false },
        ])
        const lastCell = 'epubcfi(/6/2!/4/2/2/26/1:0)'
        expect(await run(WIDE_BLOCKS, `wordsAfterJump("${lastCell}", "${flow}")`)).toContain(
          'needle',
        )
      }
    }))

  test(`in ${engine}, a passage low on a fixed page that is taller than the screen is shown`, () =>
    withProbe(async (run) => {
      for (const flow of FLOWS) {
        const call = `wordsAfterJump("epubcfi(/6/2!/4/4/1:0)", "${flow}")`
        expect(await run(TALL_FIXED_PAGE, call), flow).toContain('needle')
      }
    }))

  test(`in ${engine}, a box that is longer than a page goes on over the next`, () =>
    withProbe(async (run) => {
      expect((await run(LONG_BOXES, 'turnThrough("w100")')).join()).toBe(WORDS.slice(0, 101).join())
    }))

  for (const [kind, book] of Object.entries(BOOKS)) {
    test(`in ${engine}, ${kind} text shows each word on one page and keeps its place through reflow`, () =>
      withProbe(async (run) => {
        expect(await run(book, 'turnThrough("w899")')).toEqual(WORDS)
        expect(await run(book, 'changesThatLoseThePlace()')).toEqual([])
      }))
  }

  test(`in ${engine}, a long chapter misses no word either way after a change of size`, () =>
    withProbe(async (run) => {
      for (const flow of FLOWS) {
        const { sidesSetAside, screens } = await run(LONG_CHAPTERS, `screensAfterChange("${flow}")`)
        expect(sidesSetAside, flow).toEqual(['behind', 'ahead'])
        const numbers = screens.map((words) => words.map((word) => Number(word.slice(1))))
        const seen = [...new Set<number>(numbers.flat())].sort((a, b) => a - b)
        expect(seen[0], flow).toBeLessThan(5900)
        expect(seen.at(-1), flow).toBeGreaterThan(6600)
        expect(seen, flow).toEqual(seen.map((_, index) => seen[0] + index))
      }
    }))

  test(`in ${engine}, the pages of a very long file stay the same while its start is left out`, () =>
    withProbe(async (run) => {
      for (const call of ['pagesAroundChange(390, 14)', 'pagesAroundChange(1024, 6)']) {
        const { before, setAside, after } = await run(ONE_FILE, call)
        expect(setAside, call).toBeGreaterThan(20)
        expect(before.at(-1), call).toMatch(/^p8[0-3]\d/)
        expect(after, call).toEqual(before)
      }
    }))

  test(`in ${engine}, no spread slips by a column when the start of a very long file comes back`, () =>
    withProbe(async (run) => {
      const seen = (await run(GROWING_OPENING, 'wordsPagingBackAfter({ sizePt: 32 })')).join(' ')
      expect(seen).toContain('w8')
      expect(['h', ...WORDS.slice(0, 14)].join(' ')).toContain(seen)
    }))

  test(`in ${engine}, hidden headings in a very long file do not move the page at a change`, () =>
    withProbe(async (run) => {
      for (const hidden of ['display: none', 'position: absolute; left: -999em']) {
        const call = 'screensDuring("pages", [{ theme: "dark" }])'
        const { word, screens } = await run(oneFileWith(`h2 { ${hidden} }`), call)
        expect(screens[0][0], hidden).toBe(word)
      }
    }))

  test(`in ${engine}, the place stays on screen while a book's own font loads`, () =>
    withProbe(async (run) => {
      const css =
        '@font-face { font-family: Own; src: url(own.ttf) } h2 { font-family: Own, monospace }'
      const book = oneFileWith(css, { 'own.ttf': randomBytes(1_000_000) })
      for (const flow of FLOWS) {
        const call = `screensDuring("${flow}", [{ publisherStyle: true }, { sizePt: 18 }])`
        const { word, screens } = await run(book, call)
        for (const screen of screens) expect(screen, flow).toContain(word)
      }
    }))

  test(`in ${engine}, a long swipe back into a chapter that was set aside turns the page`, () =>
    withProbe(async (run) => {
      expect((await run(LONG_CHAPTERS, 'pageAfterSwipingBack()')).at(-1)).toBe('w5999')
    }))

  test(`in ${engine}, a fling back to the text that was set aside stops there`, () =>
    withProbe(async (run) => {
      const words = await run(LONG_CHAPTERS, 'wordsAroundFlingBack()')
      const [before, after] = words.map((word) => Number(word.slice(1)))
      expect(before - after).toBeGreaterThan(100)
      expect(before - after).toBeLessThan(500)
    }))

  test(`in ${engine}, a hostile book runs and loads nothing, while links and selection still work`, async () => {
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

  for (const flow of corpus ? FLOWS : []) {
    test(`in ${engine}, every corpus book shows text in the ${flow} layout`, async () => {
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
}

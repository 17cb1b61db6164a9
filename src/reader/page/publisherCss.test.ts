import fc from 'fast-check'
import { readSheet, type CssFiles } from './publisherCss'

function filesWith(sheets: Record<string, string> = {}): CssFiles {
  return {
    addressOf: async (_, link) => (link.includes('own') ? `blob:${link}` : undefined),
    textOf: async (_, href) => (href in sheets ? { href, text: sheets[href] } : undefined),
  }
}

const cssOf = async (text: string, sheets?: Record<string, string>) =>
  (await readSheet(text, 'main.css', filesWith(sheets))).css

test('addresses lead to the book or to nothing', async () => {
  expect(await cssOf(`a{b:url( 'own.png' );c:URL(//127.0.0.1/x);d:url(#e)}`)).toBe(
    'a{b:url("blob:own.png");c:url("data:,");d:url(#e)}',
  )
})

test('imports come first and once, under their media, even in a circle', async () => {
  const sheets = { 'a.css': '@import "b.css"; a{}', 'b.css': '@import url(a.css); b{}' }
  const css = await cssOf('@import url("a.css") print; @namespace e "urn:e"; c{}', sheets)
  expect(css.replace(/\s/g, '')).toBe('@namespacee"urn:e";@mediaprint{b{}a{}}c{}')
})

test('lengths count in screens, not in the length of the frame', async () => {
  expect(await cssOf('.h100vh{height:calc(98vh - 1em);margin:-.5VW}')).toBe(
    '.h100vh{height:calc(calc(98 * var(--screen-vh)) - 1em);margin:calc(-.5 * var(--screen-vw))}',
  )
})

test('a font is set aside under its family', async () => {
  const text = '@font-face{font-family:"Old Face";src:url(own.otf)}p{}'
  const { css, fonts } = await readSheet(text, 'main.css', filesWith())
  expect([css, fonts[0].family]).toEqual(['p{}', 'old face'])
  expect(await fonts[0].css()).toContain('url("blob:own.otf")')
})

const PIECES = '@import |@font-face|@namespace|url(|)|"|\'|/*|*/|{|}|;| |1|vh|a.css'.split('|')

test('any jumble of CSS gives a sheet', () =>
  fc.assert(
    fc.asyncProperty(fc.array(fc.constantFrom(...PIECES), { maxLength: 60 }), async (pieces) => {
      const text = pieces.join('')
      expect((await cssOf(text, { 'a.css': text })).length).toBeLessThan(40 * text.length + 1)
    }),
    { seed: 1, numRuns: 300 },
  ))

test('a megabyte of any one piece is read, not hung on', async () => {
  for (const start of ['', '@import', 'url(', '@font-face{', '@import "a"']) {
    for (const piece of PIECES) {
      const text = start + piece.repeat(1e6 / piece.length)
      expect((await cssOf(text)).length).toBeLessThanOrEqual(text.length)
    }
  }
})

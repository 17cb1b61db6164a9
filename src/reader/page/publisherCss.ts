/** How a style sheet reaches the book's other files. */
export interface CssFiles {
  addressOf(fromHref: string, link: string): Promise<string | undefined>
  textOf(fromHref: string, link: string): Promise<{ href: string; text: string } | undefined>
}

/** A `@font-face` rule that is held back until some text uses its family. */
export interface EmbeddedFont {
  family: string
  css(): Promise<string>
}

// Each pattern stops at the next place where it could start again, so that none is quadratic.
const COMMENT = /\/\*[^]*?(?:\*\/|$)/g
const IMPORT = /@import\s{0,64}(?:url\(\s{0,64})?["']?([^"'();@]+)["']?\s{0,64}\)?([^;{}@]*);?/gi
const FONT_FACE = /@font-face\s*\{[^{}]*\}/gi
const URL_VALUE = /url\(\s*(?:"([^"\n]*)"|'([^'\n]*)'|([^()"'\s]+))\s*\)/gi
const SCREEN_LENGTH = /([\s:(,*])(-?\d{0,6}\.?\d{1,6})[sld]?(vw|vh|vmin|vmax)\b/gi
const PREFIXED = /-epub-(writing-mode|text-orientation|text-emphasis|word-break|line-break)/gi
const MAX_IMPORTS = 32

async function replaceAsync(
  text: string,
  pattern: RegExp,
  replace: (match: RegExpMatchArray) => Promise<string>,
) {
  const pieces: string[] = []
  for (const match of text.matchAll(pattern)) pieces.push(await replace(match))
  let next = 0
  return text.replace(pattern, () => pieces[next++])
}

export const familyNamesOf = (list: string) =>
  list.split(',').map((name) => name.replace(/["']/g, '').trim().toLowerCase())

/** Declarations as the page needs them. A frame is as long as its text, so it is no screen. */
export function localCss(css: string, href: string, files: CssFiles): Promise<string> {
  const portable = css
    .replace(PREFIXED, '$1')
    .replace(SCREEN_LENGTH, (_, lead, amount, unit: string) => {
      return `${lead}calc(${amount} * var(--screen-${unit.toLowerCase()}))`
    })
  return replaceAsync(portable, URL_VALUE, async ([whole, ...spellings]) => {
    const link = spellings.find((spelling) => spelling !== undefined) ?? ''
    if (/^(#|data:)/i.test(link)) return whole
    const address = await files.addressOf(href, link)
    return address ? `url("${address}")` : 'url("data:,")'
  })
}

/** A publisher's sheet with its imports in place and its fonts set aside. */
export async function readSheet(text: string, href: string, files: CssFiles) {
  const fonts: EmbeddedFont[] = []
  const imported = new Set<string>()

  async function expand(source: string, from: string): Promise<string> {
    const imports: string[][] = []
    const namespaces: string[] = []
    const rules = source
      .replace(COMMENT, '')
      .replace(/@namespace[^;@]*;/gi, (rule) => (namespaces.push(rule), ''))
      .replace(IMPORT, (_, link, media) => (imports.push([link.trim(), media.trim()]), ''))
      .replace(FONT_FACE, (rule) => {
        const [family] = familyNamesOf(/font-family\s*:([^;}]*)/i.exec(rule)?.[1] ?? '')
        fonts.push({ family, css: () => localCss(rule, from, files) })
        return ''
      })
    let before = ''
    for (const [link, media] of imports.slice(0, MAX_IMPORTS)) {
      const sheet = imported.size < MAX_IMPORTS ? await files.textOf(from, link) : undefined
      if (!sheet || imported.has(sheet.href)) continue
      imported.add(sheet.href)
      const css = await expand(sheet.text, sheet.href)
      before += media ? `@media ${media} {${css}}` : css
    }
    heading.push(...namespaces)
    return before + (await localCss(rules, from, files))
  }

  // Namespace rules count only at the very start, and their addresses are names, not files.
  const heading: string[] = []
  const body = await expand(text, href)
  return { css: heading.join('') + body, fonts }
}

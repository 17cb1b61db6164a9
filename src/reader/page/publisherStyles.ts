import type { References } from './buildDocument'
import { addStyle } from './dom'
import { familyNamesOf, localCss, readSheet, type EmbeddedFont } from './publisherCss'
import type { Resources } from './resources'

const ABOUT_THE_SCREEN = /width|height|orientation|aspect-ratio/

function screenQueriesOf(rules: CSSRuleList): { media: MediaList; query: string }[] {
  return [...rules].flatMap((rule) => {
    const { media, cssRules } = rule as Partial<CSSMediaRule>
    const own = media && ABOUT_THE_SCREEN.test(media.mediaText)
    return [
      ...(own ? [{ media, query: media.mediaText }] : []),
      ...(cssRules ? screenQueriesOf(cssRules) : []),
    ]
  })
}

/** Puts a section's own styles into its document. */
export async function applyPublisherStyles(
  document: Document,
  href: string,
  found: References,
  resources: Resources,
) {
  let unusedFonts: EmbeddedFont[] = []
  const queries: ReturnType<typeof screenQueriesOf> = []

  for (const { link, text = '', media } of found.sheets) {
    const source = link === undefined ? { href, text } : await resources.textOf(href, link)
    if (!source) continue
    const { css, fonts } = await readSheet(source.text, source.href, resources)
    const style = addStyle(document, css)
    style.dataset.publisher = ''
    if (media) style.media = media
    unusedFonts.push(...fonts)
    if (style.sheet) queries.push(...screenQueriesOf(style.sheet.cssRules))
  }
  for (const { element, css } of found.inlineStyles) {
    element.setAttribute('style', await localCss(css, href, resources))
  }

  return {
    /** A frame is as long as its text, so the page answers what a sheet asks about the screen. */
    fitToScreen(width: number, height: number) {
      const units = {
        vw: width,
        vh: height,
        vmin: Math.min(width, height),
        vmax: Math.max(width, height),
      }
      for (const [unit, px] of Object.entries(units)) {
        document.documentElement.style.setProperty(`--screen-${unit}`, `${px / 100}px`)
      }
      for (const { media, query } of queries) {
        media.mediaText = matchMedia(query).matches ? 'all' : 'not all'
      }
    },

    /**
     * Embedded fonts run to megabytes, and go unused while the reader's own font is chosen. True
     * when some were loaded.
     */
    async loadFontsInUse() {
      if (unusedFonts.length === 0) return false
      const elements = [document.body, ...document.body.querySelectorAll('*')]
      const lists = new Set(elements.map((element) => getComputedStyle(element).fontFamily))
      const inUse = new Set([...lists].flatMap(familyNamesOf))
      const needed = unusedFonts.filter(({ family }) => inUse.has(family))
      if (needed.length === 0) return false
      unusedFonts = unusedFonts.filter(({ family }) => !inUse.has(family))
      addStyle(document, (await Promise.all(needed.map((font) => font.css()))).join(''))
      // Fonts start to load when text is laid out.
      document.body.getBoundingClientRect()
      await document.fonts.ready
      return true
    },
  }
}

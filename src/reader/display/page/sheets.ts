import { readableOn } from '../color'
import type { PageFont } from '../messages'
import type { ReaderPrefs } from '../prefs'
import { readerColors, type ReaderColors } from '../readerColors'
import { hyphens, rule } from './css'
import type { PreparedText } from './prepareText'

export interface Look {
  prefs: ReaderPrefs
  colors: ReaderColors
  font?: Pick<PageFont, 'family' | 'fallback'>
}

/** Drawings and formulas keep their own type. */
const TEXT = ':where(body *:not(svg *, math, math *))'
const JOINED_SCRIPTS = ['ar', 'fa', 'ur', 'ps', 'syr', 'hi', 'mr', 'ne', 'sa', 'bn', 'pa']
/** An outline thickens any font, moves no line, and leaves bold bolder. */
const HEAVIER_STROKE_EM = 0.035
/** Chromium draws highlighted text without its outline, so there shadows thicken it. */
const HEAVIER_SHADOW = 'text-shadow:0.015em 0,-0.015em 0,0 0.015em'
const HIGHLIGHT_NAMES = ['spoken', 'spoken-unsure', 'spoken-word', 'unspoken', 'noted']

const dimFilter = ({ dimPercent }: ReaderPrefs) =>
  dimPercent > 0 ? `brightness(${1 - dimPercent / 100})` : 'none'

/**
 * A fixed page is mostly white paper, and pictures forbid inverting it, so the dark theme lowers its
 * light. At the least, black on white keeps a contrast of 5.
 */
export const fixedPageFilter = ({ prefs, colors }: Look) =>
  colors.isDark ? `brightness(${0.65 - prefs.dimPercent / 250})` : dimFilter(prefs)

/** What a heading gains for each unit of scale. It shrinks as text grows, so words still fit. */
const headingStepPx = (sizePt: number) => (sizePt <= 20 ? sizePt : 20 - (sizePt - 20) * 0.75)

function highlightRules({ prefs, colors }: Look): string[] {
  const fills = prefs.highlightStyle !== 'underline'
  const underlines = prefs.highlightStyle !== 'fill'
  const line = (style: string) => [
    `text-decoration:underline ${style} ${colors.underline} 2px`,
    'text-underline-offset:0.22em',
  ]
  return [
    rule(':root', `--spoken-color:${colors.spoken}`),
    rule(
      '::highlight(spoken)',
      fills && `background-color:${colors.spoken}`,
      ...(underlines ? line('solid') : []),
    ),
    rule(
      '::highlight(spoken-unsure)',
      fills && `background-color:${colors.spokenUnsure}`,
      ...(underlines ? line('dotted') : []),
    ),
    rule('::highlight(spoken-word)', `background-color:${colors.spoken}`),
  ]
}

/** Holds with either style: the page has the theme's colour, and nothing vanishes on it. */
function pageRules({ prefs, colors }: Look, { pseudoSelectors }: PreparedText): string[] {
  return [
    rule(':root', `font-size:${prefs.sizePt}px`, '-webkit-text-size-adjust:100%'),
    rule(':where(html, body)', 'background:none', `color:${colors.ink}`),
    rule(':where(body, body *)', '-webkit-text-fill-color:currentcolor'),
    rule(':where(math, math *)', 'color:inherit'),
    rule('img, svg:not(svg svg)', `filter:${dimFilter(prefs)}`),
    // An SVG around one picture is a cover, and has no clear parts of its own.
    rule(
      'img, svg:not(:has(image))',
      colors.isDark && `background-color:${colors.paper}`,
      colors.isDark && 'color:#000',
    ),
    rule(TEXT, colors.isDark && `border-color:${colors.secondary}`),
    ...pseudoSelectors.map((selector) =>
      rule(selector, 'color:inherit', 'background-color:initial'),
    ),
  ]
}

/** The publisher's type and colours. A colour moves only as far as it must to be read. */
function publisherRules({ colors }: Look, { paints }: PreparedText): string[] {
  return paints.map(({ selector, value: { color, ground, ownGround } }) => {
    const isPlain = !color || (color === '#000000' && !ground)
    return rule(
      selector,
      `color:${readableOn(isPlain ? colors.ink : color, ground ?? colors.page)}`,
      `background:${ownGround ?? 'none'}`,
    )
  })
}

function userRules({ prefs, colors, font }: Look, text: PreparedText): string[] {
  const justifies = prefs.align === 'justify'
  const inheritsFont = font && 'font-family:inherit'
  const spacing = [`letter-spacing:var(--letters)`, `word-spacing:${prefs.wordSpacingEm}em`]
  return [
    rule(
      ':root',
      `--size:${prefs.sizePt}px`,
      `--block:${prefs.sizePt}px`,
      `--step:${headingStepPx(prefs.sizePt)}px`,
      `--tight-leading:${Math.min(prefs.lineSpacing, 1.4)}`,
      `--letters:${prefs.letterSpacingEm}em`,
      `--gap:${prefs.paragraphSpacingEm}em`,
      // Without a gap, only an indent tells paragraphs apart.
      `--indent:${prefs.paragraphSpacingEm === 0 ? 1.5 : 0}em`,
      `--align:${justifies ? 'justify' : 'start'}`,
      `--hyphens:${justifies ? 'auto' : 'manual'}`,
      `--box:${colors.box}`,
      `--rule:${colors.border}`,
    ),
    rule(`[lang]:is(${JOINED_SCRIPTS.map((language) => `:lang(${language})`)})`, '--letters:0'),
    rule(
      ':where(body)',
      font && `font-family:${font.family},${font.fallback}`,
      'font-size:var(--size)',
      `line-height:${prefs.lineSpacing}`,
      'text-shadow:none',
      'overflow-wrap:break-word',
      // WebKit's highlights recolour the fill alone, so it goes over the outline.
      'paint-order:stroke',
      ...spacing,
    ),
    rule(
      TEXT,
      inheritsFont,
      'font-size:inherit',
      'line-height:inherit',
      ...hyphens('inherit'),
      'color:inherit',
      'background-color:transparent',
      `border-color:${colors.secondary}`,
      'text-shadow:none',
      'box-shadow:none',
      'font-synthesis:weight style small-caps',
      `-webkit-text-stroke:${prefs.heavier ? HEAVIER_STROKE_EM : 0}em currentcolor`,
      ...spacing,
    ),
    ...(prefs.heavier ? HIGHLIGHT_NAMES : []).map((name) =>
      rule(`::highlight(${name})`, HEAVIER_SHADOW),
    ),
    rule('a[href]', `color:${colors.accent}`),
    rule('hr', `color:${colors.secondary}`),
    ...text.pseudoSelectors.map((selector) =>
      rule(selector, inheritsFont, selector.endsWith('first-line') && 'font-size:inherit'),
    ),

    ...text.correctionRules,
  ]
}

/** Marks for white paper. Focus is left out: it would uncover the clear text that lies over a scan. */
export const fixedPageRules = ({ prefs }: Look) =>
  highlightRules({
    prefs,
    colors: readerColors({ ...prefs, theme: 'light', dimPercent: 0 }, false),
  })

export const textRules = (look: Look, text: PreparedText): string[] => [
  ...highlightRules(look),
  rule('::highlight(unspoken)', `color:${look.colors.unspoken}`),
  ...pageRules(look, text),
  ...(look.prefs.publisherStyle ? publisherRules(look, text) : userRules(look, text)),
]

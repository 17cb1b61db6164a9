import { correctionsFor } from './corrections'
import { rule, tagAlike } from './css'
import { paperColor, survey, type Part } from './survey'

const PSEUDO_ELEMENT = /::(first-letter|first-line|before|after|marker)$/
/** What the reader's layout sets on the root and the body, and must keep. */
const LAYOUT_PROPERTY = /^(?!font|color|background|line|letter|word|text|-webkit-text)/

/** The colours of an element, as the publisher had them. */
const paintOf = ({ style, ground, ownGround }: Part) => ({
  color: paperColor(style.color),
  ground,
  ownGround,
})

/** Only a style attribute's own `!important` outranks a layer. */
function demoteInlineStyle({ style, localName }: HTMLElement) {
  const isFrame = localName === 'html' || localName === 'body'
  for (const property of [...style]) {
    if (style.getPropertyPriority(property) && !(isFrame && LAYOUT_PROPERTY.test(property))) {
      style.setProperty(property, style.getPropertyValue(property))
    }
  }
}

/**
 * The publisher's own selectors of drop capitals and the like. One rule for every first letter
 * would part that letter from its word, in Arabic joining and in WebKit's highlights.
 */
function pseudoSelectorsOf(rules: CSSRuleList | undefined): string[] {
  return [...(rules ?? [])].flatMap((cssRule) => {
    const { selectorText = '', cssRules } = cssRule as Partial<CSSStyleRule>
    const selectors = selectorText.includes('::') ? selectorText.split(',') : []
    const own = selectors
      .map((selector) => selector.replace(/\[\w+\|/g, '[*|'))
      // Splitting also cuts bracketed lists, whose pieces are no selectors.
      .filter((selector) => PSEUDO_ELEMENT.test(selector) && CSS.supports(`selector(${selector})`))
    return [...own, ...pseudoSelectorsOf(cssRules)]
  })
}

/** Reads a section once, and tags its elements for the sheets. No node is added or moved. */
export function prepareText(document: Document) {
  const parts = survey(document.body)
  const corrections = correctionsFor(parts)
  const corrected = parts.map((part, index) => [part.element, corrections[index]] as const)
  const painted = parts
    .filter((part) => part.fullLength > 0)
    .map((part) => [part.element, paintOf(part)] as const)

  // All is read before anything is written, so that styles are computed only once.
  document.querySelectorAll<HTMLElement>('[style*="important" i]').forEach(demoteInlineStyle)
  return {
    correctionRules: tagAlike(
      'data-display',
      corrected.filter(([, declarations]) => declarations.length > 0),
    ).map(({ selector, value }) => rule(selector, ...value)),
    paints: tagAlike('data-paint', painted),
    pseudoSelectors: [...document.styleSheets].flatMap((sheet) =>
      pseudoSelectorsOf(sheet.cssRules),
    ),
  }
}
export type PreparedText = ReturnType<typeof prepareText>

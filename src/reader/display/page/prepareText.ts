import { correctionsFor } from './corrections'
import { rule, tagAlike } from './css'
import { paperColor, survey, type Part } from './survey'

const PSEUDO_ELEMENTS = ['first-letter', 'first-line', 'before', 'after', 'marker']

/** The colours of an element, as the publisher had them. */
const paintOf = ({ style, ground, ownGround }: Part) => ({
  color: paperColor(style.color),
  ground,
  ownGround,
})

/** Only a style attribute's own `!important` outranks a layer. */
function demoteInlineStyle({ style }: HTMLElement) {
  for (const property of [...style]) {
    if (style.getPropertyPriority(property)) {
      style.setProperty(property, style.getPropertyValue(property))
    }
  }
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
  for (const element of document.querySelectorAll<HTMLElement>('[style*="important" i]')) {
    if (element !== document.body && element !== document.documentElement) {
      demoteInlineStyle(element)
    }
  }
  const publisherCss = [...document.querySelectorAll('style')].map((s) => s.textContent).join('')
  return {
    correctionRules: tagAlike(
      'data-display',
      corrected.filter(([, declarations]) => declarations.length > 0),
    ).map(({ selector, value }) => rule(selector, ...value)),
    paints: tagAlike('data-paint', painted),
    /** A rule for one of these slows every element, so only those in use get one. */
    pseudoElements: PSEUDO_ELEMENTS.filter((name) => publisherCss.includes(`:${name}`)),
  }
}
export type PreparedText = ReturnType<typeof prepareText>

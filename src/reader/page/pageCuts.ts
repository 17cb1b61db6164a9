/** A shorter section is laid out quickly enough in one piece. */
const LEAST_SECTION_CHARACTERS = 100_000
/** The least text between two cuts, when the second is at a heading and when it is not. */
const TO_HEADING_CHARACTERS = 10_000
const TO_PARAGRAPH_CHARACTERS = 40_000

const HEADING = /^h[1-6]$/
const PARAGRAPH = /^(p|div)$/
const WRAPPER = /^(div|section|article|main)$/

function* blocksIn(parent: Element): Generator<Element> {
  for (const child of parent.children) {
    if (WRAPPER.test(child.localName) && child.querySelector('p, div')) yield* blocksIn(child)
    else yield child
  }
}

function cutBetween(before: Element, after: Element) {
  // A break just inside a box would leave its padding alone on a page.
  let cut = after
  while (cut.parentElement?.contains(before) === false) cut = cut.parentElement
  cut.setAttribute('data-cut', '')
  cut.parentElement?.setAttribute('data-has-cuts', '')
  return cut
}

/**
 * Gives a very long section a few fixed page breaks, at its headings where it has them. The text
 * before such a block has no bearing on the pages from it on.
 */
export function cutIntoParts(root: Element): Element[] {
  if (root.textContent.length < LEAST_SECTION_CHARACTERS) return []
  const cuts: Element[] = []
  let before: Element | undefined
  let characters = 0
  for (const block of blocksIn(root)) {
    const { length } = block.textContent.trim()
    if (length === 0) continue
    const isDue = HEADING.test(block.localName)
      ? characters >= TO_HEADING_CHARACTERS
      : PARAGRAPH.test(block.localName) && characters >= TO_PARAGRAPH_CHARACTERS
    if (isDue && before && !HEADING.test(before.localName)) {
      cuts.push(cutBetween(before, block))
      characters = 0
    }
    characters += length
    before = block
  }
  return cuts
}

import { mix, toHex } from '../color'

/** What an element is a part of. Each passes down to everything inside. */
interface Context {
  /** 1 to 6, or 0 outside a heading. */
  headingLevel: number
  inVerse: boolean
  inPre: boolean
  inCell: boolean
  isRaised: boolean
  /** The nearest background of the publisher's, short of the page's own. */
  ground?: string
}

/** An element as the publisher styled it, read before any of the user's settings apply. */
export interface Part extends Context {
  element: HTMLElement
  style: CSSStyleDeclaration
  parent?: Part
  /** The box whose lines this element's text is set in: itself, or an ancestor. */
  block: Block
  sizePx: number
  ownGround?: string
  /** A drop capital or a page number, floated or placed beside the text. */
  isOrnament: boolean
  /** Characters directly in the element, and in all that it holds. */
  ownLength: number
  fullLength: number
}

export interface Block {
  element: HTMLElement
  length: number
  lineBreaks: number
  /** The parts that have text of their own. */
  runs: Part[]
}

const VERSE_NAMES = /poem|poetry|verse(?!d)|stanza|lyric|song|linegroup/i
const INLINE_DISPLAYS = /^(inline|contents|ruby)/
const SKIPPED = new Set(['svg', 'math', 'script', 'style'])
const ORNAMENT_LENGTH = 12

/** A computed colour as it shows on white paper. Undefined when clear, or outside sRGB. */
export function paperColor(computed: string): string | undefined {
  if (!computed.startsWith('rgb')) return undefined
  const [red, green, blue, opacity = 1] = (computed.match(/[\d.]+/g) ?? []).map(Number)
  return opacity === 0 ? undefined : mix('#ffffff', toHex([red, green, blue]), opacity)
}

function ownLengthOf(element: Element): number {
  let length = 0
  for (let node = element.firstChild; node; node = node.nextSibling) {
    if (node.nodeType === Node.TEXT_NODE) length += node.nodeValue?.trim().length ?? 0
  }
  return length
}

function contextOf(element: Element, style: CSSStyleDeclaration, parent?: Context) {
  const tag = element.localName
  const names = `${element.getAttribute('class')} ${element.getAttribute('epub:type')}`
  return {
    headingLevel: /^h[1-6]$/.test(tag) ? Number(tag[1]) : (parent?.headingLevel ?? 0),
    inVerse: parent?.inVerse || VERSE_NAMES.test(names),
    inPre: parent?.inPre || tag === 'pre',
    inCell: parent?.inCell || tag === 'td' || tag === 'th',
    isRaised: parent?.isRaised || /^(super|sub)$/.test(style.verticalAlign) || /^su[bp]$/.test(tag),
  }
}

function readPart(element: HTMLElement, style: CSSStyleDeclaration, parent?: Part): Part {
  const isBox = !INLINE_DISPLAYS.test(style.display)
  const isOrnament =
    isBox &&
    (style.float !== 'none' || style.position === 'absolute') &&
    element.childElementCount < 2 &&
    element.textContent.trim().length <= ORNAMENT_LENGTH
  const ownGround = parent && paperColor(style.backgroundColor)
  const ownLength = ownLengthOf(element)
  return {
    ...contextOf(element, style, parent),
    element,
    style,
    parent,
    block:
      parent && (!isBox || isOrnament)
        ? parent.block
        : { element, length: 0, lineBreaks: 0, runs: [] },
    sizePx: parseFloat(style.fontSize),
    ownGround,
    ground: ownGround ?? parent?.ground,
    isOrnament: isOrnament || (!!parent?.isOrnament && !isBox),
    ownLength,
    fullLength: ownLength,
  }
}

/** The body and every element of text in it, in document order. It lays nothing out. */
export function survey(body: HTMLElement): Part[] {
  const parts = new Map<Element | null, Part>()
  for (const element of [body, ...body.querySelectorAll<HTMLElement>('*')]) {
    const parent = parts.get(element.parentElement)
    if (SKIPPED.has(element.localName) || (!parent && element !== body) || !element.style) continue
    const part = readPart(element, getComputedStyle(element), parent)
    parts.set(element, part)
    if (element.localName === 'br') part.block.lineBreaks++
    if (part.ownLength > 0) part.block.runs.push(part)
    part.block.length += part.ownLength
  }
  const inOrder = [...parts.values()]
  for (const { parent, fullLength } of inOrder.toReversed()) {
    if (parent) parent.fullLength += fullLength
  }
  return inOrder
}

/** The value that most of the text has. */
export function commonest<Value>(runs: Part[], valueOf: (run: Part) => Value): Value | undefined {
  const lengths = new Map<Value, number>()
  let best: Value | undefined
  let most = 0
  for (const run of runs) {
    const value = valueOf(run)
    const length = (lengths.get(value) ?? 0) + run.ownLength
    lengths.set(value, length)
    if (length > most) [best, most] = [value, length]
  }
  return best
}

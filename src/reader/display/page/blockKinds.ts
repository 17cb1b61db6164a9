import { declaredPx } from './lengths'
import { commonest, type Part } from './survey'

export type BlockKind = 'heading' | 'title' | 'code' | 'cell' | 'verse' | 'paragraph' | 'other'

/** Longer text than this is there to be read, whatever it looks like. */
const SHORT_LENGTH = 140
const VERSE_LINE_LENGTH = 70
const MONOSPACE = /monospace|courier|consolas|menlo/i
const SENTENCE_END = /[.!?…。][\s"'’”»)]*$/

const isMonospace = (part: Part) => MONOSPACE.test(part.style.fontFamily)
export const isBold = (part: Part) => Number(part.style.fontWeight) >= 600

/** Set in a fixed-width font for a reason: it is brief, or has the signs of a program. */
export const looksLikeCode = (part: Part, usual: UsualText) =>
  !usual.isMonospace &&
  isMonospace(part) &&
  (part.fullLength <= SHORT_LENGTH || /[{}<>=_$\\]/.test(part.element.textContent))

/** Centred, or set against the far edge. */
export function isSetOff({ style }: Part): boolean {
  const farEdge = style.direction === 'rtl' ? 'left' : 'right'
  return new RegExp(`center|end|${farEdge}`).test(style.textAlign)
}

/** How the section's running text is set. Everything else is judged against it. */
export function usualText(parts: Part[]) {
  const runs = parts.filter((part) => part.ownLength > 0 && !part.headingLevel && !part.inPre)
  const blocks = new Map(parts.map((part) => [part.element, part]))
  const long = runs.filter((run) => run.block.length > SHORT_LENGTH)
  const sample = long.length > 0 ? long : runs.filter((run) => !isSetOff(run))
  const inset = (property: string) =>
    commonest(sample, (run) => declaredPx(run.block.element, property)) ?? 0
  return {
    sizePx: commonest(sample, (run) => run.sizePx) || parts[0].sizePx || 16,
    isMonospace: commonest(sample, isMonospace) ?? false,
    isSetOff: commonest(long, (run) => isSetOff(blocks.get(run.block.element) ?? run)) ?? false,
    marginBeforePx: inset('margin-block-start'),
    marginAfterPx: inset('margin-block-end'),
    marginStartPx: inset('margin-inline-start'),
    /** Some books set their paragraphs as divisions. */
    paragraphClasses: new Set(long.map((run) => run.block.element.className)),
  }
}
export type UsualText = ReturnType<typeof usualText>

export const blockSizePx = (part: Part) =>
  commonest(part.block.runs, (run) => run.sizePx) ?? part.sizePx

function isVerse({ element, block, inVerse }: Part, usual: UsualText): boolean {
  const lineLength = block.length / (block.lineBreaks + 1)
  if (inVerse) return lineLength <= SHORT_LENGTH || block.runs.length > 2
  if (lineLength > VERSE_LINE_LENGTH) return false
  return block.lineBreaks > 0 || declaredPx(element, 'margin-inline-start') > usual.marginStartPx
}

function isTitle(part: Part, usual: UsualText): boolean {
  if (part.block.length > SHORT_LENGTH) return false
  const isLarge = blockSizePx(part) > usual.sizePx * 1.1
  if (isSetOff(part) && !usual.isSetOff) return true
  return isLarge && (isBold(part) || !SENTENCE_END.test(part.element.textContent))
}

/** What a block of text is, from its markup and from how it differs from the running text. */
export function kindOf(part: Part, usual: UsualText): BlockKind {
  const { localName, className } = part.element
  if (part.headingLevel) return 'heading'
  if (part.inPre) return 'code'
  if (part.inCell && part.block.length <= SHORT_LENGTH) return 'cell'
  if (isTitle(part, usual)) return 'title'
  if (isVerse(part, usual)) return 'verse'
  const isParagraph =
    localName === 'p' || (localName === 'div' && usual.paragraphClasses.has(className))
  return isParagraph ? 'paragraph' : 'other'
}

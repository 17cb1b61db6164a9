// What each element needs so that the user's settings win and its meaning still shows.
// Declarations refer to the variables of `userSheet`, so a change of setting repeats none of this.
import { clamp } from '@/lib/numbers'
import { contrast } from '../color'
import {
  blockSizePx,
  isBold,
  isSetOff,
  kindOf,
  looksLikeCode,
  usualText,
  type BlockKind,
  type UsualText,
} from './blockKinds'
import { hyphens } from './css'
import { declaredLength, declaredPx, narrowedInset } from './lengths'
import type { Block, Part } from './survey'

type Declarations = (string | false | undefined)[]

/** By level: a heading stands out even where the publisher flattened it. */
const LEAST_HEADING_SCALE = [1, 1.4, 1.25, 1.15, 1.05, 1, 1]
const MOST_HEADING_SCALE = 2
const CODE_SCALE = 0.9
const CODE_TAGS = /^(code|kbd|samp|tt)$/
const MONOSPACE = 'font-family:ui-monospace,Menlo,monospace'
const INSETS = ['margin', 'padding'].flatMap((box) => [`${box}-inline-start`, `${box}-inline-end`])

const rounded = (scale: number) => Math.round(scale * 20) / 20

function blockScale(part: Part, kind: BlockKind, usual: UsualText): number {
  if (kind === 'code') return CODE_SCALE
  if (kind !== 'heading' && kind !== 'title') return 1
  const scale = blockSizePx(part) / usual.sizePx
  return rounded(clamp(scale, LEAST_HEADING_SCALE[part.headingLevel], MOST_HEADING_SCALE))
}

/** A margin well above the usual one marks a break between scenes, and stays the larger. */
function gap(element: Element, side: string, usualPx: number): string {
  const isBreak = declaredPx(element, side) > usualPx + 8
  return `${side}:${isBreak ? 'calc(var(--gap) + 1.2em)' : 'var(--gap)'}`
}

function indent(part: Part, kind: BlockKind): string | undefined {
  const px = declaredPx(part.element, 'text-indent')
  if (kind === 'paragraph' && px >= 0) return 'text-indent:var(--indent)'
  // Large text wraps a line of verse, and its rest must not look like the next line.
  if (kind === 'verse' && px === 0 && !isSetOff(part)) return 'text-indent:1em hanging each-line'
  return narrowedInset(part.element, 'text-indent')
}

function textBlock(part: Part, usual: UsualText): Declarations {
  const { element } = part
  const kind = kindOf(part, usual)
  const scale = blockScale(part, kind, usual)
  const isRunning = kind === 'paragraph' || kind === 'other'
  const isCompact = kind === 'heading' || kind === 'code' || kind === 'cell' || scale > 1
  const isFlat = kind === 'heading' && blockSizePx(part) < usual.sizePx * 1.1
  return [
    `--block:calc(var(--size) + var(--step) * ${rounded(scale - 1)})`,
    'font-size:var(--block)',
    isCompact && 'line-height:var(--tight-leading)',
    isFlat && 'font-weight:700',
    isRunning ? 'text-align:var(--align)' : !isSetOff(part) && 'text-align:start',
    ...hyphens(isRunning ? 'var(--hyphens)' : 'manual'),
    kind === 'paragraph' && gap(element, 'margin-block-start', usual.marginBeforePx),
    kind === 'paragraph' && gap(element, 'margin-block-end', usual.marginAfterPx),
    indent(part, kind),
  ]
}

/** A box that holds text must grow with it, and stay inside the column. */
function box({ element, style, inPre, inCell }: Part): Declarations {
  const isOffScreen = style.position === 'absolute' || style.position === 'fixed'
  if (isOffScreen || /^(body|table|pre)$/.test(element.localName)) return []
  const hasWidth = declaredPx(element, 'inline-size') > 0 && !inCell
  return [
    ...INSETS.map((property) => narrowedInset(element, property)),
    declaredLength(element, 'block-size') && 'block-size:auto',
    declaredLength(element, 'max-block-size') && 'max-block-size:none',
    hasWidth && 'max-inline-size:100%',
    hasWidth && 'box-sizing:border-box',
    declaredPx(element, 'min-inline-size') > 0 && !inCell && 'min-inline-size:0',
    !inPre && !inCell && style.whiteSpace === 'nowrap' && 'white-space:normal',
    !inPre && style.whiteSpace === 'pre' && 'white-space:pre-wrap',
  ]
}

/** Only text with a reason to differ from its block does; the rest has the user's size. */
function inlineScale(part: Part, isCode: boolean, blockPx: number): number {
  const { element, ownLength } = part
  const scale = part.sizePx / blockPx
  if (scale === 0) return 0
  if (element.localName === 'rt') return 0.55
  if (part.isRaised) return 0.75
  if (part.isOrnament) return clamp(scale, 0.6, 3)
  if (isCode && !part.inPre) return CODE_SCALE
  if (scale > 1 && ownLength <= 2) return Math.min(scale, 3)
  const isSmallCapitals = scale < 1 && !/\p{Ll}|\p{Lo}/u.test(element.textContent)
  return part.headingLevel || isSmallCapitals ? clamp(scale, 0.8, 1.25) : 1
}

function run(part: Part, usual: UsualText, blockPx: number): Declarations {
  const { element, style, block } = part
  const isCode = part.inPre || CODE_TAGS.test(element.localName) || looksLikeCode(part, usual)
  const scale = rounded(inlineScale(part, isCode, blockPx))
  const isInline = element !== block.element
  // Typesetting programs often name an italic or bold face where CSS would name a style.
  const face = style.fontFamily.split(',')[0]
  return [
    isCode && MONOSPACE,
    isCode && 'word-spacing:0',
    isInline && `font-size:calc(var(--block) * ${scale})`,
    isInline && scale !== 1 && 'line-height:1',
    /italic|oblique|-it\b/i.test(face) && 'font-style:italic',
    /bold/i.test(face) && 'font-weight:700',
  ]
}

/** Passes restored emphasis down to text that the publisher set no differently. */
const likeParent = ({ style, parent }: Part): Declarations => [
  style.fontWeight === parent?.style.fontWeight && 'font-weight:inherit',
  style.fontStyle === parent?.style.fontStyle && 'font-style:inherit',
]

/** Emphasis that a reset removed, or that only a colour or a font showed. */
function emphasis(part: Part): Declarations {
  const { element, style, parent } = part
  const isUpright = () =>
    style.fontStyle === 'normal' &&
    parent?.style.fontStyle === 'normal' &&
    style.textEmphasisStyle === 'none'
  return [
    /^(em|i)$/.test(element.localName) && isUpright() && 'font-style:italic',
    /^(strong|b|th)$/.test(element.localName) && !isBold(part) && 'font-weight:700',
    CODE_TAGS.test(element.localName) && MONOSPACE,
  ]
}

function surface(part: Part, sectionLength: number): Declarations {
  const { element, style, ownGround } = part
  const isTinted = !!ownGround && contrast(ownGround, '#ffffff') > 1.02
  const isBoxed = element.localName === 'pre' || (isTinted && part.fullLength < sectionLength * 0.8)
  const isCell = /^t[dh]$/.test(element.localName)
  const isCramped =
    (isCell || (isBoxed && element === part.block.element)) &&
    declaredPx(element, 'padding-inline-start') < 2
  const opacity = Number(style.opacity)
  return [
    isCramped && 'padding:0.2em 0.4em',
    isCell && isCramped && style.borderBottomStyle === 'none' && 'box-shadow:0 1px var(--rule)',
    isBoxed && 'background-color:var(--box)',
    style.backgroundImage !== 'none' && 'background-image:none',
    opacity > 0 && opacity < 1 && 'opacity:1',
  ]
}

/** Each part's declarations, in the parts' order. */
export function correctionsFor(parts: Part[]): string[][] {
  const usual = usualText(parts)
  const blockSizes = new Map<Block, number>()
  return parts.map((part) => {
    if (part.fullLength === 0) return []
    const isBlock = part.element === part.block.element
    if (isBlock) blockSizes.set(part.block, blockSizePx(part) || usual.sizePx)
    return [
      ...(isBlock ? box(part) : likeParent(part)),
      ...(isBlock && part.block.length > 0 ? textBlock(part, usual) : []),
      ...(part.ownLength > 0 ? run(part, usual, blockSizes.get(part.block) ?? usual.sizePx) : []),
      ...emphasis(part),
      ...surface(part, parts[0].fullLength),
    ].filter((declaration) => typeof declaration === 'string')
  })
}

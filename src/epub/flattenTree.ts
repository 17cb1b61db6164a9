import { roleOf } from './elementRoles'
import type { MarkupElement } from './markup'

/** From `start` up to, and not including, `end`. */
export interface Span {
  start: number
  end: number
}

/** A stretch of the flat text that is one stretch of one text node. */
interface Run extends Span {
  steps: number[]
  nodeOffset: number
}

export interface Paragraph extends Span {
  /** 1 to 6, or 0 for body text. */
  headingLevel: number
  isNote: boolean
}

export interface FlatText {
  /** One space between words and between paragraphs. Silent elements are left out. */
  text: string
  paragraphs: Paragraph[]
  runs: Run[]
  /** The CFI steps of each element that has an id. */
  anchors: Map<string, number[]>
  bodySteps: number[]
}

/** Runs of spaces, and the soft hyphens and joiners that take no room. */
const GAP = /[\s\u00ad\u200b\u2060]{2,}|[\u00ad\u200b\u2060\ufeff]/g
const VISIBLE_SPACE = /[^\S\ufeff]/
/** Elements that meet like this, with no space, are lines that the book's style sets apart. */
const LINE_JOIN = /^[a-zà-ÿ][.,;:!?][A-ZÀ-Þ]$/
const OTHER_SPACE = /[^\S ]/g

export function flattenTree(root: MarkupElement): FlatText {
  const pieces: string[] = []
  const paragraphs: Paragraph[] = []
  const runs: Run[] = []
  const anchors = new Map<string, number[]>()
  let bodySteps: number[] = []
  let length = 0
  let lastPiece = ''
  let paragraph: Paragraph | undefined
  let owesSpace = false
  let followsInitial = false
  let followsLineBreak = false
  let headingLevel = 0
  let isNote = false

  function addRun(piece: string, steps: number[], nodeOffset: number) {
    if (piece === '') return
    if (length > 0 && (owesSpace || !paragraph) && !followsInitial) {
      pieces.push(' ')
      length++
    }
    if (!paragraph) {
      paragraph = { start: length, end: length, headingLevel, isNote }
      paragraphs.push(paragraph)
    }
    pieces.push((lastPiece = piece))
    runs.push({ start: length, end: length + piece.length, steps, nodeOffset })
    paragraph.end = length += piece.length
    owesSpace = followsInitial = followsLineBreak = false
  }

  function addText(node: string, parentSteps: number[], step: number) {
    const text = node.trim()
    const lead = node.length - node.trimStart().length
    if (lead > 0 && node[lead - 1] !== '\ufeff') owesSpace = true
    if (text === '') return
    owesSpace ||= paragraph !== undefined && LINE_JOIN.test(lastPiece.slice(-2) + text[0])
    const steps = parentSteps.concat(step)
    let from = 0
    for (let gap = GAP.exec(text); gap; gap = GAP.exec(text)) {
      addRun(text.slice(from, gap.index), steps, lead + from)
      owesSpace ||= VISIBLE_SPACE.test(gap[0])
      from = GAP.lastIndex
    }
    addRun(text.slice(from), steps, lead + from)
    if (lead + text.length < node.length && !node.endsWith('\ufeff')) owesSpace = true
  }

  function endParagraph() {
    if (!followsInitial) paragraph = undefined
  }

  function visitChildren({ children }: MarkupElement, steps: number[], isSilent: boolean) {
    let step = 0
    for (let index = 0; index < children.length; index++) {
      const node = children[index]
      if (typeof node !== 'string') visit(node, steps.concat((step += 2)), isSilent)
      else if (!isSilent) addText(node, steps, step + 1)
    }
  }

  function visit(element: MarkupElement, steps: number[], isSilent: boolean) {
    const { name, attributes } = element
    const id = attributes.id ?? (name === 'a' ? attributes.name : undefined)
    if (id !== undefined && !anchors.has(id)) anchors.set(id, steps)
    if (name === 'body' && steps.length === 1) bodySteps = steps

    const role = isSilent ? 'silent' : roleOf(element, lastPiece, isNote)
    if (role === 'inline' || role === 'silent') {
      return visitChildren(element, steps, role === 'silent')
    }
    if (role === 'lineBreak') {
      // Some books part their paragraphs with two line breaks and nothing else.
      if (followsLineBreak && headingLevel === 0) endParagraph()
      owesSpace = followsLineBreak = true
      return visitChildren(element, steps, false)
    }
    const outerLevel = headingLevel
    const outerIsNote = isNote
    endParagraph()
    if (role === 'heading') headingLevel = Number(name[1])
    if (role === 'note') isNote = true
    visitChildren(element, steps, false)
    if (role === 'initial' && paragraph) followsInitial = true
    endParagraph()
    headingLevel = outerLevel
    isNote = outerIsNote
  }

  visitChildren(root, [], false)
  return { text: pieces.join('').replace(OTHER_SPACE, ' '), paragraphs, runs, anchors, bodySteps }
}

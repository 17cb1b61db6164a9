import { roleOf } from './elementRoles'
import type { MarkupElement } from './markup'

/** From `start` up to, and not including, `end`. */
export interface Span {
  start: number
  end: number
}

/** A node by its step in its parent. Most are never asked for their steps, so those come later. */
interface Path {
  parent: Path | undefined
  step: number
  steps: number[] | undefined
}

/** The CFI steps from the root to a node. */
export const stepsOf = (path: Path | undefined): number[] =>
  path ? (path.steps ??= stepsOf(path.parent).concat(path.step)) : []

/** A stretch of the flat text that is one stretch of one text node. */
interface Run extends Span {
  path: Path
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
const GAP = /[ \u00ad\u200b\u2060\ufeff]{2,}|[\u00ad\u200b\u2060\ufeff]/g
/** Elements that meet like this, with no space, are lines that the book's style sets apart. */
const LINE_JOIN = /^[a-zà-ÿ][.,;:!?][A-ZÀ-Þ]$/
const OTHER_SPACE = /[^\S \ufeff]/g
/** What is in a gap or is another space. One class is scanned twice as fast as `GAP` with no JIT. */
const UNPLAIN = /[\t-\r\u00a0\u00ad\u1680\u2000-\u200b\u2028\u2029\u202f\u205f\u2060\u3000\ufeff]/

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

  function addRun(piece: string, path: Path, nodeOffset: number) {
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
    runs.push({ start: length, end: length + piece.length, path, nodeOffset })
    paragraph.end = length += piece.length
    owesSpace = followsInitial = followsLineBreak = false
  }

  function addRunsBetweenGaps(written: string, path: Path, lead: number) {
    const text = written.replace(OTHER_SPACE, ' ')
    let from = 0
    for (let gap = GAP.exec(text); gap; gap = GAP.exec(text)) {
      addRun(text.slice(from, gap.index), path, lead + from)
      owesSpace ||= gap[0].includes(' ')
      from = GAP.lastIndex
    }
    addRun(text.slice(from), path, lead + from)
  }

  function addText(node: string, parent: Path | undefined, step: number) {
    const text = node.trim()
    const lead = node.length - node.trimStart().length
    if (lead > 0 && node[lead - 1] !== '\ufeff') owesSpace = true
    if (text === '') return
    owesSpace ||= paragraph !== undefined && LINE_JOIN.test(lastPiece.slice(-2) + text[0])
    const path = { parent, step, steps: undefined }
    if (text.includes('  ') || UNPLAIN.test(text)) addRunsBetweenGaps(text, path, lead)
    else addRun(text, path, lead)
    if (lead + text.length < node.length && !node.endsWith('\ufeff')) owesSpace = true
  }

  function endParagraph() {
    if (!followsInitial) paragraph = undefined
  }

  function visitChildren({ children }: MarkupElement, parent: Path | undefined, isSilent: boolean) {
    let step = 0
    for (let index = 0; index < children.length; index++) {
      const node = children[index]
      if (typeof node !== 'string')
        visit(node, { parent, step: (step += 2), steps: undefined }, isSilent)
      else if (!isSilent) addText(node, parent, step + 1)
    }
  }

  function visit(element: MarkupElement, path: Path, isSilent: boolean) {
    const { name, attributes } = element
    const id = attributes.id ?? (name === 'a' ? attributes.name : undefined)
    if (id !== undefined && !anchors.has(id)) anchors.set(id, stepsOf(path))
    if (name === 'body' && !path.parent) bodySteps = stepsOf(path)

    const role = isSilent ? 'silent' : roleOf(element, lastPiece, isNote)
    if (role === 'inline' || role === 'silent') {
      return visitChildren(element, path, role === 'silent')
    }
    if (role === 'lineBreak') {
      // Some books part their paragraphs with two line breaks and nothing else.
      if (followsLineBreak && headingLevel === 0) endParagraph()
      owesSpace = followsLineBreak = true
      return visitChildren(element, path, false)
    }
    const outerLevel = headingLevel
    const outerIsNote = isNote
    endParagraph()
    if (role === 'heading') headingLevel = Number(name[1])
    if (role === 'note') isNote = true
    visitChildren(element, path, false)
    if (role === 'initial' && paragraph) followsInitial = true
    endParagraph()
    headingLevel = outerLevel
    isNote = outerIsNote
  }

  visitChildren(root, undefined, false)
  return { text: pieces.join(''), paragraphs, runs, anchors, bodySteps }
}

import { findAll, lineOf, prefixedAttribute, type MarkupElement, type MarkupNode } from './markup'

/**
 * What an element is to a narrator. A `silent` one is never read out; an `initial` is a drop cap,
 * which belongs to the word after it wherever it floats.
 */
export type Role = 'inline' | 'block' | 'heading' | 'note' | 'lineBreak' | 'initial' | 'silent'

const ROLES_BY_NAME = new Map(
  Object.entries({
    block:
      'address article aside blockquote body caption center dd details div dl dt figcaption ' +
      'figure footer header hgroup hr li main nav ol p pre section summary table td text th tr ul',
    heading: 'h1 h2 h3 h4 h5 h6',
    lineBreak: 'br',
    silent:
      'annotation annotation-xml applet audio defs desc embed head iframe input link meta metadata ' +
      'noscript rp rt rtc script select style template textarea title video',
  }).flatMap(([role, names]) => names.split(' ').map((name) => [name, role as Role] as const)),
)

const MARK_LABEL =
  /noteref|backlink|page[-_]?n(?:um|o\b)|fnanchor|(?:foot|end)note-?(?:ref|anchor|link)|\b(?:line?[-_]?num|lnum|verse-?num)/i
const PAGE_BREAK_LABEL = /page-?break/i
const NOTE_LABEL = /(?:^|\s|doc-)(?:foot|end|rear|side)notes?(?![a-z])/i
const INITIAL_LABEL = /drop-?cap|lettrine/i
const HIDING_STYLE = /display\s*:\s*none/i

/** Converters wrap whole pages in a page-break element, and those are still read. */
const MAX_MARK_LENGTH = 24
const MAX_INITIAL_LENGTH = 3
const ENDS_IN_PUNCTUATION = /[.,;:!?"”’»]/
const PLAIN_MARK = /^(?:[[({]\w{1,4}[\])}]|[*†‡§↩↵]+\ufe0e?)$/
const RAISED_MARK = /^[[(]?(?:\d{1,4}|[a-z]|[ivx]{1,5}|[*†‡§]+)[\])]?$/

/** In characters, with each node counted as `NODE_SIZE`. No mark or initial comes near it. */
const MAX_SHORT_SIZE = 2000
const NODE_SIZE = 40

function roomAfter(node: MarkupNode, room: number): number {
  if (typeof node === 'string') return room - NODE_SIZE - node.length
  let left = room - NODE_SIZE
  for (let at = 0; at < node.children.length && left >= 0; at++) {
    left = roomAfter(node.children[at], left)
  }
  return left
}

/** Undefined for a large element. An unclosed one holds the rest of its page, as does the next. */
const shortLineOf = (element: MarkupElement) =>
  roomAfter(element, MAX_SHORT_SIZE) >= 0 ? lineOf(element) : undefined

/** A link to a note in a book that does not label it: a raised or bracketed number, or a sign. */
function isUnlabelledMark(element: MarkupElement) {
  const isLink = element.name === 'a'
  if (isLink && !element.attributes.href?.includes('#')) return false
  const text = shortLineOf(element) ?? ''
  if (PLAIN_MARK.test(text)) return true
  return RAISED_MARK.test(text) && findAll(element, isLink ? 'sup' : 'a').length > 0
}

/** A raised number after punctuation is a note mark; after a letter it may be a power. */
const isRaisedMark = (element: MarkupElement, textBefore: string) =>
  ENDS_IN_PUNCTUATION.test(textBefore.slice(-1)) && RAISED_MARK.test(shortLineOf(element) ?? '')

export function roleOf(element: MarkupElement, textBefore: string, isInNote: boolean): Role {
  const { name, attributes } = element
  const role = ROLES_BY_NAME.get(name) ?? 'inline'
  if (role === 'silent' || attributes.hidden !== undefined) return 'silent'
  if (attributes.style && HIDING_STYLE.test(attributes.style)) return 'silent'
  if ((name === 'a' || name === 'sup') && isUnlabelledMark(element)) return 'silent'
  if (name === 'sup' && isRaisedMark(element, textBefore)) return 'silent'

  const type = prefixedAttribute(element, 'type')
  if (!type && !attributes.role && !attributes.class) return role
  const meaning = `${type ?? ''} ${attributes.role ?? ''}`
  const labels = `${meaning} ${attributes.class ?? ''}`
  // As the class of a block, a page break is only a matter of style.
  if (MARK_LABEL.test(labels) || PAGE_BREAK_LABEL.test(role === 'inline' ? labels : meaning)) {
    const { length } = shortLineOf(element) ?? ''
    if (length > 0 && length <= MAX_MARK_LENGTH) return 'silent'
  }
  if (!isInNote && NOTE_LABEL.test(labels)) return role === 'inline' ? 'silent' : 'note'
  if (role === 'block' && INITIAL_LABEL.test(labels)) {
    const initial = shortLineOf(element)
    if (initial !== undefined && initial.length <= MAX_INITIAL_LENGTH) return 'initial'
  }
  return role
}

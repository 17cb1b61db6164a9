import { decodeHTML, decodeHTMLAttribute } from 'entities/decode'
import type { MarkupElement } from './markup'

/** Deeper elements become siblings, as in browsers, so that no walk overflows the stack. */
const MAX_DEPTH = 200
const NO_ATTRIBUTES = Object.freeze({})

const TAG_NAME = /[A-Za-z_][^\s/<>]*/y
const ATTRIBUTE = /\s*([^\s=/<>]+)(?:\s*=\s*(?:"([^"]*)"|'([^']*)'|([^\s>]*)))?/y
const DECLARATION_END = /[[>]/g

const setOf = (names: string) => new Set(names.split(' '))
const HTML_VOID = setOf('area base br col embed hr img input link meta param source track wbr')
const HTML_RAW_TEXT = setOf('script style')
const HTML_ENDED_BY = new Map([
  ['p', setOf('p div h1 h2 h3 h4 h5 h6 ul ol li dl table blockquote pre hr section')],
  ['li', setOf('li')],
  ['dt', setOf('dt dd')],
  ['dd', setOf('dt dd')],
  ['td', setOf('td th tr')],
  ['th', setOf('td th tr')],
  ['tr', setOf('tr')],
  ['head', setOf('body')],
])

const decode = (text: string, decodeEntities: (text: string) => string) =>
  text.includes('&') ? decodeEntities(text) : text

/** Old HTML is written in capitals; SVG and NCX names are in mixed case and keep it. */
const unshout = (name: string) => (name === name.toUpperCase() ? name.toLowerCase() : name)

/** Searches with native string calls, which are fast where there is no JIT. */
function parse(text: string, asHtml: boolean) {
  const document: MarkupElement = { name: '', attributes: NO_ATTRIBUTES, children: [] }
  const open = [document]
  const localNames = new Map<string, string>()
  let parent = document
  let isWellFormed = true

  function indexOrEnd(mark: string, from: number) {
    const index = text.indexOf(mark, from)
    return index < 0 ? text.length : index
  }

  function localName(written: string) {
    let name = localNames.get(written)
    if (name === undefined) {
      name = unshout(written.slice(written.indexOf(':') + 1))
      localNames.set(written, name)
    }
    return name
  }

  function addText(piece: string) {
    const { children } = parent
    const last = children.length - 1
    if (piece === '') return
    // Most elements hold one text, and a first push would reserve room for many.
    if (last < 0) parent.children = [piece]
    else if (typeof children[last] === 'string') children[last] += piece
    else children.push(piece)
  }

  function closeTo(depth: number) {
    open.length = depth
    parent = open[depth - 1]
  }

  function readEndTag(at: number) {
    const end = indexOrEnd('>', at)
    const name = localName(text.slice(at + 2, end).trim())
    let depth = open.length - 1
    while (depth > 0 && open[depth].name !== name) depth--
    if (depth === 0 || depth !== open.length - 1) isWellFormed = false
    if (depth > 0) closeTo(depth)
    return end + 1
  }

  function readStartTag(at: number) {
    TAG_NAME.lastIndex = at + 1
    if (!TAG_NAME.test(text)) {
      addText('<')
      return at + 1
    }
    let end = TAG_NAME.lastIndex
    const name = localName(text.slice(at + 1, end))
    let attributes: Record<string, string> | undefined
    while (text[end] !== '>') {
      ATTRIBUTE.lastIndex = end
      const match = ATTRIBUTE.exec(text)
      if (!match) break
      attributes ??= {}
      attributes[unshout(match[1])] ??= decode(
        match[2] ?? match[3] ?? match[4] ?? '',
        decodeHTMLAttribute,
      )
      end = ATTRIBUTE.lastIndex
    }
    end = indexOrEnd('>', end)

    while (asHtml && HTML_ENDED_BY.get(parent.name)?.has(name)) closeTo(open.length - 1)
    const element: MarkupElement = { name, attributes: attributes ?? NO_ATTRIBUTES, children: [] }
    parent.children.push(element)
    const isEmpty = text[end - 1] === '/' || (asHtml && HTML_VOID.has(name))
    if (isEmpty || open.length > MAX_DEPTH) return end + 1
    open.push(element)
    parent = element
    if (!asHtml || !HTML_RAW_TEXT.has(name)) return end + 1
    const textEnd = indexOrEnd('</', end)
    addText(text.slice(end + 1, textEnd).replace(/<!\[CDATA\[|\]\]>/g, ''))
    return textEnd
  }

  function readDeclaration(at: number) {
    if (text.startsWith('<!--', at)) return indexOrEnd('-->', at + 4) + 3
    if (text.startsWith('<![CDATA[', at)) {
      const end = indexOrEnd(']]>', at)
      addText(text.slice(at + 9, end))
      return end + 3
    }
    // Entities that a doctype declares are skipped, never expanded or fetched.
    DECLARATION_END.lastIndex = at
    const mark = DECLARATION_END.exec(text)
    if (!mark) return text.length
    return indexOrEnd('>', mark[0] === '[' ? indexOrEnd(']', mark.index) : mark.index) + 1
  }

  for (let at = 0; at < text.length;) {
    const tag = indexOrEnd('<', at)
    if (tag > at) addText(decode(text.slice(at, tag), decodeHTML))
    if (tag === text.length) break
    const kind = text[tag + 1]
    if (kind === '/') at = readEndTag(tag)
    else if (kind === '!') at = readDeclaration(tag)
    else if (kind === '?') at = indexOrEnd('>', tag) + 1
    else at = readStartTag(tag)
  }
  return { document, isWellFormed: isWellFormed && open.length === 1 }
}

const withLineFeeds = (text: string) => (text.includes('\r') ? text.replace(/\r\n?/g, '\n') : text)

/** A nameless element that holds the document. No text is refused. */
export const parseXml = (text: string) => parse(withLineFeeds(text), false).document

/** Well-formed XHTML gives the tree of any XML parser; other text follows HTML's end tag rules. */
export function parseXhtml(source: string): MarkupElement {
  const text = withLineFeeds(source)
  const { document, isWellFormed } = parse(text, false)
  return isWellFormed ? document : parse(text, true).document
}

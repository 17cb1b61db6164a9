import { prefixedAttribute, type MarkupElement } from '@/epub/markup'

const HTML = 'http://www.w3.org/1999/xhtml'
const NAMESPACES = new Map([
  ['svg', 'http://www.w3.org/2000/svg'],
  ['math', 'http://www.w3.org/1998/Math/MathML'],
])
const ATTRIBUTE_NAMESPACES = new Map([
  ['epub', 'http://www.idpf.org/2007/ops'],
  ['xml', 'http://www.w3.org/XML/1998/namespace'],
])

const wordsOf = (text: string) => new Set(text.split(' '))

/** These stay as empty places, since a CFI counts elements. */
const REFUSED = wordsOf(
  'script style link meta base iframe frame frameset embed applet portal fencedframe template ' +
    'source track param input textarea select area set animate animatemotion animatetransform',
)
/** These become plain boxes around their fallback content. */
const DISARMED = wordsOf('form object audio video canvas noscript button dialog html head body')
/** These load something, act by themselves, or could shadow a property of the document. */
const REFUSED_ATTRIBUTES = wordsOf(
  'src srcset href background poster ping target download action formaction name is nonce ' +
    'autofocus contenteditable popover loading attributionsrc usemap style manifest',
)
const PLAIN_NAME = /^[a-z][\w.-]*$/i

/** What a section refers to. Nothing of it is in the document until it has been resolved. */
export interface References {
  sheets: { media?: string; link?: string; text?: string }[]
  pictures: { element: Element; link: string }[]
  inlineStyles: { element: Element; css: string }[]
  links: WeakMap<Element, string>
  viewport?: string
}

function noteHeadItem({ name, attributes, children }: MarkupElement, found: References) {
  const { rel = '', href, media, content } = attributes
  if (name === 'style') {
    found.sheets.push({ media, text: children.filter((c) => typeof c === 'string').join('') })
  } else if (name === 'link' && /stylesheet/i.test(rel) && !/alternate/i.test(rel)) {
    found.sheets.push({ media, link: href })
  } else if (name === 'meta' && attributes.name === 'viewport') found.viewport = content
}

function copyAttributes(markup: MarkupElement, element: Element, found: References) {
  const { attributes } = markup
  for (const [name, value = ''] of Object.entries(attributes)) {
    const [prefix, local] = name.includes(':') ? name.split(':') : [undefined, name]
    if (!PLAIN_NAME.test(local) || /^on/i.test(local)) continue
    if (REFUSED_ATTRIBUTES.has(local.toLowerCase())) continue
    if (prefix === undefined) element.setAttribute(name, value)
    else if (ATTRIBUTE_NAMESPACES.has(prefix) && local !== 'base') {
      element.setAttributeNS(ATTRIBUTE_NAMESPACES.get(prefix) ?? null, `${prefix}:${local}`, value)
    }
  }
  if (attributes['xml:lang']) element.setAttribute('lang', attributes['xml:lang'])
  if (attributes.style) found.inlineStyles.push({ element, css: attributes.style })

  const link = attributes.src ?? attributes.href ?? prefixedAttribute(markup, 'href')
  if (link === undefined) return
  if (element.localName === 'img' || element.localName === 'image') {
    found.pictures.push({ element, link })
  } else if (element.localName === 'a') {
    // It looks and takes focus like a link, but leads nowhere by itself.
    element.setAttribute('href', 'about:srcdoc#')
    found.links.set(element, link)
  } else if (link.startsWith('#')) element.setAttribute('href', link)
}

function appendChildren(markup: MarkupElement, parent: Element, found: References) {
  const document = parent.ownerDocument
  const inherited = parent.localName === 'foreignObject' ? HTML : parent.namespaceURI
  for (const child of markup.children) {
    if (typeof child === 'string') {
      if (parent.lastChild?.nodeType === Node.TEXT_NODE) parent.lastChild.nodeValue += child
      else parent.append(child)
      continue
    }
    const kind = child.name.toLowerCase()
    if (REFUSED.has(kind)) {
      noteHeadItem(child, found)
      parent.append(document.createElement('template'))
      continue
    }
    const namespace = NAMESPACES.get(kind) ?? inherited
    const isPlain = PLAIN_NAME.test(kind) && !DISARMED.has(kind)
    const name = !isPlain ? 'margent-box' : namespace === HTML ? kind : child.name
    const element = document.createElementNS(namespace, name)
    copyAttributes(child, element, found)
    appendChildren(child, element, found)
    parent.append(element)
  }
}

const childElementsOf = (markup: MarkupElement) =>
  markup.children.filter((child) => typeof child !== 'string')

/** Fills an empty document with a section, node for node, leaving out all that could act. */
export function buildDocument(document: Document, root: MarkupElement) {
  const found: References = { sheets: [], pictures: [], inlineStyles: [], links: new WeakMap() }
  const parts = childElementsOf(root)
  const bodyIndex = root.name === 'svg' ? -1 : parts.findIndex(({ name }) => name === 'body')
  if (bodyIndex < 0) {
    appendChildren({ ...root, children: [root] }, document.body, found)
    return { found, element: document.body.children[0], steps: [] }
  }
  for (const head of parts.filter(({ name }) => name === 'head')) {
    for (const item of childElementsOf(head)) noteHeadItem(item, found)
  }
  copyAttributes(root, document.documentElement, found)
  copyAttributes(parts[bodyIndex], document.body, found)
  appendChildren(parts[bodyIndex], document.body, found)
  return { found, element: document.body, steps: [2 * bodyIndex + 2] }
}

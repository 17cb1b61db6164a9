import { childrenNamed, isElement, type MarkupElement, type MarkupNode } from './markup'
import { parseXhtml } from './parseMarkup'

const element = (name: string, children: MarkupNode[] = [], attributes = {}): MarkupElement => ({
  name,
  attributes,
  children,
})

/** The root that CFIs count from: `svg`, or `html` with a `body`. */
export function parseSection(text: string): MarkupElement {
  const document = parseXhtml(text)
  const roots = document.children.filter(isElement)
  if (roots.length === 1 && roots[0].name === 'svg') return roots[0]
  const html = childrenNamed(document, 'html')[0] ?? document
  const [body] = childrenNamed(html, 'body')
  if (body && html !== document) return html
  const [head = element('head')] = childrenNamed(html, 'head')
  const content = html.children.filter((node) => node !== head)
  return element('html', [head, body ?? element('body', content)], html.attributes)
}

/** A page for a spine item that is a picture. */
export function pictureSection(href: string): MarkupElement {
  const src = encodeURIComponent(href.slice(href.lastIndexOf('/') + 1))
  return element('html', [element('head'), element('body', [element('img', [], { src, alt: '' })])])
}

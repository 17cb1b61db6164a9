export interface MarkupElement {
  /** Without its namespace prefix. */
  name: string
  /** By their names as written, such as `epub:type`. */
  attributes: Readonly<Record<string, string | undefined>>
  /** No two strings are neighbours. */
  children: MarkupNode[]
}

export type MarkupNode = MarkupElement | string

export const isElement = (node: MarkupNode): node is MarkupElement => typeof node !== 'string'

export const childrenNamed = (parent: MarkupElement | undefined, name: string) =>
  parent?.children.filter((node): node is MarkupElement => isElement(node) && node.name === name) ??
  []

/** Every element of this name below `root`, in document order. */
export function findAll(root: MarkupElement | undefined, name: string): MarkupElement[] {
  const found: MarkupElement[] = []
  function visit({ children }: MarkupElement) {
    for (const node of children) {
      if (typeof node === 'string') continue
      if (node.name === name) found.push(node)
      visit(node)
    }
  }
  if (root) visit(root)
  return found
}

export const textOf = (node: MarkupNode): string =>
  isElement(node) ? node.children.map(textOf).join('') : node

/** An element's text on one line; empty when there is no element. */
export const lineOf = (element: MarkupElement | undefined) =>
  element ? textOf(element).replace(/\s+/g, ' ').trim() : ''

/** An attribute of another namespace, whichever prefix the book gave it. */
export function prefixedAttribute({ attributes }: MarkupElement, name: string) {
  for (const key in attributes) if (key.endsWith(`:${name}`)) return attributes[key]
  return undefined
}

export const hasToken = (list: string | undefined, token: string) =>
  list !== undefined && list.split(/\s+/).includes(token)

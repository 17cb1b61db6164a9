import type { Archive } from './archive'
import { cfiStart, isCfi, spineIndexOf } from './cfi'
import {
  childrenNamed,
  findAll,
  hasToken,
  isElement,
  lineOf,
  prefixedAttribute,
  type MarkupElement,
} from './markup'
import type { Package } from './package'
import { parseXhtml, parseXml } from './parseMarkup'
import { spokenLineOf } from './sectionText'

export interface ContentsEntry {
  title: string
  href: string
  spineIndex: number
  /** The id of the element that the entry leads to. */
  fragment?: string
  /** The place, for an entry that has no id to lead to. */
  cfi?: string
  /** A heading with no link of its own. It leads to its first child. */
  isGroup?: boolean
  children: ContentsEntry[]
}

interface WrittenEntry {
  title: string
  link?: string
  children: WrittenEntry[]
}

const isList = ({ name }: MarkupElement) => name === 'ol' || name === 'ul' || name === 'li'

const withoutLists = (element: MarkupElement): MarkupElement => ({
  ...element,
  children: element.children.map((node) => {
    if (!isElement(node)) return node
    return isList(node) ? ' ' : withoutLists(node)
  }),
})

function navItem(item: MarkupElement): WrittenEntry {
  const label = withoutLists(item)
  const [link] = findAll(label, 'a')
  const title =
    spokenLineOf(label) ||
    lineOf(link) ||
    link?.attributes.title ||
    findAll(label, 'img')[0]?.attributes.alt
  return { title: title ?? '', link: link?.attributes.href, children: navItems(item) }
}

function navItems(parent: MarkupElement): WrittenEntry[] {
  return parent.children
    .filter(isElement)
    .flatMap((child) => (child.name === 'li' ? [navItem(child)] : navItems(child)))
}

function readNav(text: string) {
  const navs = findAll(parseXhtml(text), 'nav')
  const typeOf = (nav: MarkupElement) => prefixedAttribute(nav, 'type')
  const toc = navs.find((nav) => hasToken(typeOf(nav), 'toc')) ?? navs.find((nav) => !typeOf(nav))
  return toc ? navItems(toc) : []
}

const navPoints = (parent: MarkupElement | undefined): WrittenEntry[] =>
  childrenNamed(parent, 'navPoint').map((point) => ({
    title: lineOf(childrenNamed(point, 'navLabel')[0]),
    link: childrenNamed(point, 'content')[0]?.attributes.src,
    children: navPoints(point),
  }))

const readNcx = (text: string) => navPoints(findAll(parseXml(text), 'navMap')[0])

/** The navigation document's entries, or else the NCX's. Those that lead nowhere are left out. */
export async function readContents(
  archive: Archive,
  book: Package,
): Promise<{ href: string; entries: ContentsEntry[] } | undefined> {
  const { manifest, spine, spineElement } = book
  const spineIndexes = new Map(spine.map(({ href }, index) => [href, index] as const).reverse())

  function targetOf(fromHref: string, link: string) {
    const target = archive.resolve(fromHref, link) ?? archive.resolve(book.href, link)
    if (target?.fragment && isCfi(target.fragment)) {
      const spineIndex = spineIndexOf(target.fragment)
      const href = spine[spineIndex]?.href
      return href ? { href, spineIndex, cfi: cfiStart(target.fragment) } : undefined
    }
    const spineIndex = target && spineIndexes.get(target.href)
    return target && spineIndex !== undefined ? { ...target, spineIndex } : undefined
  }

  const place = (fromHref: string, written: WrittenEntry[]): ContentsEntry[] =>
    written.flatMap(({ title, link, children: below }) => {
      const children = place(fromHref, below)
      const target = link ? targetOf(fromHref, link) : undefined
      if (target) return [{ title: title || 'Untitled', ...target, children }]
      if (children.length === 0 || title === '') return children
      return [{ ...children[0], title, isGroup: true, children }]
    })

  const items = [...manifest.values()]
  const nav = items.find((item) => hasToken(item.properties, 'nav'))
  const ncx =
    manifest.get(spineElement.attributes.toc ?? '') ??
    items.find((item) => item.mediaType.includes('ncx') || item.href.endsWith('.ncx'))
  for (const [item, read] of [[nav, readNav] as const, [ncx, readNcx] as const]) {
    if (!item || !archive.find(item.href)) continue
    const entries = place(item.href, read(await archive.readText(item.href)))
    if (entries.length > 0) return { href: item.href, entries }
  }
  return undefined
}

/** Every entry in the order of the list, with its depth from 0. */
export const flattenContents = (
  entries: readonly ContentsEntry[],
  depth = 0,
): (ContentsEntry & { depth: number })[] =>
  entries.flatMap((entry) => [{ ...entry, depth }, ...flattenContents(entry.children, depth + 1)])

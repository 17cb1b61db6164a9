import type { Archive } from './archive'
import { findAll, hasToken, lineOf, prefixedAttribute, type MarkupElement } from './markup'
import type { Package } from './package'

export interface Metadata {
  /** Each of these four is empty when the book gives none. */
  identifier: string
  title: string
  author: string
  language: string
  /** The way that pages turn, when the book says. */
  direction?: 'ltr' | 'rtl'
  layout: Package['layout']
  /** The href of the cover picture. */
  cover?: string
}

/** The oldest books write dc:Title. */
const dublinCore = (root: MarkupElement, name: string) =>
  [...findAll(root, name), ...findAll(root, name[0].toUpperCase() + name.slice(1))].filter(lineOf)

export const identifiersOf = ({ root }: Package) => dublinCore(root, 'identifier')

function findCover(archive: Archive, { manifest }: Package, metas: MarkupElement[]) {
  const pictures = [...manifest].filter(
    ([, { href, mediaType }]) => mediaType.startsWith('image/') && archive.find(href),
  )
  const named = metas.find(({ attributes }) => attributes.name === 'cover')?.attributes.content
  const cover =
    pictures.find(([, item]) => hasToken(item.properties, 'cover-image')) ??
    pictures.find(([id, item]) => named && (id === named || item.href.endsWith(named))) ??
    pictures.find(([id, item]) => /(?:^|\/)cover[^/]*$/i.test(item.href) || /^cover/i.test(id))
  return cover?.[1].href
}

export function readMetadata(archive: Archive, book: Package): Metadata {
  const { root, spineElement } = book
  const metas = findAll(root, 'meta')
  const properties = new Map(
    metas.map((meta) => [`${meta.attributes.refines} ${meta.attributes.property}`, meta]),
  )
  const refinement = ({ attributes }: MarkupElement, property: string) =>
    lineOf(properties.get(`#${attributes.id} ${property}`))

  const identifiers = identifiersOf(book)
  const unique = identifiers.find((id) => id.attributes.id === root.attributes['unique-identifier'])
  const titles = dublinCore(root, 'title')
  const creators = dublinCore(root, 'creator')
  const authors = creators.filter((creator) =>
    ['aut', ''].includes(prefixedAttribute(creator, 'role') ?? refinement(creator, 'role')),
  )
  const direction = spineElement.attributes['page-progression-direction']
  return {
    identifier: lineOf(unique ?? identifiers[0]),
    title: lineOf(titles.find((title) => refinement(title, 'title-type') === 'main') ?? titles[0]),
    author: (authors.length > 0 ? authors : creators.slice(0, 1)).map(lineOf).join(', '),
    language: lineOf(dublinCore(root, 'language')[0]),
    direction: direction === 'ltr' || direction === 'rtl' ? direction : undefined,
    layout: book.layout,
    cover: findCover(archive, book, metas),
  }
}

import { CONTAINER_PATH, type Archive } from './archive'
import { damagedEpub, notAnEpub } from './failures'
import { checkEntryCount } from './limits'
import { childrenNamed, findAll, hasToken, isElement, lineOf, type MarkupElement } from './markup'
import { mediaTypeByName } from './mediaTypes'
import { parseXml } from './parseMarkup'

export interface ManifestItem {
  href: string
  mediaType: string
  properties?: string
  fallbackId?: string
  overlayId?: string
}

export interface SpineItem {
  /** Empty for an item that the manifest lacks; it stays, as later CFIs count it. */
  href: string
  linear: boolean
  /** Such as /6/4. */
  cfiBase: string
  /** Unpacked bytes. */
  size: number
  /** A page of fixed size, which does not reflow. */
  isFixed: boolean
  /** The section's Media Overlay. */
  overlayHref?: string
}

export interface Package {
  href: string
  root: MarkupElement
  manifest: Map<string, ManifestItem>
  layout: 'reflowable' | 'fixed'
  spineElement: MarkupElement
  spine: SpineItem[]
}

async function findPackageHref(archive: Archive) {
  const container = archive.find(CONTAINER_PATH)
  const rootfiles = container
    ? findAll(parseXml(await archive.readText(container.name)), 'rootfile')
    : []
  const named = rootfiles
    .filter(({ attributes }) => attributes['media-type']?.includes('oebps') ?? true)
    .map(({ attributes }) => archive.resolve('', attributes['full-path'] ?? '')?.href)
  const endingIn = (ending: RegExp) => archive.entries.find(({ name }) => ending.test(name))?.name
  const href = named.find(Boolean) ?? endingIn(/\.opf$/i)
  if (href) return href
  if (container) throw damagedEpub('Its package file is missing.')
  const inner = endingIn(/\.epub$/i)
  throw notAnEpub(
    inner ? `It is a zip archive that holds ${inner}. Unpack it first.` : 'It holds no book.',
  )
}

function readManifest(archive: Archive, packageHref: string, root: MarkupElement) {
  const manifest = new Map<string, ManifestItem>()
  for (const { attributes } of findAll(root, 'item')) {
    const href = attributes.href && archive.locate(packageHref, attributes.href)?.href
    if (!attributes.id || !href || manifest.has(attributes.id)) continue
    manifest.set(attributes.id, {
      href,
      mediaType: attributes['media-type']?.trim().toLowerCase() || mediaTypeByName(href),
      properties: attributes.properties,
      fallbackId: attributes.fallback,
      overlayId: attributes['media-overlay'],
    })
  }
  return manifest
}

const MAX_FALLBACKS = 8

/** The first page of an item's fallback chain, or else the item. */
function readableItem(manifest: Package['manifest'], id = '') {
  let item = manifest.get(id)
  for (let step = 0; item && step < MAX_FALLBACKS; step++) {
    if (/html|svg/.test(item.mediaType)) return item
    item = manifest.get(item.fallbackId ?? '')
  }
  return manifest.get(id)
}

function layoutOf(root: MarkupElement): Package['layout'] {
  const isFixed = findAll(root, 'meta').some((meta) => {
    const { property, refines, name, content } = meta.attributes
    if (name === 'fixed-layout') return content === 'true'
    return property === 'rendition:layout' && !refines && lineOf(meta) === 'pre-paginated'
  })
  return isFixed ? 'fixed' : 'reflowable'
}

export async function readPackage(archive: Archive): Promise<Package> {
  const href = await findPackageHref(archive)
  const [root] = childrenNamed(parseXml(await archive.readText(href)), 'package')
  const [spineElement] = findAll(root, 'spine')
  if (!spineElement) throw damagedEpub(`${href} gives no reading order.`)
  const manifest = readManifest(archive, href, root)
  const layout = layoutOf(root)
  const spineStep = 2 * (root.children.filter(isElement).indexOf(spineElement) + 1) || 6

  // A spine may name one file any number of times.
  const itemrefs = findAll(spineElement, 'itemref')
  checkEntryCount(itemrefs.length)
  const spine = itemrefs.map(({ attributes }, index): SpineItem => {
    const item = readableItem(manifest, attributes.idref)
    const entry = item && archive.find(item.href)
    const linear = item !== undefined && attributes.linear !== 'no'
    if (linear && !entry) throw archive.missing(item.href)
    return {
      href: entry?.name ?? '',
      linear,
      cfiBase: `/${spineStep}/${2 * (index + 1)}`,
      size: entry?.size ?? 0,
      isFixed:
        layout === 'fixed'
          ? !hasToken(attributes.properties, 'rendition:layout-reflowable')
          : hasToken(attributes.properties, 'rendition:layout-pre-paginated'),
      overlayHref: archive.find(manifest.get(item?.overlayId ?? '')?.href ?? '')?.name,
    }
  })
  if (!spine.some((item) => item.href)) throw damagedEpub('It has no pages.')
  // A book that marks every item as an aside is read from end to end.
  if (!spine.some((item) => item.linear)) for (const item of spine) item.linear = item.href !== ''
  return { href, root, manifest, layout, spineElement, spine }
}

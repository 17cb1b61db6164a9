import { withSource, type ByteSource } from '@/lib/bytes'
import { decodeText } from './decodeText'
import { damagedEpub } from './failures'
import { checkTextSize } from './limits'
import { readZipDirectory } from './zip/directory'
import { openEntry } from './zip/entry'
import type { ZipEntry } from './zip/format'

/** A file of the book by its path from the book's root, and a place in it. */
export interface Link {
  href: string
  fragment?: string
}

export const CONTAINER_PATH = 'META-INF/container.xml'

const SYSTEM_LITTER = /(?:^|\/)(?:__MACOSX\/|\._|\.DS_Store$)/
const OUTSIDE_LINK = /^(?:[a-z][a-z\d+.-]*:|\/\/)/i

function decodePercents(text: string) {
  try {
    return decodeURIComponent(text)
  } catch {
    // A name such as "100%.xhtml" was written as it is.
    return text
  }
}

/** macOS stores accents apart from their letters, and Windows ignores case. */
const looseKey = (path: string) => decodePercents(path).normalize('NFC').toLowerCase()

function joinPath(fromHref: string, path: string) {
  const names = path.startsWith('/') ? [] : fromHref.split('/').slice(0, -1)
  for (const name of path.split(/[/\\]/)) {
    if (name === '..') names.pop()
    else if (name !== '.' && name !== '') names.push(name)
  }
  return names.join('/')
}

/** People zip the book's folder in place of what it holds. */
function withoutWrappingFolder(entries: ZipEntry[]) {
  const container = CONTAINER_PATH.toLowerCase()
  const [folder] = entries
    .filter(({ name }) => `/${name}`.toLowerCase().endsWith(`/${container}`))
    .map(({ name }) => name.slice(0, -container.length))
    .sort((a, b) => a.length - b.length)
  if (!folder) return entries
  return entries
    .filter(({ name }) => name.startsWith(folder))
    .map((entry) => ({ ...entry, name: entry.name.slice(folder.length) }))
}

export type Archive = Awaited<ReturnType<typeof openArchive>>

/** The files of an EPUB, found by the links that books really have. */
export async function openArchive(source: ByteSource) {
  const listed = (await readZipDirectory(source)).filter(({ name }) => !SYSTEM_LITTER.test(name))
  const byName = new Map(withoutWrappingFolder(listed).map((entry) => [entry.name, entry]))
  const entries = [...byName.values()]
  let byLooseKey: Map<string, ZipEntry> | undefined

  function find(path: string) {
    const exact = byName.get(path)
    if (exact) return exact
    byLooseKey ??= new Map(entries.map((entry) => [looseKey(entry.name), entry]))
    return byLooseKey.get(looseKey(path))
  }

  function missing(href: string) {
    const hasOddNames = entries.some(({ name }) => name.includes('\ufffd'))
    const hint = hasOddNames ? ' It was zipped with file names that are not in UTF-8.' : ''
    return damagedEpub(`${href} is missing from it.${hint}`)
  }

  function entryOf(href: string) {
    const entry = find(href)
    if (!entry) throw missing(href)
    return entry
  }

  /** Undefined for a link that leaves the book. The file may be missing. */
  function locate(fromHref: string, link: string): Link | undefined {
    const written = link.trim()
    if (OUTSIDE_LINK.test(written)) return undefined
    const hash = written.indexOf('#')
    const path = (hash < 0 ? written : written.slice(0, hash)).split('?', 1)[0]
    const joined = path === '' ? fromHref : joinPath(fromHref, decodePercents(path))
    const href = find(joined)?.name ?? joined
    const fragment = hash < 0 ? '' : decodePercents(written.slice(hash + 1))
    return fragment === '' ? { href } : { href, fragment }
  }

  function resolve(fromHref: string, link: string) {
    const target = locate(fromHref, link)
    return target && byName.has(target.href) ? target : undefined
  }

  const open = async (href: string) => openEntry(source, entryOf(href))

  const readBytes = (href: string) => withSource(open(href), (file) => file.read(0, file.size))

  async function readText(href: string) {
    checkTextSize(entryOf(href))
    return decodeText(await readBytes(href))
  }

  return { entries, find, missing, locate, resolve, open, readBytes, readText }
}

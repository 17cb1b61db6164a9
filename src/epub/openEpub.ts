import type { ByteSink, ByteSource } from '@/lib/bytes'
import { openArchive, type Link } from './archive'
import { readContents, type ContentsEntry } from './contents'
import { readEncryption } from './encryption'
import { contentsFromHeadings } from './headingContents'
import { checkSizeWithoutAudio, checkTextSize } from './limits'
import { lineOf, type MarkupElement } from './markup'
import { isAudioType, isBitmapType, isTextType, mediaTypeByName } from './mediaTypes'
import { identifiersOf, readMetadata, type Metadata } from './metadata'
import { unmaskFont } from './obfuscation'
import { readPackage, type SpineItem } from './package'
import { parseSection, pictureSection } from './section'
import { copyEntries } from './zip/copyEntries'

export type { ContentsEntry, SpineItem }

/** An href is a file's path from the book's root, not percent-encoded. */
export interface Epub extends Metadata {
  spine: SpineItem[]
  contents: ContentsEntry[]
  /** The hrefs of the files that the metadata and the contents were read from. */
  listings: string[]
  /** A link as written in the file `fromHref`. Undefined when it leads to no file of the book. */
  resolve(fromHref: string, link: string): Link | undefined
  /** The same, also for a file that is missing, as audio is from a stored copy. */
  locate(fromHref: string, link: string): Link | undefined
  mediaTypeOf(href: string): string
  /** Unpacked bytes; undefined for a missing file. */
  sizeOf(href: string): number | undefined
  /** For a file too large to hold. */
  open(href: string): Promise<ByteSource>
  /** An obfuscated font comes out ready to use. */
  readBytes(href: string): Promise<Uint8Array>
  readText(href: string): Promise<string>
  /** The tree that this section's CFIs count in. */
  readSection(spineIndex: number): Promise<MarkupElement>
  /** Writes the book as a plain zip that holds everything but its audio. */
  copyWithoutAudio(sink: Pick<ByteSink, 'write'>): Promise<void>
}

/** Reads the package and the contents. The source must stay open while the book is in use. */
export async function openEpub(source: ByteSource): Promise<Epub> {
  const archive = await openArchive(source)
  const obfuscated = await readEncryption(archive)
  const book = await readPackage(archive)
  const { spine } = book
  const metadata = readMetadata(archive, book)

  const types = new Map([...book.manifest.values()].map((item) => [item.href, item.mediaType]))
  const mediaTypeOf = (href: string) => types.get(href) ?? mediaTypeByName(href)
  const pages = new Set(spine.map(({ href }) => href))
  const isAudio = (href: string) => [mediaTypeOf(href), mediaTypeByName(href)].some(isAudioType)
  const withoutAudio = archive.entries.filter(({ name }) => pages.has(name) || !isAudio(name))
  for (const entry of withoutAudio) if (isTextType(mediaTypeOf(entry.name))) checkTextSize(entry)
  checkSizeWithoutAudio(withoutAudio.reduce((sum, entry) => sum + entry.size, 0))
  // A spine may name one file any number of times.
  checkSizeWithoutAudio(spine.reduce((sum, item) => sum + item.size, 0))

  async function readBytes(href: string) {
    checkSizeWithoutAudio(archive.find(href)?.size ?? 0)
    const bytes = await archive.readBytes(href)
    const obfuscation = obfuscated.get(href)
    if (!obfuscation) return bytes
    return unmaskFont(bytes, obfuscation, [metadata.identifier, ...identifiersOf(book).map(lineOf)])
  }

  async function readSection(spineIndex: number) {
    const { href } = spine[spineIndex]
    if (isBitmapType(mediaTypeOf(href))) return pictureSection(href)
    return parseSection(href === '' ? '' : await archive.readText(href))
  }

  const listed = await readContents(archive, book)
  return {
    ...metadata,
    spine,
    contents: listed?.entries ?? (await contentsFromHeadings(spine, readSection)),
    listings: listed ? [book.href, listed.href] : [book.href],
    resolve: archive.resolve,
    locate: archive.locate,
    mediaTypeOf,
    sizeOf: (href) => archive.find(href)?.size,
    open: archive.open,
    readBytes,
    readText: archive.readText,
    readSection,
    copyWithoutAudio: (sink) => copyEntries(source, withoutAudio, sink),
  }
}

import * as v from 'valibot'
import { inReadingOrder, isCfi } from '@/epub/cfi'
import { folderOf } from '@/library/model'
import { files } from '@/platform/files'
import { newId } from '@/platform/ids'
import { readJsonFile, writeJsonFile } from '@/storage/jsonFile'
import { MarkerSchema, type Marker } from './model'
import { withoutSpan } from './spans'

/** About ten minutes of speech: small enough to read between two frames. */
const MARKERS_A_PAGE = 128
const CACHED_PAGES = 6
const INDEX_NAME = 'index.json'

const CfiSchema = v.pipe(v.string(), v.check(isCfi))
const MarkersSchema = v.array(v.object({ ...MarkerSchema.entries, cfi: CfiSchema }))

const PageSchema = v.object({
  name: v.string(),
  firstStartMs: v.number(),
  lastStartMs: v.number(),
  /** Its earliest and latest markers in reading order. */
  firstCfi: CfiSchema,
  lastCfi: CfiSchema,
})
export type Page = v.InferOutput<typeof PageSchema>

export const SourceSchema = v.picklist(['overlays', 'file', 'public', 'local'])

const IndexSchema = v.object({
  /** The attachment whose text the CFIs point into. */
  epubPath: v.string(),
  source: SourceSchema,
  /** The audio that has been aligned, in order. Inside it, no marker means no text. */
  covered: v.array(v.object({ startMs: v.number(), endMs: v.number() })),
  /** In time order. */
  pages: v.array(PageSchema),
})
export type MarkerIndex = v.InferOutput<typeof IndexSchema>
export type MarkerSource = MarkerIndex['source']

const markerFolderOf = (bookId: string) => `${folderOf(bookId)}/markers`
const pathOf = (bookId: string, name: string) => `${markerFolderOf(bookId)}/${name}`

const recentPages = new Map<string, Marker[]>()
let recentIndex: { bookId: string; index: MarkerIndex | undefined } | undefined

export async function readIndex(bookId: string): Promise<MarkerIndex | undefined> {
  if (recentIndex?.bookId === bookId) return recentIndex.index
  const path = pathOf(bookId, INDEX_NAME)
  const index = (await files.exists(path)) ? await readJsonFile(path, IndexSchema) : undefined
  recentIndex = { bookId, index }
  return index
}

export async function readPage(bookId: string, { name }: Page): Promise<Marker[]> {
  const markers = recentPages.get(name) ?? (await readJsonFile(pathOf(bookId, name), MarkersSchema))
  recentPages.delete(name)
  recentPages.set(name, markers)
  if (recentPages.size > CACHED_PAGES) recentPages.delete([...recentPages.keys()][0])
  return markers
}

/** Pages have new names and never change, so nothing shows until an index lists them. */
export async function writePages(bookId: string, markers: Marker[]): Promise<Page[]> {
  const pages: Page[] = []
  for (let from = 0; from < markers.length; from += MARKERS_A_PAGE) {
    const part = markers.slice(from, from + MARKERS_A_PAGE)
    const cfis = inReadingOrder(part.map((marker) => marker.cfi))
    const name = `${newId()}.json`
    await writeJsonFile(pathOf(bookId, name), part)
    pages.push({
      name,
      firstStartMs: part[0].startMs,
      lastStartMs: part[part.length - 1].startMs,
      firstCfi: cfis[0],
      lastCfi: cfis[cfis.length - 1],
    })
  }
  return pages
}

/** The one step that changes a book's markers. Pages that it does not list are then removed. */
export async function writeIndex(bookId: string, index: MarkerIndex) {
  await writeJsonFile(pathOf(bookId, INDEX_NAME), index)
  recentIndex = { bookId, index }
  await removeUnlistedPages(bookId, index)
}

export async function removeUnlistedPages(bookId: string, index: MarkerIndex) {
  const listed = new Set([INDEX_NAME, ...index.pages.map((page) => page.name)])
  for (const name of await files.list(markerFolderOf(bookId))) {
    if (!listed.has(name)) await files.remove(pathOf(bookId, name))
  }
}

export async function removeMarkerFiles(bookId: string) {
  await files.remove(pathOf(bookId, INDEX_NAME))
  recentIndex = undefined
  await files.remove(markerFolderOf(bookId))
}

export const isMarkerFile = (bookId: string, path: string) => path.startsWith(pathOf(bookId, ''))

/** A damaged page costs its own stretch of the audio, and a damaged index costs every marker. */
export async function dropDamaged(bookId: string, path: string) {
  const index = path === pathOf(bookId, INDEX_NAME) ? undefined : await readIndex(bookId)
  const at = index?.pages.findIndex(({ name }) => pathOf(bookId, name) === path) ?? -1
  if (!index || at < 0) return removeMarkerFiles(bookId)
  const { pages, covered } = index
  const lost = { startMs: pages[at].firstStartMs, endMs: pages[at + 1]?.firstStartMs ?? Infinity }
  await writeIndex(bookId, {
    ...index,
    covered: withoutSpan(covered, lost),
    pages: pages.filter((page) => page !== pages[at]),
  })
}

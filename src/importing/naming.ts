import { groupBy, type DraftFile } from './draft'
import { asTitle, stemOf, withoutPartNumber } from './names'

/** What rippers write when they know nothing. */
const UNKNOWN = /^[<[]?unknown( (album|artist|title|author))?[>\]]?( \(.*\d.*\))?$/i
const SHORTEST_SHARED_NAME = 3

const known = (values: (string | undefined)[]) =>
  values.filter((value): value is string => !!value && !UNKNOWN.test(value))

const commonest = (values: string[]) =>
  [...groupBy(values, (value) => value).values()].sort((a, b) => b.length - a.length).at(0)?.[0]

const agree = (values: string[]) => new Set(values).size === 1

/** "Dune (Disc 1)" and "Dune (Disc 2)" both name Dune, but one "Dune, Part 2" keeps its number. */
const asOneBook = (titles: string[]) =>
  agree(titles) ? titles : titles.map(withoutPartNumber).filter(Boolean)

/** What every name starts with, up to its number: "Emma" of "Emma 01" and "Emma 02". */
function sharedStart(names: string[]) {
  const starts = names.map((name) => withoutPartNumber(name).replace(/[\s._–-]*\d.*$/, ''))
  return agree(starts) && starts[0].length >= SHORTEST_SHARED_NAME ? starts[0] : undefined
}

/** From the album, then the title, then the folder's or the files' name. */
export function titleOf(files: readonly DraftFile[], folderName = ''): string {
  const album = commonest(asOneBook(known(files.map((file) => file.tags.album))))
  // Titles that differ from file to file name chapters.
  const titles = asOneBook(known(files.map((file) => file.tags.title)))
  const title = titles.length === files.length && agree(titles) ? titles[0] : undefined
  const stems = files.map((file) => asTitle(stemOf(file.picked.path)))
  const shared = files.length > 1 && sharedStart(stems)
  return album || title || asTitle(folderName) || shared || stems[0] || 'Untitled'
}

/** The artist, unless that changes from file to file, as readers do, under one album artist. */
export function authorOf(files: readonly DraftFile[]): string {
  const artists = known(files.map((file) => file.tags.artist))
  const albumArtist = commonest(known(files.map((file) => file.tags.albumArtist)))
  return (agree(artists) ? artists[0] : (albumArtist ?? commonest(artists))) ?? ''
}

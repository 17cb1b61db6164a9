import { areDistinct, groupBy, type DraftFile } from './draft'
import { compareKeys, folderPartOf, naturalKey, stemOf, type NaturalKey } from './names'

const folderOf = (file: DraftFile) => folderPartOf(file.picked.path)
/** Ends in two slashes, which put a folder's own files before those of its subfolders. */
const folderKeyOf = (file: DraftFile) => [...naturalKey(folderOf(file)), '/', '/']
const nameKeyOf = ({ picked }: DraftFile) => [...naturalKey(stemOf(picked.path)), '/', picked.path]

function sortedBy<T>(items: readonly T[], keyOf: (item: T) => NaturalKey): T[] {
  const keyed = items.map((item) => ({ item, key: keyOf(item) }))
  return keyed.sort((a, b) => compareKeys(a.key, b.key)).map(({ item }) => item)
}

function discsInOrder(files: readonly DraftFile[]): DraftFile[][] {
  const allHaveDiscs = files.every((file) => file.tags.disc)
  const discOf = (file: DraftFile) => (allHaveDiscs && file.tags.disc) || 0
  const discs = [...groupBy(files, (file) => `${discOf(file)}/${folderOf(file)}`).values()]
  const byFolder = sortedBy(discs, ([file]) => [...folderKeyOf(file), discOf(file)])
  // Disc numbers that start again in each folder say nothing of the folders' order.
  const numbers = discs.map(([file]) => discOf(file))
  return areDistinct(numbers) ? sortedBy(byFolder, ([file]) => [discOf(file)]) : byFolder
}

function tracksInOrder(disc: readonly DraftFile[]): DraftFile[] {
  const tracks = disc.map((file) => file.tags.track)
  const areTrusted = !tracks.includes(undefined) && areDistinct(tracks)
  return sortedBy(disc, (file) => (areTrusted ? [file.tags.track ?? 0] : nameKeyOf(file)))
}

/** By disc or subfolder, then track number, then natural file name. */
export const inPlayOrder = (files: readonly DraftFile[]) =>
  discsInOrder(files).flatMap(tracksInOrder)

/** For a user whose track numbers are wrong. */
export const inNameOrder = (files: readonly DraftFile[]) =>
  sortedBy(files, (file) => [...folderKeyOf(file), ...nameKeyOf(file)])

import type { PickedFile } from '@/platform/picking.types'
import { compareKeys, naturalKey, stemOf } from './names'

/** Formats that do not play are listed too, so that they are named and not silently left out. */
const AUDIO = /\.(m4[abp]|mp[34]|aaxc?|aa|aac|flac|ogg|oga|opus|wav|wma)$/i
const UNFINISHED_DOWNLOAD = /\.(m4[ab]|mp3)\.(part|partial|crdownload|download|!ut|!qb)$/i
const EPUB = /\.epub$/i
const IMAGE = /\.(jpe?g|png|webp)$/i
/** Hidden files, and the folders in which systems keep their own. A title may start with "...". */
const JUNK = /(^|\/)(\.[^.]|(__MACOSX|@eaDir|\$RECYCLE\.BIN)\/)/i
const COVER_NAMES = [/^cover$/i, /^(folder|front)$/i, /cover|front/i, /^(?!.*(back|small))/i]

/** Sorts what was picked by its use. Whatever has none, such as a playlist, is dropped. */
export function sortPicked(picked: readonly PickedFile[]) {
  const usable = picked.filter(({ path }) => !JUNK.test(path))
  const matching = (pattern: RegExp) => usable.filter(({ path }) => pattern.test(path))
  return {
    audio: matching(AUDIO),
    unfinished: matching(UNFINISHED_DOWNLOAD),
    epubs: matching(EPUB),
    images: matching(IMAGE),
  }
}

const depthOf = ({ path }: PickedFile) => path.split('/').length

/** The likeliest cover first: by name, then nearest the top of the folder. */
export function rankCovers(images: readonly PickedFile[]): PickedFile[] {
  return images
    .map((file) => {
      const rank = COVER_NAMES.findIndex((name) => name.test(stemOf(file.path)))
      return { file, key: [rank + 1 || Infinity, depthOf(file), ...naturalKey(file.path)] }
    })
    .sort((a, b) => compareKeys(a.key, b.key))
    .map(({ file }) => file)
}

/** The EPUB whose name shares most words with the title; of equals, the largest. */
export function likeliestEpub(epubs: readonly PickedFile[], title: string) {
  const words = naturalKey(title)
  const shared = ({ path }: PickedFile) =>
    naturalKey(stemOf(path)).filter((word) => words.includes(word)).length
  return [...epubs].sort((a, b) => shared(b) - shared(a) || b.size - a.size).at(0)
}

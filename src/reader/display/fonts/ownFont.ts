import { withSource } from '@/lib/bytes'
import { Failure } from '@/lib/failure'
import { files } from '@/platform/files'
import { newId } from '@/platform/ids'
import type { PickedFile } from '@/platform/picking.types'
import { DEFAULT_PREFS } from '../prefs'
import { readerPrefs } from '../readerPrefs'
import { checkFontFile, MAX_FONT_BYTES } from './checkFontFile'

const FOLDER = 'fonts'

const nameOf = (path: string) =>
  path
    .replace(/^.*\/|\.\w+$/g, '')
    .replace(/[-_\s]+/g, ' ')
    .replace(/ regular$/i, '')
    .trim() || 'Your font'

/** Also clears what an interrupted change left behind. */
async function removeUnusedFiles() {
  const paths = (await files.list(FOLDER)).map((name) => `${FOLDER}/${name}`)
  const unused = paths.filter((path) => path !== readerPrefs.get().ownFont?.path)
  await Promise.all(unused.map(files.remove))
}

/** Copies the file in and reads with it. A refused file leaves the earlier one in place. */
export async function adoptOwnFont(picked: PickedFile): Promise<void> {
  if (picked.size > MAX_FONT_BYTES) {
    throw new Failure(`A font file can be at most ${MAX_FONT_BYTES / 2 ** 20} MiB`)
  }
  const bytes = await withSource(picked.open(), (source) => source.read(0, source.size))
  const { extension, isVariable } = checkFontFile(bytes)
  // A new path each time, since loaded fonts are cached by name.
  const ownFont = {
    name: nameOf(picked.path),
    path: `${FOLDER}/${newId()}.${extension}`,
    isVariable,
  }
  await files.write(ownFont.path, bytes)
  await readerPrefs.update({ ownFont, font: 'own', publisherStyle: false })
  await removeUnusedFiles()
}

export async function removeOwnFont(): Promise<void> {
  const { font } = readerPrefs.get()
  await readerPrefs.update({ ownFont: undefined, font: font === 'own' ? DEFAULT_PREFS.font : font })
  await removeUnusedFiles()
}

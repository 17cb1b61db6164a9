import { cfiEnd, compareCfi } from '@/epub/cfi'
import { checkPages } from '@/epub/checkPages'
import { openEpub, type Epub } from '@/epub/openEpub'
import { readOutline } from '@/epub/outline'
import { narrationFiles, readOverlayClips } from '@/epub/overlays'
import { withSource, type ByteSource } from '@/lib/bytes'
import { Failure } from '@/lib/failure'
import { lastIndexWhere } from '@/lib/numbers'
import type { PickedFile } from '@/platform/picking.types'
import type { Mark } from './audio/facts'
import { stoppable, type Watcher } from './cancel'
import type { Draft } from './draft'
import { coverOfEpub } from './epubFacts'
import { asTitle, stemOf } from './names'
import { readFiles } from './readFiles'
import { refusalOf } from './remarks'

/** Holds no handle between reads, so a draft can wait for the user, or be dropped, at no cost. */
const reopening = (picked: PickedFile): ByteSource => ({
  size: picked.size,
  read: (offset, length) => withSource(picked.open(), (source) => source.read(offset, length)),
  close() {},
})

/** For each audio file, the places where its narration enters another entry of the contents. */
async function marksByAudioFile(epub: Epub) {
  const entries = [...(await readOutline(epub)).entries].sort((a, b) => compareCfi(a.cfi, b.cfi))
  const marks = new Map<string, Mark[]>()
  let current: number | undefined
  for (const { cfi, audioHref, beginMs } of await readOverlayClips(epub)) {
    const end = cfiEnd(cfi)
    const entry = lastIndexWhere(entries.length, (n) => compareCfi(entries[n].cfi, end) < 0)
    const title = entries[entry]?.title ?? 'Opening'
    const inFile = marks.get(audioHref)
    if (!inFile) {
      const opening = entry === current ? `${title} (continued)` : title
      marks.set(audioHref, [{ title: opening, startMs: 0 }])
    } else if (entry !== current) inFile.push({ title, startMs: beginMs })
    current = entry
  }
  return marks
}

/** An EPUB with Media Overlays as a whole book. Its audio stays in the archive until the copy. */
export async function readNarratedEpub(picked: PickedFile, watcher: Watcher): Promise<Draft> {
  const epub = await openEpub(stoppable(reopening(picked), watcher.signal))
  await checkPages(epub)
  const narration = await narrationFiles(epub)
  if (narration.length === 0) {
    const advice = 'Choose the audiobook first. You can add this EPUB in the next step.'
    throw new Failure('This EPUB has no narration of its own', advice)
  }
  const { files, refused } = await readFiles(narration, watcher)
  if (files.length === 0) throw refusalOf(refused)
  const marks = await marksByAudioFile(epub)
  return {
    title: epub.title || asTitle(stemOf(picked.path)),
    author: epub.author,
    cover: await coverOfEpub(epub),
    files: files.map((file) => ({ ...file, marks: marks.get(file.picked.path) ?? file.marks })),
    epub: picked,
    refused,
    remarks: [],
  }
}

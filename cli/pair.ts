import { pairChapters } from '@/alignment/pairing/pairChapters'
import { openEpub } from '@/epub/openEpub'
import { readOutline } from '@/epub/outline'
import { withSource } from '@/lib/bytes'
import { readAudioInput } from './audioInput'
import { openFileSource } from './fileSource'

export async function pair(audioPath: string, epubPath: string) {
  const { chapters } = await readAudioInput(audioPath)
  return withSource(openFileSource(epubPath), async (source) => {
    const epub = await openEpub(source)
    const outline = await readOutline(epub)
    return {
      chapters: pairChapters(chapters, outline, epub.language).map((text, chapter) => ({
        audioTitle: chapters[chapter].title,
        contentsTitle: text?.entry === undefined ? null : outline.entries[text.entry].title,
        contentsIndex: text?.entry ?? null,
        basis: text?.basis ?? null,
      })),
    }
  })
}

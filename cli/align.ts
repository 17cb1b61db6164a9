import { alignBook } from '@/alignment/aligner/alignBook'
import type { AlignmentJob, TextSupply } from '@/alignment/aligner/types'
import type { Marker } from '@/alignment/markers/model'
import { hintsFor } from '@/alignment/pairing/hintsFor'
import { pairChapters } from '@/alignment/pairing/pairChapters'
import { compareCfi } from '@/epub/cfi'
import { openEpub, type Epub } from '@/epub/openEpub'
import { readOutline } from '@/epub/outline'
import { readSentences } from '@/epub/sentences'
import { withSource } from '@/lib/bytes'
import { Failure } from '@/lib/failure'
import { readAudioInput } from './audioInput'
import { withDecodedAudio } from './decodeAudio'
import { openFileSource } from './fileSource'

/** Spoken sentences in reading order, or undefined when the text is not what the audio reads. */
export async function alignAll(job: AlignmentJob, onProgress?: (doneMs: number) => void) {
  const markers: Marker[] = []
  const run = alignBook(job)
  let step = await run.next()
  for (; !step.done; step = await run.next()) {
    markers.push(...step.value.markers)
    onProgress?.(step.value.doneMs)
  }
  if (step.value === 'notMatching') return undefined
  return markers.sort((a, b) => compareCfi(a.cfi, b.cfi) || a.startMs - b.startMs)
}

export const withEpubText = <T>(path: string, work: (text: TextSupply, epub: Epub) => Promise<T>) =>
  withSource(openFileSource(path), async (source) => {
    const epub = await openEpub(source)
    return work(
      { sectionCount: epub.spine.length, read: (index) => readSentences(epub, index) },
      epub,
    )
  })

export async function align(audioPath: string, epubPath: string): Promise<object> {
  const { files, chapters, durationMs } = await readAudioInput(audioPath)
  const showProgress = (doneMs: number) =>
    console.error(`Aligned ${Math.floor((100 * doneMs) / durationMs)}%`)
  const markers = await withEpubText(epubPath, async (text, epub) => {
    const outline = await readOutline(epub)
    const hints = hintsFor(chapters, outline, pairChapters(chapters, outline, epub.language))
    return withDecodedAudio(files, (audio) => alignAll({ audio, text, hints }, showProgress))
  })
  if (!markers) throw new Failure('This EPUB does not match this audio')
  return { markers }
}

import { alignBook } from '@/alignment/aligner/alignBook'
import type { AlignmentJob, TextSupply } from '@/alignment/aligner/types'
import type { Marker } from '@/alignment/markers/model'
import { compareCfi } from '@/epub/cfi'
import { openEpub } from '@/epub/openEpub'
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

export const withText = <T>(epubPath: string, work: (text: TextSupply) => Promise<T>) =>
  withSource(openFileSource(epubPath), async (source) => {
    const epub = await openEpub(source)
    return work({ sectionCount: epub.spine.length, read: (index) => readSentences(epub, index) })
  })

export async function align(audioPath: string, epubPath: string): Promise<object> {
  const { files, durationMs } = await readAudioInput(audioPath)
  const showProgress = (doneMs: number) =>
    console.error(`Aligned ${Math.floor((100 * doneMs) / durationMs)}%`)
  const markers = await withText(epubPath, (text) =>
    withDecodedAudio(files, (audio) => alignAll({ audio, text }, showProgress)),
  )
  if (!markers) throw new Failure('This EPUB does not match this audio')
  return { markers }
}

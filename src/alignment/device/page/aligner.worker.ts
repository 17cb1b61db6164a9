// Reads the EPUB and runs the aligner, away from every thread that draws or plays.
import { openEpub } from '@/epub/openEpub'
import { readSentences } from '@/epub/sentences'
import { asFailure } from '@/lib/failure'
import { alignBook } from '../../aligner/alignBook'
import { createCaller } from '../calls'
import type { Ending, PageCalls } from '../protocol'
import { openRemoteFile } from './remoteFile'

const page = createCaller<PageCalls>((message) => postMessage(message))
addEventListener('message', ({ data }) => page.receive(data))

async function align(): Promise<Ending> {
  const { audioFiles, hints, resume, redo, ...assignment } = await page.call('assignment')
  let { heardMs } = assignment
  const epub = await openEpub(await openRemoteFile(page.call, 'epub'))
  const run = alignBook({
    audio: {
      durationMs: audioFiles.reduce((sum, file) => sum + file.durationMs, 0),
      read: (startMs, endMs) => page.call('readAudio', { startMs, endMs }),
    },
    text: {
      sectionCount: epub.spine.length,
      read: (section) => readSentences(epub, section),
    },
    heardMs: () => heardMs,
    hints,
    resume,
    redo,
  })
  for (;;) {
    const step = await run.next()
    if (step.done) return { outcome: step.value }
    heardMs = await page.call('savePart', step.value)
  }
}

align()
  .catch((error): Ending => {
    const { message, detail } = asFailure(error)
    return { outcome: 'broken', cause: detail ? `${message} (${detail})` : message }
  })
  .then((ending) => page.call('end', ending))

// Joins the app to the worker, and decodes audio for it.
import { asFailure } from '@/lib/failure'
import { linkToApp } from '@/platform/hiddenPageLink'
import type { TimeSpan } from '../../markers/model'
import { createBookAudio } from '../audio/bookAudio'
import { decodeInPage } from '../audio/decodeInPage'
import { openTrack } from '../audio/openTrack'
import { readingAhead } from '../audio/readAhead'
import { answerCall, createCaller } from '../calls'
import type { AppCalls, Ending } from '../protocol'
import workerScript from './aligner.worker.generated'
import { explainEnding } from './explainEnding'
import { openRemoteFile } from './remoteFile'

const app = createCaller<AppCalls>((message) => postToApp(message))
const postToApp = linkToApp(app.receive)

const breakOff = (cause: string) => app.call('end', { outcome: 'broken', cause })

async function run() {
  const assignment = await app.call('assignment')
  const audio = createBookAudio(
    assignment.audioFiles.map((file, index) => ({
      ...file,
      openTrack: async () => openTrack(await openRemoteFile(app.call, index)),
    })),
    decodeInPage,
  )
  const readAudio = readingAhead(audio.read, audio.durationMs)

  async function perform(name: string, argument: unknown) {
    switch (name) {
      case 'assignment':
        return assignment
      case 'readAudio':
        return readAudio(argument as TimeSpan)
      case 'end':
        return app.call('end', explainEnding(argument as Ending, audio.health))
      default:
        return app.call(name as keyof AppCalls, argument as never)
    }
  }

  const worker = new Worker(
    URL.createObjectURL(new Blob([workerScript], { type: 'text/javascript' })),
  )
  worker.onerror = ({ message }) => breakOff(message ?? 'The aligner could not start')
  worker.onmessage = async ({ data }) => {
    const answer = await answerCall(data, perform)
    // Handing the samples over leaves nothing here for the collector to find.
    const { result } = answer
    worker.postMessage(answer, result instanceof Float32Array ? [result.buffer] : [])
  }
}

run().catch((error) => breakOff(asFailure(error, 'The aligner could not start').message))

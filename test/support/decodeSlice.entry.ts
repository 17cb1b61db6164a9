// Bundled for a browser: the aligner's decoding alone.
import { createBookAudio } from '@/alignment/device/audio/bookAudio'
import { decodeInPage } from '@/alignment/device/audio/decodeInPage'
import { openTrack } from '@/alignment/device/audio/openTrack'
import { fromBase64, toBase64 } from '@/lib/base64'
import { bytesSource } from '@/lib/bytes'

async function decodeSlice(file: string, startMs: number, endMs: number) {
  const audio = createBookAudio(
    [
      {
        name: 'file',
        durationMs: endMs,
        openTrack: () => openTrack(bytesSource(fromBase64(file))),
      },
    ],
    decodeInPage,
  )
  const samples = await audio.read({ startMs, endMs })
  return { samples: toBase64(new Uint8Array(samples.buffer)), cause: audio.health.cause }
}

Object.assign(globalThis, { decodeSlice })

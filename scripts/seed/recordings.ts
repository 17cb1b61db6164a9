import { execFileSync } from 'node:child_process'
import { readFileSync } from 'node:fs'
import { join } from 'node:path'
import { SAMPLE_RATE_HZ } from '@/alignment/aligner/types'

export interface Passage {
  text: string
  startMs: number
  endMs: number
}

/** Speech with known timings. */
export interface Recording {
  samples: Float32Array
  passages: Passage[]
}

const ESPEAK_RATE_HZ = 22_050
const WAV_HEADER_BYTES = 44

const run = (command: string, args: string[], input?: Uint8Array | string) =>
  execFileSync(command, args, { input, maxBuffer: 2 ** 31 })

function decode(source: string[], rateHz: number, input?: Uint8Array): Float32Array {
  const output = ['-ac', '1', '-ar', String(Math.round(rateHz)), '-f', 'f32le', '-']
  return new Float32Array(
    new Uint8Array(run('ffmpeg', ['-v', 'error', ...source, ...output], input)).buffer,
  )
}

/** The start of a narration folder's first file. A `stretch` over 1 makes the voice deeper. */
export function readRecording(folder: string, mostMs: number, stretch: number): Recording {
  const truth: (Passage & { file: string })[] = JSON.parse(
    readFileSync(join(folder, 'truth.json'), 'utf8'),
  )
  const source = ['-t', `${mostMs}ms`, '-i', join(folder, 'audio', truth[0].file)]
  return {
    samples: decode(source, SAMPLE_RATE_HZ * stretch),
    passages: truth
      .filter(({ file, endMs }) => file === truth[0].file && endMs <= mostMs)
      .map(({ text, startMs, endMs }) => ({
        text,
        startMs: startMs * stretch,
        endMs: endMs * stretch,
      })),
  }
}

/** The texts, one after another, in a voice of espeak-ng. */
export function speak(texts: readonly string[], voice: string): Recording {
  const clips = texts.map((text) =>
    run('espeak-ng', ['-v', voice, '--stdout'], text).subarray(WAV_HEADER_BYTES),
  )
  let endMs = 0
  const passages = texts.map((text, i) => {
    const startMs = endMs
    endMs += (clips[i].length / 2 / ESPEAK_RATE_HZ) * 1000
    return { text, startMs, endMs }
  })
  const source = ['-f', 's16le', '-ar', String(ESPEAK_RATE_HZ), '-i', '-']
  return { samples: decode(source, SAMPLE_RATE_HZ, Buffer.concat(clips)), passages }
}

const LATIN_FOR_PHONETIC: Record<string, string> = {
  ...{ tʃ: 'ch', dʒ: 'dzh', ʃ: 'sh', ʒ: 'zh', θ: 'th', ð: 'd', ŋ: 'ng', ɹ: 'r', ɾ: 'r', j: 'y' },
  ...{ ɑ: 'a', æ: 'a', ʌ: 'a', ɐ: 'a', ɛ: 'e', ə: 'e', ɜ: 'er', ɚ: 'er', ɪ: 'i', ᵻ: 'i' },
  ...{ oʊ: 'o', ɔ: 'o', ʊ: 'u', ɡ: 'g', ʔ: 't', ˈ: '', ˌ: '', ː: '' },
}
const PHONETIC = new RegExp(Object.keys(LATIN_FOR_PHONETIC).join('|'), 'g')

/** English as it would be spelled if letters had their Latin values: "shi keim houm". */
export const respell = (text: string) =>
  run('espeak-ng', ['-v', 'en-us', '-q', '--ipa'], text)
    .toString()
    .trim()
    .replaceAll('\n', ', ')
    .replace(PHONETIC, (sign) => LATIN_FOR_PHONETIC[sign])

/** Adds a rumbling hiss, the same every time, this far under the speech. */
export function withNoise({ samples, passages }: Recording, underDb: number): Recording {
  const rms = Math.sqrt(samples.reduce((sum, sample) => sum + sample * sample, 0) / samples.length)
  const gain = 2 * rms * 10 ** (-underDb / 20)
  let random = 1
  let noise = 0
  const addNoise = (sample: number) => {
    random = (random * 48_271) % 0x7fffffff
    noise = 0.8 * noise + random / 0x7fffffff - 0.5
    return sample + gain * noise
  }
  return { samples: samples.map(addNoise), passages }
}

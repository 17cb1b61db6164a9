import { execFileSync } from 'node:child_process'

const RATE_HZ = 22_050
const WAV_HEADER_BYTES = 44
const BYTES_PER_MS = (RATE_HZ * 2) / 1000

/** Tells ffmpeg what `speak` and `silence` give. */
export const SPEECH_FORMAT = ['-f', 's16le', '-ar', String(RATE_HZ), '-ac', '1']

export const speak = (text: string, wordsPerMinute = 165): Buffer =>
  execFileSync('espeak-ng', ['-v', 'en-us', '-s', String(wordsPerMinute), '--stdout', '--stdin'], {
    input: text,
    maxBuffer: Infinity,
  }).subarray(WAV_HEADER_BYTES)

export const silence = (ms: number) => Buffer.alloc(2 * Math.round((ms * BYTES_PER_MS) / 2))

export const speechMs = (byteCount: number) => Math.round(byteCount / BYTES_PER_MS)

/** ffmpeg's metadata text for chapters whose titles hold none of `=;#\`. */
export const chapterMetadata = (chapters: { title: string; startMs: number; endMs: number }[]) =>
  [
    ';FFMETADATA1',
    ...chapters.map(
      ({ title, startMs, endMs }) =>
        `[CHAPTER]\nTIMEBASE=1/1000\nSTART=${startMs}\nEND=${endMs}\ntitle=${title}`,
    ),
  ].join('\n')

import { spawnSync } from 'node:child_process'
import { closeSync, mkdtempSync, openSync, readSync, rmSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { SAMPLE_RATE_HZ, type AudioSupply } from '@/alignment/aligner/types'
import { Failure } from '@/lib/failure'

interface AudioFile {
  path: string
  durationMs: number
}

const samplesIn = (ms: number) => Math.round((ms * SAMPLE_RATE_HZ) / 1000)
const FULL_SCALE = 2 ** 15

function decodeInto(target: string, { path }: AudioFile): number {
  const output = ['-vn', '-ac', '1', '-ar', String(SAMPLE_RATE_HZ), '-f', 's16le', target]
  const run = spawnSync('ffmpeg', ['-v', 'fatal', '-nostdin', '-i', path, ...output])
  if (run.error)
    throw new Failure('Aligning needs ffmpeg, which could not be run', run.error.message)
  if (run.status !== 0) throw new Failure('This audio cannot be decoded', `${path}\n${run.stderr}`)
  return openSync(target, 'r')
}

/**
 * Lends `work` the files' sound on one timeline. Each file is decoded whole, to disk, when it is
 * first read: ffmpeg's seeks in an MP3 are not exact.
 */
export async function withDecodedAudio<T>(
  files: readonly AudioFile[],
  work: (audio: AudioSupply) => Promise<T>,
): Promise<T> {
  const folder = mkdtempSync(join(tmpdir(), 'margent-align-'))
  let durationMs = 0
  const spans = files.map((file) => ({
    file,
    startMs: durationMs,
    endMs: (durationMs += file.durationMs),
  }))
  let open: { index: number; descriptor: number } | undefined
  const target = join(folder, 'samples')

  function close() {
    if (open) closeSync(open.descriptor)
    open = undefined
    rmSync(target, { force: true })
  }

  function descriptorOf(index: number): number {
    if (open?.index !== index) {
      close()
      open = { index, descriptor: decodeInto(target, files[index]) }
    }
    return open.descriptor
  }

  async function read(startMs: number, endMs: number): Promise<Float32Array> {
    const whole = new Int16Array(samplesIn(endMs - startMs))
    spans.forEach((span, index) => {
      const fromMs = Math.max(startMs, span.startMs)
      const part = whole.subarray(
        samplesIn(fromMs - startMs),
        Math.max(0, samplesIn(span.endMs - startMs)),
      )
      if (part.length === 0) return
      const position = samplesIn(fromMs - span.startMs) * part.BYTES_PER_ELEMENT
      readSync(descriptorOf(index), part, 0, part.byteLength, position)
    })
    const samples = new Float32Array(whole.length)
    for (let i = 0; i < whole.length; i++) samples[i] = whole[i] / FULL_SCALE
    return samples
  }

  try {
    return await work({ durationMs, read })
  } finally {
    close()
    rmSync(folder, { recursive: true })
  }
}

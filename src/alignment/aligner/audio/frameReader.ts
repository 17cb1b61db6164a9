import type { TimeSpan } from '../../markers/model'
import { BLOCK_MS, type AudioSupply } from '../types'
import { analyse, CEPSTRUM_SIZE, type Frames } from './cepstra'
import { FRAME_MS } from './melBands'

const BLOCK_FRAMES = BLOCK_MS / FRAME_MS

/** Reads the frames of a span. It keeps the last span's blocks, which the next one overlaps. */
export function createFrameReader(audio: AudioSupply): (span: TimeSpan) => Promise<Frames> {
  let kept = new Map<number, Frames>()

  async function readBlock(block: number): Promise<Frames> {
    const startMs = block * BLOCK_MS
    return analyse(await audio.read(startMs, Math.min(audio.durationMs, startMs + BLOCK_MS)))
  }

  return async ({ startMs, endMs }) => {
    const firstBlock = Math.floor(startMs / BLOCK_MS)
    const blockCount = Math.ceil(endMs / BLOCK_MS) - firstBlock
    const cepstra = new Float32Array(blockCount * BLOCK_FRAMES * CEPSTRUM_SIZE)
    const levelsDb = new Float32Array(blockCount * BLOCK_FRAMES).fill(-Infinity)
    const used = new Map<number, Frames>()
    for (let i = 0; i < blockCount; i++) {
      const frames = kept.get(firstBlock + i) ?? (await readBlock(firstBlock + i))
      used.set(firstBlock + i, frames)
      cepstra.set(frames.cepstra, i * BLOCK_FRAMES * CEPSTRUM_SIZE)
      levelsDb.set(frames.levelsDb, i * BLOCK_FRAMES)
    }
    kept = used
    const [start, end] = [startMs, endMs].map(
      (ms) => Math.floor(ms / FRAME_MS) - firstBlock * BLOCK_FRAMES,
    )
    return {
      cepstra: cepstra.subarray(start * CEPSTRUM_SIZE, end * CEPSTRUM_SIZE),
      levelsDb: levelsDb.subarray(start, end),
    }
  }
}

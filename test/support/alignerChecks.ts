import { readFileSync } from 'node:fs'
import { expect } from '@playwright/test'
import { readAudioFile } from '@/importing/audio/readAudioFile'
import { bytesSource } from '@/lib/bytes'
import { guide } from '../../scripts/sample-guide'
import { codedAudio, compareSound, decodeWithFfmpeg } from '../fixtures/codedAudio'
import { alignAsPhone, openDecoder } from './alignerPage'
import type { WebViewDriver } from './webkit'

/** One frame of the aligner. */
const TOLERANCE_MS = 20

export async function expectTrueDecoding(view: WebViewDriver) {
  const decode = await openDecoder(view)
  for (const [name, build] of Object.entries(codedAudio)) {
    const truth = decodeWithFfmpeg(build())
    for (const startMs of [0, 30_000]) {
      const { heard, cause } = await decode(build(), startMs, startMs + 4000)
      const { lateMs, likeness } = compareSound(heard, truth.subarray(startMs * 8), 31_000)
      const label = `${name} from ${startMs} ms`
      expect.soft(cause ?? '', label).toBe('')
      expect.soft(likeness, label).toBeGreaterThan(0.8)
      expect.soft(Math.abs(lateMs), label).toBeLessThanOrEqual(TOLERANCE_MS)
    }
  }
}

export async function expectSampleAligned(view: WebViewDriver, phone: 'ios' | 'android') {
  const audio = readFileSync('assets/sample/narration.m4b')
  const { durationMs, marks } = await readAudioFile(bytesSource(audio))
  const epub = readFileSync('assets/sample/guide.epub')
  const { ending, markers } = await alignAsPhone(view, phone, { audio, durationMs, epub })
  expect(ending).toEqual({ outcome: 'aligned' })
  markers.sort((a, b) => a.startMs - b.startMs)
  expect(markers.map(({ text }) => text).join(' ')).toBe(
    guide.chapters.flatMap(({ title, paragraphs }) => [title, ...paragraphs]).join(' '),
  )
  // Each chapter opens with 600 ms of silence, and then its title.
  for (const { title, startMs } of marks) {
    const spoken = markers.find(({ text }) => text === title)
    expect(Math.abs(spoken.startMs - startMs - 600), title).toBeLessThan(300)
  }
}

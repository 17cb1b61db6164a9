import { companions } from '@/companion/companions'
import { Failure } from '@/lib/failure'
import { realignAround } from './device/alignment'
import { jobOf, jobs } from './device/jobs'
import { corrections } from './pairing/corrections'
import { offsetOfPassage } from './pairing/estimate'
import type { Pin } from './pairing/hints'
import { readPairedBook } from './pairing/pairedBook'

/** A pin this soon after another is a second try at the same one. */
const SAME_PIN_MS = 5000

async function realignIfStarted(bookId: string, atMs: number) {
  await jobs.load()
  const isAlignedHere = companions.get(bookId)?.alignmentSource === 'local'
  if (jobOf(bookId) || isAlignedHere) await realignAround(bookId, { atMs })
}

/** "The narrator is here". It replaces the earlier pins that it contradicts. */
export async function addPin(bookId: string, { atMs, cfi }: Pin) {
  const offset = await offsetOfPassage(bookId, cfi)
  if (offset === undefined) throw new Failure('This passage is not in the book')
  const { corrected } = await readPairedBook(bookId)
  const agreeing = corrected.pins.filter(
    (pin) => Math.abs(pin.atMs - atMs) > SAME_PIN_MS && pin.atMs < atMs === pin.offset < offset,
  )
  const pins = [...agreeing, { atMs, cfi, offset }].sort((a, b) => a.atMs - b.atMs)
  await corrections.save({ ...corrected, pins })
  await realignIfStarted(bookId, atMs)
}

/** Says at which offset a chapter's text starts: null for no text, undefined to pair it again. */
export async function correctChapter(
  bookId: string,
  chapter: number,
  offset: number | null | undefined,
) {
  const { corrected, chapters } = await readPairedBook(bookId)
  const { startMs, endMs } = chapters[chapter]
  const others = corrected.starts.filter(({ chapterStartMs }) => chapterStartMs !== startMs)
  await corrections.save({
    ...corrected,
    starts: offset === undefined ? others : [...others, { chapterStartMs: startMs, offset }],
    pins: corrected.pins.filter(({ atMs }) => atMs < startMs || atMs >= endMs),
  })
  await realignIfStarted(bookId, startMs)
}

export const forgetCorrections = (bookId: string) => corrections.remove(bookId)

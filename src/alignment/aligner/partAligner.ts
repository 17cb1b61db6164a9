import type { Marker, TimeSpan } from '../markers/model'
import { excerptOf, type Excerpt } from './audio/excerpt'
import { createFrameReader } from './audio/frameReader'
import type { JudgedReading } from './confidence'
import { hasFirstWord } from './follow'
import { cluesFor, guessFrom, USUAL_MS_PER_SOUND, type Clue } from './guesses'
import { Listener } from './listener'
import { markerOf } from './markers'
import { SEEDS } from './model/seeds'
import { LEAD_IN_MS } from './schedule'
import { BookText } from './text/bookText'
import { placeOf, sentenceAt, positionOf, type Script } from './text/script'
import type { AlignmentJob, DoneSpan } from './types'

export interface Part extends DoneSpan {
  markers: Marker[]
}

/** Excerpts are short until a narrator is known, so that the reader has something to follow within seconds. */
const FIRST_EXCERPT_MS = 120_000
const EXCERPT_MS = 300_000
/** A last excerpt shorter than this is joined to the one before. */
const SHORTEST_EXCERPT_MS = 60_000
/** Sentences that end this near to where an excerpt is cut are left to the next one. */
const UNSETTLED_MS = 6000
/** Audio with no sentence in it is heard again for this long: one may just have begun. */
const OVERLAP_MS = 30_000
/** A part ends in the pause after a sentence, and starts in the pause before one. */
const EDGE_MS = 100

/** Aligns the audio one part at a time. It remembers the narrator from part to part. */
export class PartAligner {
  private readonly text: BookText
  private readonly listener: Listener
  private readonly readFrames: ReturnType<typeof createFrameReader>
  private wholeScript?: Script
  private isFirst = true

  constructor(private readonly job: AlignmentJob) {
    this.text = new BookText(job.text)
    this.listener = new Listener(job.seeds ?? SEEDS)
    this.readFrames = createFrameReader(job.audio)
  }

  /** Aligns the first few minutes of `todo`. `before` is the done span that it touches. */
  async align(todo: TimeSpan, before: DoneSpan | undefined): Promise<Part> {
    const span = this.excerptSpan(todo)
    const excerpt = excerptOf(await this.readFrames(span), span.startMs)
    const { script, readings } = await this.hear(span, excerpt, before)
    const startOf = (reading: JudgedReading) => excerpt.timesMs[reading.start]
    const endOf = (reading: JudgedReading) => excerpt.timesMs[reading.end - 1]

    let startMs = todo.startMs
    const startsMidway = !before && startMs > 0
    if (startsMidway && readings[0] && !hasFirstWord(script, readings[0])) readings.shift()
    if (startsMidway && readings[0]) {
      const edgeMs = startOf(readings[0]) - EDGE_MS
      if (edgeMs > startMs && edgeMs < Math.min(startMs + LEAD_IN_MS, todo.endMs)) startMs = edgeMs
    }

    let endMs = todo.endMs
    if (span.endMs < todo.endMs) {
      const settled = readings.filter((reading) => endOf(reading) < span.endMs - UNSETTLED_MS)
      const last = settled.findLast(({ isSure }) => isSure) ?? settled.at(-1)
      const begun = readings.find((reading) => !last || reading.start > last.start)
      const resumeMs = last ? endOf(last) + EDGE_MS : startMs
      const isStalled = resumeMs < (span.startMs + span.endMs) / 2
      endMs = isStalled
        ? span.endMs - OVERLAP_MS
        : Math.min(resumeMs, begun ? startOf(begun) : Infinity)
    }
    const kept = readings.filter((reading) => startOf(reading) < endMs)

    const markers: Marker[] = []
    for (const reading of kept) {
      const { section, sentence } = placeOf(script, reading.sentence)
      markers.push(
        markerOf(script, excerpt, reading, (await this.text.sentences(section))[sentence]),
      )
    }
    const last = kept.at(-1)
    const next = last ? placeOf(script, last.sentence + 1) : before?.next
    return { startMs, endMs, markers, next }
  }

  private excerptSpan({ startMs, endMs }: TimeSpan): TimeSpan {
    const cutMs = startMs + (this.listener.knowsANarrator ? EXCERPT_MS : FIRST_EXCERPT_MS)
    if (cutMs + SHORTEST_EXCERPT_MS < endMs) return { startMs, endMs: cutMs }
    const leastEndMs = Math.max(endMs + UNSETTLED_MS, startMs + SHORTEST_EXCERPT_MS)
    return { startMs, endMs: Math.min(this.job.audio.durationMs, leastEndMs) }
  }

  private async hear(span: TimeSpan, excerpt: Excerpt, before: DoneSpan | undefined) {
    const { pinned, paired } = await cluesFor(span, this.job.hints, this.text)
    const carried: Clue[] = before?.next ? [{ atMs: before.endMs, place: before.next }] : []
    const clues = [...pinned, ...carried, ...paired]
    const hearIn = (script: Script) => {
      if (script.sounds.length === 0 || excerpt.stepCount === 0) return { script, readings: [] }
      const guesses = clues.flatMap((clue) => guessFrom(clue, script, excerpt))
      if (guesses.length === 0) {
        const share = span.startMs / this.job.audio.durationMs
        guesses.push({ step: 0, position: share * script.sounds.length })
      }
      const position = before?.next && positionOf(script, before.next)
      const previous = position === undefined ? undefined : sentenceAt(script, position - 1)
      return { script, readings: this.listener.hear(script, excerpt, guesses, previous) }
    }

    const { isFirst } = this
    this.isFirst = false
    // Reading all of a long book's text takes seconds, which the first part need not wait for.
    if (isFirst && clues[0]) {
      const sounds = (2 * (span.endMs - clues[0].atMs)) / USUAL_MS_PER_SOUND
      const heard = hearIn(await this.text.script(clues[0].place, sounds))
      if (coversMostOf(excerpt, heard.readings)) return heard
    }
    return hearIn((this.wholeScript ??= await this.text.script()))
  }
}

const coversMostOf = (excerpt: Excerpt, readings: readonly JudgedReading[]) =>
  readings.reduce((sum, { start, end }) => sum + end - start, 0) > excerpt.stepCount / 2

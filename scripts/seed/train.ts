import { analyse } from '@/alignment/aligner/audio/cepstra'
import { excerptOf, type Excerpt } from '@/alignment/aligner/audio/excerpt'
import { fitsOf } from '@/alignment/aligner/model/fits'
import { tallyOfReadings } from '@/alignment/aligner/model/study'
import { blend, countStep, emptyTally, type Tally } from '@/alignment/aligner/model/tally'
import { SILENCE_UNIT } from '@/alignment/aligner/model/units'
import { voiceOf, type Voice } from '@/alignment/aligner/model/voice'
import { sizeOf, type Range } from '@/alignment/aligner/range'
import { chainOf, type Chain } from '@/alignment/aligner/search/chain'
import { readingsOf } from '@/alignment/aligner/search/readings'
import { traceExactly } from '@/alignment/aligner/search/trace'
import { joinScripts, scriptOfSection, type Script } from '@/alignment/aligner/text/script'
import { lastIndexWhere } from '@/lib/numbers'
import type { Recording } from './recordings'

interface Lesson {
  excerpt: Excerpt
  passages: { script: Script; chain: Chain; steps: Range }[]
}

/** Only short passages can be learned from with no model at all, so they go first. */
const SHORT_PASSAGE_STEPS = 350
const SHORT_ROUNDS = 5
const FULL_ROUNDS = 3

function lessonOf({ samples, passages }: Recording, isEnglish: boolean): Lesson {
  const excerpt = excerptOf(analyse(samples), 0)
  const stepAt = (ms: number) => lastIndexWhere(excerpt.stepCount, (i) => excerpt.timesMs[i] <= ms)
  return {
    excerpt,
    passages: passages.map(({ text, startMs, endMs }) => {
      const sentence = { words: text.trim().split(/\s+|(?<=—)/), isHeading: false, isNote: false }
      const script = joinScripts([scriptOfSection(0, [sentence], isEnglish)])
      const chain = chainOf(script, { start: 0, end: script.sounds.length })
      return { script, chain, steps: { start: stepAt(startMs), end: stepAt(endMs) } }
    }),
  }
}

/** The first guess: each passage's sounds share its speech equally. */
function spreadEvenly({ excerpt, passages }: Lesson): Tally {
  const tally = emptyTally()
  for (const { chain, steps, script } of passages) {
    const units = chain.units
      .subarray(chain.junctions[0].state)
      .filter((unit) => unit !== SILENCE_UNIT)
    const speech = Array.from({ length: sizeOf(steps) }, (_, i) => steps.start + i).filter(
      (step) => excerpt.isSpeech[step],
    )
    speech.forEach((step, i) => {
      const unit = units[Math.floor((i / speech.length) * 2 * script.sounds.length)]
      countStep(tally, unit, excerpt.features, step)
    })
  }
  return tally
}

function realign({ excerpt, passages }: Lesson, voice: Voice): Tally {
  const fits = fitsOf(voice, excerpt, { start: 0, end: excerpt.stepCount })
  const readings = passages.flatMap(({ script, chain, steps }) => {
    const search = { chain, excerpt, fits, steps }
    const path = traceExactly(search)
    return path ? readingsOf(search, script, path) : []
  })
  return tallyOfReadings(excerpt, readings)
}

const sum = (tallies: Tally[]) => tallies.reduce((all, tally) => blend(all, tally, Infinity))

/** Learns what letters sound like from nothing but speech and its text. */
export function trainSeed(recordings: readonly Recording[], isEnglish: boolean): Tally {
  const lessons = recordings.map((recording) => lessonOf(recording, isEnglish))
  const shortLessons = lessons.map(({ excerpt, passages }) => ({
    excerpt,
    passages: passages.filter(({ steps }) => sizeOf(steps) < SHORT_PASSAGE_STEPS),
  }))
  let tally = sum(shortLessons.map(spreadEvenly))
  for (let round = 0; round < SHORT_ROUNDS + FULL_ROUNDS; round++) {
    const voice = voiceOf(tally)
    const studied = round < SHORT_ROUNDS ? shortLessons : lessons
    tally = sum(studied.map((lesson) => realign(lesson, voice)))
  }
  return tally
}

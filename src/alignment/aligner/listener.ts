import type { Excerpt } from './audio/excerpt'
import { follow, guessAfter, searchBook, speechStepsIn, type Guess, type Hearing } from './follow'
import { judge, type JudgedReading } from './confidence'
import { fitsOf } from './model/fits'
import type { Seeds } from './model/seeds'
import { tallyOfReadings } from './model/study'
import { learnNarrator, withMoreHeard, type Narrator } from './narrator'
import { inReadingOrder } from './order'
import { between, piecesOf, type Range } from './range'
import { repair } from './repair'
import { speechStepsOf, type Reading } from './search/readings'
import type { Script } from './text/script'

/** A hole with less speech than this is not heard again. */
const LEAST_HOLE_STEPS = 60
/** Less speech than this is not looked for in the whole book. */
const LEAST_SOUGHT_STEPS = 250
const SOUGHT_STEPS = 1400
/** This much speech that a known narrator cannot account for may be a new narrator. */
const LEAST_LESSON_STEPS = 2200
const LESSON_STEPS = 4500

const byStart = (a: Range, b: Range) => a.start - b.start

/** Finds what a known narrator reads: at the guesses first, then anywhere in the book. */
function recognise(
  hearing: Hearing,
  narrator: Narrator,
  steps: Range,
  guesses: Guess[],
): Reading[] {
  const { script, excerpt } = hearing
  function* candidates() {
    yield* guesses
    if (speechStepsIn(excerpt, steps) < LEAST_SOUGHT_STEPS) return
    for (const piece of piecesOf(steps, SOUGHT_STEPS)) {
      yield* searchBook(hearing, narrator.voice, piece, guesses[0]?.position ?? 0)
    }
  }
  for (const guess of candidates()) {
    const { strayNats } = narrator
    const found = inReadingOrder(follow(hearing, steps, guess, strayNats), strayNats)
    if (found.length === 0) continue
    const more = between(steps, found)
      .filter((hole) => speechStepsIn(excerpt, hole) >= LEAST_HOLE_STEPS)
      .flatMap((hole) => {
        const before = found.findLast(({ end }) => end <= hole.start)
        return recognise(hearing, narrator, hole, [before ? guessAfter(script, before) : guess])
      })
    return [...found, ...more].sort(byStart)
  }
  return []
}

/** Hears a book excerpt by excerpt, and learns its narrators on the way. */
export class Listener {
  private narrator?: Narrator
  /** Lessons that found nothing since anything was last recognised. Each makes the next rarer. */
  private fruitlessLessons = 0

  constructor(private readonly seeds: Seeds) {}

  get knowsANarrator(): boolean {
    return this.narrator !== undefined
  }

  /** `previous` is the sentence that was heard just before the excerpt. */
  hear(script: Script, excerpt: Excerpt, guesses: Guess[], previous?: number): JudgedReading[] {
    const seed = script.isEnglish ? this.seeds.english : this.seeds.latin
    const whole = { start: 0, end: excerpt.stepCount }
    const listen = (narrator: Narrator, steps: Range, at: Guess[]) => {
      const hearing = { script, excerpt, fits: fitsOf(narrator.voice, excerpt, steps) }
      const found = recognise(hearing, narrator, steps, at)
      const ordered = inReadingOrder(found, narrator.strayNats, previous)
      return judge(excerpt, repair(hearing, ordered), narrator.strayNats)
    }

    const readings = this.narrator ? listen(this.narrator, whole, guesses) : []
    if (readings.length > 0) this.fruitlessLessons = 0
    for (const hole of between(whole, readings)) {
      if (this.narrator && !this.isWorthALesson(speechStepsIn(excerpt, hole))) continue
      const before = readings.findLast(({ end }) => end === hole.start)
      const near = before ? [guessAfter(script, before)] : guesses
      for (const steps of piecesOf(hole, LESSON_STEPS)) {
        const learned = learnNarrator({ script, seed, excerpt, steps }, near)
        if (!learned) continue
        const found = listen(learned.narrator, hole, [learned.guess])
        if (speechStepsOf(found) > speechStepsOf(readings)) this.narrator = learned.narrator
        readings.push(...found)
        break
      }
    }

    const sure = readings.sort(byStart).filter(({ isSure }) => isSure)
    this.narrator &&= withMoreHeard(this.narrator, seed, tallyOfReadings(excerpt, sure))
    return readings
  }

  private isWorthALesson(speechSteps: number): boolean {
    if (speechSteps < LEAST_LESSON_STEPS) return false
    return Number.isInteger(Math.sqrt(this.fruitlessLessons++))
  }
}

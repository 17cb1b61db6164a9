import type { Marker } from '@/alignment/markers/model'
import type { ReaderPage } from '@/reader/page/readerPage'
import { setClock, setCues, setEstimate, setMode, startedInView } from '../messages'
import type { Clock, Mode } from '../messages'
import { createPainter } from './painter'
import { positionOf, spokenAt, steadied, type Spoken } from './spokenAt'
import { letterAt } from './wordRanges'

/** How often a sentence with no word times is checked for having run off the screen. */
const LONGEST_SLEEP_MS = 300

/** Keeps the highlight on the audio's clock, and the spoken text on screen. */
export function installReadAlong(page: ReaderPage) {
  const painter = createPainter(page)
  let cues: Marker[] = []
  let estimate: string | null = null
  let clock: Clock = { positionMs: 0, rate: 0, readAtEpochMs: 0 }
  let mode: Mode = { following: false, markWords: false, focus: false }
  let shownMs = 0
  let revealed: string | undefined
  let revealsUnderWay = 0
  let timer: ReturnType<typeof setTimeout> | undefined

  function reveal(cfi: string) {
    revealsUnderWay++
    page.reveal(cfi).finally(() => revealsUnderWay--)
  }

  /** Where in its sentence the voice is: at the word, or else as far in as the time is. */
  function voiceIn({ sentence, wordIndex }: Spoken): Range | undefined {
    const range = painter.sentenceRange()
    if (!sentence || !range) return undefined
    const share = Math.max(0, shownMs - sentence.startMs) / (sentence.endMs - sentence.startMs)
    return painter.wordRange(wordIndex) ?? letterAt(range, share)
  }

  function keepInView(spoken: Spoken) {
    const place = spoken.sentence?.cfi ?? estimate
    if (!place) return
    const isNewPlace = place !== revealed
    revealed = place
    if (!isNewPlace && revealsUnderWay > 0) return
    // A long sentence runs over the edge of the page before it ends.
    const voice = voiceIn(spoken)
    const isUnderWay = !!spoken.sentence && shownMs > spoken.sentence.startMs + 1000
    if (voice && isUnderWay && !page.isOnScreen(voice)) reveal(page.cfiOf(voice))
    else if (isNewPlace) reveal(voice && isUnderWay ? page.cfiOf(voice) : place)
  }

  function update(afresh = false) {
    clearTimeout(timer)
    const positionMs = positionOf(clock, Date.now())
    shownMs = steadied(shownMs, positionMs, clock.rate)
    const spoken = spokenAt(cues, shownMs)
    const { sentence } = spoken
    const wordIndex = mode.markWords && sentence?.sure !== false ? spoken.wordIndex : -1
    painter.draw({ sentence, wordIndex, dimsTheRest: mode.focus && mode.following }, afresh)
    if (mode.following) keepInView(spoken)
    if (clock.rate > 0 && spoken.nextChangeMs < Infinity) {
      const waitMs = Math.ceil((spoken.nextChangeMs - positionMs) / clock.rate)
      timer = setTimeout(() => update(), Math.min(waitMs, LONGEST_SLEEP_MS))
    }
  }

  function isPlaceOnScreen() {
    const range = painter.sentenceRange() ?? (estimate ? page.rangeOf(estimate) : undefined)
    return !!range && page.isOnScreen(range)
  }

  page.on(setCues, (next) => {
    cues = next
    update()
  })
  page.on(setEstimate, (next) => {
    estimate = next
    update()
  })
  page.on(setMode, (next) => {
    mode = next
    revealed = undefined
    update()
  })
  page.on(setClock, (next) => {
    const starts = clock.rate === 0 && next.rate > 0
    clock = next
    update()
    if (starts && !mode.following && isPlaceOnScreen()) page.send(startedInView, null)
  })
  // The screen says the same a moment later; until then the text must not be pulled back.
  page.onBrowse(() => (mode = { ...mode, following: false }))
  page.onLayout(() => {
    if (revealsUnderWay === 0) revealed = undefined
    update(true)
  })
}

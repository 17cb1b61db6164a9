import { cfiStart, formatCfi, spineIndexOf, type CfiPoint } from '@/epub/cfi'
import type { Epub } from '@/epub/openEpub'
import { offsetOfPoint, spanOfCfi } from '@/epub/sectionText'
import { splitSentences, type Sentence } from '@/epub/sentences'
import type { Channel } from '../channel'
import { passageChosen } from '../messages'
import type { Frame } from './frame'
import type { TextOf } from './sectionTexts'
import type { View } from './view'

/** Handles are still being dragged until the selection has rested this long. */
const SELECTION_REST_MS = 150
/** A passage below this share of the screen has its actions shown above it. */
const LOW_FROM = 0.45

interface Options {
  epub: Epub
  textOf: TextOf
  view: View
  channel: Channel
  paint(cfis: string[]): void
  onSelecting(): void
}

/** The selection, or the sentence under a tap, which the screen offers actions for. */
export function createPassages({ epub, textOf, view, channel, paint, onSelecting }: Options) {
  let chosen: { cfi: string; selectedIn?: Frame } | undefined
  let restTimer: number | undefined

  function announce(cfi: string, pointCfi: string, text: string) {
    const frameTop = view.strip.frameAt(spineIndexOf(cfi))?.origin().top ?? 0
    const bottom = view.strip.rangeOf(cfi)?.getBoundingClientRect().bottom ?? 0
    const isLow = frameTop + bottom > window.innerHeight * LOW_FROM
    channel.send(passageChosen, { cfi, pointCfi, text, isLow })
  }

  function clear() {
    if (!chosen) return
    const { selectedIn } = chosen
    chosen = undefined
    selectedIn?.document.getSelection()?.removeAllRanges()
    paint([])
    channel.send(passageChosen, null)
  }

  async function takeSelection(frame: Frame) {
    const section = await textOf(frame.index)
    const selection = frame.document.getSelection()
    if (!selection || selection.isCollapsed || !view.strip.frameAt(frame.index)) {
      return chosen?.selectedIn === frame ? clear() : undefined
    }
    const cfi = view.strip.cfiOf(selection.getRangeAt(0))
    // The flat text leaves out note marks, ruby and page numbers.
    const { start = 0, end = 0 } = spanOfCfi(section, cfi) ?? {}
    const text = (section.text.slice(start, end) || selection.toString()).trim()
    if (text === '') return
    chosen = { cfi, selectedIn: frame }
    paint([])
    announce(cfi, cfiStart(cfi), text)
  }

  function choose({ cfi, text }: Sentence, pointCfi: string) {
    chosen = { cfi }
    paint([cfi])
    announce(cfi, pointCfi, text)
  }

  async function chooseBeside(cfi: string, step: 1 | -1) {
    const section = await textOf(spineIndexOf(cfi))
    const { start = 0 } = spanOfCfi(section, cfi) ?? {}
    const at = section.paragraphs.findIndex(({ end }) => end > start)
    const paragraphs = section.paragraphs.slice(Math.max(0, at - 1), at + 2)
    const sentences = splitSentences({ ...section, paragraphs }, epub.language)
    const next = sentences[sentences.findIndex((one) => one.cfi === cfi) + step]
    if (!next) return
    onSelecting()
    choose(next, cfiStart(next.cfi))
    await view.reveal(next.cfi)
    // It may have moved to the other half of the screen.
    if (chosen?.cfi === next.cfi) announce(next.cfi, cfiStart(next.cfi), next.text)
  }

  return {
    clear,
    /** Goes on to the next sentence of the section, or back. False while none is chosen. */
    moveChoice(step: 1 | -1) {
      if (!chosen || chosen.selectedIn) return false
      void chooseBeside(chosen.cfi, step)
      return true
    },
    isChosen: () => chosen !== undefined,
    isSelecting: () => chosen?.selectedIn !== undefined,

    watchSelection(frame: Frame) {
      frame.document.addEventListener('selectionchange', () => {
        if (frame.document.getSelection()?.isCollapsed === false) onSelecting()
        clearTimeout(restTimer)
        restTimer = window.setTimeout(() => takeSelection(frame), SELECTION_REST_MS)
      })
    },

    /** Choosing the same sentence again lets go of it. False where there is no sentence. */
    async chooseSentenceAt(point: CfiPoint): Promise<boolean> {
      const section = await textOf(point.spineIndex)
      const offset = offsetOfPoint(section, point)
      const paragraphs = section.paragraphs.filter(
        ({ start, end }) => start <= offset && offset <= end,
      )
      const sentences = splitSentences({ ...section, paragraphs }, epub.language)
      const sentence = sentences.filter((one) => one.offset <= offset).at(-1)
      if (!sentence) return false
      const isAgain = sentence.cfi === chosen?.cfi
      clear()
      if (!isAgain) choose(sentence, formatCfi(section.cfiBase, point))
      return true
    },
  }
}

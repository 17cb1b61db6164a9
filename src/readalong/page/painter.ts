import type { Marker } from '@/alignment/markers/model'
import type { ReaderPage } from '@/reader/page/readerPage'
import { wordRanges } from './wordRanges'

const SENTENCE_PRIORITY = 2
const WORD_PRIORITY = 3

export interface Look {
  sentence?: Marker
  /** -1 marks no word. */
  wordIndex: number
  dimsTheRest: boolean
}

/** Everything in a document but `kept`. */
function rangesAround(document: Document, kept: Range): Range[] {
  const [before, after] = [document.createRange(), document.createRange()]
  before.selectNodeContents(document.documentElement)
  if (kept.startContainer.ownerDocument !== document) return [before]
  after.selectNodeContents(document.documentElement)
  before.setEnd(kept.startContainer, kept.startOffset)
  after.setStart(kept.endContainer, kept.endOffset)
  return [before, after]
}

/** Draws the spoken sentence, its word and the focus. The page's display style gives the colours. */
export function createPainter(page: ReaderPage) {
  let shown: Look | undefined
  let range: Range | undefined
  let words: (Range | undefined)[] = []

  function mark(name: string, priority: number, rangesIn: (document: Document) => Range[]) {
    for (const { document } of page.sections()) {
      const view = document.defaultView
      if (!view?.Highlight) continue
      const ranges = rangesIn(document)
      const highlight = Object.assign(new view.Highlight(...ranges), { priority })
      if (ranges.length > 0) view.CSS.highlights.set(name, highlight)
      else view.CSS.highlights.delete(name)
    }
  }

  function draw(look: Look, afresh = false) {
    const { sentence, wordIndex, dimsTheRest } = look
    const isNew =
      afresh ||
      !shown ||
      sentence?.cfi !== shown.sentence?.cfi ||
      sentence?.sure !== shown.sentence?.sure
    if (isNew) {
      const cfis = sentence ? [sentence.cfi] : []
      const isUnsure = sentence?.sure === false
      page.paint('spoken', isUnsure ? [] : cfis, SENTENCE_PRIORITY)
      page.paint('spoken-unsure', isUnsure ? cfis : [], SENTENCE_PRIORITY)
      range = sentence && page.rangeOf(sentence.cfi)
      words = range ? wordRanges(range, sentence?.words ?? []) : []
    }
    if (isNew || dimsTheRest !== shown?.dimsTheRest) {
      mark('unspoken', 0, (document) => (dimsTheRest && range ? rangesAround(document, range) : []))
    }
    if (isNew || wordIndex !== shown?.wordIndex) {
      const word = words[wordIndex]
      mark('spoken-word', WORD_PRIORITY, (document) =>
        word?.startContainer.ownerDocument === document ? [word] : [],
      )
    }
    shown = look
  }

  return { draw, sentenceRange: () => range, wordRange: (index: number) => words[index] }
}

const LETTER = /[\p{L}\p{M}\p{N}]/gu
/** Ruby and note marks sit inside a sentence without being words of it. */
const UNSPOKEN = 'rt, rp, script, style'
const MAX_SKIPPED_LETTERS = 40
const SHOW_TEXT = 4

interface Letter {
  node: Node
  start: number
  end: number
}

function lettersIn(range: Range) {
  const root = range.commonAncestorContainer
  const walker = (root.ownerDocument as Document).createTreeWalker(root, SHOW_TEXT)
  walker.currentNode = range.startContainer
  const places: Letter[] = []
  let text = ''
  for (let node: Node | null = walker.currentNode; node; node = walker.nextNode()) {
    if (range.comparePoint(node, 0) > 0) break
    if (node.nodeValue === null || !range.intersectsNode(node)) continue
    if (node.parentElement?.closest(UNSPOKEN)) continue
    const from = node === range.startContainer ? range.startOffset : 0
    const to = node === range.endContainer ? range.endOffset : undefined
    for (const { 0: letter, index } of node.nodeValue.slice(from, to).matchAll(LETTER)) {
      const place = { node, start: from + index, end: from + index + letter.length }
      // One place for each UTF-16 unit keeps the two lists in step.
      places.push(...Array<Letter>(letter.length).fill(place))
      text += letter
    }
  }
  return { text, places }
}

function rangeOver(sentence: Range, first: Letter, last: Letter) {
  const range = sentence.cloneRange()
  range.setStart(first.node, first.start)
  range.setEnd(last.node, last.end)
  return range
}

/** Each word's range in its sentence, found by letters alone so that markup cannot hide it. */
export function wordRanges(sentence: Range, words: { text: string }[]): (Range | undefined)[] {
  const { text, places } = lettersIn(sentence)
  let searched = 0
  return words.map((word) => {
    const letters = word.text.match(LETTER)?.join('')
    const start = letters ? text.indexOf(letters, searched) : -1
    if (!letters || start < 0 || start > searched + MAX_SKIPPED_LETTERS) return undefined
    searched = start + letters.length
    return rangeOver(sentence, places[start], places[searched - 1])
  })
}

/** The letter that lies `share` of the way through a sentence. */
export function letterAt(sentence: Range, share: number): Range | undefined {
  const { places } = lettersIn(sentence)
  const place = places[Math.min(places.length - 1, Math.floor(share * places.length))]
  return place && rangeOver(sentence, place, place)
}

/** Runs in a browser: the words that the reader's page draws on screen, in reading order. */
export function wordsOnScreen(view: Window = window): string {
  const { document, innerWidth, innerHeight } = view
  const words = []
  for (const frame of document.querySelectorAll('iframe')) {
    const slot = frame.parentElement.getBoundingClientRect()
    if (slot.width * slot.height === 0) continue
    const { left, top } = frame.getBoundingClientRect()
    const inner = frame.contentDocument
    const range = inner.createRange()
    const isShown = (rect, x = rect.width / 2, y = rect.height / 2) =>
      left + rect.left + x > 0 &&
      left + rect.right - x < innerWidth &&
      top + rect.top + y > 0 &&
      top + rect.bottom - y < innerHeight
    const walker = inner.createTreeWalker(inner.body, NodeFilter.SHOW_TEXT)
    for (let node = walker.nextNode(); node; node = walker.nextNode()) {
      range.selectNodeContents(node)
      if (![...range.getClientRects()].some((rect) => isShown(rect))) continue
      for (const { 0: word, index } of node.nodeValue.matchAll(/\S+/g)) {
        range.setStart(node, index)
        range.setEnd(node, index + word.length)
        if ([...range.getClientRects()].some((rect) => isShown(rect))) words.push(word)
      }
    }
  }
  return words.join(' ')
}

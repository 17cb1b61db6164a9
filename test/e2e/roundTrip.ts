import { readFileSync } from 'node:fs'
import type { Page } from '@playwright/test'
import { openEpub } from '@/epub/openEpub'
import { readSectionText, splitSentences, wordCfis } from '@/epub/sentences'
import { bytesSource } from '@/lib/bytes'
import { bookFrame, openInReader } from './readerPage'

const visible = (text: string) => text.replace(/[\s\u00ad\u200b\u2060]/g, '')

/** A range may enclose whole text nodes that are not narrated, but never at its ends. */
function spells(nodes: string[], text: string) {
  const wanted = visible(text)
  let reached = new Set([0])
  for (const [index, node] of nodes.map(visible).entries()) {
    const taken = [...reached].filter((at) => wanted.startsWith(node, at))
    const mayBeSkipped = index > 0 && index < nodes.length - 1
    reached = new Set([...(mayBeSkipped ? reached : []), ...taken.map((at) => at + node.length)])
  }
  return reached.has(wanted.length)
}

/**
 * Runs in the reader's page: marks passages as noted, and gives the text nodes of each mark.
 * Both ways are JSON, which Playwright carries much faster than arrays.
 */
async function markedText(request: string) {
  const { spineIndex, cfis }: { spineIndex: number; cfis: string[] } = JSON.parse(request)
  const send = (type: string, payload: unknown) => window.receiveFromScreen({ type, payload })
  const marks = () => {
    const frame = document.querySelector<HTMLIFrameElement>(`[title="Section ${spineIndex + 1}"]`)
    const view = frame?.contentWindow as typeof window | undefined
    return [...(view?.CSS.highlights.get('noted') ?? [])] as Range[]
  }
  send('reader.noted', cfis.slice(0, 1))
  send('reader.goTo', { cfi: cfis[0] })
  for (const start = Date.now(); marks().length === 0;) {
    if (Date.now() - start > 20_000) throw new Error(`The reader never marked ${cfis[0]}`)
    await new Promise((resolve) => setTimeout(resolve, 10))
  }
  send('reader.noted', cfis)
  const ranges = marks()
  // Painting thousands of marks would take far longer than resolving them.
  send('reader.noted', [])
  const texts = ranges.map(({ startContainer, startOffset, endContainer, endOffset }) => {
    const { body } = startContainer.ownerDocument as Document
    const walker = document.createTreeWalker(body, NodeFilter.SHOW_TEXT)
    const nodes: string[] = []
    for (let node: Node | null = (walker.currentNode = startContainer); node;) {
      const from = node === startContainer ? startOffset : 0
      nodes.push((node.nodeValue ?? '').slice(from, node === endContainer ? endOffset : undefined))
      node = node === endContainer ? null : walker.nextNode()
    }
    return nodes
  })
  return JSON.stringify(texts)
}

/** Has the reader mark every sentence and word of a book, and lists those it gets wrong. */
export async function roundTrip(page: Page, epubPath: string) {
  const epub = await openEpub(bytesSource(readFileSync(epubPath)))
  await openInReader(page, epubPath)
  const reader = await bookFrame(page)
  const result = { sentences: 0, words: 0, wrong: [] as string[] }
  for (const spineIndex of epub.spine.keys()) {
    const section = await readSectionText(epub, spineIndex)
    const sentences = splitSentences(section, epub.language)
    if (sentences.length === 0) continue
    const words = sentences.flatMap(({ cfi, words }) =>
      wordCfis(section, cfi, words).map((cfi = '', index) => ({ cfi, text: words[index] })),
    )
    for (const passages of [sentences, words]) {
      const cfis = passages.map(({ cfi }) => cfi)
      const request = JSON.stringify({ spineIndex, cfis })
      const marked: string[][] = JSON.parse(await reader.evaluate(markedText, request))
      for (const [index, { cfi, text }] of passages.entries()) {
        if (!spells(marked[index] ?? [], text))
          result.wrong.push(`${cfi} ${text}: ${marked[index]}`)
      }
    }
    result.sentences += sentences.length
    result.words += words.length
  }
  return result
}

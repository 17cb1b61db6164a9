import { writeFileSync } from 'node:fs'
import { join } from 'node:path'
import type { Frame, Page } from '@playwright/test'
import { buildAudio, cachedFolder } from '../fixtures/audio'
import { buildEpub, type EpubSpec } from '../fixtures/epub'
import { wordsOnScreen } from '../support/wordsOnScreen'
import { importBook } from './importBook'

export function epubFile(spec: EpubSpec): string {
  const build = (folder) => writeFileSync(join(folder, 'book.epub'), buildEpub(spec))
  return join(cachedFolder(spec, build), 'book.epub')
}

export const readerIsReady = (page: Page) =>
  page.getByRole('slider', { name: 'Position in the book' }).waitFor()

/** Imports some audio with this EPUB, opens the Reader, and gives the book's id. */
export async function openInReader(page: Page, epub: string, audio = [buildAudio()]) {
  const id = await importBook(page, { audio, epub })
  await page.getByRole('button', { name: 'Read', exact: true }).click()
  await readerIsReady(page)
  return id
}

/** The reader's page, which holds a frame for each section that is near the screen. */
export async function bookFrame(page: Page): Promise<Frame> {
  const element = await page
    .locator('iframe[title="Book"]')
    .filter({ visible: true })
    .elementHandle()
  return element.contentFrame()
}

/** Sections count from 1. */
export const section = (page: Page, number: number) =>
  page.frameLocator('iframe[title="Book"]').frameLocator(`iframe[title="Section ${number}"]`)

/** The words that are drawn on screen, in reading order. */
export async function textOnScreen(page: Page): Promise<string> {
  return (await bookFrame(page)).evaluate(wordsOnScreen)
}

/** The text of each range under a highlight's name, such as `spoken` or `noted`. */
export async function marked(page: Page, name: string): Promise<string[]> {
  return (await bookFrame(page)).evaluate(
    (name) =>
      [...document.querySelectorAll('iframe')].flatMap((frame) =>
        [...(frame.contentWindow.CSS.highlights.get(name) ?? [])].map(String),
      ),
    name,
  )
}

/** Finds words that lie in one text node. Gives their middle on screen, and may select them. */
async function findWords(page: Page, words: string, selects = false) {
  const box = await page.locator('iframe[title="Book"]').filter({ visible: true }).boundingBox()
  const { x, y } = await (
    await bookFrame(page)
  ).evaluate(
    ([words, selects]) => {
      for (const frame of document.querySelectorAll('iframe')) {
        const inner = frame.contentDocument
        if (!inner?.body) continue
        const walker = inner.createTreeWalker(inner.body, NodeFilter.SHOW_TEXT)
        for (let node = walker.nextNode(); node; node = walker.nextNode()) {
          const index = node.nodeValue.indexOf(words)
          if (index < 0) continue
          const range = inner.createRange()
          range.setStart(node, index)
          range.setEnd(node, index + words.length)
          if (selects)
            inner.getSelection().setBaseAndExtent(node, index, node, index + words.length)
          const [rect, origin] = [range.getClientRects()[0], frame.getBoundingClientRect()]
          return { x: origin.x + rect.x + rect.width / 2, y: origin.y + rect.y + rect.height / 2 }
        }
      }
      throw new Error(`Not in the page: ${words}`)
    },
    [words, selects],
  )
  return { x: box.x + x, y: box.y + y }
}

export const selectWords = (page: Page, words: string) => findWords(page, words, true)

export async function tapWords(page: Page, words: string) {
  const { x, y } = await findWords(page, words)
  await page.mouse.click(x, y)
}

export async function scrollText(page: Page, px: number) {
  const box = await page.locator('iframe[title="Book"]').filter({ visible: true }).boundingBox()
  await page.mouse.move(box.x + box.width / 2, box.y + 200)
  await page.mouse.wheel(0, px)
}

import type { MarkupElement } from '@/epub/markup'
import type { Epub } from '@/epub/openEpub'
import { buildDocument } from './buildDocument'
import { addStyle } from './dom'
import type { ContentRoot } from './domCfi'
import { contentsOf } from './epubjs'
import { cutIntoParts } from './pageCuts'
import { loadFirstPictures } from './pictures'
import { applyPublisherStyles } from './publisherStyles'
import { createResources } from './resources'
import { screenLengthOf } from './scroller'
import {
  arrangeFixed,
  arrangeText,
  breakLongBoxes,
  FIXED_CSS,
  FRAME_CSS,
  markWideBlocks,
  measureText,
  unbreakableBoxesIn,
  type Geometry,
  type Size,
} from './sectionLayout'

/** The page's own policy already holds here; this one also shuts out its nonce. */
const BLANK = `<!doctype html><meta http-equiv="Content-Security-Policy" content="script-src 'none'"><title>Section</title>`

async function openBlank(slot: HTMLElement, title: string) {
  const iframe = document.createElement('iframe')
  iframe.title = title
  iframe.tabIndex = -1
  // Without allow-scripts, WebKit would not call even the page's own listeners in the frame.
  iframe.sandbox.add('allow-same-origin', 'allow-scripts')
  iframe.setAttribute('scrolling', 'no')
  iframe.srcdoc = BLANK
  await new Promise((resolve) => {
    iframe.onload = resolve
    slot.append(iframe)
  })
  return iframe
}

/** The size that a fixed page or an SVG was drawn for. */
function designedSizeOf(root: MarkupElement, viewport = ''): Size | undefined {
  const { viewBox = '', width, height } = root.attributes
  const stated = (name: string) => new RegExp(`${name}\\s*=\\s*([\\d.]+)`).exec(viewport)?.[1]
  const candidates = [
    [stated('width'), stated('height')],
    viewBox
      .trim()
      .split(/[\s,]+/)
      .slice(2),
    [width, height].map((length) => length?.replace('px', '')),
  ]
  return candidates
    .map((pair) => ({ width: Number(pair[0]), height: Number(pair[1]) }))
    .find((size) => size.width > 0 && size.height > 0)
}

export type Frame = Awaited<ReturnType<typeof openFrame>>

/** Draws a section into `slot`, which has no length until `measure` gives it one. */
export async function openFrame(epub: Epub, index: number, tree: MarkupElement, slot: HTMLElement) {
  const { href } = epub.spine[index]
  const iframe = await openBlank(slot, `Section ${index + 1}`)
  const document = iframe.contentDocument as Document
  // Made while the document is empty, since epub.js would take over the links that it finds.
  const contents = contentsOf(document)
  const { found, element, steps } = buildDocument(document, tree)
  const html = document.documentElement
  html.lang ||= epub.language ?? ''

  const isSvg = tree.name === 'svg'
  const fixedSize =
    isSvg || epub.spine[index].isFixed ? designedSizeOf(tree, found.viewport) : undefined
  addStyle(document, fixedSize ? FIXED_CSS : FRAME_CSS)
  const cuts = fixedSize ? [] : cutIntoParts(element)
  iframe.classList.toggle('fixed', fixedSize !== undefined)
  const resources = createResources(epub)
  const styles = await applyPublisherStyles(document, href, found, resources)
  const pendingPictures = await loadFirstPictures(href, found, resources)

  const { writingMode, direction } = getComputedStyle(document.body)
  const isVertical = !fixedSize && contents.writingMode(writingMode).startsWith('vertical')
  html.style.setProperty('--text-direction', direction)
  const unbreakable = fixedSize ? [] : unbreakableBoxesIn(document)

  let arrangedFor: Geometry | undefined
  let fixedLength = 0
  const sizeFrame = ({ width, height }: Size) =>
    Object.assign(iframe.style, { width: `${width}px`, height: `${height}px` })

  function arrange(geometry: Geometry) {
    if (arrangedFor === geometry) return
    arrangedFor = geometry
    const screen = fixedSize ?? geometry
    styles.fitToScreen(screen.width, screen.height)
    sizeFrame(geometry)
    if (!fixedSize) return arrangeText(document, contents, geometry, isVertical)
    const { frame, length } = arrangeFixed(contents, fixedSize, geometry)
    sizeFrame(frame)
    fixedLength = length
  }

  /** Lays the section out anew, and gives its slot the length that it needs. */
  function measure(geometry: Geometry) {
    arrange(geometry)
    let length = fixedLength
    if (!fixedSize) {
      sizeFrame(geometry)
      markWideBlocks(document, isVertical)
      breakLongBoxes(unbreakable, geometry, isVertical)
      length = measureText(document, geometry, isVertical)
      sizeFrame({ ...geometry, [geometry.axis === 'x' ? 'width' : 'height']: length })
    }
    const screen = screenLengthOf(geometry)
    slot.style.flexBasis = `${geometry.isPaged ? Math.ceil(length / screen) * screen : length}px`
    // Between pages a swipe is ours, not the engine's.
    html.style.touchAction = geometry.isPaged ? 'none' : ''
  }

  return {
    index,
    href,
    document,
    slot,
    root: { index, element, steps } satisfies ContentRoot,
    isFixed: fixedSize !== undefined,
    isVertical,
    runsLeftward: isVertical && writingMode === 'vertical-rl',
    characters: element.textContent.length,
    cuts,
    links: found.links,
    pendingPictures,
    measure,
    loadFontsInUse: styles.loadFontsInUse,
    origin: () => iframe.getBoundingClientRect(),
    close() {
      slot.remove()
      void resources.release()
    },
  }
}

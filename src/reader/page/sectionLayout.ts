import type { Contents } from './epubjs'
import { firstPointShown } from './geometry'
import { screenLengthOf, spanAlong, type Track } from './scroller'

export interface Geometry extends Track {
  marginPercent: number
}

export interface Size {
  width: number
  height: number
}

const MAX_COLUMN_PX = 660
/** From this width a page holds two columns. */
const SPREAD_FROM_PX = 960
/** Above and below the text of a page; epub.js uses the same. */
const PAGE_PADDING_PX = 20
const SECTION_PADDING_PX = 28
const FIXED_PAGE_GAP_PX = 8

/** The frame's size is ours to decide, whatever the publisher's sheet says. */
export const FRAME_CSS = `@layer frame {
  html, body { min-width: 0 !important; max-width: none !important; min-height: 0 !important;
    max-height: none !important; margin: 0 !important; border: 0 !important; float: none !important;
    position: static !important; overflow: visible !important; display: block !important;
    width: auto !important; height: auto !important; columns: auto !important; }
  html { padding: 0 !important; }
  body { display: flow-root !important; overflow-wrap: break-word; }
  img, svg:not(svg svg) { max-width: min(100%, var(--text-width)) !important; box-sizing: border-box;
    max-height: var(--text-height) !important; object-fit: contain; break-inside: avoid; }
  [data-long] { overflow: visible !important; block-size: auto !important; max-block-size: none !important; }
  [data-long='inline'] { display: table !important; margin-inline: auto !important; }
  [data-wide] { display: block !important; overflow: auto !important; box-sizing: border-box !important;
    max-inline-size: 100% !important; min-inline-size: 0 !important; margin-inline: 0 !important;
    max-block-size: var(--wide-limit) !important; }
  [data-cut] { break-before: column !important; }
  /* Something must stand before a break, also when all the text there is set aside. */
  [data-has-cuts]::before { content: ''; display: block; block-size: 1px; }
  [data-blank-first]::before { content: ''; display: block; block-size: 1px; break-after: column; }
  [data-far] { display: none !important; }
}
:where(body > :not([dir])) { direction: var(--text-direction); }`

export const FIXED_CSS = `body { margin: 0; } body > svg:only-child { width: 100%; height: 100%; }`

/** What epub.js and the code below set on the body. */
const BODY_PROPERTIES = [
  ...['width', 'height', 'box-sizing', 'direction'],
  ...['padding-top', 'padding-right', 'padding-bottom', 'padding-left'],
  ...[
    'column-width',
    'column-gap',
    'column-fill',
    '-webkit-column-axis',
    '-webkit-line-box-contain',
  ],
]

/** Text that runs across the track is cut into columns, one a screen; other text just flows. */
const isInColumns = ({ axis }: Track, isVertical: boolean) => isVertical === (axis === 'y')

export const hasSpreads = (track: Track, isVertical: boolean) =>
  track.axis === 'x' && !isVertical && track.width >= SPREAD_FROM_PX

const blockRoomOf = ({ width, height }: Size, isVertical: boolean) =>
  (isVertical ? width : height) - 2 * PAGE_PADDING_PX

export function arrangeText(
  document: Document,
  contents: Contents,
  geometry: Geometry,
  isVertical: boolean,
) {
  const { width, height } = geometry
  const { style } = document.body
  const root = document.documentElement.style
  const inColumns = isInColumns(geometry, isVertical)
  const columnCount = hasSpreads(geometry, isVertical) ? 2 : 1
  const lineRoom = isVertical ? height : width / columnCount
  const marginPx = (Math.min(width, lineRoom) * geometry.marginPercent) / 100
  const gap = Math.round(Math.max(2 * marginPx, lineRoom - MAX_COLUMN_PX))
  const lineLength = Math.floor(lineRoom - gap)
  const blockRoom = blockRoomOf(geometry, isVertical)

  // epub.js reads each length back as it sets it, which would lay the text out several times.
  root.setProperty('display', 'none', 'important')
  document.body.removeAttribute('data-blank-first')
  for (const property of BODY_PROPERTIES) style.removeProperty(property)
  if (inColumns) {
    const direction = geometry.isRightToLeft ? 'rtl' : 'ltr'
    contents.columns(width, height, lineLength, gap, direction)
    style.direction = root.direction = isVertical ? 'ltr' : direction
  } else {
    contents.size(isVertical ? -1 : width, isVertical ? height : -1)
    const [block, inline] = [`${SECTION_PADDING_PX}px`, `${gap / 2}px`]
    style.padding = isVertical ? `${inline} ${block}` : `${block} ${inline}`
  }
  for (const property of BODY_PROPERTIES) {
    style.setProperty(property, style.getPropertyValue(property), 'important')
  }
  style.removeProperty('max-width')
  root.setProperty('--text-width', `${isVertical ? blockRoom : lineLength}px`)
  root.setProperty('--text-height', `${isVertical ? lineLength : blockRoom}px`)
  // A box that scrolls cannot be cut across pages, so there it must fit one.
  root.setProperty('--wide-limit', inColumns ? `${blockRoom}px` : 'none')
  root.removeProperty('display')
}

/** Tables and code that cannot fit the line scroll sideways; the rest stay ordinary blocks. */
export function markWideBlocks(document: Document, isVertical: boolean) {
  const blocks = [...document.querySelectorAll('table:not(table table), pre, math[display=block]')]
  for (const block of blocks) block.setAttribute('data-wide', '')
  const fits = blocks.map((block) =>
    isVertical
      ? block.scrollHeight <= block.clientHeight + 1
      : block.scrollWidth <= block.clientWidth + 1,
  )
  blocks.forEach((block, index) => {
    block.toggleAttribute('data-wide', !fits[index])
    if (fits[index]) block.removeAttribute('tabindex')
    else block.setAttribute('tabindex', '0')
  })
}

const BOXES = 'div, section, article, aside, blockquote, figure, p, pre, table, ul, ol, dl'

/** Engines keep an inline box, and one that clips or scrolls, in one column however long it is. */
export const unbreakableBoxesIn = (document: Document) =>
  [...document.body.querySelectorAll<HTMLElement>(BOXES)].flatMap((box) => {
    const { display, overflow } = getComputedStyle(box)
    const isInline = display.startsWith('inline-')
    return isInline || /hidden|auto|scroll/.test(overflow) ? [{ box, isInline }] : []
  })

/** Lets the boxes that would run off the end of a column go on in the next. */
export function breakLongBoxes(
  boxes: ReturnType<typeof unbreakableBoxesIn>,
  track: Track,
  isVertical: boolean,
) {
  if (!isInColumns(track, isVertical)) return
  const room = blockRoomOf(track, isVertical) + 1
  const long = boxes.filter(({ box }) => (isVertical ? box.offsetWidth : box.offsetHeight) > room)
  for (const { box, isInline } of long) box.dataset.long ??= isInline ? 'inline' : 'block'
}

/** How far the text reaches along the track. The frame must be one screen in size. */
export function measureText(document: Document, track: Track, isVertical: boolean): number {
  const root = document.documentElement
  const screen = screenLengthOf(track)
  const overflow = track.axis === 'x' ? root.scrollWidth : root.scrollHeight
  if (isInColumns(track, isVertical)) {
    const lastPageAt = (Math.ceil((overflow - 2) / screen) - 1) * screen
    // A margin or an empty box after a full page can open one more, with nothing on it.
    const isUsed = firstPointShown(document.body, (rect) => {
      const { start, end } = spanAlong(track, rect)
      return { start: start - lastPageAt, end: end - lastPageAt }
    })
    return isUsed || lastPageAt === 0 ? lastPageAt + screen : lastPageAt
  }
  const { width, height } = document.body.getBoundingClientRect()
  return overflow > screen ? overflow : Math.ceil(track.axis === 'x' ? width : height)
}

/** Scales a fixed page to the screen. Gives the frame's size and its length along the track. */
export function arrangeFixed(contents: Contents, page: Size, track: Track) {
  const fillsScreen = track.isPaged || track.axis === 'x'
  const scale = Math.min(track.width / page.width, fillsScreen ? track.height / page.height : 2)
  const frame = { width: page.width * scale, height: page.height * scale }
  contents.viewport(page)
  contents.fit(frame.width, frame.height)
  return {
    frame,
    length: fillsScreen ? screenLengthOf(track) : Math.ceil(frame.height) + FIXED_PAGE_GAP_PX,
  }
}

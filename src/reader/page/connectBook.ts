import { formatCfi } from '@/epub/cfi'
import type { Epub } from '@/epub/openEpub'
import type { Channel } from '../channel'
import * as messages from '../messages'
import { cfiPointOf } from './domCfi'
import type { Frame } from './frame'
import { characterAt } from './geometry'
import { createGestures } from './gestures'
import { createKeyboardFocus } from './keyboardFocus'
import { createLinkFollower } from './links'
import { styleOwnMarks } from './marks'
import { createPassages } from './passages'
import { createPositions } from './positions'
import type { ReaderPage, Section } from './readerPage'
import { serveSearch } from './search'
import { cacheSectionTexts } from './sectionTexts'
import { createView } from './view'
import { closeZoom, zoomPicture } from './zoom'

/** Smaller pictures are ornaments and letters. */
const SMALLEST_ZOOMED_PX = 64
/** While the user scrolls, the screen hears of it this often. */
const BROWSE_EVERY_MS = 150

interface Options {
  epub: Epub
  channel: Channel
  element: HTMLElement
  layout: messages.Layout
  paint: ReaderPage['paint']
  prepare(section: Section): Promise<void>
  onBrowse(): void
}

/** Joins the view of one book to the user's hands and to the screen's messages. */
export function connectBook({ epub, channel, element, layout, paint, ...page }: Options) {
  const textOf = cacheSectionTexts(epub)
  const positions = createPositions(epub, textOf)
  const followLink = createLinkFollower(epub, textOf, channel)
  const view = createView({ epub, textOf, element, prepare }, layout)
  const passages = createPassages({
    epub,
    textOf,
    view,
    channel,
    paint: (cfis) => paint('passage', cfis, 4),
    onSelecting: () => browse('selecting'),
  })
  const listenTo = createGestures(view, {
    onTap,
    onTurn(step, from) {
      if (step !== 0) browse(step > 0 ? 'onward' : 'back')
      void view.turn(step, from)
    },
    onKey: { Escape: dismiss, Enter: chooseFirstSentence },
    onArrow: passages.moveChoice,
    isSelecting: passages.isSelecting,
  })
  const watchFocusIn = createKeyboardFocus(view, element)
  let browsedAt = -Infinity

  function browse(how: 'onward' | 'back' | 'selecting') {
    page.onBrowse()
    if (how !== 'selecting' && !passages.isSelecting()) passages.clear()
    if (performance.now() - browsedAt < BROWSE_EVERY_MS) return
    browsedAt = performance.now()
    channel.send(messages.browsed, how)
  }

  function dismiss() {
    passages.clear()
    closeZoom()
  }

  function chooseFirstSentence() {
    if (passages.isChosen()) return passages.clear()
    const point = view.strip.firstPointShown()
    if (point) void passages.chooseSentenceAt(point)
  }

  async function onTap({ target, clientX, clientY }: PointerEvent, frame?: Frame) {
    const picture = (target as Element).closest?.('img, image')
    const address = picture?.getAttribute('src') ?? picture?.getAttribute('href')
    if (picture && address && picture.getBoundingClientRect().width >= SMALLEST_ZOOMED_PX) {
      // After the tap's own click, which would otherwise land on the enlarged picture.
      return void setTimeout(zoomPicture, 60, address, picture.getAttribute('alt') ?? '')
    }
    const character = frame && characterAt(frame.document, clientX, clientY)
    if (character && (await passages.chooseSentenceAt(cfiPointOf(frame.root, character)))) return
    if (passages.isChosen()) passages.clear()
    else channel.send(messages.blankTapped, null)
  }

  async function prepare(frame: Frame) {
    await page.prepare(frame)
    styleOwnMarks(frame.document)
    listenTo(frame.document, frame)
    watchFocusIn(frame.document)
    passages.watchSelection(frame)
    frame.document.addEventListener('toggle', () => view.reflow(() => undefined), true)
    frame.document.addEventListener('auxclick', (event) => event.preventDefault())
    frame.document.addEventListener('click', (event) => {
      const anchor = (event.target as Element).closest('a[href]')
      if (!anchor) return
      event.preventDefault()
      void followLink(frame, anchor, frame.links.get(anchor) ?? '')
    })
  }

  async function goTo(target: messages.Target) {
    dismiss()
    paint('found', 'passage' in target ? [target.passage] : [], 1)
    await view.show(await positions.pointOf(target), 'passage' in target)
  }

  listenTo(document)
  watchFocusIn(document)
  serveSearch(epub, positions, channel)
  view.scroller.onUserScroll((movedPx) => browse(movedPx > 0 ? 'onward' : 'back'))
  view.onMove(async (point) => {
    const cfi = formatCfi(epub.spine[point.spineIndex].cfiBase, point)
    channel.send(messages.placeChanged, { cfi, ...(await positions.positionOf(point)) })
  })
  channel.on(messages.dismiss, dismiss)
  channel.on(messages.goTo, (target) => {
    page.onBrowse()
    void goTo(target)
  })
  channel.on(messages.turnPage, (step) => {
    page.onBrowse()
    passages.clear()
    void view.turn(step)
  })
  channel.on(messages.askPosition, async (fraction) => {
    const { entryIndex } = await positions.positionOf(await positions.pointOf({ fraction }))
    channel.send(messages.positionTold, { fraction, entryIndex })
  })

  return {
    view,
    async showFirst(at: messages.Target) {
      await goTo(at)
      const { isRightToLeft } = view.geometry()
      channel.send(messages.bookShown, { contents: positions.rows, isRightToLeft })
    },
  }
}

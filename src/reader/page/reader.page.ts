import { openEpub } from '@/epub/openEpub'
import { createSignal } from '@/lib/store'
import { installReadAlong } from '@/readalong/page/installReadAlong'
import { installDisplay } from '../display/page/installDisplay'
import { markNoted, openBook, pageReady, setLayout, type Layout } from '../messages'
import { connectToScreen } from './bridge'
import { connectBook } from './connectBook'
import { addStyle } from './dom'
import { FOCUS_CSS, takeFocus } from './keyboardFocus'
import { createMarks } from './marks'
import type { ReaderPage, Section } from './readerPage'
import { remoteSource } from './remoteSource'
import type { View } from './view'
import { ZOOM_CSS } from './zoom'

// The tail lets the book's last lines be scrolled clear of the bottom bar.
const PAGE_CSS = `
html, body { height: 100%; margin: 0; overflow: hidden; -webkit-text-size-adjust: 100%;
  -webkit-tap-highlight-color: transparent; }
main { display: flex; outline: 0; overflow-anchor: none; overscroll-behavior: contain; scrollbar-width: none; }
main::-webkit-scrollbar { display: none; }
main.paged { touch-action: none; }
main:not(.paged)::after { content: ''; flex: 0 0 35%; }
section { position: relative; flex: 0 0 0px; min-width: 0; min-height: 0; overflow: clip; }
iframe { position: absolute; top: 0; inset-inline-start: 0; border: 0; }
iframe.fixed { inset: 0; margin: auto; background: #fff; }`

const channel = connectToScreen()
const element = document.body.appendChild(document.createElement('main'))
const preparers: ((section: Section) => void | Promise<void>)[] = []
const browsed = createSignal()
const laidOut = createSignal()
const marks = createMarks(() => view?.strip.frames() ?? [])
let view: View | undefined
let layout: Layout

element.tabIndex = 0
element.setAttribute('aria-label', 'Book text')
addStyle(document, PAGE_CSS + FOCUS_CSS + ZOOM_CSS)

/** Modules get their state before the book opens, so all of this works without a view too. */
const page: ReaderPage = {
  ...channel,
  sections: () => view?.strip.allFrames() ?? [],
  onSection: (prepare) => void preparers.push(prepare),
  rangeOf: (cfi) => view?.strip.rangeOf(cfi),
  cfiOf: (range) => view?.strip.cfiOf(range) ?? '',
  isOnScreen: (range) => view?.isOnScreen(range) ?? false,
  paint: marks.paint,
  reveal: async (cfi) => view?.reveal(cfi),
  reflow: async (change) => (view ? view.reflow(change) : change()),
  onBrowse: browsed.subscribe,
  onLayout: laidOut.subscribe,
}

laidOut.subscribe(marks.redraw)
installDisplay(page)
installReadAlong(page)

channel.on(markNoted, (cfis) => marks.paint('noted', cfis))
channel.on(setLayout, (next) => {
  const movesText = next.flow !== layout?.flow || next.marginPercent !== layout.marginPercent
  layout = next
  document.documentElement.style.background = layout.pageColor
  if (movesText) void view?.setLayout(layout)
})
channel.on(openBook, async ({ size, at }) => {
  const book = connectBook({
    epub: await openEpub(remoteSource(channel, size)),
    channel,
    element,
    layout,
    paint: marks.paint,
    onBrowse: browsed.emit,
    async prepare(section) {
      for (const prepare of preparers) await prepare(section)
    },
  })
  view = book.view
  view.onLayout(laidOut.emit)
  await book.showFirst(at)
  takeFocus(element)
})
channel.send(pageReady, null)

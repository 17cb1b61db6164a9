// Runs in the browser under test. It stands where the Reader screen does, around the real page.
import epubjs from '@epubjs-react-native/core/lib/module/epubjs'
import { bytesSource } from '@/lib/bytes'
import type { Message } from '@/reader/channel'
import { createReader } from '@/reader/createReader'
import { setStyle } from '@/reader/display/messages'
import { DEFAULT_PREFS, type ReaderPrefs } from '@/reader/display/prefs'
import * as messages from '@/reader/messages'
import pageScript from '@/reader/page/reader.page.generated'
import { pageHtml } from '@/reader/pageHtml'
import { wordsOnScreen } from './wordsOnScreen'

const WAIT_LIMIT_MS = 20_000

async function until<T>(what: string, read: () => T): Promise<T> {
  for (const end = Date.now() + WAIT_LIMIT_MS; Date.now() < end;) {
    const value = read()
    if (value) return value
    await new Promise((wake) => setTimeout(wake, 20))
  }
  throw new Error(`Never happened: ${what}`)
}

async function open(prefs: Partial<ReaderPrefs> = {}) {
  const bytes = new Uint8Array(await (await fetch('/book.epub')).arrayBuffer())
  const failures: string[] = []
  const reader = createReader({
    bookId: 'book',
    openSource: async () => bytesSource(bytes),
    savePlace() {},
    onFailure: ({ message, detail }) => failures.push(`${message} ${detail ?? ''}`.trim()),
  })
  const frame = Object.assign(document.createElement('iframe'), { width: 390, height: 600 })
  frame.srcdoc = pageHtml([epubjs, pageScript], 'probe')
  document.body.replaceChildren(frame)
  const view = frame.contentWindow
  window.onmessage = ({ data }) => reader.receive(JSON.parse(data))
  reader.connect((envelope) => view.receiveFromScreen(envelope))

  function style(change: Partial<ReaderPrefs>) {
    const all = { ...DEFAULT_PREFS, ...Object.assign(prefs, change) }
    reader.keep(setStyle, { prefs: all, systemIsDark: false })
    reader.keep(messages.setLayout, { ...all, pageColor: '#f1e6d1' })
  }
  style({})
  reader.open({ fraction: 0 })
  const shown = await until('the book shows', reader.shown.get)
  if (shown instanceof Error) throw new Error(`${shown.message} ${shown.detail}`)

  /** The words on screen, once they have held still for a few frames. */
  async function words() {
    let [last, stillFor] = ['', 0]
    await until('the text rests', () => {
      const now = wordsOnScreen(view)
      stillFor = now === last ? stillFor + 1 : 0
      last = now
      return stillFor > 8
    })
    return last.split(' ').filter(Boolean)
  }

  async function after<T>(message: Message<T>, act: () => void) {
    let heard: { payload: T }
    const stop = reader.on(message, (payload) => (heard = { payload }))
    act()
    await until(message.type, () => heard)
    stop()
    return heard.payload
  }

  const sections = () => [...view.document.querySelectorAll('iframe')].map((f) => f.contentDocument)
  return { reader, frame, view, failures, style, words, after, sections }
}

const probe = {
  /** Every word of every page, up to the one that holds `lastWord`. */
  async turnThrough(lastWord: string) {
    const { reader, words, after } = await open({ flow: 'pages' })
    const seen = await words()
    for (let turns = 0; turns < 30 && !seen.includes(lastWord); turns++) {
      await after(messages.placeChanged, () => reader.turn(1))
      seen.push(...(await words()))
    }
    return seen
  },

  /** The changes after which the word that was at the top is no longer on screen. */
  async changesThatLoseThePlace() {
    const { reader, frame, style, words, after, sections } = await open()
    await after(messages.placeChanged, () => reader.jump({ fraction: 0.3 }))
    await words()
    await after(messages.placeChanged, () => reader.turn(1))
    await words()
    const { cfi } = reader.place.get()
    reader.keep(messages.markNoted, [cfi.replace(/(\/\d+):(\d+)\)$/, ',$1:$2,$1:9999)')])
    const marks = () =>
      sections().flatMap((s) => [...(s.defaultView.CSS.highlights.get('noted') ?? [])])
    const [word] = /w\d+/.exec(String(await until('the mark shows', () => marks()[0])))
    const changes = {
      larger: () => style({ sizePt: 32 }),
      pages: () => style({ flow: 'pages' }),
      rotated: () => Object.assign(frame, { width: 700, height: 340 }),
      smaller: () => style({ sizePt: 12, marginPercent: 12 }),
      scrolling: () => style({ flow: 'scroll' }),
    }
    const lost = []
    for (const [name, change] of Object.entries(changes)) {
      change()
      if (!(await words()).includes(word) || reader.place.get().cfi !== cfi) lost.push(name)
    }
    return lost
  },

  /** The words on each screen, when reading back and then on from a chapter's start after a change of size. */
  async screensAfterChange(flow: ReaderPrefs['flow']) {
    const { reader, view, style, words, after, sections } = await open({ flow })
    await after(messages.placeChanged, () => reader.jump({ entryIndex: 1 }))
    await until('the chapter before has come', () => sections().length === 2)
    await words()
    style({ sizePt: 18 })
    const sidesSetAside = sections().map((inner) => inner.querySelector('[data-far]')?.dataset.far)
    const screens = [await words()]
    const [back, on] = flow === 'pages' ? [2, 9] : [6, 15]
    for (const step of [...Array(back).fill(-1), ...Array(on).fill(1)]) {
      await after(messages.placeChanged, () => reader.turn(step))
      screens.push(wordsOnScreen(view).split(' '))
    }
    return { sidesSetAside, screens }
  },

  /** Pages back from a section's middle: the words of each as they were, and after a change of theme. */
  async pagesAroundChange(width: number, turns: number) {
    const { reader, frame, view, style, words, after, sections } = await open({ flow: 'pages' })
    frame.width = String(width)
    await words()
    async function pageBack() {
      const pages = [(await words()).join(' ')]
      while (pages.length <= turns) {
        await after(messages.placeChanged, () => reader.turn(-1))
        pages.push(wordsOnScreen(view))
      }
      return pages
    }
    const jump = async () => {
      await after(messages.placeChanged, () => reader.jump({ entryIndex: 1 }))
      await words()
    }
    await jump()
    const before = await pageBack()
    await jump()
    style({ theme: 'dark' })
    const setAside = sections()[0].querySelectorAll('[data-far=behind]').length
    return { before, setAside, after: await pageBack() }
  },

  /** The words of the spreads, in reading order, when paging back after a change until no text is set aside. */
  async wordsPagingBackAfter(change: Partial<ReaderPrefs>) {
    const { reader, frame, style, words, after, sections } = await open({ flow: 'pages' })
    frame.width = '1024'
    await words()
    await after(messages.placeChanged, () => reader.jump({ entryIndex: 1 }))
    await words()
    style(change)
    const spreads = [await words()]
    while (sections()[0].querySelector('[data-far=behind]')) {
      await after(messages.placeChanged, () => reader.turn(-1))
      spreads.unshift(await words())
    }
    return spreads.flat()
  },

  /** The first word on screen deep in a section, and the screen just after each of some changes. */
  async screensDuring(flow: ReaderPrefs['flow'], changes: Partial<ReaderPrefs>[]) {
    const { reader, view, style, words, after } = await open({ flow })
    await after(messages.placeChanged, () => reader.jump({ fraction: 0.4 }))
    await words()
    await after(messages.placeChanged, () => reader.turn(1))
    const [word] = await words()
    const screens = []
    for (const change of changes) {
      style(change)
      await new Promise((wake) => setTimeout(wake))
      screens.push(wordsOnScreen(view).split(' '))
    }
    return { word, screens }
  },

  /** After a change on a chapter's second page: a turn back, and a long swipe back as that turn ends. */
  async pageAfterSwipingBack() {
    const { reader, view, style, words, after } = await open({ flow: 'pages' })
    await after(messages.placeChanged, () => reader.jump({ entryIndex: 1 }))
    const track = view.document.querySelector('main')
    await until('the chapter before has come', () => track.scrollLeft > 0)
    await after(messages.placeChanged, () => reader.turn(1))
    style({ theme: 'dark' })
    await words()
    const finger = (type: string, screenX: number) =>
      view.document.dispatchEvent(
        new view.PointerEvent(type, { screenX, isPrimary: true, pointerType: 'touch' }),
      )
    const touch = (type: string, touches: unknown[]) =>
      view.document.dispatchEvent(Object.assign(new view.Event(type), { touches }))
    reader.turn(-1)
    touch('touchstart', [{}])
    await until('the turn has ended', () => track.scrollLeft === track.clientWidth)
    await words()
    finger('pointerdown', 40)
    finger('pointermove', 340)
    finger('pointerup', 340)
    touch('touchend', [])
    return words()
  },

  /** The first word on screen after a change deep in a chapter, and after a fling back as far as it goes. */
  async wordsAroundFlingBack() {
    const { reader, view, style, words, after } = await open()
    await after(messages.placeChanged, () => reader.jump({ fraction: 0.4 }))
    style({ theme: 'dark' })
    const [before] = await words()
    await after(messages.placeChanged, () => (view.document.querySelector('main').scrollTop = 0))
    await new Promise((wake) => setTimeout(wake, 500))
    return [before, (await words())[0]]
  },

  /** For each table, code block and picture: whether it stays on screen, and whether it scrolls. */
  async measureBlocks(flow: ReaderPrefs['flow']) {
    const { words, sections } = await open({ flow })
    await words()
    return [...sections()[0].querySelectorAll('table, pre, img')].map((block) => ({
      id: block.id,
      fits: [...block.getClientRects()].every(({ width }) => width <= 390),
      scrolls: ((block.scrollLeft = 20), block.scrollLeft > 0),
    }))
  },

  async wordsAfterJump(passage: string, flow: ReaderPrefs['flow']) {
    const { reader, after, words } = await open({ flow })
    await after(messages.placeChanged, () => reader.jump({ passage }))
    return words()
  },

  async touchHostileBook() {
    const { after, sections, words } = await open()
    const [inner] = sections()
    const links = [...inner.querySelectorAll('a')]
    const outside = await after(messages.outsideLinkTapped, () => links.forEach((a) => a.click()))
    const select = () => inner.getSelection().selectAllChildren(inner.querySelector('h1'))
    const { text } = await after(messages.passageChosen, select)
    await words()
    return { outside, selected: text, ran: localStorage.getItem('ran') }
  },

  async lookInto(flow: ReaderPrefs['flow']) {
    const { reader, after, words, failures, sections } = await open({ flow })
    await after(messages.placeChanged, () => reader.jump({ fraction: 0.45 }))
    const wordCount = (await words()).length
    const faces = sections().flatMap((inner) => [...inner.fonts])
    const statuses = [...new Set(faces.map(({ status }) => status))]
    return {
      failures,
      wordCount,
      hasLoadedFont: statuses.includes('loaded'),
      hasBrokenFont: statuses.includes('error'),
    }
  },
}

Object.assign(window, { probe })

import { fromBase64 } from '@/lib/base64'
import type { ReaderPage, Section } from '../../page/readerPage'
import { fontRefused, setFont, setStyle, type PageFont } from '../messages'
import { DEFAULT_PREFS } from '../prefs'
import { readerColors } from '../readerColors'
import { layered } from './css'
import { prepareText, type PreparedText } from './prepareText'
import { dimFilter, highlightRules, textRules, type Look } from './sheets'

const XHTML = 'http://www.w3.org/1999/xhtml'

interface Styled {
  sheet: Element
  /** Missing for a fixed layout, which keeps the publisher's style. */
  text?: PreparedText
  faces: FontFace[]
}

function startStyling({ document, isFixed }: Section): Styled {
  const text = isFixed ? undefined : prepareText(document)
  const sheet = document.createElementNS(XHTML, 'style')
  if (document.head) document.head.prepend(sheet)
  else document.documentElement.append(sheet)
  return { sheet, text, faces: [] }
}

/** A font is taken only once all its faces have loaded, so text is never drawn in a stand-in. */
const loadFaces = ({ family, faces }: PageFont) =>
  Promise.all(
    faces.map(({ base64, ...descriptors }) =>
      new FontFace(family, fromBase64(base64), descriptors).load(),
    ),
  )

/** Keeps every section of the page in the user's font and style. */
export function installDisplay(page: ReaderPage): void {
  const styled = new WeakMap<Document, Styled>()
  let look: Look = { prefs: DEFAULT_PREFS, colors: readerColors(DEFAULT_PREFS, false) }
  let faces: FontFace[] = []
  // People go back and forth to compare fonts, and a face is slow to parse.
  const loadedFaces = new Map<string, FontFace[]>()
  let fontChange = Promise.resolve()

  function apply({ document }: Section) {
    const state = styled.get(document)
    if (!state) return
    const { sheet, text } = state
    const css = layered([...highlightRules(look), ...(text ? textRules(look, text) : [])])
    if (sheet.textContent !== css) sheet.textContent = css
    if (!text) {
      const frame = document.defaultView?.frameElement as HTMLElement | null
      frame?.style.setProperty('filter', dimFilter(look.prefs))
    } else if (state.faces !== faces) {
      for (const face of state.faces) document.fonts.delete(face)
      for (const face of faces) document.fonts.add(face)
      state.faces = faces
    }
  }

  const restyle = () =>
    page.reflow(async () => {
      page.sections().forEach(apply)
      await Promise.all(page.sections().map(({ document }) => document.fonts.ready))
    })

  async function changeFont(font: PageFont | null) {
    try {
      faces = font ? (loadedFaces.get(font.family) ?? (await loadFaces(font))) : []
    } catch (error) {
      return page.send(fontRefused, String(error))
    }
    if (font) loadedFaces.set(font.family, faces)
    look = { ...look, font: font ? { family: font.family, fallback: font.fallback } : undefined }
    await restyle()
  }

  page.onSection(async (section) => {
    styled.set(section.document, startStyling(section))
    await fontChange
    apply(section)
  })
  page.on(setFont, (font) => {
    fontChange = fontChange.then(() => changeFont(font))
  })
  page.on(setStyle, ({ prefs, systemIsDark }) => {
    look = { ...look, prefs, colors: readerColors(prefs, systemIsDark) }
    void restyle()
  })
}

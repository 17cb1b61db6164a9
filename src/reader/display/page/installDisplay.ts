import { fromBase64 } from '@/lib/base64'
import type { ReaderPage, Section } from '../../page/readerPage'
import { familyOf } from '../fonts/chosenFont'
import { addFont, expectStyle, fontRefused, setStyle, type PageFont } from '../messages'
import { DEFAULT_PREFS } from '../prefs'
import { readerColors } from '../readerColors'
import { layered } from './css'
import { prepareText, type PreparedText } from './prepareText'
import { fixedPageFilter, fixedPageRules, textRules, type Look } from './sheets'

const NO_FACES: FontFace[] = []
/** Its own box is 1.8 em high, so the highlights of two lines would overlap. WebKit ignores this. */
const METRICS: Record<string, FontFaceDescriptors | undefined> = {
  [familyOf('openDyslexic')]: { ascentOverride: '105%', descentOverride: '35%' },
}

interface Styled {
  sheet: HTMLStyleElement
  rules: string[]
  /** Missing for a fixed layout, which keeps the publisher's style. */
  text?: PreparedText
  faces: FontFace[]
}

function startStyling({ document, isFixed }: Section): Styled {
  const text = isFixed ? undefined : prepareText(document)
  const sheet = document.createElement('style')
  document.head.prepend(sheet)
  return { sheet, rules: [], text, faces: NO_FACES }
}

/** A new sheet makes the engine shape all text again, so a few changed rules are swapped in place. */
function setRules(state: Styled, rules: string[]) {
  const layer = state.sheet.sheet?.cssRules[0] as CSSLayerBlockRule | undefined
  const selectorOf = (rule: string) => rule.slice(0, rule.indexOf('{'))
  const isAlike =
    layer?.cssRules.length === rules.length &&
    rules.every((rule, index) => selectorOf(rule) === selectorOf(state.rules[index] ?? ''))
  if (!isAlike) state.sheet.textContent = layered(rules)
  for (const [index, rule] of isAlike ? rules.entries() : []) {
    if (rule === state.rules[index]) continue
    ;(layer?.cssRules[index] as CSSStyleRule).style.cssText = rule.slice(rule.indexOf('{') + 1, -1)
  }
  state.rules = rules
}

/** A font is taken only once all its faces have loaded, so text is never drawn in a stand-in. */
const loadFaces = ({ family, faces }: PageFont) =>
  Promise.all(
    faces.map(({ base64, ...descriptors }) =>
      new FontFace(family, fromBase64(base64), { ...descriptors, ...METRICS[family] }).load(),
    ),
  )

/** Keeps every section of the page in the user's font and style. */
export function installDisplay(page: ReaderPage): void {
  const styled = new WeakMap<Document, Styled>()
  let look: Look = { prefs: DEFAULT_PREFS, colors: readerColors(DEFAULT_PREFS, false) }
  let faces = NO_FACES
  const fonts = new Map<string, Look['font'] & { faces: FontFace[] }>()
  let wanted: (Omit<Look, 'font'> & { family?: string }) | undefined
  let allowText: () => void
  const hasStyle = new Promise<void>((resolve) => (allowText = resolve))

  function apply({ document }: Section) {
    const state = styled.get(document)
    if (!state) return
    const { text } = state
    setRules(state, text ? textRules(look, text) : fixedPageRules(look))
    if (!text) {
      const frame = document.defaultView?.frameElement as HTMLElement | null
      frame?.style.setProperty('filter', fixedPageFilter(look))
    } else if (state.faces !== faces) {
      for (const face of state.faces) document.fonts.delete(face)
      for (const face of faces) document.fonts.add(face)
      state.faces = faces
    }
  }

  /** Style and font change together, so that the text is laid out only once. */
  function restyle() {
    const font = fonts.get(wanted?.family ?? '')
    if (!wanted || (wanted.family && !font)) return
    look = { ...wanted, font }
    faces = font?.faces ?? NO_FACES
    allowText()
    void page.reflow(() => page.sections().forEach(apply))
  }

  page.onSection(async (section) => {
    styled.set(section.document, startStyling(section))
    await hasStyle
    apply(section)
  })
  page.on(addFont, async (font) => {
    const { family, fallback } = font
    const loaded = await loadFaces(font).catch((error) => {
      if (family === wanted?.family) page.send(fontRefused, String(error))
      return NO_FACES
    })
    fonts.set(family, { family, fallback, faces: loaded })
    if (family === wanted?.family) restyle()
  })
  // A reflow sets far text aside, which is most of what the first change would cost.
  page.on(expectStyle, () => void page.reflow(() => undefined))
  page.on(setStyle, ({ prefs, systemIsDark, family }) => {
    wanted = { prefs, colors: readerColors(prefs, systemIsDark), family }
    restyle()
  })
}

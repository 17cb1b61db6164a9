import { DEFAULT_PREFS, type BundledFont, type OwnFont, type ReaderPrefs } from '../prefs'
import { needsPro } from './catalogue'

export type Font = BundledFont | OwnFont

/** The font to draw with, or undefined for the publisher's. One not on offer gives the default. */
export function chosenFont(prefs: ReaderPrefs, isPro: boolean): Font | undefined {
  if (prefs.publisherStyle) return undefined
  const isOnOffer = (isPro || !needsPro(prefs.font)) && (prefs.font !== 'own' || prefs.ownFont)
  const font = isOnOffer ? prefs.font : DEFAULT_PREFS.font
  if (font === 'publisher') return undefined
  return font === 'own' ? prefs.ownFont : font
}

/** A name that is safe in CSS, and that no publisher's font has. */
export const familyOf = (font: Font) =>
  `margent-${typeof font === 'string' ? font : font.path.replace(/\W/g, '-')}`

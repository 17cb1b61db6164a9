import type { BundledFont, FontChoice } from '../prefs'

interface Family {
  name: string
  /** Draws the scripts that the family lacks. */
  fallback: 'serif' | 'sans-serif'
  isPro: boolean
}

/** A font that helps someone to read at all is never Pro. */
export const FAMILIES: Record<BundledFont, Family> = {
  libreBaskerville: { name: 'Libre Baskerville', fallback: 'serif', isPro: false },
  inter: { name: 'Inter', fallback: 'sans-serif', isPro: false },
  atkinson: { name: 'Atkinson Hyperlegible', fallback: 'sans-serif', isPro: false },
  lexend: { name: 'Lexend', fallback: 'sans-serif', isPro: false },
  openDyslexic: { name: 'OpenDyslexic', fallback: 'sans-serif', isPro: false },
  literata: { name: 'Literata', fallback: 'serif', isPro: true },
  sourceSerif: { name: 'Source Serif 4', fallback: 'serif', isPro: true },
  lora: { name: 'Lora', fallback: 'serif', isPro: true },
}

export const needsPro = (font: FontChoice) =>
  font === 'own' || (font !== 'publisher' && FAMILIES[font].isPro)

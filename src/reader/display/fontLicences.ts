import { BUNDLED_FONTS } from './prefs'
import { FAMILIES } from './fonts/catalogue'

/** Every font in the app, with its licence. */
export const fontLicences: { name: string; text: string }[] = [
  ...BUNDLED_FONTS.map((font) => FAMILIES[font].name),
  'Geist Mono',
].map((name) => ({ name, text: 'SIL Open Font License, Version 1.1' }))

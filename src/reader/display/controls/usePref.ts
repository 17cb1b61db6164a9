import { useStore } from '@/lib/useStore'
import type { ReaderPrefs } from '../prefs'
import { changePrefs, readerPrefs } from '../readerPrefs'

/** Settings that the publisher's style overrules. Changing one switches that style off. */
const OVERRULED: (keyof ReaderPrefs)[] = [
  'lineSpacing',
  'letterSpacingEm',
  'wordSpacingEm',
  'paragraphSpacingEm',
  'heavier',
  'align',
]

/** One setting and its setter. Its control renders again only when that setting changes. */
export function usePref<Name extends keyof ReaderPrefs>(name: Name) {
  const set = (value: ReaderPrefs[Name]) =>
    changePrefs({ [name]: value, ...(OVERRULED.includes(name) && { publisherStyle: false }) })
  return [useStore(readerPrefs, (prefs) => prefs[name]), set] as const
}

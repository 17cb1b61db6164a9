import { fold } from '@/lib/text'

const NOT_ASCII = /[^\0-~]/g
const LOOKALIKES: Record<string, string | undefined> = {
  '‘': "'",
  '’': "'",
  '“': '"',
  '”': '"',
  '\u00a0': ' ',
  '‐': '-',
  '‑': '-',
  ς: 'σ',
}
const foldedUnits = new Map<string, string>()

function foldUnit(unit: string) {
  const known = foldedUnits.get(unit)
  if (known) return known
  const folded =
    LOOKALIKES[unit] ?? [fold(unit), unit.toLowerCase(), unit].find((one) => one.length === 1)
  foldedUnits.set(unit, folded ?? unit)
  return folded ?? unit
}

/** Without case, accents or curled quotes, and exactly as long, so that offsets still hold. */
const foldInPlace = (text: string) => text.replace(NOT_ASCII, foldUnit).toLowerCase()

/** Each match as its start and end. */
export function* findInText(text: string, query: string) {
  const wanted = foldInPlace(query.normalize().trim().replace(/\s+/g, ' '))
  if (wanted === '') return
  const folded = foldInPlace(text)
  for (let at = folded.indexOf(wanted); at >= 0; at = folded.indexOf(wanted, at + wanted.length)) {
    yield [at, at + wanted.length]
  }
}

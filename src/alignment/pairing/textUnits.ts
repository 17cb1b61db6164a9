import type { Outline } from '@/epub/outline'
import { mapInSteps, type Steps } from '../steps'
import { readTitle, type Title } from './readTitle'
import { quantile } from './statistics'

/**
 * How likely a narrator is to read a unit as a chapter. `optional` is a preface or the like,
 * `heading` has no text of its own, and `untitled` is a file that the contents leave out.
 */
export type Role = 'body' | 'optional' | 'matter' | 'heading' | 'untitled'

/** The text from one contents entry, or one unlisted file, up to the next. */
export interface TextUnit {
  start: number
  end: number
  /** Its index in the contents; for an unlisted file, that of the entry before it. */
  entry?: number
  title: Title
  depth: number
  role: Role
  /** The number of the book or part that holds it. */
  division?: number
  /** Its place among the body's units, from 1. */
  ordinal?: number
}

export interface TextUnits {
  units: TextUnit[]
  /** The length of an ordinary chapter, in characters. */
  typicalLength: number
}

const MATTER =
  /^(the )?(cover|(half ?)?title ?page|half ?title|((brief|table of) )?contents|toc|(un)?copyright( page| notice)?|imprint|colophon|dedication|index|(end|foot)?notes|bibliography|glossary|(list of )?illustrations|acknowledge?ments?|portada|indice|couverture|sommaire|table des matieres|inhalt(sverzeichnis)?|impressum)$|^(about the (author|publisher)|also by|praise for)|gutenberg|transcribers? note/
const OPTIONAL =
  /^(the |an? )?((authors|translators|editors) )?(introduction|preface|foreword|afterword|appendix|epigraph|note)\b/
const STORY = /^(the )?(prolog|epilog)/

/** An entry this near the start of its file stands for the whole file. */
const SAME_PLACE_CHARS = 200
const MAX_HEADING_CHARS = 400

export const lengthOf = (unit: TextUnit) => unit.end - unit.start
export const isRead = (unit: TextUnit) => unit.role === 'body' || unit.role === 'untitled'
const isNumbered = ({ title }: TextUnit) => !!title.number && title.number.label !== 'division'

function* cutIntoUnits(outline: Outline): Steps<TextUnit[]> {
  const listed = yield* mapInSteps(outline.entries, ({ title, depth, offset }, entry): TextUnit => {
    const read = readTitle(title)
    const role = MATTER.test(read.plain)
      ? 'matter'
      : OPTIONAL.test(read.plain)
        ? 'optional'
        : 'body'
    return { start: offset, end: offset, entry, title: read, depth, role }
  })
  const listedNear = new Set(
    outline.entries
      .filter(({ offset, spineIndex }) => {
        return offset - outline.sections[spineIndex].start < SAME_PLACE_CHARS
      })
      .map((entry) => entry.spineIndex),
  )
  const noTitle = readTitle('')
  const unlisted = outline.sections
    .filter((section, index) => section.length > 0 && !listedNear.has(index))
    .map(({ start, linear }): TextUnit => {
      const role = linear ? 'untitled' : 'matter'
      return { start, end: start, title: noTitle, depth: linear ? Infinity : 0, role }
    })
  const units = [...listed, ...unlisted].sort((a, b) => a.start - b.start)
  units.forEach((unit, index) => {
    unit.end = units[index + 1]?.start ?? outline.length
    unit.entry ??= units[index - 1]?.entry
  })
  return units
}

/** Titles settle few roles; size and place settle the rest, in any language. */
function settleRoles(units: TextUnit[], typicalLength: number) {
  const body = units.filter((unit) => unit.role === 'body')
  const numbered = body.filter(isNumbered)
  const core =
    numbered.length > body.length / 2
      ? numbered
      : units.filter((unit) => isRead(unit) && lengthOf(unit) > typicalLength / 5)
  const [coreStart, coreEnd] = [core[0]?.start ?? 0, core.at(-1)?.start ?? Infinity]
  const headingLength = Math.min(MAX_HEADING_CHARS, typicalLength / 10)

  for (const unit of units.filter(isRead)) {
    const isChapter = isNumbered(unit) || STORY.test(unit.title.plain)
    if (isChapter && lengthOf(unit) > unit.title.plain.length * 2) continue
    const isOutside = unit.start < coreStart || (unit.start > coreEnd && unit.role === 'body')
    if (lengthOf(unit) < headingLength) unit.role = 'heading'
    else if (isOutside) unit.role = 'optional'
  }
}

export function* readTextUnits(outline: Outline): Steps<TextUnits> {
  const units = yield* cutIntoUnits(outline)
  const typicalLength = Math.max(1, quantile(units.filter(isRead).map(lengthOf), 0.6) ?? 1)
  settleRoles(units, typicalLength)
  let division: number | undefined
  let ordinal = 0
  for (const unit of units) {
    if (unit.title.number?.label === 'division') division = unit.title.number.value
    unit.division = unit.title.division ?? division
    if (unit.role === 'body') unit.ordinal = ++ordinal
  }
  return { units, typicalLength }
}

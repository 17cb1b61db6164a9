/**
 * A place in a book. From the section's root, child element n is step 2n and the text after
 * n elements is step 2n + 1. The offset counts UTF-16 units into that text.
 */
export interface CfiPoint {
  spineIndex: number
  steps: number[]
  offset: number
}

/** The two are equal for a CFI that is not a range. */
export interface CfiRange {
  start: CfiPoint
  end: CfiPoint
}

const MAX_CFI_LENGTH = 4096
const ASSERTION = /\[(?:[^[\]^]|\^.)*\]/g
const LOCAL_PATH = String.raw`((?:/\d{1,9})*)(?::(\d{1,9}))?`
const CFI = new RegExp(
  String.raw`^epubcfi\((/\d{1,9}/(\d{1,9}))(?:!${LOCAL_PATH}(?:,${LOCAL_PATH},${LOCAL_PATH})?)?\)$`,
)

/** The steps of a path such as /4/2/1. */
const stepsOf = (path: string) => (path === '' ? [] : path.slice(1).split('/').map(Number))

function parse(cfi: string): (CfiRange & { base: string }) | undefined {
  if (cfi.length > MAX_CFI_LENGTH) return undefined
  const match = CFI.exec(cfi.includes('[') ? cfi.replace(ASSERTION, '') : cfi)
  if (!match) return undefined
  const [, base, itemStep, shared = '', offset, startPath, startOffset, endPath, endOffset] = match
  const spineIndex = Number(itemStep) / 2 - 1
  if (!Number.isInteger(spineIndex) || spineIndex < 0) return undefined
  const point = (path: string, at = '0') => ({
    spineIndex,
    steps: stepsOf(shared + path),
    offset: Number(at),
  })
  if (startPath === undefined) return { base, start: point('', offset), end: point('', offset) }
  const start = point(startPath, startOffset)
  const end = point(endPath, endOffset)
  return offset === undefined && comparePoints(start, end) <= 0 ? { base, start, end } : undefined
}

function parseValid(cfi: string) {
  const range = parse(cfi)
  if (!range) throw new Error(`Not a CFI: ${cfi.slice(0, 80)}`)
  return range
}

/** Undefined for text that is no CFI. Assertions in brackets are accepted and dropped. */
export const parseCfi: (cfi: string) => CfiRange | undefined = parse

/** An assertion may hold any text, so a valid CFI still needs escaping in a script. */
export const isCfi = (text: string) => parse(text) !== undefined

/** Reading order. An element comes before what it holds. */
export function comparePoints(a: CfiPoint, b: CfiPoint): number {
  if (a.spineIndex !== b.spineIndex) return a.spineIndex - b.spineIndex
  const shared = Math.min(a.steps.length, b.steps.length)
  for (let depth = 0; depth < shared; depth++) {
    if (a.steps[depth] !== b.steps[depth]) return a.steps[depth] - b.steps[depth]
  }
  return a.steps.length - b.steps.length || a.offset - b.offset
}

/** Reading order of two valid CFIs; a range counts by its start. */
export const compareCfi = (a: string, b: string) =>
  comparePoints(parseValid(a).start, parseValid(b).start)

/** Valid CFIs in reading order, each parsed once. */
export const inReadingOrder = (cfis: readonly string[]) =>
  cfis
    .map((cfi) => ({ cfi, start: parseValid(cfi).start }))
    .sort((a, b) => comparePoints(a.start, b.start))
    .map(({ cfi }) => cfi)

export const spineIndexOf = (cfi: string) => parseValid(cfi).start.spineIndex

type LocalPoint = Pick<CfiPoint, 'steps' | 'offset'>

export const isInText = ({ steps }: LocalPoint) => steps[steps.length - 1] % 2 === 1

const pathOf = (steps: number[]) => (steps.length === 0 ? '' : `/${steps.join('/')}`)

const tailOf = (point: LocalPoint, from: number) =>
  pathOf(point.steps.slice(from)) + (isInText(point) ? `:${point.offset}` : '')

/** `cfiBase` is a spine item's, such as /6/4. With `end`, the CFI is a range. */
export function formatCfi(cfiBase: string, start: LocalPoint, end?: LocalPoint): string {
  if (!end) return `epubcfi(${cfiBase}!${tailOf(start, 0)})`
  const parents = Math.min(start.steps.length, end.steps.length) - 1
  let shared = 0
  while (shared < parents && start.steps[shared] === end.steps[shared]) shared++
  const sharedPath = pathOf(start.steps.slice(0, shared))
  return `epubcfi(${cfiBase}!${sharedPath},${tailOf(start, shared)},${tailOf(end, shared)})`
}

export function cfiStart(cfi: string): string {
  const { base, start } = parseValid(cfi)
  return formatCfi(base, start)
}

export function cfiEnd(cfi: string): string {
  const { base, end } = parseValid(cfi)
  return formatCfi(base, end)
}

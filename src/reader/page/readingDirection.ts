import type { Epub } from '@/epub/openEpub'
import type { Layout } from '../messages'
import type { Frame } from './frame'
import type { Geometry } from './sectionLayout'

/** EPUB 2 has no way to state the direction of its pages. */
const RIGHT_TO_LEFT_LANGUAGE = /^(ar|fa|he|ur|yi)\b/i
/** A vertical section with less text may be a title page in a book that runs across. */
const VERTICAL_BOOK_CHARACTERS = 1000

/** The screen, and which way this book's sections run across it. */
export function measureScreen(epub: Epub, layout: Layout, isVertical: boolean): Geometry {
  const isPaged = layout.flow === 'pages'
  return {
    axis: isPaged === isVertical ? 'y' : 'x',
    isRightToLeft: epub.direction
      ? epub.direction === 'rtl'
      : isVertical || RIGHT_TO_LEFT_LANGUAGE.test(epub.language ?? ''),
    isPaged,
    width: Math.max(1, document.documentElement.clientWidth),
    height: Math.max(1, document.documentElement.clientHeight),
    marginPercent: layout.marginPercent,
  }
}

export const showsBookIsVertical = (epub: Epub, frame: Frame) =>
  epub.direction
    ? frame.isVertical && epub.direction === 'rtl'
    : frame.runsLeftward && frame.characters >= VERTICAL_BOOK_CHARACTERS

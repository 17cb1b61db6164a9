import type { Unsubscribe } from '@/lib/store'
import type { Channel } from '../channel'

/** One spine item, in a frame of its own. Its tree is the file's, node for node. */
export interface Section {
  index: number
  document: Document
  /** Fixed layout or SVG: scaled to fit, and never restyled. */
  isFixed: boolean
}

/** What a module that runs in the page may use. */
export interface ReaderPage extends Channel {
  /** The sections that are in the page now, in reading order. */
  sections(): Section[]
  /**
   * Runs for each section once the publisher's styles are in. The section is measured and shown
   * after the promise settles.
   */
  onSection(prepare: (section: Section) => void | Promise<void>): void
  /** Undefined while the CFI's section is not in the page, or when it points at nothing. */
  rangeOf(cfi: string): Range | undefined
  cfiOf(range: Range): string
  /** Whether the first line of a range is on screen. */
  isOnScreen(range: Range): boolean
  /** After text has moved or a section has come. */
  onLayout(listener: () => void): Unsubscribe
  /** Marks a range or ranges for `::highlight(name)`, also in sections that come later. */
  paint(name: string, cfis: string[], priority?: number): void
  /** Brings a passage on screen, unless it is already in the middle band or on the page. */
  reveal(cfi: string): Promise<void>
  /** Makes a change that moves text, and keeps the same sentence on screen. */
  reflow(change: () => void): Promise<void>
  /** The user scrolled, turned a page, selected text or followed a link. */
  onBrowse(listener: () => void): Unsubscribe
}

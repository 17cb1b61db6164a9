import type { TimeSpan } from '../markers/model'

/** The user's "The narrator is here". */
export interface Pin {
  atMs: number
  cfi: string
}

/** A stretch of audio that is thought to read the text from `cfi` on. */
export interface ChapterHint extends TimeSpan {
  cfi: string
  spineIndex: number
  /** What the pairing rests on, from the strongest to the weakest. */
  basis: 'user' | 'title' | 'length' | 'order'
}

/** Both lists are in time order. Chapters with no text, such as credits, are left out. */
export interface Hints {
  chapters: ChapterHint[]
  pins: Pin[]
}

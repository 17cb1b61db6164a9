import type { Marker, TimeSpan } from '../markers/model'
import type { Hints } from '../pairing/hints'
import type { Seeds } from './model/seeds'

export const SAMPLE_RATE_HZ = 8000

/** The audio is read in blocks of this length, each starting at a multiple of it. */
export const BLOCK_MS = 30_000

/** The whole book's sound, mono at SAMPLE_RATE_HZ. Reads come one at a time, mostly forward. */
export interface AudioSupply {
  durationMs: number
  read(startMs: number, endMs: number): Promise<Float32Array>
}

export interface TextSentence {
  cfi: string
  text: string
  words: readonly string[]
  isHeading: boolean
  isNote: boolean
}

/** The whole book's text, by spine index. A section is asked for again when it is being marked. */
export interface TextSupply {
  sectionCount: number
  read(section: number): Promise<readonly TextSentence[]>
}

export interface TextPlace {
  section: number
  sentence: number
}

/** Audio that has been worked through, and where in the text its last sure sentence leads. */
export interface DoneSpan extends TimeSpan {
  next?: TextPlace
}

/** Plain JSON, and small: the narrator is learned again after a restart. */
export interface ResumeState {
  /** In time order. Spans that touch are joined. */
  done: DoneSpan[]
}

export interface AlignmentJob {
  audio: AudioSupply
  text: TextSupply
  hints?: Hints
  /** Asked before each part, which is then the nearest to this time that is still to do. */
  heardMs?: () => number
  resume?: ResumeState
  /** Works on this stretch only, even though it is done. */
  redo?: TimeSpan
  /** Replaces the seeds that ship, to measure on a narrator that they have heard. */
  seeds?: Seeds
}

/** Its markers, in time order, replace all that start in its span. There may be none. */
export interface AlignedPart extends TimeSpan {
  markers: Marker[]
  /** How much of the whole book is done, this part included. */
  doneMs: number
  resume: ResumeState
}

/** A run that ends as not matching has yielded nothing. */
export type AlignmentOutcome = 'aligned' | 'notMatching'

export type AlignmentRun = AsyncGenerator<AlignedPart, AlignmentOutcome, void>

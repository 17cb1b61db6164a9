import * as v from 'valibot'
import type { AlignedPart, ResumeState } from '../aligner/types'
import { MarkerSchema, type TimeSpan } from '../markers/model'
import type { Hints } from '../pairing/hints'

/** Keeps each message short enough to be encoded between two frames of the app's screen. */
export const MAX_READ_BYTES = 256 * 1024

const CountSchema = v.pipe(v.number(), v.safeInteger(), v.minValue(0))

export const TimeSpanSchema = v.object({ startMs: v.number(), endMs: v.number() })

export const ResumeSchema: v.GenericSchema<unknown, ResumeState> = v.object({
  done: v.array(
    v.object({
      ...TimeSpanSchema.entries,
      next: v.optional(v.object({ section: v.number(), sentence: v.number() })),
    }),
  ),
})

/** The page never names a path: a file is the EPUB, or an audio file by its place in play order. */
export const ReadSchema = v.object({
  file: v.union([v.literal('epub'), CountSchema]),
  offset: CountSchema,
  length: v.pipe(CountSchema, v.maxValue(MAX_READ_BYTES)),
})
export type FileName = v.InferOutput<typeof ReadSchema>['file']

export const FileNameSchema = ReadSchema.entries.file

export const PartSchema: v.GenericSchema<unknown, AlignedPart> = v.object({
  ...TimeSpanSchema.entries,
  markers: v.array(MarkerSchema),
  doneMs: v.number(),
  resume: ResumeSchema,
})

export const EndingSchema = v.object({
  outcome: v.picklist(['aligned', 'notMatching', 'undecodable', 'broken']),
  /** With `aligned`, the cause of a stretch that could not be decoded. */
  cause: v.optional(v.string()),
})
export type Ending = v.InferOutput<typeof EndingSchema>

export interface Assignment {
  audioFiles: { name: string; durationMs: number }[]
  hints: Hints
  heardMs: number
  resume?: ResumeState
  redo?: TimeSpan
}

/** What the page may ask of the app. The app only ever answers. */
export interface AppCalls {
  assignment(): Promise<Assignment>
  sizeOf(file: FileName): Promise<number>
  readBytes(read: v.InferOutput<typeof ReadSchema>): Promise<Uint8Array>
  /** Resolves once the part is stored, with the place that is being heard by then. */
  savePart(part: AlignedPart): Promise<number>
  end(ending: Ending): Promise<void>
}

/** What the worker may ask of the page, which passes the app's calls on. */
export interface PageCalls extends AppCalls {
  readAudio(span: TimeSpan): Promise<Float32Array>
}

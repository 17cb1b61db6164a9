import * as v from 'valibot'
import { withSource, type ByteSource } from '@/lib/bytes'
import type { HiddenPage, HiddenPageEvents } from '@/platform/hiddenPage.types'
import type { AlignedPart } from '../aligner/types'
import { answerCall } from './calls'
import {
  EndingSchema,
  FileNameSchema,
  PartSchema,
  ReadSchema,
  type AppCalls,
  type Assignment,
  type Ending,
  type FileName,
} from './protocol'

/** A working page asks for bytes every few seconds. */
export const SILENCE_LIMIT_MS = 120_000

export type OpenPage = (events: HiddenPageEvents) => HiddenPage

export interface BookAccess {
  assignment(): Promise<Assignment>
  open(file: FileName): Promise<ByteSource>
  heardMs(): number
}

interface Run extends BookAccess {
  onPart(part: AlignedPart): Promise<void>
  onEnd(ending: Ending): void
  /** The page died, fell silent or made no sense. */
  onLost(): void
}

type Answers = { [Name in keyof AppCalls]: (argument: unknown) => ReturnType<AppCalls[Name]> }

const answersFor = (run: Run): Answers => ({
  assignment: run.assignment,
  sizeOf: (file) => withSource(run.open(v.parse(FileNameSchema, file)), async ({ size }) => size),
  readBytes(read) {
    const { file, offset, length } = v.parse(ReadSchema, read)
    return withSource(run.open(file), (source) => source.read(offset, length))
  },
  async savePart(part) {
    await run.onPart(v.parse(PartSchema, part))
    return run.heardMs()
  },
  end: async (ending) => run.onEnd(v.parse(EndingSchema, ending)),
})

/** Opens the aligner's page and answers its calls. Gives the way to close it. */
export function servePage(openPage: OpenPage, run: Run): () => void {
  const answers = answersFor(run)
  const NameSchema = v.picklist(Object.keys(answers) as (keyof AppCalls)[])
  const perform = (name: string, argument: unknown) => answers[v.parse(NameSchema, name)](argument)
  let watchdog = setTimeout(run.onLost, SILENCE_LIMIT_MS)
  const page = openPage({
    onMessage(message) {
      clearTimeout(watchdog)
      watchdog = setTimeout(run.onLost, SILENCE_LIMIT_MS)
      answerCall(message, perform).then(page.post, run.onLost)
    },
    onGone: run.onLost,
  })
  return () => {
    clearTimeout(watchdog)
    page.close()
  }
}

import { asFailure, Failure } from '@/lib/failure'
import { formatClock } from '@/lib/format'
import { UNREADABLE } from './audio/facts'
import type { Draft, DraftFile, Refusal, Remark } from './draft'

const MAX_NAMED_FILES = 5

/** Why a file could not be used, with all that its failure says. */
export function causeOf(error: unknown): string {
  const { message, detail } = asFailure(error, 'It could not be opened')
  return detail ? `${message}\n${detail}` : message
}

export function refusalOf(refused: readonly Refusal[]): Failure {
  const lines = refused.slice(0, MAX_NAMED_FILES).map(({ path, reason }) => `${path}\n${reason}`)
  const others = refused.length - lines.length
  return new Failure(UNREADABLE, [...lines, ...(others ? [`And ${others} more.`] : [])].join('\n'))
}

function describeCut({ picked, durationMs, cutShort }: DraftFile) {
  const whole = cutShort?.wholeMs ? ` of ${formatClock(cutShort.wholeMs)}` : ''
  return `${picked.path} stops after ${formatClock(durationMs)}${whole}.`
}

/** All that the user should know before the import, but for the files that were refused. */
export function remarksOn({ files, remarks }: Draft): Remark[] {
  const cut = files.filter((file) => file.cutShort)
  if (cut.length === 0) return remarks
  const message =
    cut.length === 1 ? 'This file is incomplete' : `${cut.length} files are incomplete`
  const advice =
    'Its download or copy was cut short. Get it again, or import the part that is here.'
  const detail = [...cut.slice(0, MAX_NAMED_FILES).map(describeCut), advice].join('\n')
  return [{ message, detail }, ...remarks]
}

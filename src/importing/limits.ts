import { Failure } from '@/lib/failure'

export const MAX_FILES = 5000
export const MAX_DURATION_MS = 500 * 3_600_000
export const MAX_CHAPTERS = 10_000
export const MAX_COVER_BYTES = 32 * 1024 * 1024

/** Refuses the whole book, where an unreadable file only leaves that file out. */
export class OverLimit extends Failure {}

export const tooManyFiles = () =>
  new OverLimit('This book has too many files', 'A book may have up to 5,000 files.')

export const tooLong = () =>
  new OverLimit('This book is too long', 'A book may last up to 500 hours.')

export const tooManyChapters = () =>
  new OverLimit('This book has too many chapters', 'A book may have up to 10,000 chapters.')

export const coverTooLarge = () =>
  new OverLimit('This cover is too large', 'A cover may be up to 32 MiB.')

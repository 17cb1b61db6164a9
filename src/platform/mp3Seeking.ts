import type { NeedsSeekTable } from './mp3Seeking.types'

// iOS counts the frames itself, and Chromium would ignore the table.
export const needsSeekTable: NeedsSeekTable = () => false
